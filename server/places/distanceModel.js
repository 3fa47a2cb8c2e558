import { metresBetween } from '../../core/geo.js';

// How much longer the road is than the straight line.
const CITY_DETOUR = 1.35;
const HIGHWAY_DETOUR = 1.22;
const HIGHWAY_SECONDS_PER_M = 3.6 / 55;
// A trip between cities spends about this much in town traffic.
const TOWN_STRETCH_M = 15_000;

/** Road metres between two points, without a road map. */
export const modelledRoadM = (from, to, { intercity }) =>
  metresBetween(from, to) * (intercity ? HIGHWAY_DETOUR : CITY_DETOUR);

/** A route from its legs' road lengths. Its time comes from the city's pace, since a map knows nothing of traffic. */
export function routeOf(legsM, { city, intercity }, routeLine = null) {
  const roadM = legsM.reduce((sum, leg) => sum + leg, 0);
  const townM = intercity ? Math.min(roadM, TOWN_STRETCH_M) : roadM;
  const seconds = (townM * city.minutesPer10Km * 60) / 10_000 + (roadM - townM) * HIGHWAY_SECONDS_PER_M;
  return { distanceM: Math.round(roadM), durationS: Math.round(seconds), routeLine };
}

export const legsOf = (points) => points.slice(1).map((to, at) => [points[at], to]);

export const modelledRoute = (points, trip) =>
  routeOf(
    legsOf(points).map(([from, to]) => modelledRoadM(from, to, trip)),
    trip,
  );
