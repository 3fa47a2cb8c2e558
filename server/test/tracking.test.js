import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '../../test-support/movableClock.js';
import { accept, driveTo, report, rideAt, schedule } from '../../test-support/rides.js';
import { newDriver } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { has, refuses, times } from './support/checks.js';
import { cancel, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const SPOT = { lat: 19.08, lng: 72.86 };

serverSuite('drivers and their pings', (server) => {
  // A ping's heading serves as its name.
  function ping(driver, heading) {
    server.clock.advance(SECOND);
    return server.dispatch.locate(driver, SPOT, { heading });
  }
  const pingOf = (driver, heading, ms) => ({ driverId: driver.id, ...SPOT, heading, at: server.clock.iso(ms) });
  const sendPings = (pings) => server.dispatch.post('/dispatch/locations', { pings });
  const headingsAt = (socket) => socket.received('ping').map(({ heading }) => heading);

  test('a driver is saved under the operator’s id, with one spelling of the plate and a lasting sticker', async () => {
    const driver = await server.dispatch.addDriver({ id: 'Fleet A/7 रवि', plate: 'ka 5 m-42' });
    has(driver, { id: 'Fleet A/7 रवि', plate: 'KA05M0042' });
    const renamed = await server.dispatch.addDriver({ id: driver.id, plate: driver.plate, name: 'Ravi' });
    has(renamed, { name: 'Ravi', tagQr: driver.tagQr });
    const other = await server.dispatch.addDriver();
    assert.ok(driver.tagQr.length >= 20 && driver.tagQr !== other.tagQr && !other.tagQr.includes(other.plate));
  });

  test('a driver needs a plate, a known class and a rating from 1 to 5', async () => {
    await refuses(server.dispatch.addDriver({ plate: 'taxi' }), 'INVALID_PLATE', 'plate');
    await refuses(server.dispatch.addDriver({ carClass: 'bus', carModel: 'Volvo' }), 'INVALID_INPUT', 'carClass');
    for (const rating of [0.9, 5.1]) await refuses(server.dispatch.addDriver({ rating }), 'INVALID_INPUT', 'rating');
  });

  test('a rider never gets the driver’s real number, sticker or merchant address', async () => {
    const { id, ...fields } = newDriver();
    await server.dispatch.request('PUT', `/dispatch/drivers/${id}`, { body: { ...fields, phone: '+919876500000' } });
    const driver = await server.dispatch.put(`/dispatch/drivers/${id}`, fields);
    const { rider, booking, offer } = await rideAt(server, 'offered', { driver });
    const socket = await rider.follow(booking);
    await accept(rider, offer);
    await socket.event('booking:status', { status: 'driver_assigned' });
    const seen = JSON.stringify([booking, socket.events, await reload(rider, booking), await rider.get('/bookings')]);
    for (const secret of ['9876500000', driver.tagQr, fields.merchantId]) assert.ok(!seen.includes(secret), secret);
  });

  test('pings reach a rider from assignment to the end of the trip, and at no other time', async () => {
    const { rider, driver, booking, offer } = await rideAt(server, 'offered');
    const socket = await rider.follow(booking);
    await ping(driver, 1);
    has(await reload(rider, booking), { lastPing: null });
    let current = await accept(rider, offer);
    for (const [status, heading] of Object.entries({ driver_assigned: 2, arriving: 3, on_trip: 4 })) {
      current = await driveTo(server, current, status);
      await ping(driver, heading);
      const expected = { bookingId: booking.id, driverId: driver.id, ...SPOT, heading, at: server.clock.iso() };
      assert.deepEqual(await socket.event('ping', { heading }), expected);
      has(await reload(rider, booking), { lastPing: expected });
    }
    await report(server, current, 'completed');
    await ping(driver, 5);

    const next = await rideAt(server, 'driver_assigned', { driver });
    const nextSocket = await next.rider.follow(next.booking);
    await ping(driver, 6);
    await nextSocket.event('ping', { heading: 6 });
    has(await reload(rider, booking), { lastPing: null });
    assert.deepEqual(
      headingsAt(socket).filter((heading) => heading > 1),
      [2, 3, 4],
    );
  });

  test('a rider who cancels no longer sees the cab', async () => {
    const { rider, driver, booking } = await rideAt(server, 'arriving');
    const socket = await rider.follow(booking);
    await cancel(rider, booking);
    await ping(driver, 1);
    const later = await schedule(server, rider);
    await socket.join(later.id);
    await cancel(rider, later);
    await socket.event('booking:status', { id: later.id });
    assert.deepEqual(headingsAt(socket), []);
    has(await reload(rider, booking), { lastPing: null });
  });

  test('of pings timed 1, 3, 2 the cab stays at 3, in one call or in three', async () => {
    for (const inOneCall of [true, false]) {
      const { rider, driver, booking } = await rideAt(server, 'arriving');
      const socket = await rider.follow(booking);
      const pings = [1, 3, 2].map((second) => pingOf(driver, second, (second - 5) * SECOND));
      for (const batch of inOneCall ? [pings] : pings.map((one) => [one])) await sendPings(batch);
      has((await reload(rider, booking)).lastPing, { heading: 3 });
      await ping(driver, 4);
      await socket.event('ping', { heading: 4 });
      assert.ok(!headingsAt(socket).includes(2));
    }
  });

  test('a ping from the future counts as now, and does not hide later ones', async () => {
    const { rider, driver, booking } = await rideAt(server, 'arriving');
    await sendPings([pingOf(driver, 1, HOUR)]);
    has((await reload(rider, booking)).lastPing, { heading: 1, at: server.clock.iso() });
    await ping(driver, 2);
    has((await reload(rider, booking)).lastPing, { heading: 2 });
  });

  test('a call takes 1,000 pings and no more, and an unknown driver does not spoil it', async () => {
    const { rider, driver, booking } = await rideAt(server, 'arriving');
    const unknown = times(1000, (index) => pingOf({ id: `unknown-${index}` }, 0));
    await refuses(sendPings([...unknown, pingOf(driver, 7)]), 'INVALID_INPUT', 'pings');
    await sendPings([...unknown.slice(1), pingOf(driver, 8)]);
    has((await reload(rider, booking)).lastPing, { heading: 8 });
  });

  test('pings resume after a restart', async () => {
    const { rider, driver, booking } = await rideAt(server, 'on_trip');
    await server.restart();
    const socket = await rider.follow(booking);
    await ping(driver, 9);
    has(await socket.event('ping'), { heading: 9 });
  });

  test('a socket that leaves a booking hears no more of it, and joining twice does not double events', async () => {
    const rider = await server.signIn();
    const [left, kept] = [await schedule(server, rider), await schedule(server, rider)];
    const socket = await rider.follow(left);
    socket.leave(left.id);
    for (const answer of [await socket.join(kept.id), await socket.join(kept.id)]) has(answer, { ok: true });
    await cancel(rider, left);
    await cancel(rider, kept);
    await waitFor(() => socket.events.length > 0);
    await socket.join(kept.id);
    assert.deepEqual(
      socket.events.map(({ data }) => data.id),
      [kept.id],
    );
  });
});
