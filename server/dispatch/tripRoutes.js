import { findBooking, listAllBookings, listLiveTrips } from '../bookings/queries.js';
import { Booking } from '../bookings/schemas.js';
import { dispatchView } from '../bookings/views.js';
import * as t from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';
import { refuse } from '../Refusal.js';
import { answerTag } from '../trips/answerTag.js';
import { REPORTED_STATUSES, reportStatus } from '../trips/reportStatus.js';
import { BookingInFull } from '../trips/schemas.js';
import { detailsOf } from '../trips/showBooking.js';
import { SOURCE_BY_ORIGIN, startWalkUpTrip } from '../trips/startWalkUpTrip.js';
import { bookingChange, paging } from './routeParts.js';

export const tripRoutes = [
  {
    call: 'GET /dispatch/bookings',
    summary: 'Bookings, newest first; with active=1, those that hold a driver',
    query: t.object({}, { active: t.wholeBetween(0, 1), ...paging }),
    answer: t.listOf(Booking),
    act: async ({ db }, { query }) =>
      (await (query.active ? listLiveTrips : listAllBookings)(db, query)).map(dispatchView),
  },
  {
    call: 'GET /dispatch/bookings/:id',
    summary: 'One booking, with its live offers and its payments',
    params: t.byId,
    answer: BookingInFull,
    async act(services, { params }) {
      const booking = (await findBooking(services.db, params)) ?? refuse('NOT_FOUND');
      return Object.assign(dispatchView(booking), await detailsOf(services, booking));
    },
  },
  {
    call: 'POST /dispatch/trips',
    summary: 'Start a trip hailed on the street, at an airport or at a counter',
    body: t.input(
      { driverId: t.id, origin: t.oneOf(Object.keys(SOURCE_BY_ORIGIN)), pickup: Place },
      { drop: Place, phone: t.typedPhone },
    ),
    answer: Booking,
    act: startWalkUpTrip,
  },
  bookingChange(
    'status',
    'Move a trip on; completed needs both meter readings',
    t.input(
      { driverId: t.id, status: t.oneOf(REPORTED_STATUSES) },
      { distanceM: t.between(0, 10_000_000), durationS: t.between(0, 90 * 24 * 3600), routeChanged: t.boolean },
    ),
    reportStatus,
  ),
  bookingChange(
    'tag',
    'Confirm that the tagger is the passenger, or undo the tag',
    t.input({ confirmed: t.boolean }),
    answerTag,
  ),
];
