import { useMemo, useState } from 'react';
import { useDraftStore } from '../store/draftStore';
import { useRiderPosition } from '../store/locationStore';
import { usePlaceAt } from '../store/resources/places';
import { useCities, useCityAt } from '../store/resources/service';

function knownPoint({ field, area, near, returnTo }) {
  const draft = returnTo ? {} : useDraftStore.getState();
  return area ?? near ?? draft[field] ?? draft.pickup ?? useRiderPosition.getState().position ?? draft.drop;
}

/** A pin that the rider moves the map under. It starts at the nearest thing we know of, or else in a served city. */
export function usePin(params) {
  const [known] = useState(() => knownPoint(params));
  const fallback = useCities().data?.find(({ active }) => active)?.center;
  const start = useMemo(() => [known ?? fallback].filter(Boolean), [known, fallback]);

  const [moved, setMoved] = useState(null);
  const [isLifted, setIsLifted] = useState(false);
  const point = moved ?? start[0];

  return {
    start,
    isLifted,
    place: usePlaceAt(point),
    city: useCityAt(point),
    lift: () => setIsLifted(true),
    drop(view) {
      setMoved(view);
      setIsLifted(false);
    },
  };
}
