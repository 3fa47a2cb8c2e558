import { requireMethod } from '../accounts/paymentChoice.js';
import { deleteJob } from '../jobs/queries.js';
import { refuse } from '../Refusal.js';
import { lockPayment } from './lockPayment.js';
import { listRefunds, paymentView, showPayment } from './queries.js';
import { recordPayment } from './recordPayment.js';
import { openRefund, settleRefund } from './refunds.js';

const refuseSettled = () => refuse('INVALID_STATE', { message: 'That is already settled.' });

export const settlePaymentByOperator = (services, { params: { id }, body: { status }, write }) =>
  write(async (tx) => {
    const { booking, payment } = await lockPayment(tx, id);
    if (payment.status === status) return paymentView(tx, payment);
    const isMissingCash = payment.method === 'cash' && status === 'failed';
    if (isMissingCash ? (await listRefunds(tx, payment)).length > 0 : payment.status !== 'pending') refuseSettled();
    // One that the rider could still approve keeps its job, which goes on to cancel it at the gateway.
    if (status === 'success' || !payment.expiresAt) deleteJob(tx, payment);
    return paymentView(tx, await recordPayment(services, tx, booking, payment, { status }));
  });

export const refundPayment = (services, { params, body, write }) =>
  write(async (tx) => {
    const locked = await lockPayment(tx, params.id);
    const { status, method } = locked.payment;
    if (status === 'pending' || status === 'failed') refuse('INVALID_STATE', { message: 'That payment was not made.' });
    requireMethod(services.settings, method);
    const { id, paymentId } = await openRefund(services, tx, locked, { ...body, reason: body.reason.trim() });
    return { id, paymentId };
  });

export const settleRefundByOperator = (services, { params, body, write }) =>
  write(async (tx) => {
    const refund = await settleRefund(services, tx, params.id, body);
    return refund.status === body.status ? showPayment(tx, { id: refund.paymentId }) : refuseSettled();
  });

export async function paymentAfterRefund({ db, jobs }, { id, paymentId }) {
  await jobs.tried(id);
  return showPayment(db, { id: paymentId });
}
