import { lockBooking } from '../bookings/queries.js';
import { announceAgain } from '../bookings/records.js';
import { Booking } from '../bookings/schemas.js';
import { dispatchView } from '../bookings/views.js';
import * as t from '../http/schemaTypes.js';
import { Refusal, refuse } from '../Refusal.js';

export const paging = t.paging(1000, 1000);

/** Makes a route's action from `change(services, tx, booking, body)`, which gets the booking of `:id`, locked. */
const changeForDispatch =
  (change) =>
  (services, { params, body, write }) =>
    write(async (tx) => {
      const before = (await lockBooking(tx, params)) ?? refuse('NOT_FOUND');
      const booking = await change(services, tx, before, body);
      if (booking instanceof Refusal) return booking;
      return dispatchView(booking === before ? announceAgain(tx, booking) : booking);
    });

export const bookingChange = (name, summary, body, change) => ({
  call: `POST /dispatch/bookings/:id/${name}`,
  summary,
  params: t.byId,
  body,
  answer: Booking,
  act: changeForDispatch(change),
});
