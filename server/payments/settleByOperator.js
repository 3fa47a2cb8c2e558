import { deleteJob } from '../jobs/queries.js';
import { refuse } from '../Refusal.js';
import { lockPayment } from './lockPayment.js';
import { recordPayment } from './recordPayment.js';

export const settleByOperator = (services, { params: { id }, body: { status }, write }) =>
  write(async (tx) => {
    const { booking, payment } = await lockPayment(tx, id);
    if (payment.status === status) return payment;
    const isMissingCash = payment.method === 'cash' && status === 'failed';
    if (payment.status !== 'pending' && !isMissingCash)
      refuse('INVALID_STATE', { message: 'That payment is already settled.' });
    deleteJob(tx, { id });
    const settled = { ...payment, status };
    await recordPayment(services, tx, booking, settled);
    return settled;
  });
