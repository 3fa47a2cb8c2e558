import { findBusinessProfile } from '../accounts/businessProfiles.js';
import { findUser } from '../accounts/queries.js';
import { newId } from '../stamps.js';

/** Where a trip's receipt goes as things stand now, and the field that holds that address; or null. */
export async function receiptAddressOf(session, { userId, internal: { business } }) {
  if (userId === null) return null;
  const profile = business && (await findBusinessProfile(session, { userId }));
  // A profile with another GSTIN is another company's, which must not learn of this trip.
  if (profile && profile.gstin === business.gstin) return { sentTo: profile.billingEmail, field: 'billingEmail' };
  const { email } = await findUser(session, { id: userId });
  return email ? { sentTo: email, field: 'email' } : null;
}

/** Puts a receipt in the outbox. Resolves to `{jobId, sentTo, field}`, or to null with no mail server or no address. */
export async function mailReceiptIfPossible({ settings, jobs }, tx, booking) {
  const address = settings.smtpUrl && (await receiptAddressOf(tx, booking));
  if (!address) return null;
  const jobId = newId();
  jobs.add(tx, 'mail', jobId, { bookingId: booking.id });
  return { jobId, ...address };
}
