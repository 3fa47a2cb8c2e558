import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { report, rideAt } from '../../../test-support/rides.js';
import { newPhone } from '../../../test-support/samples.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { SHAPES, startServers } from './support/startServers.js';
import { holdNextCall, keptFor, settled } from './support/watch.js';

const pay = (rider, { id }, method) => rider.post('/payments', { bookingId: id, method });

/** Counts the calls that reach a gateway, and meets each with `fault` until the returned function mends it. */
function breakGateway(gateway, fault) {
  let calls = 0;
  gateway.fault = () => {
    calls++;
    return fault;
  };
  return async function mendAfter(count) {
    await waitFor(() => calls >= count, `${count} calls to the gateway`);
    gateway.fault = undefined;
  };
}

async function paymentFaults(t, { here, there, gateways: { payment: gateway } }) {
  async function assertChargedOnce(rider, booking) {
    const { paymentStatus, payments, amountDue } = await settled(there.riderFor(rider), booking);
    const charges = gateway.charges.filter(({ phone }) => phone === rider.phone);
    assert.equal(paymentStatus, 'paid');
    assert.deepEqual(
      charges.map(({ reference, amount }) => [reference, amount]),
      payments.map(({ id }) => [id, amountDue]),
    );
    assert.equal(payments.length, 1);
  }

  for (const [fault, title] of [
    ['down', 'answers 503'],
    ['drop', 'drops its answer after charging'],
  ]) {
    await t.test(`${title}: the payment is pending, bars any other, and settles by itself`, async (t) => {
      const { rider, booking } = await rideAt(here, 'completed');
      const phone = await keptFor(t, there.riderFor(rider).follow(booking));
      const mendAfter = breakGateway(gateway, fault);
      assert.equal((await pay(rider, booking, 'pay_later')).status, 'pending');
      await assert.rejects(pay(there.riderFor(rider), booking, 'cash'), { code: 'PAYMENT_PENDING' });
      await mendAfter(2);
      await phone.event('booking:status', { paymentStatus: 'paid' });
      await assertChargedOnce(rider, booking);
    });
  }

  await t.test('is slower than the first try allows, and acts on it late: one charge', async () => {
    const { rider, booking } = await rideAt(here, 'completed');
    const held = holdNextCall(gateway);
    const payment = await pay(rider, booking, 'pay_later');
    await settled(rider, booking);
    held.release();
    await waitFor(() => gateway.calls.filter(({ reference }) => reference === payment.id).length >= 2, 'both tries');
    await assertChargedOnce(rider, booking);
  });

  await t.test('hangs: a wallet trip still completes, and its driver is free', async () => {
    const rider = await here.signIn();
    await rider.post('/wallets', { provider: 'Play Wallet' });
    const { driver, booking } = await rideAt(here, 'on_trip', { rider, choices: { paymentMethod: 'wallet' } });
    const held = holdNextCall(gateway);
    assert.equal((await report(here, booking, 'completed')).paymentStatus, 'pending');
    await held.arrived();
    assert.equal((await rideAt(there, 'driver_assigned', { driver })).booking.driverId, driver.id);
    held.release();
    await assertChargedOnce(rider, booking);
  });

  await t.test('goes away after charging: the payment is never called failed', async () => {
    const { rider, booking } = await rideAt(here, 'completed');
    gateway.fault = 'drop';
    const { id } = await pay(rider, booking, 'pay_later');
    await gateway.close();
    gateway.fault = undefined;
    const attempts = async () =>
      (await here.deployment.query(`select attempt from jobs where id = '${id}'`))[0].attempt;
    const before = await attempts();
    await waitFor(async () => (await attempts()) >= before + 2, 'a try that cannot connect');
    await assert.rejects(pay(rider, booking, 'cash'), { code: 'PAYMENT_PENDING' });
    await gateway.reopen();
    await assertChargedOnce(rider, booking);
  });

  await t.test('waits for approval: any server gives it up, even if the cancel’s answer is lost', async (t) => {
    const { rider, booking } = await rideAt(here, 'completed');
    gateway.asksRider = true;
    t.after(() => (gateway.asksRider = false));
    const qr = 'upi://pay?pa=testcab@example';
    const { id, openUrl } = await rider.post('/payments', { bookingId: booking.id, method: 'bharat_qr', qr });
    const mendAfter = breakGateway(gateway, 'drop');
    assert.equal((await there.riderFor(rider).post(`/payments/${id}/cancel`)).status, 'pending');
    await mendAfter(1);
    assert.equal((await settled(rider, booking)).paymentStatus, 'unpaid');
    assert.equal(gateway.approvals.has(openUrl), false);
    assert.equal((await pay(rider, booking, 'cash')).status, 'success');
  });

  await t.test('is slow to refund, and acts on the first try late: one refund', async () => {
    const { rider, booking } = await rideAt(here, 'completed');
    const { id } = await pay(rider, booking, 'pay_later');
    const held = holdNextCall(gateway);
    const call = [`/dispatch/payments/${id}/refund`, { reason: 'A detour' }, { key: 'refund' }];
    assert.equal((await here.dispatch.post(...call)).refunds[0].status, 'pending');
    await waitFor(async () => (await there.dispatch.post(...call)).status === 'refunded', 'the refund');
    held.release();
    const ofCharge = (list) => list.filter(({ chargeReference }) => chargeReference === id);
    await waitFor(() => ofCharge(gateway.calls).length >= 2, 'both tries');
    assert.equal(ofCharge(gateway.refunds).length, 1);
  });

  await t.test('is slow to link: nothing is linked until it answers in time', async () => {
    const rider = await here.signIn();
    const link = () => rider.post('/wallets', { provider: 'Play Wallet' });
    const held = holdNextCall(gateway);
    await assert.rejects(link(), { code: 'GATEWAY_UNAVAILABLE' });
    held.release();
    assert.deepEqual(await rider.get('/wallets'), []);
    assert.equal((await link()).linked, true);
  });

  await t.test('cannot be reached: the payment fails at once, and cash is taken', async () => {
    const { rider, booking } = await rideAt(here, 'completed');
    await gateway.close();
    // Also lets the server notice that its kept-alive connections have gone.
    assert.equal((await rider.get('/payment-account')).reachable, false);
    assert.equal((await pay(rider, booking, 'pay_later')).status, 'failed');
    await gateway.reopen();
    assert.equal((await pay(there.riderFor(rider), booking, 'cash')).status, 'success');
    assert.ok(gateway.charges.every(({ phone }) => phone !== rider.phone));
  });
}

