import { randomUUID } from 'node:crypto';
import { retain, serveJson } from './loopback.js';

/** Every phone's opening play money, in paise. The empty wallet is the one that declines. */
export const PLAY_WALLETS = { 'Play Wallet': 50_000_00, 'Pocket Wallet': 1_000_00, 'Empty Wallet': 0 };

const OTHER_WALLET_BALANCE = 50_000_00;
const PAY_LATER_LIMIT = 10_000_00;

/**
 * A stand-in for PAYMENT_URL. `calls` are all that it acted on, and `charges` has one entry for each reference:
 * the call with its `status` and `providerRef`. `declines(call)` makes it refuse further charges or links.
 */
export function startPaymentGateway({ port, keep = Infinity, fault, wallets = PLAY_WALLETS, declines } = {}) {
  const gateway = { fault, declines, calls: [], charges: [], balanceOf };
  const accounts = new Map();
  const answers = new Map();

  function remember(map, key, value) {
    map.set(key, value);
    if (map.size > keep) map.delete(map.keys().next().value);
    return value;
  }

  const accountOf = (phone) =>
    accounts.get(phone) ?? remember(accounts, phone, { balances: new Map(Object.entries(wallets)), used: 0 });

  function balanceOf(phone, provider) {
    return accountOf(phone).balances.get(provider) ?? OTHER_WALLET_BALANCE;
  }

  function collect({ method, provider, phone, gstin, amount }) {
    // A company's account, or the rider's bank, is beyond this gateway's books.
    if (gstin || method === 'bharat_qr') return true;
    const account = accountOf(phone);
    const available = method === 'wallet' ? balanceOf(phone, provider) : PAY_LATER_LIMIT - account.used;
    if (amount > available) return false;
    if (method === 'wallet') account.balances.set(provider, available - amount);
    else account.used += amount;
    return true;
  }

  function charge(call) {
    if (!call.reference || !Number.isInteger(call.amount) || call.amount < 0) {
      throw new Error('A charge needs a reference, and an amount in paise.');
    }
    if (answers.has(call.reference)) return answers.get(call.reference);
    const paid = !gateway.declines?.(call) && collect(call);
    const answer = { status: paid ? 'success' : 'failed', providerRef: `demo-${randomUUID().slice(0, 13)}` };
    retain(gateway.charges, { ...call, ...answer }, keep);
    return remember(answers, call.reference, answer);
  }

  function account({ phone }) {
    const { balances, used } = accountOf(phone);
    return {
      wallets: [...balances].map(([provider, balance]) => ({ provider, balance })),
      payLater: { active: true, limit: PAY_LATER_LIMIT, used },
    };
  }

  const actions = {
    charge,
    account,
    link: (call) => ({ linked: !gateway.declines?.(call) }),
    unlink: () => ({ linked: false }),
  };

  function act(call) {
    if (!Object.hasOwn(actions, call.action)) throw new Error(`There is no action "${call.action}".`);
    retain(gateway.calls, call, keep);
    return actions[call.action](call);
  }

  return serveJson(gateway, { port, act });
}
