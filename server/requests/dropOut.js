import { reopenedUntil } from '../../core/schedule.js';
import { changeBooking } from '../bookings/records.js';
import { dropUnsentTexts } from '../bookings/texts.js';
import { isoTime } from '../stamps.js';
import { endUnserved } from './endUnserved.js';
import { withClaimants } from './inviting.js';

const NO_DRIVER = { driverId: null, driver: null, assignedAt: null, promisedAt: null, arrivedAt: null, startPin: null };

/** A booking's driver cancels. An instant ride ends; one booked ahead looks for another driver. */
export function dropOut({ clock, presence }, tx, booking) {
  const now = clock.now();
  if (booking.mode === 'now') return endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'driver' }, now);
  const pickupAt = Date.parse(booking.scheduledAt);
  const closesAt = reopenedUntil(pickupAt, now);
  dropUnsentTexts(tx, booking);
  return changeBooking(tx, booking, {
    status: 'confirmed',
    ...NO_DRIVER,
    searchExpiresAt: closesAt > pickupAt ? isoTime(closesAt) : null,
    ...withClaimants(presence, booking, { offered: true, merchantId: null }),
  });
}
