import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { refusalText } from '../../i18n/refusalText';
import { currentPosition, useRiderPosition } from '../../store/locationStore';
import { usePlaceAt } from '../../store/resources/places';
import { placeName } from '../../utils/placeName';
import { ListRow } from '../common/ListRow';

/** Chooses where the rider is. Until that is known, a tap tries again. */
export function CurrentLocationRow({ onChoose }) {
  const { t } = useTranslation();
  const location = useRiderPosition();
  const here = usePlaceAt(currentPosition(location));

  function describe() {
    if (here.data) return { subtitle: placeName(here.data), onPress: () => onChoose(here.data) };
    if (here.error) return { subtitle: refusalText(here.error), onPress: () => here.refetch() };
    const isOff = location.status === 'unavailable';
    return { subtitle: t(isOff ? 'places.hereOff' : 'home.locating'), onPress: location.locate };
  }

  return <ListRow icon={LocateFixed} title={t('places.here')} {...describe()} />;
}
