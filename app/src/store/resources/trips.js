import { canBeFollowed } from '@citycab/core/tripRules.js';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { KEPT_ON_PHONE, queryClient, refresh } from '../../lib/queryClient';
import { api } from '../../services/api';
import { defineChange } from '../changes';
import { useOnline, useSocketTried } from '../connectionStore';
import { refreshBooking, rememberBooking, rememberDetached, useBooking, useOpenBookings } from './bookings';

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
  useInfiniteQuery({
    ...pastTripsQuery,
    enabled: useSocketTried(),
    notifyOnChangeProps: [],
    refetchOnWindowFocus: false,
  });
}

/** Like useBooking, but falls back on the lists that are saved on the phone. `detached` says why it is no longer the rider's. */
export function useTrip(bookingId) {
  const query = useBooking(bookingId);
  const open = useOpenBookings().query.data;
  const data = query.data ?? findPastTrip(bookingId) ?? open?.find(({ id }) => id === bookingId);
  return { ...query, data, detached: query.error?.code === 'NOT_FOUND' ? 'unheard' : data?.detached };
}

export const useUnpaidBookings = () =>
  useQuery({
    ...KEPT_ON_PHONE,
    queryKey: ['bookings', 'unpaid'],
    queryFn: ({ signal }) => api.get('/bookings', { params: { scope: 'unpaid' }, signal }),
    enabled: useSocketTried(),
  }).data ?? [];

export const rateTrip = defineChange({
  name: 'rateTrip',
  call: ({ bookingId, ...data }) => ({ url: `/bookings/${bookingId}/rating`, data }),
  onAnswer: (_, { bookingId }) => refreshBooking(bookingId),
});

/** Takes `{qr}` or `{plate}`, and perhaps a `walletId`. */
export const tagRide = defineChange({
  name: 'tagRide',
  call: (data) => ({ url: '/tags', data }),
  onAnswer: rememberBooking,
});

export const giveUpTrip = defineChange({
  name: 'giveUpTrip',
  call: (bookingId) => ({ method: 'delete', url: `/tags/${bookingId}` }),
  onAnswer: (_, bookingId) => rememberDetached(bookingId, 'given_up'),
  onRefusal: (_, bookingId) => refreshBooking(bookingId),
});

export const reportProblem = defineChange({
  name: 'reportProblem',
  call: ({ bookingId, ...data }) => ({ url: `/bookings/${bookingId}/problems`, data }),
  onAnswer: (_, { bookingId }) => refreshBooking(bookingId),
});

const ROUTE_QUOTES = 'routeQuote';

/** What a booking would cost by another `{drop, stops}`; nothing is asked while that is null. */
export const useRouteQuote = (bookingId, route) =>
  useQuery({
    queryKey: [ROUTE_QUOTES, bookingId, route],
    queryFn: ({ signal }) => api.post(`/bookings/${bookingId}/route/quote`, route, { signal }),
    enabled: route !== null,
    gcTime: 0,
  });

export const changeRoute = defineChange({
  name: 'changeRoute',
  call: ({ bookingId, ...data }) => ({ url: `/bookings/${bookingId}/route`, data }),
  onAnswer: rememberBooking,
  onRefusal: (_, { bookingId }) => Promise.all([refresh([ROUTE_QUOTES]), refreshBooking(bookingId)]),
});

// A browser opens its share sheet only within a few seconds of the tap.
const LINK_PATIENCE_MS = 2500;

/** The `url` of the page that follows a trip, if there is one. Unless it is `wantedNow`, it comes by `fetchUrl()`. */
export function useTripLink(booking, { wantedNow }) {
  const isUseful = useOnline() && canBeFollowed(booking);
  const { data, refetch } = useQuery({
    queryKey: ['tripLink', booking.id],
    queryFn: () => api.post(`/bookings/${booking.id}/share`, {}, wantedNow ? {} : { timeout: LINK_PATIENCE_MS }),
    enabled: isUseful && wantedNow,
    staleTime: Infinity,
  });
  return {
    url: isUseful ? data?.url : null,
    fetchUrl: async () => (isUseful ? (data ?? (await refetch()).data)?.url : null),
  };
}
