import { deleteJob } from '../jobs/queries.js';

const LEASE_MS = 60_000;
const LONGEST_WAIT_MS = 10 * 60_000;
// About three days.
const MAX_ATTEMPTS = 440;
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

const isRecipientRefused = ({ command, responseCode }) => command === 'RCPT TO' && responseCode >= 500;

export const mailJob = {
  firstLeaseMs: LEASE_MS,
  leaseMs: LEASE_MS,
  retryAfterMs: ({ attempt }, error) =>
    isRecipientRefused(error) || attempt >= MAX_ATTEMPTS ? null : Math.min(500 * 2 ** attempt, LONGEST_WAIT_MS),
  async attempt({ settings, db }, { id, data }) {
    const { createTransport } = await import('nodemailer');
    // One id for every try, so that a mailbox can drop the copy that follows a lost answer.
    const messageId = `<${id}@receipts.citycab>`;
    await createTransport({ url: settings.smtpUrl, ...TIMEOUTS }).sendMail({
      ...data,
      from: settings.mailFrom,
      messageId,
    });
    await db.write(async (tx) => deleteJob(tx, { id }));
  },
};
