import { PAYMENT_METHODS } from '../../core/kinds.js';
import { refuse } from '../Refusal.js';

export const paymentMethodsOf = ({ paymentUrl }) => (paymentUrl ? PAYMENT_METHODS : ['cash']);

export function requireMethod(settings, method) {
  if (!paymentMethodsOf(settings).includes(method)) refuse('METHOD_UNAVAILABLE');
}

/** The wallet with that id or, with no id, the rider's usual one. */
export function findWallet({ wallets, defaultWalletId }, walletId) {
  const withId = (wanted) => wallets.find(({ id }) => id === wanted);
  return walletId ? withId(walletId) : (withId(defaultWalletId) ?? wallets[0]);
}

export const requireWallet = (rider, walletId) => findWallet(rider, walletId) ?? refuse('WALLET_NOT_LINKED');

/** The method and wallet that the rider asked for, or else their default where it can work. */
export function choosePayment({ settings }, rider, asked, walletId) {
  const usual = settings.paymentUrl ? rider.defaultPayment : 'cash';
  const method = asked ?? (walletId ? 'wallet' : usual);
  requireMethod(settings, method);
  return { method, wallet: method === 'wallet' ? requireWallet(rider, walletId) : null };
}
