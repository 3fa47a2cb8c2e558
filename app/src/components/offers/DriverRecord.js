import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { describeRecord } from '../../utils/describeOffer';
import { AppText } from '../common/AppText';

/** A driver's record in full, with the trips that it rests on. A newcomer has none. */
export function DriverRecord({ record }) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={colors.textMuted}>
      {record ? `${t('offers.record.trips', { trips: record.trips })} · ` : ''}
      {describeRecord(record)}
    </AppText>
  );
}
