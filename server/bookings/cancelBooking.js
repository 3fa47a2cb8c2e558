import { endUnserved } from './endUnserved.js';
import { lockBooking } from './queries.js';
import { announceAgain, requireOwnBooking } from './records.js';
import { riderView } from './views.js';

export const cancelBooking = ({ clock }, { rider, params, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, params), rider);
    if (booking.status === 'cancelled' || booking.status === 'no_driver') return riderView(announceAgain(tx, booking));
    return riderView(await endUnserved(tx, booking, { status: 'cancelled', cancelledBy: 'rider' }, clock.now()));
  });
