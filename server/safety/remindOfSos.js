import { listSosToRemindOf, lockSos, sosEvents } from './queries.js';
import { raiseAlarm, REMIND_EVERY_MS } from './raiseAlarm.js';
import { withLastPing } from './views.js';

const BATCH = 100;

/** Raises each open alert again when its time has come, on whichever server locks it first. */
export async function remindOfSos(services) {
  const { db, clock } = services;
  for (const { id } of await listSosToRemindOf(db, { now: clock.now(), limit: BATCH })) {
    await db.write(async (tx) => {
      const [before, now] = [await lockSos(tx, { id }), clock.now()];
      if (before.remindAt === null || before.remindAt > now) return;
      const event = { ...withLastPing(services, before), remindAt: before.rider && now + REMIND_EVERY_MS };
      sosEvents.update(tx, before, event);
      if (event.rider) await raiseAlarm(services, tx, event);
    });
  }
}
