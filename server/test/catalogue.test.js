import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { cityAt, metresBetween } from '../../core/geo.js';
import { PACKAGE_KINDS, PAYMENT_METHODS } from '../../core/kinds.js';
import { LOCAL_TRIP, PLACES, PROMOS } from '../../test-support/samples.js';
import { has, idsOf, refuses } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const CITIES = ['bengaluru', 'chennai', 'delhi', 'hyderabad', 'kolkata', 'mumbai'];

serverSuite('what is on offer', (server) => {
  test('the server is healthy, and tells its time and what it can do', async () => {
    assert.equal((await server.visitor.request('GET', '/health')).status, 200);
    const config = await server.visitor.get('/config');
    has(config, { serverTime: server.clock.iso(), mail: true, demo: undefined });
    assert.deepEqual(config.paymentMethods.toSorted(), PAYMENT_METHODS.toSorted());
  });

  test('every answer to a phone tells the server’s time, lists too', async () => {
    const rider = await server.signIn();
    for (const path of ['/cities', '/me', '/bookings'])
      assert.equal((await rider.request('GET', path)).headers.get('server-time'), server.clock.iso());
  });

  test('six cities are served, each around its centre, in India’s time and with its hotline', async () => {
    const cities = await server.visitor.get('/cities');
    assert.deepEqual(idsOf(cities).sort(), CITIES);
    for (const city of cities) {
      has(city, { timezone: 'Asia/Kolkata', utcOffset: '+05:30', policeHotline: '112', active: true });
      assert.equal(cityAt(cities, city.center), city);
    }
  });

  test('every city prices every class, for local and outstation trips and each kind of rental', async () => {
    const rules = await server.visitor.get('/fare-rules');
    for (const cityId of CITIES) {
      const packages = await server.visitor.get('/rental-packages', { cityId });
      assert.ok(packages.every((sold) => sold.cityId === cityId && Number.isInteger(sold.price)));
      for (const carClass of CAR_CLASSES) {
        const ofClass = (records) => records.filter((one) => one.cityId === cityId && one.carClass === carClass);
        assert.deepEqual(new Set(ofClass(packages).map(({ kind }) => kind)), new Set(PACKAGE_KINDS));
        for (const tripType of ['local', 'outstation']) {
          const rule = ofClass(rules).find((one) => one.tripType === tripType);
          has(rule, { driverMinFactor: 0.8, driverMaxFactor: 1.2 });
        }
      }
    }
  });

  test('promos that have run out are not listed', async () => {
    const { expired, ...current } = PROMOS;
    assert.deepEqual(await server.visitor.get('/promos'), Object.values(current));
    await refuses((await server.signIn()).get(`/promos/${expired.code}`, { cityId: 'mumbai' }), 'PROMO_INVALID');
  });

  test('a promo code is checked for its city, in any case and spacing', async () => {
    const rider = await server.signIn();
    assert.deepEqual(await rider.get('/promos/save%2010', { cityId: 'mumbai' }), PROMOS.tenPercent);
    for (const code of ['DELHI20', 'NOSUCH', '__proto__']) {
      await refuses(rider.get(`/promos/${code}`, { cityId: 'mumbai' }), 'PROMO_INVALID');
    }
  });

  test('a place that search, a pin or the map’s labels give can be sent back as a pickup', async () => {
    const rider = await server.signIn();
    const { lat, lng } = PLACES.andheri;
    const [found] = await rider.get('/places', { q: 'dadar', lat, lng });
    assert.ok(metresBetween(found, PLACES.dadarStation) < 2000);
    const pin = await rider.get('/places/reverse', { lat, lng });
    has(pin, { lat, lng });
    const [label] = await rider.get('/places/labels', { cityId: 'mumbai' });
    for (const pickup of [found, pin, label]) {
      has(await rider.post('/quotes', { ...LOCAL_TRIP, pickup, drop: PLACES.colaba }), { cityId: 'mumbai' });
    }
  });

  test('search ranks by nearness, puts towns first on request, and may find nothing', async () => {
    const rider = await server.signIn();
    for (const near of [PLACES.bandra, PLACES.saket]) {
      const [airport] = await rider.get('/places', { q: 'airport', lat: near.lat, lng: near.lng });
      assert.ok(metresBetween(airport, near) < 30_000, airport.label);
    }
    const [town] = await rider.get('/places', { q: 'pune', prefer: 'towns' });
    assert.ok(metresBetween(town, PLACES.pune) < 10_000);
    assert.deepEqual(await rider.get('/places', { q: 'qqqqzzzzxxxx' }), []);
  });

  test('a position off the globe, or half of one, is refused', async () => {
    const rider = await server.signIn();
    for (const query of [{ lat: 91, lng: 72 }, { lat: 19 }, { lat: '', lng: '' }, { lat: 'NaN', lng: 72 }]) {
      await refuses(rider.get('/places/reverse', query), 'INVALID_INPUT');
    }
  });
});
