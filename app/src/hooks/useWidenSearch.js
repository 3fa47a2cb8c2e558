import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { tripOf } from '../store/draftStore';
import { useStartSearch } from './useStartSearch';

/** `run(booking)` replaces a search with one for every class that can make the trip. */
export function useWidenSearch() {
  const search = useStartSearch({ replace: true });
  const run = (booking) => search.run({ ...tripOf(booking), carClasses: CAR_CLASSES });
  return { ...search, run };
}
