import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

const NONE = [];

/** A city's best-known places. Without them the map is plainer, but still right. */
export function useMapLabels(cityId) {
  const { data = NONE } = useQuery({
    queryKey: ['mapLabels', cityId],
    queryFn: ({ signal }) => api.get('/places/labels', { params: { cityId }, signal }),
    enabled: Boolean(cityId),
    staleTime: Infinity,
  });
  return data;
}
