import { cityAt } from '@citycab/core/geo.js';
import { useQuery } from '@tanstack/react-query';
import { KEPT_ON_PHONE } from '../../lib/queryClient';
import { api } from '../../services/api';

export const useConfig = () =>
  useQuery({
    ...KEPT_ON_PHONE,
    queryKey: ['config'],
    queryFn: () => api.get('/config'),
    staleTime: 10 * 60_000,
    // The answer also sets our clock, and the phone's may have been changed in the meantime.
    refetchOnWindowFocus: 'always',
  });

export const useCities = () =>
  useQuery({ ...KEPT_ON_PHONE, queryKey: ['cities'], queryFn: () => api.get('/cities'), staleTime: 60 * 60_000 });

export const useCity = (cityId) => useCities().data?.find(({ id }) => id === cityId) ?? null;

/** The served city that holds the point, or null. */
export function useCityAt(point) {
  const cities = useCities().data;
  return cities && point ? cityAt(cities, point) : null;
}

/** In the demo, the plate and QR codes of this driver's cab, or else of a cab waiting to be tagged. */
export function useDemoCab(driverId) {
  const { data } = useQuery({
    queryKey: ['demoCabs', driverId],
    queryFn: ({ signal }) => api.get('/demo/cabs', { params: { driverId }, signal }),
    enabled: useConfig().data?.demo === true,
  });
  return data?.[0];
}
