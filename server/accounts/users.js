import { parsePhone } from '../../core/phone.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { insertUserOrFind, lockUser, updateUser } from './queries.js';

export const requirePhone = (typed) => parsePhone(typed) ?? refuse('INVALID_PHONE', { field: 'phone' });

/** The phone's account. A counter may make one before its rider has ever signed in. */
export function userWithPhone(tx, phone, now) {
  const user = {
    id: newId(),
    phone,
    name: null,
    email: null,
    defaultPayment: 'cash',
    defaultWalletId: null,
    createdAt: isoTime(now),
    hasSignedIn: false,
    contacts: [],
    business: null,
    wallets: [],
  };
  return insertUserOrFind(tx, { id: user.id, phone, data: JSON.stringify(user) });
}

/** Saves the fields that `changesTo(user)` returns, and resolves to the changed user. */
export async function changeUser(tx, id, changesTo) {
  const before = await lockUser(tx, { id });
  const user = { ...before, ...changesTo(before) };
  updateUser(tx, { id, data: JSON.stringify(user) });
  return user;
}
