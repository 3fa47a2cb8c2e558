import { randomInt } from 'node:crypto';
import { changeBooking } from '../bookings/records.js';
import { textPassenger } from '../bookings/texts.js';
import { lockDriver, requireDriver } from '../drivers/queries.js';
import { cardOf } from '../drivers/views.js';
import { isoTime } from '../stamps.js';
import { announceOfferEnded } from './expireOffers.js';
import { deleteOffersOfBookingOrDriver } from './queries.js';

/** Ends a driver's offers, and those of the booking that they are given. Resolves to the ids of them all. */
export async function withdrawOffersOf(tx, driverId, bookingId) {
  const ended = await deleteOffersOfBookingOrDriver(tx, { bookingId, driverId });
  for (const row of ended) if (row.booking_id !== bookingId) announceOfferEnded(tx, row, 'withdrawn');
  return ended.map(({ id }) => id);
}

/** Locks a driver for a booking. The database refuses the write that follows if the driver already has a trip. */
export async function takeDriver(tx, driverId, bookingId) {
  const [driver, endedOfferIds] = await Promise.all([
    lockDriver(tx, { id: driverId }),
    withdrawOffersOf(tx, driverId, bookingId),
  ]);
  return { driver: requireDriver(driver), endedOfferIds };
}

/** The changes that put a driver on a booking. */
export const withDriver = (internal, driver, now) => ({
  status: 'driver_assigned',
  driverId: driver.id,
  driver: cardOf(driver),
  assignedAt: isoTime(now),
  internal: { ...internal, merchantId: driver.merchantId },
});

const newPin = () => String(randomInt(10_000)).padStart(4, '0');

/** Sends a driver who has been taken to a booking's pickup, on `terms` that have its `internal` and `promisedAt`. */
export async function sendDriver(services, tx, booking, driver, terms) {
  const changes = Object.assign(terms, withDriver(terms.internal, driver, services.clock.now()));
  changes.startPin = driver.checksPin ? newPin() : null;
  if (changes.passenger ?? booking.passenger)
    changes.internal.textsSent = await textPassenger(services, tx, { ...booking, ...changes });
  return changeBooking(tx, booking, changes);
}
