import { useLayoutEffect, useRef } from 'react';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { PLACED, SETTLE_MS } from './settling';

const TIMING = { duration: SETTLE_MS, easing: 'ease-out' };
const ROW = { ...PLACED, display: 'flex', flexDirection: 'column', contain: 'layout' };

// Unlike a change of `top`, this moves a row without laying it out or painting it again.
const placedAt = (top) => `translateY(${top}px)`;

// The browser's own animations run off the main thread, where Animated would render on every frame.
export function Settle({ top, minHeight, children }) {
  const row = useRef(null);
  const lastTop = useRef(undefined);

  useLayoutEffect(() => {
    const from = lastTop.current;
    lastTop.current = top;
    // A spare row comes into view with a change of sort, which should be seen at once.
    if (top === null || from === null || useReducedMotion.getState()) return;
    const frames = from === undefined ? { opacity: [0.5, 1] } : { transform: [placedAt(from), placedAt(top)] };
    row.current.animate(frames, TIMING);
  }, [top]);

  // Unlike `display: none`, this keeps a row's layout, which is most of the cost of showing it.
  const visibility = top === null ? 'hidden' : undefined;
  // Not a View, which would compile this style for every row that a sort moves.
  return (
    <div ref={row} style={{ ...ROW, minHeight, visibility, transform: placedAt(top ?? 0) }}>
      {children}
    </div>
  );
}
