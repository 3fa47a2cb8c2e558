import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { useSetDefaultPayment } from '../../hooks/useWalletActions';
import { useSessionStore } from '../../store/sessionStore';
import { choiceOf, paymentOptions } from '../../utils/paymentChoices';
import { RefusalNotice } from '../common/RefusalNotice';
import { PaymentOptionList } from './PaymentOptionList';
import { Section } from '../common/Section';

export function DefaultPayment({ wallets }) {
  const { t } = useTranslation();
  const online = useOnline();
  const user = useSessionStore((state) => state.user);
  const save = useSetDefaultPayment();

  return (
    <Section title={t('wallets.defaultMode')}>
      <PaymentOptionList
        label={t('wallets.defaultMode')}
        options={paymentOptions({ methods: ['cash', 'wallet'], wallets })}
        value={choiceOf(user?.defaultPayment, user?.defaultWalletId)}
        disabled={!online}
        onChange={save.run}
      />
      <RefusalNotice error={save.error} onRetry={save.retry} />
    </Section>
  );
}
