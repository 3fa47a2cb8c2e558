import { LIMITS } from '../../core/limits.js';
import { findBooking, listAllBookings, listLiveTrips, listRequests } from '../bookings/queries.js';
import { Booking, BookingInFull, DriverOffer } from '../bookings/schemas.js';
import { detailsOf } from '../bookings/showBooking.js';
import { dispatchView, requestView } from '../bookings/views.js';
import * as t from '../http/schemaTypes.js';
import { Payment } from '../payments/schemas.js';
import { settleByOperator } from '../payments/settleByOperator.js';
import { Place } from '../places/schemas.js';
import { carClass } from '../pricing/schemas.js';
import { refuse } from '../Refusal.js';
import { answerTag } from './answerTag.js';
import { changeForDispatch } from './changeForDispatch.js';
import { claimBooking } from './claimBooking.js';
import { recordLocations } from './recordLocations.js';
import { REPORTED_STATUSES, reportStatus } from './reportStatus.js';
import { saveDriver } from './saveDriver.js';
import { Driver, RideRequest } from './schemas.js';
import { SOURCE_BY_ORIGIN, startWalkUpTrip } from './startWalkUpTrip.js';

const MAX_PINGS = 1000;
const paging = t.paging(1000, 1000);

const Ping = t.input(
  { driverId: t.id, lat: t.latitude, lng: t.longitude },
  { heading: t.between(-360, 360), at: t.instant },
);

const bookingChange = (name, summary, body, change) => ({
  call: `POST /dispatch/bookings/:id/${name}`,
  summary,
  params: t.byId,
  body,
  answer: Booking,
  act: changeForDispatch(change),
});

export const dispatchRoutes = [
  {
    call: 'PUT /dispatch/drivers/:id',
    summary: 'Add or change a driver and their cab',
    params: t.byId,
    body: t.input(
      {
        name: t.filledText(LIMITS.name),
        rating: t.between(1, 5),
        carModel: t.filledText(80),
        carClass,
        plate: t.text(40),
      },
      {
        photoUrl: t.text(2000),
        phoneMasked: t.described(t.text(40), 'The number that riders call. Never the driver’s own'),
        merchantId: t.described(t.text(255), 'The UPI address of the cab’s payment code'),
      },
    ),
    answer: Driver,
    act: saveDriver,
  },
  {
    call: 'POST /dispatch/locations',
    summary: 'Report where drivers are',
    body: t.input({ pings: t.listOf(Ping, { maxItems: MAX_PINGS }) }),
    answer: t.object({ unknownDriverIds: t.listOf(t.string) }),
    act: recordLocations,
  },
  {
    call: 'GET /dispatch/requests',
    summary: 'Requests open to bids or claims, newest first',
    query: t.object({}, paging),
    answer: t.listOf(RideRequest),
    act: async ({ db, presence }, { query }) =>
      (await listRequests(db, query)).map((booking) => requestView(booking, presence)),
  },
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
    call: 'POST /dispatch/offers',
    summary: 'Bid on a search, replacing this driver’s earlier offer',
    body: t.input({ rideRequestId: t.id, driverId: t.id, fare: t.paise, etaMin: t.wholeBetween(0, 24 * 60) }),
    answer: DriverOffer,
    act: ({ placeBid }, { body }) => placeBid(body),
  },
  bookingChange('claim', 'Take a scheduled booking at its agreed fare', t.input({ driverId: t.id }), claimBooking),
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
  {
    call: 'POST /dispatch/payments/:id',
    summary: 'Settle a pending payment, or mark cash that was never handed over as failed',
    params: t.byId,
    body: t.input({ status: t.oneOf(['success', 'failed']) }),
    answer: Payment,
    act: settleByOperator,
  },
].map((route) => ({ ...route, door: 'dispatch' }));
