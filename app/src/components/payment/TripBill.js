import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { formatMoney } from '../../utils/format';
import { Card } from '../common/Card';
import { FareLines } from '../ride/FareLines';

/** A completed trip's fare, line by line, down to what is paid. */
export function TripBill({ booking: { fareLines, finalFare, discount, promoCode, amountDue }, isPaid }) {
  const { t } = useTranslation();
  const discounted = [
    { label: t('payment.beforeDiscount'), value: formatMoney(finalFare) },
    { label: t('payment.discount', { code: promoCode }), value: formatMoney(-discount), color: colors.successText },
  ];
  const total = {
    label: t(isPaid ? 'payment.totalPaid' : 'payment.totalDue'),
    value: formatMoney(amountDue),
    strong: true,
  };

  return (
    <Card>
      <FareLines lines={fareLines} totals={discount > 0 ? [...discounted, total] : [total]} />
    </Card>
  );
}
