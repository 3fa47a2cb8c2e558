import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { LIMITS } from '@citycab/core/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { space } from '../../constants/layout';
import { isSameSpot, useRecentPlacesStore } from '../../store/recentPlacesStore';
import { tripTypeTo } from '../../utils/tripTypeTo';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { RecentPlaces } from '../places/RecentPlaces';
import { CarArt } from '../ride/CarArt';

const SHOWN = 3;

/** The recent places that suit this trip type from here; with none, what the trip type is. */
export function HomeSuggestions({ tripType, city, pickup, disabled, onChoose }) {
  const { t } = useTranslation();
  const suits = (place) => tripType === tripTypeTo(city, place) && !(pickup && isSameSpot(pickup, place));
  const places = useRecentPlacesStore((recent) => recent.places).filter(suits);

  if (places.length > 0) {
    return (
      <View style={styles.recent}>
        <RecentPlaces places={places.slice(0, SHOWN)} disabled={disabled} onChoose={onChoose} />
      </View>
    );
  }
  return (
    <View style={styles.pitch}>
      <Row>
        {(city.carClasses?.[tripType] ?? CAR_CLASSES).map((carClass) => (
          <CarArt key={carClass} carClass={carClass} width={88} />
        ))}
      </Row>
      <AppText variant="caption" color={colors.textMuted} center>
        {t(`home.pitch.${tripType}`, { stops: LIMITS.stops })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  recent: { marginVertical: -space.xs, paddingHorizontal: space.sm },
  pitch: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
