import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { SearchOver } from '../offers/SearchOver';

function endingOf({ status, cancelledBy }) {
  if (status === 'no_driver') return ['bookingStatus.no_driver', 'tracking.unclaimed'];
  if (cancelledBy === 'rider') return ['tracking.cancelled', 'tracking.cancelledText'];
  if (cancelledBy === 'operator') return ['tracking.cancelled', 'tripDetail.closed.cancelled'];
  return ['tracking.driverCancelled', 'tracking.driverCancelledText'];
}

/** Why a tracked ride has no driver any more, and the way on. */
export function RideWithoutDriver({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heading = t('tracking.title');

  if (booking.status === 'confirmed') {
    const viewTrip = () => navigation.replace('TripDetail', { bookingId: booking.id });
    return (
      <Screen title={heading} footer={<Button title={t('tracking.viewTrip')} onPress={viewTrip} />}>
        <EmptyState icon={CalendarClock} title={t('tracking.driverCancelled')} text={t('tracking.offeredAgain')} />
      </Screen>
    );
  }
  const [title, text] = endingOf(booking);
  return (
    <SearchOver booking={booking} heading={heading} title={t(title)} text={t(text, { reason: booking.closeReason })} />
  );
}
