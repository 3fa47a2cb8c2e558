import { parsePlate } from '../../core/plate.js';
import { refuse } from '../Refusal.js';
import { newSecret } from '../stamps.js';
import { insertDriverIfNew, lockDriver, updateDriver } from './queries.js';

const rowOf = (driver) => ({ ...driver, data: JSON.stringify(driver) });

export const saveDriver = (_, { params: { id }, body, write }) =>
  write(async (tx) => {
    const plate = parsePlate(body.plate) ?? refuse('INVALID_PLATE', { field: 'plate' });
    const fresh = {
      photoUrl: null,
      phoneMasked: null,
      merchantId: null,
      ...body,
      id,
      plate,
      tagQr: `citycab:${newSecret()}`,
    };
    insertDriverIfNew(tx, rowOf(fresh));
    const known = await lockDriver(tx, { id });
    // The sticker is on the cab, so it lasts as long as the plate does.
    const driver = known.plate === plate ? { ...fresh, tagQr: known.tagQr } : fresh;
    updateDriver(tx, rowOf(driver));
    return driver;
  });
