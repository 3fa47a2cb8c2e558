import { hash } from 'node:crypto';
import { defineQuery, defineWrite, firstRecord } from '../db/defineQuery.js';
import { newSecret } from '../stamps.js';

const MAX_SESSIONS_PER_RIDER = 10;

const hashToken = (token) => hash('sha256', token, 'base64url');

const findRider = defineQuery(
  (db, p) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .select('users.data')
      .where('token_hash', '=', p.tokenHash),
  firstRecord,
);

const insertSession = defineWrite((db, p) =>
  db.insertInto('sessions').values({ token_hash: p.tokenHash, user_id: p.userId, created_at: p.now }),
);

const deleteSession = defineWrite((db, p) => db.deleteFrom('sessions').where('token_hash', '=', p.tokenHash));

const listSessions = defineQuery((db, p) =>
  db.selectFrom('sessions').select('token_hash').where('user_id', '=', p.userId).orderBy('created_at', 'desc'),
);

export async function findSession(db, token) {
  const tokenHash = hashToken(token);
  const rider = await findRider(db, { tokenHash });
  return rider && { rider, tokenHash };
}

export function endSession(tx, tokenHash) {
  deleteSession(tx, { tokenHash });
  tx.publish('signedOut', tokenHash);
}

/** Resolves to the new token, which is never stored. The rider's oldest sessions make way. */
export async function startSession(tx, userId, now) {
  const surplus = (await listSessions(tx, { userId })).slice(MAX_SESSIONS_PER_RIDER - 1);
  for (const { token_hash } of surplus) endSession(tx, token_hash);
  const token = newSecret();
  insertSession(tx, { tokenHash: hashToken(token), userId, now });
  return token;
}
