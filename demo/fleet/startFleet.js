import { hasDriver } from '../../core/bookingStates.js';
import { createDispatchClient } from '../createDispatchClient.js';
import { createBidding } from './createBidding.js';
import { createClaiming } from './createClaiming.js';
import { createDriving } from './createDriving.js';
import { createPromising } from './createPromising.js';
import { createRoster } from './createRoster.js';
import { madeUpDriver } from './madeUpDriver.js';
import { walkUpTrips } from './walkUpTrips.js';

const PINGS_PER_CALL = 1000;
const TICKS_BETWEEN_CATCH_UPS = 30;
// What a driver hears when the rider was quicker. The event that ends the job is already on its way.
const LOST_RACES = ['INVALID_STATE', 'DRIVER_UNAVAILABLE'];

/**
 * A simulated fleet that uses the public dispatch API only. Each open request, ride booked ahead and trip is a job with
 * `drivers` and a `tick()`, and every `tickMs` each job takes a step and its drivers report where they are.
 */
export async function startFleet({ url, key, cities, askForPin, onError, tickMs = 1000 }) {
  const dispatch = createDispatchClient({ url, key });
  const roster = createRoster(dispatch);
  const tools = { dispatch, roster, askForPin, tickMs };
  const requests = new Map();
  const promises = new Map();
  const trips = new Map();
  const running = new Map();
  const homeCity = cities.find((city) => city.active);
  let ticks = 0;

  /** Starts `work`, unless the last run for this owner is still going. */
  function runAlone(owner, work) {
    if (running.has(owner)) return;
    const report = (error) => LOST_RACES.includes(error.code) || onError(error);
    const run = work().catch(report);
    running.set(owner, run);
    run.finally(() => running.delete(owner));
  }

  function end(jobs, id) {
    jobs.get(id)?.drivers.forEach(roster.release);
    jobs.delete(id);
  }

  async function sendPings(drivers) {
    const at = new Date().toISOString();
    const pings = drivers.map(({ id, position }) => ({ driverId: id, ...position, at }));
    while (pings.length > 0) await dispatch.sendPings(pings.splice(0, PINGS_PER_CALL));
  }

  async function comeOnline(job) {
    await Promise.all(job.drivers.map(roster.enrol));
    await sendPings(job.drivers);
    job.isOnline = true;
  }

  const step = (job) => runAlone(job, () => (job.isOnline ? job.tick() : comeOnline(job)));

  function onRequest(request) {
    const known = requests.get(request.rideRequestId);
    if (known && (known.heldFor ?? null) === request.heldFor) return;
    end(requests, request.rideRequestId);
    if (request.heldFor && !madeUpDriver(request.heldFor)) return;
    const job = (request.mode === 'now' ? createBidding : createClaiming)(request, tools);
    requests.set(request.rideRequestId, job);
    step(job);
  }

  function onBooking(booking) {
    if (booking.status !== 'confirmed' || booking.reservedDriver) end(promises, booking.id);
    else if (!promises.has(booking.id)) promises.set(booking.id, createPromising(booking, tools));

    const known = trips.get(booking.id);
    if (known && known.booking.version >= booking.version) return;
    if (!hasDriver(booking.status) || !madeUpDriver(booking.driverId)) end(trips, booking.id);
    else if (known) known.booking = booking;
    else trips.set(booking.id, createDriving(booking, tools));
  }

  const untaggedTrips = () => [...trips.values()].filter(({ booking }) => !booking.userId);

  async function keepCabsToTag() {
    for (const { source, carClass, trip } of homeCity ? walkUpTrips(homeCity) : []) {
      if (untaggedTrips().some(({ booking }) => booking.source === source)) continue;
      const driver = roster.takeFree(homeCity.id, carClass);
      try {
        await roster.enrol(driver);
        onBooking(await dispatch.startTrip({ driverId: driver.id, ...trip }));
      } finally {
        roster.release(driver);
      }
    }
  }

  // Events are lost while the socket is down, and all of them across a restart.
  async function catchUp() {
    const had = [requests, promises, trips].flatMap((jobs) => [...jobs.keys()].map((id) => ({ jobs, id })));
    const [active, upcoming, open] = await Promise.all([
      dispatch.activeBookings(),
      dispatch.upcomingRides(),
      dispatch.openRequests(),
    ]);
    const current = new Map([
      [requests, open.map(({ rideRequestId }) => rideRequestId)],
      [promises, upcoming.map(({ id }) => id)],
      [trips, active.map(({ id }) => id)],
    ]);
    for (const { jobs, id } of had) if (!current.get(jobs).includes(id)) end(jobs, id);
    [...upcoming, ...active].forEach(onBooking);
    open.forEach(onRequest);
  }

  function tick() {
    for (const job of [...requests.values(), ...promises.values(), ...trips.values()]) step(job);
    runAlone(sendPings, () => sendPings(roster.online()));
    runAlone(keepCabsToTag, keepCabsToTag);
    if (++ticks % TICKS_BETWEEN_CATCH_UPS === 0) runAlone(catchUp, catchUp);
  }

  await dispatch.connect({
    request: onRequest,
    'request:closed': ({ rideRequestId }) => end(requests, rideRequestId),
    'booking:status': onBooking,
  });
  await catchUp();
  await keepCabsToTag();
  await Promise.all([...trips.values()].map(comeOnline));
  const timer = setInterval(tick, tickMs);

  return {
    untaggedDriverIds: () => untaggedTrips().map(({ booking }) => booking.driverId),
    tagQrOf: (driverId) => roster.find(driverId)?.tagQr ?? null,
    async close() {
      clearInterval(timer);
      dispatch.close();
      await Promise.all(running.values());
    },
  };
}
