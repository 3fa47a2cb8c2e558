import { useTranslation } from 'react-i18next';
import { useChange } from '../../store/changes';
import { useOnline } from '../../store/connectionStore';
import { saveProfile } from '../../store/resources/account';
import { useSessionStore } from '../../store/sessionStore';
import { choiceOf, paymentOptions } from '../../utils/paymentChoices';
import { RefusalNotice } from '../common/RefusalNotice';
import { Section } from '../common/Section';
import { PaymentOptionList } from './PaymentOptionList';

export function DefaultPayment({ wallets }) {
  const { t } = useTranslation();
  const online = useOnline();
  const user = useSessionStore((state) => state.user);
  const save = useChange(saveProfile);

  return (
    <Section title={t('wallets.defaultMode')}>
      <PaymentOptionList
        label={t('wallets.defaultMode')}
        options={paymentOptions({ methods: ['cash', 'wallet'], wallets })}
        value={choiceOf(user?.defaultPayment, user?.defaultWalletId)}
        disabled={!online}
        onChange={({ paymentMethod, walletId }) =>
          save.run({ defaultPayment: paymentMethod, defaultWalletId: walletId })
        }
      />
      <RefusalNotice error={save.error} onRetry={save.retry} />
    </Section>
  );
}
