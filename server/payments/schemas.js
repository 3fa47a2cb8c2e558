import { payer, paymentMethod } from '../accounts/schemas.js';
import * as t from '../http/schemaTypes.js';

const Refund = t.object({
  id: t.described(t.string, 'Also its reference at the gateway'),
  amount: t.paise,
  reason: t.string,
  status: t.oneOf(['pending', 'success', 'failed']),
  at: t.instant,
});

export const Payment = t.object({
  id: t.string,
  bookingId: t.string,
  reference: t.described(t.nullable(t.string), 'What the gateway knows it by; null if it was never sent there'),
  method: paymentMethod,
  payer,
  walletProvider: t.nullable(t.string),
  amount: t.paise,
  status: t.oneOf(['pending', 'success', 'failed', 'refunded']),
  providerRef: t.nullable(t.string),
  openUrl: t.described(t.nullable(t.string), 'Where the rider approves a pending payment'),
  expiresAt: t.described(t.nullable(t.instant), 'When it is cancelled, unless it has been approved'),
  refundedAmount: t.paise,
  refunds: t.listOf(Refund),
  at: t.instant,
});

const walletFields = {
  userId: t.string,
  provider: t.string,
  linked: t.boolean,
  balance: t.described(t.nullable(t.integer), 'Paise; null if the gateway did not say'),
  linkedAt: t.instant,
};

export const WalletLink = t.object({ id: t.string, ...walletFields });

export const LinkOrStep = t.described(
  t.object({ id: t.string }, { ...walletFields, challenge: t.oneOf(['otp']), openUrl: t.string }),
  'The WalletLink; or a `challenge` or an `openUrl`, and the `id` to confirm',
);
