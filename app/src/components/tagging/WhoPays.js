import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentMethods, useWallets } from '../../store/resources/payments';
import { useSessionStore } from '../../store/sessionStore';
import { Notice } from '../common/Notice';
import { LinkWalletSheet } from '../payment/LinkWalletSheet';

/** Names the wallet that a tagged ride is charged to, or asks for one. Nothing where wallets are not on offer. */
export function WhoPays({ walletId }) {
  const { t } = useTranslation();
  const takesWallets = usePaymentMethods().includes('wallet');
  const wallets = useWallets().data;
  const defaultWalletId = useSessionStore((state) => state.user?.defaultWalletId);
  const [isLinking, setLinking] = useState(false);
  if (!takesWallets || !wallets) return null;

  const wallet = wallets.find(({ id }) => id === (walletId ?? defaultWalletId)) ?? wallets[0];
  const link = { title: t('wallets.linkOne'), onPress: () => setLinking(true) };

  return (
    <>
      {wallet ? (
        <Notice icon={Wallet} text={t('tagRide.walletPays', { provider: wallet.provider })} />
      ) : (
        <Notice tone="warning" icon={Wallet} text={t('tagRide.needsWallet')} action={link} />
      )}
      <LinkWalletSheet visible={isLinking} onClose={() => setLinking(false)} />
    </>
  );
}
