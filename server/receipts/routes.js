import { byId, nothing, object, string } from '../http/schemaTypes.js';
import { requireMailed, resendReceipt } from './resendReceipt.js';

export const receiptRoutes = [
  {
    call: 'POST /bookings/:id/receipt',
    door: 'rider',
    summary: 'Mail a completed trip’s receipt; answers once the mail server has it',
    params: byId,
    body: nothing,
    answer: object({ sentTo: string }),
    act: resendReceipt,
    finish: requireMailed,
  },
];
