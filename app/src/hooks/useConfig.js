import { useQuery } from '@tanstack/react-query';
import { KEPT_ON_PHONE } from '../lib/queryClient';
import { api } from '../services/api';

export const useConfig = () =>
  useQuery({
    ...KEPT_ON_PHONE,
    queryKey: ['config'],
    queryFn: () => api.get('/config'),
    staleTime: 10 * 60_000,
    // The answer also sets our clock, and the phone's may have been changed in the meantime.
    refetchOnWindowFocus: 'always',
  });
