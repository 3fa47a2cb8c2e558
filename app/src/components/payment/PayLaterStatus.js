import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { usePaymentAccount } from '../../store/resources/payments';
import { formatMoney } from '../../utils/format';
import { payLaterLeft } from '../../utils/paymentChoices';
import { ListRow } from '../common/ListRow';
import { QueryState } from '../common/QueryState';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';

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
        {({ payLater }) => <ListRow icon={CalendarClock} {...describe(payLater)} />}
      </QueryState>
    </Section>
  );
}
