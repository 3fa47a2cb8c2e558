import { METRES_PER_DEGREE, RADIANS } from '../../core/geo.js';

/**
 * A function that gives a place's distance from `origin`. It treats the earth as flat, which is several times quicker
 * than core's great circle and good enough to compare thousands of places in one request.
 */
export function metresFrom(origin) {
  const { lat, lng } = origin;
  const squeeze = Math.cos(lat * RADIANS);
  return (place) => {
    const north = place.lat - lat;
    const east = (place.lng - lng) * squeeze;
    return Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
  };
}

/** The place nearest to `point` among those no further than `reachOf(place)` metres, or undefined. */
export function nearestOf(places, point, reachOf) {
  const metresTo = metresFrom(point);
  let nearest;
  let least = Infinity;
  for (const place of places) {
    const metres = metresTo(place);
    if (metres < least && metres <= reachOf(place)) {
      nearest = place;
      least = metres;
    }
  }
  return nearest;
}
