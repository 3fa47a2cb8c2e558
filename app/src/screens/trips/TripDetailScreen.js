import { isLive } from '@citycab/core/bookingStates.js';
import { isOver } from '@citycab/core/tripRules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { AmountDiffers } from '../../components/payment/AmountDiffers';
import { PaymentHistory } from '../../components/payment/PaymentHistory';
import { Receipt } from '../../components/payment/Receipt';
import { TripBill } from '../../components/payment/TripBill';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { NotMyRide } from '../../components/tagging/NotMyRide';
import { CancelTrip } from '../../components/trips/CancelTrip';
import { ChangeRouteButton } from '../../components/trips/ChangeRouteButton';
import { Reports } from '../../components/trips/Reports';
import { TripDriver } from '../../components/trips/TripDriver';
import { TripFacts } from '../../components/trips/TripFacts';
import { TripLoader } from '../../components/trips/TripLoader';
import { TripNotice } from '../../components/trips/TripNotice';
import { TripStatus } from '../../components/trips/TripStatus';
import { useCity } from '../../store/resources/service';
import { formatCityDateTime } from '../../utils/cityTime';
import { formatMoney } from '../../utils/format';
import { screenForBooking } from '../../utils/screenForBooking';
import { tripTime } from '../../utils/tripText';

/** The title and destination of the one thing left to do for a trip, if any. */
function nextStep(booking, t) {
  const { id, status, paymentStatus, stillDue, rating } = booking;
  if (isLive(status) && !isOver(booking)) return [t('tripDetail.openLive'), screenForBooking(booking)];
  if (paymentStatus === 'unpaid')
    return [t('tripDetail.pay', { amount: formatMoney(stillDue) }), screenForBooking(booking)];
  return status === 'completed' && !rating ? [t('rateTrip.title'), ['RateTrip', { bookingId: id }]] : [];
}

function TripDetail({ booking, navigation }) {
  const { t } = useTranslation();
  const { id, status, paymentStatus, problems } = booking;
  const driver = booking.driver ?? (status === 'confirmed' && booking.reservedDriver);
  const report = () => navigation.navigate('ReportProblem', { bookingId: id });
  const when = formatCityDateTime(tripTime(booking), useCity(booking.cityId));
  const [step, destination] = nextStep(booking, t);

  return (
    <Screen
      title={t('tripDetail.title')}
      footer={step && <Button title={step} onPress={() => navigation.navigate(...destination)} />}
    >
      <TripNotice booking={booking} />
      {paymentStatus === 'pending' && <Notice tone="warning" text={t('payment.pending')} />}
      <Card>
        <Row wrap style={styles.apart}>
          <AppText variant="strong" role="heading">
            {when}
          </AppText>
          <TripStatus booking={booking} />
        </Row>
        <RouteSummary trip={booking} />
        {driver && <TripDriver driver={driver} />}
      </Card>
      {status === 'completed' && (
        <>
          <AmountDiffers booking={booking} status={paymentStatus} />
          <TripBill booking={booking} />
          <PaymentHistory booking={booking} />
          <Receipt booking={booking} canResend />
        </>
      )}
      <TripFacts booking={booking} />
      <Reports problems={problems} />
      <ChangeRouteButton booking={booking} />
      <NotMyRide booking={booking} />
      <CancelTrip booking={booking} when={when} />
      {isOver(booking) && <Button compact variant="secondary" title={t('problem.title')} onPress={report} />}
    </Screen>
  );
}

export function TripDetailScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TripLoader title={t('tripDetail.title')}>
      {(booking) => <TripDetail booking={booking} navigation={navigation} />}
    </TripLoader>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
