// What the contract says of each call, done one call at a time, in memory. It shares only core's arithmetic with the
// server. A state is {bookings: {id: booking}, keys: {key: id}}, and is never changed in place.
import { estimateFare, payableOn } from '../../../core/fares.js';
import { MINUTE, SECOND } from '../../../test-support/movableClock.js';

const OFFER_LIFE = 30 * SECOND;
const SEARCH_LIFE = 120 * SECOND;
export const LEAD_TIME = 30 * MINUTE;
export const DECLINING_WALLET = 'Empty Wallet';
export const NEXT_REPORT = { driver_assigned: 'arriving', arriving: 'on_trip', on_trip: 'completed' };

export const EMPTY = { bookings: {}, keys: {} };

export const bookingsOf = (state) => Object.values(state.bookings);
export const holdsDriver = ({ status }) => status in NEXT_REPORT;
export const isOpenRequest = ({ status }) => status === 'searching' || status === 'confirmed';
export const isBusy = (state, driverId) => bookingsOf(state).some((b) => b.driverId === driverId && holdsDriver(b));
export const isRiding = (state, userId) =>
  bookingsOf(state).some((b) => b.userId === userId && b.mode === 'now' && (isOpenRequest(b) || holdsDriver(b)));
export const liveOffers = ({ status, offers }, now) =>
  status === 'searching' ? offers.filter(({ expiresAt }) => now < expiresAt) : [];
export const hasPayment = ({ payments }, status) => payments.some((payment) => payment.status === status);

const BLANK = {
  ...{ userId: null, driverId: null, carClass: null, quotedFare: null, amountDue: null, closesAt: null },
  ...{ promo: null, wallet: null, offers: [], payments: [] },
};

const change = (state, id, changes) => ({
  ...state,
  bookings: { ...state.bookings, [id]: { ...(state.bookings[id] ?? BLANK), id, ...changes } },
});

const withdrawOffers = (state, driverId) =>
  bookingsOf(state).reduce(
    (next, { id, offers }) => change(next, id, { offers: offers.filter((offer) => offer.driverId !== driverId) }),
    state,
  );

const termsOf = ({ promo, wallet }, quotedFare) => ({
  ...{ promo, wallet, quotedFare },
  amountDue: quotedFare === null ? null : payableOn(quotedFare, promo),
});

const unserved = (status) => ({ status, amountDue: null });

function completion({ fares, carClass, quotedFare, promo, wallet }, meter) {
  const amountDue = payableOn(quotedFare ?? estimateFare(fares[carClass].tariff, meter), promo);
  const payments = wallet ? [{ method: 'wallet', wallet, amount: amountDue, status: 'pending' }] : [];
  return { status: 'completed', amountDue, payments };
}

