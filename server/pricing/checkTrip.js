import { cityAt, metresBetween } from '../../core/geo.js';
import { canReturn, canSchedule } from '../../core/schedule.js';
import { refuse, refuseMissing } from '../Refusal.js';
import { isoTime } from '../stamps.js';

const SAME_PLACE_M = 10;
const FURTHEST_M = 3_000_000;

const inUtc = (instant) => (instant ? isoTime(Date.parse(instant)) : null);

export const servingCity = ({ cities }, pickup) =>
  cityAt(cities, pickup) ?? refuse('NOT_SERVICED', { field: 'pickup' });

export const isInside = (city, place) => cityAt([city], place) !== null;

/** A trip with every field present, and none left over from another trip type. */
export function tripFrom({ tripType, pickup, drop, stops, packageId, outstationKind, returnAt, scheduledAt }) {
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
  };
}

export function checkPlaces(city, { tripType, pickup, drop, stops }) {
  if (tripType !== 'rental' && !drop) refuseMissing('drop');
  const visited = drop ? [...stops, drop] : stops;
  const leavesCity = !visited.every((place) => isInside(city, place));
  if (tripType === 'outstation') {
    if (!leavesCity) refuse('USE_LOCAL', { field: 'drop' });
    if (visited.some((place) => metresBetween(pickup, place) > FURTHEST_M)) refuse('TOO_FAR', { field: 'drop' });
  } else if (leavesCity) {
    refuse('USE_OUTSTATION', { field: 'drop' });
  } else if (tripType === 'local' && visited.every((place) => metresBetween(pickup, place) < SAME_PLACE_M)) {
    refuse('SAME_PLACE', { field: 'drop' });
  }
}

function checkTimes({ scheduledAt, returnAt }, now) {
  const startsAt = scheduledAt ? Date.parse(scheduledAt) : now;
  if (scheduledAt && !canSchedule(startsAt, now)) refuse('SCHEDULE_OUT_OF_RANGE', { field: 'scheduledAt' });
  if (returnAt && !canReturn(Date.parse(returnAt), startsAt)) refuse('RETURN_TOO_EARLY', { field: 'returnAt' });
}

/** Refuses a trip that a rider cannot book; otherwise gives its city. */
export function checkTrip({ operator, clock }, trip) {
  const city = servingCity(operator, trip.pickup);
  checkPlaces(city, trip);
  checkTimes(trip, clock.now());
  return city;
}
