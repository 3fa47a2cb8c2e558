import { hashKey, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

const KEPT_UNSEEN_MS = 60_000;

const isComplete = (trip) => Boolean(trip.pickup && (trip.tripType === 'rental' ? trip.packageId : trip.drop));
const withoutTimes = ({ scheduledAt, returnAt, ...trip }) => hashKey([trip]);

const quoteQuery = (trip) => ({
  queryKey: ['quote', trip],
  queryFn: () => api.post('/quotes', trip),
  // Prices follow the hour, and must not change while they are read. The server says when they no longer hold.
  staleTime: Infinity,
  gcTime: KEPT_UNSEEN_MS,
});

/** The server's distance, route and fares for a trip. It waits until the trip has what a quote needs. */
export function useQuote(trip) {
  return useQuery({
    ...quoteQuery(trip),
    enabled: isComplete(trip),
    // The fares stay in view while a time is adjusted. They cannot be booked until `isPlaceholderData` ends.
    placeholderData: (quote, query) =>
      query && withoutTimes(query.queryKey[1]) === withoutTimes(trip) ? quote : undefined,
  });
}

export const useCityPackages = (cityId) =>
  useQuery({
    queryKey: ['rentalPackages', cityId],
    queryFn: ({ signal }) => api.get('/rental-packages', { params: { cityId }, signal }),
    enabled: Boolean(cityId),
  });
