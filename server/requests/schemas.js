import { bookingFields } from '../bookings/schemas.js';
import { described, instant, listOf, nullable, object, string } from '../http/schemaTypes.js';

const SHARED_WITH_BOOKING = [
  ...['version', 'mode', 'tripType', 'cityId', 'pickup', 'drop', 'stops', 'outstationKind', 'returnAt'],
  ...['scheduledAt', 'distanceM', 'durationS', 'routeLine', 'quotedFare', 'fares'],
];

export const RideRequest = object({
  rideRequestId: string,
  ...Object.fromEntries(SHARED_WITH_BOOKING.map((name) => [name, bookingFields[name]])),
  expiresAt: instant,
  heldFor: described(nullable(string), 'The driver who promised it, while only they may claim it'),
  driverIds: described(listOf(string), 'The free drivers invited so far: the nearest of each class asked for'),
});
