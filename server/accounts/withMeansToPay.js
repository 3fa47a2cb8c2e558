import { findBusinessProfile } from './businessProfiles.js';
import { listWallets } from './walletLinks.js';

/** The rider with their `wallets`. */
export const withWallets = async (session, rider) => ({
  ...rider,
  wallets: await listWallets(session, { userId: rider.id }),
});

/** The rider with the `wallets` and `business` that a booking's choices need. A private cash ride reads nothing. */
export async function withMeansToPay(session, rider, { paymentMethod, walletId, isBusiness }) {
  const mayUseWallet = walletId || (paymentMethod ?? rider.defaultPayment) === 'wallet';
  const [wallets, business] = await Promise.all([
    mayUseWallet ? listWallets(session, { userId: rider.id }) : [],
    isBusiness ? findBusinessProfile(session, { userId: rider.id }) : null,
  ]);
  return { ...rider, wallets, business };
}
