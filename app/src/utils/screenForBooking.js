import { hasDriver } from '@citycab/core/bookingStates.js';

function screenName({ status, leftAt, paymentStatus }) {
  if (status === 'searching') return 'Offers';
  if (hasDriver(status) && !leftAt) return 'Tracking';
  return status === 'completed' && paymentStatus !== 'paid' ? 'Payment' : 'TripDetail';
}

/** The arguments of `navigation.navigate` that open a booking where it now stands. */
export const screenForBooking = (booking) => [screenName(booking), { bookingId: booking.id }];
