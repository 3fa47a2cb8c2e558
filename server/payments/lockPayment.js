import { lockBooking } from '../bookings/queries.js';
import { refuse } from '../Refusal.js';
import { findPayment } from './queries.js';

/** Locks a payment's booking, then reads the payment as it stands under that lock. */
export async function lockPayment(tx, id) {
  const { bookingId } = (await findPayment(tx, { id })) ?? refuse('NOT_FOUND');
  const [booking, payment] = await Promise.all([lockBooking(tx, { id: bookingId }), findPayment(tx, { id })]);
  return { booking, payment };
}
