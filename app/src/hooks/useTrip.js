import { findPastTrip } from '../store/pastTrips';
import { useBooking } from './useBooking';
import { useOpenBookings } from './useOpenBookings';

/** Like useBooking, but falls back on the lists that are saved on the phone. */
export function useTrip(bookingId) {
  const query = useBooking(bookingId);
  const open = useOpenBookings().query.data;
  return { ...query, data: query.data ?? findPastTrip(bookingId) ?? open?.find(({ id }) => id === bookingId) };
}
