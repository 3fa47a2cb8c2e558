import { metresBetween } from '../../core/geo.js';

// How much longer the road is than the straight line.
const CITY_DETOUR = 1.35;
const HIGHWAY_DETOUR = 1.22;
const HIGHWAY_SECONDS_PER_M = 3.6 / 55;
// A trip between cities spends about this much of each leg in town traffic.
const TOWN_STRETCH_M = 15_000;

/** Seconds for one leg of this road length. */
export function drivingSeconds(roadM, { city, intercity }) {
  const townM = intercity ? Math.min(roadM, TOWN_STRETCH_M) : roadM;
  return (townM * city.minutesPer10Km * 60) / 10_000 + (roadM - townM) * HIGHWAY_SECONDS_PER_M;
}

/** Road metres between two points, without a road map. */
export const modelledRoadM = (from, to, { intercity }) =>
  metresBetween(from, to) * (intercity ? HIGHWAY_DETOUR : CITY_DETOUR);
