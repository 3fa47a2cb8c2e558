import { payer, paymentMethod } from '../accounts/schemas.js';
import { listWallets } from '../accounts/walletLinks.js';
import * as t from '../http/schemaTypes.js';
import { cancelPayment, paymentAfterCancel } from './cancelPayment.js';
import { accountOf } from './gateway.js';
import { confirmLink, linkWallet } from './linkWallet.js';
import { payForTrip, paymentAfterFirstTry } from './payForTrip.js';
import { LinkOrStep, Payment, WalletLink } from './schemas.js';
import { requireMailed, resendReceipt, showInvoice } from './tripPapers.js';
import { unlinkWallet, withBalances } from './wallets.js';

export const paymentRoutes = [
  {
    call: 'POST /payments',
    summary: 'Pay for a completed trip. A decline is a Payment with status failed',
    body: t.input({ bookingId: t.id, method: paymentMethod }, { walletId: t.id, qr: t.text(1000), payer }),
    answer: Payment,
    act: payForTrip,
    finish: paymentAfterFirstTry,
  },
  {
    call: 'POST /payments/:id/cancel',
    summary: 'Give up a payment that waits for the rider’s approval. It may turn out to have succeeded',
    params: t.byId,
    body: t.nothing,
    answer: Payment,
    act: cancelPayment,
    finish: paymentAfterCancel,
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
    summary: 'Link a wallet, or pay-later as the provider "pay_later"',
    body: t.input({ provider: t.filledText(40) }),
    answer: LinkOrStep,
    act: linkWallet,
    actsOutside: true,
  },
  {
    call: 'POST /wallets/:id/confirm',
    summary: 'Finish a link, with the provider’s code or after its page',
    params: t.byId,
    body: t.input({}, { code: t.text(40) }),
    answer: WalletLink,
    act: confirmLink,
    actsOutside: true,
  },
  {
    call: 'DELETE /wallets/:id',
    summary: 'Unlink a wallet. The rides that it was to pay become cash rides',
    params: t.byId,
    answer: WalletLink,
    act: unlinkWallet,
  },
  {
    call: 'GET /payment-account',
    summary: 'The wallets on offer, the rider’s pay-later status, and the companies that pay for them',
    answer: t.object({
      reachable: t.boolean,
      providers: t.listOf(t.string),
      payLater: t.nullable(t.object({ active: t.boolean, limit: t.nullable(t.integer), used: t.nullable(t.integer) })),
      companies: t.described(t.listOf(t.string), 'GSTINs'),
    }),
    async act(services, { rider }) {
      const account = await accountOf(services, rider);
      return { ...account, providers: account.wallets.map(({ provider }) => provider) };
    },
  },
  {
    call: 'POST /bookings/:id/receipt',
    summary: 'Mail a completed trip’s receipt, or its bill while unpaid; answers once the mail server has it',
    params: t.byId,
    body: t.nothing,
    answer: t.object({ sentTo: t.string }),
    act: resendReceipt,
    finish: requireMailed,
  },
  {
    call: 'GET /bookings/:id/invoice',
    summary: 'A paid trip’s tax invoice and credit notes, or its plain receipt, as a page to print',
    params: t.byId,
    page: true,
    act: showInvoice,
  },
].map((route) => ({ ...route, door: 'rider' }));
