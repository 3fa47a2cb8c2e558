import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { useNavigation } from '@react-navigation/native';
import { useChange } from '../store/changes';
import { useDraftStore } from '../store/draftStore';
import { draftedSearch, startSearch } from '../store/resources/requests';

/** `run(extras)` asks drivers for offers on the draft and opens the list, in place of this screen if `replace`. */
export function useStartSearch({ replace = false, onError } = {}) {
  const navigation = useNavigation();
  const change = useChange(startSearch, {
    onError,
    onSuccess({ id }, { wish }) {
      // An answer can come long after, when the rider has moved on to another trip.
      const isStillWanted = wish === draftedSearch().wish && navigation.isFocused();
      if (isStillWanted) navigation[replace ? 'replace' : 'navigate']('Offers', { bookingId: id });
    },
  });
  return { ...change, run: (extras) => change.run({ ...draftedSearch(), ...extras }) };
}

/** `run(booking)` searches for its trip again, with the same choices. */
export function useSearchAgain() {
  const search = useStartSearch({ replace: true });
  function run(booking) {
    useDraftStore.getState().takeUp(booking);
    return search.run();
  }
  return { ...search, run };
}

/** `run(booking)` replaces a search with one for every class that can make the trip. */
export function useWidenSearch() {
  const search = useStartSearch({ replace: true });
  function run(booking) {
    useDraftStore.getState().takeUp({ ...booking, carClasses: CAR_CLASSES });
    return search.run({ widens: true });
  }
  // All searches share one change, and the others show their own progress.
  return search.variables?.widens ? { ...search, run } : { run, busy: false, error: null };
}
