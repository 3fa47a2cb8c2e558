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
    .returning('used');
}, firstRow);

export const refundAllowance = defineWrite((db, p) =>
  db
    .updateTable('allowances')
    .set({ used: sql`used - 1` })
    .where('key', '=', p.key),
);

/** Uses one of `max` tries in `minutes`. Kept in the database, so that it holds across servers and restarts. */
export async function spendAllowance(tx, { key, max, minutes }, now) {
  const { used } = await countUse(tx, { key, now, expiresAt: now + minutes * 60_000 });
  if (used > max) refuse('RATE_LIMITED');
}
