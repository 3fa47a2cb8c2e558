import { sql } from 'kysely';
import { defineQuery, defineWrite, firstRow } from '../db/defineQuery.js';

export const insertJob = defineWrite((db, p) =>
  db.insertInto('jobs').values({ id: p.id, kind: p.kind, attempt: 1, due_at: p.dueAt, data: p.data }),
);

/** Takes due jobs by moving them to `leaseEnd`, when another server will take them if this one has died. */
export const claimDueJobs = defineQuery((db, p) =>
  db
    .updateTable('jobs')
    .set({ attempt: sql`attempt + 1`, due_at: p.leaseEnd })
    .where(
      'id',
      'in',
      db
        .selectFrom('jobs')
        .select('id')
        .where('kind', '=', p.kind)
        .where('due_at', '<=', p.now)
        .orderBy('due_at')
        .limit(p.limit)
        .forUpdate()
        .skipLocked(),
    )
    .returning(['id', 'attempt', 'data']),
);

export const findDueJob = defineQuery(
  (db, p) => db.selectFrom('jobs').select('id').where('kind', '=', p.kind).where('due_at', '<=', p.now).limit(1),
  firstRow,
);

export const rescheduleJob = defineWrite((db, p) =>
  db.updateTable('jobs').set({ due_at: p.dueAt }).where('id', '=', p.id).where('attempt', '=', p.attempt),
);

/** The row stays for a while, without its data, so that whoever waits on the job can tell that it was given up. */
export const abandonJob = defineWrite((db, p) =>
  db
    .updateTable('jobs')
    .set({ due_at: null, data: '{}', expires_at: p.expiresAt })
    .where('id', '=', p.id)
    .where('attempt', '=', p.attempt),
);

const selectJob = (db, p) => db.selectFrom('jobs').select(['attempt', 'due_at']).where('id', '=', p.id);
export const findJob = defineQuery(selectJob, firstRow);
export const lockJob = defineQuery((db, p) => selectJob(db, p).forUpdate(), firstRow);

export const deleteJob = defineWrite((db, p) => db.deleteFrom('jobs').where('id', '=', p.id));
