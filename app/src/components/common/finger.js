import { MOMENT_MS, SPOT_RADIUS } from './tapLimits';

let downAt = 0;
let lastTap = null;

const isTouch = (event) => event?.nativeEvent?.pageX !== undefined;

export const fingerHandlers = {
  onPressIn() {
    downAt = performance.now();
  },
};

/** When the finger behind a press came down. A screen reader's press has none, and is of this instant. */
export const pressBeganAt = (event) => (isTouch(event) ? downAt : performance.now());

/** Keeps the rest of a double tap from whatever now comes to lie at the spot of this tap. */
export function shieldSpot(event) {
  if (isTouch(event)) lastTap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, at: performance.now() };
}

export function isShielded(event) {
  if (!lastTap || !isTouch(event)) return false;
  const { pageX, pageY } = event.nativeEvent;
  return downAt - lastTap.at < MOMENT_MS && Math.hypot(pageX - lastTap.x, pageY - lastTap.y) <= SPOT_RADIUS;
}
