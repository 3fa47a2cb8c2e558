import { choosePayment, requireMethod } from '../accounts/paymentChoice.js';
import { withWallets } from '../accounts/meansToPay.js';
import { lockBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { spendAllowance } from '../db/allowances.js';
import { refuse } from '../Refusal.js';
import { ON_COMPANY_ACCOUNT } from './payer.js';
import { listTries, showPayment } from './queries.js';
import { readPaymentQr } from './readPaymentQr.js';
import { openPayment } from './recordPayment.js';

const GATEWAY_TRIES = { max: 20, minutes: 60 };

function requireCabCode(scanned, { amountDue, internal }) {
  const code = readPaymentQr(scanned ?? '');
  const isThisCab = code && code.payee === internal.merchantId?.trim().toLowerCase();
  if (!isThisCab || (code.amount ?? amountDue) !== amountDue) refuse('QR_INVALID', { field: 'qr' });
  return scanned.trim();
}

/** Cash and a UPI app are always the rider's own. Otherwise a company that was to pay does, until it has declined. */
async function isCompanyPaying(tx, booking, { method, payer }) {
  if (method === 'cash' || method === 'bharat_qr') {
    return payer === 'company' && refuse('INVALID_INPUT', { field: 'method', message: 'A company pays by pay_later.' });
  }
  if (payer) return payer === 'company';
  if (booking.payer !== 'company') return false;
  return (await listTries(tx, { bookingId: booking.id })).every((earlier) => earlier.payer !== 'company');
}

async function wayAsked(services, tx, { rider, booking, body }) {
  if (await isCompanyPaying(tx, booking, body)) {
    requireMethod(services.settings, ON_COMPANY_ACCOUNT.method);
    return booking.isBusiness ? ON_COMPANY_ACCOUNT : refuse('COMPANY_NOT_LISTED', { field: 'payer' });
  }
  const way = choosePayment(services, await withWallets(tx, rider), body.method, body.walletId);
  return { ...way, payer: 'rider', qr: way.method === 'bharat_qr' ? requireCabCode(body.qr, booking) : undefined };
}

export const payForTrip = (services, { rider, body, write }) =>
  write(async (tx) => {
    const booking = requireOwnBooking(await lockBooking(tx, { id: body.bookingId }), rider);
    if (booking.status !== 'completed')
      refuse('INVALID_STATE', { message: 'A trip is paid for once it is completed.' });
    if (booking.paymentStatus === 'paid') refuse('ALREADY_PAID');
    if (booking.paymentStatus === 'pending') refuse('PAYMENT_PENDING');
    const way = await wayAsked(services, tx, { rider, booking, body });
    if (way.method !== 'cash')
      await spendAllowance(tx, { key: `pay ${booking.id}`, ...GATEWAY_TRIES }, services.clock.now());
    const { payment } = await openPayment(services, tx, booking, way);
    return { id: payment.id };
  });

export async function paymentAfterFirstTry({ db, jobs }, { id }) {
  await jobs.tried(id);
  return showPayment(db, { id });
}
