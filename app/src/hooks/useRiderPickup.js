import { metresBetween } from '@citycab/core/geo.js';
import { UNNAMED_PIN } from '@citycab/core/kinds.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDraftStore } from '../store/draftStore';
import { currentPosition, useRiderPosition } from '../store/locationStore';
import { usePlaceAt } from '../store/resources/places';
import { useCityAt } from '../store/resources/service';

// A place's name still fits this close to it.
const NAME_REACH_M = 150;

/** Keeps the draft's pickup where the rider is, but only while this screen is on top: a quoted trip must not drift. */
export function useRiderPickup() {
  const isFocused = useIsFocused();
  const isFollowing = useDraftStore((draft) => draft.pickupFollowsRider) && isFocused;
  const position = useRiderPosition((location) => (isFollowing ? currentPosition(location) : null));
  const city = useCityAt(position);
  const { data: here, isError } = usePlaceAt(city && position);

  useEffect(() => {
    if (!position) return;
    const { pickup, change } = useDraftStore.getState();
    const { lat, lng } = position;
    if (here) change({ pickup: here });
    else if (city && isError) change({ pickup: { lat, lng, label: UNNAMED_PIN, address: city.name } });
    else if (!city || (pickup && metresBetween(pickup, position) > NAME_REACH_M)) change({ pickup: null });
  }, [position, city, here, isError]);
}
