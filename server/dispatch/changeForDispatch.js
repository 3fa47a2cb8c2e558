import { lockBooking } from '../bookings/queries.js';
import { dispatchView } from '../bookings/views.js';
import { refuse } from '../Refusal.js';

/** Makes a route's action from `change(services, tx, booking, body)`, which gets the booking of `:id`, locked. */
export const changeForDispatch =
  (change) =>
  (services, { params, body, write }) =>
    write(async (tx) =>
      dispatchView(await change(services, tx, (await lockBooking(tx, params)) ?? refuse('NOT_FOUND'), body)),
    );
