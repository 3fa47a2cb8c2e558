import { findBusinessProfile } from '../accounts/businessProfiles.js';
import { findUser } from '../accounts/queries.js';
import { newId } from '../stamps.js';
import { writeReceipt } from './writeReceipt.js';

/** Puts a receipt in the outbox. Resolves to `{jobId, sentTo}`, or to null with no mail server or no address. */
export async function mailReceiptIfPossible({ settings, jobs }, tx, booking, payment) {
  if (!settings.smtpUrl) return null;
  const rider = await findUser(tx, { id: booking.userId });
  const { business } = booking.internal;
  // The company is the one booked for; its address may have been corrected since.
  const current = business && (await findBusinessProfile(tx, { userId: rider.id }));
  const billing = business && (current?.gstin === business.gstin ? current : business);
  const to = billing?.billingEmail ?? rider.email;
  if (!to) return null;
  const jobId = newId();
  jobs.add(tx, 'mail', jobId, { to, ...writeReceipt(booking, payment) });
  return { jobId, sentTo: to };
}
