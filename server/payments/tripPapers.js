import { findOwnBooking } from '../bookings/findOwnBooking.js';
import { findBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { spendAllowance } from '../db/allowances.js';
import { findJob } from '../jobs/queries.js';
import { invoicePage } from '../receipts/invoicePage.js';
import { listInvoices } from '../receipts/invoices.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { refuse } from '../Refusal.js';
import { listPayments } from './queries.js';

const RESENDS = { max: 20, minutes: 60 };

/** All that a receipt tells of: the trip, the payment that settled it if any, and its invoice and credit notes. */
export async function papersOf(db, booking) {
  const bookingId = booking.id;
  const [tries, invoices] = await Promise.all([listPayments(db, { bookingId }), listInvoices(db, { bookingId })]);
  return { booking, payment: tries.find(({ status }) => status === 'success' || status === 'refunded'), invoices };
}

export async function showInvoice(services, { rider, params }) {
  const booking = await findOwnBooking(services, params.id, rider);
  if (booking.paymentStatus !== 'paid') refuse('INVALID_STATE', { message: 'A trip has an invoice once it is paid.' });
  return invoicePage(await papersOf(services.db, booking));
}

export const resendReceipt = (services, { rider, params, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await findBooking(tx, params), rider);
    if (booking.status !== 'completed')
      refuse('INVALID_STATE', { message: 'A trip has a receipt once it is completed.' });
    if (!services.settings.smtpUrl) refuse('MAIL_NOT_SET_UP');
    await spendAllowance(tx, { key: `receipt ${rider.id}`, ...RESENDS }, services.clock.now());
    return (await mailReceiptIfPossible(services, tx, booking, { isAskedFor: true })) ?? refuse('EMAIL_MISSING');
  });

/** A job is deleted only when the mail server has taken its mail. */
export async function requireMailed({ db, jobs }, { jobId, sentTo, field }) {
  await jobs.tried(jobId);
  const job = await findJob(db, { id: jobId });
  if (job?.due_at === null) {
    refuse('INVALID_EMAIL', { field, sentTo, message: `The mail server does not take mail for ${sentTo}.` });
  }
  if (job) refuse('MAIL_UNAVAILABLE');
  return { sentTo };
}
