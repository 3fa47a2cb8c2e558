import { daysTouched } from '../../core/cityClock.js';
import { cityAt, encloses, metresBetween } from '../../core/geo.js';
import { canSchedule } from '../../core/schedule.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { islandAt, landOf } from './landOf.js';

const SAME_PLACE_M = 10;
const FURTHEST_M = 3_000_000;
const MOST_DAYS_AWAY = 90;

const inUtc = (instant) => (instant ? isoTime(Date.parse(instant)) : null);

export const servingCity = ({ cities }, pickup) =>
  cityAt(cities, pickup) ?? refuse('NOT_SERVICED', { field: 'pickup' });

export const isInside = (city, place) => encloses(city.serviceArea, place);

/** A trip with every field present, and none left over from another trip type. */
export function tripFrom({
  tripType,
  pickup,
  drop,
  stops,
  packageId,
  outstationKind,
  returnAt,
  scheduledAt,
  pricedAt,
}) {
  const kind = tripType === 'outstation' ? (outstationKind ?? refuseMissing('outstationKind')) : null;
  return {
    tripType,
    pickup,
    drop: drop ?? null,
    stops: stops ?? [],
    packageId: tripType === 'rental' ? (packageId ?? refuseMissing('packageId')) : null,
    outstationKind: kind,
    returnAt: kind === 'return' ? inUtc(returnAt) : null,
    scheduledAt: inUtc(scheduledAt),
    pricedAt: inUtc(pricedAt),
  };
}

const STOP_MESSAGES = {
  TOO_FAR: 'is too far to reach by cab.',
  NO_ROAD: 'cannot be reached by road.',
  USE_OUTSTATION: 'is outside the city. Remove it, or book an Outstation trip.',
};

/** Refuses the drop if it `isWrong`, and otherwise the first such stop, by its index and name. */
function refuseAny({ drop, stops }, code, isWrong) {
  if (drop && isWrong(drop)) refuse(code, { field: 'drop' });
  const stop = stops.findIndex(isWrong);
  if (stop >= 0)
    refuse(code, { field: 'stops', stop, message: `Stop ${stop + 1}, ${stops[stop].label}, ${STOP_MESSAGES[code]}` });
}

export function checkPlaces(city, trip) {
  const { tripType, pickup, drop, stops } = trip;
  if (tripType !== 'rental' && !drop) refuseMissing('drop');
  const visited = drop ? [...stops, drop] : stops;
  if (tripType === 'outstation') refuseAny(trip, 'TOO_FAR', (place) => metresBetween(pickup, place) > FURTHEST_M);
  if (islandAt(pickup)) refuse('NO_ROAD', { field: 'pickup' });
  refuseAny(trip, 'NO_ROAD', (place) => landOf(place) !== landOf(pickup));

  if (tripType !== 'outstation') refuseAny(trip, 'USE_OUTSTATION', (place) => !isInside(city, place));
  else if (visited.every((place) => isInside(city, place))) refuse('USE_LOCAL', { field: 'drop' });
  if (tripType === 'local' && visited.every((place) => metresBetween(pickup, place) < SAME_PLACE_M)) {
    refuse('SAME_PLACE', { field: 'drop' });
  }
}

function checkTimes(city, { scheduledAt, returnAt }, now) {
  const startsAt = scheduledAt ? Date.parse(scheduledAt) : now;
  if (scheduledAt && !canSchedule(startsAt, now)) refuse('SCHEDULE_OUT_OF_RANGE', { field: 'scheduledAt' });
  if (returnAt && daysTouched(city, startsAt, Date.parse(returnAt)) > MOST_DAYS_AWAY) {
    refuse('INVALID_INPUT', { field: 'returnAt', message: `A return trip can last up to ${MOST_DAYS_AWAY} days.` });
  }
}

/** Refuses a trip that a rider cannot book; otherwise gives its city. */
export function checkTrip({ operator, clock }, trip) {
  const city = servingCity(operator, trip.pickup);
  checkPlaces(city, trip);
  checkTimes(city, trip, clock.now());
  return city;
}
