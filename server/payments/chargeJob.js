import { neverConnected, postJson } from '../http/postJson.js';
import { deleteJob, lockJob } from '../jobs/queries.js';
import { lockPayment } from './lockPayment.js';
import { recordPayment } from './recordPayment.js';

// The first try is short, since a rider is waiting and the gateway must be asked again within 5 s.
const FIRST_TIMEOUT_MS = 3500;
const TIMEOUT_MS = 15_000;
const NEVER_SENT = { status: 'failed', providerRef: null, neverSent: true };

async function askGateway({ paymentUrl }, { id, attempt, data }) {
  try {
    const charge = { action: 'charge', reference: id, ...data };
    const answer = await postJson(paymentUrl, charge, attempt === 1 ? FIRST_TIMEOUT_MS : TIMEOUT_MS);
    const { status, providerRef } = JSON.parse(answer);
    if (status !== 'success' && status !== 'failed') throw new Error('The gateway answered neither success nor failed');
    return { status, providerRef: providerRef == null ? null : String(providerRef) };
  } catch (error) {
    // After any other try the money may have moved, so only the gateway can end the payment.
    if (attempt === 1 && neverConnected(error)) return NEVER_SENT;
    throw error;
  }
}

async function settle(services, tx, id, { status, providerRef, neverSent }) {
  const { booking, payment } = await lockPayment(tx, id);
  if (neverSent && (await lockJob(tx, { id }))?.attempt !== 1) return;
  deleteJob(tx, { id });
  const chargedAfterAll = payment.status === 'failed' && status === 'success';
  if (payment.status === 'pending' || (chargedAfterAll && booking.paymentStatus === 'unpaid')) {
    await recordPayment(services, tx, booking, { ...payment, status, providerRef });
  } else if (chargedAfterAll) {
    tx.afterCommit(() =>
      services.log.error({ reference: id }, 'the gateway charged a payment marked failed: refund it'),
    );
  }
}

export const chargeJob = {
  firstLeaseMs: FIRST_TIMEOUT_MS + 1000,
  leaseMs: TIMEOUT_MS + 1000,
  retryAfterMs: ({ attempt }) => Math.min(250 * 2 ** attempt, 30_000),
  async attempt(services, job) {
    const outcome = await askGateway(services.settings, job);
    await services.db.write((tx) => settle(services, tx, job.id, outcome));
  },
};
