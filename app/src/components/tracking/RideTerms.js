import { payableOn } from '@citycab/core/fares.js';
import { useTranslation } from 'react-i18next';
import { formatFareRange, formatMoney } from '../../utils/format';
import { DetailTable } from '../common/DetailTable';

export function RideTerms({ booking: { amountDue, estimateLow, estimateHigh, promo, paymentMethod } }) {
  const { t } = useTranslation();

  function fareRow() {
    if (amountDue !== null) return { label: t('tracking.fare'), value: formatMoney(amountDue) };
    if (estimateLow === null) return { label: t('tracking.fare'), value: t('tracking.byMeter') };
    const range = formatFareRange(payableOn(estimateLow, promo), payableOn(estimateHigh, promo));
    return { label: t('tracking.estimate'), value: range };
  }

  return (
    <DetailTable
      rows={[
        paymentMethod && { label: t('tracking.payment'), value: t(`paymentMethod.${paymentMethod}`) },
        { ...fareRow(), strong: true },
      ]}
    />
  );
}
