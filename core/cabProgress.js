// What a cab's latest ping says about its trip.

import { metresBetween } from './geo.js';

/** A ping older than this is where the cab was, not where it is. */
const LIVE_MS = 45_000;
const SILENT_MS = 15 * 60_000;
const TOWN_DETOUR = 1.35;
const TOWN_SECONDS_PER_M = 0.18;

export const goesStaleAt = (ping) => Date.parse(ping.at) + LIVE_MS;

/** From when, in milliseconds, the rider may say that the trip is over. */
export const countsAsSilentAt = ({ startedAt, assignedAt }, ping) =>
  Math.max(Date.parse(startedAt ?? assignedAt), ping ? Date.parse(ping.at) : 0) + SILENT_MS;

/** The points of a trip's planned way: along the roads if they are known, and else from place to place. */
export const plannedPath = ({ routeLine, pickup, stops, drop }) =>
  routeLine?.map(([lat, lng]) => ({ lat, lng })) ?? [pickup, ...stops, drop].filter(Boolean);

function secondsToPickup({ tripType, pickup, distanceM, durationS }, ping) {
  const pace = tripType === 'local' && distanceM > 0 ? durationS / distanceM : TOWN_SECONDS_PER_M;
  return metresBetween(ping, pickup) * TOWN_DETOUR * pace;
}

function secondsToDrop(trip, ping) {
  // These wait at their stops for as long as the rider likes.
  if (!trip.drop || trip.tripType === 'rental' || trip.outstationKind === 'return') return null;
  const path = plannedPath(trip);
  let [afterM, leftM, leastDetourM] = [0, 0, Infinity];
  // The cab is on the leg that it lengthens least; of two that share a road, on the earlier.
  for (let end = path.length - 1; end > 0; end--) {
    const legM = metresBetween(path[end - 1], path[end]);
    const toEndM = metresBetween(ping, path[end]);
    const detourM = Math.round(metresBetween(path[end - 1], ping) + toEndM - legM);
    if (detourM <= leastDetourM) [leastDetourM, leftM] = [detourM, toEndM + afterM];
    afterM += legM;
  }
  return afterM > 0 ? (trip.durationS * leftM) / afterM : null;
}

/** Minutes until the cab is at the pickup or, once the trip has begun, at the drop. Null if that cannot be told. */
export function minutesLeft(trip, ping) {
  const seconds = (trip.status === 'on_trip' ? secondsToDrop : secondsToPickup)(trip, ping);
  return seconds === null ? null : Math.max(1, Math.round(seconds / 60));
}
