import { isLive } from '@citycab/core/bookingStates.js';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/colors';
import { Tag } from '../common/Tag';

const LOOKS = {
  live: { ink: colors.onPrimary, fill: colors.primary },
  confirmed: { ink: colors.primaryDark, fill: colors.primaryTint },
  completed: { ink: colors.successText, fill: colors.successTint },
  owed: { ink: colors.warningText, fill: colors.warningTint },
  calledOff: { ink: colors.textMuted, fill: colors.fill },
};

export function TripStatus({ booking: { status, leftAt, paymentStatus } }) {
  const { t } = useTranslation();
  if (status === 'completed' && paymentStatus !== 'paid')
    return <Tag text={t(`trips.${paymentStatus}`)} {...LOOKS.owed} />;
  if (status === 'on_trip' && leftAt) return <Tag text={t('trips.awaitingFare')} {...LOOKS.owed} />;
  const look = isLive(status) ? LOOKS.live : (LOOKS[status] ?? LOOKS.calledOff);
  return <Tag text={t(`bookingStatus.${status}`)} {...look} />;
}
