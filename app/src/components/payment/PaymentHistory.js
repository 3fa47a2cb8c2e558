import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { formatMoney } from '../../utils/format';
import { wayOf } from '../../utils/paymentChoices';
import { wayName } from '../../utils/paymentText';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { WAY_ICONS } from './PaymentOptionRow';

const Amount = ({ amount, status }) => (
  <AppText
    variant="strong"
    {...(status === 'failed' && { color: colors.textMuted, style: { textDecorationLine: 'line-through' } })}
  >
    {formatMoney(amount)}
  </AppText>
);

/** Every try at paying a trip, and each refund. */
export function PaymentHistory({ booking: { payments = [], cityId } }) {
  const { t } = useTranslation();
  const city = useCity(cityId);
  if (payments.length === 0) return null;

  const paymentRow = (payment) => (
    <ListRow
      key={payment.id}
      icon={WAY_ICONS[wayOf(payment)]}
      title={wayName(wayOf(payment), payment.walletProvider)}
      subtitle={`${t(`payment.status.${payment.status}`)} · ${formatCityDateTime(payment.at, city)}`}
      right={<Amount {...payment} />}
    />
  );
  const refundRow = (refund) => (
    <ListRow
      key={refund.id}
      icon={Undo2}
      title={t(`payment.refund.${refund.status}`)}
      subtitle={`${refund.reason} · ${formatCityDateTime(refund.at, city)}`}
      right={<Amount {...refund} />}
    />
  );

  return (
    <Section title={t('payment.history')}>
      {/* A copy that an earlier release kept on the phone has no refunds. */}
      <View>{payments.flatMap((payment) => [paymentRow(payment), ...(payment.refunds ?? []).map(refundRow)])}</View>
    </Section>
  );
}
