import { hasEnded } from '@citycab/core/bookingStates.js';
import { useNavigation } from '@react-navigation/native';
import { queryClient } from '../lib/queryClient';
import { openBookingsQuery, refreshBookingLists, rememberNewSearch } from '../store/bookingCache';
import { screenForBooking } from '../utils/screenForBooking';
import { useAction } from './useAction';

async function startOrFind(send, search) {
  try {
    return rememberNewSearch(await send.post('/bookings', { ...search, mode: 'now' }));
  } catch (refusal) {
    if (refusal.code !== 'ACTIVE_BOOKING_EXISTS') throw refusal;
    // A search that this phone lost sight of is taken up again. A ride with a driver is the rider's to deal with.
    const open = await queryClient.fetchQuery(openBookingsQuery);
    const searching = open.find(({ status }) => status === 'searching');
    if (!searching) throw refusal;
    return searching;
  }
}

/** `run({...trip, carClasses})` asks drivers for offers and opens the list, in place of this screen if `replace`. */
export function useStartSearch({ replace = false } = {}) {
  const navigation = useNavigation();

  return useAction(
    async (send, search) => {
      const booking = await startOrFind(send, search);
      // A late retry can be answered with its first try's search, which has since run out.
      return hasEnded(booking.status) ? startOrFind(send, search) : booking;
    },
    {
      onSuccess: (booking) => navigation[replace ? 'replace' : 'navigate'](...screenForBooking(booking)),
      // The search may have started though its answer was lost; once listed, Home shows it.
      onError: refreshBookingLists,
    },
  );
}
