import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '../../test-support/movableClock.js';
import { driveTo, report, rideAt, schedule } from '../../test-support/rides.js';
import { waitFor } from '../../test-support/waitFor.js';
import { has, outcomesOf, refuses, times } from './support/checks.js';
import { asTimePasses, cancel, chargesTo, pay, reload, riderWithWallet, whenPayment } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('paying for a trip', (server) => {
  const settle = (payment, status) => server.dispatch.post(`/dispatch/payments/${payment.id}`, { status });
  const statusesOf = ({ payments }) => payments.map(({ status }) => status).sort();

  async function walletRide(status, { provider, ...choices } = {}) {
    const owner = await riderWithWallet(server, { provider });
    const ride = await rideAt(server, status, { rider: owner.rider, choices: { ...owner.choices, ...choices } });
    return { ...ride, wallet: owner.wallet };
  }

  /** A wallet trip whose charge the gateway made, but did not answer. */
  async function unansweredCharge() {
    const { rider, booking } = await walletRide('on_trip');
    server.gateways.payment.fault = ({ action }) => action === 'charge' && 'drop';
    await driveTo(server, booking, 'completed');
    await waitFor(() => chargesTo(server, rider).length > 0);
    const { payments } = await whenPayment(rider, booking, 'pending');
    return { rider, booking, payment: payments[0] };
  }

  test('cash is paid at once, without the gateway, and the driver is told to collect it', async () => {
    const { rider, booking } = await rideAt(server, 'completed', { fare: 19_999, choices: { promoCode: 'SAVE10' } });
    const [socket, dispatch] = [await rider.follow(booking), await server.dispatch.connect()];
    const payment = await pay(rider, booking, 'cash');
    has(payment, { bookingId: booking.id, method: 'cash', amount: 18_000, status: 'success', walletProvider: null });
    has(await reload(rider, booking), { payments: [payment], amountDue: 18_000, stillDue: 0, paymentStatus: 'paid' });
    await socket.event('booking:status', { paymentStatus: 'paid' });
    assert.deepEqual(await dispatch.event('payment', { id: payment.id }), { ...payment, stillDue: 18_000 });
    assert.deepEqual(chargesTo(server, rider), []);
    await refuses(pay(rider, booking, 'cash'), 'ALREADY_PAID');
    await refuses(pay(rider, booking, 'pay_later'), 'ALREADY_PAID');
  });

  test('only a completed trip can be paid', async () => {
    const cancelled = await rideAt(server, 'arriving');
    await cancel(cancelled.rider, cancelled.booking);
    for (const { rider, booking } of [cancelled, await rideAt(server, 'offered'), await rideAt(server, 'on_trip')]) {
      await refuses(pay(rider, booking, 'cash'), 'INVALID_STATE');
    }
  });

  test('a wallet trip is charged by itself, once, for its amount due', async () => {
    const { rider, booking } = await walletRide('on_trip', { promoCode: 'HALF' });
    const dispatch = await server.dispatch.connect();
    assert.deepEqual(chargesTo(server, rider), []);
    await Promise.all(times(3, () => report(server, booking, 'completed')));
    const { payments } = await whenPayment(rider, booking, 'paid');
    await server.advance(HOUR);

    const amount = booking.quotedFare - 2500;
    const [charge, ...others] = chargesTo(server, rider);
    assert.deepEqual([others.length, payments.length], [0, 1]);
    has(charge, { reference: payments[0].id, method: 'wallet', provider: 'Play Wallet', amount, gstin: undefined });
    has(payments[0], { status: 'success', amount, walletProvider: 'Play Wallet', providerRef: charge.providerRef });
    await dispatch.event('payment', { bookingId: booking.id, status: 'success', stillDue: 0 });
  });

  test('a wallet that declines is recorded as failed, and the trip stays unpaid until it is paid another way', async () => {
    const dispatch = await server.dispatch.connect();
    const { rider, booking, wallet } = await walletRide('completed', { provider: 'Empty Wallet' });
    await dispatch.event('payment', { bookingId: booking.id, status: 'failed', stillDue: booking.amountDue });
    await server.advance(HOUR);
    const unpaid = await reload(rider, booking);
    has(unpaid, { paymentStatus: 'unpaid', stillDue: booking.amountDue });
    assert.deepEqual(statusesOf(unpaid), ['failed']);

    has(await pay(rider, booking, 'wallet', { walletId: wallet.id }), { status: 'failed' });
    const other = await rider.post('/wallets', { provider: 'Pocket Wallet' });
    const paid = await pay(rider, booking, 'wallet', { walletId: other.id });
    has(paid, { status: 'success', walletProvider: 'Pocket Wallet' });
    assert.deepEqual(statusesOf(await reload(rider, booking)), ['failed', 'failed', 'success']);
  });

  test('unlinking a wallet makes its rides cash rides, and their riders and drivers are told', async () => {
    const { rider, booking, wallet } = await walletRide('on_trip');
    const [socket, dispatch] = [await rider.follow(booking), await server.dispatch.connect()];
    const ahead = await schedule(server, rider, { walletId: wallet.id });
    await rider.delete(`/wallets/${wallet.id}`);
    const byCash = { paymentMethod: 'cash', walletId: null };
    for (const told of [socket, dispatch]) await told.event('booking:status', { id: booking.id, ...byCash });
    has(await reload(rider, ahead), byCash);
    await driveTo(server, booking, 'completed');
    await server.advance(HOUR);
    has(await reload(rider, booking), { paymentStatus: 'unpaid' });
    await refuses(pay(rider, booking, 'wallet', { walletId: wallet.id }), 'WALLET_NOT_LINKED');
    assert.deepEqual(chargesTo(server, rider), []);
  });

  test('nobody pays from another rider’s wallet', async () => {
    const { wallet } = await riderWithWallet(server);
    const { rider, booking } = await rideAt(server, 'completed');
    await refuses(pay(rider, booking, 'wallet', { walletId: wallet.id }), 'WALLET_NOT_LINKED');
  });

  test('pay-later shows in the account', async () => {
    const { rider, booking } = await rideAt(server, 'completed');
    has(await pay(rider, booking, 'pay_later'), { status: 'success', method: 'pay_later', payer: 'rider' });
    has((await rider.get('/payment-account')).payLater, { active: true, used: booking.amountDue });
  });

  test('a trip that a promo makes free needs no payment, and the gateway is not asked for nothing', async () => {
    const { rider, booking } = await walletRide('completed', { promoCode: 'FREERIDE' });
    has(await whenPayment(rider, booking, 'paid'), { amountDue: 0, stillDue: 0 });
    assert.deepEqual(chargesTo(server, rider), []);
  });

  test('of payments begun at once by different methods, one is made', async () => {
    const { rider, wallet } = await riderWithWallet(server);
    const { booking } = await rideAt(server, 'completed', { rider, choices: { paymentMethod: 'cash' } });
    const methods = ['wallet', 'pay_later', 'cash', 'wallet', 'pay_later', 'cash'];
    const outcomes = await outcomesOf(methods.map((method) => pay(rider, booking, method, { walletId: wallet.id })));
    assert.equal(outcomes.pop(), 'ok');
    for (const outcome of outcomes) assert.match(outcome, /^(ALREADY_PAID|PAYMENT_PENDING)$/);
    const { payments } = await whenPayment(rider, booking, 'paid');
    assert.equal(payments.length, 1);
    assert.equal(chargesTo(server, rider).length, payments[0].method === 'cash' ? 0 : 1);
  });

  test('a first try that never connected has failed, so the rider can pay in cash', async (t) => {
    const { rider, booking } = await rideAt(server, 'completed');
    await server.gateways.payment.close();
    t.after(() => server.gateways.payment.reopen());
    has(await pay(rider, booking, 'pay_later'), { status: 'failed' });
    has(await pay(rider, booking, 'cash'), { status: 'success' });
  });

  test('an unanswered charge blocks other payments, and is asked again within 5 s by the same reference', async () => {
    const { rider, booking, payment } = await unansweredCharge();
    await refuses(pay(rider, booking, 'cash'), 'PAYMENT_PENDING');
    const socket = await rider.follow(booking);
    server.gateways.payment.fault = null;
    server.clock.advance(5 * SECOND);
    await asTimePasses(server, async () => (await reload(rider, booking)).paymentStatus === 'paid', 0);
    await socket.event('booking:status', { paymentStatus: 'paid' });
    assert.deepEqual(
      chargesTo(server, rider).map(({ reference }) => reference),
      [payment.id],
    );
  });

  test('a later try that never connected leaves the payment pending, since the first may have charged', async () => {
    const { rider, booking } = await unansweredCharge();
    await server.gateways.payment.close();
    await server.advance(5 * SECOND);
    await server.advance(HOUR);
    const meanwhile = await reload(rider, booking);
    server.gateways.payment.fault = null;
    await server.gateways.payment.reopen();
    has(meanwhile, { paymentStatus: 'pending' });
    await asTimePasses(server, async () => (await reload(rider, booking)).paymentStatus === 'paid');
  });

  test('the operator settles a stuck payment either way', async () => {
    for (const [status, paymentStatus] of Object.entries({ success: 'paid', failed: 'unpaid' })) {
      const { rider, booking, payment } = await unansweredCharge();
      has(await settle(payment, status), { status });
      has(await settle(payment, status), { status });
      has(await reload(rider, booking), { paymentStatus });
    }
  });

  test('a charge that succeeds just after the operator marked it failed pays the trip, so it is not paid twice', async () => {
    const { rider, booking } = await walletRide('on_trip');
    let letThrough;
    server.gateways.payment.fault = () => new Promise((resolve) => (letThrough = resolve));
    await driveTo(server, booking, 'completed');
    await waitFor(() => letThrough);
    await settle((await reload(rider, booking)).payments[0], 'failed');
    letThrough();
    assert.deepEqual(statusesOf(await whenPayment(rider, booking, 'paid')), ['success']);
  });

  test('a charge that succeeds after the operator marked it failed and cash was paid is refunded', async () => {
    const { rider, booking } = await walletRide('on_trip');
    let letThrough;
    server.gateways.payment.fault = ({ action }) =>
      action === 'charge' && new Promise((resolve) => (letThrough = resolve));
    await driveTo(server, booking, 'completed');
    await waitFor(() => letThrough);
    await settle((await reload(rider, booking)).payments[0], 'failed');
    await pay(rider, booking, 'cash');
    letThrough();
    await waitFor(async () => (await reload(rider, booking)).payments[0].refundedAmount === booking.amountDue);
  });

  test('a database that has forgotten a trip’s tries repeats their references, so the money moves once', async () => {
    const { rider, booking } = await rideAt(server, 'completed');
    await server.gateways.payment.close();
    has(await pay(rider, booking, 'pay_later'), { status: 'failed', reference: null });
    await server.gateways.payment.reopen();
    server.gateways.payment.declines = () => true;
    await pay(rider, booking, 'pay_later');
    server.gateways.payment.declines = null;
    await settle(await pay(rider, booking, 'cash'), 'failed');
    const paid = await pay(rider, booking, 'pay_later');

    await server.deployment.query(`delete from payments where booking_id = '${booking.id}' returning id`);
    await server.deployment.query(`update bookings set payment_status = 'unpaid', still_due = amount_due,
      phase = 'unpaid' where id = '${booking.id}' returning id`);
    has(await pay(rider, booking, 'pay_later'), { status: 'failed' });
    has(await pay(rider, booking, 'pay_later'), { status: 'success', providerRef: paid.providerRef });
    assert.deepEqual(statusesOf({ payments: chargesTo(server, rider) }), ['failed', 'success']);
  });

  test('cash that was never handed over is due again', async () => {
    const { rider, booking } = await rideAt(server, 'completed');
    const socket = await rider.follow(booking);
    const first = await pay(rider, booking, 'cash');
    await settle(first, 'failed');
    await socket.event('booking:status', { paymentStatus: 'unpaid', stillDue: booking.amountDue });
    await pay(rider, booking, 'pay_later');
    await refuses(settle(first, 'success'), 'INVALID_STATE');
    assert.deepEqual(statusesOf(await reload(rider, booking)), ['failed', 'success']);
  });

  test('what the gateway has confirmed cannot be marked failed', async () => {
    const { rider, booking } = await rideAt(server, 'completed');
    await refuses(settle(await pay(rider, booking, 'pay_later'), 'failed'), 'INVALID_STATE');
    await refuses(settle({ id: 'no-such-payment' }, 'failed'), 'NOT_FOUND');
  });
});
