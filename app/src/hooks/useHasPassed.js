import { useClockReading } from './useClockReading';

const isDue = (msLeft) => msLeft <= 0;

/** Whether the server's clock has reached an instant; never, for none. */
export const useHasPassed = (instant) => useClockReading(isDue, instant ? new Date(instant).getTime() : Infinity);
