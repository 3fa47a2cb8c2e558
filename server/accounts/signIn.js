import { randomInt } from 'node:crypto';
import { LIMITS } from '../../core/limits.js';
import { normalizeCode } from '../../core/typedText.js';
import { refundAllowance, spendAllowances } from '../db/allowances.js';
import { keyedHash } from '../keyedHash.js';
import { Refusal, refuse } from '../Refusal.js';
import { sendText, wasNotSent } from '../texts/sendText.js';
import { writeText } from '../texts/templates.js';
import { textLimits } from '../texts/textLimits.js';
import { endSession, startSession } from './sessions.js';
import { countTryOfCodes, deleteCode, deleteCodes, deleteEarlierCodes, storeCode } from './signInCodes.js';
import { changeUser, requirePhone, userWithPhone } from './users.js';

const CODE_LIFE_MS = 5 * 60_000;
const MAX_TRIES = 5;

const hashCode = (settings, phone, code) => keyedHash(settings, `${phone} ${code}`);

const addressLimits = ({ rateLimitPerMin }, address) => [
  { key: `sms burst ${address}`, max: Math.ceil(rateLimitPerMin / 10), minutes: 1 },
  { key: `sms hour ${address}`, max: rateLimitPerMin, minutes: 60 },
];

// Failed texts are given back, so these bound what a failing gateway would otherwise leave open.
const maybeSentLimit = (settings, phone) => ({ key: `maybe sent ${keyedHash(settings, phone)}`, max: 20, minutes: 30 });
const guessLimit = (settings, phone) => ({ key: `guess ${keyedHash(settings, phone)}`, max: 100, minutes: 24 * 60 });

/** An app store's reviewer cannot get a text, so one number may have a fixed code for a while, under the same limits. */
const reviewCodeOf = ({ reviewSignIn: review }, phone, now) =>
  review?.phone === phone && now < review.endsAt ? review.code : null;

async function textCode({ settings, write }, { code, stored, limits, sentLimits }) {
  try {
    await sendText(settings, writeText({ template: 'sign_in_code', to: stored.phone, values: { code } }));
  } catch (cause) {
    // Riders who keep trying through an outage must not find themselves locked out after it.
    await write(async (tx) => {
      for (const limit of wasNotSent(cause) ? limits : sentLimits) refundAllowance(tx, limit);
      if (wasNotSent(cause)) deleteCode(tx, stored);
    });
    refuse('SMS_UNAVAILABLE', { cause });
  }
}

export async function sendSignInCode({ clock, settings, doors, log }, { body, request, write }) {
  const phone = requirePhone(body.phone);
  const reviewCode = reviewCodeOf(settings, phone, clock.now());
  const code = reviewCode ?? String(randomInt(10 ** LIMITS.signInCode)).padStart(LIMITS.signInCode, '0');
  const stored = { phone, codeHash: hashCode(settings, phone, code), expiresAt: clock.now() + CODE_LIFE_MS };
  const sentLimits = textLimits(settings, 'sign-in', phone);
  const limits = [
    ...sentLimits,
    maybeSentLimit(settings, phone),
    ...addressLimits(settings, doors.addressOf(request.raw)),
  ];

  await write(async (tx) => {
    await spendAllowances(tx, limits, clock.now());
    storeCode(tx, stored);
  });

  if (reviewCode) log.warn('the store reviewer asked to sign in');
  else await textCode({ settings, write }, { code, stored, limits, sentLimits });
  // Only now, since the code that did arrive must outlive a resend that fails.
  await write(async (tx) => deleteEarlierCodes(tx, stored));
  return { phone, expiresInS: CODE_LIFE_MS / 1000 };
}

export function verifySignInCode({ clock, settings }, { body, write }) {
  const phone = requirePhone(body.phone);
  return write(async (tx) => {
    const now = clock.now();
    const live = await countTryOfCodes(tx, { phone, now, maxTries: MAX_TRIES });
    if (live.length > 0) await spendAllowances(tx, [guessLimit(settings, phone)], now);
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
