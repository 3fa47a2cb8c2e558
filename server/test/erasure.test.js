import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../test-support/movableClock.js';
import { rideAt, schedule, search } from '../../test-support/rides.js';
import { BUSINESS, newPhone, withSamplePromos } from '../../test-support/samples.js';
import { has, refuses } from './support/checks.js';
import { cancel, pay, refund, riderWithWallet, whenPayment } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';
import { storedRows } from './support/storedRows.js';

// Everything that the rider types has this word in it, and every point of theirs these digits.
const [WORD, DIGITS] = ['zebrafish', '31337'];
const placeAt = (lat, lng) => ({
  lat: Number(`${lat}${DIGITS}`),
  lng: Number(`${lng}${DIGITS}`),
  label: `${WORD} house`,
  address: `1 ${WORD} lane`,
  note: `${WORD} gate`,
});
const TRIP = { tripType: 'local', pickup: placeAt('19.06', '72.83'), drop: placeAt('18.91', '72.82') };

const editOperator = (operator) => ({
  ...withSamplePromos(operator),
  company: { ...operator.company, name: 'Test Cabs', gstin: '27AAACZ9999Z1ZC', sosPhone: '+919812345678' },
});

function erasureTests(server, database) {
  const valuesIn = async (query) => (await server.deployment.query(query)).map(Object.values).flat();

  async function tablesHolding(secrets) {
    const tables = Object.entries(await storedRows(server, database));
    const holds = (row) => secrets.some((secret) => row.toLowerCase().includes(secret));
    return tables.filter(([, rows]) => rows.some(holds)).map(([table]) => table);
  }

  async function riderWithAPast() {
    const { rider, choices } = await riderWithWallet(server, { name: `Asha ${WORD}`, email: `${WORD}@example.com` });
    const [contact, passenger] = [newPhone(), newPhone()].map((phone) => ({ name: `Ravi ${WORD}`, phone }));
    await rider.put('/me/contacts/1', contact);
    await rider.put('/me/business', { ...BUSINESS, billingEmail: `${WORD}@work.example`, address: `${WORD} tower` });
    await rider.put(`/me/places/${WORD}`, TRIP.pickup);

    const trip = { ...TRIP, stops: [placeAt('19.01', '72.84')] };
    const { booking, driver } = await rideAt(server, 'completed', { rider, trip, choices: { ...choices, passenger } });
    const [payment] = (await whenPayment(rider, booking, 'paid')).payments;
    await refund(server, payment, { amount: 100, reason: `Sorry, Asha ${WORD}` });
    await rider.post(`/bookings/${booking.id}/rating`, { stars: 2, tags: [WORD], comment: WORD }, { key: 'a' });
    await rider.post(`/bookings/${booking.id}/problems`, { kind: 'lost_item', text: `My ${WORD}` }, { key: 'b' });
    await server.dispatch.locate(driver, TRIP.drop);
    const upcoming = await schedule(server, rider, { trip, passenger, isBusiness: true });
    await rider.post(`/bookings/${upcoming.id}/share`);
    await server.visitor.post('/auth/otp', { phone: rider.phone });

    // What cannot be sent waits in the database.
    server.gateways.sms.fault = server.gateways.mail.fault = 'down';
    const { lat, lng } = TRIP.drop;
    await rider.post('/sos', { bookingId: booking.id, lat, lng, sentTo: [contact.phone] }, { key: 'c' });
    await refuses(rider.post(`/bookings/${booking.id}/receipt`), 'MAIL_UNAVAILABLE');
    const phones = [rider, contact, passenger].map(({ phone }) => phone.slice(3));
    return {
      rider,
      booking,
      upcoming,
      secrets: [WORD, ...phones, ...['06', '83', '91', '01'].map((d) => `.${d}${DIGITS}`)],
    };
  }

  test('nothing personal is left in any table, while amounts stay and rides booked ahead are cancelled', async () => {
    const neighbour = await rideAt(server, 'completed', { rider: await server.signIn({ name: 'Meera' }) });
    const { rider, booking, upcoming, secrets } = await riderWithAPast();
    assert.ok((await tablesHolding(secrets)).length >= 10);

    await rider.delete('/me');
    assert.deepEqual(await tablesHolding(secrets), []);
    await refuses(rider.get('/me'), 'UNAUTHORIZED');
    for (const table of ['wallets', 'trip_links', 'sessions']) {
      assert.deepEqual(await valuesIn(`select user_id from ${table} where user_id = '${rider.user.id}'`), [], table);
    }
    const kept = { rider: null, pickup: null, amountDue: booking.amountDue, paymentStatus: 'paid' };
    has(await server.dispatch.get(`/dispatch/bookings/${booking.id}`), kept);
    has(await server.dispatch.get(`/dispatch/bookings/${upcoming.id}`), { status: 'cancelled' });
    has((await server.dispatch.get('/dispatch/sos', { open: 1 }))[0], { rider: null, lat: null });
    has(await neighbour.rider.get(`/bookings/${neighbour.booking.id}`), { pickup: neighbour.booking.pickup });

    server.gateways.sms.fault = server.gateways.mail.fault = null;
    const mailed = server.gateways.mail.mails.length;
    await server.advance(10 * MINUTE);
    await server.advance(DAY);
    assert.deepEqual([await tablesHolding(secrets), server.gateways.mail.mails.length], [[], mailed]);
    assert.deepEqual(await valuesIn('select kind from jobs where due_at is not null'), []);

    const newcomer = await server.signIn({ phone: rider.phone });
    assert.notEqual(newcomer.user.id, rider.user.id);
    assert.deepEqual(await newcomer.get('/bookings'), []);
  });

  test('whoever has the number next cannot pay from the wallet or the pay-later that were linked', async () => {
    server.gateways.payment.calls.length = 0;
    const { rider } = await riderWithWallet(server);
    await rider.post('/wallets', { provider: 'pay_later' });
    await rider.delete('/me');
    has((await (await server.signIn({ phone: rider.phone })).get('/payment-account')).payLater, { active: false });
    assert.equal(server.gateways.payment.calls.filter(({ action }) => action === 'unlink').length, 2);
  });

  test('a history of several batches is erased whole', async () => {
    const rider = await server.signIn();
    for (let count = 0; count < 105; count++) await cancel(rider, await search(rider, { trip: TRIP }));
    await rider.delete('/me');
    assert.deepEqual(await tablesHolding([WORD]), []);
  });

  test('an account stays whole during a search, a trip and a debt', async () => {
    for (const status of ['offered', 'driver_assigned', 'on_trip']) {
      await refuses((await rideAt(server, status)).rider.delete('/me'), 'ACCOUNT_IN_USE');
    }
    const { rider, booking } = await rideAt(server, 'completed');
    const upcoming = await schedule(server, rider);
    has((await rider.request('DELETE', '/me')).body, { code: 'ACCOUNT_IN_USE', reason: 'unpaid' });
    has(await rider.get(`/bookings/${upcoming.id}`), { status: 'confirmed' });
    await pay(rider, booking, 'cash');
    await rider.delete('/me');
  });
}

serverSuite('deleting an account', erasureTests, {
  editOperator,
  env: { PUBLIC_URL: 'https://cabs.example', LOG_LEVEL: 'silent' },
});
