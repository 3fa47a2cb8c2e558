import { isLive } from '@citycab/core/bookingStates.js';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { useOnline } from '../../store/connectionStore';
import { screenForBooking } from '../../utils/screenForBooking';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryState } from '../common/QueryState';
import { RefusalNotice } from '../common/RefusalNotice';
import { Skeleton } from '../common/Skeleton';
import { TripCard } from './TripCard';

const ICONS = { upcoming: CalendarClock, past: Route };

/** The `trips` of one tab. `query` is where they came from, and `older` gets more. */
export function TripList({ tab, query, trips, older }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const [isPulled, setPulled] = useState(false);
  const retry = { title: t('common.retry'), onPress: () => query.refetch() };

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  const open = (booking) =>
    navigation.navigate(
      ...(isLive(booking.status) ? screenForBooking(booking) : ['TripDetail', { bookingId: booking.id }]),
    );

  const empty = () => (
    <EmptyState icon={ICONS[tab]} title={t(`trips.none.${tab}`)} text={t(`trips.noneText.${tab}`)}>
      <Button title={t('trips.book')} onPress={() => navigation.popToTop()} />
    </EmptyState>
  );

  const footer = (
    <View style={styles.footer}>
      {trips.length === 0 && (
        <QueryState query={query} skeleton={<Skeleton height={160} />}>
          {empty}
        </QueryState>
      )}
      {query.isFetchNextPageError && <RefusalNotice error={query.error} />}
      {older && (
        <Button
          compact
          variant="secondary"
          title={t('trips.older')}
          busy={older.busy}
          disabled={!online}
          onPress={older.show}
        />
      )}
    </View>
  );
  const isStale = trips.length > 0 && (!online || query.isRefetchError);

  return (
    <FlatList
      data={trips}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TripCard booking={item} onPress={() => open(item)} />}
      ListHeaderComponent={isStale ? <Notice text={t('trips.saved')} action={online && retry} /> : null}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.list}
      refreshing={isPulled}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: { flexGrow: 1, gap: space.md },
});
