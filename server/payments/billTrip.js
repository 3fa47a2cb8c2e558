import { agreedAmountOf } from '../../core/agreedAmount.js';
import { findWallet } from '../accounts/paymentChoice.js';
import { findUser } from '../accounts/queries.js';
import { withWallets } from '../accounts/meansToPay.js';
import { changeBooking } from '../bookings/records.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { ON_COMPANY_ACCOUNT } from './payer.js';
import { listTries } from './queries.js';
import { openPayment } from './recordPayment.js';

/** How a completed trip is paid without a tap, or null if it must wait for one. */
async function agreedWayToPay({ settings }, tx, trip) {
  if (!settings.paymentUrl || trip.amountDue > agreedAmountOf(trip)) return null;
  if (trip.payer === 'company') return ON_COMPANY_ACCOUNT;
  if (trip.paymentMethod === 'pay_later') return { method: 'pay_later', payer: 'rider' };
  if (trip.paymentMethod !== 'wallet') return null;
  const wallet = findWallet(await withWallets(tx, await findUser(tx, { id: trip.userId })), trip.walletId);
  return wallet && { method: 'wallet', payer: 'rider', wallet };
}

/** Completes a booking with `changes`, and charges what its rider agreed to. Resolves to the booking. */
export async function billTrip(services, tx, booking, changes) {
  // A trip that no one tagged is settled with the driver, outside the app.
  if (booking.userId === null) return changeBooking(tx, booking, changes);
  if (changes.amountDue === 0) {
    const free = changeBooking(tx, booking, { ...changes, paymentStatus: 'paid' });
    await mailReceiptIfPossible(services, tx, free);
    return free;
  }

  const way = await agreedWayToPay(services, tx, { ...booking, ...changes });
  if (way) return (await openPayment(services, tx, booking, { ...way, changes })).booking;
  return changeBooking(tx, booking, { ...changes, paymentStatus: 'unpaid', stillDue: changes.amountDue });
}

/** For a tag that is confirmed after its trip has ended. A trip that the rider has tried to pay is left to them. */
export async function chargeIfAgreed(services, tx, booking) {
  if (booking.paymentStatus !== 'unpaid' || (await listTries(tx, { bookingId: booking.id })).length > 0) return booking;
  const way = await agreedWayToPay(services, tx, booking);
  return way ? (await openPayment(services, tx, booking, way)).booking : booking;
}
