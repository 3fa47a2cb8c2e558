import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { fareOfClass } from '../../core/fares.js';
import { metresBetween } from '../../core/geo.js';
import { parsePhone } from '../../core/phone.js';
import { scheduleWindow } from '../../core/schedule.js';
import { DAY } from '../../test-support/movableClock.js';
import { recordingSocket } from '../../test-support/recordingSocket.js';
import { accept, rentalTrip, schedule, search } from '../../test-support/rides.js';
import { LOCAL_TRIP, PLACES } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { startTestDemo } from './startTestDemo.js';

const distinct = (items, field) => new Set(items.map((item) => item[field])).size;
const isCompleted = ({ status }) => status === 'completed';

async function book(rider, options, choices) {
  const { offers } = await rider.until(await search(rider, options), (booking) => booking.offers.length > 0);
  return accept(rider, offers[0], choices);
}

describe('the demo fleet', () => {
  let demo;
  before(async () => (demo = await startTestDemo({ OFFER_TTL_S: '120' })));
  after(() => demo.close());

  test('bids in every city for riders who ask at once, with a dozen differing offers each', async () => {
    const cities = await demo.visitor.get('/cities');
    const everyDriver = [];
    for (const booking of await Promise.all(cities.map(searchIn))) {
      const { offers } = booking;
      everyDriver.push(...offers);
      assert.equal(distinct(offers, 'carClass'), 3);
      assert.equal(distinct(offers, 'driverName'), 12);
      for (const field of ['fare', 'etaMin', 'carModel']) assert.ok(distinct(offers, field) >= 6, field);
      assert.ok(distinct(offers, 'driverRating') >= 3);
      assert.ok(new Set(offers.map(({ driverRecord }) => driverRecord?.cancelPct)).size >= 3);
      assert.ok(offers.every(({ fare }) => fare % 100 === 0));
    }
    assert.equal(distinct(everyDriver, 'plate'), 72);

    async function searchIn({ name, center }) {
      const rider = await demo.signIn();
      const place = (lat) => ({ label: name, address: name, lat, lng: center.lng });
      const trip = { tripType: 'local', pickup: place(center.lat), drop: place(center.lat + 0.08) };
      const booking = await search(rider, { trip });
      return rider.until(booking, ({ offers, driversAsked }) => offers.length === 12 && driversAsked >= 12);
    }
  });

  test('sends only the class that was asked for, and every bidder counts as asked', async () => {
    const rider = await demo.signIn();
    const booking = await search(rider, { carClasses: ['suv'] });
    const full = await rider.until(booking, ({ offers, driversAsked }) => offers.length === 8 && driversAsked >= 8);
    assert.ok(full.offers.every(({ carClass }) => carClass === 'suv'));
  });

  test('drives the winner to the pickup and the drop, for the fare that was offered', async (t) => {
    const rider = await demo.signIn();
    const { offers, id } = await rider.until(await search(rider), (booking) => booking.offers.length > 0);
    const socket = await recordingSocket(demo.url, { token: rider.token });
    t.after(() => socket.close());
    await socket.join(id);
    const { url } = await rider.post(`/bookings/${id}/share`, {});
    assert.match(await (await fetch(url)).text(), /Looking for a driver/);
    const { driver, startPin } = await accept(rider, offers[0]);
    assert.match(startPin, /^\d{4}$/);
    const done = await rider.until({ id }, isCompleted);

    assert.equal(done.finalFare, offers[0].fare);
    assert.ok(Math.abs(done.meter.distanceM / done.distanceM - 1) < 0.1);
    const pings = socket.received('ping');
    for (const end of [LOCAL_TRIP.pickup, LOCAL_TRIP.drop]) {
      assert.ok(Math.min(...pings.map((ping) => metresBetween(ping, end))) < 2000, `a ping near ${end.label}`);
    }
    assert.equal(parsePhone(driver.phoneMasked), null);
    assert.match(driver.phoneMasked, /^\+91000/);
    assert.match(await demo.visitor.get(driver.photoUrl), /^<svg /);
  });

  test('runs a rental over its package', async () => {
    const rider = await demo.signIn();
    const booking = await book(rider, { trip: await rentalTrip(demo) });
    const { fareLines, finalFare, carClass } = await rider.until(booking, isCompleted);
    assert.ok(fareLines.some(({ kind }) => kind === 'extra_km'));
    assert.ok(finalFare > fareOfClass(booking, carClass).estimate);
  });

  test('follows a change of drop during the ride', async (t) => {
    const rider = await demo.signIn();
    const { id } = await book(rider);
    const socket = await recordingSocket(demo.url, { token: rider.token });
    t.after(() => socket.close());
    await socket.join(id);
    await socket.event('booking:status', { status: 'on_trip' });
    const { quotedFare } = await rider.post(`/bookings/${id}/route`, { drop: PLACES.colaba });

    assert.equal((await rider.until({ id }, isCompleted)).finalFare, quotedFare);
    assert.ok(metresBetween(socket.received('ping').at(-1), PLACES.colaba) < 4000);
  });

  test('promises two rides booked for one time, with a driver each', async () => {
    const rider = await demo.signIn();
    const scheduledAt = new Date(Date.now() + DAY).toISOString();
    const promised = async () =>
      (await rider.until(await schedule(demo, rider, { scheduledAt }), (ride) => ride.reservedDriver)).reservedDriver;
    assert.equal(distinct(await Promise.all([promised(), promised()]), 'id'), 2);
  });

  test('claims a scheduled ride once claims open, and waits for its time', async () => {
    const rider = await demo.signIn();
    const scheduledAt = new Date(scheduleWindow(Date.now()).earliest + 10_000).toISOString();
    const booking = await schedule(demo, rider, { scheduledAt, carClass: 'suv' });
    const { reservedDriver } = await rider.until(booking, (ride) => ride.reservedDriver);
    const { driver } = await rider.until(booking, ({ status }) => status === 'driver_assigned');
    assert.deepEqual([driver.id, driver.carClass], [reservedDriver.id, 'suv']);

    const other = await demo.signIn();
    await other.until(await book(other), isCompleted);
    assert.equal((await rider.get(`/bookings/${booking.id}`)).status, 'driver_assigned');
  });

  test('confirms a tag by plate, finishes that trip, and puts another cab on the street', async () => {
    const rider = await demo.signIn();
    const [cab] = await demo.visitor.get('/demo/cabs');
    const tagged = await rider.post('/tags', { plate: cab.plate });
    assert.deepEqual([cab.taggable, tagged.placesHidden], [true, true]);
    assert.equal((await rider.until(tagged, isCompleted)).placesHidden, false);
    await waitFor(async () => (await demo.visitor.get('/demo/cabs')).length === 2);
  });

  test('shows codes that tag a cab and pay it', async () => {
    const rider = await demo.signIn();
    const [{ driverId, tagQr }] = await demo.visitor.get('/demo/cabs');
    const { id } = await rider.until(await rider.post('/tags', { qr: tagQr }), isCompleted);
    const [{ paymentQr }] = await demo.visitor.get('/demo/cabs', { driverId });
    assert.match(await demo.visitor.get('/demo/qr', { text: paymentQr }), /^<svg /);

    const { openUrl } = await rider.post('/payments', { bookingId: id, method: 'bharat_qr', qr: paymentQr });
    assert.match(await demo.visitor.get(openUrl), /Pay ₹\S+ to this cab/);
    await demo.visitor.post(`${openUrl}/approve`);
    await rider.until({ id }, ({ paymentStatus }) => paymentStatus === 'paid');
  });

  test('charges play money less a sample promo, and shows the receipt as text in the outbox', async () => {
    const rider = await demo.signIn();
    await rider.put('/me', { name: '<b>Asha</b>', email: 'asha@example.com' });
    const { id, demoCode } = await rider.post('/wallets', { provider: 'Play Wallet' });
    const wallet = await rider.post(`/wallets/${id}/confirm`, { code: demoCode });
    const booking = await book(rider, {}, { paymentMethod: 'wallet', walletId: wallet.id, promoCode: 'welcome20' });
    const paid = await rider.until(booking, ({ paymentStatus }) => paymentStatus === 'paid');

    assert.ok(paid.discount > 0);
    assert.equal((await rider.get('/wallets'))[0].balance, 50_000_00 - paid.amountDue);
    await waitFor(async () => (await demo.visitor.get('/demo')).includes('asha@example.com'));
    assert.doesNotMatch(await demo.visitor.get('/demo'), /<b>/);
  });

  test('picks up its trips and searches after a restart, and adds no more cabs to tag', async () => {
    const [riding, searching] = [await demo.signIn(), await demo.signIn()];
    const cabs = await demo.visitor.get('/demo/cabs');
    const [trip, request] = [await book(riding), await search(searching)];
    await demo.restart();

    await riding.until(trip, isCompleted);
    await searching.until(request, ({ offers }) => offers.length >= 12);
    assert.deepEqual(new Set(await demo.visitor.get('/demo/cabs')), new Set(cabs));
  });
});

test('a driver renews an offer that ran out, never at a higher fare', async (t) => {
  const demo = await startTestDemo({ OFFER_TTL_S: '2' });
  t.after(demo.close);
  const rider = await demo.signIn();
  const booking = await rider.until(await search(rider), ({ offers }) => offers.length > 0);
  const [first] = booking.offers;
  const isRenewal = ({ id, driverId }) => driverId === first.driverId && id !== first.id;
  const renewal = (await rider.until(booking, ({ offers }) => offers.some(isRenewal))).offers.find(isRenewal);

  assert.ok(renewal.createdAt >= first.expiresAt);
  assert.ok(renewal.fare <= first.fare);
});
