import { METRES_PER_DEGREE, metresBetween, RADIANS } from '../../core/geo.js';
import { between } from './chance.js';

const eastwardScale = ({ lat }) => Math.cos(lat * RADIANS);

function headingBetween(from, to) {
  const degrees = Math.atan2((to.lng - from.lng) * eastwardScale(from), to.lat - from.lat) / RADIANS;
  return Math.round(degrees + 360) % 360;
}

/** A position that many metres from the point, in any direction, and facing it. */
export function somewhereNear(point, metres) {
  const angle = between(0, 2 * Math.PI);
  const degrees = metres / METRES_PER_DEGREE;
  const place = {
    lat: point.lat + degrees * Math.cos(angle),
    lng: point.lng + (degrees * Math.sin(angle)) / eastwardScale(point),
  };
  return { ...place, heading: headingBetween(place, point) };
}

/** The {lat, lng, heading} at a share, from 0 to 1, of the way along a path of two or more points. */
export function positionAlong(path, share) {
  const legs = path.slice(1).map((point, index) => metresBetween(path[index], point));
  let ahead = share * legs.reduce((sum, metres) => sum + metres, 0);
  let leg = 0;
  while (leg < legs.length - 1 && ahead > legs[leg]) ahead -= legs[leg++];
  const [from, to] = path.slice(leg);
  const part = legs[leg] > 0 ? Math.min(1, ahead / legs[leg]) : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * part,
    lng: from.lng + (to.lng - from.lng) * part,
    heading: headingBetween(from, to),
  };
}

/** The way a trip goes. A rental with nowhere in mind takes a turn around its pickup. */
export function pathOf({ routeLine, pickup, stops, drop }) {
  if (routeLine?.length > 1) return routeLine.map(([lat, lng]) => ({ lat, lng }));
  if (drop) return [pickup, ...stops, drop];
  return [pickup, ...(stops.length ? stops : [somewhereNear(pickup, 2000), somewhereNear(pickup, 3000)]), pickup];
}
