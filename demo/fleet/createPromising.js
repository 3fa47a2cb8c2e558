import { driverIdOf } from './madeUpDriver.js';

const TICKS_TO_DECIDE = 2;
// Apart from the drivers who bid and cruise, so that nothing keeps them from their promise.
const FIRST_INDEX = 100;

/** The job of finding a driver who will promise one ride booked ahead. */
export function createPromising({ id, cityId, carClass }, { dispatch, roster }) {
  let index = FIRST_INDEX;
  let ticks = 0;

  async function promiseBy(driver) {
    try {
      await roster.enrol(driver);
      await dispatch.reserve(id, driver.id);
      return true;
    } catch (error) {
      if (error.code === 'DRIVER_UNAVAILABLE') return false;
      throw error;
    } finally {
      roster.release(driver);
    }
  }

  async function tick() {
    if (++ticks < TICKS_TO_DECIDE) return;
    while (!(await promiseBy(roster.take(driverIdOf(cityId, carClass, index))))) index++;
  }

  return { drivers: [], tick };
}
