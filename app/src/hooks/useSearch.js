import { hasEnded } from '@citycab/core/bookingStates.js';
import { useChange } from '../store/changes';
import { useBooking } from '../store/resources/bookings';
import { acceptOffer } from '../store/resources/requests';
import { useHasPassed } from './clock';

function phaseOf({ status, driverId, autoAccept }, { timeIsUp, accept }) {
  if (status !== 'searching') return hasEnded(status) && !driverId ? 'over' : 'booked';
  if (accept.unknown) return 'unknown';
  if (!timeIsUp) return 'open';
  return accept.busy || autoAccept ? 'unknown' : 'over';
}

/**
 * An instant booking and its `phase`: loading, open (for offers), booked, over (with no driver), or unknown
 * (an offer may have been accepted, and the server has yet to say).
 */
export function useSearch(bookingId) {
  const query = useBooking(bookingId);
  const booking = query.data;
  const timeIsUp = useHasPassed(booking?.searchExpiresAt);
  const accept = useChange(acceptOffer, { subject: bookingId });
  return { query, booking, phase: booking ? phaseOf(booking, { timeIsUp, accept }) : 'loading' };
}
