import { hash } from 'node:crypto';
import { defineQuery, defineWrite, firstRecord } from '../db/defineQuery.js';
import { Refusal } from '../Refusal.js';

const KEPT_FOR_MS = 24 * 60 * 60_000;
// 132 bits: a short key keeps the index small.
const KEY_LENGTH = 22;

const storeAnswer = defineWrite((db, p) =>
  db.insertInto('answers').values({ key: p.key, user_id: p.userId, expires_at: p.expiresAt, data: p.data }),
);
const findAnswer = defineQuery(
  (db, p) => db.selectFrom('answers').select('data').where('key', '=', p.key),
  firstRecord,
);

/** Removes the stored answers that may hold a rider's details. */
export const forgetAnswersOf = defineWrite((db, p) => db.deleteFrom('answers').where('user_id', '=', p.userId));

/**
 * Runs `act(write)` so that a key has one effect. The answer is stored in the transaction that makes the change.
 * A repeat is therefore refused, by the rules or else by the key's unique index, and is given that answer.
 * With `reload(id)`, only the record's id is stored, and a repeat is given the record as it now stands.
 */
export async function actOnce({ db, clock }, scopedKey, act, { userId, reload, actsOutside }) {
  const key = hash('sha256', scopedKey, 'base64url').slice(0, KEY_LENGTH);
  const write = (action) =>
    db.write(async (tx) => {
      const answer = await action(tx);
      if (answer instanceof Refusal) return answer;
      const kept = reload
        ? { userId: null, data: JSON.stringify(answer.id) }
        : { userId, data: JSON.stringify(answer) };
      storeAnswer(tx, { key, expiresAt: clock.now() + KEPT_FOR_MS, ...kept });
      return answer;
    });

  try {
    // A rollback cannot undo a call to a gateway, so there the key is looked up first.
    return (actsOutside && (await findAnswer(db, { key }))) || (await act(write));
  } catch (error) {
    const stored = error instanceof Refusal && error.status < 500 && (await findAnswer(db, { key }));
    if (!stored) throw error;
    return reload ? reload(stored) : stored;
  }
}
