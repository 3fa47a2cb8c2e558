import { findBooking } from './queries.js';
import { announceAgain, requireOwnBooking } from './records.js';
import { riderView } from './views.js';

export const findOwnBooking = async ({ db }, id, rider) => requireOwnBooking(await findBooking(db, { id }), rider);

export const reloadBooking = async (services, id, rider) =>
  riderView(announceAgain(services.bus, await findOwnBooking(services, id, rider)));
