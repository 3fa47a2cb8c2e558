import { defineWrite } from '../db/defineQuery.js';
import { deleteJob } from '../jobs/queries.js';
import { newId } from '../stamps.js';
import { sendText, SMS_TIMEOUT_MS, wasNotSent } from './sendText.js';
import { writeText } from './templates.js';

// These texts are news, which would mislead if it came much later.
const WORTH_SENDING_MS = 30 * 60_000;
const LONGEST_WAIT_MS = 30_000;
const LEASE_MS = SMS_TIMEOUT_MS + 5000;

// A job's id starts with its rider and its topic, which is how the unsent ones are found.
const deleteTexts = defineWrite((db, p) =>
  db.deleteFrom('jobs').where('kind', '=', 'text').where('id', 'like', p.pattern),
);

export const dropTextsOf = (tx, userId) => deleteTexts(tx, { pattern: `${userId}/%` });
export const dropTextsAbout = (tx, { userId, topic }) => deleteTexts(tx, { pattern: `${userId}/${topic}/%` });

/**
 * Sends `{template, to, values}` after the commit, for the rider `userId`.
 * It replaces an unsent text on the same `topic`, such as a booking's id, so old news never follows new.
 */
export function queueText({ jobs, clock }, tx, text) {
  dropTextsAbout(tx, text);
  const data = { message: writeText(text), staleAt: clock.now() + WORTH_SENDING_MS };
  jobs.add(tx, 'text', `${text.userId}/${text.topic}/${newId()}`, data);
}

export const textJob = {
  firstLeaseMs: LEASE_MS,
  leaseMs: LEASE_MS,
  // One that may have gone out is not sent again.
  retryAfterMs: ({ attempt }, error) => (wasNotSent(error) ? Math.min(500 * 2 ** attempt, LONGEST_WAIT_MS) : null),
  async attempt({ settings, clock, db, log }, { id, data: { message, staleAt } }) {
    if (clock.now() < staleAt) await sendText(settings, message);
    else log.error({ template: message.template }, 'a text could not be sent in time');
    await db.write(async (tx) => deleteJob(tx, { id }));
  },
};
