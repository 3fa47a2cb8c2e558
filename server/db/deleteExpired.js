import { defineQuery } from './defineQuery.js';

// Small enough that a backlog never holds up the writes behind it.
const BATCH = 2000;

const deletions = [
  ['answers', 'key'],
  ['jobs', 'id'],
  ['allowances', 'key'],
  ['sign_in_codes', 'code_hash'],
  ['sessions', 'token_hash'],
].map(([table, key]) =>
  defineQuery((db, p) =>
    db
      .deleteFrom(table)
      .where(
        key,
        'in',
        db.selectFrom(table).select(key).where('expires_at', '<=', p.now).limit(BATCH).forUpdate().skipLocked(),
      )
      .returning('expires_at'),
  ),
);

export async function deleteExpired({ db, clock }) {
  for (const deleteBatch of deletions) {
    let deleted;
    do deleted = await db.write((tx) => deleteBatch(tx, { now: clock.now() }));
    while (deleted.length === BATCH);
  }
}
