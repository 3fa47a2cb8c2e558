import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export const usePromos = () =>
  useQuery({ queryKey: ['promos'], queryFn: ({ signal }) => api.get('/promos', { signal }) });

/** What a code gives in a city. It stays idle for an empty code. */
export const usePromo = (code, cityId) =>
  useQuery({
    queryKey: ['promo', code, cityId],
    queryFn: ({ signal }) => api.get(`/promos/${encodeURIComponent(code)}`, { params: { cityId }, signal }),
    enabled: code !== '',
    // A discount that went away unasked would change the amount under the rider's finger.
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => state.status === 'error',
  });
