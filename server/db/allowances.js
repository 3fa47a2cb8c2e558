import { sql } from 'kysely';
import { refuse } from '../Refusal.js';
import { defineQuery, defineWrite, firstRow } from './defineQuery.js';

const countUse = defineQuery((db, p) => {
  const unlessLapsed = (kept, fresh) => sql`case when allowances.expires_at > ${p.now} then ${kept} else ${fresh} end`;
  return db
    .insertInto('allowances')
    .values({ key: p.key, used: 1, expires_at: p.expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: unlessLapsed(sql`allowances.used + 1`, sql`1`),
        expires_at: unlessLapsed(sql`allowances.expires_at`, sql`excluded.expires_at`),
      }),
    )
    .returning(['used', 'expires_at']);
}, firstRow);

export const refundAllowance = defineWrite((db, p) =>
  db
    .updateTable('allowances')
    .set({ used: sql`used - 1` })
    .where('key', '=', p.key),
);

/**
 * Uses one of `max` tries in `minutes` from each allowance, and resolves to the milliseconds until all of them would
 * have allowed it: 0 if they do. Kept in the database, so that it holds across servers and restarts.
 */
export async function waitForAllowances(tx, allowances, now) {
  let wait = 0;
  for (const { key, max, minutes } of allowances) {
    const { used, expires_at } = await countUse(tx, { key, now, expiresAt: now + minutes * 60_000 });
    if (used > max) wait = Math.max(wait, expires_at - now);
  }
  return wait;
}

export async function spendAllowances(tx, allowances, now) {
  const wait = await waitForAllowances(tx, allowances, now);
  if (wait > 0) refuse('RATE_LIMITED', { retryAfterS: Math.ceil(wait / 1000) });
}

export const spendAllowance = (tx, allowance, now) => spendAllowances(tx, [allowance], now);
