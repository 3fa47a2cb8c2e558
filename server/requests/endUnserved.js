import { changeBooking } from '../bookings/records.js';
import { deleteOffersOfBookingOrDriver } from '../offers/queries.js';
import { isoTime } from '../stamps.js';

/** Ends a booking with no ride given, and so with nothing to pay. */
export async function endUnserved(tx, booking, { status, cancelledBy = null }, now) {
  if (booking.status === 'searching')
    await deleteOffersOfBookingOrDriver(tx, { bookingId: booking.id, driverId: null });
  return changeBooking(tx, booking, { status, cancelledBy, discount: 0, amountDue: null, endedAt: isoTime(now) });
}
