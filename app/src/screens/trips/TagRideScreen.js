import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { DoneHeading } from '../../components/payment/DoneHeading';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { TagForm } from '../../components/tagging/TagForm';
import { WhoPays } from '../../components/tagging/WhoPays';
import { TripDriver } from '../../components/trips/TripDriver';
import { useChange } from '../../store/changes';
import { useBooking } from '../../store/resources/bookings';
import { tagRide } from '../../store/resources/trips';
import { screenForBooking } from '../../utils/screenForBooking';

function Tagged({ tagged, navigation }) {
  const { t } = useTranslation();
  const booking = useBooking(tagged.id).data ?? tagged;
  const open = () => navigation.replace(...screenForBooking(booking));

  return (
    <Screen title={t('tagRide.title')} footer={<Button title={t('tagRide.open')} onPress={open} />}>
      <DoneHeading title={t('tagRide.tagged')} text={t(`bookingStatus.${booking.status}`)} />
      {booking.status === 'on_trip' && <WhoPays walletId={booking.walletId} />}
      <Card>
        <TripDriver driver={booking.driver} />
        <RouteSummary trip={booking} />
      </Card>
    </Screen>
  );
}

export function TagRideScreen({ navigation }) {
  const { t } = useTranslation();
  const tag = useChange(tagRide);
  if (tag.result) return <Tagged tagged={tag.result} navigation={navigation} />;

  return (
    <Screen title={t('tagRide.title')}>
      <TagForm tag={tag} />
      <WhoPays />
    </Screen>
  );
}
