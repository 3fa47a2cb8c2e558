import { defineQuery, defineWrite, firstRecord, records } from '../db/defineQuery.js';

// A payment changes only while its booking is locked.

export const storePayment = defineWrite((db, p) =>
  db
    .insertInto('payments')
    .values({ id: p.id, booking_id: p.bookingId, status: p.status, data: p.data })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ status: p.status, data: p.data })),
);

export const findPayment = defineQuery(
  (db, p) => db.selectFrom('payments').select('data').where('id', '=', p.id),
  firstRecord,
);

export const listPayments = defineQuery(
  (db, p) => db.selectFrom('payments').select('data').where('booking_id', '=', p.bookingId).orderBy('id'),
  records,
);