// Each rule gives `refusals`, of which any that is true may be the answer, and the `effect(id)` if none is.
const RULES = {
  search: (state, { userId, fares }, now) => ({
    refusals: { ACTIVE_BOOKING_EXISTS: isRiding(state, userId) },
    effect(id) {
      const [only, ...others] = Object.keys(fares);
      const carClass = others.length === 0 ? only : null;
      const closesAt = now + SEARCH_LIFE;
      return change(state, id, { userId, mode: 'now', status: 'searching', fares, carClass, closesAt });
    },
  }),

  schedule: (state, call, now) => ({
    refusals: { SCHEDULE_OUT_OF_RANGE: call.closesAt < now + LEAD_TIME },
    effect(id) {
      const { userId, fares, carClass, fareMode, closesAt } = call;
      const terms = termsOf(call, fareMode === 'exact' ? fares[carClass].estimate : null);
      return change(state, id, { userId, mode: 'later', status: 'confirmed', fares, carClass, closesAt, ...terms });
    },
  }),

  bid(state, { bookingId, driverId, carClass, fare }, now) {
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
        const offer = { id, driverId, carClass, fare, expiresAt: Math.min(now + OFFER_LIFE, closesAt) };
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
      effect() {
        const { driverId, carClass, fare } = offer;
        const assignment = { status: 'driver_assigned', driverId, carClass, ...termsOf(call, fare) };
        return change(withdrawOffers(state, driverId), booking.id, assignment);
      },
    };
  },

  cancel(state, { bookingId }) {
    const { status } = state.bookings[bookingId];
    return {
      refusals: { INVALID_STATE: status === 'on_trip' || status === 'completed' },
      effect: () => (status === 'no_driver' ? state : change(state, bookingId, unserved('cancelled'))),
    };
  },

  claim(state, { bookingId, driverId, carClass }, now) {
    const booking = state.bookings[bookingId];
    if (booking.driverId === driverId && holdsDriver(booking)) return { refusals: {}, effect: () => state };
    return {
      refusals: {
        INVALID_STATE: booking.status !== 'confirmed' || now < booking.closesAt - LEAD_TIME || now >= booking.closesAt,
        DRIVER_UNAVAILABLE: isBusy(state, driverId),
        CLASS_NOT_REQUESTED: carClass !== booking.carClass,
      },
      effect: () => change(withdrawOffers(state, driverId), bookingId, { status: 'driver_assigned', driverId }),
    };
  },

  report(state, { bookingId, driverId, status, meter }) {
    const booking = state.bookings[bookingId];
    const isRepeat = status === booking.status;
    const isDropOut = status === 'cancelled' && ['driver_assigned', 'arriving'].includes(booking.status);
    const isNext = status === NEXT_REPORT[booking.status];
    function changes() {
      if (isDropOut) return booking.mode === 'later' ? { status: 'confirmed', driverId: null } : unserved(status);
      return status === 'completed' ? completion(booking, meter) : { status };
    }
    return {
      refusals: { INVALID_STATE: booking.driverId !== driverId || !(isRepeat || isDropOut || isNext) },
      effect: () => (isRepeat ? state : change(state, bookingId, changes())),
    };
  },

  hail: (state, { driverId, carClass, fares }) => ({
    refusals: { DRIVER_UNAVAILABLE: isBusy(state, driverId) },
    effect: (id) =>
      change(withdrawOffers(state, driverId), id, { mode: 'now', status: 'on_trip', driverId, carClass, fares }),
  }),

  pay(state, { bookingId, method, wallet }) {
    const booking = state.bookings[bookingId];
    const payment = { method, wallet, amount: booking.amountDue, status: method === 'cash' ? 'success' : 'pending' };
    return {
      refusals: {
        INVALID_STATE: booking.status !== 'completed',
        ALREADY_PAID: hasPayment(booking, 'success'),
        PAYMENT_PENDING: hasPayment(booking, 'pending'),
      },
      effect: () => change(state, bookingId, { payments: [...booking.payments, payment] }),
    };
  },
};

/** The state after `call` if the contract allows its `answer` (null if it was lost) at `now`; else null. */
export function afterCall(state, { call, answer }, now) {
  const id = answer?.body.id ?? null;
  if (call.key in state.keys) return id === state.keys[call.key] ? state : null;

  const { refusals, effect } = RULES[call.kind](state, call, now);
  const isRefused = Object.values(refusals).some(Boolean);
  if (answer === null) return isRefused ? state : effect(id);
  if (answer.status >= 300) return refusals[answer.body.code] ? state : null;
  if (isRefused) return null;
  const next = effect(id);
  return call.key ? { ...next, keys: { ...next.keys, [call.key]: id } } : next;
}

/** The states that the server may move to by itself: a request runs out, or the gateway settles a payment. */
export function* ownMoves(state, now) {
  const settle = (payment) =>
    payment.status === 'pending'
      ? { ...payment, status: payment.wallet === DECLINING_WALLET ? 'failed' : 'success' }
      : payment;
  for (const booking of bookingsOf(state)) {
    if (isOpenRequest(booking) && now >= booking.closesAt) yield change(state, booking.id, unserved('no_driver'));
    if (hasPayment(booking, 'pending')) yield change(state, booking.id, { payments: booking.payments.map(settle) });
  }
}
