import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { OfferBoard } from '../../components/offers/OfferBoard';
import { OfferSkeletons } from '../../components/offers/OfferSkeletons';
import { SearchCountdown } from '../../components/offers/SearchCountdown';
import { SearchInDoubt } from '../../components/offers/SearchInDoubt';
import { SearchOver } from '../../components/offers/SearchOver';
import { StopSearchDialog } from '../../components/offers/StopSearchDialog';
import { UnsettledChanges } from '../../components/ride/UnsettledChanges';
import { useSearch } from '../../hooks/useSearch';
import { useSearchGuard } from '../../hooks/useSearchGuard';
import { useWidenSearch } from '../../hooks/useStartSearch';
import { slotOf } from '../../store/changes';
import { acceptOffer } from '../../store/resources/requests';
import { useOpenBookings } from '../../store/resources/bookings';
import { describeSearch } from '../../utils/describeOffer';
import { finishBooking } from '../../utils/finishBooking';

function Offers({ bookingId, navigation }) {
  const { t } = useTranslation();
  const { query, booking, phase, mayBook } = useSearch(bookingId);
  const isFocused = useIsFocused();
  const widen = useWidenSearch();
  const guard = useSearchGuard(bookingId, phase === 'open' && !widen.busy);
  const pick = useCallback(
    ({ id }) => navigation.navigate('Confirm', { bookingId, offerId: id }),
    [navigation, bookingId],
  );

  // The booking's state moves the rider on, not Confirm's answer, which may be lost on its way.
  useEffect(() => {
    if (phase === 'booked') finishBooking(navigation, 'Tracking', { bookingId });
  }, [phase, navigation, bookingId]);

  // A newer search, begun on another screen or with its answer lost, has taken this one's place.
  const successor = useOpenBookings().liveRides.find(
    ({ status, createdAt }) => phase === 'over' && status === 'searching' && createdAt > booking.createdAt,
  );
  useEffect(() => {
    if (successor && isFocused) navigation.setParams({ bookingId: successor.id });
  }, [successor, isFocused, navigation]);

  function content() {
    if (phase === 'unknown' || (phase === 'over' && widen.unknown)) return <SearchInDoubt booking={booking} />;
    if (phase === 'over' && !widen.busy && !guard.isEnding) return <SearchOver booking={booking} />;
    if (phase !== 'open') {
      return (
        <Screen title={t('offers.title')}>
          <QueryState query={query} skeleton={<OfferSkeletons />}>
            {() => <OfferSkeletons />}
          </QueryState>
        </Screen>
      );
    }
    return (
      <Screen
        title={t('offers.title')}
        subtitle={describeSearch(booking)}
        right={<SearchCountdown until={booking.searchExpiresAt} />}
        scroll={false}
        padded={false}
      >
        <UnsettledChanges only={slotOf(acceptOffer, bookingId)} />
        <OfferBoard booking={booking} query={query} widen={widen} onPick={pick} />
      </Screen>
    );
  }

  return (
    <>
      {content()}
      <StopSearchDialog guard={guard} mayBook={mayBook} />
    </>
  );
}

export function OffersScreen({ route, navigation }) {
  const { bookingId } = route.params;
  return <Offers key={bookingId} bookingId={bookingId} navigation={navigation} />;
}
