import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLAY_WALLETS } from '../../demo/gateways/index.js';
import { rideAt } from '../../test-support/rides.js';
import { has, idsOf, refuses, times } from './support/checks.js';
import { pay, riderWithWallet } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('wallets', (server) => {
  test('several are linked, each listed with its balance', async () => {
    const rider = await server.signIn();
    has(await rider.get('/payment-account'), { reachable: true, providers: Object.keys(PLAY_WALLETS) });
    for (const provider of Object.keys(PLAY_WALLETS)) {
      has(await rider.post('/wallets', { provider }), { provider, linked: true, userId: rider.user.id });
    }
    const wallets = await rider.get('/wallets');
    assert.deepEqual(Object.fromEntries(wallets.map(({ provider, balance }) => [provider, balance])), PLAY_WALLETS);
  });

  test('linking one provider five times at once links it once', async () => {
    const rider = await server.signIn();
    const links = await Promise.all(times(5, () => rider.post('/wallets', { provider: 'Play Wallet' })));
    assert.deepEqual(idsOf(await rider.get('/wallets')), [...new Set(idsOf(links))]);
  });

  test('a link that the gateway refuses is not made', async () => {
    const rider = await server.signIn();
    server.gateways.payment.declines = () => true;
    await refuses(rider.post('/wallets', { provider: 'Play Wallet' }), 'WALLET_REFUSED');
    assert.deepEqual(await rider.get('/wallets'), []);
  });

  test('the default is cash or one of the rider’s own wallets', async () => {
    const { rider, wallet } = await riderWithWallet(server);
    const other = await server.signIn();
    const byWallet = { defaultPayment: 'wallet', defaultWalletId: wallet.id };
    await refuses(other.put('/me', byWallet), 'WALLET_NOT_LINKED');
    await refuses(other.put('/me', { defaultWalletId: wallet.id }), 'WALLET_NOT_LINKED');
    await refuses(other.put('/me', { defaultPayment: 'wallet' }), 'WALLET_NOT_LINKED');
    has(await rider.put('/me', byWallet), byWallet);
    has(await rider.put('/me', { defaultPayment: 'cash' }), { defaultPayment: 'cash' });
  });

  test('unlinking the default wallet goes back to cash, and it can be linked again', async () => {
    const { rider, wallet } = await riderWithWallet(server);
    await rider.put('/me', { defaultPayment: 'wallet', defaultWalletId: wallet.id });
    await rider.delete(`/wallets/${wallet.id}`);
    assert.deepEqual(await rider.get('/wallets'), []);
    has(await rider.get('/me'), { defaultPayment: 'cash', defaultWalletId: null });
    has(
      server.gateways.payment.calls.findLast(({ action }) => action === 'unlink'),
      { phone: rider.phone },
    );
    has(await rider.post('/wallets', { provider: wallet.provider }), { linked: true });
  });

  for (const fault of ['down', 'drop']) {
    test(`a link that meets "${fault}" is not made, since the provider may want its code`, async () => {
      const rider = await server.signIn();
      server.gateways.payment.fault = fault;
      await refuses(rider.post('/wallets', { provider: 'Play Wallet' }), 'GATEWAY_UNAVAILABLE');
      assert.deepEqual(await rider.get('/wallets'), []);
    });
  }

  test('a gateway that answers nothing but charges gives no balances, and gates no payment', async () => {
    const { rider, wallet } = await riderWithWallet(server);
    server.gateways.payment.fault = ({ action }) => action !== 'charge' && 'down';
    has((await rider.get('/wallets'))[0], { id: wallet.id, balance: null });
    has(await rider.get('/payment-account'), { reachable: false, payLater: null });
    const { booking } = await rideAt(server, 'completed', { rider, choices: { paymentMethod: 'cash' } });
    has(await pay(rider, booking, 'wallet', { walletId: wallet.id }), { status: 'success' });
  });
});
