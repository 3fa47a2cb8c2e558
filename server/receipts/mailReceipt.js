import { findBusinessProfile } from '../accounts/businessProfiles.js';
import { findUser } from '../accounts/queries.js';
import { newId } from '../stamps.js';

/** Where a trip's receipt goes as things stand now, and the field that holds that address; or null. */
export async function receiptAddressOf(session, { userId, internal: { business } }, { isAskedFor }) {
  if (userId === null) return null;
  const profile = business && (await findBusinessProfile(session, { userId }));
  // Another GSTIN may be a correction or the rider's next employer, so only the rider can send the trip there.
  if (profile && (isAskedFor || profile.gstin === business.gstin))
    return { sentTo: profile.billingEmail, field: 'billingEmail' };
  const { email } = await findUser(session, { id: userId });
  return email ? { sentTo: email, field: 'email' } : null;
}

/** Puts a receipt in the outbox. Resolves to `{jobId, sentTo, field}`, or to null with no mail server or no address. */
export async function mailReceiptIfPossible({ settings, jobs }, tx, booking, options = {}) {
  const address = settings.smtpUrl && (await receiptAddressOf(tx, booking, options));
  if (!address) return null;
  const jobId = newId();
  jobs.add(tx, 'mail', jobId, { bookingId: booking.id, ...options });
  return { jobId, ...address };
}
