import { canChangeRoute } from '../../core/tripRules.js';
import { amountsFor } from '../bookings/agreeTerms.js';
import { findOwnBooking } from '../bookings/findOwnBooking.js';
import { lockBooking } from '../bookings/queries.js';
import { changeBooking, requireOwnBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { spendAllowance } from '../db/allowances.js';
import { quoteChangedRoute } from '../pricing/quoteTrip.js';
import { refuse } from '../Refusal.js';

// Each one interrupts a driver at the wheel.
const CHANGES = { max: 20, minutes: 60 };

const requireChangeable = (booking) => (canChangeRoute(booking) ? booking : refuse('INVALID_STATE'));

/** The changes that another drop or other stops would make to the rider's booking. */
export async function quoteRoute(services, { rider, params, body }) {
  const booking = requireChangeable(await findOwnBooking(services, params.id, rider));
  const route = await quoteChangedRoute(services, booking, body);
  const amounts = route.quotedFare === null ? { amountDue: null } : amountsFor(route.quotedFare, booking.promo);
  return { ...route, ...amounts };
}

export async function changeRoute(services, call) {
  const { rider, params, body, write } = call;
  const changes = await quoteRoute(services, call);
  if ((body.expectedAmountDue ?? changes.amountDue) !== changes.amountDue) refuse('FARE_CHANGED');
  return write(async (tx) => {
    const booking = requireChangeable(requireOwnBooking(await lockBooking(tx, params), rider));
    await spendAllowance(tx, { key: `route ${booking.id}`, ...CHANGES }, services.clock.now());
    return riderView(changeBooking(tx, booking, changes));
  });
}
