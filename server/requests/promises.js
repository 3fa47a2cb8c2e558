import { opensToAllAt } from '../../core/schedule.js';
import { hasRunOut } from '../bookings/phases.js';
import { changeBooking } from '../bookings/records.js';
import { dropUnsentTexts, textRider } from '../bookings/texts.js';
import { lockDriver, requireDriver } from '../drivers/queries.js';
import { cardOf } from '../drivers/views.js';
import { refuse } from '../Refusal.js';
import { withClaimants } from './inviting.js';
import { listClaimedRidesOf, listPromisesOf } from './queries.js';

export const isPromisedByAnother = ({ reservedDriver }, driverId) =>
  reservedDriver !== null && reservedDriver.id !== driverId;

export const refusePromised = () => refuse('INVALID_STATE', { message: 'Another driver has promised this ride.' });

/** From a ride's pickup to its planned end, in milliseconds. */
function spanOf({ scheduledAt, returnAt, durationS, fares: [{ tariff }] }) {
  const from = Date.parse(scheduledAt);
  const driven = from + Math.max(durationS, (tariff.hours ?? 0) * 3600) * 1000;
  // A return trip's duration is that of both ways.
  return { from, to: returnAt ? Math.max(driven, Date.parse(returnAt) + (durationS / 2) * 1000) : driven };
}

function overlap(one, other) {
  const [a, b] = [spanOf(one), spanOf(other)];
  return a.from === b.from || (a.from < b.to && b.from < a.to);
}

/** A driver promises a ride booked ahead, and stays free until they claim it. */
export async function promiseRide(services, tx, booking, { driverId }) {
  const now = services.clock.now();
  if (booking.status !== 'confirmed' || hasRunOut(booking, now)) refuse('INVALID_STATE');
  if (isPromisedByAnother(booking, driverId)) refusePromised();
  if (booking.reservedDriver) return booking;

  // Read under the driver's lock, so that two promises made at once cannot miss each other.
  const [found, promised, claimed] = await Promise.all([
    lockDriver(tx, { id: driverId }),
    listPromisesOf(tx, { driverId }),
    listClaimedRidesOf(tx, { driverId }),
  ]);
  const driver = requireDriver(found);
  if (driver.carClass !== booking.carClass) refuse('CLASS_NOT_REQUESTED');
  if ([...promised, ...claimed].some((other) => overlap(booking, other)))
    refuse('DRIVER_UNAVAILABLE', { message: 'That driver has promised another ride at that time.' });

  return changeBooking(tx, booking, {
    reservedDriver: cardOf(driver),
    ...withClaimants(services.presence, booking, {
      reservedDriverId: driverId,
      held: now < opensToAllAt(Date.parse(booking.scheduledAt)),
      textsSent: textRider(services, tx, booking, 'ride_promised', driver),
    }),
  });
}

export function withdrawPromise({ presence }, tx, booking, { driverId }) {
  if (isPromisedByAnother(booking, driverId)) refusePromised();
  if (booking.driverId === driverId && booking.status !== 'cancelled')
    refuse('INVALID_STATE', { message: 'That driver has claimed this ride. Report it as cancelled to give it up.' });
  if (!booking.reservedDriver) return booking;
  // A warning that nobody has taken the ride still holds.
  if (booking.internal.textsSent.at(-1).startsWith('ride_promised')) dropUnsentTexts(tx, booking);
  const released = withClaimants(presence, booking, { reservedDriverId: null, held: false, invited: [] });
  return changeBooking(tx, booking, { reservedDriver: null, ...released });
}
