import { changeBooking } from '../bookings/records.js';
import { deleteJob, rescheduleJob } from '../jobs/queries.js';
import { issueCreditNote } from '../receipts/invoices.js';
import { mailReceiptIfPossible } from '../receipts/mailReceipt.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { MONEY_JOB, moveMoney } from './gateway.js';
import { lockPayment } from './lockPayment.js';
import { amountIn, findPayment, findRefund, listRefunds, payments, refunds } from './queries.js';
import { announcePayment } from './recordPayment.js';
import { referenceOf } from './referenceOf.js';

/** What follows from a refund's new state. The booking's version rises, so that the rider's app reads it again. */
async function applyRefund(services, tx, { booking, payment }, refund) {
  // A failed payment's refund returns money that never paid the trip, and so was never invoiced.
  const lowersPrice = refund.status === 'success' && payment.status === 'success';
  const isWhole = lowersPrice && amountIn(await listRefunds(tx, payment), 'success') === payment.amount;
  const after = isWhole ? { ...payment, status: 'refunded' } : payment;
  payments.update(tx, payment, after);
  changeBooking(tx, booking, {});
  await announcePayment(tx, after, booking.stillDue);
  if (!lowersPrice) return;
  await mailReceiptIfPossible(services, tx, booking);
  await issueCreditNote(services, tx, booking, refund);
}

/** Refunds `amount`, or all that is left. Cash is the operator's to hand back, so it counts as refunded at once. */
export async function openRefund(services, tx, locked, { amount: asked, reason }) {
  const { payment } = locked;
  const earlier = await listRefunds(tx, payment);
  const left = payment.amount - amountIn(earlier, 'success', 'pending');
  const amount = asked ?? left;
  if (amount > left || left === 0) refuse('REFUND_TOO_LARGE', { field: 'amount', refundable: left });
  const refund = {
    id: referenceOf(payment.reference ?? payment.id, earlier.length, amount),
    paymentId: payment.id,
    position: earlier.length,
    amount,
    reason,
    status: payment.method === 'cash' ? 'success' : 'pending',
    at: isoTime(services.clock.now()),
  };
  refunds.insert(tx, refund);
  if (refund.status === 'pending') services.jobs.add(tx, 'refund', refund.id, {});
  await applyRefund(services, tx, locked, refund);
  return refund;
}

/** Ends a refund if it is still pending, and resolves to it as it then stands. */
export async function settleRefund(services, tx, id, { status, providerRef = null }) {
  const { paymentId } = (await findRefund(tx, { id })) ?? refuse('NOT_FOUND');
  const locked = await lockPayment(tx, paymentId);
  const before = await findRefund(tx, { id });
  if (before.status !== 'pending') return before;
  const refund = { ...before, status, providerRef };
  deleteJob(tx, refund);
  refunds.update(tx, before, refund);
  await applyRefund(services, tx, locked, refund);
  return refund;
}

export const refundJob = {
  ...MONEY_JOB,
  async attempt(services, job) {
    const { db, settings, clock } = services;
    const { paymentId, amount } = await findRefund(db, job);
    const { reference: chargeReference } = await findPayment(db, { id: paymentId });
    const message = { action: 'refund', reference: job.id, chargeReference, amount };
    const answer = await moveMoney(settings, message, job.attempt);
    await db.write(async (tx) =>
      answer.status === 'pending'
        ? rescheduleJob(tx, { ...job, dueAt: clock.now() + MONEY_JOB.retryAfterMs(job) })
        : settleRefund(services, tx, job.id, answer),
    );
  },
};
