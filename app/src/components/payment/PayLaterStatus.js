import { PAY_LATER } from '@citycab/core/kinds.js';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../store/changes';
import { linkWallet, usePaymentAccount } from '../../store/resources/payments';
import { formatMoney } from '../../utils/format';
import { payLaterLeft } from '../../utils/paymentChoices';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { QueryState } from '../common/QueryState';
import { RefusalNotice } from '../common/RefusalNotice';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { LinkStep } from './LinkStep';

function LinkPayLater() {
  const { t } = useTranslation();
  const link = useChange(linkWallet, { subject: PAY_LATER });
  if (link.result && !link.result.linked) {
    return (
      <LinkStep
        step={link.result}
        provider={t('paymentMethod.pay_later')}
        onLinked={link.reset}
        onRestart={link.reset}
      />
    );
  }
  return (
    <>
      <RefusalNotice error={link.error} />
      <Button
        compact
        variant="secondary"
        title={t('wallets.setUpPayLater')}
        busy={link.busy}
        onPress={() => link.run(PAY_LATER)}
      />
    </>
  );
}

export function PayLaterStatus() {
  const { t } = useTranslation();
  const account = usePaymentAccount();

  function describe(payLater) {
    if (!payLater?.active) return { title: t('wallets.payLaterInactive'), subtitle: t('wallets.payLaterInactiveText') };
    const left = payLaterLeft(payLater);
    const subtitle =
      left !== null && t('wallets.payLaterUsed', { left: formatMoney(left), limit: formatMoney(payLater.limit) });
    return { title: t('wallets.payLaterActive'), subtitle };
  }

  return (
    <Section title={t('paymentMethod.pay_later')}>
      <QueryState query={account} skeleton={<Skeleton height={56} />}>
        {({ payLater }) => (
          <>
            <ListRow icon={CalendarClock} {...describe(payLater)} />
            {payLater?.active === false && <LinkPayLater />}
          </>
        )}
      </QueryState>
    </Section>
  );
}
