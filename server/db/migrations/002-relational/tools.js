import { CompiledQuery, sql } from 'kysely';

const PAGE = 2000;
// SQLite takes 32,766 parameters in a statement.
const ROWS_AT_ONCE = 200;

/** PostgreSQL's text cannot hold NUL or half of a surrogate pair, which JSON could. */
const storable = (_, value) => (typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value);

export const millisecondsOf = (instant) => (instant ? Date.parse(instant) : null);

/** `isOneOf('status', ['a', 'b'])`, as the text of a check. */
export const isOneOf = (column, values) => `${column} in (${values.map((value) => `'${value}'`).join(', ')})`;

/** What each subject's step is given. */
export function migrationTools(db, report) {
  async function run(text) {
    await sql.raw(text).execute(db);
    report.statement(text);
  }

  // Building a statement of this size costs more than running it, so each shape is built once.
  const insertions = new Map();
  function insertionOf(table, columns, count) {
    const shape = `${table} ${count} ${columns}`;
    if (!insertions.has(shape)) {
      const blank = Object.fromEntries(columns.map((column) => [column, null]));
      insertions.set(shape, db.insertInto(table).values(Array(count).fill(blank)).compile().sql);
    }
    return insertions.get(shape);
  }

  async function insert(table, rows) {
    for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
      const some = rows.slice(start, start + ROWS_AT_ONCE);
      const columns = Object.keys(some[0]);
      const values = [];
      for (const row of some) for (const column of columns) values.push(row[column]);
      await db.executeQuery(CompiledQuery.raw(insertionOf(table, columns, some.length), values));
    }
  }

  return {
    db,
    run,

    /**
     * Reads the first release's rows of `table`, each as `(record, row)`, and stores what `convert` makes of it:
     * `{newTable: [rows]}`, with the tables in an order that their foreign keys allow. A table's rows all have the same columns.
     */
    async carryOver(table, convert) {
      const { total } = await db.selectFrom(`old_${table}`).select(db.fn.countAll().as('total')).executeTakeFirst();
      let [done, page] = [0, []];
      do {
        const rest = db.selectFrom(`old_${table}`).where('id', '>', page.at(-1)?.id ?? '');
        page = await rest.selectAll().orderBy('id').limit(PAGE).execute();
        const made = page.map((row) =>
          convert(JSON.parse(row.data, row.data.includes('\\u') ? storable : undefined), row),
        );
        for (const name of new Set(made.flatMap(Object.keys)))
          await insert(
            name,
            made.flatMap((tables) => tables[name] ?? []),
          );
        report.rows({ table, done: (done += page.length), total: Number(total) });
      } while (page.length === PAGE);
    },
  };
}
