import { hasEnded } from '@citycab/core/bookingStates.js';
import { useChange } from '../store/changes';
import { startAutoAccept } from '../store/resources/autoAccept';
import { useBooking } from '../store/resources/bookings';
import { acceptOffer } from '../store/resources/requests';
import { useHasPassed } from './clock';

function phaseOf({ status, driverId }, { timeIsUp, accept, mayBook }) {
  if (status !== 'searching') return hasEnded(status) && !driverId ? 'over' : 'booked';
  if (accept.unknown) return 'unknown';
  if (!timeIsUp) return 'open';
  return mayBook ? 'unknown' : 'over';
}

/**
 * An instant booking and its `phase`: loading, open (for offers), booked, over (with no driver), or unknown
 * (an offer may have been accepted, and the server has yet to say). It `mayBook` a cab with no further tap.
 */
export function useSearch(bookingId) {
  const query = useBooking(bookingId);
  const booking = query.data;
  const timeIsUp = useHasPassed(booking?.searchExpiresAt);
  const accept = useChange(acceptOffer, { subject: bookingId });
  const start = useChange(startAutoAccept, { subject: bookingId });
  const mayBook = accept.busy || start.busy || Boolean(booking?.autoAccept);
  return { query, booking, mayBook, phase: booking ? phaseOf(booking, { timeIsUp, accept, mayBook }) : 'loading' };
}
