import { plannedPath } from '../../../core/cabProgress.js';
import { RADIANS } from '../../../core/geo.js';

const [WIDTH, HEIGHT, MARGIN] = [360, 260, 28];
// About a kilometre, so that a cab at its pickup is not drawn a whole picture away from it.
const LEAST_SPAN_DEGREES = 0.01;
const MOST_POINTS = 300;

/** Gives the function that puts a point in the picture, so that all of `points` fit. */
function fitting(points) {
  const squeeze = Math.cos(points[0].lat * RADIANS);
  const flat = ({ lat, lng }) => [lng * squeeze, -lat];
  const axes = [WIDTH, HEIGHT].map((size, axis) => {
    const values = points.map((point) => flat(point)[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { size, middle: (low + high) / 2, scale: (size - 2 * MARGIN) / Math.max(high - low, LEAST_SPAN_DEGREES) };
  });
  const scale = Math.min(...axes.map((axis) => axis.scale));
  return (point) => axes.map(({ size, middle }, axis) => Math.round(size / 2 + (flat(point)[axis] - middle) * scale));
}

/** The trip's way and its cab as an SVG, which needs no map service. */
export function drawSketch(trip, ping, label) {
  const whole = plannedPath(trip);
  const step = Math.ceil(whole.length / MOST_POINTS);
  const path = whole.filter((_, index) => index % step === 0 || index === whole.length - 1);
  const at = fitting(ping ? [...path, ping] : path);
  const pin = (kind, place) => `<circle class="${kind}" r="7" transform="translate(${at(place)})"/>`;
  const cab = () => `<g class="cab" transform="translate(${at(ping)}) rotate(${Math.round(ping.heading)})">
    <circle r="14"/><path d="M0-8 6 7 0 3-6 7z"/></g>`;
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${label}">
    <polyline class="${trip.routeLine ? 'road' : 'straight'}" points="${path.map(at).join(' ')}"/>
    ${pin('pickup', trip.pickup)}${trip.stops.map((stop) => pin('stop', stop)).join('')}
    ${trip.drop ? pin('drop', trip.drop) : ''}${ping ? cab() : ''}</svg>`;
}
