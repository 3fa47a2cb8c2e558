import { useSyncExternalStore } from 'react';
import { onTick } from '../services/onTick';
import { serverNow } from '../services/serverClock';

/** Whole seconds until an instant on the server's clock, never below 0. Renders only when that number changes. */
export function useSecondsLeft(instant) {
  const deadline = new Date(instant).getTime();
  return useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((deadline - serverNow()) / 1000)));
}
