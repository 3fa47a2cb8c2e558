import { PAY_LATER } from '@citycab/core/kinds.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { amend, KEPT_ON_PHONE, queryClient, refresh } from '../../lib/queryClient';
import { Refusal } from '../../lib/Refusal';
import { api } from '../../services/api';
import { printPage } from '../../services/printPage';
import { BY_COMPANY } from '../../utils/paymentChoices';
import { defineChange } from '../changes';
import { refreshProfile } from './account';
import { onBookingChange, refreshBooking, refreshBookingLists } from './bookings';
import { useConfig } from './service';

const WALLETS_KEY = ['wallets'];
const ACCOUNT_KEY = ['paymentAccount'];
const BALANCES_EVERY_MS = 15_000;
const CASH_ONLY = ['cash'];

/** The ways to pay that this operator has set up. */
export const usePaymentMethods = () => useConfig().data?.paymentMethods ?? CASH_ONLY;

async function fetchAccount({ signal }) {
  const account = await api.get('/payment-account', { signal });
  if (!account.reachable) throw new Refusal({ code: 'GATEWAY_UNAVAILABLE', status: 503 });
  return account;
}

/** The query of the wallets on offer, and the rider's pay-later status and companies. It stays idle where there is no gateway. */
export const usePaymentAccount = () =>
  useQuery({ queryKey: ACCOUNT_KEY, queryFn: fetchAccount, enabled: usePaymentMethods().includes('wallet') });

/** The query of the rider's linked wallets. A `balance` is null while the gateway or the server is silent. */
export function useWallets({ enabled = true } = {}) {
  const query = useQuery({
    enabled,
    ...KEPT_ON_PHONE,
    queryKey: WALLETS_KEY,
    queryFn: ({ signal }) => api.get('/wallets', { signal }),
  });
  return query.isError ? { ...query, data: query.data?.map((wallet) => ({ ...wallet, balance: null })) } : query;
}

export const refreshBalances = () => Promise.all([WALLETS_KEY, ACCOUNT_KEY].map((key) => refresh(key)));

// A charge or a refund changes its trip, and a balance with it.
onBookingChange(({ paymentStatus, paymentMethod }, previous) => {
  if (previous && paymentStatus === 'paid' && paymentMethod !== 'cash') refreshBalances();
});

/** For as long as balances are in view: they also move outside the app. Returns how to stop. */
export function keepBalancesFresh() {
  const readAgain = () => {
    for (const queryKey of [WALLETS_KEY, ACCOUNT_KEY])
      queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  };
  readAgain();
  const timer = setInterval(readAgain, BALANCES_EVERY_MS);
  return () => clearInterval(timer);
}

async function changeWallets(change) {
  await amend(WALLETS_KEY, (wallets = []) => change(wallets));
  refresh(WALLETS_KEY);
  // The server moves the default payment mode off a wallet that is gone.
  refreshProfile();
}

const without = (wallets, walletId) => wallets.filter(({ id }) => id !== walletId);

function rememberLink(link) {
  if (link.provider === PAY_LATER) return refresh(ACCOUNT_KEY);
  return changeWallets((wallets) => [...without(wallets, link.id), link]);
}

/** Answers the WalletLink, or else the step that its provider asks for. */
export const linkWallet = defineChange({
  name: 'linkWallet',
  call: (provider) => ({ url: '/wallets', data: { provider } }),
  onAnswer: (answer) => answer.linked && rememberLink(answer),
});

export const confirmLink = defineChange({
  name: 'confirmLink',
  call: ({ id, code }) => ({ url: `/wallets/${id}/confirm`, data: { code } }),
  onAnswer: rememberLink,
});

export const unlinkWallet = defineChange({
  name: 'unlinkWallet',
  call: (walletId) => ({ method: 'delete', url: `/wallets/${walletId}` }),
  onAnswer(_, walletId) {
    refreshBookingLists();
    return changeWallets((wallets) => without(wallets, walletId));
  },
});

const andRefreshTrip = {
  onAnswer: (_, { bookingId }) => refreshBooking(bookingId),
  onRefusal: (_, { bookingId }) => refreshBooking(bookingId),
};

export const payTrip = defineChange({
  name: 'payTrip',
  call: ({ bookingId, paymentMethod, walletId, qr }) => ({
    url: '/payments',
    data:
      paymentMethod === BY_COMPANY.paymentMethod
        ? { bookingId, method: 'pay_later', payer: 'company' }
        : { bookingId, method: paymentMethod, payer: 'rider', walletId, qr },
  }),
  ...andRefreshTrip,
});

export const cancelPayment = defineChange({
  name: 'cancelPayment',
  call: ({ id }) => ({ url: `/payments/${id}/cancel` }),
  ...andRefreshTrip,
});

/** `mutate(bookingId)` fetches a paid trip's invoice, and opens the print dialog on it. */
export const usePrintInvoice = () =>
  useMutation({
    mutationFn: async (bookingId) => printPage(await api.get(`/bookings/${bookingId}/invoice`)),
    networkMode: 'always',
  });

export const mailReceipt = defineChange({
  name: 'mailReceipt',
  call: (bookingId) => ({ url: `/bookings/${bookingId}/receipt` }),
});
