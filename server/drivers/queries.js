import { defineQuery, defineWrite, firstRecord, records } from '../db/defineQuery.js';

/** Held while a driver bids or is given a trip, so that a busy driver is left with no live offer. */
export const lockDriver = defineQuery(
  (db, p) => db.selectFrom('drivers').select('data').where('id', '=', p.id).forUpdate(),
  firstRecord,
);

export const lockDrivers = defineQuery(
  (db, p, { isOneOf }) => db.selectFrom('drivers').select('data').where(isOneOf('id', p.ids)).orderBy('id').forUpdate(),
  records,
);

const driverColumns = (p) => ({ car_class: p.carClass, plate: p.plate, tag_qr: p.tagQr, data: p.data });

export const insertDriverIfNew = defineWrite((db, p) =>
  db
    .insertInto('drivers')
    .values({ id: p.id, ...driverColumns(p) })
    .onConflict((conflict) => conflict.column('id').doNothing()),
);

export const updateDriver = defineWrite((db, p) =>
  db.updateTable('drivers').set(driverColumns(p)).where('id', '=', p.id),
);
