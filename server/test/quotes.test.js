import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { estimateFare, estimateLines, fareOfClass, totalOf } from '../../core/fares.js';
import { metresBetween } from '../../core/geo.js';
import { DAY } from '../../test-support/movableClock.js';
import { rentalTrip, schedule, search } from '../../test-support/rides.js';
import { LOCAL_TRIP, OUTSTATION_TRIP, PLACES } from '../../test-support/samples.js';
import { has, refuses, times } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('quotes', (server) => {
  let rider;
  before(async () => (rider = await server.signIn()));
  const quote = (trip) => rider.post('/quotes', trip);

  /** A trip that cannot be quoted cannot be booked either, now or later. */
  async function neverPriced(trip, code, field) {
    await refuses(quote(trip), code, field);
    await refuses(search(rider, { trip }), code, field);
    await refuses(schedule(server, rider, { trip }), code, field);
    assert.deepEqual(await rider.get('/bookings'), []);
  }

  for (const trip of [LOCAL_TRIP, OUTSTATION_TRIP]) {
    test(`each class of a ${trip.tripType} trip is priced by its published rule, with a band of 80 to 120%`, async () => {
      const quoted = await quote(trip);
      const rules = await server.visitor.get('/fare-rules');
      const detour = quoted.distanceM / metresBetween(trip.pickup, trip.drop);
      assert.ok(detour > 1 && detour < 1.6 && quoted.durationS > 0);
      assert.equal(quoted.fares.length, 3);
      for (const carClass of CAR_CLASSES) {
        const rule = rules.find(
          (r) => r.cityId === 'mumbai' && r.tripType === trip.tripType && r.carClass === carClass,
        );
        const estimate = estimateFare(rule, quoted);
        const fare = fareOfClass(quoted, carClass);
        has(fare, { estimate, low: Math.ceil((estimate * 4) / 5), high: Math.floor((estimate * 6) / 5) });
        assert.equal(totalOf(estimateLines(fare.tariff, quoted)), estimate);
      }
    });
  }

  test('the pickup’s city sets the prices', async () => {
    const quoted = await quote({ tripType: 'local', pickup: PLACES.connaughtPlace, drop: PLACES.saket });
    assert.equal(quoted.cityId, 'delhi');
    assert.notDeepEqual(fareOfClass(quoted, 'suv').tariff, fareOfClass(await quote(LOCAL_TRIP), 'suv').tariff);
  });

  test('a stop on the way lengthens the trip', async () => {
    const [direct, roundabout] = [await quote(LOCAL_TRIP), await quote({ ...LOCAL_TRIP, stops: [PLACES.colaba] })];
    assert.ok(roundabout.distanceM > 3 * direct.distanceM);
  });

  test('a return trip is priced on the distance both ways', async () => {
    const oneWay = await quote(OUTSTATION_TRIP);
    const both = await quote({ ...OUTSTATION_TRIP, outstationKind: 'return', returnAt: server.clock.iso(DAY) });
    assert.ok(Math.abs(both.distanceM - 2 * oneWay.distanceM) <= 1);
    assert.equal(fareOfClass(both, 'suv').estimate, estimateFare(fareOfClass(both, 'suv').tariff, both));
  });

  test('each class of a rental costs exactly its own package of the same kind and hours', async () => {
    const packages = await server.visitor.get('/rental-packages', { cityId: 'mumbai' });
    for (const { id, kind, hours } of packages) {
      const quoted = await quote({ tripType: 'rental', pickup: PLACES.bandra, packageId: id });
      for (const { carClass, price } of packages.filter((sold) => sold.kind === kind && sold.hours === hours)) {
        has(fareOfClass(quoted, carClass), { estimate: price, low: price, high: price });
      }
    }
  });

  test('a rental takes up to 5 stops', async () => {
    const trip = await rentalTrip(server);
    const stops = (count) => times(count, (index) => (index % 2 ? PLACES.colaba : PLACES.andheri));
    has(await quote({ ...trip, stops: stops(5) }), { cityId: 'mumbai' });
    await neverPriced({ ...trip, stops: stops(6) }, 'INVALID_INPUT', 'stops');
  });

  test('airport and station pickups carry the operator’s note, and others none', async () => {
    assert.match((await quote(LOCAL_TRIP)).pickupNote, /Terminal 2/);
    assert.match((await quote({ ...LOCAL_TRIP, pickup: PLACES.dadarStation })).pickupNote, /station/);
    assert.equal((await quote({ ...LOCAL_TRIP, pickup: PLACES.andheri })).pickupNote, null);
  });

  test('a pickup outside every city is not serviced', async () => {
    for (const trip of [LOCAL_TRIP, OUTSTATION_TRIP, await rentalTrip(server)]) {
      await neverPriced({ ...trip, pickup: PLACES.jaisalmer }, 'NOT_SERVICED');
    }
    await neverPriced({ ...LOCAL_TRIP, pickup: { ...PLACES.bandra, lat: 0, lng: 0 } }, 'NOT_SERVICED');
  });

  test('a local trip or a rental that leaves the city is pointed to Outstation', async () => {
    await assert.rejects(quote({ ...LOCAL_TRIP, drop: PLACES.pune }), /Outstation/);
    for (const trip of [LOCAL_TRIP, await rentalTrip(server)]) {
      await neverPriced({ ...trip, drop: PLACES.pune }, 'USE_OUTSTATION');
      await neverPriced({ ...trip, drop: PLACES.saket }, 'USE_OUTSTATION');
      await neverPriced({ ...trip, stops: [PLACES.pune] }, 'USE_OUTSTATION');
    }
  });

  test('an outstation trip inside the city is pointed to Local', async () => {
    await neverPriced({ ...OUTSTATION_TRIP, drop: PLACES.colaba }, 'USE_LOCAL');
  });

  test('a trip to where it starts, or to another continent, is refused', async () => {
    await neverPriced({ ...LOCAL_TRIP, drop: LOCAL_TRIP.pickup }, 'SAME_PLACE');
    const faraway = { ...PLACES.pune, lat: 51.5, lng: 0 };
    await neverPriced({ ...OUTSTATION_TRIP, drop: faraway }, 'TOO_FAR');
    await neverPriced({ ...OUTSTATION_TRIP, stops: [faraway] }, 'TOO_FAR');
  });

  test('a package must be one that the pickup’s city sells', async () => {
    const trip = await rentalTrip(server);
    await neverPriced({ ...trip, pickup: PLACES.saket }, 'PACKAGE_UNAVAILABLE');
    await neverPriced({ ...trip, packageId: 'no-such-package' }, 'PACKAGE_UNAVAILABLE');
  });

  test('what a trip type needs is named when it is missing', async () => {
    await neverPriced({ ...LOCAL_TRIP, drop: undefined }, 'INVALID_INPUT', 'drop');
    await neverPriced({ ...OUTSTATION_TRIP, drop: undefined }, 'INVALID_INPUT', 'drop');
    await neverPriced({ ...OUTSTATION_TRIP, outstationKind: undefined }, 'INVALID_INPUT', 'outstationKind');
    await refuses(
      search(rider, { trip: { ...OUTSTATION_TRIP, outstationKind: 'return' } }),
      'INVALID_INPUT',
      'returnAt',
    );
    await neverPriced({ tripType: 'rental', pickup: PLACES.bandra }, 'INVALID_INPUT', 'packageId');
  });

  test('a stop outside the city is named', async () => {
    const trip = { ...(await rentalTrip(server)), stops: [PLACES.colaba, PLACES.pune] };
    const { body } = await rider.request('POST', '/quotes', { body: trip });
    has(body, { code: 'USE_OUTSTATION', field: 'stops', stop: 1 });
    assert.match(body.message, /^Stop 2, Pune, is outside the city/);
  });

  test('a place that no road reaches is refused as a drop, a stop or a pickup', async () => {
    const at = (label, lat, lng) => ({ label, address: '', lat, lng });
    const elephanta = at('Elephanta Caves', 18.963, 72.932);
    const overseas = [at('Port Blair', 11.667, 92.75), at('Kavaratti', 10.567, 72.642), at('Colombo', 6.93, 79.85)];
    for (const place of [elephanta, ...overseas, at('The open sea', 18, 71)]) {
      await neverPriced({ ...OUTSTATION_TRIP, drop: place }, 'NO_ROAD', 'drop');
      await neverPriced({ ...LOCAL_TRIP, drop: place }, 'NO_ROAD', 'drop');
      await neverPriced({ ...OUTSTATION_TRIP, stops: [place] }, 'NO_ROAD', 'stops');
    }
    await neverPriced({ ...LOCAL_TRIP, pickup: elephanta }, 'NO_ROAD', 'pickup');
    for (const drop of [at('Dhanushkodi', 9.152, 79.445), at('Diu', 20.714, 70.987), at('Leh', 34.16, 77.58)]) {
      has(await quote({ ...OUTSTATION_TRIP, drop }), { cityId: 'mumbai' });
    }
    has(await quote({ ...LOCAL_TRIP, drop: at('Nhava Sheva port', 18.95, 72.951) }), { cityId: 'mumbai' });
  });
});
