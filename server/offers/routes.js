import { reloadBooking } from '../bookings/findOwnBooking.js';
import { Booking, choices } from '../bookings/schemas.js';
import * as t from '../http/schemaTypes.js';
import { acceptOffer } from './acceptOffer.js';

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
];
