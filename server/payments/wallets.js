import { changeUser, lockRider } from '../accounts/users.js';
import { deleteWallet, listWallets } from '../accounts/walletLinks.js';
import { lockBooking, unsettled } from '../bookings/queries.js';
import { changeBooking } from '../bookings/records.js';
import { defineQuery } from '../db/defineQuery.js';
import { refuse } from '../Refusal.js';
import { accountOf, askGateway } from './gateway.js';

export const fromProvider = (wallets, name) =>
  wallets.find(({ provider }) => provider.toLowerCase() === name.toLowerCase());

export async function withBalances(services, rider, wallets) {
  if (wallets.length === 0) return [];
  const account = await accountOf(services, rider);
  return wallets.map((wallet) => ({
    ...wallet,
    balance: fromProvider(account.wallets, wallet.provider)?.balance ?? null,
  }));
}

const listTripsOnWallet = defineQuery((db, p) =>
  db
    .selectFrom('bookings')
    .select('id')
    .where('user_id', '=', p.userId)
    .where(unsettled)
    .where('wallet_id', '=', p.id)
    .orderBy('id'),
);

/** The rides that the wallet was to pay become cash rides, which their riders and drivers are told. */
async function moveTripsToCash(tx, wallet) {
  for (const trip of await listTripsOnWallet(tx, wallet)) {
    const booking = await lockBooking(tx, trip);
    // A charge that is under way can no longer be called back.
    if (booking.walletId !== wallet.id || ['pending', 'paid'].includes(booking.paymentStatus)) continue;
    changeBooking(tx, booking, { paymentMethod: 'cash', walletId: null });
  }
}

export async function unlinkWallet(services, { rider, params, write }) {
  const wallet = await write(async (tx) => {
    const [user, wallets] = await Promise.all([lockRider(tx, rider), listWallets(tx, { userId: rider.id })]);
    const found = wallets.find(({ id }) => id === params.id) ?? refuse('NOT_FOUND');
    // Another wallet is never charged by default unless the rider chooses it.
    if (user.defaultWalletId === found.id) changeUser(tx, user, { defaultWalletId: null, defaultPayment: 'cash' });
    deleteWallet(tx, found);
    await moveTripsToCash(tx, found);
    return found;
  });
  await askGateway(services, { action: 'unlink', phone: rider.phone, provider: wallet.provider });
  return { ...wallet, linked: false, balance: null };
}
