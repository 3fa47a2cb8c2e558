import { createRiderStore } from './riderData';

const newestFirst = ([, a], [, b]) => Date.parse(b.at) - Date.parse(a.at);

/** The newest LocationPing of each booking, by its id. The very newest is kept on the phone, for an SOS sent offline. */
export const usePingStore = createRiderStore(() => ({}), {
  name: 'pings',
  version: 1,
  partialize: (pings) => Object.fromEntries(Object.entries(pings).sort(newestFirst).slice(0, 1)),
});

// The driver whose pings count for each booking, once that is known; null while it has none.
const followed = new Map();

/** A ride booked ahead can change its driver, and the former one's position must then be shown nowhere. */
export function followDriver(bookingId, driverId) {
  const former = followed.has(bookingId) ? followed.get(bookingId) : usePingStore.getState()[bookingId]?.driverId;
  const hasChanged = former !== undefined && former !== driverId;
  followed.set(bookingId, driverId);
  if (hasChanged) usePingStore.setState(({ [bookingId]: _, ...others }) => others, true);
}

export function rememberPing(ping) {
  const { bookingId, driverId, at } = ping;
  if (driverId && followed.has(bookingId) && followed.get(bookingId) !== driverId) return;
  const known = usePingStore.getState()[bookingId];
  if (!known || Date.parse(at) > Date.parse(known.at))
    usePingStore.setState({ [bookingId]: { driverId: followed.get(bookingId), ...ping } });
}
