import { hourIn } from '../../core/cityClock.js';
import { metresBetween } from '../../core/geo.js';
import { defineQuery } from '../db/defineQuery.js';
import { DETOUR_RANGE, PACE_RANGE } from '../operator/fileSchema.js';
import { secondsInCity } from '../places/distanceModel.js';
import { createMedian } from './createMedian.js';

const PAGE = 5000;
// On a shorter trip, where the cab happened to stop decides the figures.
const SHORTEST_M = 500;
export const TRIPS_TO_FIT = 5;

const listMeteredTrips = defineQuery((db, p) =>
  db
    .selectFrom('bookings')
    .select(['id', 'city_id', 'started_at', 'distance_m', 'duration_s', 'meter_distance_m', 'meter_duration_s'])
    .select(['pickup_lat', 'pickup_lng', 'drop_lat', 'drop_lng'])
    .where('id', '>', p.after)
    .where((where) => where.and({ status: 'completed', trip_type: 'local', stops: '[]' }))
    .where('distance_m', '>=', SHORTEST_M)
    .where('meter_duration_s', '>', 0)
    // Further from the plan than this, it was another trip.
    .where((where) => where(where('meter_distance_m', '*', 2), '>=', where.ref('distance_m')))
    .where((where) => where('meter_distance_m', '<=', where('distance_m', '*', 3)))
    .orderBy('id')
    .limit(PAGE),
);

/** The pace at which the model gives the metered time. It is approached, since fast roads have a top speed. */
function paceOf(city, { meter_distance_m: metres, meter_duration_s: seconds }) {
  let pace = 1;
  for (let round = 0; round < 6; round++) pace *= seconds / secondsInCity(city, metres, pace);
  return pace;
}

const newTally = () => ({ distance: createMedian(), time: createMedian(), pace: createMedian() });

function count({ city, whole, hours, detour }, trip) {
  const pace = paceOf(city, trip);
  for (const tally of [whole, hours[hourIn(city, trip.started_at)]]) {
    tally.distance.add(trip.meter_distance_m / trip.distance_m);
    tally.time.add(trip.meter_duration_s / trip.duration_s);
    tally.pace.add(pace);
  }
  // An erased rider's trip has no places.
  if (trip.pickup_lat === null) return;
  const [pickup, drop] = ['pickup', 'drop'].map((end) => ({ lat: trip[`${end}_lat`], lng: trip[`${end}_lng`] }));
  detour.add(trip.meter_distance_m / Math.max(1, metresBetween(pickup, drop)));
}

const fitted = (median, [least, most], otherwise) =>
  median.count() < TRIPS_TO_FIT ? otherwise : Math.min(most, Math.max(least, median.value()));

const figuresOf = ({ distance, time }) => ({ trips: time.count(), distance: distance.value(), time: time.value() });

/**
 * For each city that has completed local trips: the median of metered over planned `distance` and `time`, in all and
 * by the hour of the pickup, and the `paceByHour` and `detourFactor` that would fit.
 */
export async function compareWithMeters(db, cities) {
  const tallies = new Map(
    cities.map((city) => [
      city.id,
      { city, whole: newTally(), hours: city.paceByHour.map(newTally), detour: createMedian() },
    ]),
  );
  let page = [{ id: '' }];
  while (page.length > 0) {
    page = await listMeteredTrips(db, { after: page.at(-1).id });
    for (const trip of page) if (tallies.has(trip.city_id)) count(tallies.get(trip.city_id), trip);
  }
  return [...tallies.values()]
    .filter(({ whole }) => whole.time.count() > 0)
    .map(({ city, whole, hours, detour }) => ({
      city,
      whole: figuresOf(whole),
      hours: hours.map((tally, hour) => ({ hour, ...figuresOf(tally) })).filter(({ trips }) => trips > 0),
      paceByHour: hours.map(({ pace }, hour) => fitted(pace, PACE_RANGE, city.paceByHour[hour])),
      detourFactor: fitted(detour, DETOUR_RANGE, city.detourFactor),
    }));
}
