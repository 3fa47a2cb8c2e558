import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { useChange } from '../../store/changes';
import { useOnline } from '../../store/connectionStore';
import { useOpenBookings } from '../../store/resources/bookings';
import { unlinkWallet } from '../../store/resources/payments';
import { availableText } from '../../utils/paymentText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Section } from '../common/Section';
import { LinkWalletSheet } from './LinkWalletSheet';
import { WalletRow } from './WalletRow';

export function LinkedWallets({ wallets }) {
  const { t } = useTranslation();
  const disabled = !useOnline();
  const [sheet, setSheet] = useState(null);
  // Apart from `sheet`, so that the question keeps its name while it slides away.
  const [leaving, setLeaving] = useState(null);
  const close = () => setSheet(null);
  const unlink = useChange(unlinkWallet, { onSuccess: close });
  const rides = useOpenBookings().query.data?.filter(({ walletId }) => walletId && walletId === leaving?.id).length;

  function renderRow(wallet) {
    const { id, provider, balance } = wallet;
    const action = {
      title: t('wallets.unlink'),
      label: t('wallets.unlinkNamed', { provider }),
      variant: 'ghost',
      disabled,
      onPress() {
        unlink.reset();
        setLeaving(wallet);
        setSheet('unlink');
      },
    };
    return <WalletRow key={id} title={provider} subtitle={availableText('wallet', balance)} action={action} />;
  }

  return (
    <Section title={t('wallets.heading')}>
      {wallets.length === 0 && <AppText color={colors.textMuted}>{t('wallets.none')}</AppText>}
      {wallets.length > 0 && <View>{wallets.map(renderRow)}</View>}
      <Button
        compact
        variant="secondary"
        icon={Plus}
        title={t('wallets.linkOne')}
        disabled={disabled}
        onPress={() => setSheet('link')}
      />
      <LinkWalletSheet visible={sheet === 'link'} onClose={close} />
      <ConfirmDialog
        danger
        visible={sheet === 'unlink'}
        title={t('wallets.unlinkTitle', { provider: leaving?.provider })}
        text={[rides > 0 && t('wallets.unlinkRides', { count: rides }), t('wallets.unlinkText')]
          .filter(Boolean)
          .join(' ')}
        confirmTitle={t('wallets.unlink')}
        busy={unlink.busy}
        error={unlink.error}
        onConfirm={() => unlink.run(leaving.id)}
        onCancel={close}
      />
    </Section>
  );
}
