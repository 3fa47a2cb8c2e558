import { lockBooking } from '../bookings/queries.js';
import { drivers, lockDriver } from '../drivers/queries.js';
import { withdrawOffersOf } from '../offers/takeDriver.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { withdrawPromise } from './promises.js';
import { listPromisesOf } from './queries.js';

/** Ends a driver's offers and promises, and gives them no more work. A trip that they are on can be finished. */
export const removeDriver = (services, { params: { id }, write }) =>
  write(async (tx) => {
    // Against the usual order of locks, since only the driver's lock keeps their promises from growing.
    const driver = (await lockDriver(tx, { id })) ?? refuse('NOT_FOUND');
    drivers.update(tx, driver, { ...driver, removedAt: driver.removedAt ?? isoTime(services.clock.now()) });
    await withdrawOffersOf(tx, id, null);
    for (const promise of await listPromisesOf(tx, { driverId: id })) {
      const booking = await lockBooking(tx, promise);
      if (booking.reservedDriver?.id === id) withdrawPromise(services, tx, booking, { driverId: id });
    }
    tx.publish('driverRemoved', { id });
    return {};
  });
