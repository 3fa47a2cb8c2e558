import { isoTime } from '../stamps.js';
import { defineWrite } from './defineQuery.js';

// How a record's field is kept. A null field is always a null column. `{...plain, column}` names the column.
const same = (value) => value;
export const plain = { toColumn: same, toField: same };
export const flag = { toColumn: Number, toField: (value) => value === 1 };
/** An ISO instant, kept as milliseconds. */
export const instant = { toColumn: Date.parse, toField: isoTime };
export const json = { toColumn: JSON.stringify, toField: JSON.parse };

/**
 * An object spread over columns, as `meter` is over `meter_distance_m` and `meter_duration_s`. It is null when its
 * first field is. With a `prefix` of '' the columns have the fields' own names, and it is never null.
 */
export const group = (fields, prefix) => ({ fields, prefix });

const snakeCase = (name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** Each column, with the path to its field. */
const leavesOf = (fields, prefix = '', path = []) =>
  Object.entries(fields).flatMap(([name, kind]) => {
    const column = kind.column ?? prefix + snakeCase(name);
    return kind.fields
      ? leavesOf(kind.fields, kind.prefix ?? `${column}_`, [...path, name])
      : [{ column, kind, path: [...path, name] }];
  });

// The mappings below are compiled, as the schemas' are: a loop over a booking's ninety columns costs more than its query.
const compile = (parameters, expression, leaves) =>
  new Function('kinds', `return (${parameters}) => (${expression})`)(leaves.map(({ kind }) => kind));

const fieldOf = (record, { path }) => `(${record}.${path.join('?.')} ?? null)`;
const converted = (value, { kind }, index, way) =>
  kind[way] === same ? value : `${value} === null ? null : kinds[${index}].${way}(${value})`;

function compileRead(fields, leaves) {
  let next = 0;
  function sourceOf(kind) {
    const leaf = leaves[next];
    if (!kind.fields) return converted(`row.${leaf.column}`, leaf, next++, 'toField');
    const object = `{${Object.entries(kind.fields).map(([name, inner]) => `${name}: ${sourceOf(inner)}`)}}`;
    return kind.prefix === '' ? object : `row.${leaf.column} === null ? null : ${object}`;
  }
  return compile('row', sourceOf(group(fields, '')), leaves);
}

function compileRowOf(leaves) {
  const columns = leaves.map(
    (leaf, index) => `${leaf.column}: ${converted(fieldOf('record', leaf), leaf, index, 'toColumn')}`,
  );
  return compile('record', `{${columns}}`, leaves);
}

/** Gives the numbers of the columns in which two records differ, each followed by a space. */
function compileDifference(leaves) {
  const tests = leaves.map(
    (leaf, index) => `(${fieldOf('one', leaf)} === ${fieldOf('other', leaf)} ? '' : '${index} ')`,
  );
  return compile('one, other', tests.join(' + '), leaves);
}

const parametersFor = (leaves, p) => Object.fromEntries(leaves.map(({ column }) => [column, p[column]]));

/** Maps records to a table's columns, which are their fields' names in snake case. `key` names the primary key's. */
export function defineTable(table, fields, key = ['id']) {
  const leaves = leavesOf(fields);
  const [read, rowOf, differenceOf] = [compileRead(fields, leaves), compileRowOf(leaves), compileDifference(leaves)];
  const keyLeaves = leaves.filter(({ column }) => key.includes(column));
  const insert = defineWrite((db, p) => db.insertInto(table).values(parametersFor(leaves, p)));

  const updates = new Map();
  function compileUpdate(difference) {
    const changed = difference
      .trim()
      .split(' ')
      .map((index) => leaves[index]);
    const changesOf = compileRowOf([...changed, ...keyLeaves]);
    const write = defineWrite((db, p) =>
      key.reduce(
        (query, column) => query.where(column, '=', p[column]),
        db.updateTable(table).set(parametersFor(changed, p)),
      ),
    );
    return (tx, record) => write(tx, changesOf(record));
  }

  return {
    columns: leaves.map(({ column }) => `${table}.${column}`),
    read,
    all: (rows) => rows.map(read),
    first: (rows) => (rows.length > 0 ? read(rows[0]) : null),
    /** For a statement of the caller's own, such as an upsert: `.values(values(p))`, run with `rowOf(record)`. */
    values: (p) => parametersFor(leaves, p),
    rowOf,
    insert: (tx, record) => insert(tx, rowOf(record)),
    /** Writes only the columns that differ. A `json` field differs when it is another object. */
    update(tx, before, after) {
      const difference = differenceOf(before, after);
      if (!difference) return;
      if (!updates.has(difference)) updates.set(difference, compileUpdate(difference));
      updates.get(difference)(tx, after);
    },
  };
}
