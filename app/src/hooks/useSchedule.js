import { fareOfClass } from '@citycab/core/fares.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '../store/connectionStore';
import { tripOf, useDraftStore } from '../store/draftStore';
import { useQuote } from '../store/resources/pricing';
import { useCityAt } from '../store/resources/service';
import { isoOf } from '../utils/isoOf';
import { isIn, suggestedPickup, suggestedReturn } from '../utils/pickerWindow';
import { usePickupWindow } from './clock';

function whyNotYet({ online, isBookable, quote, fare }) {
  if (!online) return 'common.needsNetwork';
  if (!isBookable || ['scheduledAt', 'returnAt'].includes(quote.error?.field)) return 'schedule.changeTime';
  if (quote.isFetching || quote.isPlaceholderData) return 'plan.whyNot.pricing';
  return fare && !quote.error ? null : 'plan.whyNot.noFares';
}

/** The times and the fare of a ride for later. */
export function useSchedule() {
  const navigation = useNavigation();
  const draft = useDraftStore();
  const online = useOnline();
  const range = usePickupWindow();
  const [suggested] = useState(() => suggestedPickup(range));

  const startsAt = draft.scheduledAt ? Date.parse(draft.scheduledAt) : suggested;
  const scheduledAt = isoOf(startsAt);
  // Until the rider sets the return, it keeps a day after the start.
  const trip = tripOf({ ...draft, returnAt: draft.returnAt ?? isoOf(suggestedReturn(startsAt)) });
  const quote = useQuote({ ...trip, scheduledAt });
  const fare = quote.data && fareOfClass(quote.data, draft.carClasses[0]);
  // The window moves on while the screen is open, and can leave the chosen time behind.
  const isBookable = isIn(range, startsAt);

  return {
    draft,
    city: useCityAt(draft.pickup),
    quote,
    fare,
    range,
    startsAt,
    returnAt: trip.returnAt,
    isBookable,
    whyNot: whyNotYet({ online, isBookable, quote, fare }),
    setStart: (instant) => draft.change({ scheduledAt: isoOf(instant) }),
    proceed() {
      // A package has one price, so there is no estimate to choose.
      const fareMode = draft.tripType === 'rental' ? 'exact' : draft.fareMode;
      draft.change({ scheduledAt, returnAt: trip.returnAt ?? null, fareMode });
      navigation.navigate('Confirm', {});
    },
  };
}
