import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Notifier } from '../services/notifier/Notifier';
import { onBookingChange } from '../store/resources/bookings';
import { onSignOut } from '../store/riderData';
import { isRideInView } from '../utils/isRideInView';
import { rideNotification } from '../utils/rideNotification';

onSignOut(Notifier.clear);

function notify(booking, previous) {
  const words = rideNotification(booking, previous);
  if (words) Notifier.show(...words, { bookingId: booking.id });
}

/** Tells the rider of their rides' changes on any screen, and opens the ride when a notification is tapped. */
export function useRideNotifications() {
  const navigation = useNavigation();

  useEffect(() => onBookingChange(notify), []);
  useEffect(
    () =>
      Notifier.onOpen(({ bookingId }) => {
        // Tracking leads on from there if the ride has ended since.
        if (!isRideInView(navigation, bookingId)) navigation.navigate('Tracking', { bookingId }, { pop: true });
      }),
    [navigation],
  );
}