async function smsFaults(t, { here, there, gateways: { sms } }) {
  const askForCode = (phone) => here.visitor.post('/auth/otp', { phone });
  const isRefused = (phone) => assert.rejects(askForCode(phone), { status: 503, code: 'SMS_UNAVAILABLE' });
  async function assertSignsIn(phone) {
    const { user } = await there.visitor.post('/auth/verify', { phone, code: sms.codeFor(phone) });
    assert.equal(user.phone, phone);
  }

  const outages = {
    'cannot be reached': { begin: () => sms.close(), end: () => sms.reopen() },
    'answers 503': { begin: () => (sms.fault = 'down'), end: () => (sms.fault = undefined) },
  };
  for (const [title, { begin, end }] of Object.entries(outages)) {
    await t.test(`${title}: a rider who kept trying signs in as soon as it is back`, async () => {
      const phone = newPhone();
      await begin();
      try {
        for (let tries = 0; tries < 7; tries++) await isRefused(phone);
      } finally {
        await end();
      }
      await askForCode(phone);
      await assertSignsIn(phone);
    });
  }

  await t.test('drops its answer after sending: that code works, and the phone cannot be flooded', async () => {
    const phone = newPhone();
    sms.fault = 'drop';
    for (let tries = 0; tries < 20; tries++) await isRefused(phone);
    sms.fault = undefined;
    await assert.rejects(askForCode(phone), { code: 'RATE_LIMITED' });
    await assertSignsIn(phone);
  });

  await t.test('is slow: other riders are served meanwhile', async () => {
    const phone = newPhone();
    const held = holdNextCall(sms);
    const asking = askForCode(phone);
    await held.arrived();
    assert.equal((await rideAt(here, 'completed')).booking.status, 'completed');
    held.release();
    await asking;
    await assertSignsIn(phone);
  });
}

async function mailFaults(t, { here, gateways: { mail } }) {
  let riders = 0;
  async function paidTrip() {
    const email = `rider${++riders}@example.com`;
    const { rider, booking } = await rideAt(here, 'completed', { rider: await here.signIn({ email }) });
    assert.equal((await pay(rider, booking, 'cash')).status, 'success');
    const copies = () => mail.mails.filter(({ to }) => to.includes(email));
    const untilMailed = (count) => waitFor(() => copies().length >= count && copies(), `${count} mails to ${email}`);
    return { rider, booking, untilMailed };
  }

  await t.test('cannot be reached: a resend says so, and both receipts follow', async () => {
    await mail.close();
    const { rider, booking, untilMailed } = await paidTrip();
    await assert.rejects(rider.post(`/bookings/${booking.id}/receipt`), { status: 503, code: 'MAIL_UNAVAILABLE' });
    await mail.reopen();
    await untilMailed(2);
  });

  await t.test('defers the mail: it is sent later', async () => {
    const mendAfter = breakGateway(mail, 'down');
    const { untilMailed } = await paidTrip();
    await mendAfter(1);
    await untilMailed(1);
  });

  await t.test('drops its answer after taking the mail: the copy has the same Message-ID', async () => {
    const mendAfter = breakGateway(mail, 'drop');
    const { untilMailed } = await paidTrip();
    await mendAfter(1);
    const [first, copy] = await untilMailed(2);
    assert.ok(first.messageId);
    assert.equal(copy.messageId, first.messageId);
  });

  await t.test('is slow: the payment does not wait for it', async () => {
    const held = holdNextCall(mail);
    const { untilMailed } = await paidTrip();
    await held.arrived();
    held.release();
    await untilMailed(1);
  });
}

const SUITES = { 'the payment gateway': paymentFaults, 'the SMS gateway': smsFaults, 'the mail server': mailFaults };

describe('gateways that fail', { concurrency: 3 }, () => {
  for (const { name, skip, onPostgres } of SHAPES) {
    for (const [title, suite] of Object.entries(SUITES)) {
      test(`${title} (${name})`, { skip, concurrency: 1 }, async (t) => {
        const { servers, gateways } = await startServers(t, { onPostgres });
        await suite(t, { here: servers[0], there: servers.at(-1), gateways });
      });
    }
  }
});
