import { watchPosition } from '../services/location/watchPosition';
import { createRiderStore } from './riderData';

let stopWatching = null;

/** `position` is the last known `{lat, lng, at}`, however old. It is where the rider is only while `status` is "found". */
export const useRiderPosition = createRiderStore(
  (set, get) => ({
    position: null,
    status: 'locating',

    locate() {
      get().stopLocating();
      set({ status: 'locating' });
      stopWatching = watchPosition({
        onPosition: (position) => set({ position, status: 'found' }),
        onUnavailable: () => set({ status: 'unavailable' }),
      });
    },

    stopLocating() {
      stopWatching?.();
      stopWatching = null;
    },
  }),
  { name: 'location', version: 1, partialize: ({ position }) => ({ position }) },
);

export const currentPosition = ({ status, position }) => (status === 'found' ? position : null);
