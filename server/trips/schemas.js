import { PROBLEM_KINDS } from '../../core/kinds.js';
import { bookingFields, riderOnlyFields } from '../bookings/schemas.js';
import { instant, listOf, nullable, number, object, oneOf, string } from '../http/schemaTypes.js';
import { DriverOffer } from '../offers/schemas.js';
import { Payment } from '../payments/schemas.js';

export const problemKind = oneOf(PROBLEM_KINDS);

const problemFields = {
  id: string,
  bookingId: string,
  userId: string,
  kind: problemKind,
  text: string,
  createdAt: instant,
  reply: nullable(string),
  resolvedAt: nullable(instant),
};
export const Problem = object(problemFields);
export const ProblemWithRider = object({ ...problemFields, rider: bookingFields.rider });

export const BookingInFull = object(
  {
    ...bookingFields,
    offers: listOf(DriverOffer),
    payments: listOf(Payment),
    problems: listOf(Problem),
    lastPing: nullable(
      object({ bookingId: string, lat: number, lng: number, heading: number, at: instant }, { driverId: string }),
    ),
    serverTime: instant,
  },
  riderOnlyFields,
);
