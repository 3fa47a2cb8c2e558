// How long the phone's fix is trusted over a newer ping. Until the trip starts, the cab is not where the rider is.
const TRUSTED_ON_TRIP_MS = 60_000;
const TRUSTED_BEFORE_MS = 30 * 60_000;
// Anything older says little, so the trip's own places are given too.
const RECENT_MS = 10 * 60_000;

const ageOf = (sighting, now) => (sighting ? now - Date.parse(sighting.at) : Infinity);

/**
 * What an alert can say of where the rider is. `fix` is the phone's and `ping` the cab's, each `{lat, lng, at}` on the
 * server's clock, or missing. `best` is one of them, or undefined.
 */
export function sosPosition({ booking, fix, ping, now }) {
  const [fixAge, pingAge] = [ageOf(fix, now), ageOf(ping, now)];
  const trustedMs = booking.status === 'on_trip' ? TRUSTED_ON_TRIP_MS : TRUSTED_BEFORE_MS;
  const usesFix = Boolean(fix) && (fixAge < trustedMs || fixAge <= pingAge);
  return {
    best: usesFix ? fix : ping,
    fix: usesFix ? fix : null,
    isFixCurrent: fixAge < TRUSTED_ON_TRIP_MS,
    ping,
    needsPlaces: Math.min(fixAge, pingAge) > RECENT_MS,
  };
}
