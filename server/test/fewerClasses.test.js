import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileWithout } from '../../test-support/operatorFiles.js';
import { bid, rentalTrip, schedule, search, walkUpTrip } from '../../test-support/rides.js';
import { LOCAL_TRIP, OUTSTATION_TRIP } from '../../test-support/samples.js';
import { has, refuses } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const OPERATOR_FILE = await fileWithout('hatchback', { after });

const SOLD = ['sedan', 'suv'];
const classesOf = (records) => [...new Set(records.map(({ carClass }) => carClass))];

serverSuite(
  'a city with no hatchbacks',
  (server) => {
    test('lists and quotes its other classes', async () => {
      const [city] = await server.visitor.get('/cities');
      assert.deepEqual(city.carClasses, { local: SOLD, rental: SOLD, outstation: SOLD });
      assert.deepEqual(classesOf(await server.visitor.get('/fare-rules')), SOLD);
      const rider = await server.signIn();
      for (const trip of [LOCAL_TRIP, OUTSTATION_TRIP, await rentalTrip(server)]) {
        assert.deepEqual(classesOf((await rider.post('/quotes', trip)).fares), SOLD);
      }
    });

    test('asks those classes when a rider asks for all, and takes no hatchback’s bid', async () => {
      const booking = await search(await server.signIn());
      has(booking, { carClasses: SOLD });
      const driver = await server.dispatch.addDriver({ carClass: 'hatchback' });
      await refuses(bid(server, booking, driver, { fare: 20_000 }), 'CLASS_NOT_REQUESTED');
    });

    test('refuses a hatchback now, later and from the street', async () => {
      const rider = await server.signIn();
      await refuses(search(rider, { carClasses: ['hatchback'] }), 'CLASS_UNAVAILABLE');
      await refuses(schedule(server, rider, { carClass: 'hatchback' }), 'CLASS_UNAVAILABLE');
      await refuses(walkUpTrip(server, { carClass: 'hatchback' }), 'CLASS_UNAVAILABLE');
    });
  },
  { env: { OPERATOR_FILE, LOG_LEVEL: 'silent' } },
);
