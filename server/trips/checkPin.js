import { normalizeCode } from '../../core/typedText.js';
import { spendAllowance } from '../db/allowances.js';
import { Refusal, refuse } from '../Refusal.js';

const TRIES = { max: 5, minutes: 10 };

/** The refusal of a wrong start PIN, if it is wrong. The action must return it, not throw it, for the try to count. */
export async function checkPin({ clock }, tx, { id, driverId, startPin }, typed) {
  if (startPin === null) return null;
  if (!typed) refuse('WRONG_PIN', { field: 'pin' });
  await spendAllowance(tx, { key: `pin ${id} ${driverId}`, ...TRIES }, clock.now());
  return normalizeCode(typed) === startPin ? null : new Refusal('WRONG_PIN', { field: 'pin' });
}
