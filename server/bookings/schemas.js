import { BOOKING_STATUSES } from '../../core/bookingStates.js';
import { FARE_LINE_KINDS } from '../../core/fares.js';
import { FARE_MODES } from '../../core/kinds.js';
import { LIMITS } from '../../core/limits.js';
import { payer, paymentMethod } from '../accounts/schemas.js';
import { driverFields } from '../drivers/schemas.js';
import {
  boolean,
  described,
  filledText,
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
  typedPhone,
} from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';
import { carClass, Fare, outstationKind, routeLine, tripType } from '../pricing/schemas.js';

export const mode = oneOf(['now', 'later']);
export const fareMode = oneOf(FARE_MODES);

export const ratingFields = { stars: integer, tags: listOf(string), comment: string };

const FareLine = object({
  kind: oneOf(FARE_LINE_KINDS),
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
  passenger: described(nullable(object({ name: string, phone: string })), 'Who rides, if not the rider'),
  passengerTexted: described(boolean, 'A text about this cab was queued for them. Limits can hold it back'),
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
  searchExpiresAt: described(nullable(instant), 'Of a ride booked ahead, only when its driver dropped out late'),
  driversAsked: integer,
  reservedDriver: described(nullable(object(driverFields)), 'Who has promised a ride booked ahead'),
  offerId: nullable(string),
  driverId: nullable(string),
  driver: nullable(object(driverFields)),
  etaMin: nullable(integer),
  paymentMethod,
  walletId: nullable(string),
  promoCode: nullable(string),
  promo: nullable(object({ code: string, discountPct: integer, maxDiscount: paise })),
  isBusiness: boolean,
  payer,
  takesQr: described(boolean, 'The cab has a payment code that can be scanned'),
  meter: nullable(object({ distanceM: integer, durationS: integer })),
  finalFare: described(nullable(paise), 'Paise, before the discount'),
  fareLines: nullable(listOf(FareLine)),
  discount: paise,
  amountDue: described(nullable(paise), 'Paise, after the discount. It stays once paid'),
  stillDue: described(paise, 'Paise owed for a completed trip; 0 once paid'),
  paymentStatus: nullable(oneOf(['unpaid', 'pending', 'paid'])),
  cancelledBy: nullable(oneOf(['rider', 'driver', 'operator'])),
  closeReason: described(nullable(string), 'Why the operator ended it'),
  rating: nullable(object(ratingFields)),
  createdAt: instant,
  assignedAt: nullable(instant),
  promisedAt: described(nullable(instant), 'When the driver is due at the pickup'),
  arrivedAt: described(nullable(instant), 'When the driver reported arriving'),
  startedAt: nullable(instant),
  leftAt: described(nullable(instant), 'When the rider said that the trip was over, ahead of its meter'),
  endedAt: nullable(instant),
};

const KEPT_CHOICES = ['paymentMethod', 'walletId', 'promoCode', 'isBusiness', 'payer', 'passenger'];

/** Left out of what dispatch is sent. */
export const riderOnlyFields = {
  autoAccept: nullable(
    object({
      maxFare: paise,
      maxEtaMin: integer,
      choices: object(Object.fromEntries(KEPT_CHOICES.map((name) => [name, bookingFields[name]]))),
    }),
  ),
  autoAcceptRefusal: described(nullable(string), 'The code of the refusal that turned auto-accept off'),
  startPin: described(nullable(string), 'The rider’s alone: they tell it to the driver, to start the trip'),
};

export const Booking = object(bookingFields, riderOnlyFields);

/** What a rider chooses as they book. */
export const choices = {
  paymentMethod,
  walletId: id,
  promoCode: text(LIMITS.promoCode),
  isBusiness: boolean,
  payer: described(payer, 'Who pays for a business trip'),
  passenger: object({ name: filledText(LIMITS.name), phone: typedPhone }),
  expectedAmountDue: described(paise, 'The amount shown to the rider; FARE_CHANGED if the server’s differs'),
};
