import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE, SECOND } from '../../test-support/movableClock.js';
import { rideAt } from '../../test-support/rides.js';
import { has, idsOf, refuses } from './support/checks.js';
import { asTimePasses, pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('a provider that asks the rider', (server) => {
  const gateway = () => server.gateways.payment;
  const decide = ({ openUrl }, isApproved) => gateway().approvals.get(openUrl).decide(isApproved);
  const cancel = (rider, { id }) => rider.post(`/payments/${id}/cancel`);
  const confirm = (rider, { id }, code) => rider.post(`/wallets/${id}/confirm`, { code });
  const cancelsOf = ({ id }) =>
    gateway().calls.filter(({ action, reference }) => action === 'cancel' && reference === id);

  beforeEach(() => (gateway().asksRider = true));

  async function scanned() {
    const { rider, booking } = await rideAt(server, 'completed');
    const payment = await pay(rider, booking, 'bharat_qr', { qr: 'upi://pay?pa=testcab@example' });
    const until = (check) =>
      asTimePasses(
        server,
        async () => {
          const trip = await reload(rider, booking);
          return check(trip) && trip;
        },
        3 * SECOND,
      );
    return { rider, booking, payment, until };
  }

  test('a UPI payment waits for approval, also across a restart, and is then paid', async () => {
    const { rider, booking, payment, until } = await scanned();
    has(payment, { status: 'pending' });
    assert.ok(Math.abs(Date.parse(payment.expiresAt) - server.clock.now() - 5 * MINUTE) < 10 * SECOND);
    await refuses(pay(rider, booking, 'cash'), 'PAYMENT_PENDING');
    await server.restart();
    await server.advance(MINUTE);
    assert.deepEqual((await reload(rider, booking)).payments, [payment]);
    decide(payment, true);
    has((await until((trip) => trip.paymentStatus === 'paid')).payments[0], { status: 'success', openUrl: null });
    assert.deepEqual(cancelsOf(payment), []);
  });

  test('one that is declined there has failed', async () => {
    const { payment, until } = await scanned();
    decide(payment, false);
    has((await until((trip) => trip.paymentStatus === 'unpaid')).payments[0], { status: 'failed' });
  });

  test('one that is abandoned is cancelled after five minutes, and cash works again', async () => {
    const { rider, booking, payment, until } = await scanned();
    await server.advance(4 * MINUTE);
    assert.deepEqual(cancelsOf(payment), []);
    await server.advance(MINUTE);
    await until((trip) => trip.paymentStatus === 'unpaid');
    assert.equal(gateway().approvals.has(payment.openUrl), false);
    has(await pay(rider, booking, 'cash'), { status: 'success' });
  });

  test('the rider can give one up at once, and saying so twice is harmless', async () => {
    const { rider, booking, payment } = await scanned();
    await refuses(cancel(await server.signIn(), payment), 'NOT_FOUND');
    has(await cancel(rider, payment), { status: 'failed' });
    has(await cancel(rider, payment), { status: 'failed' });
    has(await pay(rider, booking, 'cash'), { status: 'success' });
  });

  test('one approved just before its cancel has paid, and is not paid again', async () => {
    const { rider, booking, payment } = await scanned();
    gateway().fault = ({ action }) =>
      void (action === 'cancel' && gateway().approvals.get(payment.openUrl)?.decide(true));
    has(await cancel(rider, payment), { status: 'success' });
    await refuses(pay(rider, booking, 'cash'), 'ALREADY_PAID');
  });

  for (const fault of ['down', 'drop']) {
    test(`a cancel that meets "${fault}" leaves it pending, and is sent again`, async () => {
      const { rider, booking, payment, until } = await scanned();
      gateway().fault = fault;
      has(await cancel(rider, payment), { status: 'pending', openUrl: null });
      await refuses(pay(rider, booking, 'cash'), 'PAYMENT_PENDING');
      gateway().fault = null;
      await until((trip) => trip.paymentStatus === 'unpaid');
    });
  }

  test('one approved after the operator failed it and cash was paid is refunded, once', async () => {
    const { rider, booking, payment, until } = await scanned();
    gateway().fault = 'down';
    await server.dispatch.post(`/dispatch/payments/${payment.id}`, { status: 'failed' });
    await pay(rider, booking, 'cash');
    decide(payment, true);
    gateway().fault = null;
    const trip = await until(({ payments }) => payments[0].refundedAmount > 0);
    has(trip, { paymentStatus: 'paid', paymentMethod: 'cash' });
    const refunds = gateway().refunds.filter(({ chargeReference }) => chargeReference === payment.id);
    assert.deepEqual(
      refunds.map(({ amount }) => amount),
      [booking.amountDue],
    );
  });

  test('a wallet is linked by the provider’s code, and not before', async () => {
    const rider = await server.signIn();
    const step = await rider.post('/wallets', { provider: 'Play Wallet' });
    assert.deepEqual(step, { id: step.id, challenge: 'otp' });
    const code = gateway().codeFor(rider.phone);
    await refuses(confirm(rider, step, '000000'), 'WRONG_CODE', 'code');
    await refuses(confirm(rider, step), 'LINK_NOT_APPROVED');
    await refuses(confirm(await server.signIn(), step, code), 'NOT_FOUND');
    assert.deepEqual(await rider.get('/wallets'), []);

    has(await confirm(rider, step, ` ${code.slice(0, 3)} ${code.slice(3)}`), { id: step.id, linked: true });
    gateway().declines = () => true;
    has(await confirm(rider, step, code), { id: step.id, linked: true });
    assert.deepEqual(idsOf(await rider.get('/wallets')), [step.id]);
  });

  test('a code cannot be guessed at for long, nor used after ten minutes', async () => {
    const rider = await server.signIn();
    const step = await rider.post('/wallets', { provider: 'Play Wallet' });
    for (let guess = 0; guess < 10; guess++) await refuses(confirm(rider, step, '000000'), 'WRONG_CODE');
    await refuses(confirm(rider, step, gateway().codeFor(rider.phone)), 'RATE_LIMITED');
    await server.advance(10 * MINUTE);
    await refuses(confirm(rider, step, gateway().codeFor(rider.phone)), 'LINK_EXPIRED');
  });

  test('a confirm whose answer is lost links nothing, and can be sent again', async () => {
    const rider = await server.signIn();
    const step = await rider.post('/wallets', { provider: 'Play Wallet' });
    gateway().fault = 'drop';
    await refuses(confirm(rider, step, gateway().codeFor(rider.phone)), 'GATEWAY_UNAVAILABLE');
    gateway().fault = null;
    assert.deepEqual(await rider.get('/wallets'), []);
    has(await confirm(rider, step, gateway().codeFor(rider.phone)), { linked: true });
  });

  test('pay-later is linked on the provider’s page, and is no wallet', async () => {
    const rider = await server.signIn();
    const step = await rider.post('/wallets', { provider: 'pay_later' });
    await refuses(confirm(rider, step), 'LINK_NOT_APPROVED');
    decide(step, true);
    has(await confirm(rider, step), { provider: 'pay_later', linked: true });
    assert.deepEqual(await rider.get('/wallets'), []);
  });
});
