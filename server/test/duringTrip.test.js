import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fareOfClass, payableOn, shareOf } from '../../core/fares.js';
import { formatPlate } from '../../core/plate.js';
import { HOUR, MINUTE } from '../../test-support/movableClock.js';
import { driveTo, rentalTrip, report, rideAt, schedule, walkUpTrip } from '../../test-support/rides.js';
import { LOCAL_TRIP, OUTSTATION_TRIP, PLACES, PROMOS } from '../../test-support/samples.js';
import { has, outcomesOf, refuses, times } from './support/checks.js';
import { cancel, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('a change of route', (server) => {
  const LONGER = { drop: PLACES.colaba, stops: [PLACES.dadarStation] };
  const quote = (rider, { id }, route = LONGER) => rider.post(`/bookings/${id}/route/quote`, route);
  const change = (rider, { id }, fields) => rider.post(`/bookings/${id}/route`, { ...LONGER, ...fields });
  const sedanFare = async (rider, route) =>
    fareOfClass(await rider.post('/quotes', { ...LOCAL_TRIP, ...route }), 'sedan');

  test('is quoted at the driver’s share of the estimate, applies only at that price, and is told and billed', async () => {
    const rider = await server.signIn();
    const [before, after] = [await sedanFare(rider), await sedanFare(rider, LONGER)];
    const choices = { promoCode: PROMOS.tenPercent.code };
    const { booking } = await rideAt(server, 'on_trip', { rider, fare: before.low, choices });
    const quotedFare = shareOf(before.low, after.estimate, before.estimate);
    const amountDue = payableOn(quotedFare, PROMOS.tenPercent);
    has(await quote(rider, booking), { quotedFare, amountDue });
    await refuses(change(rider, booking, { expectedAmountDue: booking.amountDue }), 'FARE_CHANGED');
    assert.deepEqual(await reload(rider, booking), booking);

    const dispatch = await server.dispatch.connect();
    const changed = await change(rider, booking, { expectedAmountDue: amountDue });
    has(await dispatch.event('booking:status', { id: booking.id }), { ...LONGER, quotedFare });
    has(await change(rider, booking, { expectedAmountDue: amountDue }), { amountDue });
    const meter = { distanceM: changed.distanceM, durationS: changed.durationS };
    has(await driveTo(server, booking, 'completed', meter), { finalFare: quotedFare, amountDue });
  });

  test('moves an estimate’s range, and leaves a rental’s price', async () => {
    const rider = await server.signIn();
    const ahead = await change(rider, await schedule(server, rider, { fareMode: 'estimate' }));
    has(ahead, { ...LONGER, quotedFare: null, amountDue: null });
    const { estimate } = ahead.fares[0];
    assert.ok(Math.abs(ahead.estimateHigh - 1.2 * estimate) < 10 && Math.abs(ahead.estimateLow - 0.8 * estimate) < 10);
    const { booking } = await rideAt(server, 'arriving', { rider, trip: await rentalTrip(server) });
    has(await change(rider, booking, { drop: null }), { stops: LONGER.stops, amountDue: booking.amountDue });
  });

  test('is refused during the search, after the end, and to where the trip may not go', async () => {
    for (const stage of ['offered', 'completed']) {
      const { rider, booking } = await rideAt(server, stage);
      for (const call of [quote, change]) await refuses(call(rider, booking), 'INVALID_STATE');
    }
    const { rider, booking } = await rideAt(server, 'on_trip');
    await refuses(change(rider, booking, { drop: PLACES.pune }), 'USE_OUTSTATION');
    await refuses(change(rider, booking, { drop: null }), 'INVALID_INPUT', 'drop');
  });

  test('is refused to a drop that the cab cannot reach before its return', async () => {
    const trip = { ...OUTSTATION_TRIP, outstationKind: 'return', returnAt: server.clock.iso(8 * HOUR) };
    const { rider, booking } = await rideAt(server, 'on_trip', { trip });
    await refuses(change(rider, booking, { drop: PLACES.jaisalmer }), 'RETURN_TOO_EARLY', 'drop');
    has(await change(rider, booking, { drop: PLACES.pune }), { stops: LONGER.stops });
  });

  test('made as the trip ends, is either billed or refused', async () => {
    for (const { rider, booking } of await Promise.all(times(5, () => rideAt(server, 'on_trip')))) {
      const meter = { distanceM: 30_000, durationS: 3600 };
      const [changed] = await Promise.allSettled([change(rider, booking), report(server, booking, 'completed', meter)]);
      const { quotedFare, drop } = changed.value ?? booking;
      has(await reload(rider, booking), { finalFare: quotedFare, drop });
    }
  });
});

serverSuite('the start PIN', (server) => {
  const arriving = async () =>
    rideAt(server, 'arriving', { driver: await server.dispatch.addDriver({ checksPin: true }) });
  const start = (booking, pin) => report(server, booking, 'on_trip', { pin });
  const otherThan = ({ startPin }) => (startPin === '0000' ? '0001' : '0000');

  test('is the rider’s alone, and starts the trip', async () => {
    const dispatch = await server.dispatch.connect();
    const { booking } = await arriving();
    assert.match(booking.startPin, /^\d{4}$/);
    for (const pin of [undefined, otherThan(booking)]) await refuses(start(booking, pin), 'WRONG_PIN', 'pin');
    const shown = [await server.dispatch.get(`/dispatch/bookings/${booking.id}`), dispatch.events];
    assert.doesNotMatch(JSON.stringify(shown), /startPin/);
    has(await start(booking, ` ${booking.startPin}`), { status: 'on_trip' });
    has(await start(booking), { status: 'on_trip' });
  });

  test('has five tries in ten minutes, even when they come at once', async () => {
    const { booking } = await arriving();
    const outcomes = await outcomesOf(times(8, () => start(booking, otherThan(booking))));
    assert.deepEqual(outcomes, [...times(3, () => 'RATE_LIMITED'), ...times(5, () => 'WRONG_PIN')]);
    await refuses(start(booking, booking.startPin), 'RATE_LIMITED');
    await server.advance(10 * MINUTE);
    has(await start(booking, booking.startPin), { status: 'on_trip' });
  });
});

const PUBLIC_URL = 'https://cabs.example.com';

serverSuite(
  'a shared link',
  (server) => {
    const share = async (rider, { id }) => (await rider.post(`/bookings/${id}/share`, {})).url;
    const open = (url) => fetch(url.replace(PUBLIC_URL, server.url));
    const read = async (url) => (await open(url)).text();

    test('follows the cab without sign-in, with no phone number or PIN, and riders’ text as text', async () => {
      const trip = { ...LOCAL_TRIP, drop: { ...PLACES.bandra, label: '<img src=x> Road' } };
      const driver = await server.dispatch.addDriver({ checksPin: true });
      const { rider, booking } = await rideAt(server, 'arriving', { trip, driver });
      const url = await share(rider, booking);
      assert.match(url, /^https:\/\/cabs\.example\.com\/follow\/[\w-]{22}$/);
      assert.equal(await share(rider, booking), url);

      await server.dispatch.locate(driver, { lat: 19.11, lng: 72.86 });
      const page = await read(url);
      for (const part of [formatPlate(driver.plate), '?q=19.11,72.86', '&lt;img src=x&gt;', 'At the pickup in about'])
        assert.ok(page.includes(part), part);
      for (const secret of [rider.phone.slice(3), driver.phoneMasked.slice(3), `>${booking.startPin}<`, booking.id])
        assert.ok(!page.includes(secret), secret);
      await server.advance(MINUTE);
      assert.match(await read(url), /Cab last seen at/);
      assert.match(await read(`${url}?lang=hi`), /आख़िरी बार/);
    });

    test('says no more than a wrong link once the trip has ended, or has left the account', async () => {
      const wrong = await read(`${PUBLIC_URL}/follow/${'a'.repeat(22)}`);
      for (const [status, end] of [
        ['arriving', ({ rider, booking }) => cancel(rider, booking)],
        ['on_trip', ({ booking }) => driveTo(server, booking, 'completed')],
      ]) {
        const ride = await rideAt(server, status);
        const url = await share(ride.rider, ride.booking);
        await end(ride);
        assert.deepEqual([(await open(url)).status, await read(url)], [404, wrong]);
        await refuses(share(ride.rider, ride.booking), 'INVALID_STATE');
      }
      const stranger = await server.signIn();
      const { booking } = await walkUpTrip(server, { origin: 'counter', phone: stranger.phone });
      const url = await share(stranger, booking);
      await server.dispatch.post(`/dispatch/bookings/${booking.id}/tag`, { confirmed: false });
      assert.equal(await read(url), wrong);
    });

    test('is null with no public address', async () => {
      await server.restart({ env: { PUBLIC_URL: '' } });
      const { rider, booking } = await rideAt(server, 'on_trip');
      assert.equal(await share(rider, booking), null);
    });
  },
  { env: { PUBLIC_URL, LOG_LEVEL: 'silent' } },
);
