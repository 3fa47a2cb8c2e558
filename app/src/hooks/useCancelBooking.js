import { refreshBooking, rememberBooking } from '../store/bookingCache';
import { useAction } from './useAction';

/** `run(bookingId)` */
export const useCancelBooking = ({ onSuccess } = {}) =>
  useAction(async (send, bookingId) => rememberBooking(await send.post(`/bookings/${bookingId}/cancel`)), {
    onSuccess,
    onError: (_, bookingId) => refreshBooking(bookingId),
  });
