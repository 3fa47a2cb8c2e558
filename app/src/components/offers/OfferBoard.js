import { memo, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { useLargeText } from '../../hooks/screenRoom';
import { useSteadyOffers } from '../../hooks/useSteadyOffers';
import { usePreferencesStore } from '../../store/preferencesStore';
import { wasFetchedWhole } from '../../store/resources/bookings';
import { arrangeOffers } from '../../utils/arrangeOffers';
import { AppText } from '../common/AppText';
import { RefusalNotice } from '../common/RefusalNotice';
import { AwaitingOffers } from './AwaitingOffers';
import { ClassFilter } from './ClassFilter';
import { FareGuide } from './FareGuide';
import { OfferAnnouncer } from './OfferAnnouncer';
import { OfferList } from './OfferList';
import { OfferSkeletons } from './OfferSkeletons';
import { SortControl } from './SortControl';

// The sort control answers the tap, and the list follows in a task of its own, ahead of any background rendering.
const onSortChange = (notify) => usePreferencesStore.subscribe(() => setTimeout(notify));
const chosenSort = () => usePreferencesStore.getState().offerSort;

const ListEnd = memo(function ListEnd({ booking: { driversAsked, tripType, fares } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color={colors.textMuted} center>
        {t(driversAsked > 0 ? 'offers.askedMoreMayCome' : 'offers.moreMayCome', { count: driversAsked })}
      </AppText>
      {tripType !== 'rental' && <FareGuide fares={fares} />}
    </View>
  );
});

/** An open search: the class chips and the sorts, over the offers or the wait for them. */
export function OfferBoard({ booking, query, widen, onPick }) {
  const { carClasses, fares } = booking;
  const { offers, grip } = useSteadyOffers(booking.id);
  const sort = useSyncExternalStore(onSortChange, chosenSort);
  const [carClass, setCarClass] = useState('all');
  // Large text would leave no room under controls that stay in view, so they then scroll away with the list.
  const controlsScroll = useLargeText();
  const { orders, best, marks, tallies } = useMemo(
    () => arrangeOffers(offers, { carClass, carClasses }),
    [offers, carClass, carClasses],
  );

  const controls = (
    <View style={styles.controls}>
      <ClassFilter carClasses={carClasses} tallies={tallies} value={carClass} onChange={setCarClass} />
      <SortControl fare={best.cheapest?.fare} etaMin={best.fastest?.etaMin} rating={best.bestRated?.driverRating} />
    </View>
  );

  function footer() {
    if (orders[sort].length > 0) return <ListEnd booking={booking} />;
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
  loading: { paddingHorizontal: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
