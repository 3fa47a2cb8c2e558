import { claimsOpenAt } from '../../core/schedule.js';
import { somewhereNear } from './paths.js';

const TICKS_TO_DECIDE = 3;

/** The job of taking one scheduled ride, by the driver who promised it if one has. */
export function createClaiming({ rideRequestId, cityId, pickup, fares, scheduledAt, heldFor }, { dispatch, roster }) {
  const driver = heldFor ? roster.take(heldFor) : roster.takeFree(cityId, fares[0].carClass);
  driver.position ??= somewhereNear(pickup, 2000);
  let ticks = 0;

  async function tick() {
    if (++ticks < TICKS_TO_DECIDE || Date.now() < claimsOpenAt(Date.parse(scheduledAt))) return;
    await dispatch.claim(rideRequestId, driver.id);
  }

  return { drivers: [driver], heldFor, tick };
}
