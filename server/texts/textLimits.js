import { waitForAllowances } from '../db/allowances.js';
import { keyedHash } from '../keyedHash.js';

/** How many texts of one `purpose` a phone may get, or one rider may cause. */
export function textLimits(settings, purpose, who) {
  const key = `${purpose} ${keyedHash(settings, who)}`;
  return [
    { key: `${key} burst`, max: 5, minutes: 10 },
    { key: `${key} day`, max: 20, minutes: 24 * 60 },
  ];
}

/** Counts a text that a rider causes to someone else's phone, and resolves to whether it may be sent. */
export async function mayTextPassenger({ settings, clock }, tx, { userId, to }) {
  const limits = [to, userId].flatMap((who) => textLimits(settings, 'passenger', who));
  return (await waitForAllowances(tx, limits, clock.now())) === 0;
}
