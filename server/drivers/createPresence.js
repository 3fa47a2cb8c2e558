import { hasDriver } from '../../core/bookingStates.js';
import { CAR_CLASSES } from '../../core/carClasses.js';
import { isoTime } from '../stamps.js';
import { createDriverGrid } from './createDriverGrid.js';

const ONLINE_MS = 60_000;
const REMEMBERED_MS = 10 * 60_000;
const INVITED_PER_CLASS = 8;
const INVITE_RADIUS_M = 10_000;

const pingOf = ({ lat, lng, heading, at }, bookingId) => ({ bookingId, lat, lng, heading, at: isoTime(at) });

/** Where each driver last was. Every server keeps its own copy from the bus; the next pings refill a lost one. */
export function createPresence({ bus, clock }) {
  const drivers = new Map();
  const grids = Object.fromEntries(CAR_CLASSES.map((carClass) => [carClass, createDriverGrid()]));

  function hear({ id, carClass, lat, lng, heading, at, trip }) {
    let driver = drivers.get(id);
    if (!driver) drivers.set(id, (driver = { id, carClass, lat, lng, heading, at, isBusy: false, cell: null }));
    if (at < driver.at) return;
    if (carClass !== driver.carClass) grids[driver.carClass].remove(driver);
    driver.carClass = carClass;
    driver.lat = lat;
    driver.lng = lng;
    driver.heading = heading;
    driver.at = at;
    driver.isBusy = trip !== null;
    grids[carClass].place(driver);
    if (trip?.followerId) bus.deliver('cabMoved', { userId: trip.followerId, ping: pingOf(driver, trip.id) });
  }

  bus.on('pings', (pings) => pings.forEach(hear));
  bus.on('booking', ({ booking, formerDriverId }) => {
    const isBusy = hasDriver(booking.status);
    const driver = drivers.get(isBusy ? booking.driverId : formerDriverId);
    if (driver) driver.isBusy = isBusy;
  });

  return {
    isBusy: (driverId) => drivers.get(driverId)?.isBusy === true,

    lastPing: (driverId, bookingId) => (drivers.has(driverId) ? pingOf(drivers.get(driverId), bookingId) : null),

    nearestFree(point, carClass) {
      const onlineSince = clock.now() - ONLINE_MS;
      const accepts = (driver) => !driver.isBusy && driver.at >= onlineSince;
      return grids[carClass]
        .nearest(point, { count: INVITED_PER_CLASS, radiusM: INVITE_RADIUS_M, accepts })
        .map(({ id }) => id);
    },

    forgetSilent() {
      const since = clock.now() - REMEMBERED_MS;
      for (const driver of drivers.values()) {
        if (driver.at >= since) continue;
        grids[driver.carClass].remove(driver);
        drivers.delete(driver.id);
      }
    },
  };
}
