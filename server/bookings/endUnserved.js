import { isoTime } from '../stamps.js';
import { deleteOffersOfBookingOrDriver } from './offerQueries.js';
import { changeBooking } from './records.js';

/** Ends a booking with no ride given, and so with nothing to pay. */
export async function endUnserved(tx, booking, { status, cancelledBy = null }, now) {
  if (booking.status === 'searching')
    await deleteOffersOfBookingOrDriver(tx, { bookingId: booking.id, driverId: null });
  return changeBooking(tx, booking, { status, cancelledBy, discount: 0, amountDue: null, endedAt: isoTime(now) });
}
