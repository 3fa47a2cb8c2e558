import { Booking } from '../bookings/schemas.js';
import { dispatchView, requestView } from '../bookings/views.js';
import * as t from '../http/schemaTypes.js';
import { DriverOffer } from '../offers/schemas.js';
import { claimBooking } from '../requests/claimBooking.js';
import { promiseRide, withdrawPromise } from '../requests/promises.js';
import { listRequests, listRidesAhead } from '../requests/queries.js';
import { RideRequest } from '../requests/schemas.js';
import { bookingChange, paging } from './routeParts.js';

const byDriver = t.input({ driverId: t.id });

export const requestRoutes = [
  {
    call: 'GET /dispatch/requests',
    summary: 'Requests open to bids or claims, newest first',
    query: t.object({}, paging),
    answer: t.listOf(RideRequest),
    act: async ({ db, presence }, { query }) =>
      (await listRequests(db, query)).map((booking) => requestView(booking, presence)),
  },
  {
    call: 'POST /dispatch/offers',
    summary: 'Bid on a search, replacing this driver’s earlier offer',
    body: t.input({ rideRequestId: t.id, driverId: t.id, fare: t.paise, etaMin: t.wholeBetween(0, 24 * 60) }),
    answer: DriverOffer,
    act: ({ placeBid }, { body }) => placeBid(body),
  },
  bookingChange('claim', 'Take a scheduled booking at its agreed fare', byDriver, claimBooking),
  {
    call: 'GET /dispatch/upcoming',
    summary: 'Rides booked ahead that no driver has claimed yet, soonest first',
    query: t.object({}, paging),
    answer: t.listOf(Booking),
    act: async ({ db }, { query }) => (await listRidesAhead(db, query)).map(dispatchView),
  },
  bookingChange(
    'reserve',
    'Promise a ride booked ahead, and have the first ten minutes to claim it',
    byDriver,
    promiseRide,
  ),
  {
    ...bookingChange('reserve', 'Take back a promise', byDriver, withdrawPromise),
    call: 'DELETE /dispatch/bookings/:id/reserve',
  },
];
