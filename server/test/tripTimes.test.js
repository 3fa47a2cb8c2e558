import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fareOfClass, totalOf } from '../../core/fares.js';
import { DAY, HOUR, MINUTE } from '../../test-support/movableClock.js';
import { claim, driveTo, schedule, search } from '../../test-support/rides.js';
import { LOCAL_TRIP, OUTSTATION_TRIP } from '../../test-support/samples.js';
import { has, refuses } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const at = (lat, lng) => ({ label: 'A place', address: '', lat, lng });
const MG_ROAD = at(12.9757, 77.6066);

// Medians of Google's estimates in Bengaluru, September and October 2025, as logged by thecont1/blr-traffic-monitor.
// prettier-ignore
const MINUTES_FOR_10_KM = [19, 19, 18, 17, 17, 18, null, 26, 30, 31, 32, 31, 31, 30, 29, 31, 32, 33, 36, 35, 31, 27, 24, 21];
const MINUTES_TO_THE_AIRPORT = { '01:30': 37, '07:30': 47, '14:30': 57, '18:30': 71 };

serverSuite(
  'time and price',
  (server) => {
    /** That time in India, on the day after tomorrow or `days` later. */
    const soonAt = (time, days = 0) => `${server.clock.iso((2 + days) * DAY).slice(0, 10)}T${time}:00+05:30`;
    const waitUntil = (time) => server.clock.advance(Date.parse(soonAt(time)) - server.clock.now());
    const returning = (scheduledAt, returnAt) => ({
      ...OUTSTATION_TRIP,
      outstationKind: 'return',
      scheduledAt,
      returnAt,
    });

    async function minutesFromMgRoad(rider, drop, time) {
      const trip = { tripType: 'local', pickup: MG_ROAD, drop, scheduledAt: soonAt(time) };
      return (await rider.post('/quotes', trip)).durationS / 60;
    }

    test('10 km in Bengaluru take what was measured at the hour of the pickup', async () => {
      const rider = await server.signIn();
      const tenKmSouth = at(MG_ROAD.lat - 10 / 1.35 / 111.195, MG_ROAD.lng);
      for (const [hour, measured] of MINUTES_FOR_10_KM.entries()) {
        const minutes = await minutesFromMgRoad(rider, tenKmSouth, `${String(hour).padStart(2, '0')}:45`);
        if (measured) assert.equal(Math.round(minutes), measured, `at ${hour}:45`);
      }
    });

    test('the long run to the airport is within 15% of what was measured', async () => {
      const rider = await server.signIn();
      for (const [time, measured] of Object.entries(MINUTES_TO_THE_AIRPORT)) {
        const minutes = await minutesFromMgRoad(rider, at(13.1989, 77.7069), time);
        assert.ok(Math.abs(minutes / measured - 1) < 0.15, `${minutes} minutes at ${time}`);
      }
    });

    test('a quote holds for 15 minutes as the hour turns, and then a new price is announced', async () => {
      waitUntil('06:59');
      const rider = await server.signIn();
      const { pricedAt, fares, durationS } = await rider.post('/quotes', LOCAL_TRIP);
      const trip = { ...LOCAL_TRIP, pricedAt };
      server.clock.advance(15 * MINUTE);
      assert.notDeepEqual((await rider.post('/quotes', LOCAL_TRIP)).fares, fares);
      has(await search(rider, { trip }), { fares, durationS });

      server.clock.advance(1);
      await refuses(search(await server.signIn(), { trip }), 'FARE_CHANGED');
    });

    test('an old quote whose prices still stand is taken, and one dated in a cheaper hour to come is not', async () => {
      waitUntil('18:05');
      const rider = await server.signIn();
      const { pricedAt, fares } = await rider.post('/quotes', LOCAL_TRIP);
      await refuses(search(rider, { trip: { ...LOCAL_TRIP, pricedAt: server.clock.iso(9 * HOUR) } }), 'FARE_CHANGED');
      server.clock.advance(40 * MINUTE);
      has(await search(rider, { trip: { ...LOCAL_TRIP, pricedAt } }), { fares });
    });

    test('Pune and back by sedan, returning on the third day, costs ₹10,700 from quote to bill', async () => {
      const rider = await server.signIn();
      const trip = returning(soonAt('23:00'), soonAt('00:30', 2));
      const booking = await schedule(server, rider, { trip, scheduledAt: trip.scheduledAt, expectedFare: 10_700_00 });
      server.clock.advance(Date.parse(trip.scheduledAt) - server.clock.now() - 10 * MINUTE);
      const claimed = await claim(server, booking, await server.dispatch.addDriver());
      const ended = await driveTo(server, claimed, 'completed', { distanceM: 310_000, durationS: 25_000 });
      assert.deepEqual(
        ended.fareLines.map(({ kind, amount }) => [kind, amount]),
        [
          ['base', 350_00],
          ['daily_minimum', 9750_00],
          ['allowance', 600_00],
        ],
      );
      assert.deepEqual([totalOf(ended.fareLines), ended.finalFare], [10_700_00, 10_700_00]);
    });

    test('a return on the same day in India costs its kilometres alone', async () => {
      const quote = await (await server.signIn()).post('/quotes', returning(soonAt('00:10'), soonAt('23:50')));
      assert.equal(fareOfClass(quote, 'sedan').estimate, 350_00 + Math.round(quote.distanceM * 1.3));
    });

    test('a return before the cab can have arrived is refused with the earliest time, which is taken', async () => {
      const rider = await server.signIn();
      const scheduledAt = soonAt('09:00');
      const book = (returnAt) => schedule(server, rider, { trip: returning(scheduledAt, returnAt), scheduledAt });
      const { body } = await rider.request('POST', '/quotes', { body: returning(scheduledAt, soonAt('09:01')) });
      has(body, { code: 'RETURN_TOO_EARLY', field: 'returnAt' });
      assert.match(body.message, /earliest return is .* 12:00\spm/);

      const earliest = Date.parse(body.earliestReturnAt);
      await refuses(book(new Date(earliest - 1).toISOString()), 'RETURN_TOO_EARLY', 'returnAt');
      await refuses(book(soonAt('09:00', -1)), 'RETURN_TOO_EARLY', 'returnAt');
      await refuses(book('2999-01-01T00:00:00Z'), 'INVALID_INPUT', 'returnAt');
      has(await book(body.earliestReturnAt), { status: 'confirmed' });
    });
  },
  { rushHours: true },
);
