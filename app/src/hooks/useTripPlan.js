import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '../store/connectionStore';
import { tripOf, useDraftStore } from '../store/draftStore';
import { useQuote } from '../store/resources/pricing';
import { useCityAt } from '../store/resources/service';
import { useStartSearch } from './useStartSearch';

/** What the three set-up screens share: the draft's quote, its chosen classes, and the step to offers or to a time. */
export function useTripPlan() {
  const navigation = useNavigation();
  const draft = useDraftStore();
  const quote = useQuote(draft);
  const city = useCityAt(draft.pickup);
  const search = useStartSearch();
  const online = useOnline();

  // A refusal is about the trip as it was then.
  const { reset } = search;
  const isFocused = useIsFocused();
  useEffect(reset, [reset, draft, isFocused]);

  const fares = quote.data?.fares ?? [];
  const carClasses = fares.map(({ carClass }) => carClass).filter((each) => draft.carClasses.includes(each));

  function toggleClass(carClass) {
    const others = draft.mode === 'later' ? [] : carClasses.filter((each) => each !== carClass);
    const isRemoved = draft.mode === 'now' && carClasses.includes(carClass);
    draft.change({ carClasses: isRemoved ? others : [...others, carClass] });
  }

  function proceed() {
    if (draft.mode === 'now') search.run({ ...tripOf(draft), carClasses });
    else navigation.navigate('Schedule');
  }

  const canProceed = online && carClasses.length > 0 && !quote.error;
  return { draft, city, quote, carClasses, toggleClass, search, canProceed, proceed };
}
