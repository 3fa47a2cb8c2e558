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

/** Of `places`, most prominent first, those whose names fit in the view clear of each other and of the `taken` boxes. */
export function labelsThatFit(places, view, taken = []) {
  const boxes = [...taken];
  return places.filter((place) => {
    const box = boxOf(place, view);
    if (!isWhole(box, view) || boxes.some((other) => overlap(box, other))) return false;
    boxes.push(box);
    return true;
  });
}
