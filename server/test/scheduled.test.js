import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fareOfClass } from '../../core/fares.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../test-support/movableClock.js';
import { claim, driveTo, report, rideAt, schedule } from '../../test-support/rides.js';
import { LOCAL_TRIP } from '../../test-support/samples.js';
import { has, outcomesOf, refuses, times } from './support/checks.js';
import { cancel, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('booking for later', (server) => {
  const requestFor = async ({ id }) =>
    (await server.dispatch.get('/dispatch/requests')).find(({ rideRequestId }) => rideRequestId === id);

  async function openForClaims(fields) {
    const rider = await server.signIn();
    const booking = await schedule(server, rider, { scheduledAt: server.clock.iso(30 * MINUTE), ...fields });
    return { rider, booking, driver: await server.dispatch.addDriver() };
  }

  test('the time must be from 30 minutes to 7 days ahead', async () => {
    const rider = await server.signIn();
    for (const ms of [-HOUR, 29 * MINUTE, 7 * DAY + MINUTE, 8 * DAY]) {
      const scheduledAt = server.clock.iso(ms);
      await refuses(schedule(server, rider, { scheduledAt }), 'SCHEDULE_OUT_OF_RANGE', 'scheduledAt');
      await refuses(rider.post('/quotes', { ...LOCAL_TRIP, scheduledAt }), 'SCHEDULE_OUT_OF_RANGE');
    }
    for (const scheduledAt of [server.clock.iso(30 * MINUTE), server.clock.iso(7 * DAY)]) {
      has(await schedule(server, rider, { scheduledAt }), { status: 'confirmed', scheduledAt });
    }
  });

  test('a time in any offset is the same instant, and one with no offset is refused', async () => {
    const rider = await server.signIn();
    const written = (hours, offset) => server.clock.iso(DAY + hours * HOUR).replace('Z', offset);
    for (const scheduledAt of [written(5.5, '+05:30'), written(-8, '-08:00')]) {
      has(await schedule(server, rider, { scheduledAt }), { scheduledAt: server.clock.iso(DAY) });
    }
    await refuses(schedule(server, rider, { scheduledAt: written(0, '') }), 'INVALID_INPUT', 'scheduledAt');
  });

  test('it needs a class, a time and a kind of fare', async () => {
    const rider = await server.signIn();
    for (const field of ['carClass', 'scheduledAt', 'fareMode']) {
      await refuses(schedule(server, rider, { [field]: undefined }), 'INVALID_INPUT', field);
    }
  });

  test('an exact fare locks the estimate, and an estimated one shows the band', async () => {
    const rider = await server.signIn();
    const { estimate, low, high } = fareOfClass(await rider.post('/quotes', LOCAL_TRIP), 'suv');
    const book = (fareMode) => schedule(server, rider, { carClass: 'suv', fareMode, expectedFare: estimate });
    has(await book('exact'), { mode: 'later', carClass: 'suv', quotedFare: estimate, amountDue: estimate });
    has(await book('estimate'), { quotedFare: null, estimateLow: low, estimateHigh: high });
  });

  test('a fare other than the one shown, or a refused choice, books nothing', async () => {
    const rider = await server.signIn();
    const { estimate } = fareOfClass(await rider.post('/quotes', LOCAL_TRIP), 'sedan');
    for (const [fields, code] of [
      [{ expectedFare: estimate - 1 }, 'FARE_CHANGED'],
      [{ expectedFare: estimate + 1, fareMode: 'estimate' }, 'FARE_CHANGED'],
      [{ expectedAmountDue: estimate, promoCode: 'HALF' }, 'FARE_CHANGED'],
      [{ promoCode: 'DELHI20' }, 'PROMO_INVALID'],
      [{ isBusiness: true }, 'BUSINESS_PROFILE_MISSING'],
      [{ paymentMethod: 'wallet' }, 'WALLET_NOT_LINKED'],
    ]) {
      await refuses(schedule(server, rider, fields), code);
    }
    assert.deepEqual(await rider.get('/bookings'), []);
  });

  test('dispatch is offered it 30 minutes ahead, and the rider hears of the claim', async () => {
    const [rider, driver] = [await server.signIn(), await server.dispatch.addDriver()];
    const booking = await schedule(server, rider);
    const [socket, dispatch] = [await rider.follow(booking), await server.dispatch.connect()];
    await server.advance(30 * MINUTE - 1);
    await refuses(claim(server, booking, driver), 'INVALID_STATE');
    assert.equal(await requestFor(booking), undefined);

    await server.dispatch.locate(driver, booking.pickup);
    await server.advance(1);
    const { id: rideRequestId, quotedFare, scheduledAt } = booking;
    const offered = { mode: 'later', quotedFare, scheduledAt, driverIds: [driver.id] };
    has(await dispatch.event('request', { rideRequestId }), offered);
    has(await requestFor(booking), offered);

    has(await claim(server, booking, driver), { status: 'driver_assigned', driverId: driver.id, quotedFare });
    has((await socket.event('booking:status', { status: 'driver_assigned' })).driver, { plate: driver.plate });
    await dispatch.event('request:closed', { rideRequestId });
    assert.equal(await requestFor(booking), undefined);
  });

  test('only a free driver of the booked class can claim, and only a scheduled ride', async () => {
    const { booking, driver } = await openForClaims();
    await refuses(claim(server, booking, await server.dispatch.addDriver({ carClass: 'suv' })), 'CLASS_NOT_REQUESTED');
    await refuses(claim(server, booking, (await rideAt(server, 'on_trip')).driver), 'DRIVER_UNAVAILABLE');
    await refuses(claim(server, booking, { id: 'no-such-driver' }), 'NOT_FOUND');
    await refuses(claim(server, (await rideAt(server, 'offered')).booking, driver), 'INVALID_STATE');
  });

  test('of five drivers who claim at once one wins, and one driver cannot claim two rides', async () => {
    const { booking } = await openForClaims();
    const drivers = await Promise.all(times(5, () => server.dispatch.addDriver()));
    const outcomes = await outcomesOf(drivers.map((driver) => claim(server, booking, driver)));
    assert.deepEqual(outcomes, [...times(4, () => 'INVALID_STATE'), 'ok']);

    const rides = [await openForClaims(), await openForClaims()];
    const both = await outcomesOf(rides.map((ride) => claim(server, ride.booking, rides[0].driver)));
    assert.deepEqual(both, ['DRIVER_UNAVAILABLE', 'ok']);
  });

  test('a claim withdraws the driver’s offers, and does not clash with the rider’s instant ride', async () => {
    const { rider, booking, driver } = await openForClaims();
    const other = await rideAt(server, 'offered', { driver });
    await rideAt(server, 'on_trip', { rider });
    has(await claim(server, booking, driver), { status: 'driver_assigned' });
    has(await reload(other.rider, other.booking), { offers: [] });
  });

  test('when its driver drops out it is offered again at the same fare', async () => {
    const { rider, booking, driver } = await openForClaims({ promoCode: 'HALF' });
    const arriving = await driveTo(server, await claim(server, booking, driver), 'arriving');
    const dispatch = await server.dispatch.connect();
    await report(server, arriving, 'cancelled');
    const { quotedFare, amountDue } = booking;
    const reopened = { status: 'confirmed', driver: null, driverId: null, cancelledBy: null, quotedFare, amountDue };
    has(await reload(rider, booking), reopened);
    await server.advance(5 * SECOND);
    await dispatch.event('request', { rideRequestId: booking.id, quotedFare });

    const next = await claim(server, booking, await server.dispatch.addDriver());
    await refuses(report(server, arriving, 'cancelled'), 'INVALID_STATE');
    has(await driveTo(server, next, 'completed'), { finalFare: quotedFare, amountDue });
  });

  test('unclaimed at its pickup time it has no driver, while a claimed one goes on', async () => {
    const [unclaimed, claimed] = [await openForClaims(), await openForClaims()];
    await claim(server, claimed.booking, claimed.driver);
    const socket = await unclaimed.rider.follow(unclaimed.booking);
    await server.advance(30 * MINUTE - 1);
    has(await reload(unclaimed.rider, unclaimed.booking), { status: 'confirmed' });
    server.clock.advance(1);
    await refuses(claim(server, unclaimed.booking, unclaimed.driver), 'INVALID_STATE');
    await server.sweep();
    await socket.event('booking:status', { status: 'no_driver' });
    has(await reload(claimed.rider, claimed.booking), { status: 'driver_assigned' });
  });

  test('a ride that the rider cancels is neither offered nor claimed', async () => {
    const { rider, booking, driver } = await openForClaims();
    has(await cancel(rider, booking), { status: 'cancelled', cancelledBy: 'rider' });
    await server.sweep();
    assert.equal(await requestFor(booking), undefined);
    await refuses(claim(server, booking, driver), 'INVALID_STATE');
  });
});
