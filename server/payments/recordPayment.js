import { TRIP_STATUS_AFTER_PAYMENT } from '../../core/kinds.js';
import { changeBooking } from '../bookings/records.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { isoTime, newId } from '../stamps.js';
import { storePayment } from './queries.js';

/** Stores a payment's new state together with what it means for its locked booking. Resolves to the booking. */
export async function recordPayment(services, tx, before, payment, changes) {
  storePayment(tx, { ...payment, data: JSON.stringify(payment) });
  const isPaid = payment.status === 'success';
  const booking = changeBooking(tx, before, {
    ...changes,
    ...(isPaid && { paymentMethod: payment.method }),
    paymentStatus: TRIP_STATUS_AFTER_PAYMENT[payment.status],
    stillDue: isPaid ? 0 : payment.amount,
  });
  tx.publish('payment', { ...payment, stillDue: booking.stillDue });
  if (isPaid) await mailReceiptIfPossible(services, tx, booking, payment);
  return booking;
}

/** Cash is paid as it is declared. Any other payment is pending, and the gateway is asked after the commit. */
export async function openPayment(services, tx, before, { rider, method, wallet, qr, changes }) {
  const payment = {
    id: newId(),
    bookingId: before.id,
    method,
    walletProvider: wallet?.provider ?? null,
    amount: changes?.amountDue ?? before.amountDue,
    status: method === 'cash' ? 'success' : 'pending',
    providerRef: null,
    at: isoTime(services.clock.now()),
  };
  const booking = await recordPayment(services, tx, before, payment, changes);
  if (payment.status === 'pending') {
    const gstin = booking.internal.business?.gstin;
    const charge = { method, provider: wallet?.provider, qr, phone: rider.phone, gstin, amount: payment.amount };
    services.jobs.add(tx, 'charge', payment.id, charge);
  }
  return { booking, payment };
}
