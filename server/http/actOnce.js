import { defineQuery, defineWrite, firstRecord } from '../db/defineQuery.js';
import { Refusal } from '../Refusal.js';

const KEPT_FOR_MS = 24 * 60 * 60_000;

const storeAnswer = defineWrite((db, p) =>
  db.insertInto('answers').values({ key: p.key, expires_at: p.expiresAt, data: p.data }),
);
const findAnswer = defineQuery(
  (db, p) => db.selectFrom('answers').select('data').where('key', '=', p.key),
  firstRecord,
);

/**
 * Runs `act(write)` so that a key has one effect. The answer is stored in the transaction that makes the change.
 * A repeat is therefore refused, by the rules or else by the key's unique index, and is given that answer.
 */
export async function actOnce({ db, clock }, key, act) {
  const write = (action) =>
    db.write(async (tx) => {
      const answer = await action(tx);
      if (!(answer instanceof Refusal)) {
        storeAnswer(tx, { key, expiresAt: clock.now() + KEPT_FOR_MS, data: JSON.stringify(answer) });
      }
      return answer;
    });

  try {
    return await act(write);
  } catch (error) {
    const firstAnswer = error instanceof Refusal && error.status < 500 && (await findAnswer(db, { key }));
    if (firstAnswer) return firstAnswer;
    throw error;
  }
}
