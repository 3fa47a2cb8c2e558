import { metresBetween } from '@citycab/core/geo.js';
import { createRiderStore } from './riderData';

const KEPT = 12;
const SAME_SPOT_M = 50;

export const isSameSpot = (a, b) => metresBetween(a, b) < SAME_SPOT_M;

// A locality and its station can share a point. Two pins at one spot are one place, whatever they are called.
const isSamePlace = (a, b) => isSameSpot(a, b) && (a.label === b.label || (a.kind === 'pin' && b.kind === 'pin'));

export const useRecentPlacesStore = createRiderStore(
  (set) => ({
    places: [],
    remember: ({ note, ...place }) =>
      set(({ places }) => ({
        places: [place, ...places.filter((other) => !isSamePlace(other, place))].slice(0, KEPT),
      })),
  }),
  { name: 'recentPlaces', version: 1 },
);
