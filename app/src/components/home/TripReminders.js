import { hasDriver } from '@citycab/core/bookingStates.js';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, space } from '../../constants/layout';
import { useOpenBookings } from '../../store/resources/bookings';
import { useCity } from '../../store/resources/service';
import { useUnpaidBookings } from '../../store/resources/trips';
import { formatCityDateTime } from '../../utils/cityTime';
import { formatMoney } from '../../utils/format';
import { screenForBooking } from '../../utils/screenForBooking';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { SosButton } from '../safety/SosButton';

function Reminder({ booking, fill = colors.primaryTint, children, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = booking.drop ? t('home.to', { place: booking.drop.label }) : t(`tripType.${booking.tripType}`);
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

/** The trips that want the rider's attention: the live one with its SOS, the next booked ahead, and one unpaid. */
export function TripReminders() {
  const { t } = useTranslation();
  const {
    live,
    upcoming: [next],
  } = useOpenBookings();
  const [unpaid] = useUnpaidBookings();
  const nextCity = useCity(next?.cityId);

  return (
    <>
      {live && (
        <Reminder booking={live} icon={CarFront} title={t(`bookingStatus.${live.status}`)}>
          {hasDriver(live.status) && <SosButton compact booking={live} />}
        </Reminder>
      )}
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
