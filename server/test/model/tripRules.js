// The calls about a trip that has its driver. See referenceModel.js for what a rule is.
import { estimateFare, finalFareLines, payableOn, shareOf, totalOf } from '../../../core/fares.js';
import { MINUTE } from '../../../test-support/movableClock.js';
import {
  bookingsOf,
  change,
  hasPayment,
  holdsDriver,
  isBusy,
  isCharged,
  isPaid,
  isUnderWay,
  liveRideOf,
  NEXT_REPORT,
  termsOf,
  unserved,
  withdrawOffers,
} from './modelState.js';

const TIME_FOR_ANOTHER_DRIVER = 10 * MINUTE;
const SILENCE = 15 * MINUTE;
const AGREED_BY_A_TAG = 2000_00;
const NOBODY = { userId: null, wallet: null, taggedBy: null, tagConfirmed: false, hasLeft: false };

function agreedAmount({ isWalkUp, tagConfirmed, quotedFare, fares, carClass, promo }) {
  if (isWalkUp) return tagConfirmed ? AGREED_BY_A_TAG : 0;
  return payableOn(quotedFare ?? fares[carClass].high, promo);
}

/** A completed trip's payments, with the one that needs no tap. */
function paymentsOf(trip) {
  const { wallet, amountDue: amount, payments } = trip;
  const isAutomatic = wallet && payments.length === 0 && amount > 0 && amount <= agreedAmount(trip);
  return isAutomatic ? [{ method: 'wallet', wallet, amount, status: 'pending' }] : payments;
}

function completedAt(trip, fare) {
  const amountDue = payableOn(fare, trip.promo);
  return { status: 'completed', amountDue, payments: paymentsOf({ ...trip, amountDue }) };
}

const fareByMeter = ({ fares, carClass, route, quotedFare }, meter) =>
  totalOf(finalFareLines({ tariff: fares[carClass].tariff, route, agreedFare: quotedFare, meter }));

const droppedAt = ({ mode, pickupAt }, now) =>
  mode === 'now'
    ? unserved('cancelled')
    : { status: 'confirmed', driverId: null, closesAt: Math.max(pickupAt, now + TIME_FOR_ANOTHER_DRIVER) };

export const TRIP_RULES = {
  report(state, { bookingId, driverId, status, meter }, now) {
    const booking = state.bookings[bookingId];
    const isRepeat = status === booking.status;
    const isDropOut = status === 'cancelled' && ['driver_assigned', 'arriving'].includes(booking.status);
    const isNext = status === NEXT_REPORT[booking.status];
    function changes() {
      if (isDropOut) return droppedAt(booking, now);
      if (status === 'completed') return completedAt(booking, fareByMeter(booking, meter));
      return status === 'on_trip' ? { status, heardAt: now } : { status };
    }
    return {
      refusals: { INVALID_STATE: booking.driverId !== driverId || !(isRepeat || isDropOut || isNext) },
      effect: () => (isRepeat ? state : change(state, bookingId, changes())),
    };
  },

  reroute(state, { bookingId, route }) {
    const booking = state.bookings[bookingId];
    const { status, fares, carClass, quotedFare } = booking;
    return {
      refusals: { INVALID_STATE: !(status === 'confirmed' || holdsDriver(booking)) || booking.hasLeft },
      effect() {
        const fare = fares[carClass];
        const estimate = estimateFare(fare.tariff, route);
        const scaled = (amount) => amount && shareOf(amount, estimate, fare.estimate);
        const changed = { [carClass]: { ...fare, estimate, high: scaled(fare.high) } };
        return change(state, bookingId, { route, fares: changed, ...termsOf(booking, scaled(quotedFare)) });
      },
    };
  },

  close(state, { bookingId, fare }) {
    const booking = state.bookings[bookingId];
    const ending = () => (booking.status === 'on_trip' ? completedAt(booking, fare) : unserved('cancelled'));
    return {
      refusals: { INVALID_STATE: !isUnderWay(booking) && !booking.isClosed },
      effect: () => (booking.isClosed ? state : change(state, bookingId, { ...ending(), isClosed: true })),
    };
  },

  // No cab in the model sends pings, so each is silent from when it was last heard of.
  sayTripIsOver(state, { bookingId }, now) {
    const booking = state.bookings[bookingId];
    const isSilent = holdsDriver(booking) && now >= booking.heardAt + SILENCE;
    const ending = booking.status === 'on_trip' ? { hasLeft: true } : unserved('cancelled');
    return { refusals: {}, effect: () => (isSilent ? change(state, bookingId, ending) : state) };
  },

  hail: (state, { driverId, carClass, fares, route }, now) => ({
    refusals: { DRIVER_UNAVAILABLE: isBusy(state, driverId) },
    effect(id) {
      const trip = { mode: 'now', status: 'on_trip', isWalkUp: true, driverId, carClass, fares, route, heardAt: now };
      return change(withdrawOffers(state, driverId), id, trip);
    },
  }),

  tag(state, { userId, driverId, by, wallet }) {
    const trip = bookingsOf(state).find((b) => b.driverId === driverId && b.status === 'on_trip');
    if (!trip || trip.refusedIds.includes(userId)) return { refusals: { NO_TRIP_TO_TAG: true } };
    const isOwn = trip.userId === userId;
    const isFree = trip.userId === null || (by === 'qr' && trip.taggedBy === 'plate' && !trip.tagConfirmed);
    const ownTag = trip.isWalkUp ? { taggedBy: trip.taggedBy === 'qr' ? 'qr' : by } : {};
    return {
      refusals: { ALREADY_TAGGED: !isOwn && !isFree, ACTIVE_BOOKING_EXISTS: !isOwn && liveRideOf(state, userId) },
      shows: { id: trip.id },
      effect: () => change(state, trip.id, { ...(isOwn ? ownTag : { ...NOBODY, userId, taggedBy: by }), wallet }),
    };
  },

  answerTag(state, { bookingId, riderId, confirmed }) {
    const trip = state.bookings[bookingId];
    const isOnTrip = trip.userId !== null && (riderId ?? trip.userId) === trip.userId;
    function changes() {
      if (!confirmed) return { ...NOBODY, refusedIds: [...trip.refusedIds, trip.userId] };
      const payments = trip.status === 'completed' ? paymentsOf({ ...trip, tagConfirmed: true }) : trip.payments;
      return trip.tagConfirmed ? {} : { tagConfirmed: true, payments };
    }
    return {
      refusals: { INVALID_STATE: confirmed ? !isOnTrip : isOnTrip && isCharged(trip) },
      effect: () => (isOnTrip ? change(state, bookingId, changes()) : state),
    };
  },

  giveUp(state, { bookingId }) {
    const trip = state.bookings[bookingId];
    return {
      refusals: { INVALID_STATE: !trip.isWalkUp || trip.tagConfirmed || isCharged(trip) },
      effect: () => change(state, bookingId, NOBODY),
    };
  },

  pay(state, { bookingId, method, wallet }) {
    const booking = state.bookings[bookingId];
    const payment = { method, wallet, amount: booking.amountDue, status: method === 'cash' ? 'success' : 'pending' };
    return {
      refusals: {
        INVALID_STATE: booking.status !== 'completed',
        ALREADY_PAID: isPaid(booking),
        PAYMENT_PENDING: hasPayment(booking, 'pending'),
      },
      effect: () => change(state, bookingId, { payments: [...booking.payments, payment] }),
    };
  },
};
