import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { fareOfClass } from '../../core/fares.js';
import { SECOND } from '../../test-support/movableClock.js';
import { accept, bid, driveTo, rentalTrip, rideAt, schedule, search } from '../../test-support/rides.js';
import { OUTSTATION_TRIP } from '../../test-support/samples.js';
import { has, idsOf, refuses, times } from './support/checks.js';
import { cancel, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const withFlatLocalFare = (operator) => ({
  ...operator,
  fareRules: operator.fareRules.map((rule) =>
    rule.tripType === 'local' ? { ...rule, baseFare: 25_000, perKm: 0, perMin: 0 } : rule,
  ),
});

serverSuite(
  'offers',
  (server) => {
    async function openSearch({ carClass, ...request } = {}) {
      const rider = await server.signIn();
      const booking = await search(rider, request);
      return { rider, booking, driver: await server.dispatch.addDriver({ carClass }) };
    }

    test('on an estimate of 25000, bids of 20000 and 30000 are taken, and 19999 and 30001 are not', async () => {
      const { rider, booking, driver } = await openSearch();
      await refuses(bid(server, booking, driver, { fare: 19_999 }), 'FARE_OUT_OF_BAND');
      has(await bid(server, booking, driver, { fare: 20_000 }), { fare: 20_000 });
      const standing = await bid(server, booking, driver, { fare: 30_000 });
      await refuses(bid(server, booking, driver, { fare: 30_001 }), 'FARE_OUT_OF_BAND');
      assert.deepEqual((await reload(rider, booking)).offers, [standing]);
    });

    for (const carClass of CAR_CLASSES) {
      test(`a ${carClass} bids within its own class’s band, which on a rental is one price`, async () => {
        for (const trip of [OUTSTATION_TRIP, await rentalTrip(server)]) {
          const { booking, driver } = await openSearch({ carClass, trip });
          const { low, high } = fareOfClass(booking, carClass);
          for (const fare of [low, high]) has(await bid(server, booking, driver, { fare }), { fare, carClass });
          for (const fare of [low - 1, high + 1]) {
            await refuses(bid(server, booking, driver, { fare }), 'FARE_OUT_OF_BAND');
          }
        }
      });
    }

    test('an offer reaches the rider live and on a refetch, with its driver, car and 30 seconds of life', async () => {
      const { rider, booking, driver } = await openSearch({ carClass: 'suv' });
      const socket = await rider.follow(booking);
      const offer = await bid(server, booking, driver, { fare: 26_000, etaMin: 7 });
      has(offer, {
        rideRequestId: booking.id,
        driverId: driver.id,
        driverName: driver.name,
        photoUrl: driver.photoUrl,
        driverRating: 4.5,
        carModel: 'Toyota Innova',
        carClass: 'suv',
        plate: driver.plate,
        fare: 26_000,
        etaMin: 7,
        expiresAt: server.clock.iso(30 * SECOND),
      });
      assert.deepEqual(await socket.event('offer'), offer);

      await server.advance(10 * SECOND);
      const { offers, serverTime } = await reload(rider, booking);
      assert.deepEqual(offers, [offer]);
      assert.equal(Date.parse(offers[0].expiresAt) - Date.parse(serverTime), 20 * SECOND);
      has(await accept(rider, offer), { status: 'driver_assigned' });
    });

    test('a new bid replaces the driver’s earlier one', async () => {
      const { rider, booking, driver } = await openSearch();
      const socket = await rider.follow(booking);
      const first = await bid(server, booking, driver, { fare: 21_000 });
      const second = await bid(server, booking, driver, { fare: 29_000 });
      assert.ok(second.id > first.id);
      assert.deepEqual(await socket.event('offer:expired'), {
        id: first.id,
        rideRequestId: booking.id,
        driverId: driver.id,
        reason: 'replaced',
      });
      assert.deepEqual((await reload(rider, booking)).offers, [second]);
      await refuses(accept(rider, first), 'OFFER_EXPIRED');
    });

    test('of many bids at once, every driver’s is taken and each keeps one offer', async () => {
      const { rider, booking } = await openSearch();
      const drivers = await Promise.all(times(12, (n) => server.dispatch.addDriver({ carClass: CAR_CLASSES[n % 3] })));
      await Promise.all(drivers.flatMap((driver) => times(3, () => bid(server, booking, driver))));
      const { offers } = await reload(rider, booking);
      assert.deepEqual(offers.map(({ driverId }) => driverId).sort(), idsOf(drivers).sort());
    });

    test('an offer is over at 30 seconds, before any sweep, and the rider is told once', async () => {
      const { rider, booking, driver } = await openSearch();
      const socket = await rider.follow(booking);
      const offer = await bid(server, booking, driver);
      await server.advance(30 * SECOND - 1);
      assert.deepEqual((await reload(rider, booking)).offers, [offer]);
      server.clock.advance(1);
      await refuses(accept(rider, offer), 'OFFER_EXPIRED');
      has(await reload(rider, booking), { status: 'searching', offers: [] });

      await server.sweep();
      await socket.event('offer:expired', { id: offer.id, reason: 'expired' });
      await server.sweep();
      await socket.event('offer', { id: (await bid(server, booking, driver)).id });
      assert.equal(socket.received('offer:expired').length, 1);
    });

    test('an offer never outlives its search', async () => {
      const { booking, driver } = await openSearch();
      await server.advance(110 * SECOND);
      has(await bid(server, booking, driver), { expiresAt: booking.searchExpiresAt });
      server.clock.advance(10 * SECOND);
      await refuses(bid(server, booking, driver), 'INVALID_STATE');
    });

    test('only the classes that the rider asked for may bid', async () => {
      const { booking, driver } = await openSearch({ carClass: 'sedan', carClasses: ['hatchback', 'suv'] });
      assert.deepEqual(
        booking.fares.map(({ carClass }) => carClass),
        ['hatchback', 'suv'],
      );
      await refuses(bid(server, booking, driver, { fare: 25_000 }), 'CLASS_NOT_REQUESTED');
    });

    test('a driver cannot bid from assignment until the trip ends', async () => {
      const { booking } = await openSearch();
      const ride = await rideAt(server, 'driver_assigned');
      await refuses(bid(server, booking, ride.driver), 'DRIVER_UNAVAILABLE');
      const onTrip = await driveTo(server, ride.booking, 'on_trip');
      await refuses(bid(server, booking, ride.driver), 'DRIVER_UNAVAILABLE');
      await driveTo(server, onTrip, 'completed');
      has(await bid(server, booking, ride.driver), { driverId: ride.driver.id });
    });

    test('only an open search takes bids', async () => {
      const { rider, booking, driver } = await openSearch();
      await cancel(rider, booking);
      const assigned = await rideAt(server, 'driver_assigned');
      for (const closed of [booking, assigned.booking, await schedule(server, rider)]) {
        await refuses(bid(server, closed, driver), 'INVALID_STATE');
      }
    });

    test('a bid needs a known search and driver, whole paise and a sensible ETA', async () => {
      const { booking, driver } = await openSearch();
      await refuses(bid(server, booking, driver, { rideRequestId: 'no-such-search' }), 'NOT_FOUND');
      await refuses(bid(server, booking, driver, { driverId: 'no-such-driver' }), 'NOT_FOUND');
      await refuses(bid(server, booking, driver, { fare: 25_000.5 }), 'INVALID_INPUT', 'fare');
      await refuses(bid(server, booking, driver, { etaMin: -1 }), 'INVALID_INPUT', 'etaMin');
      await refuses(bid(server, booking, driver, { etaMin: null }), 'INVALID_INPUT', 'etaMin');
    });

    test('a driver who changes car after bidding is never booked in a car that the rider did not pick', async () => {
      const { rider, booking, driver } = await openSearch({ carClass: 'suv' });
      const offer = await bid(server, booking, driver);
      await server.dispatch.addDriver({ id: driver.id, carClass: 'hatchback' });
      const { body } = await rider.request('POST', `/bookings/${booking.id}/accept`, { body: { offerId: offer.id } });
      if (body.code) assert.equal(body.code, 'OFFER_EXPIRED');
      else has(body.driver, { carClass: 'suv', plate: offer.plate });
    });
  },
  { editOperator: withFlatLocalFare },
);
