import { createRiderStore } from './riderData';

/** The SOS sheet belongs to no screen, so that it stays open when the trip ends or is cancelled under it. */
export const useSosStore = createRiderStore(() => ({ booking: null, isOpen: false }));

export const openSos = (booking) => useSosStore.setState({ booking, isOpen: true });
export const closeSos = () => useSosStore.setState({ isOpen: false });
