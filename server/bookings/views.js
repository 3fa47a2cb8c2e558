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

export const dispatchView = (booking) => ({ ...booking, internal: undefined });

export const riderView = (booking) => dispatchView(booking.placesHidden ? { ...booking, ...HIDDEN_PLACES } : booking);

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
  driverIds: booking.internal.invited.filter((driverId) => !presence.isBusy(driverId)),
});
