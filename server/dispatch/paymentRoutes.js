import * as t from '../http/schemaTypes.js';
import {
  paymentAfterRefund,
  refundPayment,
  settlePaymentByOperator,
  settleRefundByOperator,
} from '../payments/operatorActions.js';
import { Payment } from '../payments/schemas.js';

const outcome = t.input({ status: t.oneOf(['success', 'failed']) });

export const paymentRoutes = [
  {
    call: 'POST /dispatch/payments/:id',
    summary: 'Settle a pending payment, or mark cash that was never handed over as failed',
    params: t.byId,
    body: outcome,
    answer: Payment,
    act: settlePaymentByOperator,
  },
  {
    call: 'POST /dispatch/payments/:id/refund',
    summary: 'Refund part of a payment, or all that is left. The last of the answer’s `refunds` says how it went',
    params: t.byId,
    body: t.input(
      { reason: t.described(t.filledText(200), 'The rider sees it') },
      { amount: { ...t.paise, minimum: 1 } },
    ),
    answer: Payment,
    takesKey: true,
    act: refundPayment,
    finish: paymentAfterRefund,
  },
  {
    call: 'POST /dispatch/refunds/:id',
    summary: 'Settle a refund that the gateway leaves pending',
    params: t.byId,
    body: outcome,
    answer: Payment,
    act: settleRefundByOperator,
  },
];
