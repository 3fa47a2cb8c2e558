import { changeBooking } from '../bookings/records.js';
import { dropUnsentTexts } from '../bookings/texts.js';
import { deleteOffersOfBookingOrDriver } from '../offers/queries.js';
import { isoTime } from '../stamps.js';

/** Ends a booking with no ride given, and so with nothing to pay. `ending` has its status, and who ended it. */
export async function endUnserved(tx, booking, ending, now) {
  if (booking.status === 'searching')
    await deleteOffersOfBookingOrDriver(tx, { bookingId: booking.id, driverId: null });
  dropUnsentTexts(tx, booking);
  return changeBooking(tx, booking, { ...ending, discount: 0, amountDue: null, endedAt: isoTime(now) });
}
