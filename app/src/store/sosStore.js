import { createRiderStore } from './riderData';

/**
 * The SOS sheet belongs to no screen, so that it stays open when the trip ends or is cancelled under it.
 * `lastAlert` is `{key, bookingId, sentTo, at}`, with `stored` and `acknowledgedAt` as the server tells of them.
 */
export const useSosStore = createRiderStore(() => ({ booking: null, isOpen: false, lastAlert: null }), {
  name: 'sos',
  version: 1,
  partialize: ({ lastAlert }) => ({ lastAlert }),
});

export const openSos = (booking) => useSosStore.setState({ booking, isOpen: true });
export const closeSos = () => useSosStore.setState({ isOpen: false });

export const rememberAlert = (lastAlert) => useSosStore.setState({ lastAlert });

export function amendAlert(key, changes) {
  const { lastAlert } = useSosStore.getState();
  if (lastAlert?.key === key) rememberAlert({ ...lastAlert, ...changes });
}
