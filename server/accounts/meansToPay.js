import { findBusinessProfile } from './businessProfiles.js';
import { listWallets } from './walletLinks.js';

/** The rider with their `wallets`. */
export const withWallets = async (session, rider) => ({
  ...rider,
  wallets: await listWallets(session, { userId: rider.id }),
});

/** The rider's defaults, `wallets` and `business`, as far as a booking's choices need. A private cash ride reads nothing. */
export async function meansToPay(session, rider, { paymentMethod, walletId, isBusiness }) {
  const mayUseWallet = walletId || (paymentMethod ?? rider.defaultPayment) === 'wallet';
  const [wallets, business] = await Promise.all([
    mayUseWallet ? listWallets(session, { userId: rider.id }) : [],
    isBusiness ? findBusinessProfile(session, { userId: rider.id }) : null,
  ]);
  return { defaultPayment: rider.defaultPayment, defaultWalletId: rider.defaultWalletId, wallets, business };
}
