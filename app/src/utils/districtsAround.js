import { Delaunay } from 'd3-delaunay';

// In degrees, about 2 km: ground further than this from every known place is left as open country or water.
const REACH = 0.018;

/** The outline, as [lat, lng] pairs, of the ground nearest to each place. Together they trace the built-up city. */
export function districtsAround(places) {
  if (places.length < 3) return [];
  const sites = places.map(({ lat, lng }) => [lat, lng]);
  const lats = places.map(({ lat }) => lat);
  const lngs = places.map(({ lng }) => lng);
  const [south, west] = [lats, lngs].map((values) => Math.min(...values) - 2 * REACH);
  const [north, east] = [lats, lngs].map((values) => Math.max(...values) + 2 * REACH);

  const known = Delaunay.from(sites);
  const openGround = [];
  for (let lat = south; lat <= north; lat += REACH / 2) {
    for (let lng = west; lng <= east; lng += REACH / 2) {
      const nearest = sites[known.find(lat, lng)];
      const distance = Math.hypot(lat - nearest[0], lng - nearest[1]);
      if (distance > REACH && distance < 2 * REACH) openGround.push([lat, lng]);
    }
  }

  const cells = Delaunay.from([...sites, ...openGround]).voronoi([south, west, north, east]);
  return places.map((place, index) => ({ place, outline: cells.cellPolygon(index) })).filter(({ outline }) => outline);
}
