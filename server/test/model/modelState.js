// A state is {bookings: {id: booking}, keys: {key: id}}, and is never changed in place.
import { payableOn } from '../../../core/fares.js';
import { MINUTE } from '../../../test-support/movableClock.js';

export const LEAD_TIME = 30 * MINUTE;
export const DECLINING_WALLET = 'Empty Wallet';
export const NEXT_REPORT = { driver_assigned: 'arriving', arriving: 'on_trip', on_trip: 'completed' };

export const EMPTY = { bookings: {}, keys: {} };

export const bookingsOf = (state) => Object.values(state.bookings);
export const holdsDriver = ({ status }) => status in NEXT_REPORT;
export const isOpenRequest = ({ status }) => status === 'searching' || status === 'confirmed';
export const isUnderWay = (booking) => isOpenRequest(booking) || holdsDriver(booking);
export const isBusy = (state, driverId) => bookingsOf(state).some((b) => b.driverId === driverId && holdsDriver(b));
export const liveRideOf = (state, userId) =>
  bookingsOf(state).find((b) => b.userId === userId && b.mode === 'now' && isUnderWay(b) && !b.hasLeft);
export const liveOffers = ({ status, offers }, now) =>
  status === 'searching' ? offers.filter(({ expiresAt }) => now < expiresAt) : [];
export const hasPayment = ({ payments }, status) => payments.some((payment) => payment.status === status);
export const isPaid = (booking) =>
  hasPayment(booking, 'success') ||
  (booking.status === 'completed' && booking.userId !== null && booking.amountDue === 0);
export const isCharged = (booking) => isPaid(booking) || hasPayment(booking, 'pending');

const BLANK = {
  ...{ userId: null, driverId: null, reservedId: null, carClass: null, quotedFare: null, amountDue: null },
  ...{ closesAt: null, promo: null, wallet: null, autoAccept: null, offers: [], payments: [] },
  ...{ isWalkUp: false, taggedBy: null, tagConfirmed: false, refusedIds: [], hasLeft: false, isClosed: false },
};

export function change(state, id, changes) {
  const booking = { ...(state.bookings[id] ?? BLANK), id, ...changes };
  if (booking.status !== 'searching') booking.autoAccept = null;
  if (booking.status !== 'confirmed') booking.reservedId = null;
  return { ...state, bookings: { ...state.bookings, [id]: booking } };
}

export const withdrawOffers = (state, driverId) =>
  bookingsOf(state).reduce(
    (next, { id, offers }) => change(next, id, { offers: offers.filter((offer) => offer.driverId !== driverId) }),
    state,
  );

export const termsOf = ({ promo, wallet }, quotedFare) => ({
  ...{ promo, wallet, quotedFare },
  amountDue: quotedFare === null ? null : payableOn(quotedFare, promo),
});

export const unserved = (status) => ({ status, amountDue: null });

export function afterAccepting(state, bookingId, { driverId, carClass, fare }, choices, now) {
  const assignment = { status: 'driver_assigned', driverId, carClass, heardAt: now, ...termsOf(choices, fare) };
  return change(withdrawOffers(state, driverId), bookingId, assignment);
}
