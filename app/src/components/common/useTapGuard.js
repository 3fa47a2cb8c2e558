import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { isShielded, pressBeganAt, shieldSpot } from './finger';
import { MOMENT_MS } from './tapLimits';

function useIsFresh(meaning) {
  // A new object at each change, so that a meaning which comes back is fresh again.
  const current = useMemo(() => (meaning === undefined ? null : { meaning }), [meaning]);
  const [read, setRead] = useState(null);

  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(() => setRead(current), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return current !== null && current !== read;
}

/** A test of whether a press began after `state` last changed. */
export function usePressSince(state) {
  const since = useRef(0);
  useLayoutEffect(() => {
    since.current = performance.now();
  }, [state]);
  return useCallback((event) => pressBeganAt(event) >= since.current, []);
}

/**
 * Lets through only the taps that were meant for a control as it is now. `admits(event)` is false for the second
 * half of a double tap, unless the first was on a control that `repeats`, and for a press that began before the
 * control appeared, was enabled or changed its `revision`. One that commits the rider names what to in `meaning`, and
 * also `isFresh` for a moment after that changes.
 */
export function useTapGuard({ meaning, revision, disabled, repeats }) {
  const isFresh = useIsFresh(meaning);
  const isAimedAt = usePressSince(`${meaning} ${revision} ${disabled}`);

  function admits(event) {
    if (isShielded(event) || !isAimedAt(event)) return false;
    if (!repeats) shieldSpot(event);
    return true;
  }

  return { isFresh, admits };
}
