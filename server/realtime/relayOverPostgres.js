import { setTimeout as sleep } from 'node:timers/promises';
import { openChannel } from './openChannel.js';

// One notification for each event would cost as much as the write that caused it.
const GATHER_MS = 4;
const GAP_NOTICE_MS = 1000;

/**
 * Joins this server's bus to those of the others on the same database. Where events may have been missed, the bus
 * hears of a `gap`. Resolves to a function that leaves.
 */
export async function relayOverPostgres({ bus, settings, log }) {
  const channel = await openChannel(settings.databaseUrl, {
    onText: (batch) => JSON.parse(batch).forEach(([topic, message]) => bus.deliver(topic, message)),
    onMissed: () => bus.deliver('gap'),
    log,
  });
  const gathered = [];
  let sending = null;
  let gapTimer = null;

  function announceGap(err) {
    log.warn({ err }, 'an event did not cross between servers');
    clearTimeout(gapTimer);
    gapTimer = setTimeout(() => bus.publish('gap'), GAP_NOTICE_MS);
  }

  // One batch is on its way at a time, so a slow database makes them larger and never lets them pile up.
  async function sendGathered() {
    while (gathered.length > 0) {
      await sleep(GATHER_MS);
      await channel.send(JSON.stringify(gathered.splice(0))).catch(announceGap);
    }
    sending = null;
  }

  bus.relayThrough((topic, message) => {
    gathered.push([topic, message]);
    sending ??= sendGathered();
  });

  return async function leave() {
    bus.relayThrough(null);
    await sending;
    clearTimeout(gapTimer);
    await channel.close();
  };
}
