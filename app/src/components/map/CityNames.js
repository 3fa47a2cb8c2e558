import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { LABEL_WIDTH } from '../../utils/mapLabels';
import { MapMarker } from './MapCanvas';
import { MapText } from './MapText';

const DOT = 12;

/** Every served city as a dot. The western half are named on their left, so that neighbours' names point apart. */
export function CityNames({ cities }) {
  const westToEast = [...cities].sort((a, b) => a.center.lng - b.center.lng);
  return westToEast.map(({ id, name, center }, index) => (
    <MapMarker key={id} point={center}>
      <View style={styles.dot} />
      <MapText style={[styles.name, index < cities.length / 2 ? styles.left : styles.right]}>{name}</MapText>
    </MapMarker>
  ));
}

const styles = StyleSheet.create({
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  name: { position: 'absolute', top: -1, width: LABEL_WIDTH },
  left: { right: DOT + 2, textAlign: 'right' },
  right: { left: DOT + 2, textAlign: 'left' },
});
