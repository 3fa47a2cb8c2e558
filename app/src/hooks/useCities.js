import { useQuery } from '@tanstack/react-query';
import { KEPT_ON_PHONE } from '../lib/queryClient';
import { api } from '../services/api';

export const useCities = () =>
  useQuery({ ...KEPT_ON_PHONE, queryKey: ['cities'], queryFn: () => api.get('/cities'), staleTime: 60 * 60_000 });
