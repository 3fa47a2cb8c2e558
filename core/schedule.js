import { addMinutes } from 'date-fns/addMinutes';

const LEAD_MINUTES = 30;
// In minutes, since adding days would follow daylight saving on a phone set to another zone.
const HORIZON_MINUTES = 7 * 24 * 60;

/** The first and last instants, in milliseconds, for which a ride can be booked ahead. */
export const scheduleWindow = (now) => ({
  earliest: addMinutes(now, LEAD_MINUTES).getTime(),
  latest: addMinutes(now, HORIZON_MINUTES).getTime(),
});

export function canSchedule(scheduledAt, now) {
  const { earliest, latest } = scheduleWindow(now);
  return scheduledAt >= earliest && scheduledAt <= latest;
}

/** From when drivers may claim a scheduled ride. */
export const claimsOpenAt = (scheduledAt) => addMinutes(scheduledAt, -LEAD_MINUTES).getTime();

/** Until when only the driver who promised a scheduled ride may claim it. */
export const opensToAllAt = (scheduledAt) => addMinutes(claimsOpenAt(scheduledAt), 10).getTime();

/** When a rider is warned that nobody has taken their scheduled ride. */
export const warnsRiderAt = (scheduledAt) => addMinutes(scheduledAt, -15).getTime();

/** Until when a scheduled ride whose driver dropped out at `now` waits for another. */
export const reopenedUntil = (scheduledAt, now) => Math.max(scheduledAt, addMinutes(now, 10).getTime());
