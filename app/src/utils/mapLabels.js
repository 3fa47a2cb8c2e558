import { screenPointOf } from './mapView';

const CHARACTER_WIDTH = 6.6;
const LINE_HEIGHT = 14;
const ICON_HEIGHT = 20;
const GAP = 9;

export const LABEL_WIDTH = 104;

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + GAP && Math.abs(a.y - b.y) < (a.height + b.height) / 2 + GAP;

function boxOf(place, view) {
  const textWidth = place.label.length * CHARACTER_WIDTH;
  return {
    ...screenPointOf(place, view),
    width: Math.min(textWidth, LABEL_WIDTH),
    height: ICON_HEIGHT + LINE_HEIGHT * (textWidth > LABEL_WIDTH ? 2 : 1),
  };
}

const isWhole = ({ x, y, width, height }, view) =>
  x >= width / 2 && x <= view.width - width / 2 && y >= height / 2 && y <= view.height - height / 2;

// Measured in the box's own half-widths and half-heights, in which it is about a unit circle.
function crosses(from, to, box) {
  const scaled = ({ x, y }) => ({ x: (2 * (x - box.x)) / box.width, y: (2 * (y - box.y)) / box.height });
  const [a, b] = [scaled(from), scaled(to)];
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const nearest = Math.min(1, Math.max(0, -(a.x * dx + a.y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(a.x + nearest * dx, a.y + nearest * dy) < 1.15;
}

/** Of `places`, most prominent first, those whose names fit the view clear of each other, `taken` boxes and a `line`. */
export function labelsThatFit(places, view, { taken, line }) {
  const route = line.map((point) => screenPointOf(point, view));
  const boxes = [...taken];
  return places.filter((place) => {
    const box = boxOf(place, view);
    if (!isWhole(box, view) || boxes.some((other) => overlap(box, other))) return false;
    if (route.some((point, index) => index > 0 && crosses(route[index - 1], point, box))) return false;
    boxes.push(box);
    return true;
  });
}
