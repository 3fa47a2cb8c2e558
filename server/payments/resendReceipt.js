import { findBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { spendAllowance } from '../db/allowances.js';
import { findJob } from '../jobs/queries.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { refuse } from '../Refusal.js';
import { listPayments } from './queries.js';

const RESENDS = { max: 20, minutes: 60 };

export const resendReceipt = (services, { rider, params, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await findBooking(tx, params), rider);
    if (booking.status !== 'completed')
      refuse('INVALID_STATE', { message: 'A trip has a receipt once it is completed.' });
    if (!services.settings.smtpUrl) refuse('MAIL_NOT_SET_UP');
    await spendAllowance(tx, { key: `receipt ${rider.id}`, ...RESENDS }, services.clock.now());
    const payment = (await listPayments(tx, { bookingId: booking.id })).find(({ status }) => status === 'success');
    return (await mailReceiptIfPossible(services, tx, booking, payment)) ?? refuse('EMAIL_MISSING');
  });

/** A job is deleted only when the mail server has taken its mail. */
export async function requireMailed({ db, jobs }, { jobId, sentTo }) {
  await jobs.tried(jobId);
  const job = await findJob(db, { id: jobId });
  if (job?.due_at === null) refuse('INVALID_EMAIL', { message: `The mail server does not take mail for ${sentTo}.` });
  if (job) refuse('MAIL_UNAVAILABLE');
  return { sentTo };
}
