import { findBooking } from '../bookings/queries.js';
import { deleteJob } from '../jobs/queries.js';
import { invoiceAttachments } from '../receipts/invoicePage.js';
import { receiptAddressOf } from '../receipts/mailReceipt.js';
import { writeReceipt } from '../receipts/writeReceipt.js';
import { papersOf } from './tripPapers.js';

const LEASE_MS = 60_000;
const LONGEST_WAIT_MS = 10 * 60_000;
// About three days.
const MAX_ATTEMPTS = 440;
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

const isRecipientRefused = ({ command, responseCode }) => command === 'RCPT TO' && responseCode >= 500;

async function send({ settings, db }, id, booking, to) {
  const papers = await papersOf(db, booking);
  const { createTransport } = await import('nodemailer');
  await createTransport({ url: settings.smtpUrl, ...TIMEOUTS }).sendMail({
    ...writeReceipt(papers),
    attachments: invoiceAttachments(papers),
    to,
    from: settings.mailFrom,
    // One id for every try, so that a mailbox can drop the copy that follows a lost answer.
    messageId: `<${id}@receipts.citycab>`,
  });
}

/** The mail is written afresh at each try, so it follows a corrected address, and stops for a deleted account. */
export const receiptJob = {
  firstLeaseMs: LEASE_MS,
  leaseMs: LEASE_MS,
  retryAfterMs: ({ attempt }, error) =>
    isRecipientRefused(error) || attempt >= MAX_ATTEMPTS ? null : Math.min(500 * 2 ** attempt, LONGEST_WAIT_MS),
  async attempt(services, { id, data }) {
    const booking = await findBooking(services.db, { id: data.bookingId });
    const address = await receiptAddressOf(services.db, booking, data);
    if (address) await send(services, id, booking, address.sentTo);
    await services.db.write(async (tx) => deleteJob(tx, { id }));
  },
};
