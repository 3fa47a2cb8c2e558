import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { useSteadyOffers } from '../../hooks/useSteadyOffers';
import { setOfferSort, sortOfSearch, usePreferencesStore } from '../../store/preferencesStore';
import { wasFetchedWhole } from '../../store/resources/bookings';
import { arrangeOffers } from '../../utils/arrangeOffers';
import { BottomBar } from '../common/BottomBar';
import { RefusalNotice } from '../common/RefusalNotice';
import { AutoAcceptBar } from './AutoAcceptBar';
import { AwaitingOffers } from './AwaitingOffers';
import { ClassFilter } from './ClassFilter';
import { FareGuide } from './FareGuide';
import { ListEnd } from './ListEnd';
import { OfferAnnouncer } from './OfferAnnouncer';
import { OfferList } from './OfferList';
import { OfferSkeletons } from './OfferSkeletons';
import { CheapestOffer } from './OfferTrade';
import { SortControl } from './SortControl';

/** An open search: the class chips and the sorts, over the offers or the wait for them. */
export function OfferBoard({ booking, query, widen, onPick }) {
  const { id, carClasses, fares } = booking;
  const { listed, grip } = useSteadyOffers(id);
  const sort = usePreferencesStore((preferences) => sortOfSearch(preferences, id));
  const [carClass, setCarClass] = useState('all');
  const [unfolded, setUnfolded] = useState(false);
  const [guideOpen, setGuideOpen] = useState(false);
  // Large text would leave no room under controls that stay in view, so they then scroll away with the list.
  const controlsScroll = useLargeText();
  const { orders, best, marks, shortlisted, folded, tallies } = useMemo(
    () => arrangeOffers(listed, { carClass, carClasses, unfolded }),
    [listed, carClass, carClasses, unfolded],
  );

  const unfold = useCallback(() => setUnfolded(true), []);
  const openGuide = useCallback(() => setGuideOpen(true), []);
  const closeGuide = useCallback(() => setGuideOpen(false), []);
  const changeSort = useCallback(
    (next) => {
      setUnfolded(false);
      setOfferSort(id, next);
    },
    [id],
  );

  const autoAcceptBar = <AutoAcceptBar booking={booking} />;
  const controls = (
    <View style={styles.controls}>
      <ClassFilter carClasses={carClasses} tallies={tallies} value={carClass} onChange={setCarClass} />
      <SortControl
        bookingId={id}
        onChange={changeSort}
        shortlisted={shortlisted}
        count={tallies[carClass].count}
        fare={best.cheapest?.fare}
        etaMin={best.fastest?.etaMin}
        rating={best.bestRated?.driverRating}
      />
      {controlsScroll && autoAcceptBar}
    </View>
  );

  function footer() {
    if (orders[sort].length > 0) {
      return (
        <ListEnd
          folded={sort === 'shortlist' && !unfolded ? folded : 0}
          driversAsked={booking.driversAsked}
          onUnfold={unfold}
          onGuide={booking.tripType === 'rental' ? null : openGuide}
        />
      );
    }
    // A search taken up again may have offers that have yet to be fetched.
    if (!wasFetchedWhole(booking)) {
      return (
        <View style={styles.loading}>
          {query.error ? <RefusalNotice error={query.error} onRetry={query.refetch} /> : <OfferSkeletons />}
        </View>
      );
    }
    return (
      <AwaitingOffers booking={booking} carClass={carClass} tallies={tallies} onShowClass={setCarClass} widen={widen} />
    );
  }

  return (
    <>
      {!controlsScroll && controls}
      <CheapestOffer value={best.cheapest}>
        <OfferList
          orders={orders}
          sort={sort}
          carClass={carClass}
          marks={marks}
          fares={fares}
          grip={grip}
          header={controlsScroll && controls}
          footer={footer()}
          onPick={onPick}
        />
      </CheapestOffer>
      {!controlsScroll && <BottomBar style={styles.bar}>{autoAcceptBar}</BottomBar>}
      <FareGuide fares={fares} visible={guideOpen} onClose={closeGuide} />
      <OfferAnnouncer {...tallies.all} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { paddingHorizontal: space.md, paddingTop: space.sm },
  loading: { paddingHorizontal: space.md },
});
