import { useTranslation } from 'react-i18next';
import { tripFareText } from '../../utils/tripText';
import { DetailTable } from '../common/DetailTable';

export function RideTerms({ booking }) {
  const { t } = useTranslation();

  const { amountDue, paymentMethod } = booking;
  const fare = tripFareText(booking);
  const label = t(fare !== null && amountDue === null ? 'tracking.estimate' : 'tracking.fare');

  return (
    <DetailTable
      rows={[
        paymentMethod && { label: t('tracking.payment'), value: t(`paymentMethod.${paymentMethod}`) },
        { label, value: fare ?? t('tracking.byMeter'), strong: true },
      ]}
    />
  );
}
