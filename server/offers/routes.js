import { reloadBooking } from '../bookings/findOwnBooking.js';
import { Booking, choices } from '../bookings/schemas.js';
import * as t from '../http/schemaTypes.js';
import { acceptOffer } from './acceptOffer.js';
import { startAutoAccept, stopAutoAccept } from './autoAccept.js';

// The amount is not known until an offer is chosen.
const { expectedAmountDue, ...standingChoices } = choices;

export const offerRoutes = [
  {
    call: 'POST /bookings/:id/accept',
    door: 'rider',
    summary: 'Accept a live offer',
    params: t.byId,
    body: t.input({ offerId: t.id }, choices),
    answer: Booking,
    act: acceptOffer,
    reload: reloadBooking,
  },
  {
    call: 'POST /bookings/:id/auto-accept',
    door: 'rider',
    summary: 'Have the server accept the cheapest live offer within both limits, once the search is 10 s old',
    params: t.byId,
    body: t.input(
      { maxFare: t.described(t.paise, 'Paise, before any discount'), maxEtaMin: t.wholeBetween(0, 24 * 60) },
      standingChoices,
    ),
    answer: Booking,
    act: startAutoAccept,
    reload: reloadBooking,
  },
  {
    call: 'DELETE /bookings/:id/auto-accept',
    door: 'rider',
    summary: 'Turn auto-accept off. If it has just booked, the answer has the driver',
    params: t.byId,
    answer: Booking,
    act: stopAutoAccept,
  },
];
