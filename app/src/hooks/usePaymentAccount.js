import { useQuery } from '@tanstack/react-query';
import { Refusal } from '../lib/Refusal';
import { api } from '../services/api';
import { usePaymentMethods } from './usePaymentMethods';

async function fetchAccount({ signal }) {
  const account = await api.get('/payment-account', { signal });
  if (!account.reachable) throw new Refusal({ code: 'GATEWAY_UNAVAILABLE', status: 503 });
  return account;
}

/** The query of the wallets on offer and the rider's pay-later status. It stays idle where there is no gateway. */
export const usePaymentAccount = () =>
  useQuery({ queryKey: ['paymentAccount'], queryFn: fetchAccount, enabled: usePaymentMethods().includes('wallet') });
