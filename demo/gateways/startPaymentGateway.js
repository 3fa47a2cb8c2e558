import { randomInt, randomUUID } from 'node:crypto';
import { PAY_LATER } from '../../core/kinds.js';
import { formatMoney } from '../../core/money.js';
import { remember, retain, serveJson } from './loopback.js';
import { PLAY_WALLETS, playAccounts } from './playAccounts.js';

export const APPROVAL_PATH = '/demo/approve/';

const sourceOf = ({ method, provider }) => (method === 'wallet' ? provider : PAY_LATER);
const answerOf = ({ status, providerRef, openUrl }) => ({
  status,
  providerRef,
  ...(status === 'pending' && { openUrl }),
});
const newProviderRef = () => `demo-${randomUUID().slice(0, 13)}`;

function requireAmount({ reference, amount }) {
  if (!reference || !Number.isInteger(amount) || amount <= 0) throw new Error('Send a reference, and paise.');
}

/**
 * A stand-in for PAYMENT_URL. `calls` are all that it acted on; `charges` and `refunds` have one entry for each
 * reference: the call with its `status` and `providerRef`. These options can also be assigned later:
 *
 *   asksRider           a wallet is linked by `codeFor(phone)`; pay-later and a QR payment wait on a page, whose
 *                       `approvals.get(openUrl)` is `{question, decide(isApproved)}`. Otherwise the rider agrees at once.
 *   companiesOf(phone)  the GSTINs whose account that rider may use.
 *   declines(call)      makes it refuse a charge, a refund or a link.
 */
export function startPaymentGateway({ port, keep = Infinity, wallets = PLAY_WALLETS, ...options } = {}) {
  const books = playAccounts({ keep, wallets, payLaterNeedsLink: options.asksRider });
  const [byReference, linksBegun, approvals] = [new Map(), new Map(), new Map()];
  const gateway = {
    ...{ calls: [], charges: [], refunds: [], approvals, companiesOf: () => [], ...options },
    balanceOf: books.balanceOf,
    codeFor: (phone) => linksBegun.get(phone)?.code ?? null,
  };

  function askOnPage(question, decide) {
    const openUrl = APPROVAL_PATH + randomUUID();
    const once = (isApproved) => approvals.delete(openUrl) && decide(isApproved);
    remember(approvals, openUrl, { question, decide: once }, keep);
    return openUrl;
  }

  /** `decide(entry)` gives the status, and runs only the first time that a reference comes. */
  function oncePerReference(call, list, decide) {
    requireAmount(call);
    if (!byReference.has(call.reference)) {
      const entry = remember(byReference, call.reference, { ...call, providerRef: newProviderRef() }, keep);
      entry.status = gateway.declines?.(call) ? 'failed' : decide(entry);
      retain(list, entry, keep);
    }
    return answerOf(byReference.get(call.reference));
  }

  const outcome = (isDone) => (isDone ? 'success' : 'failed');

  function collect(charge) {
    const { method, phone, gstin, amount } = charge;
    if (gstin) return outcome(gateway.companiesOf(phone).includes(gstin));
    if (method !== 'bharat_qr') return outcome(books.debit(phone, sourceOf(charge), amount));
    if (!gateway.asksRider) return 'success';
    charge.openUrl = askOnPage(
      `Pay ${formatMoney(amount)} to this cab?`,
      (isPaid) => (charge.status = outcome(isPaid)),
    );
    return 'pending';
  }

  function giveBack({ chargeReference, amount }) {
    const charge = byReference.get(chargeReference);
    const refunded = (charge?.refunded ?? 0) + amount;
    if (charge?.status !== 'success' || refunded > charge.amount) return 'failed';
    charge.refunded = refunded;
    // A company's account, or the rider's bank, is beyond these books.
    if (!charge.gstin && charge.method !== 'bharat_qr') books.credit(charge.phone, sourceOf(charge), amount);
    return 'success';
  }

  function cancel({ reference }) {
    // One that has not come yet must fail when it does.
    const charge = byReference.get(reference) ?? remember(byReference, reference, { status: 'failed' }, keep);
    approvals.get(charge.openUrl)?.decide(false);
    return answerOf(charge);
  }

  function setLinked({ phone, provider }, linked) {
    books.setLinked(phone, provider, linked);
    return { linked };
  }

  function link(call) {
    const { phone, provider } = call;
    if (!books.offers(provider) || gateway.declines?.(call)) return { linked: false };
    if (!gateway.asksRider) return setLinked(call, true);
    const begun = remember(linksBegun, phone, { provider }, keep);
    if (provider === PAY_LATER) {
      return { openUrl: askOnPage('Let City Cab use your pay-later?', (isAllowed) => (begun.isAllowed = isAllowed)) };
    }
    begun.code = String(randomInt(100_000, 1_000_000));
    return { challenge: 'otp' };
  }

  function confirm(call) {
    const begun = linksBegun.get(call.phone);
    const isAgreed = begun?.provider === call.provider && (begun.code ? begun.code === call.code : begun.isAllowed);
    return isAgreed && !gateway.declines?.(call) ? setLinked(call, true) : { linked: false };
  }

  const actions = {
    charge: (call) => oncePerReference(call, gateway.charges, collect),
    refund: (call) => oncePerReference(call, gateway.refunds, giveBack),
    cancel,
    account: ({ phone }) => ({ ...books.statement(phone), companies: gateway.companiesOf(phone) }),
    link,
    confirm,
    unlink: (call) => setLinked(call, false),
  };

  function act(call) {
    if (!Object.hasOwn(actions, call.action)) throw new Error(`There is no action "${call.action}".`);
    retain(gateway.calls, call, keep);
    return actions[call.action](call);
  }

  return serveJson(gateway, { port, act });
}
