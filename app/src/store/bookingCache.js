import { hasEnded } from '@citycab/core/bookingStates.js';
import { LIMITS } from '@citycab/core/limits.js';
import { KEPT_ON_PHONE, queryClient } from '../lib/queryClient';
import { api } from '../services/api';
import { knownOffers, reconcileOffers } from './offersStore';
import { rememberPing } from './pingStore';

const OPEN_KEY = ['bookings', 'open'];
// Room for rides that are live beside the most that can be booked ahead.
const MOST_OPEN = LIMITS.upcomingRides + 10;

const keyOf = (bookingId) => ['booking', bookingId];
const knownOpen = () => queryClient.getQueryData(OPEN_KEY) ?? [];
const listeners = new Set();

/** Calls `listener(booking, previous)` for each newer version heard of. Returns how to stop. */
export function onBookingChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function refreshBookingLists() {
  const lists = { queryKey: ['bookings'] };
  // A list's first fetch is never restarted, and its answer may predate what we are after.
  const isFirstFetch = queryClient.isFetching({ ...lists, predicate: ({ state }) => state.data === undefined }) > 0;
  await queryClient.invalidateQueries(lists);
  if (isFirstFetch) await queryClient.invalidateQueries(lists);
}

function withBooking(open, booking) {
  if (hasEnded(booking.status)) return open.filter(({ id }) => id !== booking.id);
  if (!open.some(({ id }) => id === booking.id)) return [booking, ...open];
  return open.map((other) => (other.id === booking.id ? booking : other));
}

const listedAs = (booking) => `${booking.status} ${booking.paymentStatus} ${booking.rating?.stars}`;

function absorb(incoming) {
  const previous = queryClient.getQueryData(keyOf(incoming.id));
  if (previous && previous.version > incoming.version) return previous;

  // Only the single booking's call has `payments`, so they are carried over.
  const booking = queryClient.setQueryData(keyOf(incoming.id), { ...previous, ...incoming });
  if (previous?.version === booking.version) return booking;

  queryClient.setQueryData(OPEN_KEY, (open) => open && withBooking(open, booking));
  if (previous && listedAs(previous) !== listedAs(booking)) refreshBookingLists();
  for (const listener of listeners) listener(booking, previous);
  return booking;
}

/** Takes in a Booking from any source, unless a newer version is known. Returns the newest. */
export function rememberBooking({ offers, lastPing, serverTime, ...booking }) {
  if (lastPing) rememberPing(lastPing);
  return absorb(booking);
}

/** Whether a booking's own call has answered. Lists and events leave out its offers and payments. */
export const wasFetchedWhole = (booking) => booking.payments !== undefined;

/** A search that has just begun is whole as it stands: it has no offers or payments to wait for. */
export const rememberNewSearch = (booking) => rememberBooking({ ...booking, payments: [] });

export const bookingQuery = (bookingId) => ({
  queryKey: keyOf(bookingId),
  // The list is kept on the phone, so a live ride can be shown after a restart with no network.
  initialData: () => knownOpen().find(({ id }) => id === bookingId),
  initialDataUpdatedAt: 0,
  async queryFn() {
    const knownBeforeAsking = knownOffers(bookingId);
    const answer = await api.get(`/bookings/${bookingId}`);
    if (answer.status === 'searching') reconcileOffers(bookingId, answer.offers, knownBeforeAsking);
    return rememberBooking(answer);
  },
});

/** Asks the server again, even if it is being asked now: that answer may predate what we are after. */
export async function refreshBooking(bookingId) {
  await queryClient.cancelQueries({ queryKey: keyOf(bookingId) }, { revert: false, silent: true });
  await queryClient.prefetchQuery(bookingQuery(bookingId));
}

export const openBookingsQuery = {
  ...KEPT_ON_PHONE,
  queryKey: OPEN_KEY,
  async queryFn() {
    const knownBefore = new Set(knownOpen().map(({ id }) => id));
    const answer = await api.get('/bookings', { params: { scope: 'open', limit: MOST_OPEN } });
    const unlisted = knownOpen().filter(({ id }) => !answer.some((listed) => listed.id === id));
    const madeMeanwhile = unlisted.filter(({ id }) => !knownBefore.has(id));
    // The others have ended unheard of.
    for (const { id } of unlisted) if (knownBefore.has(id)) refreshBooking(id);
    return [...madeMeanwhile, ...answer.map(rememberBooking)].filter(({ status }) => !hasEnded(status));
  },
};

/** A `booking:status` event. It carries no payments, so a finished trip is also fetched. */
export function hearBooking(booking) {
  rememberBooking(booking);
  if (booking.status === 'completed') {
    refreshBooking(booking.id);
    refreshBookingLists();
  }
}
