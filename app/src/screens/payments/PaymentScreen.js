import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/common/ActionScreen';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { AmountDiffers } from '../../components/payment/AmountDiffers';
import { AwaitApproval } from '../../components/payment/AwaitApproval';
import { DoneHeading } from '../../components/payment/DoneHeading';
import { PayActions } from '../../components/payment/PayActions';
import { PaymentMethodPicker } from '../../components/payment/PaymentMethodPicker';
import { Receipt } from '../../components/payment/Receipt';
import { TripBill } from '../../components/payment/TripBill';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { NotMyRide } from '../../components/tagging/NotMyRide';
import { TripLoader } from '../../components/trips/TripLoader';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { usePayment } from '../../hooks/usePayment';
import { formatMoney } from '../../utils/format';
import { paidText } from '../../utils/paymentText';
import { meterText } from '../../utils/tripText';

function TripPayment({ booking, navigation }) {
  const { t } = useTranslation();
  const payment = usePayment(booking);
  const isPaid = payment.status === 'paid';

  const summaries = {
    unpaid: t('payment.due', { amount: formatMoney(booking.amountDue) }),
    pending: t(payment.payment?.openUrl ? 'payment.awaitingYou' : 'trips.pending'),
    paid: booking.meter && meterText(booking.meter),
  };
  const actions = {
    unpaid: <PayActions booking={booking} payment={payment} />,
    pending: payment.payment?.expiresAt ? (
      <AwaitApproval payment={payment.payment} />
    ) : (
      <Notice tone="warning" text={t('payment.pending')} />
    ),
    paid: booking.rating ? (
      <Button title={t('common.done')} onPress={() => navigation.goBack()} />
    ) : (
      <Button title={t('rateTrip.title')} onPress={() => navigation.replace('RateTrip', { bookingId: booking.id })} />
    ),
  };

  return (
    // The key scrolls back to the top, where the outcome is told.
    <ActionScreen key={isPaid} title={t('payment.title')} actions={actions[payment.status]}>
      <DoneHeading
        title={isPaid ? paidText(booking, payment.payment) : t('payment.completed')}
        text={summaries[payment.status]}
        color={isPaid ? colors.successText : colors.primary}
      />
      <AmountDiffers booking={booking} status={payment.status} />
      <Receipt booking={booking} status={payment.status} />
      <Card>
        <RouteSummary trip={booking} />
      </Card>
      <NotMyRide booking={booking} />
      <TripBill booking={booking} status={payment.status} />
      {payment.status === 'unpaid' && (
        <Card style={{ paddingVertical: space.xs }}>
          <PaymentMethodPicker
            trip={booking}
            value={payment.choice}
            onChange={payment.choose}
            disabled={payment.pay.busy}
          />
        </Card>
      )}
    </ActionScreen>
  );
}

export function PaymentScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <TripLoader completed title={t('payment.title')}>
      {(booking) => <TripPayment booking={booking} navigation={navigation} />}
    </TripLoader>
  );
}
