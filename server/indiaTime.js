import { INDIA_OFFSET, offsetMs } from '../core/cityClock.js';
import { DAY_MS } from '../core/timeUnits.js';

export const INDIA_TIME = { timezone: 'Asia/Kolkata', utcOffset: INDIA_OFFSET };

const OFFSET_MS = offsetMs(INDIA_TIME.utcOffset);

/** A Date whose UTC fields are what a clock in India shows at that instant. */
export const clockInIndia = (milliseconds) => new Date(milliseconds + OFFSET_MS);

/** When a day such as 2030-03-31 begins in India, in milliseconds; NaN if there is no such day. */
export function startOfIndianDay(day) {
  const start = Date.parse(`${day}T00:00:00${INDIA_TIME.utcOffset}`);
  // Date.parse takes 31 February for 3 March.
  return clockInIndia(start).toJSON()?.slice(0, 10) === day ? start : NaN;
}

export const endOfIndianDay = (day) => startOfIndianDay(day) + DAY_MS;
