import { metresBetween } from '@citycab/core/geo.js';
import { createRiderStore } from './riderData';

const KEPT = 12;
const SAME_SPOT_M = 50;

export const isSameSpot = (a, b) => metresBetween(a, b) < SAME_SPOT_M;

export const useRecentPlacesStore = createRiderStore(
  (set) => ({
    places: [],
    remember: (place) =>
      set(({ places }) => ({
        places: [place, ...places.filter((other) => !isSameSpot(other, place))].slice(0, KEPT),
      })),
  }),
  { name: 'recentPlaces', version: 1 },
);
