import { StyleSheet, View } from 'react-native';
import { mapColors } from '../../constants/mapColors';
import { iconOfPlace } from '../../constants/placeIcons';
import { LABEL_WIDTH } from '../../utils/mapLabels';
import { MapMarker } from './MapCanvas';
import { MapText } from './MapText';

export function PlaceName({ place }) {
  const ink = mapColors.nameByKind[place.kind];
  const Icon = iconOfPlace(place);
  return (
    <MapMarker point={place}>
      <View style={styles.box}>
        {ink && <Icon size={14} color={ink} />}
        <MapText testID="map-name" color={ink ?? mapColors.name} numberOfLines={2}>
          {place.label}
        </MapText>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({ box: { width: LABEL_WIDTH, alignItems: 'center', gap: 2 } });
