import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDraftStore } from '../store/draftStore';
import { currentPosition, useRiderPosition } from '../store/locationStore';
import { usePlaceAt } from '../store/resources/places';
import { useCityAt } from '../store/resources/service';

/** Keeps the draft's pickup where the rider is, but only while this screen is on top: a quoted trip must not drift. */
export function useRiderPickup() {
  const isFocused = useIsFocused();
  const isFollowing = useDraftStore((draft) => draft.pickupFollowsRider) && isFocused;
  const position = useRiderPosition((location) => (isFollowing ? currentPosition(location) : null));
  const city = useCityAt(position);
  const here = usePlaceAt(city && position).data;
  const isOutside = Boolean(position && !city);

  useEffect(() => {
    if (here) useDraftStore.setState({ pickup: here });
    else if (isOutside) useDraftStore.setState({ pickup: null });
  }, [here, isOutside]);
}
