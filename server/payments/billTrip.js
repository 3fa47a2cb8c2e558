import { findWallet } from '../accounts/paymentChoice.js';
import { findUser } from '../accounts/queries.js';
import { withWallets } from '../accounts/withMeansToPay.js';
import { changeBooking } from '../bookings/records.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { openPayment } from './recordPayment.js';

/** Completes a booking with `changes`, and charges its wallet if it has one. Resolves to the booking. */
export async function billTrip(services, tx, booking, changes) {
  // A trip that no one tagged is settled with the driver, outside the app.
  if (booking.userId === null) return changeBooking(tx, booking, changes);
  if (changes.amountDue === 0) {
    const free = changeBooking(tx, booking, { ...changes, paymentStatus: 'paid' });
    await mailReceiptIfPossible(services, tx, free, null);
    return free;
  }

  if (booking.paymentMethod === 'wallet' && services.settings.paymentUrl) {
    const rider = await withWallets(tx, await findUser(tx, { id: booking.userId }));
    const wallet = findWallet(rider, booking.walletId);
    if (wallet) return (await openPayment(services, tx, booking, { rider, method: 'wallet', wallet, changes })).booking;
  }
  return changeBooking(tx, booking, { ...changes, paymentStatus: 'unpaid', stillDue: changes.amountDue });
}
