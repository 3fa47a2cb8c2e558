import { isDeepStrictEqual } from 'node:util';
import { awaitsDriver } from '../../core/tripRules.js';
import { between } from './chance.js';
import { pathOf, positionAlong, somewhereNear } from './paths.js';

const TICKS = { arriving: 12, atPickup: 20, boarded: 23, ride: 36, rerouted: 16 };
// A trip that is already under way when the fleet meets it has this much behind it.
const JOINED_AT_TICK = 16;
const TICKS_TO_CONFIRM_TAG = 3;
const TOLL = { kind: 'toll', amount: 8500 };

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

const wholeRide = (route, ticks) => ({ route, path: pathOf(route), ticks, length: TICKS.ride });

const hasSameRoute = (a, b) => isDeepStrictEqual([a.drop, a.stops], [b.drop, b.stops]);

/** From where the cab is, by the stops that have been added, to where the trip now ends. */
function restOfRide(route, former, position) {
  const added = route.stops.filter((stop) => !former.stops.some((old) => isDeepStrictEqual(old, stop)));
  return { route, path: [position, ...added, route.drop ?? route.pickup], ticks: 0, length: TICKS.rerouted };
}

/** The job of driving one booking, to its pickup and then to its drop. `booking` is kept current from outside. */
export function createDriving(booking, { dispatch, roster, askForPin, tickMs }) {
  const driver = roster.take(booking.driverId);
  driver.position ??= somewhereNear(booking.pickup, 1500);
  const approach = [driver.position, booking.pickup];
  const job = { drivers: [driver], booking, tick };
  let approachTicks = 0;
  let ticksTagged = 0;
  // The part of the ride since its route last changed.
  let leg = booking.status === 'on_trip' ? wholeRide(booking, JOINED_AT_TICK) : null;

  const report = (status, fields) => dispatch.setStatus(booking.id, { driverId: driver.id, status, ...fields });

  function driveToPickup({ status, scheduledAt }) {
    const isEarly = scheduledAt && Date.parse(scheduledAt) - Date.now() > TICKS.boarded * tickMs;
    if (isEarly) return null;
    driver.position = positionAlong(approach, Math.min(1, ++approachTicks / TICKS.atPickup));
    if (status === 'driver_assigned') return approachTicks >= TICKS.arriving ? report('arriving') : null;
    const pin = askForPin(booking.id);
    return pin && approachTicks >= TICKS.boarded ? report('on_trip', { pin }) : null;
  }

  function driveToDrop(trip) {
    leg ??= wholeRide(trip, 0);
    if (!hasSameRoute(trip, leg.route)) leg = restOfRide(trip, leg.route, driver.position);
    // An untagged cab sits in traffic until somebody tags it.
    if (trip.userId) leg.ticks++;
    driver.position = positionAlong(leg.path, Math.min(1, leg.ticks / leg.length));
    const awaitsAnswer = trip.userId && awaitsDriver(trip);
    ticksTagged = awaitsAnswer ? ticksTagged + 1 : 0;
    if (awaitsAnswer) return ticksTagged >= TICKS_TO_CONFIRM_TAG ? dispatch.confirmTag(trip.id, trip.userId) : null;
    if (leg.ticks <= leg.length) return null;
    return report('completed', { ...meterReadings(trip), extras: trip.tripType === 'outstation' ? [TOLL] : [] });
  }

  async function tick() {
    await (job.booking.status === 'on_trip' ? driveToDrop(job.booking) : driveToPickup(job.booking));
  }

  return job;
}
