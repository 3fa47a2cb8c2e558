import { parseEmail } from '../../core/email.js';
import { parsePhone } from '../../core/phone.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { insertUserOrFind, lockUser, users } from './queries.js';

export const requirePhone = (typed, field = 'phone') => parsePhone(typed) ?? refuse('INVALID_PHONE', { field });
export const requireEmail = (typed, field) => parseEmail(typed) ?? refuse('INVALID_EMAIL', { field });

/** The phone's account. A counter may make one before its rider has ever signed in. */
export function userWithPhone(tx, phone, now) {
  const user = { id: newId(), phone, defaultPayment: 'cash', hasSignedIn: false, createdAt: isoTime(now) };
  return insertUserOrFind(tx, users.rowOf(user));
}

/** Holds the account until the commit. A call that was let in just before the account was deleted stops here. */
export async function lockRider(tx, { id }) {
  const user = await lockUser(tx, { id });
  return user.erasedAt ? refuse('UNAUTHORIZED') : user;
}

/** Saves `changes` to a locked user, and returns the changed user. */
export function changeUser(tx, before, changes) {
  const user = { ...before, ...changes };
  users.update(tx, before, user);
  return user;
}
