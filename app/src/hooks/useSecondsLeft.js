import { useClockReading } from './useClockReading';

const wholeSeconds = (msLeft) => Math.max(0, Math.ceil(msLeft / 1000));

/** Whole seconds until an instant on the server's clock, never below 0. */
export const useSecondsLeft = (instant) => useClockReading(wholeSeconds, new Date(instant).getTime());
