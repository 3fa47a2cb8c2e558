import { hash } from 'node:crypto';
import { DAY_MS } from '../../core/timeUnits.js';
import { defineQuery, defineWrite, firstRow } from '../db/defineQuery.js';
import { newSecret } from '../stamps.js';
import { users } from './queries.js';

const UNUSED_LIFE_MS = 180 * DAY_MS;

const hashToken = (token) => hash('sha256', token, 'base64url');

const findLiveSession = defineQuery(
  (db, p) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .select([...users.columns, 'sessions.expires_at'])
      .where('token_hash', '=', p.tokenHash)
      .where('sessions.expires_at', '>', p.now),
  firstRow,
);

const insertSession = defineWrite((db, p) =>
  db
    .insertInto('sessions')
    .values({ token_hash: p.tokenHash, user_id: p.userId, created_at: p.now, expires_at: p.expiresAt }),
);

const extendSession = defineWrite((db, p) =>
  db.updateTable('sessions').set({ expires_at: p.expiresAt }).where('token_hash', '=', p.tokenHash),
);

const deleteSession = defineWrite((db, p) => db.deleteFrom('sessions').where('token_hash', '=', p.tokenHash));

const deleteSessionsOf = defineQuery((db, p) =>
  db.deleteFrom('sessions').where('user_id', '=', p.userId).returning('token_hash'),
);

export async function findSession({ db, clock, log }, token) {
  const [tokenHash, now] = [hashToken(token), clock.now()];
  const row = await findLiveSession(db, { tokenHash, now });
  if (!row) return null;
  const expiresAt = now + UNUSED_LIFE_MS;
  // Use is noted once a day, and a database that cannot be written still lets riders read.
  if (expiresAt - row.expires_at >= DAY_MS) {
    await db
      .write(async (tx) => extendSession(tx, { tokenHash, expiresAt }))
      .catch((err) => log.warn({ err }, 'a session could not be extended'));
  }
  return { rider: users.read(row), tokenHash };
}

export function endSession(tx, tokenHash) {
  deleteSession(tx, { tokenHash });
  tx.publish('signedOut', tokenHash);
}

export async function endSessionsOf(tx, userId) {
  for (const { token_hash } of await deleteSessionsOf(tx, { userId })) tx.publish('signedOut', token_hash);
}

/** Resolves to the new token, which is never stored. Other sessions end, as the number may have changed hands. */
export async function startSession(tx, userId, now) {
  await endSessionsOf(tx, userId);
  const token = newSecret();
  insertSession(tx, { tokenHash: hashToken(token), userId, now, expiresAt: now + UNUSED_LIFE_MS });
  return token;
}
