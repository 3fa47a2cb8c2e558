import { rememberBooking } from '../store/bookingCache';
import { tripOf } from '../store/draftStore';
import { useAction } from './useAction';
import { useStartSearch } from './useStartSearch';

/** `run(booking)` replaces a search with one for every class that can make the trip. */
export function useWidenSearch() {
  const startSearch = useStartSearch({ replace: true });
  const widen = useAction(async (send, booking) => {
    const trip = tripOf(booking);
    const { fares } = await send.post('/quotes', trip);
    rememberBooking(await send.post(`/bookings/${booking.id}/cancel`));
    await startSearch.run({ ...trip, carClasses: fares.map(({ carClass }) => carClass) });
  });
  return { ...widen, error: widen.error ?? startSearch.error };
}
