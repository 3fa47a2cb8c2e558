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

function mappingOf(fields, prefix) {
  const parts = Object.entries(fields).map(([name, kind]) => {
    const column = kind.column ?? prefix + snakeCase(name);
    if (!kind.fields) {
      const read = (row) => (row[column] === null ? null : kind.toField(row[column]));
      return { name, read, leaves: [{ column, kind, pick: (record) => record?.[name] ?? null }] };
    }
    const inner = mappingOf(kind.fields, kind.prefix ?? `${column}_`);
    const marker = kind.prefix === '' ? null : inner.leaves[0].column;
    return {
      name,
      read: (row) => (marker && row[marker] === null ? null : inner.read(row)),
      leaves: inner.leaves.map((leaf) => ({ ...leaf, pick: (record) => leaf.pick(record?.[name]) })),
    };
  });
  // Copied for each record: an object that is given this many fields one by one becomes a slow dictionary.
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(parts.map(({ name }) => [name, null]))));
  function read(row) {
    const record = { ...blank };
    for (const part of parts) record[part.name] = part.read(row);
    return record;
  }
  return { read, leaves: parts.flatMap(({ leaves }) => leaves) };
}

function rowOf(leaves, record) {
  const row = {};
  for (const { column, kind, pick } of leaves) {
    const value = pick(record);
    row[column] = value === null ? null : kind.toColumn(value);
  }
  return row;
}

const parametersFor = (leaves, p) => Object.fromEntries(leaves.map(({ column }) => [column, p[column]]));

/** Maps records to a table's columns, which are their fields' names in snake case. `key` names the primary key's. */
export function defineTable(table, fields, key = ['id']) {
  const { read, leaves } = mappingOf(fields, '');
  const keyLeaves = leaves.filter(({ column }) => key.includes(column));
  const insert = defineWrite((db, p) => db.insertInto(table).values(parametersFor(leaves, p)));

  const updates = new Map();
  function updateOf(changed) {
    const name = changed.map(({ column }) => column).join();
    if (!updates.has(name)) {
      const build = (db, p) =>
        key.reduce(
          (query, column) => query.where(column, '=', p[column]),
          db.updateTable(table).set(parametersFor(changed, p)),
        );
      updates.set(name, defineWrite(build));
    }
    return updates.get(name);
  }

  return {
    columns: leaves.map(({ column }) => `${table}.${column}`),
    read,
    all: (rows) => rows.map(read),
    first: (rows) => (rows.length > 0 ? read(rows[0]) : null),
    /** For a statement of the caller's own, such as an upsert: `.values(values(p))`, run with `rowOf(record)`. */
    values: (p) => parametersFor(leaves, p),
    rowOf: (record) => rowOf(leaves, record),
    insert: (tx, record) => insert(tx, rowOf(leaves, record)),
    /** Writes only the columns that differ. A `json` field differs when it is another object. */
    update(tx, before, after) {
      const changed = leaves.filter(({ pick }) => pick(before) !== pick(after));
      if (changed.length > 0) updateOf(changed)(tx, rowOf([...changed, ...keyLeaves], after));
    },
  };
}
