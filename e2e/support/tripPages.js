import { rideAt } from '../../test-support/rides.js';
import { button } from './planning.js';

export const radio = (page, name) => page.getByRole('radio', { name });

/** Waits for text on the screen that is in front. */
export const sees = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

export async function openFromMenu(page, item, menu = 'Menu') {
  await button(page, menu).click();
  await page.getByRole('dialog').getByRole('button', { name: item, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export const tripCards = (page) => page.getByTestId('trip');

export async function openNewestTrip(page) {
  await openFromMenu(page, 'Trips');
  await tripCards(page).first().click();
}

/** A rider with these wallets linked, each also under `wallets[provider]`. */
export async function riderWith(server, providers = [], profile = {}) {
  const rider = await server.signIn({ name: 'Asha Rao', ...profile });
  const wallets = {};
  for (const provider of providers) wallets[provider] = await rider.post('/wallets', { provider });
  return { ...rider, wallets };
}

export const byWallet = (wallet) => ({ paymentMethod: 'wallet', walletId: wallet.id });

/** A completed trip of the rider's, paid in cash. */
export async function paidTrip(server, rider, options) {
  const { booking } = await rideAt(server, 'completed', { rider, ...options });
  await rider.post('/payments', { bookingId: booking.id, method: 'cash' });
  return booking;
}

export async function paymentsOf(rider, booking) {
  const { payments } = await rider.get(`/bookings/${booking.id}`);
  return payments.map(({ method, status }) => `${method} ${status}`);
}
