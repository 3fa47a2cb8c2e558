import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, shadow, space } from '../../constants/layout';
import { placeColors } from '../../constants/mapColors';
import { placeName } from '../../utils/placeName';
import { MapMarker } from './MapCanvas';
import { MapText } from './MapText';

export const PIN_BOX = { width: 136, height: 84 };

/** Whether the map has room to name its pins. */
export const PinNamesContext = createContext(true);

/** A round pin. A stop shows its `number`; the pickup and the drop show their name, above or below. */
export function PlacePin({ kind, place, number, nameBelow }) {
  const isNamed = useContext(PinNamesContext) && !number;
  return (
    <MapMarker
      point={place}
      look={isNamed ? `${placeName(place)} ${nameBelow}` : number}
      layer={number ? 2 : 3}
      testID={`${kind}-pin`}
    >
      <View style={styles.box}>
        <View style={[styles.pin, { backgroundColor: placeColors[kind] }]}>
          {number ? <MapText color={colors.onPrimary}>{number}</MapText> : <View style={styles.core} />}
        </View>
        {isNamed && (
          <View style={[styles.name, nameBelow ? styles.below : styles.above]}>
            <MapText numberOfLines={1}>{placeName(place)}</MapText>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  box: { ...PIN_BOX, alignItems: 'center', justifyContent: 'center' },
  pin: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    ...shadow.raised,
  },
  core: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.surface },
  name: {
    position: 'absolute',
    maxWidth: PIN_BOX.width,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow.soft,
  },
  above: { top: 2 },
  below: { bottom: 2 },
});
