import { DAY_MS, HOUR_MS, MINUTE_MS } from '@citycab/core/timeUnits.js';
import { startOfCityDay } from './cityTime';

/**
 * The days, hours and minutes to list round `value`, on the city's clocks. Each choice has the instant at which it
 * `starts`, the instant that choosing it `gives`, and whether any of it is `allowed`. One day too many is listed, to
 * show where the range ends.
 */
export function timeChoices(value, { earliest, latest }, city) {
  const midnight = (instant) => startOfCityDay(instant, city);

  function series(first, count, step) {
    const within = (value - first) % step;
    return Array.from({ length: count }, (_, index) => {
      const starts = first + index * step;
      return { starts, gives: starts + within, allowed: starts + step > earliest && starts <= latest };
    });
  }

  const firstDay = midnight(Math.min(value, earliest));
  const lastDay = midnight(Math.max(value, latest + DAY_MS));
  const today = midnight(value);
  return {
    date: series(firstDay, (lastDay - firstDay) / DAY_MS + 1, DAY_MS),
    hour: series(today, 24, HOUR_MS),
    minute: series(value - ((value - today) % HOUR_MS), 60, MINUTE_MS),
  };
}
