import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { onBookingChange } from '../store/resources/bookings';
import { forgetNews, noteNews } from '../store/rideNewsStore';

/** Keeps bad news of a ride for Home to show. It counts as seen once the rider leaves a screen of that ride. */
export function useKeepRideNews() {
  const navigation = useNavigation();
  useEffect(() => onBookingChange(noteNews), []);

  useEffect(() => {
    let shown = null;
    return navigation.addListener('state', () => {
      const bookingId = navigation.getCurrentRoute()?.params?.bookingId;
      if (shown && shown !== bookingId) forgetNews(shown);
      shown = bookingId;
    });
  }, [navigation]);
}
