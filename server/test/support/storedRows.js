const TABLE_NAMES = {
  sqlite: "select name from sqlite_master where type = 'table'",
  postgres: "select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'socket_io%'",
};

/** Every row of every table, as sorted JSON texts by table name. */
export async function storedRows({ deployment }, database) {
  const tables = {};
  for (const { name } of await deployment.query(TABLE_NAMES[database.name])) {
    tables[name] = (await deployment.query(`select * from ${name}`)).map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}
