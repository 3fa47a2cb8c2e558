import { hourIn } from '../../core/cityClock.js';
import { metresBetween } from '../../core/geo.js';

// How much longer the road is than the straight line. A city has its own `detourFactor`.
const HIGHWAY_DETOUR = 1.22;
const HIGHWAY_SECONDS_PER_M = 3.6 / 55;
// A trip between cities spends about this much in town traffic.
const TOWN_STRETCH_M = 15_000;
// A longer leg in a city finds ring roads and flyovers, where a km takes this share of the time, up to a top speed.
const STREET_STRETCH_M = 10_000;
const FAST_ROAD_SHARE = 0.4;
const FASTEST_SECONDS_PER_M = 3.6 / 75;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Road metres between two points, without a road map. */
export const modelledRoadM = (from, to, { city, intercity }) =>
  metresBetween(from, to) * (intercity ? HIGHWAY_DETOUR : city.detourFactor);

/** The seconds that a leg inside a city takes at a `pace`, which is a multiple of its `minutesPer10Km`. */
export function secondsInCity(city, roadM, pace) {
  const streetM = Math.min(roadM, STREET_STRETCH_M);
  const onStreets = (city.minutesPer10Km * pace * 60) / 10_000;
  const onFastRoads = Math.min(onStreets, Math.max(FASTEST_SECONDS_PER_M, onStreets * FAST_ROAD_SHARE));
  return streetM * onStreets + (roadM - streetM) * onFastRoads;
}

function secondsBetweenCities(city, roadM, pace) {
  const townM = Math.min(roadM, TOWN_STRETCH_M);
  return secondsInCity(city, townM, pace) + (roadM - townM) * HIGHWAY_SECONDS_PER_M;
}

/** A route from its legs' road lengths. A map knows nothing of traffic, so time comes from the city's pace at `startsAt`. */
export function routeOf(legsM, { city, intercity, startsAt }, routeLine = null) {
  const roadM = sum(legsM);
  const pace = city.paceByHour[hourIn(city, startsAt)];
  const seconds = intercity
    ? secondsBetweenCities(city, roadM, pace)
    : sum(legsM.map((legM) => secondsInCity(city, legM, pace)));
  return { distanceM: Math.round(roadM), durationS: Math.round(seconds), routeLine };
}

export const legsOf = (points) => points.slice(1).map((to, at) => [points[at], to]);

export const modelledRoute = (points, trip) =>
  routeOf(
    legsOf(points).map(([from, to]) => modelledRoadM(from, to, trip)),
    trip,
  );
