import { bookingFields, driverFields } from '../bookings/schemas.js';
import { boolean, described, instant, listOf, nullable, object, oneOf, string } from '../http/schemaTypes.js';

export const Driver = object({
  ...driverFields,
  merchantId: nullable(string),
  tagQr: described(string, 'The text of this cab’s sticker. It changes only with the plate'),
});

export const dispatchBookingFields = {
  ...bookingFields,
  rider: nullable(object({ name: nullable(string), phone: string })),
  taggedBy: nullable(oneOf(['plate', 'qr'])),
  tagConfirmed: boolean,
};

export const DispatchBooking = object(dispatchBookingFields);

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
