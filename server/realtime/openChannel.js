import { promisify } from 'node:util';
import { constants, deflate, inflateSync } from 'node:zlib';
import { createPool } from '../db/createPool.js';
import { newSecret } from '../stamps.js';

const CHANNEL = 'citycab';
// A notification holds under 8,000 bytes. Those of one statement arrive together, and in order.
const PART = /.{1,7900}/g;
const NOTIFY = `select pg_notify('${CHANNEL}', part) from unnest($1::text[]) as part`;
const LISTEN_AGAIN_MS = 1000;

const compress = promisify(deflate);

/**
 * Carries texts of any length to the other servers on a PostgreSQL database, each in one round trip.
 * `onMissed` is called when some may not have been heard.
 */
export async function openChannel(url, { onText, onMissed, log }) {
  const ownId = newSecret();
  const oneConnection = { max: 1, query_timeout: 10_000, options: '-c synchronous_commit=off' };
  const [sending, listening] = [createPool(url, log, oneConnection), createPool(url, log, oneConnection)];
  let listener = null;
  let nextTry = null;

  function createReader() {
    const parts = [];
    return ({ payload }) => {
      const [senderId, partsLeft, part] = payload.split(' ');
      if (senderId === ownId) return;
      parts.push(part);
      if (Number(partsLeft) > 0) return;
      try {
        onText(inflateSync(Buffer.from(parts.splice(0).join(''), 'base64')).toString());
      } catch (err) {
        log.warn({ err }, 'could not read another server’s events');
        onMissed();
      }
    };
  }

  function stopListening() {
    listener?.release(true);
    listener = null;
  }

  function listenAgainSoon(err) {
    log.debug({ err }, 'not listening to the other servers');
    stopListening();
    clearTimeout(nextTry);
    if (!listening.ending) nextTry = setTimeout(() => listen().then(onMissed, listenAgainSoon), LISTEN_AGAIN_MS);
  }

  async function listen() {
    listener = await listening.connect();
    if (listening.ending) return stopListening();
    await listener.once('error', listenAgainSoon).on('notification', createReader()).query(`listen ${CHANNEL}`);
  }

  await listen();
  return {
    async send(text) {
      const parts = (await compress(text, { level: constants.Z_BEST_SPEED })).toString('base64').match(PART);
      await sending.query(NOTIFY, [parts.map((part, index) => `${ownId} ${parts.length - 1 - index} ${part}`)]);
    },
    async close() {
      clearTimeout(nextTry);
      stopListening();
      await Promise.all([sending.end(), listening.end()]);
    },
  };
}
