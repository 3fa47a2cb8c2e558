import { bookingFields } from '../bookings/schemas.js';
import { instant, listOf, nullable, number, object, string } from '../http/schemaTypes.js';
import { DriverOffer } from '../offers/schemas.js';
import { Payment } from '../payments/schemas.js';

export const BookingInFull = object({
  ...bookingFields,
  offers: listOf(DriverOffer),
  payments: listOf(Payment),
  lastPing: nullable(object({ bookingId: string, lat: number, lng: number, heading: number, at: instant })),
  serverTime: instant,
});
