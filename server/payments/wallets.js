import { requireMethod } from '../accounts/paymentChoice.js';
import { changeUser, lockRider } from '../accounts/users.js';
import { deleteWallet, listWallets, walletLinks } from '../accounts/walletLinks.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { accountOf, tellGateway } from './accountGateway.js';

const MAX_WALLETS = 10;

const fromProvider = (wallets, name) => wallets.find(({ provider }) => provider.toLowerCase() === name.toLowerCase());

export async function withBalances(services, rider, wallets) {
  if (wallets.length === 0) return [];
  const account = await accountOf(services, rider);
  return wallets.map((wallet) => ({
    ...wallet,
    balance: fromProvider(account.wallets, wallet.provider)?.balance ?? null,
  }));
}

export async function linkWallet(services, { rider, body, write }) {
  requireMethod(services.settings, 'wallet');
  const provider = body.provider.trim();
  const answer = await tellGateway(services, { action: 'link', phone: rider.phone, provider });
  if (answer?.linked === false) refuse('WALLET_REFUSED', { field: 'provider' });
  const link = { id: newId(), userId: rider.id, provider, linked: true, linkedAt: isoTime(services.clock.now()) };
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

export async function unlinkWallet(services, { rider, params, write }) {
  const wallet = await write(async (tx) => {
    const [user, wallets] = await Promise.all([lockRider(tx, rider), listWallets(tx, { userId: rider.id })]);
    const found = wallets.find(({ id }) => id === params.id) ?? refuse('NOT_FOUND');
    // Another wallet is never charged by default unless the rider chooses it.
    if (user.defaultWalletId === found.id) changeUser(tx, user, { defaultWalletId: null, defaultPayment: 'cash' });
    deleteWallet(tx, found);
    return found;
  });
  await tellGateway(services, { action: 'unlink', phone: rider.phone, provider: wallet.provider });
  return { ...wallet, linked: false, balance: null };
}
