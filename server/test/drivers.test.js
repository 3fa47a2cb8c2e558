import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../test-support/movableClock.js';
import { bid, claim, driveTo, report, rideAt, schedule, search, walkUpTrip } from '../../test-support/rides.js';
import { LOCAL_TRIP, PLACES } from '../../test-support/samples.js';
import { has, idsOf, refuses, times } from './support/checks.js';
import { cancel, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('drivers', (server) => {
  const addDriver = (fields) => server.dispatch.addDriver(fields);
  const remove = ({ id }) => server.dispatch.delete(`/dispatch/drivers/${id}`);
  const listed = async ({ id }) => (await server.dispatch.get('/dispatch/drivers')).find((driver) => driver.id === id);

  async function isInvited(driver) {
    const { id } = await search(await server.signIn());
    const requests = await server.dispatch.get('/dispatch/requests');
    return requests.find(({ rideRequestId }) => rideRequestId === id).driverIds.includes(driver.id);
  }

  test('a newcomer has no record until their twentieth trip', async () => {
    const driver = await addDriver({ priorRecord: { trips: 19, cancelled: 5, late: 2 } });
    const first = await rideAt(server, 'completed', { driver });
    assert.deepEqual([first.offer.driverRecord, first.booking.driver.driverRecord], [null, null]);
    const { offer, booking } = await rideAt(server, 'driver_assigned', { driver });
    const record = { trips: 20, cancelPct: 20, onTimePct: 90 };
    assert.deepEqual([offer.driverRecord, booking.driver.driverRecord], [record, record]);
  });

  test('the record counts a driver’s own cancels and delays, once each, and survives a change of details', async () => {
    const driver = await addDriver({ priorRecord: { trips: 46, cancelled: 0, late: 0 } });
    const assigned = () => rideAt(server, 'driver_assigned', { driver });
    for (const delayMs of [7 * MINUTE, 7 * MINUTE + 1]) {
      const { booking } = await assigned();
      await server.advance(delayMs);
      await report(server, await driveTo(server, booking, 'completed'), 'completed');
    }
    const byRider = await assigned();
    await cancel(byRider.rider, byRider.booking);
    const { booking: dropped } = await assigned();
    for (let round = 0; round < 2; round++) await report(server, dropped, 'cancelled');
    const ahead = await schedule(server, byRider.rider, { scheduledAt: server.clock.iso(30 * MINUTE) });
    await report(server, await claim(server, ahead, driver), 'cancelled');
    const { pickup } = LOCAL_TRIP;
    const hailed = await server.dispatch.post('/dispatch/trips', { driverId: driver.id, origin: 'street', pickup });
    await report(server, hailed, 'completed');

    has(await addDriver({ id: driver.id }), { driverRecord: { trips: 48, cancelPct: 4, onTimePct: 98 } });
    await refuses(addDriver({ priorRecord: { trips: 1, cancelled: 0, late: 2 } }), 'INVALID_INPUT', 'priorRecord');
  });

  test('all who drive a cab share its sticker, even when enrolled at once', async () => {
    const { driver, booking } = await walkUpTrip(server);
    const { plate, tagQr } = driver;
    has(await addDriver({ plate: plate.toLowerCase() }), { tagQr });
    has(await (await server.signIn()).post('/tags', { qr: tagQr }), { id: booking.id });
    const together = await Promise.all(times(5, () => addDriver({ plate: 'KA01XY1234' })));
    assert.equal(new Set(together.map((other) => other.tagQr)).size, 1);
    assert.notEqual(together[0].tagQr, tagQr);
  });

  test('the list is paged by id, whatever the ids are', async () => {
    await Promise.all(['zz', 'चालक', '0'].map((id) => addDriver({ id })));
    const all = await server.dispatch.get('/dispatch/drivers');
    assert.ok(['zz', 'चालक', '0'].every((id) => idsOf(all).includes(id)));
    assert.deepEqual(await server.dispatch.get('/dispatch/drivers', { before: all[1].id, limit: 2 }), all.slice(2, 4));
  });

  test('a removed driver loses their offers and gets no work, until they are added again', async () => {
    const past = await rideAt(server, 'completed');
    const { driver } = past;
    const { rider, booking } = await rideAt(server, 'offered', { driver });
    await server.dispatch.locate(driver, booking.pickup);
    for (let round = 0; round < 2; round++) await remove(driver);

    has(await reload(rider, booking), { offers: [] });
    await refuses(bid(server, booking, driver), 'NOT_FOUND', 'driverId');
    has(await server.dispatch.locate(driver, booking.pickup), { unknownDriverIds: [driver.id] });
    assert.deepEqual([await listed(driver), await isInvited(driver)], [undefined, false]);
    has(await reload(past.rider, past.booking), { driver: past.booking.driver });
    await refuses(remove({ id: 'nobody' }), 'NOT_FOUND');
    await bid(server, booking, await addDriver({ id: driver.id }));
  });

  test('a driver removed during a trip is followed to its end', async () => {
    const { rider, booking, driver } = await rideAt(server, 'on_trip');
    await remove(driver);
    await server.dispatch.locate(driver, PLACES.bandra);
    has((await reload(rider, booking)).lastPing, { lat: PLACES.bandra.lat });
    has(await report(server, booking, 'completed'), { status: 'completed' });
  });

  const locateAt = (driver, place, ms) => server.dispatch.locate(driver, place, { at: server.clock.iso(ms) });

  test('a driver whose clock is slow is invited while they go on pinging', async () => {
    const [slow, verySlow] = [await addDriver(), await addDriver()];
    await locateAt(slow, LOCAL_TRIP.pickup, -2 * MINUTE);
    await locateAt(verySlow, LOCAL_TRIP.pickup, -5 * HOUR);
    assert.deepEqual([await isInvited(slow), await isInvited(verySlow)], [true, false]);
    await server.advance(61 * SECOND);
    await locateAt(slow, LOCAL_TRIP.pickup, -2 * MINUTE - 61 * SECOND);
    await locateAt(verySlow, LOCAL_TRIP.pickup, -5 * HOUR);
    assert.deepEqual([await isInvited(slow), await isInvited(verySlow)], [false, true]);
  });

  test('a cab goes on moving after the server’s clock, or its own, was wrong', async () => {
    const { rider, booking, driver } = await rideAt(server, 'on_trip');
    const seen = async () => (await reload(rider, booking)).lastPing;
    server.clock.advance(5 * HOUR);
    await locateAt(driver, PLACES.bandra, 0);
    server.clock.advance(SECOND - 5 * HOUR);
    await locateAt(driver, PLACES.andheri, 0);
    has(await seen(), { lat: PLACES.andheri.lat, at: server.clock.iso() });

    for (const expected of [PLACES.andheri, PLACES.colaba]) {
      await server.advance(10 * SECOND);
      await locateAt(driver, PLACES.colaba, -HOUR);
      has(await seen(), { lat: expected.lat });
    }
    const at = server.clock.iso();
    await server.advance(HOUR);
    has(await seen(), { at });
  });
});
