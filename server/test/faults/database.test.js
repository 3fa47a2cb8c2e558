import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import pg from 'pg';
import { accept, bid, rideAt, search } from '../../../test-support/rides.js';
import { LOCAL_TRIP } from '../../../test-support/samples.js';
import { startServerProcess } from '../../../test-support/serverProcess.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { sized } from './support/sized.js';
import { startLink } from './support/startLink.js';
import { NEEDS_POSTGRES, startServers } from './support/startServers.js';
import { startTraffic } from './support/startTraffic.js';
import { keptFor, untilDisconnected } from './support/watch.js';

const RESTARTS = sized(2, 20);
const SEARCH = { ...LOCAL_TRIP, mode: 'now', carClasses: ['hatchback'] };

const isCommit = (bytes) => /\bcommit\0/i.test(bytes.toString('latin1'));

/** A server whose way to PostgreSQL can fail, beside one whose way is sound. */
async function startWithWeakLink(t) {
  const { deployment, servers } = await startServers(t, { onPostgres: true, count: 1 });
  const link = await startLink(t, deployment.envWith().DATABASE_URL);
  const weak = await startServerProcess(deployment, { env: { DATABASE_URL: link.url } });
  return { link, weak, sound: servers[0] };
}

/** A transaction of the test's own that holds `rows`, and is never chosen as a deadlock's victim. */
async function holdRows(deployment, rows) {
  const client = new pg.Client(deployment.envWith().DATABASE_URL);
  await client.connect();
  await client.query(`set deadlock_timeout = '1h'; begin; select from ${rows} for update`);
  return client;
}

const untilWaitingForLocks = (deployment, count) =>
  waitFor(
    async () => (await deployment.query('select from pg_locks where not granted')).length >= count,
    `${count} transactions to wait for a lock`,
  );

/** Bids on `from` until a rider who follows their search on `to` hears of it, reconnecting as the app does. */
async function untilEventsCross(t, from, to) {
  const rider = await to.signIn();
  const [booking, driver] = [await search(rider), await from.dispatch.addDriver()];
  let phone;
  await waitFor(async () => {
    if (!phone?.socket.connected) {
      phone = await keptFor(t, rider.connect()).catch((error) => assert.equal(error.type, 'TransportError'));
      if (!phone) return false;
      phone.socket.emit('join', { bookingId: booking.id });
    }
    await bid(from, booking, driver);
    return phone.received('offer').length > 0;
  }, 'an offer to cross between the servers');
}

