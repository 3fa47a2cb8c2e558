import { metresBetween } from '@citycab/core/geo.js';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { useSavedPlaces } from '../../store/resources/savedPlaces';
import { savedPlaceLook } from '../../utils/savedPlaceLook';
import { Chip } from '../common/Chip';

// Nobody takes a cab to where they are.
const ALREADY_THERE_M = 150;

/** The rider's saved places, each a tap from its fares. */
export function SavedPlaceChips({ pickup, disabled, onChoose }) {
  const saved = useSavedPlaces().data ?? [];
  const elsewhere = saved.filter(({ place }) => !pickup || metresBetween(pickup, place) > ALREADY_THERE_M);
  if (elsewhere.length === 0) return null;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {elsewhere.map(({ name, place }) => {
        const { icon, title } = savedPlaceLook(name);
        return (
          <Chip
            key={name}
            role="button"
            icon={icon}
            label={title}
            disabled={disabled}
            onPress={() => onChoose(place)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
