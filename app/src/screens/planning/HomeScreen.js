import { TRIP_TYPES } from '@citycab/core/kinds.js';
import Menu from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { DemoNotice } from '../../components/common/DemoNotice';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { Row } from '../../components/common/Row';
import { Segmented } from '../../components/common/Segmented';
import { Skeleton } from '../../components/common/Skeleton';
import { HomeSuggestions } from '../../components/home/HomeSuggestions';
import { SavedPlaceChips } from '../../components/home/SavedPlaceChips';
import { ServedCities } from '../../components/home/ServedCities';
import { TripPrompt } from '../../components/home/TripPrompt';
import { TripReminders } from '../../components/home/TripReminders';
import { RouteMap } from '../../components/map/RouteMap';
import { SideMenu } from '../../components/menu/SideMenu';
import { MapScreen } from '../../components/plan/MapScreen';
import { UnsettledChanges } from '../../components/ride/UnsettledChanges';
import { space } from '../../constants/layout';
import { useNarrowScreen } from '../../hooks/screenRoom';
import { useHome } from '../../hooks/useHome';
import { useOnline } from '../../store/connectionStore';

export function HomeScreen() {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  const offline = !useOnline();
  const isNarrow = useNarrowScreen();
  const home = useHome();
  const { city, pickup, tripType, startTrip } = home;

  const bookButton = (mode, title, variant) => (
    <Button
      title={t(title)}
      variant={variant}
      compact={isNarrow}
      disabled={offline}
      onPress={() => startTrip(mode)}
      style={styles.book}
    />
  );

  return (
    <MapScreen
      title={city?.name ?? t(`home.${home.whereabouts}`)}
      button={<IconButton floating icon={Menu} label={t('home.menu')} onPress={() => setMenuOpen(true)} />}
      renderMap={(insets) => <RouteMap pickup={city && pickup} cityId={city?.id} insets={insets} />}
      footer={
        <Row wrap>
          {bookButton('later', 'common.bookLater', 'secondary')}
          {bookButton('now', 'common.bookNow', 'primary')}
        </Row>
      }
    >
      <UnsettledChanges />
      <TripReminders />
      <Segmented
        label={t('home.tripType')}
        options={TRIP_TYPES.map((value) => ({ value, label: t(`tripType.${value}`) }))}
        value={tripType}
        onChange={home.setTripType}
      />
      <TripPrompt
        pickup={pickup}
        tripType={tripType}
        disabled={offline}
        onEditPickup={home.editPickup}
        onStart={() => startTrip('now')}
      />
      {city && <SavedPlaceChips pickup={pickup} disabled={offline} onChoose={(drop) => startTrip('now', drop)} />}
      {city ? (
        <HomeSuggestions
          {...{ tripType, city, pickup }}
          disabled={offline}
          onChoose={(drop) => startTrip('now', drop)}
        />
      ) : (
        <QueryState query={home.cities} skeleton={<Skeleton />}>
          {(cities) => <ServedCities cities={cities} onPickup={home.setPickup} />}
        </QueryState>
      )}
      <DemoNotice />
      <SideMenu visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  book: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: space.sm },
});
