import { canMove } from '../../core/bookingStates.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { deadlineOf, isRequested, phaseOf } from './phases.js';
import { insertBooking, updateBooking, updateOwner } from './queries.js';

const rowOf = (booking) => ({
  id: booking.id,
  userId: booking.userId,
  driverId: booking.driverId,
  mode: booking.mode,
  status: booking.status,
  phase: phaseOf(booking),
  dueAt: deadlineOf(booking),
  data: JSON.stringify(booking),
});

export const contactOf = (rider) => rider && { name: rider.name, phone: rider.phone };

/** A booking not yet stored. It carries its own copy of the tariffs, so the operator's later edits cannot reach it. */
export function draftBooking({ rider, city, trip, quote, fares, now }) {
  return {
    id: newId(),
    version: 1,
    userId: rider?.id ?? null,
    rider: contactOf(rider),
    cityId: city.id,
    tripType: trip.tripType,
    mode: trip.scheduledAt ? 'later' : 'now',
    status: trip.scheduledAt ? 'confirmed' : 'searching',
    source: 'app',
    carClass: fares.length === 1 ? fares[0].carClass : null,
    carClasses: fares.map(({ carClass }) => carClass),
    pickup: trip.pickup,
    drop: trip.drop,
    stops: trip.stops,
    taggedBy: null,
    tagConfirmed: false,
    placesHidden: false,
    pickupNote: quote.pickupNote,
    routeLine: quote.routeLine,
    distanceM: quote.distanceM,
    durationS: quote.durationS,
    packageId: trip.packageId,
    outstationKind: trip.outstationKind,
    returnAt: trip.returnAt,
    scheduledAt: trip.scheduledAt,
    fareMode: 'exact',
    fares,
    quotedFare: null,
    estimateLow: null,
    estimateHigh: null,
    searchExpiresAt: null,
    driversAsked: 0,
    offerId: null,
    driverId: null,
    driver: null,
    etaMin: null,
    paymentMethod: 'cash',
    walletId: null,
    promoCode: null,
    promo: null,
    isBusiness: false,
    meter: null,
    finalFare: null,
    fareLines: null,
    discount: 0,
    amountDue: null,
    stillDue: 0,
    paymentStatus: null,
    cancelledBy: null,
    rating: null,
    createdAt: isoTime(now),
    assignedAt: null,
    startedAt: null,
    endedAt: null,
    // Never leaves the server.
    internal: {
      timezone: city.timezone,
      offered: false,
      invited: [],
      merchantId: null,
      business: null,
      refusedTaggers: [],
    },
  };
}

function announce(publisher, booking, { wasRequested, formerDriverId = null }) {
  publisher.publish('booking', { once: `${booking.id} ${booking.version}`, booking, wasRequested, formerDriverId });
}

/** For a repeated call, whose first try may have been committed by a server that died before it could say so. */
export function announceAgain(publisher, booking) {
  announce(publisher, booking, { wasRequested: true });
  return booking;
}

export function addBooking(tx, booking) {
  insertBooking(tx, rowOf(booking));
  announce(tx, booking, { wasRequested: false });
  return booking;
}

/** The one way that a stored booking changes. `before` must be locked. */
export function changeBooking(tx, before, changes) {
  const booking = {
    ...before,
    ...changes,
    version: before.version + 1,
    internal: { ...before.internal, ...changes.internal },
  };
  if (booking.status !== before.status && !canMove(before.status, booking.status)) refuse('INVALID_STATE');
  if (!isRequested(booking)) booking.internal.invited = [];
  updateBooking(tx, rowOf(booking));
  if (booking.userId !== before.userId) updateOwner(tx, booking);
  const formerDriverId = phaseOf(before) === 'driving' ? before.driverId : null;
  announce(tx, booking, { wasRequested: isRequested(before), formerDriverId });
  return booking;
}

export const requireOwnBooking = (booking, rider) => (booking?.userId === rider.id ? booking : refuse('NOT_FOUND'));
