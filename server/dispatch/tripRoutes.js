import { EXTRA_KINDS } from '../../core/fares.js';
import { LIMITS } from '../../core/limits.js';
import { findBooking, listAllBookings, listLiveTrips } from '../bookings/queries.js';
import { Booking } from '../bookings/schemas.js';
import { dispatchView } from '../bookings/views.js';
import * as t from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';
import { refuse } from '../Refusal.js';
import { answerTag } from '../trips/answerTag.js';
import { closeBooking } from '../trips/closeBooking.js';
import { detailsOf } from '../trips/detailsOf.js';
import { listOpenProblems, listProblems } from '../trips/problems/queries.js';
import { resolveProblem } from '../trips/problems/resolveProblem.js';
import { REPORTED_STATUSES, reportStatus } from '../trips/reportStatus.js';
import { BookingInFull, Problem, ProblemWithRider } from '../trips/schemas.js';
import { SOURCE_BY_ORIGIN, startWalkUpTrip } from '../trips/startWalkUpTrip.js';
import { bookingChange, paging } from './routeParts.js';

const MAX_EXTRA = 1_00_000_00;
const Extra = t.object({ kind: t.oneOf(EXTRA_KINDS), amount: { ...t.paise, maximum: MAX_EXTRA } });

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
      {
        pin: t.described(t.text(20), 'The rider’s start PIN, for on_trip by a driver with checksPin'),
        distanceM: t.between(0, 10_000_000),
        durationS: t.between(0, 90 * 24 * 3600),
        routeChanged: t.boolean,
        extras: t.described(t.listOf(Extra, { maxItems: 100 }), 'Paid on the way, and added after the discount'),
      },
    ),
    reportStatus,
  ),
  bookingChange(
    'tag',
    'Say whether a walk-up trip’s rider is the passenger; if not, the trip leaves their account',
    t.input({ confirmed: t.boolean }, { userId: t.described(t.id, 'The rider whom the driver was asked about') }),
    answerTag,
  ),
  bookingChange(
    'close',
    'End any booking: cancelled before on_trip, and otherwise completed at this fare',
    t.input(
      { reason: t.described(t.filledText(LIMITS.comment), 'The rider sees it') },
      { fare: t.described(t.paise, 'Paise, before any discount. Needed once the trip has begun, and may be 0') },
    ),
    closeBooking,
  ),
  {
    call: 'GET /dispatch/problems',
    summary: 'Riders’ reports, newest first; with open=1, those with no reply',
    query: t.object({}, { open: t.wholeBetween(0, 1), ...paging }),
    answer: t.listOf(ProblemWithRider),
    act: ({ db }, { query }) => (query.open ? listOpenProblems : listProblems)(db, query),
  },
  {
    call: 'POST /dispatch/problems/:id/resolve',
    summary: 'Answer a report. The rider sees the reply',
    params: t.byId,
    body: t.input({ reply: t.filledText(LIMITS.problemText) }),
    answer: Problem,
    act: resolveProblem,
  },
];
