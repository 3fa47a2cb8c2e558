import { DAY_MS } from '../../core/timeUnits.js';
import { abandonJob, claimDueJobs, findDueJob, insertJob, rescheduleJob } from './queries.js';

// For each kind, so that a hung mail server cannot hold up charges.
const MAX_AT_ONCE = 500;
const ABANDONED_KEPT_MS = DAY_MS;

/**
 * Calls to a gateway that must outlive a crash. A job is a row, made in the transaction that needs it, and tried
 * until its `attempt(services, job)` deletes it. A kind also has `firstLeaseMs` and `leaseMs`, for how long a try
 * is left alone, and `retryAfterMs(job, error)`, which is null to give up.
 */
export function createJobs(services, kinds) {
  const { db, clock, log } = services;
  const running = new Map();
  const underWay = Object.fromEntries(Object.keys(kinds).map((kind) => [kind, 0]));
  const roomFor = (kind) => MAX_AT_ONCE - underWay[kind];

  async function attempt(kind, job) {
    try {
      await kinds[kind].attempt(services, job);
    } catch (err) {
      const delay = kinds[kind].retryAfterMs(job, err);
      log[delay === null ? 'error' : 'warn']({ err, kind, id: job.id, attempt: job.attempt }, 'job failed');
      const [tried, now] = [{ id: job.id, attempt: job.attempt }, clock.now()];
      await db.write(async (tx) =>
        delay === null
          ? abandonJob(tx, { ...tried, expiresAt: now + ABANDONED_KEPT_MS })
          : rescheduleJob(tx, { ...tried, dueAt: now + delay }),
      );
    }
  }

  function start(kind, job) {
    // A try that has outlived its lease is slow, not dead.
    if (running.has(job.id)) return;
    underWay[kind]++;
    const trying = attempt(kind, job)
      .catch((err) => log.warn({ err, kind, id: job.id }, 'job waits for its lease to end'))
      .finally(() => {
        underWay[kind]--;
        running.delete(job.id);
      });
    running.set(job.id, trying);
  }

  return {
    add(tx, kind, id, data) {
      insertJob(tx, { id, kind, dueAt: clock.now() + kinds[kind].firstLeaseMs, data: JSON.stringify(data) });
      // With no room, it is taken up when its lease ends.
      tx.afterCommit(() => roomFor(kind) > 0 && start(kind, { id, attempt: 1, data }));
    },

    async startDue() {
      for (const [kind, { leaseMs }] of Object.entries(kinds)) {
        const now = clock.now();
        const limit = roomFor(kind);
        if (limit <= 0 || !(await findDueJob(db, { kind, now }))) continue;
        const claimed = await db.write((tx) => claimDueJobs(tx, { kind, now, limit, leaseEnd: now + leaseMs }));
        for (const job of claimed) start(kind, { ...job, data: JSON.parse(job.data) });
      }
    },

    /** Waits for this server's try at a job, if one is under way. */
    tried: (id) => running.get(id),

    async idle() {
      while (running.size > 0) await Promise.all(running.values());
    },
  };
}
