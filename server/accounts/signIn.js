import { createHmac, randomInt } from 'node:crypto';
import { LIMITS } from '../../core/limits.js';
import { normalizeCode } from '../../core/typedText.js';
import { refundAllowance, spendAllowance } from '../db/allowances.js';
import { neverConnected, postJson } from '../http/postJson.js';
import { Refusal, refuse } from '../Refusal.js';
import { endSession, startSession } from './sessions.js';
import { countTryOfCodes, deleteCodes, storeCode } from './signInCodes.js';
import { changeUser, requirePhone, userWithPhone } from './users.js';

const CODE_LIFE_MINUTES = 5;
const MAX_TRIES = 5;
const SMS_TIMEOUT_MS = 10_000;

// Keyed, because a plain hash of six digits is undone in a second by anyone who can read the database.
const hashCode = ({ dispatchKey }, phone, code) =>
  createHmac('sha256', dispatchKey).update(`${phone} ${code}`).digest('hex');

const smsAllowances = (phone, address, { rateLimitPerMin }) => [
  { key: `sms burst ${phone}`, max: 5, minutes: 10 },
  { key: `sms day ${phone}`, max: 20, minutes: 24 * 60 },
  { key: `sms burst ${address}`, max: Math.ceil(rateLimitPerMin / 10), minutes: 1 },
  { key: `sms hour ${address}`, max: rateLimitPerMin, minutes: 60 },
];

export async function sendSignInCode({ clock, settings, doors }, { body, request, write }) {
  const phone = requirePhone(body.phone);
  const code = String(randomInt(10 ** LIMITS.signInCode)).padStart(LIMITS.signInCode, '0');
  const allowances = smsAllowances(phone, doors.addressOf(request.raw), settings);

  await write(async (tx) => {
    const now = clock.now();
    for (const allowance of allowances) await spendAllowance(tx, allowance, now);
    deleteCodes(tx, { phone });
    storeCode(tx, { phone, codeHash: hashCode(settings, phone, code), expiresAt: now + CODE_LIFE_MINUTES * 60_000 });
  });

  const text = `${code} is your City Cab sign-in code. It works for ${CODE_LIFE_MINUTES} minutes. Do not share it.`;
  try {
    await postJson(settings.smsUrl, { to: phone, text }, SMS_TIMEOUT_MS);
  } catch (cause) {
    // Riders who keep trying through an outage must not find themselves locked out after it.
    if (neverConnected(cause) || cause.status === 503) {
      await write(async (tx) => {
        allowances.forEach((allowance) => refundAllowance(tx, allowance));
        deleteCodes(tx, { phone });
      });
    }
    refuse('SMS_UNAVAILABLE', { cause });
  }
  return { phone, expiresInS: CODE_LIFE_MINUTES * 60 };
}

export function verifySignInCode({ clock, settings }, { body, write }) {
  const phone = requirePhone(body.phone);
  return write(async (tx) => {
    const now = clock.now();
    const live = await countTryOfCodes(tx, { phone, now, maxTries: MAX_TRIES });
    if (!live.includes(hashCode(settings, phone, normalizeCode(body.code)))) {
      return new Refusal('WRONG_CODE', { field: 'code' });
    }
    deleteCodes(tx, { phone });
    const found = await userWithPhone(tx, phone, now);
    const user = changeUser(tx, found, { hasSignedIn: true });
    return { token: await startSession(tx, user.id, now), isNew: !found.hasSignedIn, user };
  });
}

export const signOut = (_, { session, write }) =>
  write(async (tx) => {
    endSession(tx, session.tokenHash);
    return {};
  });
