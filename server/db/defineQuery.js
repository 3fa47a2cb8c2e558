// Queries are written with Kysely, then compiled and prepared once for each database: building one on every
// call would cost more than running it. `build` gets (db, p, dialect), and `p.name` stands for a parameter.

const PARAMETERS = new Proxy({}, { get: (_, name) => Symbol(name) });

/** A query whose rows are wanted. Call it with a transaction, or with the database for a lone read. */
export function defineQuery(build, read = (rows) => rows) {
  return async (session, parameters) => read(await session.run(build, parameters));
}

/** A statement that only the commit waits for, which saves PostgreSQL a round trip. */
export function defineWrite(build) {
  return (tx, parameters) => tx.queue(build, parameters);
}

/** Makes rows of lists of values. V8 reads these several times faster than the dictionaries that the drivers make. */
export const rowMaker = (columns) =>
  new Function('values', `return {${columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`)}}`);

export function compileQuery(build, kysely, dialect) {
  const { sql, parameters } = build(kysely, PARAMETERS, dialect).compile();
  const values = parameters.map((value, index) =>
    typeof value === 'symbol' ? `named.${value.description}` : `fixed[${index}]`,
  );
  return { sql, valuesOf: new Function('fixed', `return (named) => [${values}]`)(parameters) };
}

export const firstRow = (rows) => rows[0] ?? null;
