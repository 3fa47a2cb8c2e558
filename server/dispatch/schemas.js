import { bookingFields, driverFields } from '../bookings/schemas.js';
import { described, instant, listOf, nullable, object, string } from '../http/schemaTypes.js';

export const Driver = object({
  ...driverFields,
  merchantId: nullable(string),
  tagQr: described(string, 'The text of this cab’s sticker. It changes only with the plate'),
});

const SHARED_WITH_BOOKING = [
  ...['version', 'mode', 'tripType', 'cityId', 'pickup', 'drop', 'stops', 'outstationKind', 'returnAt'],
  ...['scheduledAt', 'distanceM', 'durationS', 'routeLine', 'quotedFare', 'fares'],
];

export const RideRequest = object({
  rideRequestId: string,
  ...Object.fromEntries(SHARED_WITH_BOOKING.map((name) => [name, bookingFields[name]])),
  expiresAt: instant,
  driverIds: described(listOf(string), 'The free drivers invited so far: the nearest of each class asked for'),
});
