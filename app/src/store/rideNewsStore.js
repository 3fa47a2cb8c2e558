import { hasDriver } from '@citycab/core/bookingStates.js';
import { rideNotification } from '../utils/rideNotification';
import { createRiderStore } from './riderData';

/** The rides that lost their driver or found none, by id, until the rider has seen it. */
export const useRideNews = createRiderStore(() => ({}), { name: 'rideNews', version: 1 });

export const forgetNews = (bookingId) => {
  if (useRideNews.getState()[bookingId]) useRideNews.setState(({ [bookingId]: _, ...others }) => others, true);
};

export function noteNews({ routeLine, ...booking }, previous) {
  if (!previous || previous.status === booking.status) return;
  const isSetback = !hasDriver(booking.status) && booking.status !== 'completed';
  if (isSetback && rideNotification(booking, previous)) {
    useRideNews.setState({ [booking.id]: { booking, previous: { status: previous.status } } });
  } else forgetNews(booking.id);
}
