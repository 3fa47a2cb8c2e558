import { TRIP_STATUS_AFTER_PAYMENT } from '@citycab/core/kinds.js';

/**
 * Whether a completed trip is paid, pending or unpaid, and the Payment that made it so, if that is known.
 * `answered` is a Payment that the server has just answered with, which the booking may not hold yet.
 */
export function settlementOf({ paymentStatus, payments = [] }, answered) {
  const isNews = answered && paymentStatus !== 'paid' && !payments.some(({ id }) => id === answered.id);
  if (isNews) return { status: TRIP_STATUS_AFTER_PAYMENT[answered.status], payment: answered };
  // A late success may be followed by a try that failed.
  const last = payments.find(({ status }) => status !== 'failed') ?? payments.at(-1);
  return {
    status: paymentStatus,
    payment: TRIP_STATUS_AFTER_PAYMENT[last?.status] === paymentStatus ? last : undefined,
  };
}
