import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useKeepRideNews } from '../hooks/useKeepRideNews';
import { takeAwaitedPayment } from '../store/awaitedPayment';
import { useProfile } from '../store/resources/account';
import { useBooking, useKeepOpenBookings, useOpenBookings } from '../store/resources/bookings';
import { useKeepPastTrips } from '../store/resources/trips';
import { setUser } from '../store/sessionStore';
import { screenForBooking } from '../utils/screenForBooking';

// A ride changes only as its time comes near, and each one watched costs a call at every reconnect.
const UPCOMING_WATCHED = 5;

function Watched({ bookingId }) {
  useBooking(bookingId);
  return null;
}

/** Keeps the rider's profile and open bookings current on every screen, and returns to a live ride after a restart. */
export function RideKeeper() {
  const navigation = useNavigation();
  const query = useKeepOpenBookings();
  const { live, upcoming } = useOpenBookings();
  const heardFromServer = query.isFetchedAfterMount && query.isSuccess && !query.isFetching;
  const resumed = useRef(false);
  useKeepPastTrips();
  useKeepRideNews();

  useEffect(() => {
    if (!heardFromServer || resumed.current) return;
    resumed.current = true;
    const screen = live ? screenForBooking(live) : takeAwaitedPayment();
    if (screen && navigation.getCurrentRoute()?.name === 'Home') navigation.navigate(...screen);
  }, [heardFromServer, live, navigation]);

  const { data: profile } = useProfile();
  useEffect(() => {
    if (profile) setUser(profile);
  }, [profile]);

  const distant = upcoming.slice(UPCOMING_WATCHED);
  return query.data
    ?.filter((booking) => !distant.includes(booking))
    .map(({ id }) => <Watched key={id} bookingId={id} />);
}
