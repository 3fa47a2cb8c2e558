import { setTimeout as rest } from 'node:timers/promises';
import { forgetAnswersOf } from '../http/actOnce.js';
import { deleteJob, rescheduleJob } from '../jobs/queries.js';
import { dropTextsOf } from '../texts/textJob.js';
import * as queries from './queries.js';

// Small enough that other riders' writes are never held up for long.
const BATCH = 100;
const LEASE_MS = 60_000;
// By then a call that was let in just before the deletion has ended, and so has any search that it began.
const SECOND_LOOK_MS = 2 * 60 * 60_000;

const HISTORIES = [
  {
    listPage: queries.listTripPage,
    blank: [queries.blankTrips, queries.blankRatings, queries.blankRefunds, queries.deleteTripLinks],
  },
  { listPage: queries.listSosPage, blank: [queries.blankSosEvents] },
  { listPage: queries.listProblemPage, blank: [queries.blankProblems] },
];

async function blankInBatches(db, userId, { listPage, blank }) {
  let page = [{ id: '', shown_at: 0 }];
  do {
    const [cursor, startedAt] = [page.at(-1), performance.now()];
    page = await db.write(async (tx) => {
      const rows = await listPage(tx, { ...cursor, userId, limit: BATCH });
      for (const statement of blank) statement(tx, { ids: rows.map(({ id }) => id) });
      return rows;
    });
    // Leaves the database to others for at least half of the time.
    if (page.length === BATCH) await rest(performance.now() - startedAt);
  } while (page.length === BATCH);
}

/** Takes a deleted rider's places and words out of their history. It is a job so that a crash cannot leave any. */
export const eraseJob = {
  firstLeaseMs: LEASE_MS,
  leaseMs: LEASE_MS,
  retryAfterMs: () => LEASE_MS,
  async attempt({ db, clock }, { id, attempt, data: { userId, erasedAt } }) {
    const dueAt = erasedAt + SECOND_LOOK_MS;
    const isLast = clock.now() >= dueAt;
    for (const history of HISTORIES) await blankInBatches(db, userId, history);
    await db.write(async (tx) => {
      for (const deletion of queries.ACCOUNT_DELETIONS) deletion(tx, { userId });
      forgetAnswersOf(tx, { userId });
      dropTextsOf(tx, userId);
      if (isLast) deleteJob(tx, { id });
      else rescheduleJob(tx, { id, attempt, dueAt });
    });
  },
};
