import { hasDriver, isLive } from '@citycab/core/bookingStates.js';
import { LIMITS } from '@citycab/core/limits.js';
import { isOver } from '@citycab/core/tripRules.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { KEPT_ON_PHONE, queryClient, refresh } from '../../lib/queryClient';
import { api } from '../../services/api';
import { watchBooking, watchForSilence } from '../../services/realtime';
import { serverNow } from '../../services/serverClock';
import { defineChange } from '../changes';
import { useConnectionStore } from '../connectionStore';
import { useDraftStore } from '../draftStore';
import { knownOffers, reconcileOffers } from '../offersStore';
import { followDriver, rememberPing } from '../pingStore';

const OPEN_KEY = ['bookings', 'open'];
// Room for rides that are live beside the most that can be booked ahead.
const MOST_OPEN = LIMITS.upcomingRides + 10;

// The lists of trips that have ended. The open list is kept current from events alone.
const ENDED_LISTS = [
  ['bookings', 'past'],
  ['bookings', 'unpaid'],
];

const keyOf = (bookingId) => ['booking', bookingId];
const knownOpen = () => queryClient.getQueryData(OPEN_KEY) ?? [];
const listedOpen = (bookingId) => knownOpen().find(({ id }) => id === bookingId);
const listeners = new Set();

/** Calls `listener(booking, previous)` for each newer version heard of. Returns how to stop. */
export function onBookingChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const refreshBookingLists = () => refresh(['bookings']);
export const refreshOpenBookings = () => refresh(OPEN_KEY);

function withBooking(open, booking) {
  if (isOver(booking)) return open.filter(({ id }) => id !== booking.id);
  if (!open.some(({ id }) => id === booking.id)) return [booking, ...open];
  return open.map((other) => (other.id === booking.id ? booking : other));
}

const isOnTrip = ({ status }) => status === 'on_trip';
const listedAs = (booking) =>
  `${booking.status} ${booking.paymentStatus} ${booking.rating?.stars} ${booking.leftAt} ${booking.tagConfirmed}`;

function absorb(incoming) {
  const previous = queryClient.getQueryData(keyOf(incoming.id)) ?? listedOpen(incoming.id);
  if (previous && previous.version > incoming.version) return previous;

  // Only the single booking's call has `payments`, so they are carried over.
  const booking = queryClient.setQueryData(keyOf(incoming.id), { ...previous, detached: null, ...incoming });
  followDriver(booking.id, booking.driverId);
  if (previous?.version === booking.version) return booking;

  queryClient.setQueryData(OPEN_KEY, (open) => open && withBooking(open, booking));
  if (previous && isOver(booking) && listedAs(previous) !== listedAs(booking)) {
    for (const key of ENDED_LISTS) refresh(key);
  }
  // Only the booking's own call says where a new driver's cab is.
  if (previous && !hasDriver(previous.status) && hasDriver(booking.status)) refreshBooking(booking.id);
  for (const listener of listeners) listener(booking, previous);
  return booking;
}

/** Takes in a Booking from any source, unless a newer version is known. Returns the newest. */
export function rememberBooking({ offers, lastPing, serverTime, ...booking }) {
  const newest = absorb(booking);
  if (lastPing) rememberPing(lastPing);
  return newest;
}

/** A walk-up trip has left the account. Returns what the server's event for that would have brought, if it was known. */
export function rememberDetached(bookingId, detached) {
  const known = queryClient.getQueryData(keyOf(bookingId));
  if (!known || known.source === 'app') return undefined;
  if (known.detached) return known;
  const ending = { status: 'cancelled', detached, paymentStatus: null, stillDue: 0 };
  return absorb({ ...known, ...ending, version: known.version + 1 });
}

/** Whether a booking's own call has answered. Lists and events leave out its offers and payments. */
export const wasFetchedWhole = (booking) => booking.payments !== undefined;

/** A search that has just begun is whole as it stands: it has no offers or payments to wait for. */
export const rememberNewSearch = (booking) => rememberBooking({ ...booking, payments: [] });

const bookingQuery = (bookingId) => ({
  queryKey: keyOf(bookingId),
  // The list is kept on the phone, so a live ride can be shown after a restart with no network.
  initialData: () => listedOpen(bookingId),
  initialDataUpdatedAt: 0,
  async queryFn() {
    const knownBeforeAsking = knownOffers(bookingId);
    const answer = await api.get(`/bookings/${bookingId}`).catch((error) => {
      return (error.code === 'NOT_FOUND' && rememberDetached(bookingId, 'unheard')) || Promise.reject(error);
    });
    if (answer.status === 'searching') reconcileOffers(bookingId, answer.offers, knownBeforeAsking);
    return rememberBooking(answer);
  },
});

