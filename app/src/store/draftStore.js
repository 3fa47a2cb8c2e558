import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { createRiderStore } from './riderData';

const NEW_TRIP = {
  mode: 'now',
  drop: null,
  stops: [],
  packageId: null,
  outstationKind: 'one_way',
  returnAt: null,
  carClasses: CAR_CLASSES,
  scheduledAt: null,
  fareMode: 'exact',
};

/** The trip being planned. It is not saved: yesterday's pickup must never be booked by mistake. */
export const useDraftStore = createRiderStore((set, get) => ({
  ...NEW_TRIP,
  tripType: 'local',
  pickup: null,
  // Until the rider names a pickup, it is wherever they are.
  pickupFollowsRider: true,

  change: (fields) => set(fields),

  /** Keeps the trip type and the pickup, and forgets the rest. */
  reset: () => set(NEW_TRIP),

  /** A ride for later has one class; for now, every class competes until the rider narrows it. */
  setMode(mode) {
    if (mode !== get().mode) set({ mode, carClasses: mode === 'later' ? get().carClasses.slice(0, 1) : CAR_CLASSES });
  },

  /** `field` is "pickup", "drop" or "stop". */
  setPlace(field, place) {
    if (field === 'pickup') set({ pickup: place, pickupFollowsRider: false });
    else if (field === 'drop') set({ drop: place });
    else set({ stops: [...get().stops, place] });
  },

  swapPlaces: () => set(({ pickup, drop }) => ({ pickup: drop, drop: pickup, pickupFollowsRider: false })),

  loadFromBooking({ mode, tripType, pickup, drop, stops, packageId, outstationKind, returnAt, carClasses }) {
    set({
      ...NEW_TRIP,
      ...{ mode, tripType, pickup, drop, stops, packageId, returnAt, carClasses },
      outstationKind: outstationKind ?? NEW_TRIP.outstationKind,
      pickupFollowsRider: false,
    });
  },
}));

/** The trip as the server takes it, without what is left over from another trip type. */
export function tripOf({ tripType, pickup, drop, stops, packageId, outstationKind, returnAt }) {
  const particulars = {
    local: {},
    rental: { packageId, stops },
    outstation: { outstationKind, ...(outstationKind === 'return' && { returnAt }) },
  };
  return { tripType, pickup, ...(drop && { drop }), ...particulars[tripType] };
}
