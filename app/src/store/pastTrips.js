import { KEPT_ON_PHONE, queryClient } from '../lib/queryClient';
import { api } from '../services/api';
import { rememberBooking } from './bookingCache';

const PAGE_SIZE = 20;
const PAGES_KEPT = 3;

// A road route is most of a booking's size, and no list or detail draws it.
const withoutRouteLine = ({ routeLine, ...booking }) => booking;

export const pastTripsQuery = {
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

export const findPastTrip = (bookingId) =>
  held()
    ?.pages.flat()
    .find(({ id }) => id === bookingId);

/** Every page held is saved on the phone and fetched again at each refresh, so only the newest are kept. */
export function forgetOlderTrips() {
  const { pages = [], pageParams } = held() ?? {};
  if (pages.length <= PAGES_KEPT) return;
  queryClient.setQueryData(pastTripsQuery.queryKey, {
    pages: pages.slice(0, PAGES_KEPT),
    pageParams: pageParams.slice(0, PAGES_KEPT),
  });
}
