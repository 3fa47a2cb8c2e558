// A ping's `at` is by the driver's clock, which may be wrong, and ours may have been too. So `at` only puts a driver's
// pings in order, and `seenAt` says, by our clock, when the cab was there.

const USUAL_DELAY_MS = 30_000;
// A lone ping from longer ago is a last known position. Only a second, later one shows a slow clock that is running.
const BELIEVABLE_SLOWNESS_MS = 5 * 60_000;
const REORDERED_WITHIN_MS = 10_000;
// Between servers that relay pings to each other.
const CLOCK_SPREAD_MS = 2000;

/** Pings that go on in order, all behind the last one taken, are not late ones: that clock was set back. */
const wasSetBack = ({ strayAt, seenAt }, at, now) =>
  strayAt !== null && at > strayAt && now - seenAt >= REORDERED_WITHIN_MS;

function seenAtOf(last, at, now) {
  if (now - at <= USUAL_DELAY_MS) return at;
  if (last === null) return now - at <= BELIEVABLE_SLOWNESS_MS ? now : at;
  return at === last.at ? last.seenAt : now;
}

/** Notes a ping's time on its driver, and says whether it is their latest. */
export function timePing(driver, at, now) {
  // A time in the future was taken while our own clock was wrong, and says nothing.
  const last = driver.at === null || driver.seenAt > now + CLOCK_SPREAD_MS ? null : driver;
  if (last !== null && at < last.at && !wasSetBack(last, at, now)) {
    driver.strayAt = at;
    return false;
  }
  driver.seenAt = seenAtOf(last, at, now);
  driver.at = at;
  driver.strayAt = null;
  return true;
}
