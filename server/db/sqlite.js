import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { Refusal } from '../Refusal.js';
import { checkpointInBackground } from './checkpointInBackground.js';
import { compileQuery } from './defineQuery.js';
import { groupCommits } from './groupCommits.js';
import { migrate } from './migrate.js';
import { UNIQUE_RULES } from './uniqueRules.js';

const PASSING_FAULT = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|NOMEM|CANTOPEN|READONLY)/;
const NO_ROWS = [];

const DIALECT = { isOneOf: (column, list) => sql`${sql.ref(column)} in (select value from json_each(${list}))` };

class EmbeddedDialect extends SqliteDialect {
  // Otherwise a failed migration would stay half applied.
  createAdapter() {
    return Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  }

  // One writer at a time needs no row locks, so "for update" compiles to nothing.
  createQueryCompiler() {
    return new (class extends SqliteQueryCompiler {
      visitSelectModifier() {}
    })();
  }
}

function translate(error) {
  if (PASSING_FAULT.test(error.code)) return new Refusal('UNAVAILABLE', { cause: error });
  const rule = UNIQUE_RULES.find(({ columns }) => error.message === `UNIQUE constraint failed: ${columns}`);
  return rule ? new Refusal(rule.code) : error;
}

const bindable = (value) => (Array.isArray(value) ? JSON.stringify(value) : value);

export async function openSqlite(file, log) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('temp_store = MEMORY');
  const kysely = new Kysely({ dialect: new EmbeddedDialect({ database: connection }) });
  await migrate(kysely, log);

  const prepared = new Map();
  function prepare(build) {
    const query = compileQuery(build, kysely, DIALECT);
    const statement = connection.prepare(query.sql);
    const execute = (parameters) => {
      const values = query.valuesOf(parameters).map(bindable);
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return NO_ROWS;
    };
    prepared.set(build, execute);
    return execute;
  }

  function run(build, parameters) {
    try {
      return (prepared.get(build) ?? prepare(build))(parameters);
    } catch (error) {
      throw translate(error);
    }
  }

  return groupCommits(connection, { run, translate, checkpoints: checkpointInBackground(connection, log) });
}
