import { fareOfClass } from '@citycab/core/fares.js';
import { canReturn } from '@citycab/core/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '../store/connectionStore';
import { tripOf, useDraftStore } from '../store/draftStore';
import { useQuote } from '../store/resources/pricing';
import { useCityAt } from '../store/resources/service';
import { nearestIn, suggestedPickup } from '../utils/pickerWindow';
import { usePickupWindow } from './clock';

/** The time and the fare of a ride for later. */
export function useSchedule() {
  const navigation = useNavigation();
  const draft = useDraftStore();
  const quote = useQuote(draft);
  const online = useOnline();
  const range = usePickupWindow();
  const [suggested] = useState(() => suggestedPickup(range));

  const startsAt = draft.scheduledAt ? Date.parse(draft.scheduledAt) : suggested;
  const setStart = (instant) => draft.change({ scheduledAt: new Date(instant).toISOString() });
  const { returnAt } = tripOf(draft);
  const fare = quote.data && fareOfClass(quote.data, draft.carClasses[0]);
  // The window moves on while the screen is open, and can leave the chosen time behind.
  const isBookable = nearestIn(range, startsAt) === startsAt;
  const returnsInTime = !returnAt || canReturn(Date.parse(returnAt), startsAt);

  return {
    draft,
    city: useCityAt(draft.pickup),
    quote,
    fare,
    range,
    startsAt,
    setStart,
    isBookable,
    hasReturn: Boolean(returnAt),
    canProceed: online && Boolean(fare) && isBookable && returnsInTime,
    proceed() {
      setStart(startsAt);
      navigation.navigate('Confirm', {});
    },
  };
}
