import { LIMITS } from '../../core/limits.js';
import { findOwnBooking } from '../bookings/findOwnBooking.js';
import { RIDER_LISTS } from '../bookings/queries.js';
import { Booking, ratingFields } from '../bookings/schemas.js';
import { riderView } from '../bookings/views.js';
import * as t from '../http/schemaTypes.js';
import { detailsOf } from './detailsOf.js';
import { rateTrip } from './rateTrip.js';
import { rideRoutes } from './rideRoutes.js';
import { BookingInFull } from './schemas.js';

export const tripRoutes = [
  {
    call: 'GET /bookings',
    door: 'rider',
    summary: 'The rider’s bookings, latest first: by start, else pickup time, else when booked',
    query: t.object({}, { scope: { ...t.oneOf(Object.keys(RIDER_LISTS)), default: 'all' }, ...t.paging(20, 200) }),
    answer: t.listOf(Booking),
    act: async ({ db }, { rider, query }) =>
      (await RIDER_LISTS[query.scope](db, { ...query, userId: rider.id })).map(riderView),
  },
  {
    call: 'GET /bookings/:id',
    door: 'rider',
    summary: 'One booking, with its live offers, its payments and the rider’s reports',
    params: t.byId,
    answer: BookingInFull,
    async act(services, { rider, params }) {
      const booking = await findOwnBooking(services, params.id, rider);
      return Object.assign(riderView(booking), await detailsOf(services, booking));
    },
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
  ...rideRoutes,
];
