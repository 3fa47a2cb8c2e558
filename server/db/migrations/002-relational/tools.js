import { sql } from 'kysely';

const PAGE = 2000;
// PostgreSQL takes 65,535 parameters in a statement, and SQLite 32,766.
const MAX_PARAMETERS = 30_000;

/** PostgreSQL's text cannot hold NUL or half of a surrogate pair, which JSON could. */
const storable = (_, value) => (typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value);

export const millisecondsOf = (instant) => (instant ? Date.parse(instant) : null);

/** `isOneOf('status', ['a', 'b'])`, as the text of a check. */
export const isOneOf = (column, values) => `${column} in (${values.map((value) => `'${value}'`).join(', ')})`;

/** What each subject's step is given. */
export function migrationTools(db, report) {
  const run = (text) => sql.raw(text).execute(db);

  async function insert(table, rows) {
    const most = Math.floor(MAX_PARAMETERS / Object.keys(rows[0] ?? {}).length);
    for (let start = 0; start < rows.length; start += most) {
      await db
        .insertInto(table)
        .values(rows.slice(start, start + most))
        .execute();
    }
  }

  return {
    db,
    run,

    /**
     * Reads the first release's rows of `table`, each as `(record, row)`, and stores what `convert` makes of it:
     * `{newTable: [rows]}`, with the tables in an order that their foreign keys allow.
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
        report({ table, done: (done += page.length), total: Number(total) });
      } while (page.length === PAGE);
    },
  };
}
