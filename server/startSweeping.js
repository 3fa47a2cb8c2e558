import { deleteExpired } from './db/deleteExpired.js';
import { expireOffers } from './offers/expireOffers.js';
import { meetDeadlines } from './requests/meetDeadlines.js';
import { remindOfSos } from './safety/remindOfSos.js';

// Deadlines are rows; these only look for the ones that have passed. Every server runs them all.
const SWEEPS = [
  { name: 'offers', everyMs: 250, run: expireOffers },
  { name: 'auto-accept', everyMs: 250, run: ({ autoAccept }) => autoAccept() },
  { name: 'deadlines', everyMs: 250, run: meetDeadlines },
  { name: 'invitations', everyMs: 1000, run: ({ inviteDrivers }) => inviteDrivers() },
  { name: 'alerts', everyMs: 5000, run: remindOfSos },
  { name: 'jobs', everyMs: 250, run: ({ jobs }) => jobs.startDue() },
  { name: 'old rows', everyMs: 60_000, run: deleteExpired },
  { name: 'old pings', everyMs: 60_000, run: ({ presence }) => presence.forgetSilent() },
];

export async function sweepOnce(services) {
  for (const { run } of SWEEPS) await run(services);
  await services.jobs.idle();
}

/** Returns a function that stops sweeping and waits for what is under way. */
export function startSweeping(services) {
  const underWay = new Map();

  async function sweep({ name, run }) {
    try {
      await run(services);
    } catch (err) {
      services.log.warn({ err, sweep: name }, 'sweep failed and will run again');
    }
  }

  const timers = SWEEPS.map((task) =>
    setInterval(() => {
      if (underWay.has(task)) return;
      underWay.set(
        task,
        sweep(task).then(() => underWay.delete(task)),
      );
    }, task.everyMs),
  );

  return async function stop() {
    timers.forEach(clearInterval);
    await Promise.all(underWay.values());
  };
}
