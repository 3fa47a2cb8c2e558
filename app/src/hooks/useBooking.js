import { isLive } from '@citycab/core/bookingStates.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { watchBooking } from '../services/realtime';
import { serverNow } from '../services/serverClock';
import { bookingQuery } from '../store/bookingCache';

const SAFETY_INTERVAL_MS = 15_000;
const PAST_DEADLINE_MS = 1000;

// The socket carries every change, but an event can be lost with a server.
function nextCheck({ state: { data: booking, error } }) {
  if (!booking || error?.status === 404) return false;
  const untilDeadline = booking.status === 'searching' ? Date.parse(booking.searchExpiresAt) - serverNow() : Infinity;
  if (untilDeadline < SAFETY_INTERVAL_MS) return Math.max(0, untilDeadline) + PAST_DEADLINE_MS;
  return isLive(booking.status) || booking.paymentStatus === 'pending' ? SAFETY_INTERVAL_MS : false;
}

/** The query of one booking, kept current while the component is mounted. */
export function useBooking(bookingId) {
  useEffect(() => (bookingId ? watchBooking(bookingId) : undefined), [bookingId]);
  return useQuery({ ...bookingQuery(bookingId), enabled: Boolean(bookingId), refetchInterval: nextCheck });
}
