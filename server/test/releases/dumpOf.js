const literal = (value) => (typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value));

/** An embedded database as statements that either engine can load. Every table must have a row to show. */
export async function dumpOf({ query }) {
  const [statements, afterwards, made] = [[], [], new Set()];
  for (const { type, name, sql } of await query('select * from sqlite_master where sql is not null order by rowid')) {
    if (type !== 'table') {
      afterwards.push(sql);
      continue;
    }
    made.add(name);
    const rows = await query(`select * from "${name}"`);
    if (rows.length === 0) throw new Error(`Nothing was left in the table ${name}`);

    // A column that refers to a later table was added after it, and PostgreSQL needs it to be again.
    let creation = sql;
    for (const { from, table } of await query(`select * from pragma_foreign_key_list('${name}')`)) {
      if (made.has(table)) continue;
      const [added, definition] = new RegExp(`, (${from} [^,]*\\))(?=[^)]*\\)$|,)`).exec(creation);
      creation = creation.replace(added, '');
      afterwards.unshift(`alter table ${name} add column ${definition}`);
      for (const row of rows) {
        afterwards.push(`update ${name} set ${from} = ${literal(row[from])} where id = ${literal(row.id)}`);
        delete row[from];
      }
    }
    statements.push(
      creation,
      ...rows.map((row) => `insert into "${name}" values (${Object.values(row).map(literal).join(', ')})`),
    );
  }
  return [...statements, ...afterwards].map((statement) => `${statement};\n`).join('');
}
