import { randomUUID } from 'node:crypto';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { MINUTE, SECOND } from '../../../test-support/movableClock.js';
import { LOCAL_TRIP, PROMOS } from '../../../test-support/samples.js';
import * as model from './modelState.js';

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
const aboutBooking = ({ id, userId }, action, body) => ({
  ...byRider(userId, `/bookings/${id}/${action}`, body),
  bookingId: id,
});
const byDispatch = ({ id }, action, body) => ({ path: `/dispatch/bookings/${id}/${action}`, body, bookingId: id });
const deleting = (call) => ({ ...call, verb: 'DELETE', key: undefined });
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

function forRideAhead(world, { likely }, action, { booking: fits = model.isOpenRequest, driver: suits }) {
  const booking = likely(
    ridersBookings(world).filter(({ mode }) => mode === 'later'),
    fits,
  );
  const driver = booking && likely(world.drivers, (one) => suits(one, booking));
  if (!driver) return null;
  return { ...byDispatch(booking, action, { driverId: driver.id }), driverId: driver.id, carClass: driver.carClass };
}

const hasItsClass = (driver, booking) => driver.carClass === booking.carClass;
const mayClaim = (driver, booking) =>
  booking.reservedId ? driver.id === booking.reservedId : hasItsClass(driver, booking);
const taggedTrips = (world) => ridersBookings(world).filter(({ isWalkUp }) => isWalkUp);

