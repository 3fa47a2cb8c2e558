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

function encloses(corners, { lat, lng }) {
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

/** The active city whose service area holds the point, or null. */
export const cityAt = (cities, point) =>
  cities.find((city) => city.active && encloses(city.serviceArea, point)) ?? null;
