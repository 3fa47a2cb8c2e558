// The list rests at least this long between moves, so that it can be read and aimed at.
const REST_MS = 1000;
const AFTER_TOUCH_MS = 700;
// A finger may stay down, and the end of a touch is never reported once the view that it began on has gone.
const LONGEST_HOLD_MS = 3000;

/** Keeps a list still while a hand is on it, but never for long. Give the list `handlers` and `onScroll`. */
export function createGrip() {
  let heldUntil = 0;
  let movedAt = -Infinity;
  let waitingSince = null;
  const hold = (ms) => {
    heldUntil = performance.now() + ms;
  };
  const press = () => hold(LONGEST_HOLD_MS);
  const release = () => hold(AFTER_TOUCH_MS);
  const hover = ({ buttons }) => (buttons ? press() : release());

  return {
    /** Asked only when there is a move to make. A true answer counts as that move. */
    letsMove(isEmpty) {
      const now = performance.now();
      waitingSince ??= now;
      const isFree = now >= heldUntil || now - waitingSince >= LONGEST_HOLD_MS;
      if (!isEmpty && !(isFree && now - movedAt >= REST_MS)) return false;
      movedAt = now;
      waitingSince = null;
      return true;
    },
    // A touch that has become a scroll can no longer pick a card.
    onScroll: release,
    handlers: {
      onTouchStart: press,
      onTouchEnd: release,
      onTouchCancel: release,
      onMouseDown: press,
      onMouseUp: release,
      onMouseLeave: release,
      onMouseMove: hover,
    },
  };
}
