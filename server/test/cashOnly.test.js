import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../test-support/movableClock.js';
import { accept, driveTo, rideAt, schedule, walkUpTrip } from '../../test-support/rides.js';
import { has, refuses } from './support/checks.js';
import { pay, reload, riderWithWallet } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const UNSET = { PAYMENT_URL: undefined, SMTP_URL: undefined, MAIL_FROM: undefined };

serverSuite('with no payment gateway and no mail server', (server) => {
  test('a wallet trip and a wallet default from before the gateway was removed fall back to cash', async () => {
    const { rider, wallet, choices } = await riderWithWallet(server);
    await rider.put('/me', { defaultPayment: 'wallet', defaultWalletId: wallet.id });
    const { booking } = await rideAt(server, 'on_trip', { rider, choices });
    await server.restart({ env: UNSET });
    await driveTo(server, booking, 'completed');
    await server.advance(HOUR);
    has(await reload(rider, booking), { paymentStatus: 'unpaid' });
    has(await pay(rider, booking, 'cash'), { status: 'success' });
    has((await rideAt(server, 'driver_assigned', { rider })).booking, { paymentMethod: 'cash' });
  });

  test('only cash is offered, booked and taken', async () => {
    await server.restart({ env: UNSET });
    has(await server.visitor.get('/config'), { paymentMethods: ['cash'], mail: false });
    const { rider, offer } = await rideAt(server, 'offered');
    has(await rider.get('/payment-account'), { providers: [], payLater: null });
    await refuses(rider.post('/wallets', { provider: 'Play Wallet' }), 'METHOD_UNAVAILABLE');

    const others = ['wallet', 'pay_later', 'bharat_qr'];
    for (const paymentMethod of others) {
      await refuses(accept(rider, offer, { paymentMethod }), 'METHOD_UNAVAILABLE');
      await refuses(schedule(server, rider, { paymentMethod }), 'METHOD_UNAVAILABLE');
    }
    const booking = await driveTo(server, await accept(rider, offer), 'completed');
    for (const method of others) {
      await refuses(pay(rider, booking, method, { qr: 'upi://pay?pa=testcab@example' }), 'METHOD_UNAVAILABLE');
    }
    has(await reload(rider, booking), { paymentStatus: 'unpaid', payments: [] });
  });

  test('a tagged trip is paid in cash, and no receipt is claimed', async () => {
    await server.restart({ env: UNSET });
    const rider = await server.signIn({ email: 'asha@example.com' });
    const { driver, booking } = await walkUpTrip(server);
    has(await rider.post('/tags', { qr: driver.tagQr }), { paymentMethod: 'cash' });
    await driveTo(server, booking, 'completed');
    has(await pay(rider, booking, 'cash'), { status: 'success' });
    await refuses(rider.post(`/bookings/${booking.id}/receipt`), 'MAIL_NOT_SET_UP');
    assert.deepEqual(server.gateways.mail.mails, []);
  });
});
