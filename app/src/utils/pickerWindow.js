import { scheduleWindow } from '@citycab/core/schedule.js';

// A window is {earliest, latest}: instants in milliseconds, on whole minutes, both allowed.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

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

export const isoOf = (instant) => new Date(instant).toISOString();

/** A quarter hour with some slack, so that it is still bookable after a few minutes on Confirm. */
export const suggestedPickup = ({ earliest }) => roundUp(earliest + QUARTER_MS, QUARTER_MS);

export const suggestedReturn = (start) => roundUp(start + DAY_MS, QUARTER_MS);
