import { formatMoney } from '../../core/money.js';
import { announceOfferEnded } from '../bookings/expireOffers.js';
import { findBidContext, storeOffer } from '../bookings/offerQueries.js';
import { fareOfClass } from '../pricing/quoteTrip.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { lockDriver } from './queries.js';

function checkBand(fare, { carClass, low, high }) {
  if (fare >= low && fare <= high) return;
  const message = `The fare for this ${carClass} must be from ${formatMoney(low)} to ${formatMoney(high)}.`;
  refuse('FARE_OUT_OF_BAND', { field: 'fare', message });
}

// The booking is not locked, so bids never queue behind one another. One that crosses the search's end is
// never shown or accepted, and expires like any other.
export const placeOffer = ({ clock, settings }, { body, write }) =>
  write(async (tx) => {
    const { rideRequestId: bookingId, driverId, fare, etaMin } = body;
    const [driver, { booking, isBusy, earlierId }] = await Promise.all([
      lockDriver(tx, { id: driverId }),
      findBidContext(tx, { bookingId, driverId }),
    ]);
    if (!booking) refuse('NOT_FOUND', { field: 'rideRequestId' });
    if (!driver) refuse('NOT_FOUND', { field: 'driverId' });
    const now = clock.now();
    const searchEnd = Date.parse(booking.searchExpiresAt);
    if (booking.status !== 'searching' || now >= searchEnd) refuse('INVALID_STATE');
    if (isBusy) refuse('DRIVER_UNAVAILABLE');
    checkBand(fare, fareOfClass(booking, driver.carClass) ?? refuse('CLASS_NOT_REQUESTED'));

    const { userId } = booking;
    const expiresAt = Math.min(now + settings.offerTtlS * 1000, searchEnd);
    const offer = {
      id: newId(),
      rideRequestId: bookingId,
      driverId,
      driverName: driver.name,
      photoUrl: driver.photoUrl,
      carModel: driver.carModel,
      carClass: driver.carClass,
      plate: driver.plate,
      driverRating: driver.rating,
      fare,
      etaMin,
      createdAt: isoTime(now),
      expiresAt: isoTime(expiresAt),
    };
    storeOffer(tx, { id: offer.id, bookingId, driverId, userId, expiresAt, data: JSON.stringify(offer) });
    if (earlierId)
      announceOfferEnded(
        tx,
        { id: earlierId, booking_id: bookingId, driver_id: driverId, user_id: userId },
        'replaced',
      );
    tx.publish('offer', { userId, offer });
    return offer;
  });
