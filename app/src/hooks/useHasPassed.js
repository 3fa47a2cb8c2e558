import { useSyncExternalStore } from 'react';
import { onTick } from '../services/onTick';
import { serverNow } from '../services/serverClock';

/** Whether the server's clock has reached an instant; never, for none. Renders once, when it does. */
export function useHasPassed(instant) {
  const deadline = instant ? new Date(instant).getTime() : Infinity;
  return useSyncExternalStore(onTick, () => serverNow() >= deadline);
}
