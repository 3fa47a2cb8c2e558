import { isDeepStrictEqual } from 'node:util';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { daysTouched } from '../../core/cityClock.js';
import { estimateFare, fareBand, fareOfClass, shareOf } from '../../core/fares.js';
import { metresBetween } from '../../core/geo.js';
import { MINUTE_MS } from '../../core/timeUnits.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { checkPlaces } from './checkTrip.js';

const QUOTE_HOLDS_MS = 15 * MINUTE_MS;
// Servers that share a database never agree on the time exactly.
const CLOCK_DRIFT_MS = MINUTE_MS;
const NO_ROUTE = { distanceM: 0, durationS: 0, routeLine: null };

/** A trip's whole route, and the seconds of its way out alone. */
async function routeOf(geography, city, { tripType, pickup, stops, drop, outstationKind }, startsAt) {
  const points = drop ? [pickup, ...stops, drop] : [pickup, ...stops];
  const options = { city, intercity: tripType === 'outstation', startsAt };
  const out = points.length === 1 ? NO_ROUTE : await geography.route(points, options);
  const back = outstationKind === 'return' ? await geography.route([drop, pickup], options) : NO_ROUTE;
  return {
    route: { ...out, distanceM: out.distanceM + back.distanceM, durationS: out.durationS + back.durationS },
    outwardS: out.durationS,
  };
}

function meteredFares({ fareRules }, city, { tripType }, route, days) {
  return fareRules
    .filter((rule) => rule.cityId === city.id && rule.tripType === tripType)
    .map((rule) => {
      const { carClass, baseFare, perKm, perMin, minFare, minKmPerDay, allowancePerDay } = rule;
      const tariff = { baseFare, perKm, perMin, minFare, ...(days > 1 && { days, minKmPerDay, allowancePerDay }) };
      const estimate = estimateFare(tariff, route);
      return { carClass, estimate, ...fareBand(estimate, rule), tariff };
    });
}

/** Each class is priced by its own package of the chosen kind and hours. */
function rentalFares({ rentalPackages }, city, { packageId }) {
  const sold = rentalPackages.filter(({ cityId }) => cityId === city.id);
  const chosen = sold.find(({ id }) => id === packageId) ?? refuse('PACKAGE_UNAVAILABLE', { field: 'packageId' });
  return sold
    .filter(({ id, carClass, kind, hours }) =>
      carClass === chosen.carClass ? id === chosen.id : kind === chosen.kind && hours === chosen.hours,
    )
    .map((tariff) => ({
      carClass: tariff.carClass,
      estimate: tariff.price,
      low: tariff.price,
      high: tariff.price,
      tariff,
    }));
}

function pickupNoteAt(city, pickup) {
  const distanceTo = (point) => metresBetween(point, pickup);
  const [nearest] = city.pickupPoints
    .filter((point) => distanceTo(point) <= point.radiusM)
    .sort((a, b) => distanceTo(a) - distanceTo(b));
  return nearest?.note ?? city.pickupNotes[pickup.kind] ?? null;
}

function refuseEarlyReturn(city, earliestReturnAt) {
  const style = { timeZone: city.timezone, dateStyle: 'medium', timeStyle: 'short' };
  const time = new Date(earliestReturnAt).toLocaleString('en-IN', style);
  const message = `The cab cannot have arrived by then. The earliest return is ${time}.`;
  refuse('RETURN_TOO_EARLY', { field: 'returnAt', earliestReturnAt, message });
}

async function quoteAsOf(pricedAt, { operator, geography }, city, trip) {
  const startsAt = trip.scheduledAt ? Date.parse(trip.scheduledAt) : pricedAt;
  const { route, outwardS } = await routeOf(geography, city, trip, startsAt);
  const days = trip.returnAt ? daysTouched(city, startsAt, Date.parse(trip.returnAt)) : 1;
  const fares =
    trip.tripType === 'rental' ? rentalFares(operator, city, trip) : meteredFares(operator, city, trip, route, days);
  const arrivesAt = Math.ceil((startsAt + outwardS * 1000) / MINUTE_MS) * MINUTE_MS;
  return {
    cityId: city.id,
    ...route,
    pricedAt: isoTime(pricedAt),
    earliestReturnAt: trip.outstationKind === 'return' ? isoTime(arrivesAt) : null,
    pickupNote: pickupNoteAt(city, trip.pickup),
    fares: CAR_CLASSES.flatMap((carClass) => fareOfClass({ fares }, carClass) ?? []),
  };
}

/** With the `pricedAt` of an earlier quote, it gives that quote's prices while they hold, and never others unannounced. */
export async function quoteTrip(services, city, trip) {
  const now = services.clock.now();
  const shownAt = trip.pricedAt ? Date.parse(trip.pricedAt) : now;
  const holds = shownAt >= now - QUOTE_HOLDS_MS && shownAt <= now + CLOCK_DRIFT_MS;
  const quote = await quoteAsOf(holds ? shownAt : now, services, city, trip);
  if (trip.returnAt && Date.parse(trip.returnAt) < Date.parse(quote.earliestReturnAt)) {
    refuseEarlyReturn(city, quote.earliestReturnAt);
  }
  if (!holds && !isDeepStrictEqual((await quoteAsOf(shownAt, services, city, trip)).fares, quote.fares)) {
    refuse('FARE_CHANGED');
  }
  return quote;
}

/** A quote's fares for those of `carClasses` that it prices. It must price one. */
export function faresOfClasses(quote, carClasses, tripType) {
  const fares = quote.fares.filter(({ carClass }) => carClasses.includes(carClass));
  if (fares.length > 0) return fares;
  return tripType === 'rental'
    ? refuse('PACKAGE_UNAVAILABLE', { field: 'packageId' })
    : refuse('CLASS_UNAVAILABLE', { field: 'carClass' });
}

/**
 * A booking's route and prices once it goes to another drop or by other stops. Its own tariff and band apply,
 * and an agreed fare stays the same share of the estimate.
 */
export async function quoteChangedRoute({ operator, geography }, booking, { drop, stops }) {
  const city = operator.cities.find(({ id }) => id === booking.cityId) ?? refuse('NOT_SERVICED');
  const trip = { ...booking, drop: drop ?? null, stops: stops ?? [] };
  checkPlaces(city, trip);
  // The hour that was priced, so that only the change of route changes the fare.
  const startsAt = Date.parse(booking.scheduledAt ?? booking.createdAt);
  const { route, outwardS } = await routeOf(geography, city, trip, startsAt);
  if (booking.returnAt && Date.parse(booking.returnAt) < startsAt + outwardS * 1000) {
    refuse('RETURN_TOO_EARLY', { field: 'drop', message: 'The cab cannot get there before the time of your return.' });
  }
  const [fare] = booking.fares;
  const estimate = estimateFare(fare.tariff, route);
  const rescaled = (amount) => (amount === null ? null : shareOf(amount, estimate, fare.estimate));
  return {
    drop: trip.drop,
    stops: trip.stops,
    ...route,
    fares: [{ ...fare, estimate, low: rescaled(fare.low), high: rescaled(fare.high) }],
    quotedFare: rescaled(booking.quotedFare),
    estimateLow: rescaled(booking.estimateLow),
    estimateHigh: rescaled(booking.estimateHigh),
  };
}
