import { useNavigation } from '@react-navigation/native';
import { useChange } from '../store/changes';
import { startSearch } from '../store/resources/requests';
import { screenForBooking } from '../utils/screenForBooking';

/** `run({...trip, carClasses})` asks drivers for offers and opens the list, in place of this screen if `replace`. */
export function useStartSearch({ replace = false } = {}) {
  const navigation = useNavigation();
  return useChange(startSearch, {
    onSuccess: (booking) => navigation[replace ? 'replace' : 'navigate'](...screenForBooking(booking)),
  });
}
