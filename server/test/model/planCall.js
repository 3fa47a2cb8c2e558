import { randomUUID } from 'node:crypto';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { MINUTE, SECOND } from '../../../test-support/movableClock.js';
import { LOCAL_TRIP, PROMOS } from '../../../test-support/samples.js';
import * as model from './referenceModel.js';

const CLASS_SETS = [CAR_CLASSES, CAR_CLASSES, ['hatchback', 'sedan'], ...CAR_CLASSES.map((name) => [name])];
const METERS = [
  { distanceM: 5000, durationS: 600 },
  { distanceM: 12_345, durationS: 2222 },
];

/** Choices made by an intent's dice. `likely` mostly takes an item that `fits`, and now and then any. */
function chooserOf(dice) {
  const rolls = [...dice];
  const any = (list) => list[rolls.pop() % list.length];
  function likely(list, fits) {
    const roll = rolls.pop();
    const pool = roll % 8 === 0 ? list : list.filter(fits);
    return pool[Math.floor(roll / 8) % pool.length];
  }
  return { any, likely };
}

const byRider = (userId, path, body) => ({ userId, path, body, key: randomUUID() });
const riderOf = ({ riders }, userId) => riders.find(({ user }) => user.id === userId);
const freeDriver = ({ drivers, state }, { likely }, carClasses = CAR_CLASSES) =>
  likely(drivers, ({ id, carClass }) => !model.isBusy(state, id) && carClasses.includes(carClass));
const ridersBookings = ({ state }) => model.bookingsOf(state).filter(({ userId }) => userId !== null);

function choicesOf({ wallets }, { any }) {
  const promo = any([null, null, PROMOS.tenPercent, PROMOS.capped]);
  const wallet = any([null, null, ...wallets]);
  const body = { promoCode: promo?.code, paymentMethod: wallet ? 'wallet' : 'cash', walletId: wallet?.id };
  return { terms: { promo, wallet: wallet?.provider ?? null }, body };
}

// Each gives the HTTP request and what the model needs to know of it, or nothing if it has no one to act on.
const PLANS = {
  search({ riders, state, fares }, { any, likely }) {
    const rider = likely(riders, ({ user }) => !model.isRiding(state, user.id));
    if (!rider) return null;
    const carClasses = any(CLASS_SETS);
    return {
      ...byRider(rider.user.id, '/bookings', { ...LOCAL_TRIP, mode: 'now', carClasses }),
      fares: Object.fromEntries(carClasses.map((name) => [name, fares[name]])),
    };
  },

  schedule({ riders, fares, clock }, choose) {
    const rider = choose.any(riders);
    const closesAt = clock.now() + model.LEAD_TIME + choose.any([0, 0, 20 * SECOND, 2 * MINUTE]);
    const plan = { carClass: choose.any(CAR_CLASSES), fareMode: choose.any(['exact', 'estimate']) };
    const { terms, body } = choicesOf(rider, choose);
    const request = { ...LOCAL_TRIP, mode: 'later', scheduledAt: new Date(closesAt).toISOString(), ...plan, ...body };
    return { ...byRider(rider.user.id, '/bookings', request), ...plan, ...terms, fares, closesAt };
  },

  bid(world, choose) {
    const booking = choose.likely(ridersBookings(world), ({ status }) => status === 'searching');
    const driver = booking && freeDriver(world, choose, Object.keys(booking.fares));
    if (!driver) return null;
    const { low, estimate, high } = world.fares[driver.carClass];
    const fare = choose.any([low - 1, low, low, estimate - 1, estimate, estimate + 7, high, high, high + 1]);
    const body = { rideRequestId: booking.id, driverId: driver.id, fare, etaMin: 5 };
    return { path: '/dispatch/offers', body, ...body, bookingId: booking.id, carClass: driver.carClass };
  },

  accept(world, choose) {
    const bookingOf = (offer) => world.state.bookings[offer.rideRequestId];
    const isLive = (offer) => model.liveOffers(bookingOf(offer), world.clock.now()).some(({ id }) => id === offer.id);
    const offer = choose.likely(world.offers.slice(-12), isLive);
    if (!offer) return null;
    const { id: bookingId, userId } = bookingOf(offer);
    const { terms, body } = choicesOf(riderOf(world, userId), choose);
    const request = byRider(userId, `/bookings/${bookingId}/accept`, { offerId: offer.id, ...body });
    return { ...request, ...terms, bookingId, offerId: offer.id, driverId: offer.driverId };
  },

  cancel(world, { likely }) {
    const booking = likely(ridersBookings(world), (one) => model.isOpenRequest(one) || model.holdsDriver(one));
    return booking && { ...byRider(booking.userId, `/bookings/${booking.id}/cancel`, {}), bookingId: booking.id };
  },

  claim(world, choose) {
    const ahead = ridersBookings(world).filter(({ mode }) => mode === 'later');
    const booking = choose.likely(ahead, model.isOpenRequest);
    const driver = booking && choose.likely(world.drivers, ({ carClass }) => carClass === booking.carClass);
    if (!driver) return null;
    const body = { driverId: driver.id };
    const path = `/dispatch/bookings/${booking.id}/claim`;
    return { path, body, ...body, bookingId: booking.id, carClass: driver.carClass };
  },

  report({ state, drivers }, { any, likely }) {
    const booking = likely(model.bookingsOf(state), model.holdsDriver);
    const driver = booking && likely(drivers, ({ id }) => id === booking.driverId);
    if (!driver) return null;
    const next = model.NEXT_REPORT[booking.status] ?? 'arriving';
    const status = any([...Array(12).fill(next), 'arriving', 'on_trip', 'completed', 'cancelled', 'cancelled']);
    const meter = any(METERS);
    const body = { driverId: driver.id, status, ...meter };
    return { path: `/dispatch/bookings/${booking.id}/status`, body, ...body, bookingId: booking.id, meter };
  },

  hail({ drivers, fares }, { any }) {
    const { id: driverId, carClass } = any(drivers);
    const body = { driverId, origin: 'street', pickup: LOCAL_TRIP.pickup, drop: LOCAL_TRIP.drop };
    return { path: '/dispatch/trips', body, driverId, carClass, fares };
  },

  pay(world, { any, likely }) {
    const isOwed = (booking) => booking.status === 'completed' && !model.hasPayment(booking, 'success');
    const booking = likely(ridersBookings(world), isOwed);
    if (!booking) return null;
    const method = any(['cash', 'wallet', 'wallet', 'pay_later', 'bharat_qr']);
    const wallet = method === 'wallet' ? any(riderOf(world, booking.userId).wallets) : null;
    const qr = `upi://pay?pa=${world.drivers[0].merchantId}`;
    const request = byRider(booking.userId, '/payments', { bookingId: booking.id, method, walletId: wallet?.id, qr });
    return { ...request, bookingId: booking.id, method, wallet: wallet?.provider };
  },

  /** A phone sends again, rounds later, a request that it has sent before. */
  repeat: ({ riderCalls }, { any }) => any(riderCalls),
};

/** The call that an intent comes to in this world, or null. */
export function planCall(world, { kind, dice }) {
  const call = PLANS[kind](world, chooserOf(dice));
  return call ? { kind, ...call } : null;
}
