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

/** Equal for two places at the very same point. */
export const spotOf = ({ lat, lng }) => `${lat},${lng}`;

/** Numbered squares of the earth, each `degrees` wide. */
export function grid(degrees) {
  const cellAt = ({ lat, lng }) => Math.floor((lat + 90) / degrees) * 1e6 + Math.floor((lng + 180) / degrees);
  const steps = [-1, 0, 1];
  return {
    cellAt,
    cellsAround: (point) => steps.flatMap((north) => steps.map((east) => cellAt(point) + north * 1e6 + east)),
  };
}

/** A function that gives the one of `places` nearest to a point within `reachM`, without looking at them all. */
export function nearestWithin(places, reachM) {
  // A degree of longitude is at least three quarters of one of latitude, anywhere in India.
  const { cellAt, cellsAround } = grid(reachM / METRES_PER_DEGREE / 0.75);
  let byCell;
  function gather() {
    const around = new Map();
    for (const place of places) {
      for (const cell of cellsAround(place))
        around
          .set(cell, around.get(cell) ?? [])
          .get(cell)
          .push(place);
    }
    return around;
  }
  // Gathered on first use, to keep it out of the server's start.
  return (point) => nearestOf((byCell ??= gather()).get(cellAt(point)) ?? [], point, () => reachM);
}

/** Within the box around India. Its latitudes and longitudes do not overlap, so a swapped pair can be told. */
export const isInIndia = ({ lat, lng }) => lat > 6 && lat < 38 && lng > 68 && lng < 98;
