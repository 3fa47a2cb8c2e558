import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { Refusal } from '../Refusal.js';
import { compileQuery } from './defineQuery.js';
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

export async function openSqlite(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('temp_store = MEMORY');
  const kysely = new Kysely({ dialect: new EmbeddedDialect({ database: connection }) });
  await migrate(kysely);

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

  const [beginReading, beginWriting, commit, rollback, mark, keep, undo] = [
    'begin',
    'begin immediate',
    'commit',
    'rollback',
    'savepoint write',
    'release write',
    'rollback to write',
  ].map((text) => connection.prepare(text));
  const session = { run, queue: run };
  let waiting = [];
  let turnEnd = null;

  async function runInSavepoint(write) {
    mark.run();
    try {
      const result = await write.work(session);
      write.settle = () => write.resolve(result);
    } catch (error) {
      // A full disk can end the whole transaction, and with it the writes before this one.
      if (!connection.inTransaction) throw error;
      undo.run();
      write.settle = () => write.reject(error);
    }
    keep.run();
  }

  // Writes that arrive together share one commit, and so one sync. Work may await only its own queries:
  // then the whole batch runs before any other callback, and no reader sees what is not yet on disk.
  async function commitTogether(batch) {
    try {
      beginWriting.run();
      for (const write of batch) await runInSavepoint(write);
      commit.run();
      for (const write of batch) write.settle();
    } catch (error) {
      for (const write of batch) write.reject(translate(error));
      if (connection.inTransaction) rollback.run();
    }
  }

  function endTurn() {
    const batch = waiting;
    waiting = [];
    turnEnd = null;
    if (connection.inTransaction) commit.run();
    if (batch.length > 0) commitTogether(batch);
  }

  return {
    // The reads of one turn of the event loop share a transaction, whose file locks cost more than a read does.
    run(build, parameters) {
      if (!connection.inTransaction) beginReading.run();
      turnEnd ??= setImmediate(endTurn);
      return run(build, parameters);
    },
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject, settle: null });
        turnEnd ??= setImmediate(endTurn);
      }),
    close() {
      clearImmediate(turnEnd);
      connection.close();
    },
  };
}
