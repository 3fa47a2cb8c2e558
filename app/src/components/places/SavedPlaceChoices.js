import { savedPlaceKey } from '@citycab/core/savedPlaces.js';
import { useSavedPlaces } from '../../store/resources/savedPlaces';
import { placeName } from '../../utils/placeName';
import { savedPlaceLook } from '../../utils/savedPlaceLook';
import { ListRow } from '../common/ListRow';

/** The rider's saved places whose names start with what is `typed`, in either language. */
export function SavedPlaceChoices({ typed, onChoose }) {
  const saved = useSavedPlaces().data ?? [];
  const startsSo = (name) => savedPlaceKey(name).startsWith(savedPlaceKey(typed));

  return saved
    .filter(({ name }) => startsSo(name) || startsSo(savedPlaceLook(name).title))
    .map(({ name, place }) => (
      <ListRow
        key={name}
        testID="saved-place"
        {...savedPlaceLook(name)}
        subtitle={placeName(place)}
        right={false}
        onPress={() => onChoose(place)}
      />
    ));
}
