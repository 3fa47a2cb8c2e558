import { RADIANS } from '@citycab/core/geo.js';

// A view is {lat, lng, zoom, width, height}: the centre and Web Mercator zoom of a map of that many points.

const WORLD_SIZE = 256;
const MIN_ZOOM = 3;

const worldSize = (zoom) => WORLD_SIZE * 2 ** zoom;

const toWorld = ({ lat, lng }) => ({
  x: lng / 360,
  y: -Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

const fromWorld = ({ x, y }) => ({ lat: Math.atan(Math.sinh(-y * 2 * Math.PI)) / RADIANS, lng: x * 360 });

/** Where a place falls on screen, from the map's top left corner. */
export function screenPointOf(point, view) {
  const [place, centre, size] = [toWorld(point), toWorld(view), worldSize(view.zoom)];
  return { x: (place.x - centre.x) * size + view.width / 2, y: (place.y - centre.y) * size + view.height / 2 };
}

/** The closest view, up to `maxZoom`, that shows all the points inside the padding. */
export function viewFitting(points, { width, height, padding, maxZoom }) {
  const world = points.map(toWorld);
  const extent = (axis) => {
    const values = world.map((point) => point[axis]);
    const [least, most] = [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
    return { middle: (least + most) / 2, span: most - least };
  };
  const [across, down] = [extent('x'), extent('y')];
  const room = {
    x: Math.max(1, width - padding.left - padding.right),
    y: Math.max(1, height - padding.top - padding.bottom),
  };
  const closest = Math.log2(Math.min(room.x / across.span, room.y / down.span) / WORLD_SIZE);
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, closest));
  const centre = fromWorld({
    x: across.middle - (padding.left - padding.right) / 2 / worldSize(zoom),
    y: down.middle - (padding.top - padding.bottom) / 2 / worldSize(zoom),
  });
  return { ...centre, zoom, width, height };
}

export function isInView(point, view, padding) {
  const { x, y } = screenPointOf(point, view);
  return x >= padding.left && x <= view.width - padding.right && y >= padding.top && y <= view.height - padding.bottom;
}

/** react-native-maps speaks in regions rather than zoom levels. */
export function regionOf(view) {
  const longitudeDelta = (360 * view.width) / worldSize(view.zoom);
  const latitudeDelta = ((longitudeDelta * view.height) / view.width) * Math.cos(view.lat * RADIANS);
  return { latitude: view.lat, longitude: view.lng, latitudeDelta, longitudeDelta };
}

export const viewOfRegion = (region, { width, height }) => ({
  lat: region.latitude,
  lng: region.longitude,
  zoom: Math.log2((360 * width) / (WORLD_SIZE * region.longitudeDelta)),
  width,
  height,
});
