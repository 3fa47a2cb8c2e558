import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { DoneHeading } from '../../components/payment/DoneHeading';
import { RouteSummary } from '../../components/ride/RouteSummary';
import { DetachedTrip } from '../../components/tagging/DetachedTrip';
import { NotMyRide } from '../../components/tagging/NotMyRide';
import { TagForm } from '../../components/tagging/TagForm';
import { WalletPicker } from '../../components/tagging/WalletPicker';
import { WhoPays } from '../../components/tagging/WhoPays';
import { TripDriver } from '../../components/trips/TripDriver';
import { useChange } from '../../store/changes';
import { useBooking } from '../../store/resources/bookings';
import { useWallets } from '../../store/resources/payments';
import { tagRide } from '../../store/resources/trips';
import { useSessionStore } from '../../store/sessionStore';
import { screenForBooking } from '../../utils/screenForBooking';

function Tagged({ tagged, wallet, navigation }) {
  const { t } = useTranslation();
  const booking = useBooking(tagged.id).data ?? tagged;
  if (booking.detached) return <DetachedTrip title={t('tagRide.title')} reason={booking.detached} />;
  const open = () => navigation.replace(...screenForBooking(booking));

  return (
    <Screen title={t('tagRide.title')} footer={<Button title={t('tagRide.open')} onPress={open} />}>
      <DoneHeading title={t('tagRide.tagged')} text={t(`bookingStatus.${booking.status}`)} />
      {booking.status === 'on_trip' && <WhoPays wallet={wallet} booking={booking} />}
      <Card>
        <TripDriver driver={booking.driver} />
        <RouteSummary trip={booking} />
      </Card>
      <NotMyRide booking={booking} />
    </Screen>
  );
}

export function TagRideScreen({ navigation }) {
  const { t } = useTranslation();
  const tag = useChange(tagRide);
  const wallets = useWallets().data ?? [];
  const usualId = useSessionStore((state) => state.user?.defaultWalletId);
  const [chosenId, setChosenId] = useState(null);
  const wallet = wallets.find(({ id }) => id === (tag.result?.walletId ?? chosenId ?? usualId)) ?? wallets[0];
  if (tag.result) return <Tagged tagged={tag.result} wallet={wallet} navigation={navigation} />;

  return (
    <Screen title={t('tagRide.title')}>
      {wallets.length > 1 && <WalletPicker wallets={wallets} value={wallet.id} onChange={setChosenId} />}
      <TagForm tag={tag} walletId={wallet?.id} />
      <WhoPays wallet={wallet} />
    </Screen>
  );
}
