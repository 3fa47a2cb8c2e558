import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPlate } from '../../core/plate.js';
import { HOUR, MINUTE } from '../../test-support/movableClock.js';
import { rideAt } from '../../test-support/rides.js';
import { PLACES } from '../../test-support/samples.js';
import { has, refuses, times } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const CONTROL_ROOM = '+919812345678';
const editOperator = (operator) => ({ ...operator, company: { ...operator.company, sosPhone: CONTROL_ROOM } });

function sosTests(server) {
  const listOpen = () => server.dispatch.get('/dispatch/sos', { open: 1 });
  const acknowledge = ({ id }, body) => server.dispatch.post(`/dispatch/sos/${id}/acknowledge`, body);
  async function textsAbout({ phone }) {
    await server.sweep();
    return server.gateways.sms.messages.filter(({ to, values }) => to === CONTROL_ROOM && values.phone === phone);
  }

  test('an alert is stored with its trip, position, contacts and times, and dispatch is told', async () => {
    const { rider, booking } = await rideAt(server, 'on_trip');
    const [at, positionAt] = [server.clock.iso(-10 * MINUTE), server.clock.iso(-12 * MINUTE)];
    const sentTo = ['+919876543210', '+919198765432'];
    const alert = { bookingId: booking.id, lat: 19.07, lng: 72.85, at, positionAt, sentTo };
    const dispatch = await server.dispatch.connect();
    const stored = await rider.post('/sos', alert);
    has(stored, { ...alert, userId: rider.user.id, acknowledgedAt: null });
    assert.deepEqual(await rider.get('/sos'), [stored]);
    has(await dispatch.event('sos'), { ...stored, rider: { name: null, phone: rider.phone } });
    has(await acknowledge(stored), await dispatch.event('sos:acknowledged'));
  });

  test('an alert with no trip, position or contacts reaches the operator too', async () => {
    const rider = await server.signIn();
    const stored = { bookingId: null, lat: null, lng: null, positionAt: null, sentTo: [], at: server.clock.iso() };
    has(await rider.post('/sos', { sentTo: [] }), stored);
    has((await textsAbout(rider))[0].values, { rider: 'a rider', plate: 'none', position: 'not known' });
  });

  test('an alert that no socket heard is listed and texted until it is acknowledged, and the rider sees that', async () => {
    const rider = await server.signIn({ name: 'Asha Rao' });
    const { booking, driver } = await rideAt(server, 'on_trip', { rider });
    await server.dispatch.locate(driver, { lat: 19.05, lng: 72.83 });
    const stale = { lat: 28.61, lng: 77.2, positionAt: server.clock.iso(-5 * HOUR) };
    const event = await rider.post('/sos', { bookingId: booking.id, ...stale, sentTo: [] });
    const [first] = await textsAbout(rider);
    has(first.values, { rider: 'Asha Rao', plate: formatPlate(driver.plate) });
    assert.match(first.values.position, /^cab 19\.0500,72\.8300 \d+:\d\d [ap]m$/);

    server.clock.advance(MINUTE);
    await server.dispatch.locate(driver, PLACES.colaba);
    await server.advance(2 * MINUTE);
    await server.restart();
    await server.advance(3 * MINUTE);
    assert.equal((await textsAbout(rider)).length, 3);
    const listed = (await listOpen()).find(({ id }) => id === event.id);
    has(listed, { ...stale, rider: { name: 'Asha Rao', phone: rider.phone } });
    has(listed.lastPing, { lat: PLACES.colaba.lat, lng: PLACES.colaba.lng });

    const acknowledgedAt = server.clock.iso();
    has(await acknowledge(event, { note: 'Called her' }), { acknowledgedAt, note: 'Called her' });
    await server.advance(HOUR);
    has(await acknowledge(event), { acknowledgedAt, note: 'Called her' });
    assert.equal((await textsAbout(rider)).length, 3);
    assert.ok(!(await listOpen()).some(({ id }) => id === event.id));
    assert.deepEqual(await rider.get('/sos'), [{ ...event, acknowledgedAt }]);
    await refuses(acknowledge({ id: 'no-such-alert' }), 'NOT_FOUND');
  });

  test('a gateway that is down delays only the text, which is sent once when it is back', async () => {
    const rider = await server.signIn();
    server.gateways.sms.fault = 'down';
    await rider.post('/sos', { sentTo: [] });
    await server.advance(4 * MINUTE);
    server.gateways.sms.fault = null;
    await server.advance(MINUTE);
    assert.equal((await textsAbout(rider)).length, 1);
  });

  test('a text that may have gone out is not sent again', async () => {
    const rider = await server.signIn();
    server.gateways.sms.fault = 'drop';
    await rider.post('/sos', { sentTo: [] });
    await server.advance(2 * MINUTE);
    assert.equal((await textsAbout(rider)).length, 1);
  });

  test('one rider’s many alerts are all listed, but do not flood the control room’s phone', async () => {
    const rider = await server.signIn();
    await Promise.all(times(10, () => rider.post('/sos', { sentTo: [] })));
    assert.equal((await listOpen()).filter(({ userId }) => userId === rider.user.id).length, 10);
    assert.equal((await textsAbout(rider)).length, 3);
  });
}

serverSuite('emergency alerts', sosTests, { editOperator });
