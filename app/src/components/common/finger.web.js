import { MOMENT_MS, SPOT_RADIUS } from './tapLimits';

let downAt = 0;
let lifting = null;

// A browser sends the click to whatever lies under the finger as it lifts, which may never have seen it come down.
document.addEventListener('pointerdown', ({ timeStamp }) => (downAt = timeStamp), true);

// A real element, since a browser would also give the second tap to fields, links and maps.
const shield = document.createElement('div');
Object.assign(shield.style, {
  position: 'fixed',
  zIndex: 10_000,
  width: `${2 * SPOT_RADIUS}px`,
  height: `${2 * SPOT_RADIUS}px`,
  margin: `${-SPOT_RADIUS}px`,
  borderRadius: '50%',
  contain: 'strict',
});
// The focus stays where it is, and a touch that outlasts the shield makes no click.
for (const type of ['mousedown', 'touchend']) shield.addEventListener(type, (event) => event.preventDefault());

const isTouch = ({ nativeEvent }) => nativeEvent.detail > 0;

export const fingerHandlers = {};

export const pressBeganAt = (event) => (isTouch(event) ? downAt : performance.now());

export function shieldSpot(event) {
  if (!isTouch(event)) return;
  Object.assign(shield.style, { left: `${event.nativeEvent.clientX}px`, top: `${event.nativeEvent.clientY}px` });
  document.body.append(shield);
  clearTimeout(lifting);
  // Counted from the frame that shows what the tap did, however long a slow phone takes to draw it.
  requestAnimationFrame(() => {
    clearTimeout(lifting);
    lifting = setTimeout(() => shield.remove(), MOMENT_MS);
  });
}

export const isShielded = () => false;
