import { requireOwnBooking } from '../bookings/records.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { settleCharge } from './chargeJob.js';
import { askGateway, outcomeOf } from './gateway.js';
import { lockPayment } from './lockPayment.js';
import { findPayment, showPayment } from './queries.js';
import { recordPayment } from './recordPayment.js';

/** Ends the rider's time to approve a payment, so that its job goes on to cancel it. */
export const cancelPayment = (services, { rider, params, write }) =>
  write(async (tx) => {
    const { booking, payment } = await lockPayment(tx, params.id);
    requireOwnBooking(booking, rider);
    if (payment.status === 'pending') {
      if (!payment.expiresAt) refuse('PAYMENT_PENDING');
      await recordPayment(services, tx, booking, payment, { openUrl: null, expiresAt: isoTime(services.clock.now()) });
    }
    return { id: payment.id };
  });

/** Asks the gateway at once, since the rider is waiting to pay another way. */
export async function paymentAfterCancel(services, { id }) {
  const { status, reference } = await findPayment(services.db, { id });
  const answer = status === 'pending' && outcomeOf(await askGateway(services, { action: 'cancel', reference }));
  if (answer && answer.status !== 'pending') await services.db.write((tx) => settleCharge(services, tx, id, answer));
  return showPayment(services.db, { id });
}
