import { useQuery } from '@tanstack/react-query';
import { KEPT_ON_PHONE } from '../lib/queryClient';
import { api } from '../services/api';

export const WALLETS_KEY = ['wallets'];

/** The query of the rider's linked wallets. A `balance` is null while the gateway is silent. */
export const useWallets = () =>
  useQuery({ ...KEPT_ON_PHONE, queryKey: WALLETS_KEY, queryFn: ({ signal }) => api.get('/wallets', { signal }) });
