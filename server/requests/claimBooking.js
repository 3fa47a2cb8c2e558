import { hasDriver } from '../../core/bookingStates.js';
import { claimsOpenAt, opensToAllAt } from '../../core/schedule.js';
import { hasRunOut } from '../bookings/phases.js';
import { textRider } from '../bookings/texts.js';
import { sendDriver, takeDriver } from '../offers/takeDriver.js';
import { refuse } from '../Refusal.js';
import { isPromisedByAnother, refusePromised } from './promises.js';

export async function claimBooking(services, tx, booking, { driverId }) {
  if (booking.mode === 'later' && booking.driverId === driverId && hasDriver(booking.status)) return booking;
  const now = services.clock.now();
  const pickupAt = Date.parse(booking.scheduledAt);
  if (booking.status !== 'confirmed' || now < claimsOpenAt(pickupAt) || hasRunOut(booking, now))
    refuse('INVALID_STATE');
  if (isPromisedByAnother(booking, driverId) && now < opensToAllAt(pickupAt)) refusePromised();

  const { driver } = await takeDriver(tx, driverId, booking.id);
  if (driver.carClass !== booking.carClass) refuse('CLASS_NOT_REQUESTED');
  const internal = { ...booking.internal, textsSent: textRider(services, tx, booking, 'driver_on_way', driver) };
  return sendDriver(services, tx, booking, driver, { internal, promisedAt: booking.scheduledAt });
}
