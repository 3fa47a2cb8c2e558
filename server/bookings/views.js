import { requestClosesAt } from './phases.js';

const HIDDEN_PLACES = {
  pickup: null,
  drop: null,
  stops: [],
  pickupNote: null,
  routeLine: null,
  distanceM: null,
  durationS: null,
  fares: [],
};

const RIDER_ONLY = { startPin: undefined, autoAccept: undefined, autoAcceptRefusal: undefined };

const viewOf = (booking, hidden) => ({ ...booking, ...hidden, internal: undefined });

export const dispatchView = (booking) => viewOf(booking, RIDER_ONLY);

export const riderView = (booking) => viewOf(booking, booking.placesHidden ? HIDDEN_PLACES : null);

export const requestView = (booking, presence) => ({
  rideRequestId: booking.id,
  version: booking.version,
  mode: booking.mode,
  tripType: booking.tripType,
  cityId: booking.cityId,
  pickup: booking.pickup,
  drop: booking.drop,
  stops: booking.stops,
  outstationKind: booking.outstationKind,
  returnAt: booking.returnAt,
  scheduledAt: booking.scheduledAt,
  expiresAt: requestClosesAt(booking),
  distanceM: booking.distanceM,
  durationS: booking.durationS,
  routeLine: booking.routeLine,
  quotedFare: booking.quotedFare,
  fares: booking.fares,
  heldFor: booking.internal.held ? booking.internal.reservedDriverId : null,
  driverIds: booking.internal.invited.filter((driverId) => !presence.isBusy(driverId)),
});
