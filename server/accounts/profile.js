import { parseEmail } from '../../core/email.js';
import { parseGstin } from '../../core/gstin.js';
import { refuse } from '../Refusal.js';
import { requireWallet } from './paymentChoice.js';
import { changeUser } from './users.js';

const requireEmail = (typed, field) => parseEmail(typed) ?? refuse('INVALID_EMAIL', { field });

export const saveProfile = (_, { rider, body, write }) =>
  write((tx) =>
    changeUser(tx, rider.id, (user) => {
      const changes = { ...body };
      if ('email' in body) changes.email = body.email?.trim() ? requireEmail(body.email, 'email') : null;
      if (body.defaultWalletId || (body.defaultPayment ?? user.defaultPayment) === 'wallet') {
        changes.defaultWalletId = requireWallet(user, body.defaultWalletId).id;
      }
      return changes;
    }),
  );

export async function saveBusinessProfile(_, { rider, body, write }) {
  const business = {
    userId: rider.id,
    company: body.company,
    gstin: parseGstin(body.gstin) ?? refuse('INVALID_GSTIN', { field: 'gstin' }),
    billingEmail: requireEmail(body.billingEmail, 'billingEmail'),
  };
  await write((tx) => changeUser(tx, rider.id, () => ({ business })));
  return business;
}
