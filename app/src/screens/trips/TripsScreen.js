import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { Segmented } from '../../components/common/Segmented';
import { TripList } from '../../components/trips/TripList';
import { space } from '../../constants/layout';
import { useOpenBookings } from '../../store/resources/bookings';
import { usePastTrips } from '../../store/resources/trips';
import { tripTime } from '../../utils/tripText';

const TABS = ['upcoming', 'past'];

export function TripsScreen() {
  const { t } = useTranslation();
  const open = useOpenBookings().query;
  const past = usePastTrips();
  const upcoming = [...(open.data ?? [])].sort((a, b) => Date.parse(tripTime(a)) - Date.parse(tripTime(b)));
  const [chosen, setChosen] = useState(null);
  const tab = chosen ?? (upcoming.length > 0 ? 'upcoming' : 'past');

  return (
    <Screen title={t('trips.title')} scroll={false} padded={false}>
      <Segmented
        label={t('trips.title')}
        options={TABS.map((value) => ({ value, label: t(`trips.${value}`) }))}
        value={tab}
        onChange={setChosen}
        style={styles.tabs}
      />
      <TripList key={tab} tab={tab} {...(tab === 'past' ? past : { query: open, trips: upcoming })} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: space.lg, marginVertical: space.md } });
