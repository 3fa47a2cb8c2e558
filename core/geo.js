const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Great-circle metres between two {lat, lng} points. */
export function metresBetween(a, b) {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = northward ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function encloses(corners, { lat, lng }) {
  let inside = false;
  let previous = corners[corners.length - 1];
  for (const corner of corners) {
    if (corner.lat > lat !== previous.lat > lat) {
      const crossing = corner.lng + ((lat - corner.lat) / (previous.lat - corner.lat)) * (previous.lng - corner.lng);
      if (lng < crossing) inside = !inside;
    }
    previous = corner;
  }
  return inside;
}

/** The sides of an outline, as [from, to]. */
export const sidesOf = (corners) => corners.map((corner, at) => [corner, corners[(at + 1) % corners.length]]);

const sizeOf = ({ serviceArea }) =>
  Math.abs(sidesOf(serviceArea).reduce((sum, [from, to]) => sum + from.lng * to.lat - to.lng * from.lat, 0));

/** The active city whose service area holds the point, or null. Where areas overlap, it is the smallest. */
export const cityAt = (cities, point) =>
  cities.filter((city) => city.active && encloses(city.serviceArea, point)).sort((a, b) => sizeOf(a) - sizeOf(b))[0] ??
  null;
