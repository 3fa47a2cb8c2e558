import { useQuery } from '@tanstack/react-query';
import { amend, KEPT_ON_PHONE, refresh } from '../../lib/queryClient';
import { Refusal } from '../../lib/Refusal';
import { api } from '../../services/api';
import { defineChange } from '../changes';
import { refreshProfile } from './account';
import { refreshBooking } from './bookings';
import { useConfig } from './service';

const WALLETS_KEY = ['wallets'];
const CASH_ONLY = ['cash'];

/** The ways to pay that this operator has set up. */
export const usePaymentMethods = () => useConfig().data?.paymentMethods ?? CASH_ONLY;

async function fetchAccount({ signal }) {
  const account = await api.get('/payment-account', { signal });
  if (!account.reachable) throw new Refusal({ code: 'GATEWAY_UNAVAILABLE', status: 503 });
  return account;
}

/** The query of the wallets on offer and the rider's pay-later status. It stays idle where there is no gateway. */
export const usePaymentAccount = () =>
  useQuery({ queryKey: ['paymentAccount'], queryFn: fetchAccount, enabled: usePaymentMethods().includes('wallet') });

/** The query of the rider's linked wallets. A `balance` is null while the gateway is silent. */
export const useWallets = () =>
  useQuery({ ...KEPT_ON_PHONE, queryKey: WALLETS_KEY, queryFn: ({ signal }) => api.get('/wallets', { signal }) });

async function changeWallets(change) {
  await amend(WALLETS_KEY, (wallets = []) => change(wallets));
  refresh(WALLETS_KEY);
  // The server moves the default payment mode off a wallet that is gone.
  refreshProfile();
}

const without = (wallets, walletId) => wallets.filter(({ id }) => id !== walletId);

export const linkWallet = defineChange({
  name: 'linkWallet',
  call: (provider) => ({ url: '/wallets', data: { provider } }),
  onAnswer: (wallet) => changeWallets((wallets) => [...without(wallets, wallet.id), wallet]),
});

export const unlinkWallet = defineChange({
  name: 'unlinkWallet',
  call: (walletId) => ({ method: 'delete', url: `/wallets/${walletId}` }),
  onAnswer: (_, walletId) => changeWallets((wallets) => without(wallets, walletId)),
});

export const payTrip = defineChange({
  name: 'payTrip',
  call: ({ bookingId, paymentMethod, walletId, qr }) => ({
    url: '/payments',
    data: { bookingId, method: paymentMethod, walletId: walletId ?? undefined, qr },
  }),
  onAnswer: (_, { bookingId }) => refreshBooking(bookingId),
  onRefusal: (_, { bookingId }) => refreshBooking(bookingId),
});

export const mailReceipt = defineChange({
  name: 'mailReceipt',
  call: (bookingId) => ({ url: `/bookings/${bookingId}/receipt` }),
});
