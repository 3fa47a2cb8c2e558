import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { randomKey } from '../lib/randomKey';
import { choiceOf } from '../utils/paymentChoices';
import { createRiderStore } from './riderData';

// Longer than any search, and short enough that yesterday's pickup is never booked by mistake.
const KEPT_MS = 30 * 60_000;

const NEW_PLAN = {
  mode: 'now',
  drop: null,
  stops: [],
  packageId: null,
  outstationKind: 'one_way',
  returnAt: null,
  carClasses: CAR_CLASSES,
  // The class of the offer last picked, which a ride for later starts from.
  favouredClass: null,
  scheduledAt: null,
  fareMode: 'exact',
};
const NO_CHOICES = { payment: null, promoText: '', isBusiness: false, passenger: null };

/** What belongs to one trip alone. `bookingId` is its search or its booking, once it has one. */
const anotherTrip = () => ({ ...NO_CHOICES, id: randomKey(), bookingId: null, isBooked: false });

const choicesIn = ({ payment, promoText, isBusiness, passenger }) => ({ payment, promoText, isBusiness, passenger });

function choicesAgreedIn(booking) {
  const { paymentMethod, walletId, promoCode, isBusiness, passenger } = booking.autoAccept?.choices ?? booking;
  return {
    payment: paymentMethod ? choiceOf(paymentMethod, walletId) : null,
    promoText: promoCode ?? '',
    isBusiness: Boolean(isBusiness),
    passenger: passenger ?? null,
  };
}

/** A search is found again on the server, so only its choices need saving. A ride for later has nothing there yet. */
function worthSaving(draft) {
  const { id, bookingId, isBooked, screens } = draft;
  if (isBooked) return {};
  if (screens.length > 0) return { draft, savedAt: Date.now() };
  return bookingId ? { draft: { id, bookingId, ...choicesIn(draft) }, savedAt: Date.now() } : {};
}

const withoutNote = ({ note, ...place }) => place;

/** The trip being planned, and the rider's choices for it. They last until that trip is booked or given up. */
export const useDraftStore = createRiderStore(
  (set, get) => ({
    ...NEW_PLAN,
    ...NO_CHOICES,
    id: null,
    bookingId: null,
    isBooked: false,
    // Not always `mode`, which the rider may switch while an answer is late.
    bookedMode: null,
    // The screens to open again after a relaunch.
    screens: [],
    tripType: 'local',
    pickup: null,
    // Until the rider names a pickup, it is wherever they are.
    pickupFollowsRider: true,

    change: (fields) => set(fields),

    /** Starts a trip, keeping only the trip type and the pickup. */
    reset: () => set(({ pickup }) => ({ ...NEW_PLAN, ...anotherTrip(), pickup: pickup && withoutNote(pickup) })),

    /** A ride for later has one class. In an instant one, every class competes until the rider narrows it. */
    setMode(mode) {
      const { carClasses, favouredClass } = get();
      const one = carClasses.includes(favouredClass) ? [favouredClass] : carClasses.slice(0, 1);
      if (mode !== get().mode) set({ mode, carClasses: mode === 'later' ? one : CAR_CLASSES });
    },

    /** `field` is "pickup", "drop" or "stop". Another drop makes it another trip. */
    setPlace(field, place) {
      const { drop, stops } = get();
      if (field === 'pickup') set({ pickup: place, pickupFollowsRider: false });
      else if (field === 'stop') set({ stops: [...stops, place] });
      else set({ drop: place, ...((drop?.lat !== place.lat || drop?.lng !== place.lng) && anotherTrip()) });
    },

    swapPlaces: () =>
      set(({ pickup, drop }) => ({
        ...anotherTrip(),
        pickup: drop,
        drop: pickup && withoutNote(pickup),
        pickupFollowsRider: false,
      })),

    /** Makes a booking's trip the draft of an instant ride, with the choices that were made for it. */
    takeUp(booking) {
      const { tripType, pickup, drop, stops, packageId, outstationKind, returnAt, carClasses, carClass } = booking;
      const isSameTrip = get().bookingId === booking.id && !get().isBooked;
      set({
        ...NEW_PLAN,
        ...(!isSameTrip && { ...anotherTrip(), ...choicesAgreedIn(booking), bookingId: booking.id }),
        ...{ tripType, pickup, drop, stops, packageId, returnAt, carClasses },
        outstationKind: outstationKind ?? NEW_PLAN.outstationKind,
        favouredClass: carClass ?? (isSameTrip ? get().favouredClass : null),
        pickupFollowsRider: false,
      });
    },

    /** The fields stay for the screens that are sliding away. The next trip starts from wherever the rider is. */
    markBooked: ({ id, mode }) => set({ bookingId: id, isBooked: true, bookedMode: mode, pickupFollowsRider: true }),

    /** The plan stays on its screen, but whatever is booked from there is another trip. */
    giveUp: () => set(anotherTrip()),
  }),
  {
    name: 'draft',
    version: 1,
    partialize: worthSaving,
    merge: (saved, fresh) => (Date.now() - saved?.savedAt < KEPT_MS ? { ...fresh, ...saved.draft } : fresh),
  },
);

/** The trip as the server takes it, without what is left over from another trip type. */
export function tripOf({ tripType, pickup, drop, stops, packageId, outstationKind, returnAt }) {
  const particulars = {
    local: {},
    rental: { packageId },
    outstation: { outstationKind, ...(outstationKind === 'return' && returnAt && { returnAt }) },
  };
  return { tripType, pickup, ...(drop && { drop }), ...(stops.length > 0 && { stops }), ...particulars[tripType] };
}
