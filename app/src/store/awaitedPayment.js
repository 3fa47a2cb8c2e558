import { createRiderStore } from './riderData';

// The phone may close the app while its rider is in their UPI app.
const useAwaited = createRiderStore(() => ({ bookingId: null }), { name: 'awaitedPayment', version: 1 });

/** Notes that a trip's payment is on screen, waiting for approval. Returns how to say that it no longer is. */
export function awaitPaymentOf(bookingId) {
  useAwaited.setState({ bookingId });
  return () => useAwaited.setState({ bookingId: null });
}

/** The screen to go back to after a relaunch, once; or null. */
export function takeAwaitedPayment() {
  const { bookingId } = useAwaited.getState();
  useAwaited.setState({ bookingId: null });
  return bookingId && ['Payment', { bookingId }];
}
