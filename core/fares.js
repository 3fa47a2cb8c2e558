// A tariff is a fare rule's prices {baseFare, perKm, perMin, minFare} or a rental package.
// A route or a meter reading is {distanceM, durationS}. All money is integer paise.

const FACTOR_SCALE = 10_000;

const divideHalfUp = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor));
const isPackage = (tariff) => tariff.includedKm !== undefined;
const line = (kind, amount, quantity = null) => ({ kind, amount, quantity });
const chargedLines = (lines) => lines.filter(({ amount }) => amount !== 0);

export const totalOf = (lines) => lines.reduce((sum, { amount }) => sum + amount, 0);

// 3000 is the common denominator of metres in a km and seconds in a minute.
const runningFare = ({ baseFare, perKm, perMin }, { distanceM, durationS }) =>
  baseFare + divideHalfUp(3 * perKm * distanceM + 50 * perMin * durationS, 3000);

export function estimateFare(tariff, route) {
  return isPackage(tariff) ? tariff.price : Math.max(tariff.minFare, runningFare(tariff, route));
}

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

/** The lines that add up, to the paisa, to `estimateFare`. */
export function estimateLines(tariff, route) {
  if (isPackage(tariff)) return [line('package', tariff.price)];
  const running = runningFare(tariff, route);
  const distance = divideHalfUp(tariff.perKm * route.distanceM, 1000);
  return chargedLines([
    line('base', tariff.baseFare),
    line('distance', distance, route.distanceM),
    line('time', running - tariff.baseFare - distance, route.durationS),
    line('minimum_fare', estimateFare(tariff, route) - running),
  ]);
}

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

/** The lines of a finished trip's fare, before any discount. `agreedFare` is null for a metered trip. */
export function finalFareLines({ tariff, route, agreedFare, meter, routeChanged }) {
  if (isPackage(tariff)) return rentalLines(tariff, meter);
  if (agreedFare === null) return estimateLines(tariff, meter);

  const lines = estimateLines(tariff, routeChanged ? meter : route);
  const estimate = BigInt(estimateFare(tariff, route));
  // BigInt, because the product of two long-distance fares can pass 2^53.
  const fare = Number((2n * BigInt(totalOf(lines)) * BigInt(agreedFare) + estimate) / (2n * estimate));
  return chargedLines([...lines, line('driver_price', fare - totalOf(lines))]);
}
