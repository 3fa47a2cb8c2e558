import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenBookings } from '../../store/resources/bookings';
import { useUnpaidBookings } from '../../store/resources/trips';
import { screenForBooking } from '../../utils/screenForBooking';
import { RefusalNotice } from '../common/RefusalNotice';

function useRemedy(code) {
  const navigation = useNavigation();
  const { live } = useOpenBookings();
  const [unpaid] = useUnpaidBookings();
  const open = (booking, title) => booking && { title, go: () => navigation.navigate(...screenForBooking(booking)) };

  return {
    ACTIVE_BOOKING_EXISTS: open(live, 'plan.openRide'),
    UNPAID_TRIPS: open(unpaid, 'plan.payNow'),
    TOO_MANY_UPCOMING: { title: 'confirm.seeTrips', go: () => navigation.navigate('Trips') },
    BUSINESS_PROFILE_MISSING: { title: 'confirm.addProfile', go: () => navigation.navigate('BusinessProfile') },
  }[code];
}

function RefusalWithRemedy({ action: { error, reset }, onRetry, onChangeTime }) {
  const { t } = useTranslation();
  const isAboutTime = ['SCHEDULE_OUT_OF_RANGE', 'RETURN_TOO_EARLY'].includes(error.code);
  const usual = useRemedy(error.code);
  const remedy = isAboutTime && onChangeTime ? { title: 'confirm.changeTime', go: onChangeTime } : usual;

  function putRight() {
    reset();
    remedy.go();
  }

  return (
    <RefusalNotice error={error} onRetry={onRetry} action={remedy && { title: t(remedy.title), onPress: putRight }} />
  );
}

/** Why a search or a booking `action` failed, with the way to put it right. `onChangeTime` leads to its times. */
export const BookingRefusal = (props) => (props.action.error ? <RefusalWithRemedy {...props} /> : null);
