import { isCalledOff } from '../../core/bookingStates.js';
import { lockBooking } from '../bookings/queries.js';
import { announceAgain, requireOwnBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { endUnserved } from './endUnserved.js';

export const cancelBooking = ({ clock }, { rider, params, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, params), rider);
    if (isCalledOff(booking.status)) return riderView(announceAgain(tx, booking));
    return riderView(await endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'rider' }, clock.now()));
  });
