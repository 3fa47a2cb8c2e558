import { DAY_S } from './timeUnits.js';

// A tariff is a fare rule's prices {baseFare, perKm, perMin, minFare} or a rental package.
// For a return on a later day it also has {days, minKmPerDay, allowancePerDay}.
// A route or a meter reading is {distanceM, durationS}. All money is integer paise.

const FACTOR_SCALE = 10_000;

/** What a driver pays on the way, and passes on at cost. */
export const EXTRA_KINDS = ['toll', 'parking', 'permit'];

export const FARE_LINE_KINDS = [
  ...['base', 'distance', 'daily_minimum', 'time', 'minimum_fare', 'allowance', 'driver_price', 'operator_fare'],
  ...['package', 'extra_km', 'extra_hours'],
  ...EXTRA_KINDS,
];

const divideHalfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));
export const isPackage = (tariff) => tariff.includedKm !== undefined;
const line = (kind, amount, quantity = null) => ({ kind, amount, quantity });
const chargedLines = (lines) => lines.filter(({ amount }) => amount !== 0);

export const totalOf = (lines) => lines.reduce((sum, { amount }) => sum + amount, 0);

export const isExtra = ({ kind }) => EXTRA_KINDS.includes(kind);

/** The lines that add up, to the paisa, to `estimateFare`. */
export function estimateLines(tariff, route) {
  if (isPackage(tariff)) return [line('package', tariff.price)];
  const { baseFare, perKm, perMin, minFare, days = 1, minKmPerDay = 0, allowancePerDay = 0 } = tariff;
  const metres = Math.max(route.distanceM, days > 1 ? days * minKmPerDay * 1000 : 0);
  // 3000 is the common denominator of metres in a km and seconds in a minute.
  const running = divideHalfUp(3 * perKm * metres + 50 * perMin * route.durationS, 3000);
  const distance = divideHalfUp(perKm * metres, 1000);
  return chargedLines([
    line('base', baseFare),
    line(metres > route.distanceM ? 'daily_minimum' : 'distance', distance, metres),
    line('time', running - distance, route.durationS),
    line('minimum_fare', Math.max(0, minFare - baseFare - running)),
    line('allowance', (days - 1) * allowancePerDay, days - 1),
  ]);
}

export const estimateFare = (tariff, route) => totalOf(estimateLines(tariff, route));

/** The fares a driver may ask, both ends allowed. */
export function fareBand(estimate, { driverMinFactor, driverMaxFactor }) {
  const scaled = (factor) => (estimate * Math.round(factor * FACTOR_SCALE)) / FACTOR_SCALE;
  return { low: Math.ceil(scaled(driverMinFactor)), high: Math.floor(scaled(driverMaxFactor)) };
}

/** A class's entry in a quote's or a booking's `fares`, if it has one. */
export const fareOfClass = ({ fares }, carClass) => fares.find((fare) => fare.carClass === carClass);

export function discountOn(fare, promo) {
  if (!promo) return 0;
  const share = Math.floor((fare * promo.discountPct) / 100);
  return Math.min(share, promo.maxDiscount);
}

export const payableOn = (fare, promo) => fare - discountOn(fare, promo);

/** Overage counts completed kilometres and started hours. */
function rentalLines(rentalPackage, meter) {
  const km = Math.max(0, Math.floor(meter.distanceM / 1000) - rentalPackage.includedKm);
  const hours = Math.max(0, Math.ceil(meter.durationS / 3600) - rentalPackage.hours);
  return chargedLines([
    line('package', rentalPackage.price),
    line('extra_km', km * rentalPackage.extraKm, km),
    line('extra_hours', hours * rentalPackage.extraHour, hours),
  ]);
}

/** `amount` × `part` ÷ `whole`, rounded half up. In BigInt, because a product of two long-distance fares can pass 2^53. */
export const shareOf = (amount, part, whole) =>
  Number((2n * BigInt(amount) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));

/** Whether the meter shows under half of the planned distance. */
export const endedShort = (route, meter) => 2 * meter.distanceM < route.distanceM;

/** The days booked stand, unless the cab was kept for longer or the trip was given up. */
function forDaysKept(tariff, route, meter) {
  if (!tariff.days) return tariff;
  const daysBegun = Math.max(1, Math.ceil(meter.durationS / DAY_S));
  return { ...tariff, days: endedShort(route, meter) ? daysBegun : Math.max(daysBegun, tariff.days) };
}

/** The lines of a finished trip's fare, before any discount. `agreedFare` is null for a metered trip. */
export function finalFareLines({ tariff, route, agreedFare, meter, routeChanged }) {
  if (isPackage(tariff)) return rentalLines(tariff, meter);
  const metered = estimateLines(forDaysKept(tariff, route, meter), meter);
  if (agreedFare === null) return metered;

  const short = endedShort(route, meter);
  const lines = routeChanged || short ? metered : estimateLines(tariff, route);
  const scaled = shareOf(totalOf(lines), agreedFare, estimateFare(tariff, route));
  const fare = short ? Math.min(scaled, agreedFare) : scaled;
  return chargedLines([...lines, line('driver_price', fare - totalOf(lines))]);
}

/** A finished trip's amounts. Extras are lines of the fare, one for each kind, and no discount applies to them. */
export function billOf(lines, { promo, extras }) {
  const extraLines = EXTRA_KINDS.map((kind) => line(kind, totalOf((extras ?? []).filter((one) => one.kind === kind))));
  const fareLines = [...lines, ...chargedLines(extraLines)];
  const finalFare = totalOf(fareLines);
  const discount = discountOn(totalOf(lines), promo);
  return { fareLines, finalFare, discount, amountDue: finalFare - discount };
}
