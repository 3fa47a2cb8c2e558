import { parseGstin } from '../../core/gstin.js';
import { postJson } from '../http/postJson.js';

const TIMEOUT_MS = 3000;
// The first try is short, since a rider is waiting and the gateway must be asked again within 5 s.
const FIRST_MONEY_TIMEOUT_MS = 3500;
const MONEY_TIMEOUT_MS = 15_000;
const STATUSES = ['success', 'failed', 'pending'];

/** What the jobs that move money share. They never give up: only the gateway or the operator can end one. */
export const MONEY_JOB = {
  firstLeaseMs: FIRST_MONEY_TIMEOUT_MS + 1000,
  leaseMs: MONEY_TIMEOUT_MS + 1000,
  retryAfterMs: ({ attempt }) => Math.min(250 * 2 ** attempt, 30_000),
};

/** The app opens this, so it must never be a script. A path is one on this server. */
export const openable = (url) => (typeof url === 'string' && /^((https?|upi):\/\/|\/)[!-~]+$/i.test(url) ? url : null);

const textOf = (value) => (value == null ? null : String(value).replaceAll('\0', ''));

/** The answer to a charge, a cancel or a refund, or null if it gives no status. */
export const outcomeOf = (answer) =>
  STATUSES.includes(answer?.status)
    ? { status: answer.status, providerRef: textOf(answer.providerRef), openUrl: openable(answer.openUrl) }
    : null;

/** A charge, its cancel or a refund. Throws unless the gateway gives a status. */
export async function moveMoney({ paymentUrl }, message, attempt) {
  const timeoutMs = attempt === 1 ? FIRST_MONEY_TIMEOUT_MS : MONEY_TIMEOUT_MS;
  const outcome = outcomeOf(JSON.parse(await postJson(paymentUrl, message, timeoutMs)));
  if (!outcome) throw new Error(`The gateway answered none of ${STATUSES.join(', ')}`);
  return outcome;
}

// A gateway that only charges says one of these to the rest, or answers them with no JSON.
const lacksAction = (error) => error instanceof SyntaxError || [400, 404, 405, 501].includes(error.status);

/** One try that a rider waits for. Resolves to the answer, which is empty if the gateway lacks it, and null for silence. */
export async function askGateway({ settings, log }, message) {
  if (!settings.paymentUrl) return null;
  try {
    return JSON.parse(await postJson(settings.paymentUrl, message, TIMEOUT_MS)) ?? {};
  } catch (err) {
    log.warn({ err, action: message.action }, 'the payment gateway did not answer');
    return lacksAction(err) ? {} : null;
  }
}

const paiseOrNull = (value) => (Number.isSafeInteger(value) ? value : null);
const listOf = (value) => (Array.isArray(value) ? value : []);

/** What the gateway knows of a rider, keeping only what has the documented shape. */
export async function accountOf(services, { phone }) {
  const account = await askGateway(services, { action: 'account', phone });
  const { wallets, payLater, companies } = account ?? {};
  return {
    reachable: account !== null,
    wallets: listOf(wallets)
      .filter((wallet) => typeof wallet?.provider === 'string')
      .map(({ provider, balance }) => ({ provider, balance: paiseOrNull(balance) })),
    payLater: payLater
      ? { active: payLater.active === true, limit: paiseOrNull(payLater.limit), used: paiseOrNull(payLater.used) }
      : null,
    companies: listOf(companies).flatMap((gstin) => (typeof gstin === 'string' && parseGstin(gstin)) || []),
  };
}
