import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { accept, bid, driveTo, rideAt, schedule, search } from '../../../test-support/rides.js';
import { LOCAL_TRIP, newPhone, PLACES } from '../../../test-support/samples.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { times } from './support/sized.js';
import { NEEDS_POSTGRES, startServers } from './support/startServers.js';
import { keptFor, untilDisconnected } from './support/watch.js';

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

test('servers that start together on an empty database migrate it once', NEEDS_POSTGRES, async (t) => {
  const { deployment, servers } = await startServers(t, { onPostgres: true, count: 4 });

  const applied = (await deployment.query('select name from kysely_migration')).map(({ name }) => name);
  assert.ok(applied.length > 0);
  assert.deepEqual(applied, [...new Set(applied)]);
  const rider = await servers[0].signIn();
  for (const server of servers) assert.equal((await server.riderFor(rider).get('/me')).phone, rider.phone);
});

test('two servers act as one', NEEDS_POSTGRES, async (t) => {
  const { servers, gateways } = await startServers(t, { onPostgres: true });
  const [a, b] = servers;
  const on = (index) => servers[index % 2];

  for (const carClass of CAR_CLASSES) {
    await t.test(`a rider on one follows a whole ${carClass} trip that is driven on the other`, async (t) => {
      const rider = await a.signIn();
      const driver = await b.dispatch.addDriver({ carClass });
      const desk = await keptFor(t, b.dispatch.connect());
      const booking = await search(rider, { carClasses: [carClass] });
      const phone = await keptFor(t, rider.follow(booking));
      await desk.event('request', { rideRequestId: booking.id });

      const first = await bid(b, booking, driver);
      const offer = await bid(b, booking, driver, { fare: booking.fares[0].low });
      assert.deepEqual(await phone.event('offer', { id: offer.id }), offer);
      await phone.event('offer:expired', { id: first.id, reason: 'replaced' });

      const assigned = await accept(rider, offer);
      await desk.event('request:closed', { rideRequestId: booking.id });
      await b.dispatch.locate(driver, PLACES.andheri);
      await phone.event('ping', { bookingId: booking.id, lat: PLACES.andheri.lat });
      assert.equal((await rider.get(`/bookings/${booking.id}`)).lastPing.lat, PLACES.andheri.lat);

      await driveTo(b, assigned, 'completed');
      await phone.event('booking:status', { status: 'completed', amountDue: offer.fare });
      const payment = await rider.post('/payments', { bookingId: booking.id, method: 'cash' });
      await desk.event('payment', { id: payment.id, stillDue: offer.fare });
      const paid = await phone.event('booking:status', { paymentStatus: 'paid' });

      const heard = phone.received('booking:status').filter(({ version }) => version >= assigned.version);
      assert.deepEqual(
        heard.map(({ version }) => version).sort((x, y) => x - y),
        times(paid.version - assigned.version + 1, (step) => assigned.version + step),
      );
    });
  }

  await t.test('a driver who pinged one is invited by a search on the other', async (t) => {
    const desk = await keptFor(t, a.dispatch.connect());
    const trip = { tripType: 'local', pickup: PLACES.connaughtPlace, drop: PLACES.saket };
    const [near, late] = await Promise.all(times(2, () => a.dispatch.addDriver({ carClass: 'suv' })));
    await a.dispatch.locate(near, trip.pickup);
    const { id } = await search(await b.signIn(), { trip, carClasses: ['suv'] });
    const invites = (driver) => (request) => request.rideRequestId === id && request.driverIds.includes(driver.id);
    await desk.event('request', invites(near));

    await b.dispatch.locate(late, trip.pickup);
    assert.deepEqual((await desk.event('request', invites(late))).driverIds, [near.id, late.id]);
  });

  await t.test('a batch of pings too large for one notification still crosses', async (t) => {
    const { rider, driver, booking } = await rideAt(a, 'on_trip');
    const phone = await keptFor(t, rider.follow(booking));
    const start = Date.now() - 1000;
    const pings = times(500, (index) => ({
      ...{ driverId: driver.id, lat: 19 + index / 10_000, lng: 72.83, heading: 0 },
      at: new Date(start + index).toISOString(),
    }));
    await b.dispatch.post('/dispatch/locations', { pings });
    await phone.event('ping', { at: pings.at(-1).at });
  });

  await t.test('a driver taken on one is withdrawn from a rider on the other', async (t) => {
    const { rider, driver, offer, booking } = await rideAt(a, 'offered');
    const phone = await keptFor(t, rider.follow(booking));
    await rideAt(b, 'driver_assigned', { driver });
    await phone.event('offer:expired', { id: offer.id, reason: 'withdrawn' });
  });

  await t.test('one key sent to both at once makes one booking', async () => {
    const rider = await a.signIn();
    const ahead = await schedule(a, rider);
    const { carClass, fareMode, scheduledAt } = ahead;
    for (const fields of [
      { mode: 'now', carClasses: CAR_CLASSES },
      { mode: 'later', carClass, fareMode, scheduledAt },
    ]) {
      const send = (index) =>
        on(index)
          .riderFor(rider)
          .post('/bookings', { ...LOCAL_TRIP, ...fields }, { key: fields.mode });
      const [first, ...repeats] = await Promise.all(times(10, send));
      for (const repeat of repeats) assert.equal(repeat.id, first.id);
    }
    assert.equal((await rider.get('/bookings')).length, 3);
  });

  await t.test('ten codes asked of both at once send five', async () => {
    const phone = newPhone();
    const ask = (index) => on(index).visitor.request('POST', '/auth/otp', { body: { phone } });
    const answers = await Promise.all(times(10, ask));
    assert.deepEqual(statusesOf(answers), [...times(5, () => 200), ...times(5, () => 429)]);
    assert.equal(gateways.sms.messages.filter(({ to }) => to === phone).length, 5);
  });

  await t.test('wrong guesses on both count against one code', async () => {
    const phone = newPhone();
    await a.visitor.post('/auth/otp', { phone });
    const code = gateways.sms.codeFor(phone);
    const refuses = (index, code) =>
      assert.rejects(on(index).visitor.post('/auth/verify', { phone, code }), { code: 'WRONG_CODE' });
    await Promise.all(times(5, (index) => refuses(index, code === '000000' ? '000001' : '000000')));
    await refuses(1, code);
  });

  await t.test('a code sent to both at once signs in once', async () => {
    const phone = newPhone();
    await a.visitor.post('/auth/otp', { phone });
    const body = { phone, code: gateways.sms.codeFor(phone) };
    const answers = await Promise.all(times(4, (index) => on(index).visitor.request('POST', '/auth/verify', { body })));
    assert.deepEqual(answers.map(({ body }) => body.code ?? 'signed in').sort(), [
      ...times(3, () => 'WRONG_CODE'),
      'signed in',
    ]);
  });

  await t.test('what a rider saves on one holds on the other at once', async () => {
    const rider = await a.signIn();
    const there = b.riderFor(rider);
    for (let round = 0; round < 20; round++) {
      await there.get('/me');
      await rider.put('/me', { name: `Name ${round}` });
      assert.equal((await there.get('/me')).name, `Name ${round}`);
    }
  });

  await t.test('signing out on one ends the token and its socket on the other', async (t) => {
    const rider = await a.signIn();
    const there = b.riderFor(rider);
    const phone = await keptFor(t, there.connect());
    await there.get('/me');
    await rider.post('/auth/sign-out');
    await assert.rejects(there.get('/me'), { status: 401 });
    await untilDisconnected(phone);
  });

  await t.test('a receipt is mailed once, though both work the outbox', async () => {
    const email = 'once@example.com';
    const { rider, booking } = await rideAt(a, 'completed', { rider: await a.signIn({ email }) });
    let refusals = 2;
    gateways.mail.fault = () => (refusals-- > 0 ? 'down' : undefined);
    await rider.post('/payments', { bookingId: booking.id, method: 'cash' });
    await waitFor(() => gateways.mail.mails.length > 0, 'the receipt');
    await Promise.all(servers.map((server) => server.stop()));
    assert.deepEqual(
      gateways.mail.mails.map(({ to }) => to),
      [[email]],
    );
  });
});
