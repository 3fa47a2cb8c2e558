import { useState } from 'react';
import { useChange } from '../store/changes';
import { cancelBooking } from '../store/resources/bookings';

/** The question "cancel this ride?", and the `cancel` that answers it. It is shown by a CancelSheet. */
export function useCancelling(bookingId) {
  const [isAsking, setAsking] = useState(false);
  const cancel = useChange(cancelBooking, { subject: bookingId });

  function ask() {
    cancel.reset();
    setAsking(true);
  }

  return { cancel, isAsking, ask, stopAsking: () => setAsking(false) };
}
