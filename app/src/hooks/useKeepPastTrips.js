import { hasEnded } from '@citycab/core/bookingStates.js';
import { useEffect } from 'react';
import { queryClient } from '../lib/queryClient';
import { onBookingChange } from '../store/bookingCache';
import { pastTripsQuery } from '../store/pastTrips';

async function saveTrips() {
  // An answer already on its way may predate the change.
  await queryClient.cancelQueries({ queryKey: pastTripsQuery.queryKey });
  await queryClient.prefetchInfiniteQuery(pastTripsQuery);
}

/** Saves past trips on the phone at the start and as each one ends, so that Trips works offline if never opened. */
export function useKeepPastTrips() {
  useEffect(() => {
    queryClient.prefetchInfiniteQuery(pastTripsQuery);
    return onBookingChange((booking, previous) => {
      if (previous && hasEnded(booking.status)) saveTrips();
    });
  }, []);
}
