import { canGiveUp } from '../../core/tripRules.js';
import { lockBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { refuse } from '../Refusal.js';
import { detachRider } from './detachRider.js';

export const giveUpTrip = (_, { rider, params, write }) =>
  write(async (tx) => {
    const trip = requireOwnBooking(await lockBooking(tx, { id: params.bookingId }), rider);
    if (trip.tagConfirmed) refuse('INVALID_STATE', { message: 'The driver has confirmed that this ride is yours.' });
    if (!canGiveUp(trip)) refuse('INVALID_STATE', { message: 'A trip that you booked or paid for stays yours.' });
    detachRider(tx, trip, 'given_up');
    return {};
  });
