import { BOOKING_STATUSES } from '../../core/bookingStates.js';
import { FARE_MODES } from '../../core/kinds.js';
import {
  boolean,
  described,
  instant,
  integer,
  listOf,
  nullable,
  number,
  object,
  oneOf,
  paise,
  string,
} from '../http/schemaTypes.js';
import { Payment, paymentMethod } from '../payments/schemas.js';
import { Place } from '../places/schemas.js';
import { carClass, Fare, outstationKind, routeLine, tripType } from '../pricing/schemas.js';

export const mode = oneOf(['now', 'later']);
export const fareMode = oneOf(FARE_MODES);

export const driverFields = {
  id: string,
  name: string,
  photoUrl: nullable(string),
  rating: number,
  phoneMasked: nullable(string),
  carModel: string,
  carClass,
  plate: string,
};

export const DriverOffer = object({
  id: string,
  rideRequestId: string,
  driverId: string,
  driverName: string,
  photoUrl: nullable(string),
  carModel: string,
  carClass,
  plate: string,
  driverRating: number,
  fare: paise,
  etaMin: integer,
  createdAt: instant,
  expiresAt: instant,
});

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

export const BookingInFull = object({
  ...bookingFields,
  offers: listOf(DriverOffer),
  payments: listOf(Payment),
  lastPing: nullable(object({ bookingId: string, lat: number, lng: number, heading: number, at: instant })),
  serverTime: instant,
});
