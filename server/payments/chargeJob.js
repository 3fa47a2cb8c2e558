import { findUser } from '../accounts/queries.js';
import { findBooking } from '../bookings/queries.js';
import { neverConnected } from '../http/postJson.js';
import { deleteJob, lockJob, rescheduleJob } from '../jobs/queries.js';
import { isoTime } from '../stamps.js';
import { accountOf, MONEY_JOB, moveMoney } from './gateway.js';
import { lockPayment } from './lockPayment.js';
import { findPayment, listRefunds, payments } from './queries.js';
import { recordPayment } from './recordPayment.js';
import { openRefund } from './refunds.js';

const TIME_TO_APPROVE_MS = 5 * 60_000;
const ASK_AGAIN_MS = 2000;

async function failUnsent(services, tx, { booking, payment }) {
  deleteJob(tx, payment);
  if (payment.status !== 'pending') return;
  await recordPayment(services, tx, booking, payment, { status: 'failed', reference: null });
}

/** Lets a company be charged if the gateway lists it for the rider now, and else fails the payment. */
async function checkCompany(services, { id }, rider, gstin) {
  const isListed = (await accountOf(services, rider)).companies.includes(gstin);
  return services.db.write(async (tx) => {
    const locked = await lockPayment(tx, id);
    const { payment } = locked;
    if (payment.mayCharge) return true;
    const mayCharge = isListed && payment.status === 'pending';
    if (mayCharge) payments.update(tx, payment, { ...payment, mayCharge });
    else await failUnsent(services, tx, locked);
    return mayCharge;
  });
}

/** Keeps the gateway's final answer. A success that comes too late pays the trip, or is refunded if something else has. */
export async function settleCharge(services, tx, id, { status, providerRef }) {
  const { booking, payment } = await lockPayment(tx, id);
  deleteJob(tx, payment);
  const isLate = payment.status === 'failed' && status === 'success' && (await listRefunds(tx, payment)).length === 0;
  if (payment.status === 'pending' || (isLate && booking.paymentStatus === 'unpaid')) {
    await recordPayment(services, tx, booking, payment, { status, providerRef });
  } else if (isLate) {
    await openRefund(services, tx, { booking, payment }, { reason: 'The trip was already paid.' });
  }
}

async function waitForRider(services, tx, job, { openUrl }) {
  const { booking, payment } = await lockPayment(tx, job.id);
  const now = services.clock.now();
  rescheduleJob(tx, { ...job, dueAt: now + ASK_AGAIN_MS });
  if (payment.status !== 'pending' || payment.expiresAt) return;
  await recordPayment(services, tx, booking, payment, { openUrl, expiresAt: isoTime(now + TIME_TO_APPROVE_MS) });
}

/** The charge or its cancel, whichever is due; or null if there is nothing to send. */
async function messageFor(services, { id, data }) {
  const { db, clock } = services;
  const payment = await findPayment(db, { id });
  const { reference, method, amount } = payment;
  const isOver = payment.expiresAt && (payment.status === 'failed' || clock.now() >= Date.parse(payment.expiresAt));
  if (isOver) return { action: 'cancel', reference };
  if (payment.status !== 'pending') return null;
  const booking = await findBooking(db, { id: payment.bookingId });
  const rider = await findUser(db, { id: booking.userId });
  const gstin = payment.payer === 'company' ? booking.internal.business.gstin : undefined;
  if (!payment.mayCharge && !(await checkCompany(services, payment, rider, gstin))) return null;
  const provider = payment.walletProvider ?? undefined;
  return { action: 'charge', reference, method, provider, qr: data.qr, phone: rider.phone, gstin, amount };
}

export const chargeJob = {
  ...MONEY_JOB,
  async attempt(services, job) {
    const { db, settings } = services;
    const message = await messageFor(services, job);
    if (!message) return;
    let answer;
    try {
      answer = await moveMoney(settings, message, job.attempt);
    } catch (error) {
      // After any other try the money may have moved, so only the gateway can end the payment.
      if (job.attempt !== 1 || !neverConnected(error)) throw error;
      return db.write(async (tx) => {
        const locked = await lockPayment(tx, job.id);
        if ((await lockJob(tx, job))?.attempt === 1) await failUnsent(services, tx, locked);
      });
    }
    await db.write((tx) =>
      answer.status === 'pending'
        ? waitForRider(services, tx, job, answer)
        : settleCharge(services, tx, job.id, answer),
    );
  },
};
