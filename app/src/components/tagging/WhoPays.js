import { TAG_LIMIT } from '@citycab/core/agreedAmount.js';
import { awaitsDriver } from '@citycab/core/tripRules.js';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentMethods, useWallets } from '../../store/resources/payments';
import { formatMoney } from '../../utils/format';
import { Notice } from '../common/Notice';
import { LinkWalletSheet } from '../payment/LinkWalletSheet';

/** Names the `wallet` that a tag pays from, or asks for one. `booking` is the trip, once it is tagged. */
export function WhoPays({ wallet, booking }) {
  const { t } = useTranslation();
  const takesWallets = usePaymentMethods().includes('wallet');
  const areKnown = useWallets().data !== undefined;
  const [isLinking, setLinking] = useState(false);
  if (!takesWallets || !areKnown || booking?.payer === 'company') return null;

  const when = !booking || awaitsDriver(booking) ? 'onceConfirmed' : 'atEnd';
  const limit = booking?.source === 'app' ? '' : ` ${t('tagRide.limit', { amount: formatMoney(TAG_LIMIT) })}`;
  const link = { title: t('wallets.linkOne'), onPress: () => setLinking(true) };

  return (
    <>
      {wallet ? (
        <Notice icon={Wallet} text={t(`tagRide.walletPays.${when}`, { provider: wallet.provider }) + limit} />
      ) : (
        <Notice tone="warning" icon={Wallet} text={t('tagRide.needsWallet')} action={link} />
      )}
      <LinkWalletSheet visible={isLinking} onClose={() => setLinking(false)} />
    </>
  );
}
