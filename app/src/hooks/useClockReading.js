import { useEffect, useReducer } from 'react';
import { onTick } from '../services/onTick';
import { serverNow } from '../services/serverClock';

/** `read(ms left until the deadline)` on the server's clock. Renders only when that reading changes. */
export function useClockReading(read, deadline) {
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const reading = read(deadline - serverNow());
  // Not useSyncExternalStore: each of its ticks would throw away the list's background rendering.
  useEffect(() => onTick(() => read(deadline - serverNow()) !== reading && renderAgain()), [read, deadline, reading]);
  return reading;
}
