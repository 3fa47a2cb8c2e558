import { choosePayment } from '../accounts/paymentChoice.js';
import { withWallets } from '../accounts/withMeansToPay.js';
import { lockBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { spendAllowance } from '../db/allowances.js';
import { refuse } from '../Refusal.js';
import { findPayment } from './queries.js';
import { readPaymentQr } from './readPaymentQr.js';
import { openPayment } from './recordPayment.js';

const GATEWAY_TRIES = { max: 20, minutes: 60 };

function requireCabCode(scanned, { amountDue, internal }) {
  const code = readPaymentQr(scanned ?? '');
  const isThisCab = code && code.payee === internal.merchantId?.trim().toLowerCase();
  if (!isThisCab || (code.amount ?? amountDue) !== amountDue) refuse('QR_INVALID', { field: 'qr' });
  return scanned.trim();
}

export const payForTrip = (services, { rider, body, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, { id: body.bookingId }), rider);
    if (booking.status !== 'completed')
      refuse('INVALID_STATE', { message: 'A trip is paid for once it is completed.' });
    if (booking.paymentStatus === 'paid') refuse('ALREADY_PAID');
    if (booking.paymentStatus === 'pending') refuse('PAYMENT_PENDING');
    const { method, wallet } = choosePayment(services, await withWallets(tx, rider), body.method, body.walletId);
    const qr = method === 'bharat_qr' ? requireCabCode(body.qr, booking) : undefined;
    if (method !== 'cash')
      await spendAllowance(tx, { key: `pay ${booking.id}`, ...GATEWAY_TRIES }, services.clock.now());
    return (await openPayment(services, tx, booking, { rider, method, wallet, qr })).payment;
  });

export async function paymentAfterFirstTry({ db, jobs }, { id }) {
  await jobs.tried(id);
  return findPayment(db, { id });
}
