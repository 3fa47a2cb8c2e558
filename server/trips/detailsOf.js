import { hasDriver } from '../../core/bookingStates.js';
import { listLiveOffers } from '../offers/queries.js';
import { listPayments } from '../payments/queries.js';
import { isoTime } from '../stamps.js';
import { listProblemsOfBooking } from './problems/queries.js';

/** What one booking shows beyond its own record. */
export async function detailsOf({ db, clock, presence }, booking) {
  const now = clock.now();
  const { id: bookingId, userId } = booking;
  const isFollowed = hasDriver(booking.status) && !booking.placesHidden;
  return {
    offers: booking.status === 'searching' ? await listLiveOffers(db, { bookingId, now }) : [],
    payments: booking.status === 'completed' ? await listPayments(db, { bookingId }) : [],
    problems: booking.status === 'searching' ? [] : await listProblemsOfBooking(db, { bookingId, userId }),
    lastPing: isFollowed ? presence.lastPing(booking.driverId, bookingId) : null,
    serverTime: isoTime(now),
  };
}
