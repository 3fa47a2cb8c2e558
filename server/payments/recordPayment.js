import { TRIP_STATUS_AFTER_PAYMENT } from '../../core/kinds.js';
import { changeBooking } from '../bookings/records.js';
import { issueInvoice } from '../receipts/invoices.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { isoTime, newId } from '../stamps.js';
import { listTries, payments, paymentView } from './queries.js';
import { referenceOf } from './referenceOf.js';

/** Tells dispatch of a payment. Its `stillDue` is the driver's to collect, as cash just declared still is. */
export async function announcePayment(tx, payment, stillDue) {
  tx.publish('payment', { ...(await paymentView(tx, payment)), stillDue });
}

async function applyToTrip(services, tx, before, payment, changes) {
  const isPaid = payment.status === 'success';
  const booking = changeBooking(tx, before, {
    ...changes,
    ...(isPaid && { paymentMethod: payment.method, payer: payment.payer }),
    paymentStatus: TRIP_STATUS_AFTER_PAYMENT[payment.status],
    stillDue: isPaid ? 0 : payment.amount,
  });
  await announcePayment(tx, payment, payment.method === 'cash' ? payment.amount : booking.stillDue);
  if (isPaid) {
    await mailReceiptIfPossible(services, tx, booking);
    await issueInvoice(services, tx, booking);
  }
  return booking;
}

/** Stores a payment's new state together with what it means for its locked booking. Resolves to the payment. */
export async function recordPayment(services, tx, booking, before, changes) {
  const payment = { ...before, ...changes };
  if (payment.status !== 'pending') payment.openUrl = null;
  payments.update(tx, before, payment);
  await applyToTrip(services, tx, booking, payment);
  return payment;
}

/** A try that never reached the gateway has given its reference back, and keeps it only as its id. */
function nextReference(bookingId, tries) {
  const reference = referenceOf(bookingId, tries.filter((earlier) => earlier.reference !== null).length);
  return { reference, id: tries.some(({ id }) => id === reference) ? newId() : reference };
}

/** Cash is paid as it is declared. Any other payment is pending, and the gateway is asked after the commit. */
export async function openPayment(services, tx, before, { method, payer, wallet, qr, changes }) {
  const tries = await listTries(tx, { bookingId: before.id });
  const payment = {
    ...(method === 'cash' ? { id: newId(), reference: null } : nextReference(before.id, tries)),
    bookingId: before.id,
    position: tries.length,
    method,
    payer,
    mayCharge: payer === 'rider',
    walletProvider: wallet?.provider ?? null,
    amount: changes?.amountDue ?? before.amountDue,
    status: method === 'cash' ? 'success' : 'pending',
    providerRef: null,
    openUrl: null,
    expiresAt: null,
    at: isoTime(services.clock.now()),
  };
  payments.insert(tx, payment);
  if (payment.status === 'pending') services.jobs.add(tx, 'charge', payment.id, { qr });
  return { booking: await applyToTrip(services, tx, before, payment, changes), payment };
}
