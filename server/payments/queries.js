import { defineQuery } from '../db/defineQuery.js';
import { defineTable, flag, instant, plain } from '../db/defineTable.js';

// A payment and its refunds change only while their booking is locked.

export const payments = defineTable('payments', {
  id: plain,
  bookingId: plain,
  position: plain,
  reference: plain,
  method: plain,
  payer: plain,
  mayCharge: flag,
  walletProvider: plain,
  amount: plain,
  status: plain,
  providerRef: plain,
  openUrl: plain,
  expiresAt: instant,
  at: instant,
});

export const refunds = defineTable('refunds', {
  id: plain,
  paymentId: plain,
  position: plain,
  amount: plain,
  reason: plain,
  status: plain,
  providerRef: plain,
  at: instant,
});

const selectPayments = (db) => db.selectFrom('payments').select(payments.columns);
const selectRefunds = (db) => db.selectFrom('refunds').select(refunds.columns);

export const findPayment = defineQuery((db, p) => selectPayments(db).where('id', '=', p.id), payments.first);

export const listTries = defineQuery(
  (db, p) => selectPayments(db).where('booking_id', '=', p.bookingId).orderBy('position').orderBy('id'),
  payments.all,
);

export const findRefund = defineQuery((db, p) => selectRefunds(db).where('id', '=', p.id), refunds.first);

export const listRefunds = defineQuery(
  (db, p) => selectRefunds(db).where('payment_id', '=', p.id).orderBy('position'),
  refunds.all,
);

export const amountIn = (list, ...statuses) =>
  list.reduce((sum, { status, amount }) => sum + (statuses.includes(status) ? amount : 0), 0);

/** A payment as riders and dispatch see it. */
export async function paymentView(session, payment) {
  const made = payment.status === 'pending' ? [] : await listRefunds(session, payment);
  return {
    ...payment,
    position: undefined,
    mayCharge: undefined,
    refundedAmount: amountIn(made, 'success'),
    refunds: made.map(({ id, amount, reason, status, at }) => ({ id, amount, reason, status, at })),
  };
}

export const showPayment = async (session, { id }) => paymentView(session, await findPayment(session, { id }));

export const listPayments = async (session, { bookingId }) =>
  Promise.all((await listTries(session, { bookingId })).map((payment) => paymentView(session, payment)));
