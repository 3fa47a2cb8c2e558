import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../test-support/movableClock.js';
import { claim, driveTo, report, rideAt, schedule, search } from '../../test-support/rides.js';
import { LOCAL_TRIP, newPhone, PLACES } from '../../test-support/samples.js';
import { has, idsOf, refuses, times } from './support/checks.js';
import { cancel, pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const env = { LOG_LEVEL: 'silent', PUBLIC_URL: 'https://cabs.example' };

serverSuite(
  'booking',
  (server) => {
    const textsTo = async (phone) => {
      await server.sweep();
      return server.gateways.sms.messages.filter(({ to }) => to === phone);
    };

    test('stops at three unpaid trips, until one is paid', async () => {
      const { rider, booking } = await rideAt(server, 'completed');
      for (let round = 0; round < 2; round++) await rideAt(server, 'completed', { rider });
      await refuses(search(rider), 'UNPAID_TRIPS');
      await refuses(schedule(server, rider), 'UNPAID_TRIPS');
      await pay(rider, booking, 'cash');
      has(await search(rider), { status: 'searching' });
    });

    test('a search can replace the open one, but never a ride, and a refused one replaces nothing', async () => {
      const { rider, booking } = await rideAt(server, 'offered');
      const body = { ...LOCAL_TRIP, mode: 'now', carClasses: ['suv'], replacesSearch: true };
      await refuses(rider.post('/bookings', { ...body, pickup: PLACES.jaisalmer }), 'NOT_SERVICED');
      has(await reload(rider, booking), { status: 'searching' });
      const replacement = await rider.post('/bookings', body, { key: 'once' });
      has(await rider.post('/bookings', body, { key: 'once' }), { id: replacement.id, status: 'searching' });
      has(await reload(rider, booking), { status: 'cancelled' });
      await refuses((await rideAt(server, 'arriving')).rider.post('/bookings', body), 'ACTIVE_BOOKING_EXISTS');
    });

    test('a ride booked before others and taken after them is listed first, in pages too', async () => {
      const rider = await server.signIn();
      const early = await schedule(server, rider, { scheduledAt: server.clock.iso(DAY) });
      const others = [];
      for (let round = 0; round < 4; round++) {
        others.unshift(await cancel(rider, await search(rider)));
        await server.advance(MINUTE);
      }
      await server.advance(DAY - 20 * MINUTE);
      const live = await driveTo(server, await claim(server, early, await server.dispatch.addDriver()), 'on_trip');
      const past = async (query) => idsOf(await rider.get('/bookings', { scope: 'past', ...query }));
      assert.deepEqual(await past(), idsOf(others));
      await report(server, live, 'completed');
      assert.deepEqual(await past({ limit: 2 }), idsOf([early, others[0]]));
      assert.deepEqual(await past({ before: early.id }), idsOf(others));
      assert.deepEqual(await past({ before: others[1].id }), idsOf(others.slice(2)));
    });

    test('dispatch sees the pickup’s note, and the rider’s name as it now is', async () => {
      const pickup = { ...LOCAL_TRIP.pickup, note: 'Pillar 4' };
      const { rider, booking } = await rideAt(server, 'arriving', { trip: { ...LOCAL_TRIP, pickup } });
      await rider.put('/me', { name: 'Meera' });
      const seen = await server.dispatch.get(`/dispatch/bookings/${booking.id}`);
      has(seen, { pickup, drop: LOCAL_TRIP.drop, rider: { name: 'Meera', phone: rider.phone } });
    });

    test('a passenger is shown to dispatch, and texted each cab that is sent, with its link', async () => {
      const [rider, phone] = [await server.signIn(), newPhone()];
      const book = (passenger) => schedule(server, rider, { scheduledAt: server.clock.iso(30 * MINUTE), passenger });
      await refuses(book({ name: 'Amma', phone: '12345' }), 'INVALID_PHONE', 'passenger.phone');
      const booking = await book({ name: ' Amma ', phone: `0${phone.slice(3)}` });
      const drivers = [await server.dispatch.addDriver(), await server.dispatch.addDriver()];
      const first = await claim(server, booking, drivers[0]);
      has(first, { passenger: { name: 'Amma', phone }, passengerTexted: true });
      await server.sweep();
      has(await report(server, first, 'cancelled'), { passengerTexted: false });
      await claim(server, booking, drivers[1]);

      const { url } = await rider.post(`/bookings/${booking.id}/share`);
      assert.deepEqual(
        (await textsTo(phone)).map(({ values }) => [values.driver, values.link]),
        drivers.map(({ name }) => [name, url]),
      );
    });

    test('past the limit on a passenger’s texts the ride is still booked, and says that none was sent', async () => {
      const passenger = { name: 'Amma', phone: newPhone() };
      const texted = [];
      for (let round = 0; round < 6; round++)
        texted.push((await rideAt(server, 'driver_assigned', { choices: { passenger } })).booking.passengerTexted);
      assert.deepEqual(texted, [...times(5, () => true), false]);
      assert.equal((await textsTo(passenger.phone)).length, 5);
    });
  },
  { env },
);
