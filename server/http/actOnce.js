import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS } from '../../core/timeUnits.js';
import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { Refusal, refuse } from '../Refusal.js';

const KEPT_FOR_MS = DAY_MS;
// 132 bits: a short key keeps the index small.
const KEY_LENGTH = 22;
// Stored in place of an answer.
const [DONE, BARRED] = ['true', 'false'];

const insertAnswer = (db, p) =>
  db.insertInto('answers').values({ key: p.key, user_id: p.userId, expires_at: p.expiresAt, data: p.data });
const dataOf = (rows) => rows[0]?.data;

const storeAnswer = defineWrite(insertAnswer);
const findAnswer = defineQuery((db, p) => db.selectFrom('answers').select('data').where('key', '=', p.key), dataOf);
const storeOrFind = defineQuery(
  (db, p) =>
    insertAnswer(db, p)
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ data: sql`answers.data` }))
      .returning('data'),
  dataOf,
);

/** Removes the stored answers that may hold a rider's details. */
export const forgetAnswersOf = defineWrite((db, p) => db.deleteFrom('answers').where('user_id', '=', p.userId));

export const storedKeyOf = (scopedKey) => hash('sha256', scopedKey, 'base64url').slice(0, KEY_LENGTH);

const rowOf = ({ clock }, key, data, userId = null) => ({ key, data, userId, expiresAt: clock.now() + KEPT_FOR_MS });

function replay(data, reload) {
  if (data === BARRED) refuse('NOT_DONE');
  if (data === DONE) return undefined;
  return reload ? reload(JSON.parse(data)) : JSON.parse(data);
}

/** A `write` that calls `keep(tx, result)` in the transaction of each action that is not refused. */
const writeKeeping = (db, keep) => (action) =>
  db.write(async (tx) => {
    const result = await action(tx);
    if (!(result instanceof Refusal)) await keep(tx, result);
    return result;
  });

/**
 * Runs `act(write)` so that a key has one effect. The answer is stored in the transaction that makes the change.
 * A repeat is therefore refused, by the rules or else by the key's unique index, and is given that answer.
 * With `reload(id)`, only the record's id is stored, and a repeat is given the record as it now stands.
 */
export async function actOnce(services, key, act, { userId, reload, actsOutside }) {
  const { db } = services;
  const write = writeKeeping(db, (tx, answer) =>
    storeAnswer(tx, rowOf(services, key, JSON.stringify(reload ? answer.id : answer), reload ? null : userId)),
  );

  // A rollback cannot undo a call to a gateway, so there the key is looked up first.
  const known = actsOutside && (await findAnswer(db, { key }));
  if (known) return replay(known, reload);
  try {
    return await act(write);
  } catch (error) {
    const stored = error instanceof Refusal && error.status < 500 && (await findAnswer(db, { key }));
    if (!stored) throw error;
    return replay(stored, reload);
  }
}

/** For a call that is harmless to repeat. Only that it was done is stored, for a probe to find. */
export const actUnlessBarred = (services, key, act) =>
  act(writeKeeping(services.db, async (tx) => replay(await storeOrFind(tx, rowOf(services, key, DONE)))));

/** Gives what a key's call did, without acting. If it has done nothing it is barred, so that it cannot arrive later. */
export const probe = async (services, key, { reload }) =>
  replay(await services.db.write((tx) => storeOrFind(tx, rowOf(services, key, BARRED))), reload);
