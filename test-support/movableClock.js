export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A clock that stands still between moves, so that a test can stop on the very millisecond, unless `running`. */
export function movableClock({ startAt = Date.now(), running = false } = {}) {
  const madeAt = Date.now();
  let moved = 0;
  const now = () => startAt + moved + (running ? Date.now() - madeAt : 0);
  return {
    now,
    /** The instant `ms` from now, as the API writes it. */
    iso: (ms = 0) => new Date(now() + ms).toISOString(),
    advance(ms) {
      moved += ms;
    },
  };
}
