import { hasEnded } from '@citycab/core/bookingStates.js';
import { useBooking } from '../store/resources/bookings';
import { useHasPassed } from './clock';

function phaseOf({ status, driverId }, timeIsUp) {
  if (status === 'searching') return timeIsUp ? 'over' : 'open';
  return hasEnded(status) && !driverId ? 'over' : 'booked';
}

/** An instant booking and its `phase`: loading, open (for offers), booked, or over (with no driver). */
export function useSearch(bookingId) {
  const query = useBooking(bookingId);
  const booking = query.data;
  const timeIsUp = useHasPassed(booking?.searchExpiresAt);
  return { query, booking, phase: booking ? phaseOf(booking, timeIsUp) : 'loading' };
}
