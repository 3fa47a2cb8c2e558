import { hashKey, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { tripOf } from '../draftStore';

const FRESH_MS = 60_000;

const isComplete = (trip) => Boolean(trip.pickup && (trip.tripType === 'rental' ? trip.packageId : trip.drop));
const pricedPart = ({ returnAt, ...trip }) => hashKey([trip]);

const quoteQuery = (trip) => ({
  queryKey: ['quote', trip],
  queryFn: () => api.post('/quotes', trip),
  staleTime: FRESH_MS,
});

/** The server's distance, route and fares for a draft. It waits until the draft has what a quote needs. */
export function useQuote(draft) {
  const trip = tripOf(draft);
  return useQuery({
    ...quoteQuery(trip),
    enabled: isComplete(trip),
    // The fares stay in view while the return time is adjusted, since it does not change them.
    placeholderData: (quote, query) =>
      query && pricedPart(query.queryKey[1]) === pricedPart(trip) ? quote : undefined,
  });
}

export const useCityPackages = (cityId) =>
  useQuery({
    queryKey: ['rentalPackages', cityId],
    queryFn: ({ signal }) => api.get('/rental-packages', { params: { cityId }, signal }),
    enabled: Boolean(cityId),
  });
