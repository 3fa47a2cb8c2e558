import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { Refusal } from '../Refusal.js';
import { compileQuery } from './defineQuery.js';
import { migrate } from './migrate.js';
import { UNIQUE_RULES } from './uniqueRules.js';

const POOL_SIZE = 20;
const TRIES = 4;
// SQLSTATE classes: lost connection, deadlock, out of resources, shutdown or timeout, I/O; and a read-only standby.
const PASSING_FAULT = /^(08|40|53|55P03|57|58|25006|25P03)/;
const LOST_A_RACE = /^40/;

const DIALECT = { isOneOf: (column, list) => sql`${sql.ref(column)} = any(${list})` };

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function translate(error) {
  if (!(error instanceof pg.DatabaseError) || PASSING_FAULT.test(error.code)) {
    return new Refusal('UNAVAILABLE', { cause: error });
  }
  const rule = UNIQUE_RULES.find(({ index }) => index === error.constraint);
  return rule ? new Refusal(rule.code) : error;
}

function throwTranslated(error) {
  throw translate(error);
}

const rowsOf = ({ rows }) => rows;

/** A pool whose lost connections are logged. Unheard, their errors would end the process. */
export function createPool(url, log, options) {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000, keepAlive: true, ...options });
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'lost a database connection')));
  pool.on('error', (err) => log.debug({ err }, 'dropped an idle database connection'));
  return pool;
}

/** Sends statements without waiting for one another; those of one tick leave in one packet. */
function pipelineOn(client, statementOf) {
  const { stream } = client.connection;
  const unawaited = [];
  let firstFailure = null;

  function send(statement) {
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return client.query(statement).then(rowsOf, (error) => {
      // After one failure PostgreSQL refuses the rest, and only the first says why.
      throw (firstFailure ??= translate(error));
    });
  }

  function sendAhead(statement) {
    unawaited.push(send(statement).then(undefined, (error) => error));
  }

  sendAhead('begin');
  return {
    run: (build, parameters) => send(statementOf(build, parameters)),
    queue: (build, parameters) => sendAhead(statementOf(build, parameters)),
    async end(command) {
      sendAhead(command);
      const outcomes = await Promise.all(unawaited);
      return { failure: firstFailure, broken: outcomes.at(-1) instanceof Error };
    },
  };
}

export async function openPostgres(url, log) {
  const kysely = new Kysely({ dialect: new PostgresDialect({ pool: createPool(url, log, { max: 1 }) }) });
  await migrate(kysely).finally(() => kysely.destroy());

  const pool = createPool(url, log, {
    max: POOL_SIZE,
    types,
    pipeline: true,
    options: '-c synchronous_commit=on',
    statement_timeout: 10_000,
    query_timeout: 12_000,
    // Frees the rows that a frozen or cut-off server holds.
    idle_in_transaction_session_timeout: 5000,
  });

  const compiled = new Map();
  function statementOf(build, parameters) {
    if (!compiled.has(build))
      compiled.set(build, { name: `q${compiled.size}`, ...compileQuery(build, kysely, DIALECT) });
    const query = compiled.get(build);
    return { name: query.name, text: query.sql, values: query.valuesOf(parameters) };
  }

  async function transactOnce(work) {
    const client = await pool.connect().catch(throwTranslated);
    const pipeline = pipelineOn(client, statementOf);
    const outcome = await work(pipeline).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );
    const { failure, broken } = await pipeline.end(outcome.error ? 'rollback' : 'commit');
    client.release(broken);
    if (failure ?? outcome.error) throw failure ?? outcome.error;
    return outcome.result;
  }

  return {
    run: (build, parameters) => pool.query(statementOf(build, parameters)).then(rowsOf, throwTranslated),
    async transact(work) {
      for (let tried = 1; ; tried++) {
        try {
          return await transactOnce(work);
        } catch (error) {
          if (tried === TRIES || !LOST_A_RACE.test(error.cause?.code)) throw error;
        }
      }
    },
    close: () => pool.end(),
  };
}
