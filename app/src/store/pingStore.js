import { createRiderStore } from './riderData';

/** The newest LocationPing of each booking, by its id. */
export const usePingStore = createRiderStore(() => ({}));

export function rememberPing(ping) {
  const known = usePingStore.getState()[ping.bookingId];
  if (!known || Date.parse(ping.at) > Date.parse(known.at)) usePingStore.setState({ [ping.bookingId]: ping });
}
