import { lockBooking } from '../bookings/queries.js';
import { changeBooking, requireOwnBooking } from '../bookings/records.js';
import { refuse } from '../Refusal.js';

export const rateTrip = (_, { rider, params, body, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, params), rider);
    if (booking.status !== 'completed')
      refuse('INVALID_STATE', { message: 'A trip can be rated once it is completed.' });
    const rating = { stars: body.stars, tags: body.tags ?? [], comment: body.comment ?? '' };
    changeBooking(tx, booking, { rating });
    return { bookingId: booking.id, ...rating };
  });
