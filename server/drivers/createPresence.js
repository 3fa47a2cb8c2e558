import { hasDriver } from '../../core/bookingStates.js';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { isoTime } from '../stamps.js';
import { createDriverGrid } from './createDriverGrid.js';
import { timePing } from './timePing.js';

const ONLINE_MS = 60_000;
const REMEMBERED_MS = 10 * 60_000;
const INVITED_PER_CLASS = 8;
const INVITE_RADIUS_M = 10_000;

const pingOf = ({ id, lat, lng, heading, seenAt }, bookingId) => ({
  bookingId,
  driverId: id,
  lat,
  lng,
  heading,
  at: isoTime(seenAt),
});

const newDriver = ({ id, carClass, lat, lng, heading }) => ({
  ...{ id, carClass, lat, lng, heading, isBusy: false, cell: null },
  ...{ at: null, heardAt: null, seenAt: null, strayAt: null },
});

/** Where each driver last was. Every server keeps its own copy from the bus; the next pings refill a lost one. */
export function createPresence({ bus, clock }) {
  const drivers = new Map();
  const grids = Object.fromEntries(CAR_CLASSES.map((carClass) => [carClass, createDriverGrid()]));

  function hear(ping, now) {
    const { id, carClass, trip } = ping;
    let driver = drivers.get(id);
    if (!driver) drivers.set(id, (driver = newDriver(ping)));
    driver.heardAt = now;
    if (!timePing(driver, ping.at, now)) return;
    if (carClass !== driver.carClass) grids[driver.carClass].remove(driver);
    driver.carClass = carClass;
    driver.lat = ping.lat;
    driver.lng = ping.lng;
    driver.heading = ping.heading;
    driver.isBusy = trip !== null;
    grids[carClass].place(driver);
    if (trip?.followerId) bus.deliver('cabMoved', { userId: trip.followerId, ping: pingOf(driver, trip.id) });
  }

  /** A cab on a trip is kept, since its rider is told when it was last seen. */
  function forgetIfFree(driver) {
    if (driver.isBusy) return;
    grids[driver.carClass].remove(driver);
    drivers.delete(driver.id);
  }

  bus.on('pings', (pings) => {
    const now = clock.now();
    for (const ping of pings) hear(ping, now);
  });
  bus.on('booking', ({ booking, formerDriverId }) => {
    const isBusy = hasDriver(booking.status);
    const driver = drivers.get(isBusy ? booking.driverId : formerDriverId);
    if (driver) driver.isBusy = isBusy;
  });
  bus.on('driverRemoved', ({ id }) => drivers.has(id) && forgetIfFree(drivers.get(id)));

  return {
    isBusy: (driverId) => drivers.get(driverId)?.isBusy === true,

    lastPing: (driverId, bookingId) => (drivers.has(driverId) ? pingOf(drivers.get(driverId), bookingId) : null),

    nearestFree(point, carClass) {
      const now = clock.now();
      const accepts = (driver) => !driver.isBusy && Math.abs(now - driver.seenAt) <= ONLINE_MS;
      return grids[carClass]
        .nearest(point, { count: INVITED_PER_CLASS, radiusM: INVITE_RADIUS_M, accepts })
        .map(({ id }) => id);
    },

    forgetSilent() {
      const now = clock.now();
      for (const driver of drivers.values()) if (Math.abs(now - driver.heardAt) > REMEMBERED_MS) forgetIfFree(driver);
    },
  };
}
