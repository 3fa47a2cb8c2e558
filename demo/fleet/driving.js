import { between } from './chance.js';
import { pathOf, positionAlong, somewhereNear } from './paths.js';

const TICKS = { arriving: 12, atPickup: 20, boarded: 23, ride: 36 };
// A trip that is already under way when the fleet meets it has this much behind it.
const JOINED_AT_TICK = 16;
const TICKS_TO_CONFIRM_TAG = 3;

/** What the meter would show had the trip been driven at a real pace. A rental always runs a little over. */
function meterReadings({ tripType, fares, distanceM, durationS }) {
  if (tripType !== 'rental') {
    return {
      distanceM: Math.round(distanceM * between(0.98, 1.06)),
      durationS: Math.round(durationS * between(0.95, 1.15)),
    };
  }
  const { includedKm, hours } = fares[0].tariff;
  return {
    distanceM: Math.round(Math.max(distanceM, includedKm * 1000) + between(2000, 7000)),
    durationS: Math.round(hours * 3600 + between(-900, 900)),
  };
}

/** The job of driving one booking, to its pickup and then to its drop. `booking` is kept current from outside. */
export function createDriving(booking, { dispatch, roster, tickMs }) {
  const driver = roster.take(booking.driverId);
  driver.position ??= somewhereNear(booking.pickup, 1500);
  const approach = [driver.position, booking.pickup];
  const path = pathOf(booking);
  const job = { drivers: [driver], booking, tick };
  let approachTicks = 0;
  let rideTicks = booking.status === 'on_trip' ? JOINED_AT_TICK : 0;

  const report = (status, meter) => dispatch.setStatus(booking.id, { driverId: driver.id, status, ...meter });

  function driveToPickup({ status, scheduledAt }) {
    const isEarly = scheduledAt && Date.parse(scheduledAt) - Date.now() > TICKS.boarded * tickMs;
    if (isEarly) return null;
    driver.position = positionAlong(approach, Math.min(1, ++approachTicks / TICKS.atPickup));
    if (status === 'driver_assigned') return approachTicks >= TICKS.arriving ? report('arriving') : null;
    return approachTicks >= TICKS.boarded ? report('on_trip') : null;
  }

  function driveToDrop({ userId, taggedBy, tagConfirmed }) {
    // An untagged cab sits in traffic until somebody tags it.
    if (userId) rideTicks++;
    driver.position = positionAlong(path, Math.min(1, rideTicks / TICKS.ride));
    if (taggedBy === 'plate' && !tagConfirmed) {
      return rideTicks >= JOINED_AT_TICK + TICKS_TO_CONFIRM_TAG ? dispatch.confirmTag(booking.id, true) : null;
    }
    return rideTicks > TICKS.ride ? report('completed', meterReadings(booking)) : null;
  }

  async function tick() {
    await (job.booking.status === 'on_trip' ? driveToDrop(job.booking) : driveToPickup(job.booking));
  }

  return job;
}
