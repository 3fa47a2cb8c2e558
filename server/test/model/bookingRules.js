// The calls that find a booking its driver. See referenceModel.js for what a rule is.
import { MINUTE, SECOND } from '../../../test-support/movableClock.js';
import {
  afterAccepting,
  bookingsOf,
  change,
  holdsDriver,
  isBusy,
  isCharged,
  LEAD_TIME,
  liveOffers,
  liveRideOf,
  termsOf,
  unserved,
  withdrawOffers,
} from './modelState.js';

const OFFER_LIFE = 30 * SECOND;
const SEARCH_LIFE = 120 * SECOND;
const PROMISE_HOLDS_FOR = 10 * MINUTE;

const owesTooMuch = (state, userId) =>
  bookingsOf(state).filter((b) => b.userId === userId && b.status === 'completed' && !isCharged(b)).length >= 3;

const endOf = ({ pickupAt, route }) => pickupAt + route.durationS * SECOND;
const overlap = (a, b) => a.pickupAt < endOf(b) && b.pickupAt < endOf(a);
const isPromisedByAnother = ({ reservedId }, driverId) => reservedId !== null && reservedId !== driverId;

export const BOOKING_RULES = {
  search(state, { userId, fares, route, replacesSearch }, now) {
    const live = liveRideOf(state, userId);
    const replaces = replacesSearch && live?.status === 'searching' && now < live.closesAt;
    return {
      refusals: { ACTIVE_BOOKING_EXISTS: live && !replaces, UNPAID_TRIPS: owesTooMuch(state, userId) },
      effect(id) {
        const [only, ...others] = Object.keys(fares);
        const carClass = others.length === 0 ? only : null;
        const search = { userId, mode: 'now', status: 'searching', fares, route, carClass };
        const cleared = replaces ? change(state, live.id, unserved('cancelled')) : state;
        return change(cleared, id, { ...search, createdAt: now, closesAt: now + SEARCH_LIFE });
      },
    };
  },

  schedule: (state, call, now) => ({
    refusals: { SCHEDULE_OUT_OF_RANGE: call.pickupAt < now + LEAD_TIME, UNPAID_TRIPS: owesTooMuch(state, call.userId) },
    effect(id) {
      const { userId, fares, route, carClass, fareMode, pickupAt } = call;
      const terms = termsOf(call, fareMode === 'exact' ? fares[carClass].estimate : null);
      const ride = { userId, mode: 'later', status: 'confirmed', fares, route, carClass };
      return change(state, id, { ...ride, ...terms, pickupAt, closesAt: pickupAt });
    },
  }),

  bid(state, { bookingId, driverId, carClass, fare, etaMin }, now) {
    const { status, closesAt, fares, offers } = state.bookings[bookingId];
    const band = fares[carClass];
    return {
      refusals: {
        INVALID_STATE: status !== 'searching' || now >= closesAt,
        DRIVER_UNAVAILABLE: isBusy(state, driverId),
        CLASS_NOT_REQUESTED: !band,
        FARE_OUT_OF_BAND: band && (fare < band.low || fare > band.high),
      },
      effect(id) {
        const offer = { id, driverId, carClass, fare, etaMin, expiresAt: Math.min(now + OFFER_LIFE, closesAt) };
        return change(state, bookingId, { offers: [...offers.filter((old) => old.driverId !== driverId), offer] });
      },
    };
  },

  accept(state, call, now) {
    const booking = state.bookings[call.bookingId];
    const offer = liveOffers(booking, now).find(({ id }) => id === call.offerId);
    return {
      refusals: {
        INVALID_STATE: booking.status !== 'searching',
        OFFER_EXPIRED: !offer,
        DRIVER_UNAVAILABLE: isBusy(state, call.driverId),
      },
      effect: () => afterAccepting(state, booking.id, offer, call, now),
    };
  },

  autoAccept(state, { bookingId, maxFare, maxEtaMin, promo, wallet }, now) {
    const { status, closesAt } = state.bookings[bookingId];
    return {
      refusals: { INVALID_STATE: status !== 'searching' || now >= closesAt },
      effect: () => change(state, bookingId, { autoAccept: { maxFare, maxEtaMin, promo, wallet } }),
    };
  },

  stopAutoAccept: (state, { bookingId }) => ({
    refusals: {},
    // Its answer tells the rider whether they were in time.
    shows: { status: state.bookings[bookingId].status },
    effect: () => change(state, bookingId, { autoAccept: null }),
  }),

  cancel(state, { bookingId }) {
    const { status } = state.bookings[bookingId];
    return {
      refusals: { INVALID_STATE: status === 'on_trip' || status === 'completed' },
      effect: () => (status === 'no_driver' ? state : change(state, bookingId, unserved('cancelled'))),
    };
  },

  promise(state, { bookingId, driverId, carClass }, now) {
    const booking = state.bookings[bookingId];
    const isTheirs = (b) =>
      b.reservedId === driverId || (b.mode === 'later' && b.driverId === driverId && holdsDriver(b));
    const clashes = bookingsOf(state).some(
      (other) => other.id !== bookingId && isTheirs(other) && overlap(booking, other),
    );
    return {
      refusals: {
        INVALID_STATE:
          booking.status !== 'confirmed' || now >= booking.closesAt || isPromisedByAnother(booking, driverId),
        CLASS_NOT_REQUESTED: carClass !== booking.carClass,
        DRIVER_UNAVAILABLE: clashes && booking.reservedId !== driverId,
      },
      effect: () => change(state, bookingId, { reservedId: driverId }),
    };
  },

  withdrawPromise(state, { bookingId, driverId }) {
    const booking = state.bookings[bookingId];
    const hasClaimed = booking.driverId === driverId && booking.status !== 'cancelled';
    return {
      refusals: { INVALID_STATE: isPromisedByAnother(booking, driverId) || hasClaimed },
      effect: () => change(state, bookingId, { reservedId: null }),
    };
  },

  claim(state, { bookingId, driverId, carClass }, now) {
    const booking = state.bookings[bookingId];
    if (booking.driverId === driverId && holdsDriver(booking)) return { refusals: {}, effect: () => state };
    const opensAt = booking.pickupAt - LEAD_TIME + (isPromisedByAnother(booking, driverId) ? PROMISE_HOLDS_FOR : 0);
    return {
      refusals: {
        INVALID_STATE: booking.status !== 'confirmed' || now < opensAt || now >= booking.closesAt,
        DRIVER_UNAVAILABLE: isBusy(state, driverId),
        CLASS_NOT_REQUESTED: carClass !== booking.carClass,
      },
      effect: () =>
        change(withdrawOffers(state, driverId), bookingId, { status: 'driver_assigned', driverId, heardAt: now }),
    };
  },
};
