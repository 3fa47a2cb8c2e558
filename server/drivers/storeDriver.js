import { parsePlate } from '../../core/plate.js';
import { refuse } from '../Refusal.js';
import { newSecret } from '../stamps.js';
import { drivers, findSticker, insertDriverIfNew, insertStickerIfNone, lockDriver } from './queries.js';

const NO_RECORD = { trips: 0, cancelled: 0, late: 0 };

/** Adds or changes a driver, and leaves them locked. */
export async function storeDriver(tx, id, { checksPin, priorRecord, ...details }) {
  const plate = parsePlate(details.plate) ?? refuse('INVALID_PLATE', { field: 'plate' });
  if (priorRecord?.late > priorRecord?.trips)
    refuse('INVALID_INPUT', {
      field: 'priorRecord',
      message: 'A driver cannot be late for more trips than they made.',
    });
  const given = {
    photoUrl: null,
    phoneMasked: null,
    merchantId: null,
    ...details,
    id,
    plate,
    checksPin: checksPin ?? false,
    removedAt: null,
    // Sent once, it is kept: a tool that only renews the rating does not wipe a driver's past.
    ...(priorRecord && { priorRecord }),
  };
  insertDriverIfNew(tx, drivers.rowOf({ priorRecord: NO_RECORD, ownRecord: NO_RECORD, ...given }));
  // The sticker is on the cab, so all who drive that plate share it.
  insertStickerIfNone(tx, { plate, tagQr: `citycab:${newSecret()}` });
  const [known, tagQr] = await Promise.all([lockDriver(tx, { id }), findSticker(tx, { plate })]);
  const driver = { ...known, ...given };
  drivers.update(tx, known, driver);
  return { driver, tagQr };
}