export async function refreshBooking(bookingId) {
  await refresh(keyOf(bookingId), 'none');
  await queryClient.prefetchQuery(bookingQuery(bookingId));
}

const openBookingsQuery = {
  ...KEPT_ON_PHONE,
  queryKey: OPEN_KEY,
  async queryFn() {
    const knownBefore = new Set(knownOpen().map(({ id }) => id));
    const answer = await api.get('/bookings', { params: { scope: 'open', limit: MOST_OPEN } });
    const unlisted = knownOpen().filter(({ id }) => !answer.some((listed) => listed.id === id));
    const madeMeanwhile = unlisted.filter(({ id }) => !knownBefore.has(id));
    // The others have ended unheard of.
    for (const booking of unlisted.filter(({ id }) => knownBefore.has(id))) {
      // Kept, so that the answer is seen as a change once this list no longer holds the booking.
      queryClient.setQueryData(keyOf(booking.id), (known) => known ?? booking);
      refreshBooking(booking.id);
    }
    return [...madeMeanwhile, ...answer.map(rememberBooking)].filter((booking) => !isOver(booking));
  },
};

/** A `booking:status` event. It carries no payments, so a finished trip is also fetched. */
export function hearBooking(booking) {
  rememberBooking(booking);
  if (booking.status === 'completed') refreshBooking(booking.id);
}

const SAFETY_INTERVAL_MS = 15_000;
const WITHOUT_SOCKET_MS = 3000;
const PAST_DEADLINE_MS = 1000;

// The socket carries every change, but an event can be lost with a server.
function nextCheck({ state: { data: booking, error } }, intervalMs) {
  if (!booking || error?.status === 404) return false;
  const untilDeadline = booking.status === 'searching' ? Date.parse(booking.searchExpiresAt) - serverNow() : Infinity;
  if (untilDeadline < intervalMs) return Math.max(0, untilDeadline) + PAST_DEADLINE_MS;
  return isLive(booking.status) || booking.paymentStatus === 'pending' ? intervalMs : false;
}

/** The query of one booking, kept current while the component is mounted. */
export function useBooking(bookingId) {
  useEffect(() => (bookingId ? watchBooking(bookingId) : undefined), [bookingId]);
  // Some networks let calls through and block sockets.
  const deaf = useConnectionStore(({ online, socketConnected }) => online && !socketConnected);
  return useQuery({
    ...bookingQuery(bookingId),
    enabled: Boolean(bookingId),
    // Joining its room fetches a booking, and events keep it current from then on.
    refetchOnMount: ({ state }) => deaf || !wasFetchedWhole(state.data),
    refetchInterval: (query) => nextCheck(query, deaf ? WITHOUT_SOCKET_MS : SAFETY_INTERVAL_MS),
  });
}

/** `liveRides` are happening now, and `live` is the foremost of them. `upcoming` are booked for later, soonest first. */
export function useOpenBookings() {
  const query = useQuery({ ...openBookingsQuery, refetchOnMount: false });
  const { data } = query;
  const groups = useMemo(() => {
    const open = data ?? [];
    const liveRides = open.filter(({ status }) => isLive(status)).sort((a, b) => isOnTrip(b) - isOnTrip(a));
    return {
      liveRides,
      live: liveRides[0] ?? null,
      upcoming: open
        .filter(({ status }) => !isLive(status))
        .sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt)),
    };
  }, [data]);
  return { ...groups, query };
}

/** Mounted once: fetches the open list at the start, and watches the link closely while a ride depends on it. */
export function useKeepOpenBookings() {
  const query = useQuery(openBookingsQuery);
  const hasLiveRide = query.data?.some(({ status }) => isLive(status));
  useEffect(() => (hasLiveRide ? watchForSilence() : undefined), [hasLiveRide]);
  return query;
}

export const cancelBooking = defineChange({
  name: 'cancelBooking',
  call: (bookingId) => ({ url: `/bookings/${bookingId}/cancel` }),
  onAnswer(booking) {
    rememberBooking(booking);
    if (useDraftStore.getState().bookingId === booking.id) useDraftStore.getState().giveUp();
  },
  onRefusal: (_, bookingId) => refreshBooking(bookingId),
});
