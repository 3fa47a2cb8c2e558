import { hasEnded } from '@citycab/core/bookingStates.js';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { KEPT_ON_PHONE, queryClient, refresh } from '../../lib/queryClient';
import { api } from '../../services/api';
import { defineChange } from '../changes';
import { onBookingChange, refreshBooking, rememberBooking, useBooking, useOpenBookings } from './bookings';

const PAGE_SIZE = 20;
const PAGES_KEPT = 3;

// A road route is most of a booking's size, and no list or detail draws it.
const withoutRouteLine = ({ routeLine, ...booking }) => booking;

const pastTripsQuery = {
  ...KEPT_ON_PHONE,
  queryKey: ['bookings', 'past'],
  async queryFn({ pageParam, signal }) {
    const page = await api.get('/bookings', { params: { scope: 'past', limit: PAGE_SIZE, before: pageParam }, signal });
    return page.map(rememberBooking).map(withoutRouteLine);
  },
  initialPageParam: null,
  getNextPageParam: (page) => (page.length < PAGE_SIZE ? null : page.at(-1).id),
};

const held = () => queryClient.getQueryData(pastTripsQuery.queryKey);

const findPastTrip = (bookingId) =>
  held()
    ?.pages.flat()
    .find(({ id }) => id === bookingId);

/** Every page held is saved on the phone and fetched again at each refresh, so only the newest are kept. */
function forgetOlderTrips() {
  const { pages = [], pageParams } = held() ?? {};
  if (pages.length <= PAGES_KEPT) return;
  queryClient.setQueryData(pastTripsQuery.queryKey, {
    pages: pages.slice(0, PAGES_KEPT),
    pageParams: pageParams.slice(0, PAGES_KEPT),
  });
}

/** Ended `trips`, newest first, and their `query`. While there are more, `older` is `{show, busy}`. */
export function usePastTrips() {
  useEffect(() => forgetOlderTrips, []);
  const query = useInfiniteQuery(pastTripsQuery);
  const { data, hasNextPage, isError, isFetching, isFetchingNextPage, fetchNextPage } = query;
  const pages = data?.pages ?? [];
  const [pagesWanted, setPagesWanted] = useState(0);
  const isOwed = hasNextPage && !isError && pages.length < pagesWanted;

  // A refresh takes the place of a page's fetch, so the page is asked for again after it.
  useEffect(() => {
    if (isOwed && !isFetching) fetchNextPage({ cancelRefetch: false });
  }, [isOwed, isFetching, fetchNextPage]);

  function show() {
    setPagesWanted(pages.length + 1);
    fetchNextPage({ cancelRefetch: false });
  }

  return { query, trips: pages.flat(), older: hasNextPage && { show, busy: isOwed || isFetchingNextPage } };
}

/** Saves past trips on the phone at the start and as each one ends, so that Trips works offline if never opened. */
export function useKeepPastTrips() {
  useEffect(() => {
    queryClient.prefetchInfiniteQuery(pastTripsQuery);
    return onBookingChange((booking, previous) => {
      if (previous && hasEnded(booking.status)) refresh(pastTripsQuery.queryKey, 'all');
    });
  }, []);
}

/** Like useBooking, but falls back on the lists that are saved on the phone. */
export function useTrip(bookingId) {
  const query = useBooking(bookingId);
  const open = useOpenBookings().query.data;
  return { ...query, data: query.data ?? findPastTrip(bookingId) ?? open?.find(({ id }) => id === bookingId) };
}

export const useUnpaidBookings = () =>
  useQuery({
    ...KEPT_ON_PHONE,
    queryKey: ['bookings', 'unpaid'],
    queryFn: ({ signal }) => api.get('/bookings', { params: { scope: 'unpaid' }, signal }),
  }).data ?? [];

export const rateTrip = defineChange({
  name: 'rateTrip',
  call: ({ bookingId, ...data }) => ({ url: `/bookings/${bookingId}/rating`, data }),
  onAnswer: (_, { bookingId }) => refreshBooking(bookingId),
});

/** Takes `{qr}` or `{plate}`. */
export const tagRide = defineChange({
  name: 'tagRide',
  call: (data) => ({ url: '/tags', data }),
  onAnswer: rememberBooking,
});
