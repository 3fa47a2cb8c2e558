import * as t from '../http/schemaTypes.js';
import { Payment } from '../payments/schemas.js';
import { settleByOperator } from '../payments/settleByOperator.js';

export const paymentRoutes = [
  {
    call: 'POST /dispatch/payments/:id',
    summary: 'Settle a pending payment, or mark cash that was never handed over as failed',
    params: t.byId,
    body: t.input({ status: t.oneOf(['success', 'failed']) }),
    answer: Payment,
    act: settleByOperator,
  },
];
