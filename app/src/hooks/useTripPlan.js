import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { serverNow } from '../services/serverClock';
import { useOnline } from '../store/connectionStore';
import { tripOf, useDraftStore } from '../store/draftStore';
import { useQuote } from '../store/resources/pricing';
import { useCityAt } from '../store/resources/service';
import { finishBooking } from '../utils/finishBooking';
import { isoOf } from '../utils/isoOf';
import { isIn, suggestedPickup, suggestedReturn } from '../utils/pickerWindow';
import { usePickupWindow } from './clock';
import { useStartSearch } from './useStartSearch';

/** A ride for later is priced at its likely start, and its return is asked for only once that start is chosen. */
function useTimes({ mode, scheduledAt, returnAt }) {
  const range = usePickupWindow();
  const [suggested] = useState(() => isoOf(suggestedReturn(serverNow())));
  if (mode === 'now') return { returnAt: returnAt ?? suggested };
  const isBookable = scheduledAt && isIn(range, Date.parse(scheduledAt));
  return { scheduledAt: isBookable ? scheduledAt : isoOf(suggestedPickup(range)), returnAt: null };
}

function whyNotYet({ online, quote, carClasses }) {
  if (!online) return 'common.needsNetwork';
  if (quote.isFetching || quote.isPlaceholderData) return 'plan.whyNot.pricing';
  if (quote.error || !quote.data) return 'plan.whyNot.noFares';
  return carClasses.length === 0 ? 'plan.chooseClass' : null;
}

/** What the three set-up screens share: the draft's quote, its chosen classes, and the step to offers or to a time. */
export function useTripPlan() {
  const navigation = useNavigation();
  const draft = useDraftStore();
  const { mode, isBooked, bookedMode, bookingId, change } = draft;
  const { scheduledAt, returnAt } = useTimes(draft);
  const trip = tripOf({ ...draft, returnAt });
  const quote = useQuote({ ...trip, scheduledAt });
  const city = useCityAt(draft.pickup);
  const online = useOnline();
  const search = useStartSearch({
    onError: ({ code }) => ['FARE_CHANGED', 'RETURN_TOO_EARLY'].includes(code) && quote.refetch(),
  });

  // A refusal is about the trip as it was then.
  const { reset } = search;
  const isFocused = useIsFocused();
  useEffect(reset, [reset, draft, isFocused]);

  // A late answer can book the trip after the rider has gone back. This screen lies under all that follow it.
  useEffect(() => {
    if (isBooked && bookedMode === 'later') finishBooking(navigation, 'Trips');
    // The list of offers moves on by itself.
    else if (isBooked && isFocused) finishBooking(navigation, 'Tracking', { bookingId });
  }, [isBooked, bookedMode, isFocused, bookingId, navigation]);

  const sold = quote.data?.fares.map(({ carClass }) => carClass) ?? [];
  const ticked = sold.filter((each) => draft.carClasses.includes(each));
  const carClasses = mode === 'later' && ticked.length === 0 ? sold.slice(0, 1) : ticked;

  function toggleClass(carClass) {
    const others = mode === 'later' ? [] : carClasses.filter((each) => each !== carClass);
    const isRemoved = mode === 'now' && carClasses.includes(carClass);
    change({ carClasses: isRemoved ? others : [...others, carClass] });
  }

  function proceed() {
    if (mode === 'later') {
      change({ carClasses });
      navigation.navigate('Schedule');
      return;
    }
    if (trip.returnAt) change({ returnAt });
    search.run({ pricedAt: quote.data.pricedAt });
  }

  const whyNot = whyNotYet({ online, quote, carClasses });
  return { draft, trip, city, quote, carClasses, toggleClass, search, whyNot, proceed };
}
