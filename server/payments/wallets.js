import { requireMethod } from '../accounts/paymentChoice.js';
import { changeUser } from '../accounts/users.js';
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
    const user = await changeUser(tx, rider.id, ({ wallets, defaultWalletId }) => {
      if (fromProvider(wallets, provider)) return {};
      if (wallets.length === MAX_WALLETS)
        refuse('WALLET_REFUSED', { message: `You can link up to ${MAX_WALLETS} wallets.` });
      return { wallets: [...wallets, link], defaultWalletId: defaultWalletId ?? link.id };
    });
    return { ...fromProvider(user.wallets, provider), balance };
  });
}

export async function unlinkWallet(services, { rider, params, write }) {
  const wallet = rider.wallets.find(({ id }) => id === params.id) ?? refuse('NOT_FOUND');
  await write((tx) =>
    changeUser(tx, rider.id, (user) => ({
      wallets: user.wallets.filter(({ id }) => id !== wallet.id),
      // Another wallet is never charged by default unless the rider chooses it.
      ...(user.defaultWalletId === wallet.id && { defaultWalletId: null, defaultPayment: 'cash' }),
    })),
  );
  await tellGateway(services, { action: 'unlink', phone: rider.phone, provider: wallet.provider });
  return { ...wallet, linked: false, balance: null };
}
