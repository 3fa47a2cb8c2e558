import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLAY_WALLETS } from '../../demo/gateways/index.js';
import { rideAt } from '../../test-support/rides.js';
import { has, outcomesOf, refuses, times } from './support/checks.js';
import { asTimePasses, pay, refund, reload, riderWithWallet, whenPayment } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('refunds', (server) => {
  const gateway = () => server.gateways.payment;
  const sentFor = ({ id }) => gateway().refunds.filter(({ chargeReference }) => chargeReference === id);
  const statusesOf = ({ refunds }) => refunds.map(({ status }) => status);

  async function paid() {
    const { rider, choices } = await riderWithWallet(server);
    const { booking } = await rideAt(server, 'completed', { rider, choices, fare: 250_00 });
    return { rider, booking, payment: (await whenPayment(rider, booking, 'paid')).payments[0] };
  }

  test('part, then the rest, go back to the wallet, and the rider is told', async () => {
    const { rider, booking, payment } = await paid();
    const socket = await rider.follow(booking);
    has(await refund(server, payment, { amount: 50_00 }), { status: 'success', refundedAmount: 50_00 });
    await refuses(refund(server, payment, { amount: 200_01 }), 'REFUND_TOO_LARGE', 'amount');
    has(await refund(server, payment), { status: 'refunded', refundedAmount: 250_00 });
    await refuses(refund(server, payment), 'REFUND_TOO_LARGE');

    const trip = await reload(rider, booking);
    has(trip, { paymentStatus: 'paid', stillDue: 0 });
    has(trip.payments[0].refunds[1], { amount: 200_00, status: 'success', reason: 'A detour' });
    await socket.event('booking:status', { version: trip.version });
    assert.equal(gateway().balanceOf(rider.phone, 'Play Wallet'), PLAY_WALLETS['Play Wallet']);
    await refuses(pay(rider, booking, 'cash'), 'ALREADY_PAID');
  });

  test('those made at once never pass what was paid', async () => {
    const { payment } = await paid();
    const outcomes = await outcomesOf(times(6, () => refund(server, payment, { amount: 100_00 })));
    assert.deepEqual(outcomes, [...times(4, () => 'REFUND_TOO_LARGE'), 'ok', 'ok']);
    assert.equal(sentFor(payment).length, 2);
  });

  test('one key refunds once, whether for a part or for all', async () => {
    for (const amount of [10_00, undefined]) {
      const { payment } = await paid();
      const answers = await Promise.all(times(4, () => refund(server, payment, { amount }, { key: 'once' })));
      assert.deepEqual([sentFor(payment).length, ...answers.map(({ refunds }) => refunds.length)], [1, 1, 1, 1, 1]);
    }
  });

  test('a declined one has failed, and can be tried again', async () => {
    const { payment } = await paid();
    gateway().declines = () => true;
    has(await refund(server, payment), { status: 'success', refundedAmount: 0 });
    gateway().declines = null;
    assert.deepEqual(statusesOf(await refund(server, payment)), ['failed', 'success']);
  });

  test('one whose answer is lost holds its amount, and is made once, even after a restart', async () => {
    const { rider, booking, payment } = await paid();
    gateway().fault = 'drop';
    assert.deepEqual(statusesOf(await refund(server, payment)), ['pending']);
    await refuses(refund(server, payment, { amount: 1 }), 'REFUND_TOO_LARGE');
    await server.restart();
    gateway().fault = null;
    await asTimePasses(server, async () => (await reload(rider, booking)).payments[0].status === 'refunded');
    assert.equal(sentFor(payment).length, 1);
  });

  test('the operator settles one that the gateway never answers', async () => {
    const { payment } = await paid();
    gateway().fault = 'down';
    const [{ id }] = (await refund(server, payment)).refunds;
    const settle = (status) => server.dispatch.post(`/dispatch/refunds/${id}`, { status });
    has(await settle('success'), { status: 'refunded' });
    has(await settle('success'), { refundedAmount: 250_00 });
    await refuses(settle('failed'), 'INVALID_STATE');
  });

  test('cash is refunded without the gateway, and a payment that was not made is not', async () => {
    const { rider, booking } = await rideAt(server, 'completed');
    gateway().declines = () => true;
    await refuses(refund(server, await pay(rider, booking, 'pay_later')), 'INVALID_STATE');
    const cash = await pay(rider, booking, 'cash');
    has(await refund(server, cash, { amount: 20_00 }), { refundedAmount: 20_00 });
    assert.deepEqual(sentFor(cash), []);
    await refuses(server.dispatch.post(`/dispatch/payments/${cash.id}`, { status: 'failed' }), 'INVALID_STATE');
  });
});
