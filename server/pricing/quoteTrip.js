import { CAR_CLASSES } from '../../core/carClasses.js';
import { estimateFare, fareBand, fareOfClass, shareOf } from '../../core/fares.js';
import { metresBetween } from '../../core/geo.js';
import { refuse } from '../Refusal.js';
import { checkPlaces } from './checkTrip.js';

const NO_ROUTE = { distanceM: 0, durationS: 0, routeLine: null };

async function routeOf(geography, city, { tripType, pickup, stops, drop, outstationKind }) {
  const points = drop ? [pickup, ...stops, drop] : [pickup, ...stops];
  if (points.length === 1) return NO_ROUTE;
  const options = { city, intercity: tripType === 'outstation' };
  const out = await geography.route(points, options);
  if (outstationKind !== 'return') return out;
  const back = await geography.route([drop, pickup], options);
  return { ...out, distanceM: out.distanceM + back.distanceM, durationS: out.durationS + back.durationS };
}

function meteredFares({ fareRules }, city, { tripType }, route) {
  return fareRules
    .filter((rule) => rule.cityId === city.id && rule.tripType === tripType)
    .map((rule) => {
      const { carClass, baseFare, perKm, perMin, minFare } = rule;
      const tariff = { baseFare, perKm, perMin, minFare };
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

export async function quoteTrip({ operator, geography }, city, trip) {
  const route = await routeOf(geography, city, trip);
  const fares =
    trip.tripType === 'rental' ? rentalFares(operator, city, trip) : meteredFares(operator, city, trip, route);
  return {
    cityId: city.id,
    distanceM: route.distanceM,
    durationS: route.durationS,
    routeLine: route.routeLine,
    pickupNote: pickupNoteAt(city, trip.pickup),
    fares: CAR_CLASSES.flatMap((carClass) => fareOfClass({ fares }, carClass) ?? []),
  };
}

/**
 * A booking's route and prices once it goes to another drop or by other stops. Its own tariff and band apply,
 * and an agreed fare stays the same share of the estimate.
 */
export async function quoteChangedRoute({ operator, geography }, booking, { drop, stops }) {
  const city = operator.cities.find(({ id }) => id === booking.cityId) ?? refuse('NOT_SERVICED');
  const trip = { ...booking, drop: drop ?? null, stops: stops ?? [] };
  checkPlaces(city, trip);
  const route = await routeOf(geography, city, trip);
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
