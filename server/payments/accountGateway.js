import { postJson } from '../http/postJson.js';

const TIMEOUT_MS = 3000;

/** A gateway action other than a charge. None of them gates a charge, so silence is null and not a refusal. */
export async function tellGateway({ settings, log }, message) {
  if (!settings.paymentUrl) return null;
  try {
    return JSON.parse(await postJson(settings.paymentUrl, message, TIMEOUT_MS));
  } catch (err) {
    log.warn({ err, action: message.action }, 'the payment gateway did not answer');
    return null;
  }
}

const paiseOrNull = (value) => (Number.isSafeInteger(value) ? value : null);

/** What the gateway knows of a rider, keeping only what has the documented shape. */
export async function accountOf(services, { phone }) {
  const account = await tellGateway(services, { action: 'account', phone });
  const { wallets, payLater } = account ?? {};
  return {
    reachable: account !== null,
    wallets: (Array.isArray(wallets) ? wallets : [])
      .filter((wallet) => typeof wallet?.provider === 'string')
      .map(({ provider, balance }) => ({ provider, balance: paiseOrNull(balance) })),
    payLater: payLater
      ? { active: payLater.active === true, limit: paiseOrNull(payLater.limit), used: paiseOrNull(payLater.used) }
      : null,
  };
}
