import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, SECOND } from '../../test-support/movableClock.js';
import { bid, report, rideAt, schedule } from '../../test-support/rides.js';
import { newPhone, PLACES } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { has, outcomesOf, times } from './support/checks.js';
import { cancel, pay } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';
import { storedRows } from './support/storedRows.js';

const LASTING_TABLES = /^(users|sessions|drivers|stickers|bookings|payments|sos_events|kysely_.*)$/;

serverSuite('what must not grow without bound', (server, database) => {
  const rowCount = async () => Object.values(await storedRows(server, database)).flat().length;

  test('old offers, keys, codes, counters and sent mail are deleted', async () => {
    const rider = await server.signIn({ email: 'asha@example.com' });
    const { booking } = await rideAt(server, 'completed', { rider });
    await pay(rider, booking, 'pay_later');
    await rider.post('/sos', { sentTo: [] }, { key: 'a-key' });
    await rideAt(server, 'offered');
    await server.visitor.post('/auth/otp', { phone: newPhone() });

    await server.advance(8 * DAY);
    for (const [table, rows] of Object.entries(await storedRows(server, database))) {
      if (!LASTING_TABLES.test(table)) assert.deepEqual(rows, [], table);
    }
  });

  test('renewed offers and pings add no rows, and a silent driver’s last ping is forgotten once they are free', async () => {
    const [searching, riding] = [await rideAt(server, 'offered'), await rideAt(server, 'on_trip')];
    const before = await rowCount();
    for (let count = 0; count < 20; count++) {
      server.clock.advance(SECOND);
      await bid(server, searching.booking, searching.driver);
      await server.dispatch.locate(riding.driver, PLACES.bandra);
    }
    assert.equal(await rowCount(), before);
    await report(server, riding.booking, 'completed');
    await server.advance(DAY);
    has((await rideAt(server, 'driver_assigned', { driver: riding.driver })).booking, { lastPing: null });
  });

  test('a rider has at most 50 upcoming rides, even when booking them at once', async () => {
    const rider = await server.signIn();
    const upcoming = await Promise.all(times(45, () => schedule(server, rider)));
    const outcomes = await outcomesOf(times(10, () => schedule(server, rider)));
    assert.deepEqual(outcomes, [...times(5, () => 'TOO_MANY_UPCOMING'), ...times(5, () => 'ok')]);
    await cancel(rider, upcoming[0]);
    has(await schedule(server, rider), { status: 'confirmed' });
  });

  test('a rider’s sockets are limited, even when opened at once', async () => {
    const rider = await server.signIn();
    const outcomes = await outcomesOf(times(60, () => rider.connect()));
    assert.ok(outcomes.filter((outcome) => outcome === 'ok').length <= 30, outcomes.join());
  });

  test('a socket follows its 50 newest bookings at most', async () => {
    const rider = await server.signIn();
    const oldest = await schedule(server, rider);
    const socket = await rider.follow(oldest);
    for (let count = 0; count < 49; count++) await socket.join((await cancel(rider, await schedule(server, rider))).id);
    const newest = await schedule(server, rider);
    await socket.join(newest.id);
    await cancel(rider, oldest);
    await cancel(rider, newest);
    has(await socket.event('booking:status'), { id: newest.id });
  });

  // How sockets are fed does not depend on the database, and this moves many megabytes.
  if (database.name === 'sqlite') {
    test('a socket that stops reading is cut off, and one that reads misses nothing', async () => {
      const driver = await server.dispatch.addDriver({ photoUrl: `/${'🚕'.repeat(1990)}` });
      const { rider, booking } = await rideAt(server, 'offered', { driver });
      const [stalled, reading] = [await rider.follow(booking), await rider.follow(booking)];
      const { ws } = stalled.socket.io.engine.transport;
      ws.pause();
      // 20 MB, which is more than the system's own buffers hold.
      const [rounds, perRound] = [50, 50];
      for (let round = 0; round < rounds; round++)
        await Promise.all(times(perRound, () => bid(server, booking, driver)));
      await waitFor(() => reading.received('offer').length === rounds * perRound);
      ws.resume();
      await waitFor(() => stalled.socket.disconnected);
      assert.ok(stalled.received('offer').length < rounds * perRound);
    });
  }
});
