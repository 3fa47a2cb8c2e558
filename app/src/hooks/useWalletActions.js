import { queryClient } from '../lib/queryClient';
import { setUser } from '../store/sessionStore';
import { useAction } from './useAction';
import { WALLETS_KEY } from './useWallets';

async function changeWallets(change) {
  await queryClient.cancelQueries({ queryKey: WALLETS_KEY });
  queryClient.setQueryData(WALLETS_KEY, (wallets = []) => change(wallets));
  queryClient.invalidateQueries({ queryKey: WALLETS_KEY });
  // The server moves the default payment mode off a wallet that is gone.
  queryClient.invalidateQueries({ queryKey: ['profile'] });
}

const without = (wallets, walletId) => wallets.filter(({ id }) => id !== walletId);

/** `run(provider)` */
export const useLinkWallet = (options) =>
  useAction(async (send, provider) => {
    const wallet = await send.post('/wallets', { provider });
    await changeWallets((wallets) => [...without(wallets, wallet.id), wallet]);
    return wallet;
  }, options);

/** `run(walletId)` */
export const useUnlinkWallet = (options) =>
  useAction(async (send, walletId) => {
    await send.delete(`/wallets/${walletId}`);
    await changeWallets((wallets) => without(wallets, walletId));
  }, options);

/** `run(choice)`, of cash or a wallet. */
export const useSetDefaultPayment = () =>
  useAction(
    (send, { paymentMethod, walletId }) =>
      send.put('/me', { defaultPayment: paymentMethod, defaultWalletId: walletId }),
    {
      onSuccess: setUser,
    },
  );
