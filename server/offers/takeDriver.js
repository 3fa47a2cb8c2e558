import { lockDriver } from '../drivers/queries.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { announceOfferEnded } from './expireOffers.js';
import { deleteOffersOfBookingOrDriver } from './queries.js';

/**
 * Locks a driver for a booking, and ends that booking's offers and the driver's offers to other riders.
 * The database refuses the write that follows if the driver already has a trip.
 */
export async function takeDriver(tx, driverId, bookingId) {
  const [driver, ended] = await Promise.all([
    lockDriver(tx, { id: driverId }),
    deleteOffersOfBookingOrDriver(tx, { bookingId, driverId }),
  ]);
  if (!driver) refuse('NOT_FOUND', { field: 'driverId' });
  for (const row of ended) if (row.booking_id !== bookingId) announceOfferEnded(tx, row, 'withdrawn');
  return { driver, endedOfferIds: ended.map(({ id }) => id) };
}

/** The changes that put a driver on a booking. */
export function withDriver(
  internal,
  { id, name, photoUrl, rating, phoneMasked, carModel, carClass, plate, merchantId },
  now,
) {
  return {
    status: 'driver_assigned',
    driverId: id,
    driver: { id, name, photoUrl, rating, phoneMasked, carModel, carClass, plate },
    assignedAt: isoTime(now),
    internal: { ...internal, merchantId },
  };
}
