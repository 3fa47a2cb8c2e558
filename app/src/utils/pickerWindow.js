import { scheduleWindow } from '@citycab/core/schedule.js';
import { DAY_MS, MINUTE_MS } from '@citycab/core/timeUnits.js';

// A window is {earliest, latest}: instants in milliseconds, on whole minutes, both allowed.

const LONGEST_STAY_MS = 30 * DAY_MS;
const QUARTER_MS = 15 * MINUTE_MS;

const roundUp = (instant, step) => Math.ceil(instant / step) * step;

export function pickupWindow(now) {
  const { earliest, latest } = scheduleWindow(now);
  return { earliest: roundUp(earliest, MINUTE_MS), latest: Math.floor(latest / MINUTE_MS) * MINUTE_MS };
}

export const returnWindow = (start) => ({ earliest: start + MINUTE_MS, latest: start + LONGEST_STAY_MS });

export const nearestIn = ({ earliest, latest }, instant) => Math.min(latest, Math.max(earliest, instant));

export const isIn = (window, instant) => nearestIn(window, instant) === instant;

/** A quarter hour with some slack, so that it is still bookable after a few minutes on Confirm. */
export const suggestedPickup = ({ earliest }) => roundUp(earliest + QUARTER_MS, QUARTER_MS);

export const suggestedReturn = (start) => roundUp(start + DAY_MS, QUARTER_MS);
