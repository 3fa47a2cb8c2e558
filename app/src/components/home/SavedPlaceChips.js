import { metresBetween } from '@citycab/core/geo.js';
import { USUAL_PLACES } from '@citycab/core/savedPlaces.js';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { useSavedPlaces } from '../../store/resources/savedPlaces';
import { Chip } from '../common/Chip';

const ICONS = { home: House, work: Briefcase };
// Nobody takes a cab to where they are.
const ALREADY_THERE_M = 150;

/** The rider's saved places, each a tap from its fares. */
export function SavedPlaceChips({ pickup, disabled, onChoose }) {
  const { t } = useTranslation();
  const saved = useSavedPlaces().data ?? [];
  const elsewhere = saved.filter(({ place }) => !pickup || metresBetween(pickup, place) > ALREADY_THERE_M);
  if (elsewhere.length === 0) return null;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {elsewhere.map(({ name, place }) => (
        <Chip
          key={name}
          role="button"
          icon={USUAL_PLACES.includes(name) ? ICONS[name] : Star}
          label={USUAL_PLACES.includes(name) ? t(`home.saved.${name}`) : name}
          disabled={disabled}
          onPress={() => onChoose(place)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
