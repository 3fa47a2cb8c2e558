import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../test-support/movableClock.js';
import { claim, promise, rentalTrip, report, rideAt, schedule, withdrawPromise } from '../../test-support/rides.js';
import { OUTSTATION_TRIP } from '../../test-support/samples.js';
import { startTestServer } from '../../test-support/testServer.js';
import { has, idsOf, outcomesOf, refuses, times } from './support/checks.js';
import { cancel, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('promises and texts for rides booked ahead', (server, database) => {
  const addDriver = (fields) => server.dispatch.addDriver(fields);
  const requestFor = async ({ id }) =>
    (await server.dispatch.get('/dispatch/requests')).find(({ rideRequestId }) => rideRequestId === id);
  const textsTo = ({ phone }) =>
    server.gateways.sms.messages.filter(({ to, template }) => to === phone && template !== 'sign_in_code');
  const templatesTo = (rider) => textsTo(rider).map(({ template }) => template);

  async function inAnHour(fields) {
    const rider = await server.signIn();
    return { rider, booking: await schedule(server, rider, fields), driver: await addDriver() };
  }

  test('upcoming lists unclaimed rides soonest first, in pages', async () => {
    const rider = await server.signIn();
    const at = (days) => schedule(server, rider, { scheduledAt: server.clock.iso(days * DAY) });
    const [third, first, second, cancelled] = [await at(3), await at(1), await at(1), await at(2)];
    await cancel(rider, cancelled);
    const page = async (query) => idsOf(await server.dispatch.get('/dispatch/upcoming', query));
    assert.deepEqual(await page({}), idsOf([first, second, third]));
    assert.deepEqual(await page({ limit: 1, before: first.id }), [second.id]);
  });

  test('a promise shows the rider who will come, and leaves the driver free', async () => {
    const { rider, booking, driver } = await inAnHour();
    const promised = await promise(server, booking, driver);
    assert.deepEqual(await promise(server, booking, driver), promised);
    const seen = await reload(rider, booking);
    has(seen, { status: 'confirmed', driver: null });
    has(seen.reservedDriver, { id: driver.id, plate: driver.plate });
    await refuses(promise(server, booking, await addDriver()), 'INVALID_STATE');
    has((await rideAt(server, 'on_trip', { driver })).booking, { driverId: driver.id });
    has(await cancel(rider, booking), { reservedDriver: null });
  });

  test('a promise shows its driver’s new cab, and ends if that is of another class', async () => {
    const { rider, booking, driver } = await inAnHour();
    await promise(server, booking, driver);
    await addDriver({ id: driver.id, plate: 'MH02AB1234' });
    has((await reload(rider, booking)).reservedDriver, { id: driver.id, plate: 'MH02AB1234' });
    await addDriver({ id: driver.id, carClass: 'suv' });
    has(await reload(rider, booking), { reservedDriver: null });
    has(await promise(server, booking, await addDriver()), { status: 'confirmed' });
  });

  test('only a known driver of its class can promise, and only a ride booked ahead', async () => {
    const { booking, driver } = await inAnHour();
    await refuses(promise(server, booking, await addDriver({ carClass: 'suv' })), 'CLASS_NOT_REQUESTED');
    await refuses(promise(server, booking, { id: 'nobody' }), 'NOT_FOUND', 'driverId');
    await refuses(promise(server, (await rideAt(server, 'offered')).booking, driver), 'INVALID_STATE');
  });

  test('a driver’s promises never overlap, through a rental’s hours and a return’s days', async () => {
    const { rider, driver } = await inAnHour();
    const at = (ms, fields) => schedule(server, rider, { scheduledAt: server.clock.iso(ms), ...fields });
    const take = async (ms, fields) => promise(server, await at(ms, fields), driver);
    await take(DAY, { trip: await rentalTrip(server) });
    await take(2 * DAY, { trip: OUTSTATION_TRIP, outstationKind: 'return', returnAt: server.clock.iso(4 * DAY) });
    for (const ms of [DAY - 5 * MINUTE, DAY + 4 * HOUR - 1, 3 * DAY, 4 * DAY + HOUR])
      await refuses(take(ms), 'DRIVER_UNAVAILABLE');
    await take(DAY + 4 * HOUR);

    const together = await Promise.all(times(4, () => at(6 * DAY)));
    const outcomes = await outcomesOf(together.map((booking) => promise(server, booking, driver)));
    assert.deepEqual(outcomes, [...times(3, () => 'DRIVER_UNAVAILABLE'), 'ok']);
  });

  test('the driver who promised has the first ten minutes, and then it opens to all', async () => {
    const [kept, broken, other] = [await inAnHour(), await inAnHour(), await addDriver()];
    for (const { booking, driver } of [kept, broken]) await promise(server, booking, driver);
    await server.advance(40 * MINUTE - 1);
    await server.dispatch.locate(other, broken.booking.pickup);
    await server.sweep();
    has(await requestFor(broken.booking), { driverIds: [broken.driver.id], heldFor: broken.driver.id });
    await refuses(claim(server, broken.booking, other), 'INVALID_STATE');
    has(await claim(server, kept.booking, kept.driver), { status: 'driver_assigned', reservedDriver: null });
    await refuses(withdrawPromise(server, kept.booking, kept.driver), 'INVALID_STATE');

    await server.advance(1);
    has(await requestFor(broken.booking), { driverIds: [broken.driver.id, other.id], heldFor: null });
    has(await claim(server, broken.booking, other), { driverId: other.id, reservedDriver: null });
  });

  test('a promise taken back, or of a driver who is removed, opens the ride at once', async () => {
    const [withdrawn, removed, other] = [await inAnHour(), await inAnHour(), await addDriver()];
    for (const { booking, driver } of [withdrawn, removed]) await promise(server, booking, driver);
    await server.advance(31 * MINUTE);
    await refuses(withdrawPromise(server, withdrawn.booking, other), 'INVALID_STATE');
    for (let round = 0; round < 2; round++)
      has(await withdrawPromise(server, withdrawn.booking, withdrawn.driver), { reservedDriver: null });
    await server.dispatch.delete(`/dispatch/drivers/${removed.driver.id}`);
    has(await reload(removed.rider, removed.booking), { reservedDriver: null });
    await claim(server, withdrawn.booking, other);
    await claim(server, removed.booking, await addDriver());
  });

  test('a driver who drops out after the pickup time leaves ten minutes for another', async () => {
    const [saved, lost] = [await inAnHour(), await inAnHour()];
    await server.advance(30 * MINUTE);
    const claimed = [await claim(server, saved.booking, saved.driver), await claim(server, lost.booking, lost.driver)];
    await server.advance(35 * MINUTE);
    for (const booking of claimed) await report(server, booking, 'cancelled');
    has(await requestFor(saved.booking), { expiresAt: server.clock.iso(10 * MINUTE) });
    await server.advance(10 * MINUTE - 1);
    has(await claim(server, saved.booking, await addDriver()), { status: 'driver_assigned' });
    await server.advance(1);
    has(await reload(lost.rider, lost.booking), { status: 'no_driver' });
  });

  test('the rider is texted each piece of news once, however many servers run', async (t) => {
    // The embedded database takes one server.
    const { deployment, clock } = server;
    const second = database.name === 'postgres' ? await startTestServer({ deployment, clock }) : null;
    t.after(() => second?.close());
    const pass = async (ms) => {
      await Promise.all([server.sweep(), second?.sweep()]);
      server.clock.advance(ms);
      await Promise.all([server.sweep(), second?.sweep()]);
    };
    const [taken, untaken] = [await inAnHour(), await inAnHour()];
    await promise(server, taken.booking, taken.driver);
    await pass(30 * MINUTE);
    await withdrawPromise(server, taken.booking, taken.driver);
    await promise(server, taken.booking, taken.driver);
    for (let round = 0; round < 2; round++) await claim(server, taken.booking, taken.driver);
    await pass(15 * MINUTE - 1);
    assert.deepEqual(templatesTo(untaken.rider), []);
    for (const ms of [1, MINUTE, 14 * MINUTE, MINUTE]) await pass(ms);

    assert.deepEqual(templatesTo(taken.rider), ['ride_promised', 'driver_on_way']);
    has(textsTo(taken.rider)[1].values, { driver: taken.driver.name, car: taken.driver.carModel });
    assert.deepEqual(templatesTo(untaken.rider), ['ride_not_taken', 'ride_failed']);
  });

  test('a text that cannot be sent holds nothing up', async () => {
    const { booking, driver } = await inAnHour();
    server.gateways.sms.fault = 'down';
    await promise(server, booking, driver);
    await server.advance(30 * MINUTE);
    has(await claim(server, booking, driver), { status: 'driver_assigned' });
  });
});
