import { appendFileSync, chmodSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { Refusal } from '../Refusal.js';
import { SetupError } from '../SetupError.js';
import { compileQuery, rowMaker } from './defineQuery.js';
import { groupCommits } from './groupCommits.js';
import { lockDataFolder } from './lockDataFolder.js';
import { migrate } from './migrate.js';
import { UNIQUE_RULES } from './uniqueRules.js';

const PASSING_FAULT = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|NOMEM|CANTOPEN|READONLY)/;
const NO_ROWS = [];
// 32 MB. The same few pages are written again and again, so a longer log means less to copy for each write.
const LOG_PAGES = 8000;
const MAX_IDLE_LOG_BYTES = 64 * 1024 * 1024;

const DIALECT = {
  locksRows: false,
  isOneOf: (column, list) => sql`${sql.ref(column)} in (select value from json_each(${list}))`,
};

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

const kyselyOver = (connection) => new Kysely({ dialect: new EmbeddedDialect({ database: connection }) });

function queriesOn(connection) {
  const kysely = kyselyOver(connection);
  const prepared = new Map();

  function prepare(build) {
    const query = compileQuery(build, kysely, DIALECT);
    const statement = connection.prepare(query.sql);
    const toRow = statement.reader && rowMaker(statement.raw().columns());
    const execute = (parameters) => {
      const values = query.valuesOf(parameters).map(bindable);
      if (toRow) return statement.all(...values).map(toRow);
      statement.run(...values);
      return NO_ROWS;
    };
    prepared.set(build, execute);
    return execute;
  }

  return function run(build, parameters) {
    try {
      return (prepared.get(build) ?? prepare(build))(parameters);
    } catch (error) {
      throw translate(error);
    }
  };
}

// The folder may be older than we are, and open to all. SQLite gives its side files the mode of the main one.
function keepPrivate(file) {
  appendFileSync(file, '', { mode: 0o600 });
  for (const name of filesOf(file)) chmodSync(name, 0o600);
}

export const filesOf = (file) => [file, `${file}-wal`, `${file}-shm`].filter(existsSync);

async function serveFrom(connection, log) {
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  // What is erased must not linger in free pages.
  connection.pragma('secure_delete = ON');
  connection.pragma(`wal_autocheckpoint = ${LOG_PAGES}`);
  // A migration can leave a log as large as the database.
  connection.pragma(`journal_size_limit = ${MAX_IDLE_LOG_BYTES}`);
  await migrate(kyselyOver(connection), log);
  connection.pragma('temp_store = MEMORY');

  function onFailedSync(err) {
    // What is on disk is now unknown, and a second sync would not say. Only a restart reads it again.
    log.fatal({ err }, 'the database could not be synced to disk');
    process.exit(1);
  }
  return groupCommits(connection, { run: queriesOn(connection), translate, onFailedSync });
}

export async function open(file, log) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const unlock = lockDataFolder(file);
  let connection;
  try {
    keepPrivate(file);
    connection = new Database(file);
    const engine = await serveFrom(connection, log);
    return { ...engine, close: () => engine.close().finally(unlock) };
  } catch (error) {
    connection?.close();
    unlock();
    throw error;
  }
}

export function openForReading(file) {
  if (!existsSync(file)) throw new SetupError(`There is no database at ${file}. Check DATA_DIR.`);
  const connection = new Database(file, { readonly: true });
  return { run: queriesOn(connection), close: () => connection.close() };
}
