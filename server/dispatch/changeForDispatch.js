import { lockBooking } from '../bookings/queries.js';
import { announceAgain } from '../bookings/records.js';
import { dispatchView } from '../bookings/views.js';
import { refuse } from '../Refusal.js';

/** Makes a route's action from `change(services, tx, booking, body)`, which gets the booking of `:id`, locked. */
export const changeForDispatch =
  (change) =>
  (services, { params, body, write }) =>
    write(async (tx) => {
      const before = (await lockBooking(tx, params)) ?? refuse('NOT_FOUND');
      const booking = await change(services, tx, before, body);
      return dispatchView(booking === before ? announceAgain(tx, booking) : booking);
    });
