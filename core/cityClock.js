import { DAY_MS } from './timeUnits.js';

export const INDIA_OFFSET = '+05:30';

/** Milliseconds by which clocks at an offset such as "+05:30" are ahead of UTC. */
export const offsetMs = (utcOffset) => -Date.parse(`1970-01-01T00:00:00${utcOffset}`);

/** The hour of the day, from 0 to 23, on the city's clocks. */
export const hourIn = ({ utcOffset }, instant) => new Date(instant + offsetMs(utcOffset)).getUTCHours();

/** How many of the city's calendar days a span of time touches. */
export function daysTouched({ utcOffset }, from, to) {
  const dayOf = (instant) => Math.floor((instant + offsetMs(utcOffset)) / DAY_MS);
  return dayOf(to) - dayOf(from) + 1;
}
