import { driverIdOf, madeUpDriver } from './madeUpDriver.js';

/** The drivers in use. One is `held` by each job that has it, and is made up and enrolled when first needed. */
export function createRoster(dispatch) {
  const drivers = new Map();

  function take(id) {
    if (!drivers.has(id)) drivers.set(id, { ...madeUpDriver(id), held: 0, tagQr: null, position: null });
    const driver = drivers.get(id);
    driver.held++;
    return driver;
  }

  function takeFree(cityId, carClass) {
    let index = 0;
    while (drivers.get(driverIdOf(cityId, carClass, index))?.held) index++;
    return take(driverIdOf(cityId, carClass, index));
  }

  async function enrol(driver) {
    driver.tagQr ??= (await dispatch.saveDriver(driver.id, driver.profile)).tagQr;
  }

  return {
    take,
    takeFree,
    enrol,
    release: (driver) => driver.held--,
    find: (id) => drivers.get(id),
    online: () => [...drivers.values()].filter(({ held, tagQr, position }) => held && tagQr && position),
  };
}
