import { hasDriver } from '../../core/bookingStates.js';
import { claimsOpenAt, opensToAllAt, warnsRiderAt } from '../../core/schedule.js';
import { wasRiderWarned } from './texts.js';

// A phase is what a booking still needs. Settled bookings have none, and so stay out of every hot index.
//   waiting    booked ahead, not yet offered to drivers
//   requested  open to bids or claims
//   driving    holds a driver
//   unpaid     completed, and owed by its rider

export const isRequested = ({ status, internal }) =>
  status === 'searching' || (status === 'confirmed' && internal.offered);

export function phaseOf(booking) {
  if (isRequested(booking)) return 'requested';
  if (booking.status === 'confirmed') return 'waiting';
  if (hasDriver(booking.status)) return 'driving';
  return booking.stillDue > 0 ? 'unpaid' : null;
}

export const requestClosesAt = (booking) => booking.searchExpiresAt ?? booking.scheduledAt;

export const hasRunOut = (booking, now) => now >= Date.parse(requestClosesAt(booking));

/** When the booking must move on by itself, in milliseconds, or null. */
export function deadlineOf(booking) {
  if (booking.status === 'searching') return Date.parse(booking.searchExpiresAt);
  if (booking.status !== 'confirmed') return null;
  const pickupAt = Date.parse(booking.scheduledAt);
  if (!booking.internal.offered) return claimsOpenAt(pickupAt);
  if (booking.internal.held) return opensToAllAt(pickupAt);
  return wasRiderWarned(booking) ? Date.parse(requestClosesAt(booking)) : warnsRiderAt(pickupAt);
}
