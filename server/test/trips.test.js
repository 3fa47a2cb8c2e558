import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../test-support/movableClock.js';
import { accept, bid, METER, report, rideAt, schedule, search } from '../../test-support/rides.js';
import { has, idsOf, outcomesOf, refuses, times } from './support/checks.js';
import { cancel, pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('a trip', (server) => {
  const activeIds = async () => idsOf(await server.dispatch.get('/dispatch/bookings', { active: 1 }));

  test('each step reaches the rider and dispatch with a newer version, and repeating it is harmless', async () => {
    const { rider, booking } = await rideAt(server, 'driver_assigned');
    const [socket, dispatch] = [await rider.follow(booking), await server.dispatch.connect()];
    let { version } = booking;
    for (const status of ['arriving', 'on_trip', 'completed']) {
      assert.ok((await activeIds()).includes(booking.id));
      await server.advance(MINUTE);
      const moved = await report(server, booking, status);
      assert.ok(moved.version > version);
      version = moved.version;
      assert.deepEqual(await report(server, booking, status, { distanceM: 99_000, routeChanged: true }), moved);
      await socket.event('booking:status', { status, version });
      await dispatch.event('booking:status', { id: booking.id, status, version });
    }
    const ended = { startedAt: server.clock.iso(-MINUTE), endedAt: server.clock.iso(), meter: METER };
    has(await server.dispatch.get(`/dispatch/bookings/${booking.id}`), ended);
    assert.ok(!(await activeIds()).includes(booking.id));
  });

  test('no step is skipped or undone', async () => {
    for (const [status, ...refused] of [
      ['driver_assigned', 'on_trip', 'completed'],
      ['arriving', 'completed'],
      ['on_trip', 'arriving', 'cancelled'],
      ['completed', 'arriving', 'on_trip', 'cancelled'],
    ]) {
      const { rider, booking } = await rideAt(server, status);
      for (const step of refused) await refuses(report(server, booking, step), 'INVALID_STATE');
      assert.deepEqual(await reload(rider, booking), booking);
    }
  });

  test('only the booking’s own driver moves it', async () => {
    const { id: driverId } = await server.dispatch.addDriver();
    for (const stage of ['offered', 'driver_assigned', 'arriving']) {
      const { booking } = await rideAt(server, stage);
      for (const status of ['arriving', 'cancelled']) {
        await refuses(report(server, booking, status, { driverId }), 'INVALID_STATE');
      }
    }
  });

  test('completing needs both meter readings', async () => {
    const { booking } = await rideAt(server, 'on_trip');
    for (const field of ['distanceM', 'durationS']) {
      for (const reading of [undefined, null, -1, 1e15]) {
        await refuses(report(server, booking, 'completed', { [field]: reading }), 'INVALID_INPUT', field);
      }
    }
  });

  for (const stage of ['driver_assigned', 'arriving']) {
    for (const cancelledBy of ['rider', 'driver']) {
      test(`the ${cancelledBy} can cancel at ${stage}, which tells and frees them both`, async () => {
        const { rider, driver, booking } = await rideAt(server, stage);
        const [socket, dispatch] = [await rider.follow(booking), await server.dispatch.connect()];
        await (cancelledBy === 'rider' ? cancel(rider, booking) : report(server, booking, 'cancelled'));
        await socket.event('booking:status', { status: 'cancelled', cancelledBy, stillDue: 0 });
        await dispatch.event('booking:status', { id: booking.id, status: 'cancelled', driverId: driver.id });
        has(await report(server, booking, 'cancelled'), { status: 'cancelled', cancelledBy });
        await refuses(report(server, booking, 'on_trip'), 'INVALID_STATE');
        has(await accept(rider, await bid(server, await search(rider), driver)), { driverId: driver.id });
      });
    }
  }

  test('the rider cannot cancel once it has started', async () => {
    for (const stage of ['on_trip', 'completed']) {
      const { rider, booking } = await rideAt(server, stage);
      await refuses(cancel(rider, booking), 'INVALID_STATE');
    }
  });

  test('a cancel and a start at the same moment have one winner', async () => {
    const rides = await Promise.all(times(5, () => rideAt(server, 'arriving')));
    for (const { rider, booking } of rides) {
      const outcomes = await outcomesOf([cancel(rider, booking), report(server, booking, 'on_trip')]);
      assert.deepEqual(outcomes, ['INVALID_STATE', 'ok']);
    }
  });

  test('a finished trip is rated, and the comment kept as typed', async () => {
    const { rider, booking } = await rideAt(server, 'completed');
    const rating = {
      stars: 4,
      tags: ['clean_car', 'समय पर'],
      comment: '<b>बढ़िया</b>\n'.padEnd(20, '.') + '🚕'.repeat(480),
    };
    has(await rider.post(`/bookings/${booking.id}/rating`, rating), { bookingId: booking.id, ...rating });
    has(await reload(rider, booking), { rating });
  });

  test('a rating needs a finished trip, 1 to 5 whole stars and at most 500 characters', async () => {
    const rate = ({ rider, booking }, fields) =>
      rider.post(`/bookings/${booking.id}/rating`, { stars: 5, tags: [], comment: '', ...fields });
    await refuses(rate(await rideAt(server, 'on_trip')), 'INVALID_STATE');
    const ride = await rideAt(server, 'completed');
    for (const stars of [0, 6, 4.5, true]) await refuses(rate(ride, { stars }), 'INVALID_INPUT', 'stars');
    await refuses(rate(ride, { comment: 'a'.repeat(501) }), 'INVALID_INPUT', 'comment');
    has(await reload(ride.rider, ride.booking), { rating: null });
  });

  test('Trips lists open, unpaid and past bookings, by the latest date shown', async () => {
    const { rider, booking: paid } = await rideAt(server, 'completed');
    await pay(rider, paid, 'cash');
    const { booking: unpaid } = await rideAt(server, 'completed', { rider });
    const cancelled = await cancel(rider, await search(rider));
    const upcoming = await schedule(server, rider);
    const live = await search(rider);
    for (const [query, expected] of [
      [{}, [upcoming, live, cancelled, unpaid, paid]],
      [{ scope: 'open' }, [upcoming, live]],
      [{ scope: 'unpaid' }, [unpaid]],
      [{ scope: 'past' }, [cancelled, unpaid, paid]],
    ]) {
      assert.deepEqual(idsOf(await rider.get('/bookings', query)), idsOf(expected));
    }
    assert.deepEqual(await rider.get('/bookings', { limit: 1 }), [upcoming]);
  });

  test('paging gives each booking once, even those made in one millisecond', async () => {
    const rider = await server.signIn();
    await Promise.all(times(7, () => schedule(server, rider)));
    const all = await rider.get('/bookings');
    const page = (before) => rider.get('/bookings', { limit: 3, ...(before && { before: before.id }) });
    assert.equal(all.length, 7);
    assert.deepEqual([...(await page()), ...(await page(all[2])), ...(await page(all[5]))], all);
    assert.deepEqual(await page(all[6]), []);
  });
});
