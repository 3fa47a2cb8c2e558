import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

// To about a metre, so that a phone lying still asks once.
const rounded = (degrees) => Number(degrees.toFixed(5));

/** The Place at a point: the server's name for it, at exactly that point. */
export function usePlaceAt(point) {
  const params = point && { lat: rounded(point.lat), lng: rounded(point.lng) };
  return useQuery({
    queryKey: ['placeAt', params],
    queryFn: async ({ signal }) => ({ ...(await api.get('/places/reverse', { params, signal })), ...params }),
    enabled: Boolean(point),
    staleTime: Infinity,
  });
}
