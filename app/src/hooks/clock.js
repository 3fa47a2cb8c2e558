import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { onTick } from '../services/onTick';
import { serverNow } from '../services/serverClock';
import { pickupWindow } from '../utils/pickerWindow';

/** `read(ms left until the deadline)` on the server's clock. Renders only when that reading changes. */
function useClockReading(read, deadline) {
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const reading = read(deadline - serverNow());
  // Not useSyncExternalStore: each of its ticks would throw away the list's background rendering.
  useEffect(() => onTick(() => read(deadline - serverNow()) !== reading && renderAgain()), [read, deadline, reading]);
  return reading;
}

const isDue = (msLeft) => msLeft <= 0;

/** Whether the server's clock has reached an instant; never, for none. */
export const useHasPassed = (instant) => useClockReading(isDue, instant ? new Date(instant).getTime() : Infinity);

export const wholeSeconds = (msLeft) => Math.max(0, Math.ceil(msLeft / 1000));

/** Whole seconds until an instant on the server's clock, never below 0. */
export const useSecondsLeft = (instant) => useClockReading(wholeSeconds, new Date(instant).getTime());

/** The times that can be booked ahead, moving on with the server's clock. */
export function usePickupWindow() {
  return {
    earliest: useSyncExternalStore(onTick, () => pickupWindow(serverNow()).earliest),
    latest: useSyncExternalStore(onTick, () => pickupWindow(serverNow()).latest),
  };
}
