import { isDeepStrictEqual } from 'node:util';
import { changeBooking } from '../bookings/records.js';
import { drivers, lockDriver } from '../drivers/queries.js';
import { storeDriver } from '../drivers/storeDriver.js';
import { cardOf, operatorView } from '../drivers/views.js';
import { withdrawOffersOf } from '../offers/takeDriver.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { withdrawPromise } from './promises.js';
import { lockPromisesOf } from './queries.js';

/** Runs `change`, which locks the driver and gives `{driver}` as changed, and brings their promises into line. */
async function keepingPromisesTrue(services, tx, driverId, change) {
  // Bookings are locked before their driver. They are read again, as only the driver's lock keeps them from growing.
  await lockPromisesOf(tx, { driverId });
  const changed = await change();
  const card = cardOf(changed.driver);
  for (const booking of await lockPromisesOf(tx, { driverId })) {
    if (changed.driver.removedAt || card.carClass !== booking.carClass)
      withdrawPromise(services, tx, booking, { driverId });
    else if (!isDeepStrictEqual(card, booking.reservedDriver)) changeBooking(tx, booking, { reservedDriver: card });
  }
  return changed;
}

export const saveDriver = (services, { params: { id }, body, write }) =>
  write(async (tx) => operatorView(await keepingPromisesTrue(services, tx, id, () => storeDriver(tx, id, body))));

async function markRemoved({ clock }, tx, id) {
  const before = (await lockDriver(tx, { id })) ?? refuse('NOT_FOUND');
  const driver = { ...before, removedAt: before.removedAt ?? isoTime(clock.now()) };
  drivers.update(tx, before, driver);
  await withdrawOffersOf(tx, id, null);
  return { driver };
}

/** Ends a driver's offers and promises, and gives them no more work. A trip that they are on can be finished. */
export const removeDriver = (services, { params: { id }, write }) =>
  write(async (tx) => {
    await keepingPromisesTrue(services, tx, id, () => markRemoved(services, tx, id));
    tx.publish('driverRemoved', { id });
    return {};
  });
