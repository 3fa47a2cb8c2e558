import { useTranslation } from 'react-i18next';
import { useCity } from '../../store/resources/service';
import { useSosOutbox } from '../../store/sosOutbox';
import { useSosStore } from '../../store/sosStore';
import { formatCityTime } from '../../utils/cityTime';
import { Notice } from '../common/Notice';

/** How far this trip's last alert has got with the operator's control room. */
export function OperatorStatus({ booking }) {
  const { t } = useTranslation();
  const city = useCity(booking.cityId);
  const alert = useSosStore(({ lastAlert }) => lastAlert);
  const isWaiting = useSosOutbox(({ waiting }) => waiting.some(({ key }) => key === alert?.key));
  if (alert?.bookingId !== booking.id) return null;

  if (alert.acknowledgedAt) {
    const time = formatCityTime(alert.acknowledgedAt, city);
    return <Notice tone="success" text={t('sos.operator.acknowledged', { time })} />;
  }
  if (alert.stored) return <Notice text={t('sos.operator.stored')} />;
  if (isWaiting) return <Notice tone="warning" text={t('sos.operator.waiting')} />;
  return <Notice tone="danger" text={t('sos.operator.refused')} />;
}
