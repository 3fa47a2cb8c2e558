import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from './PlaceRow';

export function RecentPlaces({ places, onChoose, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('places.recent')}>
      {places.map((place) => (
        <PlaceRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          place={place}
          icon={History}
          disabled={disabled}
          onPress={() => onChoose(place)}
        />
      ))}
    </View>
  );
}
