import { hasDriver } from '../../core/bookingStates.js';
import { claimsOpenAt } from '../../core/schedule.js';
import { changeBooking } from '../bookings/records.js';
import { takeDriver, withDriver } from '../offers/takeDriver.js';
import { refuse } from '../Refusal.js';

export async function claimBooking({ clock }, tx, booking, { driverId }) {
  if (booking.mode === 'later' && booking.driverId === driverId && hasDriver(booking.status)) return booking;
  const now = clock.now();
  const pickupAt = Date.parse(booking.scheduledAt);
  if (booking.status !== 'confirmed' || now < claimsOpenAt(pickupAt) || now >= pickupAt) refuse('INVALID_STATE');

  const { driver } = await takeDriver(tx, driverId, booking.id);
  if (driver.carClass !== booking.carClass) refuse('CLASS_NOT_REQUESTED');
  return changeBooking(tx, booking, withDriver(booking.internal, driver, now, booking.scheduledAt));
}
