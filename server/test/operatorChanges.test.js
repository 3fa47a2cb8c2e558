import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { estimateFare, fareOfClass } from '../../core/fares.js';
import { MINUTE } from '../../test-support/movableClock.js';
import { accept, bid, claim, driveTo, METER, rentalTrip, rideAt, schedule, search } from '../../test-support/rides.js';
import { LOCAL_TRIP } from '../../test-support/samples.js';
import { has, refuses } from './support/checks.js';
import { pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const EDITS = {
  'prices go up and promos end': (operator) => ({
    ...operator,
    fareRules: operator.fareRules.map((rule) => ({ ...rule, perKm: 3 * rule.perKm, driverMaxFactor: 2 })),
    rentalPackages: operator.rentalPackages.map((sold) => ({ ...sold, price: 2 * sold.price, extraKm: 9900 })),
    promos: [],
  }),
  'the city is deleted': (operator) => ({
    ...operator,
    cities: operator.cities.filter(({ id }) => id !== 'mumbai'),
    fareRules: operator.fareRules.filter(({ cityId }) => cityId !== 'mumbai'),
    rentalPackages: operator.rentalPackages.filter(({ cityId }) => cityId !== 'mumbai'),
    promos: [],
  }),
};

serverSuite('an edited operator’s file', (server) => {
  beforeEach(() => server.restart());

  for (const [edit, editOperator] of Object.entries(EDITS)) {
    test(`alters no booking already made when ${edit}`, async () => {
      const searching = await rideAt(server, 'offered');
      const discounted = await rideAt(server, 'on_trip', { choices: { promoCode: 'HALF' } });
      const rental = await rideAt(server, 'on_trip', { trip: await rentalTrip(server) });
      const rider = await server.signIn({ email: 'asha@example.com' });
      const scheduledAt = server.clock.iso(30 * MINUTE);
      const exact = await schedule(server, rider, { scheduledAt });
      const metered = await schedule(server, rider, { scheduledAt, fareMode: 'estimate' });

      await server.restart({ editOperator });
      for (const ride of [searching, discounted, rental]) {
        assert.deepEqual(await reload(ride.rider, ride.booking), ride.booking);
      }

      const { high, tariff } = fareOfClass(searching.booking, 'sedan');
      const another = await server.dispatch.addDriver();
      await refuses(bid(server, searching.booking, another, { fare: high + 1 }), 'FARE_OUT_OF_BAND');
      has(await accept(searching.rider, searching.offer), { quotedFare: searching.offer.fare });

      has(await driveTo(server, discounted.booking, 'completed'), { amountDue: discounted.offer.fare - 2500 });

      const { price, extraKm } = fareOfClass(rental.booking, 'sedan').tariff;
      const over = { distanceM: 41_000, durationS: 3600 };
      has(await driveTo(server, rental.booking, 'completed', over), { finalFare: price + extraKm });

      const finish = async (booking) => driveTo(server, await claim(server, booking, another), 'completed');
      has(await finish(exact), { finalFare: exact.quotedFare });
      has(await finish(metered), { finalFare: estimateFare(tariff, METER) });
      await pay(rider, exact, 'cash');
      has(await rider.post(`/bookings/${exact.id}/receipt`), { sentTo: 'asha@example.com' });
    });
  }

  test('prices new bookings, and refuses the fare that the app showed before', async () => {
    const rider = await server.signIn();
    const { estimate } = fareOfClass(await rider.post('/quotes', LOCAL_TRIP), 'sedan');
    await server.restart({ editOperator: EDITS['prices go up and promos end'] });
    await refuses(schedule(server, rider, { expectedFare: estimate }), 'FARE_CHANGED');
    assert.ok((await schedule(server, rider)).quotedFare > estimate);
  });

  test('a city that is no longer active takes no bookings', async () => {
    const closeCities = (operator) => ({
      ...operator,
      cities: operator.cities.map((city) => ({ ...city, active: false })),
    });
    await server.restart({ editOperator: closeCities });
    await refuses(search(await server.signIn()), 'NOT_SERVICED');
  });

  test('a package that is not sold in a class is neither quoted nor booked in it', async () => {
    const withoutSuvs = (operator) => ({
      ...operator,
      rentalPackages: operator.rentalPackages.filter(({ carClass }) => carClass !== 'suv'),
    });
    await server.restart({ editOperator: withoutSuvs });
    const [rider, trip] = [await server.signIn(), await rentalTrip(server)];
    assert.equal(fareOfClass(await rider.post('/quotes', trip), 'suv'), undefined);
    await refuses(search(rider, { trip, carClasses: ['suv'] }), 'PACKAGE_UNAVAILABLE');
    await refuses(schedule(server, rider, { trip, carClass: 'suv' }), 'PACKAGE_UNAVAILABLE');
  });
});
