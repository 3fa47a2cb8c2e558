import { refreshBookingLists, rememberBooking } from '../store/bookingCache';
import { useAction } from './useAction';

/** `run(booking)` books a ride for later. `onPriceRefused` is called when what the screen shows is out of date. */
export const useScheduleRide = ({ onSuccess, onPriceRefused }) =>
  useAction(async (send, booking) => rememberBooking(await send.post('/bookings', { ...booking, mode: 'later' })), {
    onSuccess,
    onError({ code, outcomeUnknown }) {
      if (code === 'FARE_CHANGED' || code === 'PROMO_INVALID') onPriceRefused();
      if (outcomeUnknown) refreshBookingLists();
    },
  });
