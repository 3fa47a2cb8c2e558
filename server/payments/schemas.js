import { paymentMethod } from '../accounts/schemas.js';
import { boolean, described, instant, integer, nullable, object, oneOf, paise, string } from '../http/schemaTypes.js';

export const Payment = object({
  id: string,
  bookingId: string,
  method: paymentMethod,
  walletProvider: nullable(string),
  amount: paise,
  status: oneOf(['pending', 'success', 'failed']),
  providerRef: nullable(string),
  at: instant,
});

export const WalletLink = object({
  id: string,
  userId: string,
  provider: string,
  linked: boolean,
  balance: described(nullable(integer), 'Paise; null if the gateway did not say'),
  linkedAt: instant,
});
