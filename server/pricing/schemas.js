import { CAR_CLASSES } from '../../core/carClasses.js';
import { OUTSTATION_KINDS, PACKAGE_KINDS, TRIP_TYPES } from '../../core/kinds.js';
import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';

export const carClass = t.oneOf(CAR_CLASSES);
export const tripType = t.oneOf(TRIP_TYPES);
export const outstationKind = t.oneOf(OUTSTATION_KINDS);
export const routeLine = t.described(
  t.nullable(t.listOf(t.listOf(t.number))),
  '[lat, lng] pairs along the roads; null where no road map covers the trip',
);

export const TRIP_FIELDS = {
  required: { tripType, pickup: Place },
  optional: {
    drop: Place,
    stops: t.listOf(Place, { maxItems: LIMITS.stops }),
    packageId: t.id,
    outstationKind,
    returnAt: t.instant,
    scheduledAt: t.instant,
    pricedAt: t.described(
      t.instant,
      'That of the quote shown. Its prices hold for 15 minutes; then FARE_CHANGED if they differ',
    ),
  },
};

const Point = t.object({ lat: t.number, lng: t.number });
const meterPrices = { baseFare: t.paise, perKm: t.paise, perMin: t.paise, minFare: t.paise };
const dailyPrices = { minKmPerDay: t.integer, allowancePerDay: t.paise };
const packageFields = {
  id: t.string,
  cityId: t.string,
  carClass,
  kind: t.oneOf(PACKAGE_KINDS),
  hours: t.integer,
  includedKm: t.integer,
  price: t.paise,
  extraKm: t.paise,
  extraHour: t.paise,
};

const text = t.nullable(t.string);

/** The company's public details. The control room's phone is not one. */
export const Company = t.object({
  name: text,
  address: text,
  gstin: text,
  gstPct: t.number,
  helpline: text,
  grievanceOfficer: text,
  privacyUrl: text,
  termsUrl: text,
});

export const City = t.object({
  id: t.string,
  name: t.string,
  serviceArea: t.listOf(Point),
  center: Point,
  timezone: t.string,
  utcOffset: t.string,
  policeHotline: t.string,
  active: t.boolean,
  carClasses: t.described(
    t.object(Object.fromEntries(TRIP_TYPES.map((type) => [type, t.listOf(carClass)]))),
    'The classes sold, by trip type',
  ),
  translatedNotes: t.described(
    t.listOf(t.object({ en: t.string, hi: t.string })),
    'Pickup notes that have a Hindi text',
  ),
});

export const FareRule = t.object(
  {
    cityId: t.string,
    tripType,
    carClass,
    ...meterPrices,
    driverMinFactor: t.number,
    driverMaxFactor: t.number,
  },
  dailyPrices,
);

export const RentalPackage = t.object(packageFields);

export const Promo = t.object(
  {
    code: t.string,
    title: t.string,
    terms: t.nullable(t.string),
    discountPct: t.integer,
    maxDiscount: t.paise,
    validTo: t.instant,
    cityIds: t.listOf(t.string),
  },
  { usesPerRider: t.described(t.nullable(t.integer), 'Null for no limit') },
);

export const Fare = t.object({
  carClass,
  estimate: t.paise,
  low: t.paise,
  high: t.paise,
  tariff: t.described(
    t.object({}, { ...meterPrices, ...dailyPrices, days: t.integer, ...packageFields }),
    'The meter’s prices, or the rental package. Only a return on a later day has `days` and the daily prices',
  ),
});

export const Quote = t.object({
  cityId: t.string,
  distanceM: t.integer,
  durationS: t.integer,
  routeLine,
  pricedAt: t.instant,
  earliestReturnAt: t.described(
    t.nullable(t.instant),
    'When the cab can have arrived; null unless it is a return trip',
  ),
  pickupNote: t.nullable(t.string),
  fares: t.listOf(Fare),
});
