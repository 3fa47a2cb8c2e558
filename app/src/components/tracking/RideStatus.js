import { minutesLeft } from '@citycab/core/cabProgress.js';
import { formatPlate } from '@citycab/core/plate.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/colors';
import { useHasPassed, useSecondsLeft } from '../../hooks/clock';
import { useCabSighting } from '../../hooks/useCabSighting';
import { useCity } from '../../store/resources/service';
import { formatCityTime } from '../../utils/cityTime';
import { formatDuration } from '../../utils/format';
import { placeName } from '../../utils/placeName';
import { AppText } from '../common/AppText';

const Detail = ({ children }) => <AppText color={colors.textMuted}>{children}</AppText>;

/** The time left by the cab's latest ping, in words; null when that is not known. */
function useTimeLeft(booking) {
  const { ping, isLost } = useCabSighting(booking);
  const promisedMin = Math.ceil(useSecondsLeft(booking.promisedAt ?? 0) / 60);
  if (isLost) return null;
  // Until the first ping there is only the driver's promise, on a clock that is known to within a round trip.
  const promised = booking.status === 'driver_assigned' && Math.min(promisedMin, booking.etaMin ?? 0);
  const minutes = ping ? minutesLeft(booking, ping) : promised;
  return minutes ? formatDuration(minutes * 60) : null;
}

function ToPickup({ booking }) {
  const { t } = useTranslation();
  const { status, scheduledAt, cityId, driver } = booking;
  const city = useCity(cityId);
  const time = useTimeLeft(booking);
  // A driver who takes a ride booked ahead comes for its time, however near they are.
  const isDue = useHasPassed(scheduledAt) || !scheduledAt;

  return (
    <>
      {scheduledAt && (
        <AppText variant="strong">{t('tracking.pickupAt', { time: formatCityTime(scheduledAt, city) })}</AppText>
      )}
      {status === 'arriving' && <Detail>{t('tracking.checkPlate', { plate: formatPlate(driver.plate) })}</Detail>}
      {status === 'driver_assigned' && isDue && (
        <Detail>{time ? t('tracking.arrivesIn', { time }) : t('tracking.coming')}</Detail>
      )}
    </>
  );
}

function ToDrop({ booking }) {
  const { t } = useTranslation();
  const time = useTimeLeft(booking);
  const place = placeName(booking.drop);
  return <Detail>{time ? t('tracking.dropIn', { place, time }) : t('tracking.goingTo', { place })}</Detail>;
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
      {status === 'on_trip' ? drop && <ToDrop booking={booking} /> : <ToPickup booking={booking} />}
    </View>
  );
}
