import { randomInt } from 'node:crypto';
import { lockDriver } from '../drivers/queries.js';
import { cardOf } from '../drivers/views.js';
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
  if (!driver || driver.removedAt) refuse('NOT_FOUND', { field: 'driverId' });
  for (const row of ended) if (row.booking_id !== bookingId) announceOfferEnded(tx, row, 'withdrawn');
  return { driver, endedOfferIds: ended.map(({ id }) => id) };
}

const newPin = () => String(randomInt(10_000)).padStart(4, '0');

/** The changes that put a driver on a booking. One who is not yet with the rider is due at `promisedAt`. */
export const withDriver = (internal, driver, now, promisedAt = null) => ({
  status: 'driver_assigned',
  driverId: driver.id,
  driver: cardOf(driver),
  assignedAt: isoTime(now),
  promisedAt,
  startPin: promisedAt && driver.checksPin ? newPin() : null,
  internal: { ...internal, merchantId: driver.merchantId },
});
