import { SECOND } from '../../../test-support/movableClock.js';
import { waitFor } from '../../../test-support/waitFor.js';

export const reload = (rider, { id }) => rider.get(`/bookings/${id}`);
export const cancel = (rider, { id }) => rider.post(`/bookings/${id}/cancel`);
export const pay = (rider, booking, method, fields) =>
  rider.post('/payments', { bookingId: booking.id, method, ...fields });
export const refund = (server, payment, fields, options) =>
  server.dispatch.post(`/dispatch/payments/${payment.id}/refund`, { reason: 'A detour', ...fields }, options);

/** A rider with one linked wallet, and the choices that book a trip to it. */
export async function riderWithWallet(server, { provider = 'Play Wallet', ...profile } = {}) {
  const rider = await server.signIn(profile);
  const wallet = await rider.post('/wallets', { provider });
  return { rider, wallet, choices: { paymentMethod: 'wallet', walletId: wallet.id } };
}

export const chargesTo = (server, rider) =>
  server.gateways.payment.charges.filter(({ phone }) => phone === rider.phone);

/** The booking, once the server's own work has brought it to this payment status. */
export const whenPayment = (rider, booking, paymentStatus) =>
  waitFor(async () => {
    const current = await reload(rider, booking);
    return current.paymentStatus === paymentStatus && current;
  }, `the trip to be ${paymentStatus}`);

/** Lets the server's time pass in steps until `check` holds. */
export const asTimePasses = (server, check, stepMs = 30 * SECOND) =>
  waitFor(async () => {
    await server.advance(stepMs);
    return check();
  }, check.toString());
