import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { useSecondsLeft } from '../../hooks/clock';
import { AppText } from '../common/AppText';

const Detail = ({ children }) => <AppText color={colors.textMuted}>{children}</AppText>;

/** Counts down the time that the driver promised, and names no time once that has passed. */
function Approach({ booking: { assignedAt, etaMin } }) {
  const { t } = useTranslation();
  const minutes = Math.ceil(useSecondsLeft(Date.parse(assignedAt) + (etaMin ?? 0) * 60_000) / 60);
  // The server's clock is known only to within a round trip.
  const promised = Math.min(minutes, etaMin ?? 0);
  return <Detail>{promised ? t('tracking.arrivesIn', { minutes: promised }) : t('tracking.coming')}</Detail>;
}

const HEADLINES = {
  driver_assigned: 'tracking.onTheWay',
  arriving: 'tracking.arriving',
  on_trip: 'bookingStatus.on_trip',
};

export function RideStatus({ booking }) {
  const { t } = useTranslation();
  const { status, drop } = booking;

  return (
    <View>
      <AppText variant="title" role="heading" aria-live="polite">
        {t(HEADLINES[status])}
      </AppText>
      {status === 'driver_assigned' && <Approach booking={booking} />}
      {status === 'arriving' && <Detail>{t('tracking.checkPlate')}</Detail>}
      {status === 'on_trip' && drop && <Detail>{t('tracking.goingTo', { place: drop.label })}</Detail>}
    </View>
  );
}
