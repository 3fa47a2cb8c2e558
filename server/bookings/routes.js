import { CAR_CLASSES } from '../../core/carClasses.js';
import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { paymentMethod } from '../payments/schemas.js';
import { carClass, TRIP_FIELDS } from '../pricing/schemas.js';
import { acceptOffer } from './acceptOffer.js';
import { cancelBooking } from './cancelBooking.js';
import { createBooking } from './createBooking.js';
import { findBooking, RIDER_LISTS } from './queries.js';
import { rateTrip } from './rateTrip.js';
import { announceAgain, requireOwnBooking } from './records.js';
import { Booking, BookingInFull, fareMode, mode, ratingFields } from './schemas.js';
import { detailsOf } from './showBooking.js';
import { tagRide } from './tagRide.js';
import { riderView } from './views.js';

const choices = {
  paymentMethod,
  walletId: t.id,
  promoCode: t.text(LIMITS.promoCode),
  isBusiness: t.boolean,
  expectedAmountDue: t.described(t.paise, 'The amount shown to the rider; FARE_CHANGED if the server’s differs'),
};

const findOwnBooking = async ({ db }, id, rider) => requireOwnBooking(await findBooking(db, { id }), rider);
const reloadBooking = async (services, id, rider) =>
  riderView(announceAgain(services.bus, await findOwnBooking(services, id, rider)));

export const bookingRoutes = [
  {
    call: 'POST /bookings',
    door: 'rider',
    summary: 'Start a search (now, with carClasses) or book ahead (later, with carClass, scheduledAt and fareMode)',
    body: t.input(
      { ...TRIP_FIELDS.required, mode },
      {
        ...TRIP_FIELDS.optional,
        carClasses: t.listOf(carClass, { minItems: 1, maxItems: CAR_CLASSES.length }),
        carClass,
        fareMode,
        expectedFare: t.described(t.paise, 'The estimate shown to the rider; FARE_CHANGED if the server’s differs'),
        ...choices,
      },
    ),
    answer: Booking,
    act: createBooking,
    reload: reloadBooking,
  },
  {
    call: 'GET /bookings',
    door: 'rider',
    summary: 'The rider’s bookings, newest first',
    query: t.object({}, { scope: { ...t.oneOf(Object.keys(RIDER_LISTS)), default: 'all' }, ...t.paging(20, 200) }),
    answer: t.listOf(Booking),
    act: async ({ db }, { rider, query }) =>
      (await RIDER_LISTS[query.scope](db, { ...query, userId: rider.id })).map(riderView),
  },
  {
    call: 'GET /bookings/:id',
    door: 'rider',
    summary: 'One booking, with its live offers and its payments',
    params: t.byId,
    answer: BookingInFull,
    async act(services, { rider, params }) {
      const booking = await findOwnBooking(services, params.id, rider);
      return Object.assign(riderView(booking), await detailsOf(services, booking));
    },
  },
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
    call: 'POST /bookings/:id/cancel',
    door: 'rider',
    summary: 'Cancel a booking whose trip has not started',
    params: t.byId,
    body: t.nothing,
    answer: Booking,
    act: cancelBooking,
    reload: reloadBooking,
  },
  {
    call: 'POST /bookings/:id/rating',
    door: 'rider',
    summary: 'Rate a completed trip, or change its rating',
    params: t.byId,
    body: t.input(
      { stars: t.wholeBetween(1, 5) },
      {
        tags: t.listOf(t.filledText(LIMITS.ratingTag), { maxItems: LIMITS.ratingTags }),
        comment: t.text(LIMITS.comment),
      },
    ),
    answer: t.object({ bookingId: t.string, ...ratingFields }),
    act: rateTrip,
  },
  {
    call: 'POST /tags',
    door: 'rider',
    summary: 'Bind a cab’s current trip to this account, by its plate or its sticker',
    body: t.input({}, { plate: t.text(40), qr: { ...t.text(1000), pattern: '^[^\\u0000]*$' } }),
    answer: Booking,
    act: tagRide,
    reload: reloadBooking,
  },
];