// Each gives the HTTP request and what the model needs to know of it, or nothing if it has no one to act on.
const PLANS = {
  search({ riders, state, fares, routes }, { any, likely }) {
    const rider = likely(riders, ({ user }) => !model.liveRideOf(state, user.id));
    if (!rider) return null;
    const carClasses = any(CLASS_SETS);
    const replacesSearch = any([false, true]);
    return {
      ...byRider(rider.user.id, '/bookings', { ...LOCAL_TRIP, mode: 'now', carClasses, replacesSearch }),
      replacesSearch,
      route: routes[0],
      fares: Object.fromEntries(carClasses.map((name) => [name, fares[name]])),
    };
  },

  schedule({ riders, fares, routes, clock }, choose) {
    const rider = choose.any(riders);
    const pickupAt = clock.now() + model.LEAD_TIME + choose.any([0, 0, 20 * SECOND, 2 * MINUTE, 30 * MINUTE]);
    const plan = { carClass: choose.any(CAR_CLASSES), fareMode: choose.any(['exact', 'estimate']) };
    const { terms, body } = choicesOf(rider, choose);
    const request = { ...LOCAL_TRIP, mode: 'later', scheduledAt: new Date(pickupAt).toISOString(), ...plan, ...body };
    return { ...byRider(rider.user.id, '/bookings', request), ...plan, ...terms, fares, route: routes[0], pickupAt };
  },

  bid(world, choose) {
    const booking = choose.likely(ridersBookings(world), ({ status }) => status === 'searching');
    const driver = booking && freeDriver(world, choose, Object.keys(booking.fares));
    if (!driver) return null;
    const { low, estimate, high } = world.fares[driver.carClass];
    const fare = choose.any([low - 1, low, low, estimate - 1, estimate, estimate + 7, high, high, high + 1]);
    const body = { rideRequestId: booking.id, driverId: driver.id, fare, etaMin: choose.any([5, 5, 6]) };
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

  autoAccept(world, choose) {
    const booking = choose.likely(ridersBookings(world), ({ status }) => status === 'searching');
    if (!booking) return null;
    const { estimate, high } = choose.any(Object.values(booking.fares));
    const limits = { maxFare: choose.any([estimate - 1, estimate, high]), maxEtaMin: choose.any([5, 6]) };
    const { terms, body } = choicesOf(riderOf(world, booking.userId), choose);
    return { ...aboutBooking(booking, 'auto-accept', { ...limits, ...body }), ...limits, ...terms };
  },

  stopAutoAccept(world, { likely }) {
    const booking = likely(ridersBookings(world), ({ status, autoAccept }) => status === 'searching' && autoAccept);
    return booking && deleting(aboutBooking(booking, 'auto-accept'));
  },

  cancel(world, { likely }) {
    const booking = likely(ridersBookings(world), model.isUnderWay);
    return booking && aboutBooking(booking, 'cancel', {});
  },

  promise: (world, choose) => forRideAhead(world, choose, 'reserve', { driver: hasItsClass }),

  withdrawPromise(world, choose) {
    const fits = { booking: ({ reservedId }) => reservedId, driver: ({ id }, { reservedId }) => id === reservedId };
    const call = forRideAhead(world, choose, 'reserve', fits);
    return call && deleting(call);
  },

  claim: (world, choose) => forRideAhead(world, choose, 'claim', { driver: mayClaim }),

  report({ state, drivers }, { any, likely }) {
    const booking = likely(model.bookingsOf(state), model.holdsDriver);
    const driver = booking && likely(drivers, ({ id }) => id === booking.driverId);
    if (!driver) return null;
    const next = model.NEXT_REPORT[booking.status] ?? 'arriving';
    const status = any([...Array(12).fill(next), 'arriving', 'on_trip', 'completed', 'cancelled', 'cancelled']);
    const meter = any(METERS);
    const body = { driverId: driver.id, status, ...meter };
    return { ...byDispatch(booking, 'status', body), ...body, meter };
  },

  hail({ drivers, fares, routes }, { any }) {
    const { id: driverId, carClass } = any(drivers);
    const body = { driverId, origin: 'street', pickup: LOCAL_TRIP.pickup, drop: LOCAL_TRIP.drop };
    return { path: '/dispatch/trips', body, driverId, carClass, fares, route: routes[0] };
  },

  reroute(world, { any, likely }) {
    // Two changes at once are each priced from the fare before both, which may round differently from one after another.
    const isFree = ({ id, isWalkUp }) => !isWalkUp && world.roundOfReroute.get(id) !== world.round;
    const booking = likely(ridersBookings(world).filter(isFree), model.isUnderWay);
    if (!booking) return null;
    world.roundOfReroute.set(booking.id, world.round);
    const route = any(world.routes);
    return { ...aboutBooking(booking, 'route', { drop: route.drop }), route };
  },

  close({ state }, { any, likely }) {
    const booking = likely(model.bookingsOf(state), model.isUnderWay);
    const fare = any([0, 150_00, 2500_00]);
    return booking && { ...byDispatch(booking, 'close', { reason: 'Stuck', fare }), fare };
  },

  sayTripIsOver(world, { likely }) {
    const booking = likely(ridersBookings(world), model.holdsDriver);
    return booking && aboutBooking(booking, 'problems', { kind: 'trip_over' });
  },

  tag({ state, drivers, riders }, { any, likely }) {
    const trip = likely(model.bookingsOf(state), ({ isWalkUp, status }) => isWalkUp && status === 'on_trip');
    const rider = likely(riders, ({ user }) => !model.liveRideOf(state, user.id));
    const driver = drivers.find(({ id }) => id === trip?.driverId);
    if (!driver || !rider) return null;
    const [by, wallet] = [any(['plate', 'qr']), any(rider.wallets)];
    const body = { [by]: by === 'qr' ? driver.tagQr : driver.plate, walletId: wallet.id };
    return { ...byRider(rider.user.id, '/tags', body), driverId: driver.id, by, wallet: wallet.provider };
  },

  answerTag(world, { any, likely }) {
    const trip = likely(taggedTrips(world), ({ tagConfirmed }) => !tagConfirmed);
    if (!trip) return null;
    const [confirmed, riderId] = [any([true, true, false]), any([trip.userId, null])];
    return { ...byDispatch(trip, 'tag', { confirmed, userId: riderId }), confirmed, riderId };
  },

  giveUp(world, { likely }) {
    const trip = likely(taggedTrips(world), ({ tagConfirmed }) => !tagConfirmed);
    return trip && deleting({ ...byRider(trip.userId, `/tags/${trip.id}`), bookingId: trip.id });
  },

  pay(world, { any, likely }) {
    const isOwed = (booking) => booking.status === 'completed' && !model.isPaid(booking);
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
  return call ? { kind, verb: 'POST', ...call } : null;
}
