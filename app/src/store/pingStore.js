import { createRiderStore } from './riderData';

/** The newest LocationPing of each booking, by its id. */
export const usePingStore = createRiderStore(() => ({}));

// The driver whose pings count for each booking, once that is known; null while it has none.
const followed = new Map();

/** A ride booked ahead can change its driver, and the former one's position must then be shown nowhere. */
export function followDriver(bookingId, driverId) {
  const hasChanged = followed.has(bookingId) && followed.get(bookingId) !== driverId;
  followed.set(bookingId, driverId);
  if (hasChanged) usePingStore.setState(({ [bookingId]: _, ...others }) => others, true);
}

export function rememberPing(ping) {
  const { bookingId, driverId, at } = ping;
  if (driverId && followed.has(bookingId) && followed.get(bookingId) !== driverId) return;
  const known = usePingStore.getState()[bookingId];
  if (!known || Date.parse(at) > Date.parse(known.at)) usePingStore.setState({ [bookingId]: ping });
}
