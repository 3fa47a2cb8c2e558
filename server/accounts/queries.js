import { sql } from 'kysely';
import { defineQuery } from '../db/defineQuery.js';
import { defineTable, flag, instant, plain } from '../db/defineTable.js';

export const users = defineTable('users', {
  id: plain,
  phone: plain,
  name: plain,
  email: plain,
  defaultPayment: plain,
  defaultWalletId: plain,
  hasSignedIn: flag,
  createdAt: instant,
  erasedAt: instant,
});

const selectUser = (db, p) => db.selectFrom('users').select(users.columns).where('id', '=', p.id);
export const findUser = defineQuery(selectUser, users.first);
// This weaker lock does not hold up a row that only refers to the user, such as an SOS.
export const lockUser = defineQuery((db, p) => selectUser(db, p).forNoKeyUpdate(), users.first);

/** Gives the phone's user, locked, whether it was there or is the one passed in. */
export const insertUserOrFind = defineQuery(
  (db, p) =>
    db
      .insertInto('users')
      .values(users.values(p))
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ name: sql`users.name` }))
      .returningAll(),
  users.first,
);