describe('PostgreSQL', { ...NEEDS_POSTGRES, concurrency: 2 }, () => {
  test(`is crashed or shut down ${RESTARTS} times under load, and service returns by itself`, async (t) => {
    const { postgres, servers } = await startServers(t, { onPostgres: true });
    const desks = await Promise.all(servers.map((server) => keptFor(t, server.dispatch.connect())));
    const traffic = startTraffic(t, servers);

    for (let restart = 0; restart < RESTARTS; restart++) {
      await traffic.untilMore('acknowledged', 150);
      await postgres.stop(restart % 2 === 0 ? 'immediate' : 'fast');
      await traffic.untilMore('unavailable', 20);
      for (const { visitor } of servers) await assert.rejects(visitor.get('/health'), { status: 503 });
      await postgres.start();
    }

    await traffic.untilMore('acknowledged', 150);
    await traffic.finishAndAudit();
    // They may have missed events, and a reconnect is what makes a client catch up.
    await Promise.all(desks.map(untilDisconnected));
    await untilEventsCross(t, servers[0], servers[1]);
    await untilEventsCross(t, servers[1], servers[0]);
  });

  test('loses connections as they commit, under load', async (t) => {
    const { link, weak, sound } = await startWithWeakLink(t);
    const traffic = startTraffic(t, [weak, sound]);
    let commits = 0;
    link.cutsAfter = (bytes) => isCommit(bytes) && ++commits % 7 === 0;

    await traffic.untilMore('unavailable', sized(30, 500));
    link.cutsAfter = null;
    await traffic.finishAndAudit();
  });

  test('commits and its answer is lost: a 503, and the retry gives that booking', async (t) => {
    const { link, weak, sound } = await startWithWeakLink(t);
    const rider = await weak.signIn();

    // A search is stored in one round trip.
    link.cutsAfter = (bytes) => bytes.includes(SEARCH.pickup.label);
    const { status, headers } = await rider.request('POST', '/bookings', { body: SEARCH, key: 'search' });
    link.cutsAfter = null;
    assert.deepEqual([status, headers.has('retry-after')], [503, true]);

    const stored = await waitFor(async () => (await sound.riderFor(rider).get('/bookings'))[0], 'the commit');
    assert.deepEqual(await rider.post('/bookings', SEARCH, { key: 'search' }), stored);
    assert.equal((await rider.get('/bookings')).length, 1);
  });

  test('commits and its answer is lost: dispatch hears of the booking, or is made to catch up', async (t) => {
    const { link, weak, sound } = await startWithWeakLink(t);
    const { rider, offer, booking } = await rideAt(weak, 'offered');
    const desk = await keptFor(t, sound.dispatch.connect());
    const call = [`/bookings/${booking.id}/accept`, { offerId: offer.id }, { key: 'accept' }];

    link.cutsAfter = isCommit;
    await assert.rejects(rider.post(...call), { status: 503 });
    link.cutsAfter = null;
    assert.equal((await rider.post(...call)).status, 'driver_assigned');

    const knows = () => desk.socket.disconnected || desk.received('booking:status').length > 0;
    await waitFor(knows, 'dispatch to be told that its driver was accepted');
  });

  test('drops a connection that relays an event: the other server’s clients are made to catch up', async (t) => {
    const { link, weak, sound } = await startWithWeakLink(t);
    const rider = await sound.signIn();
    const [booking, driver] = [await search(rider), await weak.dispatch.addDriver()];
    const phone = await keptFor(t, rider.follow(booking));

    link.cutsBefore = (bytes) => bytes.includes('pg_notify') && link.cuts === 0;
    await bid(weak, booking, driver);

    await waitFor(() => phone.socket.disconnected || phone.received('offer').length > 0, 'the rider to be told');
    assert.equal(link.cuts, 1);
    await untilEventsCross(t, weak, sound);
  });

  test('stops answering one server: its calls end in 503, and the other goes on', async (t) => {
    const { link, weak, sound } = await startWithWeakLink(t);
    const { rider, offer, booking } = await rideAt(weak, 'offered');
    const call = [`/bookings/${booking.id}/accept`, { offerId: offer.id }, { key: 'accept' }];

    // The line goes dead with the booking and its driver locked, and the commit unsent.
    link.silencesBefore = isCommit;
    const stranded = assert.rejects(rider.post(...call), { status: 503 });
    await waitFor(() => link.isSilent, 'the accept to reach its commit');
    const assigned = await sound.riderFor(rider).post(...call);
    assert.equal(assigned.driverId, offer.driverId);
    await stranded;

    Object.assign(link, { silencesBefore: null, isSilent: false });
    const retry = () => rider.request('POST', call[0], { body: call[1], ...call[2] });
    await waitFor(async () => (await retry()).status !== 503, 'the server to recover', 60_000);
    assert.deepEqual((await retry()).body, assigned);
  });

  test('picks an accept as a deadlock’s victim, and the rider never knows', async (t) => {
    const { deployment, servers } = await startServers(t, { onPostgres: true, count: 1 });
    const { rider, offer } = await rideAt(servers[0], 'offered');
    const [gate, rival] = [await holdRows(deployment, 'drivers'), await holdRows(deployment, 'offers')];

    // The accept holds the booking and waits at the gate, so that its next lock is the one that closes the circle.
    const accepting = accept(rider, offer);
    await untilWaitingForLocks(deployment, 1);
    const rivalHasBooking = rival.query('select from bookings for update');
    await untilWaitingForLocks(deployment, 2);
    await gate.end();
    await rivalHasBooking;
    await rival.end();

    const { status, driverId, quotedFare } = await accepting;
    assert.deepEqual([status, driverId, quotedFare], ['driver_assigned', offer.driverId, offer.fare]);
  });
});
