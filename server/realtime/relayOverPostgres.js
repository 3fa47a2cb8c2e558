import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/createPool.js';

const CHANNEL = 'citycab';
const GATHER_MS = 4;
const GAP_NOTICE_MS = 1000;
// The adapter's own limit is one more than PostgreSQL takes.
const MAX_NOTIFICATION_BYTES = 7999;
const ADVISORY_LOCK = 7_201_001;

// The adapter's own scratch table, for messages too large for a notification. It holds nothing worth keeping.
const CREATE_SCRATCH_TABLE = `
  select pg_advisory_xact_lock(${ADVISORY_LOCK});
  create unlogged table if not exists socket_io_attachments (
    id bigserial primary key, created_at timestamptz default now(), payload bytea
  )`;

/** Joins this server's bus to those of the others on the same database. Resolves to a function that leaves. */
export async function relayOverPostgres(io, { bus, settings, log }) {
  // One connection to send on keeps messages in order.
  const sending = createPool(settings.databaseUrl, log, {
    max: 1,
    query_timeout: 10_000,
    options: '-c synchronous_commit=off',
  });
  const listening = createPool(settings.databaseUrl, log, { max: 1 });
  await sending.query(CREATE_SCRATCH_TABLE);

  let listener = null;
  const letGo = () => {
    listener?.handBack(true);
    listener = null;
  };

  // Whenever events may have been missed, clients are made to reconnect, and so to catch up.
  bus.on('gap', () => Object.values(io.engine.clients).forEach((client) => client.close(true)));
  const hasListened = new Promise((resolve) => bus.on('gap', resolve));
  let gapTimer = null;
  function errorHandler(err) {
    log.warn({ err }, 'an event did not cross between servers');
    clearTimeout(gapTimer);
    gapTimer = setTimeout(() => bus.publish('gap'), GAP_NOTICE_MS);
  }

  async function connect() {
    const client = await listening.connect();
    // The adapter never hands back a connection that has died, which would starve the pool.
    listener = { handBack: client.release };
    client.release = letGo;
    client.once('error', letGo);
    // The adapter does not say when it is listening.
    await client.query(`listen "${CHANNEL}#/"`);
    bus.deliver('gap');
    return client;
  }

  const pool = { connect, query: (...query) => sending.query(...query) };
  io.adapter(createAdapter(pool, { channelPrefix: CHANNEL, payloadThreshold: MAX_NOTIFICATION_BYTES, errorHandler }));
  await hasListened;
  io.on('relayed', (batch) => JSON.parse(batch).forEach(([topic, message]) => bus.deliver(topic, message)));

  // One notification for each event would cost as much as the write that caused it.
  let gathered = [];
  function sendGathered() {
    if (gathered.length > 0) io.serverSideEmit('relayed', JSON.stringify(gathered));
    gathered = [];
  }
  bus.relayThrough((topic, message) => {
    if (gathered.push([topic, message]) === 1) setTimeout(sendGathered, GATHER_MS);
  });

  return async function leave() {
    sendGathered();
    for (const namespace of [io.of('/'), io.of('/dispatch')]) namespace.adapter.close();
    // A large message takes two queries; these two wait behind them.
    await sending
      .query('select')
      .then(() => sending.query('select'))
      .catch(errorHandler);
    clearTimeout(gapTimer);
    letGo();
    await Promise.all([sending.end(), listening.end()]);
  };
}
