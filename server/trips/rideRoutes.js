import { LIMITS } from '../../core/limits.js';
import { canBeFollowed } from '../../core/tripRules.js';
import { reloadBooking } from '../bookings/findOwnBooking.js';
import { lockBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { Booking, bookingFields, choices } from '../bookings/schemas.js';
import { tripLink } from '../bookings/tripLink.js';
import * as t from '../http/schemaTypes.js';
import { TRIP_FIELDS } from '../pricing/schemas.js';
import { refuse } from '../Refusal.js';
import { changeRoute, quoteRoute } from './changeRoute.js';
import { giveUpTrip } from './giveUpTrip.js';
import { findProblem } from './problems/queries.js';
import { reportProblem } from './problems/reportProblem.js';
import { Problem, problemKind } from './schemas.js';
import { tagRide } from './tagRide.js';

const { drop, stops } = TRIP_FIELDS.optional;
const { quotedFare, amountDue, estimateLow, estimateHigh, distanceM, durationS } = bookingFields;

/** What a rider does during a ride, or about one. */
export const rideRoutes = [
  {
    call: 'POST /tags',
    summary: 'Bind a cab’s current trip to this account and a wallet, by its plate or its sticker',
    body: t.input({}, { plate: t.text(40), qr: { ...t.text(1000), pattern: '^[^\\u0000]*$' }, walletId: t.id }),
    answer: Booking,
    act: tagRide,
    reload: reloadBooking,
  },
  {
    call: 'DELETE /tags/:bookingId',
    summary: 'Give up a street, airport or counter trip, unless its driver has confirmed this rider',
    params: t.object({ bookingId: t.id }),
    answer: t.nothing,
    act: giveUpTrip,
  },
  {
    call: 'POST /bookings/:id/route/quote',
    summary: 'What the trip would cost with this drop and these stops',
    params: t.byId,
    body: t.input({}, { drop, stops }),
    answer: t.object({ quotedFare, amountDue, estimateLow, estimateHigh, distanceM, durationS }),
    act: quoteRoute,
  },
  {
    call: 'POST /bookings/:id/route',
    summary: 'Replace the trip’s drop and stops, at the quoted fare',
    params: t.byId,
    body: t.input({}, { drop, stops, expectedAmountDue: choices.expectedAmountDue }),
    answer: Booking,
    act: changeRoute,
    reload: reloadBooking,
  },
  {
    call: 'POST /bookings/:id/share',
    summary: 'A link that follows the trip without sign-in, until it ends',
    params: t.byId,
    body: t.nothing,
    answer: t.object({ url: t.described(t.nullable(t.string), 'Null if the server has no PUBLIC_URL') }),
    // Asking again gives the same link.
    takesKey: false,
    act: (services, { rider, params, write }) =>
      write(async (tx) => {
        const booking = requireOwnBooking(await lockBooking(tx, params), rider);
        return canBeFollowed(booking) ? { url: await tripLink(services, tx, booking) } : refuse('INVALID_STATE');
      }),
  },
  {
    call: 'POST /bookings/:id/problems',
    summary: 'Report a problem to the operator. trip_over also frees a rider whose cab has been silent for 15 minutes',
    params: t.byId,
    body: t.input({ kind: problemKind }, { text: t.text(LIMITS.problemText) }),
    answer: Problem,
    act: reportProblem,
    reload: ({ db }, id) => findProblem(db, { id }),
  },
].map((route) => ({ ...route, door: 'rider' }));
