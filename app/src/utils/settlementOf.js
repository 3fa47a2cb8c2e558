const STATUS_AFTER = { success: 'paid', pending: 'pending', failed: 'unpaid' };

/**
 * Whether a completed trip is paid, pending or unpaid, and the Payment that made it so, if that is known.
 * `answered` is a Payment that the server has just answered with, which the booking may not hold yet.
 */
export function settlementOf({ paymentStatus, payments = [] }, answered) {
  const isNews = answered && paymentStatus !== 'paid' && !payments.some(({ id }) => id === answered.id);
  if (isNews) return { status: STATUS_AFTER[answered.status], payment: answered };
  const last = payments.at(-1);
  return { status: paymentStatus, payment: STATUS_AFTER[last?.status] === paymentStatus ? last : undefined };
}
