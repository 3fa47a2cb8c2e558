import { paymentMethod } from '../accounts/schemas.js';
import { listWallets } from '../accounts/walletLinks.js';
import * as t from '../http/schemaTypes.js';
import { accountOf } from './accountGateway.js';
import { payForTrip, paymentAfterFirstTry } from './payForTrip.js';
import { requireMailed, resendReceipt } from './resendReceipt.js';
import { Payment, WalletLink } from './schemas.js';
import { linkWallet, unlinkWallet, withBalances } from './wallets.js';

export const paymentRoutes = [
  {
    call: 'POST /payments',
    summary: 'Pay for a completed trip. A decline is a Payment with status failed',
    body: t.input({ bookingId: t.id, method: paymentMethod }, { walletId: t.id, qr: t.text(1000) }),
    answer: Payment,
    act: payForTrip,
    finish: paymentAfterFirstTry,
  },
  {
    call: 'GET /wallets',
    summary: 'The linked wallets, with their balances',
    answer: t.listOf(WalletLink),
    act: async (services, { rider }) =>
      withBalances(services, rider, await listWallets(services.db, { userId: rider.id })),
  },
  {
    call: 'POST /wallets',
    summary: 'Link a wallet',
    body: t.input({ provider: t.filledText(40) }),
    answer: WalletLink,
    act: linkWallet,
    actsOutside: true,
  },
  { call: 'DELETE /wallets/:id', summary: 'Unlink a wallet', params: t.byId, answer: WalletLink, act: unlinkWallet },
  {
    call: 'GET /payment-account',
    summary: 'The wallets on offer, and the rider’s pay-later status',
    answer: t.object({
      reachable: t.boolean,
      providers: t.listOf(t.string),
      payLater: t.nullable(t.object({ active: t.boolean, limit: t.nullable(t.integer), used: t.nullable(t.integer) })),
    }),
    async act(services, { rider }) {
      const { reachable, wallets, payLater } = await accountOf(services, rider);
      return { reachable, providers: wallets.map(({ provider }) => provider), payLater };
    },
  },
  {
    call: 'POST /bookings/:id/receipt',
    summary: 'Mail a completed trip’s receipt; answers once the mail server has it',
    params: t.byId,
    body: t.nothing,
    answer: t.object({ sentTo: t.string }),
    act: resendReceipt,
    finish: requireMailed,
  },
].map((route) => ({ ...route, door: 'rider' }));
