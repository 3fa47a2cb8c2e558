import { canMove } from '../../core/bookingStates.js';
import { refuse } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { countRide } from './countRide.js';
import { deadlineOf, isRequested, phaseOf } from './phases.js';
import { deleteRating, storeRating } from './queries.js';
import { bookings, fillInUnstored } from './table.js';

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
    passenger: null,
    passengerTexted: false,
    fareMode: 'exact',
    fares,
    quotedFare: null,
    estimateLow: null,
    estimateHigh: null,
    searchExpiresAt: null,
    driversAsked: 0,
    reservedDriver: null,
    offerId: null,
    driverId: null,
    driver: null,
    etaMin: null,
    startPin: null,
    autoAccept: null,
    autoAcceptRefusal: null,
    paymentMethod: 'cash',
    walletId: null,
    promoCode: null,
    promo: null,
    isBusiness: false,
    payer: 'rider',
    takesQr: false,
    meter: null,
    finalFare: null,
    fareLines: null,
    discount: 0,
    amountDue: null,
    stillDue: 0,
    paymentStatus: null,
    cancelledBy: null,
    closeReason: null,
    rating: null,
    createdAt: isoTime(now),
    assignedAt: null,
    promisedAt: null,
    arrivedAt: null,
    startedAt: null,
    leftAt: null,
    endedAt: null,
    // Never leaves the server.
    internal: {
      phase: null,
      dueAt: null,
      timezone: city.timezone,
      offered: false,
      invited: [],
      reservedDriverId: null,
      held: false,
      textsSent: [],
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

/** Drops what lasts only while a booking looks for a driver, and fills in what follows from the rest. */
function derive(booking) {
  const { status, internal } = booking;
  if (status !== 'searching') booking.autoAccept = null;
  if (status !== 'confirmed') {
    booking.reservedDriver = internal.reservedDriverId = null;
    internal.held = false;
  }
  internal.phase = phaseOf(booking);
  internal.dueAt = deadlineOf(booking);
  if (!isRequested(booking) && internal.invited.length > 0) internal.invited = [];
  fillInUnstored(booking);
}

function saveRating(tx, { id, rating }) {
  if (rating) storeRating(tx, { id, ...rating, tags: JSON.stringify(rating.tags) });
  else deleteRating(tx, { id });
}

export function addBooking(tx, booking) {
  derive(booking);
  bookings.insert(tx, booking);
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
  derive(booking);
  // The driver's row comes first: whoever holds it may be waiting to learn whether this trip still does.
  countRide(tx, before, booking);
  bookings.update(tx, before, booking);
  if (booking.rating !== before.rating) saveRating(tx, booking);
  const formerDriverId = phaseOf(before) === 'driving' ? before.driverId : null;
  announce(tx, booking, { wasRequested: isRequested(before), formerDriverId });
  return booking;
}

export const requireOwnBooking = (booking, rider) => (booking?.userId === rider.id ? booking : refuse('NOT_FOUND'));
