import { hasDriver } from '@citycab/core/bookingStates.js';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { useChange } from '../../store/changes';
import { useOpenBookings } from '../../store/resources/bookings';
import { acceptOffer } from '../../store/resources/requests';
import { useCity } from '../../store/resources/service';
import { useUnpaidBookings } from '../../store/resources/trips';
import { useRideNews } from '../../store/rideNewsStore';
import { formatCityDateTime, formatCityTime } from '../../utils/cityTime';
import { formatMoney } from '../../utils/format';
import { placeName } from '../../utils/placeName';
import { rideNotification } from '../../utils/rideNotification';
import { screenForBooking } from '../../utils/screenForBooking';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { SosButton } from '../safety/SosButton';

function Reminder({ booking, fill = colors.primaryTint, children, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = booking.drop ? t('home.to', { place: placeName(booking.drop) }) : t(`tripType.${booking.tripType}`);
  return (
    <Row wrap style={[styles.reminder, { backgroundColor: fill }]}>
      <ListRow
        subtitle={place}
        onPress={() => navigation.navigate(...screenForBooking(booking))}
        style={styles.row}
        {...row}
      />
      {children}
    </Row>
  );
}

function LiveReminder({ booking }) {
  const { t } = useTranslation();
  const city = useCity(booking.cityId);
  const { status, scheduledAt } = booking;
  const inDoubt = useChange(acceptOffer, { subject: booking.id }).busy && status === 'searching';
  const title = t(inDoubt ? 'doubt.heading' : `bookingStatus.${status}`);
  const isAhead = scheduledAt && status !== 'on_trip';

  return (
    <Reminder
      booking={booking}
      icon={CarFront}
      title={isAhead ? `${title} · ${t('home.pickupAt', { time: formatCityTime(scheduledAt, city) })}` : title}
    >
      {hasDriver(status) && <SosButton compact booking={booking} />}
    </Reminder>
  );
}

function NewsReminder({ booking, previous }) {
  const navigation = useNavigation();
  const [title] = rideNotification(booking, previous);
  return (
    <Reminder
      booking={booking}
      icon={CircleAlert}
      tint={colors.dangerText}
      fill={colors.dangerTint}
      title={title}
      onPress={() => navigation.navigate('Tracking', { bookingId: booking.id })}
    />
  );
}

/** The trips that want the rider's attention: any gone wrong, the live ones, one unpaid, and the next booked ahead. */
export function TripReminders() {
  const { t } = useTranslation();
  const {
    liveRides,
    upcoming: [next],
  } = useOpenBookings();
  const news = useRideNews();
  const [unpaid] = useUnpaidBookings();
  const nextCity = useCity(next?.cityId);

  return (
    <>
      {Object.entries(news).map(([id, item]) => (
        <NewsReminder key={id} {...item} />
      ))}
      {liveRides.map((booking) => (
        <LiveReminder key={booking.id} booking={booking} />
      ))}
      {unpaid && (
        <Reminder
          booking={unpaid}
          icon={IndianRupee}
          tint={colors.warningText}
          fill={colors.warningTint}
          title={t(unpaid.paymentStatus === 'pending' ? 'home.paymentPending' : 'home.unpaid', {
            amount: formatMoney(unpaid.stillDue),
          })}
        />
      )}
      {next && (
        <Reminder
          booking={next}
          icon={CalendarClock}
          title={t('home.upcoming', { time: formatCityDateTime(next.scheduledAt, nextCity) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reminder: { justifyContent: 'flex-end', paddingHorizontal: space.sm, borderRadius: radius.lg },
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
