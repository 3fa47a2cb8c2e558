import { PAY_LATER } from '../../core/kinds.js';
import { normalizeCode } from '../../core/typedText.js';
import { requireMethod } from '../accounts/paymentChoice.js';
import { changeUser, lockRider } from '../accounts/users.js';
import { listWallets, walletLinks } from '../accounts/walletLinks.js';
import { spendAllowance } from '../db/allowances.js';
import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { defineTable, plain } from '../db/defineTable.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { askGateway, openable } from './gateway.js';
import { fromProvider, withBalances } from './wallets.js';

const MAX_WALLETS = 10;
const TIME_TO_CONFIRM_MS = 10 * 60_000;
// Each link may cost the provider a text, and each confirm is a guess at its code.
const LINKS = { max: 20, minutes: 10 };
const CONFIRMS = { max: 10, minutes: 10 };

const linkRequests = defineTable('link_requests', { id: plain, userId: plain, provider: plain, expiresAt: plain });

const findLinkRequest = defineQuery(
  (db, p) =>
    db.selectFrom('link_requests').select(linkRequests.columns).where('id', '=', p.id).where('user_id', '=', p.userId),
  linkRequests.first,
);

const deleteLapsedRequests = defineWrite((db, p) =>
  db.deleteFrom('link_requests').where('user_id', '=', p.userId).where('expires_at', '<=', p.now),
);

async function askProvider(services, rider, allowance, message) {
  requireMethod(services.settings, 'wallet');
  const key = `${message.action} ${rider.id}`;
  await services.db.write((tx) => spendAllowance(tx, { key, ...allowance }, services.clock.now()));
  return (await askGateway(services, { ...message, phone: rider.phone })) ?? refuse('GATEWAY_UNAVAILABLE');
}

async function storeLink(services, { rider, write }, { id, provider }) {
  const link = { id, userId: rider.id, provider, linked: true, linkedAt: isoTime(services.clock.now()) };
  // The gateway's account says whether pay-later is active, so there is nothing to keep.
  if (provider === PAY_LATER) return write(async () => ({ ...link, balance: null }));
  const [{ balance }] = await withBalances(services, rider, [link]);

  return write(async (tx) => {
    const [user, wallets] = await Promise.all([lockRider(tx, rider), listWallets(tx, link)]);
    const linked = fromProvider(wallets, provider);
    if (linked) return { ...linked, balance };
    if (wallets.length === MAX_WALLETS)
      refuse('WALLET_REFUSED', { message: `You can link up to ${MAX_WALLETS} wallets.` });
    walletLinks.insert(tx, link);
    changeUser(tx, user, { defaultWalletId: user.defaultWalletId ?? link.id });
    return { ...link, balance };
  });
}

/** Links at once if the provider asks for nothing; else answers how the rider is to prove that it is theirs. */
export async function linkWallet(services, call) {
  const { rider, body, write } = call;
  const request = { id: newId(), userId: rider.id, provider: body.provider.trim() };
  const answer = await askProvider(services, rider, LINKS, { action: 'link', provider: request.provider });
  const refuseLink = () => refuse('WALLET_REFUSED', { field: 'provider' });
  if (!answer.challenge && !answer.openUrl)
    return answer.linked === false ? refuseLink() : storeLink(services, call, request);

  const step =
    answer.challenge === 'otp' ? { challenge: 'otp' } : { openUrl: openable(answer.openUrl) ?? refuseLink() };
  return write(async (tx) => {
    const now = services.clock.now();
    await lockRider(tx, rider);
    deleteLapsedRequests(tx, { userId: rider.id, now });
    linkRequests.insert(tx, { ...request, expiresAt: now + TIME_TO_CONFIRM_MS });
    return { id: request.id, ...step };
  });
}

export async function confirmLink(services, call) {
  const { db, clock } = services;
  const { rider, params, body } = call;
  const request = (await findLinkRequest(db, { id: params.id, userId: rider.id })) ?? refuse('NOT_FOUND');
  // A provider's code works once, so a repeat is answered from what the first call stored.
  const isRepeat = (await listWallets(db, request)).some(({ id }) => id === request.id);
  if (!isRepeat) {
    if (clock.now() >= request.expiresAt) refuse('LINK_EXPIRED');
    const code = body.code ? normalizeCode(body.code) : undefined;
    const { linked } = await askProvider(services, rider, CONFIRMS, {
      action: 'confirm',
      provider: request.provider,
      code,
    });
    if (linked !== true) refuse(code ? 'WRONG_CODE' : 'LINK_NOT_APPROVED', { field: 'code' });
  }
  return storeLink(services, call, request);
}
