import { sql } from 'kysely';
import { defineQuery, defineWrite } from '../db/defineQuery.js';

export const storeCode = defineWrite((db, p) => {
  const fresh = { tries: 0, expires_at: p.expiresAt };
  return db
    .insertInto('sign_in_codes')
    .values({ code_hash: p.codeHash, phone: p.phone, ...fresh })
    .onConflict((conflict) => conflict.column('code_hash').doUpdateSet(fresh));
});

/** Counts a try against each of the phone's live codes, and gives their hashes. */
export const countTryOfCodes = defineQuery(
  (db, p) =>
    db
      .updateTable('sign_in_codes')
      .set({ tries: sql`tries + 1` })
      .where('phone', '=', p.phone)
      .where('tries', '<', p.maxTries)
      .where('expires_at', '>', p.now)
      .returning('code_hash'),
  (rows) => rows.map((row) => row.code_hash),
);

const deleteOfPhone = (db, p) => db.deleteFrom('sign_in_codes').where('phone', '=', p.phone);
export const deleteCodes = defineWrite(deleteOfPhone);
export const deleteCode = defineWrite((db, p) => deleteOfPhone(db, p).where('code_hash', '=', p.codeHash));
export const deleteEarlierCodes = defineWrite((db, p) =>
  deleteOfPhone(db, p)
    .where('code_hash', '<>', p.codeHash)
    .where('expires_at', '<=', db.selectFrom('sign_in_codes').select('expires_at').where('code_hash', '=', p.codeHash)),
);
