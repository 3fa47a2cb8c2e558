import { isLive } from '@citycab/core/bookingStates.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { watchBooking } from '../services/realtime';
import { serverNow } from '../services/serverClock';
import { bookingQuery } from '../store/bookingCache';
import { useConnectionStore } from '../store/connectionStore';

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
    refetchInterval: (query) => nextCheck(query, deaf ? WITHOUT_SOCKET_MS : SAFETY_INTERVAL_MS),
  });
}
