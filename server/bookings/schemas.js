import { BOOKING_STATUSES } from '../../core/bookingStates.js';
import { FARE_MODES } from '../../core/kinds.js';
import { LIMITS } from '../../core/limits.js';
import { paymentMethod } from '../accounts/schemas.js';
import { driverFields } from '../drivers/schemas.js';
import {
  boolean,
  described,
  id,
  instant,
  integer,
  listOf,
  nullable,
  object,
  oneOf,
  paise,
  string,
  text,
} from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';
import { carClass, Fare, outstationKind, routeLine, tripType } from '../pricing/schemas.js';

export const mode = oneOf(['now', 'later']);
export const fareMode = oneOf(FARE_MODES);

export const ratingFields = { stars: integer, tags: listOf(string), comment: string };

const FareLine = object({
  kind: oneOf(['base', 'distance', 'time', 'minimum_fare', 'driver_price', 'package', 'extra_km', 'extra_hours']),
  amount: integer,
  quantity: described(nullable(integer), 'Metres, seconds, extra km or extra hours'),
});

export const bookingFields = {
  id: string,
  version: described(integer, 'Grows with each change. Drop a copy that is not newer than yours'),
  userId: nullable(string),
  rider: nullable(object({ name: nullable(string), phone: string })),
  cityId: string,
  tripType,
  mode,
  status: oneOf(BOOKING_STATUSES),
  source: oneOf(['app', 'tagged_airport', 'tagged_street', 'counter']),
  carClass: nullable(carClass),
  carClasses: listOf(carClass),
  pickup: nullable(Place),
  drop: nullable(Place),
  stops: listOf(Place),
  taggedBy: nullable(oneOf(['plate', 'qr'])),
  tagConfirmed: boolean,
  placesHidden: described(boolean, 'Tagged by plate and not yet confirmed by the driver'),
  pickupNote: nullable(string),
  routeLine,
  distanceM: nullable(integer),
  durationS: nullable(integer),
  packageId: nullable(string),
  outstationKind: nullable(outstationKind),
  returnAt: nullable(instant),
  scheduledAt: nullable(instant),
  fareMode,
  fares: described(listOf(Fare), 'The classes asked for; once booked, only that one'),
  quotedFare: nullable(paise),
  estimateLow: nullable(paise),
  estimateHigh: nullable(paise),
  searchExpiresAt: nullable(instant),
  driversAsked: integer,
  offerId: nullable(string),
  driverId: nullable(string),
  driver: nullable(object(driverFields)),
  etaMin: nullable(integer),
  paymentMethod,
  walletId: nullable(string),
  promoCode: nullable(string),
  promo: nullable(object({ code: string, discountPct: integer, maxDiscount: paise })),
  isBusiness: boolean,
  meter: nullable(object({ distanceM: integer, durationS: integer })),
  finalFare: described(nullable(paise), 'Paise, before the discount'),
  fareLines: nullable(listOf(FareLine)),
  discount: paise,
  amountDue: described(nullable(paise), 'Paise, after the discount. It stays once paid'),
  stillDue: described(paise, 'Paise owed for a completed trip; 0 once paid'),
  paymentStatus: nullable(oneOf(['unpaid', 'pending', 'paid'])),
  cancelledBy: nullable(oneOf(['rider', 'driver'])),
  rating: nullable(object(ratingFields)),
  createdAt: instant,
  assignedAt: nullable(instant),
  startedAt: nullable(instant),
  endedAt: nullable(instant),
};

export const Booking = object(bookingFields);

/** What a rider chooses as they book. */
export const choices = {
  paymentMethod,
  walletId: id,
  promoCode: text(LIMITS.promoCode),
  isBusiness: boolean,
  expectedAmountDue: described(paise, 'The amount shown to the rider; FARE_CHANGED if the server’s differs'),
};
