import { sql } from 'kysely';
import { defineQuery, defineWrite, firstRecord, firstRow } from '../db/defineQuery.js';

const selectUser = (db, p) => db.selectFrom('users').select('data').where('id', '=', p.id);
export const findUser = defineQuery(selectUser, firstRecord);
export const lockUser = defineQuery((db, p) => selectUser(db, p).forUpdate(), firstRecord);

/** Gives the phone's user, locked, whether it was there or is the one passed in. */
export const insertUserOrFind = defineQuery(
  (db, p) =>
    db
      .insertInto('users')
      .values({ id: p.id, phone: p.phone, data: p.data })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ data: sql`users.data` }))
      .returning('data'),
  firstRecord,
);

export const updateUser = defineWrite((db, p) => db.updateTable('users').set({ data: p.data }).where('id', '=', p.id));

export const storeCode = defineWrite((db, p) => {
  const fresh = { code_hash: p.codeHash, tries: 0, expires_at: p.expiresAt };
  return db
    .insertInto('sign_in_codes')
    .values({ phone: p.phone, ...fresh })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(fresh));
});

export const countTryOfCode = defineQuery(
  (db, p) =>
    db
      .updateTable('sign_in_codes')
      .set({ tries: sql`tries + 1` })
      .where('phone', '=', p.phone)
      .where('tries', '<', p.maxTries)
      .where('expires_at', '>', p.now)
      .returning('code_hash'),
  firstRow,
);

export const deleteCode = defineWrite((db, p) => db.deleteFrom('sign_in_codes').where('phone', '=', p.phone));
