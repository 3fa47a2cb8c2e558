import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { PLAY_WALLETS } from '../../../demo/gateways/index.js';
import { apiClient } from '../../../test-support/apiClient.js';
import { DISPATCH_KEY } from '../../../test-support/deployment.js';
import { METER, report, rideAt } from '../../../test-support/rides.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { inLanes, sized } from './support/sized.js';
import { startLink } from './support/startLink.js';
import { SHAPES, startServers } from './support/startServers.js';
import { settled } from './support/watch.js';

const PAYMENTS = sized(48, 1000);
const WALLET = 'Play Wallet';
const WAYS = ['on completion', 'wallet', 'pay_later', 'bharat_qr'];

for (const { name, skip, onPostgres } of SHAPES) {
  test(`${PAYMENTS} payments with lost answers are each charged once (${name})`, { skip }, async (t) => {
    const { servers, gateways } = await startServers(t, { onPostgres });
    const gateway = gateways.payment;

    // The gateway takes the money and hangs up: once for every charge, and twice for every fifth.
    const tries = new Map();
    gateway.fault = ({ action, reference }) => {
      if (action !== 'charge') return undefined;
      if (!tries.has(reference)) tries.set(reference, { drops: tries.size % 5 === 0 ? 2 : 1 });
      return tries.get(reference).drops-- > 0 ? 'drop' : undefined;
    };

    // The caller's request arrives whole, and its connection dies before the answer.
    const links = await Promise.all(servers.map(({ url }) => startLink(t, url)));
    for (const link of links) link.cutsAfter = (bytes) => bytes.toString().endsWith('}');
    const sendUnanswered = (link, token, ...call) =>
      assert.rejects(apiClient(link.url, token).post(...call), TypeError);

    async function payOnce(index) {
      const [here, there] = [index, index + 1].map((turn) => servers[turn % servers.length]);
      const link = links[index % servers.length];
      const way = WAYS[Math.floor(index / 2) % WAYS.length];
      const rider = await here.signIn();
      await rider.post('/wallets', { provider: WALLET });
      const { driver, booking } = await rideAt(here, way === 'on completion' ? 'on_trip' : 'completed', {
        rider,
        carClass: CAR_CLASSES[index % 3],
        choices: { paymentMethod: way === 'on completion' ? 'wallet' : 'cash' },
      });
      const elsewhere = there.riderFor(rider);
      const chargesOfRider = () => gateway.charges.filter(({ phone }) => phone === rider.phone);

      let repeats;
      if (way === 'on completion') {
        const completion = { driverId: driver.id, status: 'completed', ...METER };
        await sendUnanswered(link, DISPATCH_KEY, `/dispatch/bookings/${booking.id}/status`, completion);
        repeats = [here, there].map((server) => report(server, booking, 'completed'));
      } else {
        const call = [
          '/payments',
          { bookingId: booking.id, method: way, qr: `upi://pay?pa=${driver.merchantId}` },
          { key: randomUUID() },
        ];
        await sendUnanswered(link, rider.token, ...call);
        repeats = [rider.post(...call), elsewhere.post(...call)];
      }
      const [answers] = await Promise.all([
        Promise.all(repeats),
        // The money has gone and the rider has not been told, so they reach for cash.
        waitFor(() => chargesOfRider().length > 0, 'the charge').then(() =>
          assert.rejects(elsewhere.post('/payments', { bookingId: booking.id, method: 'cash' }), {
            code: /^(PAYMENT_PENDING|ALREADY_PAID)$/,
          }),
        ),
      ]);

      const { payments, amountDue, paymentStatus } = await settled(elsewhere, booking);
      assert.equal(paymentStatus, 'paid');
      assert.equal(amountDue, booking.quotedFare);
      assert.deepEqual(
        payments.map(({ id, amount, status, providerRef }) => [id, amount, status, providerRef]),
        chargesOfRider().map(({ reference, providerRef }) => [reference, amountDue, 'success', providerRef]),
      );
      assert.deepEqual(
        chargesOfRider().map(({ amount }) => amount),
        [amountDue],
      );
      for (const { id } of answers) assert.equal(id, way === 'on completion' ? booking.id : payments[0].id);
      const fromWallet = payments[0].method === 'wallet' ? amountDue : 0;
      assert.equal(gateway.balanceOf(rider.phone, WALLET), PLAY_WALLETS[WALLET] - fromWallet);
    }

    await inLanes(PAYMENTS, 24, payOnce);

    assert.equal(gateway.charges.length, PAYMENTS);
    const asked = gateway.calls.filter(({ action }) => action === 'charge').length;
    assert.ok(asked >= 2 * PAYMENTS);
    t.diagnostic(`${PAYMENTS} payments, ${asked} calls to the gateway, ${gateway.charges.length} charges`);
  });
}
