import { bookingFields } from '../bookings/schemas.js';
import { driverRecord } from '../drivers/schemas.js';
import { instant, integer, nullable, number, object, paise, string } from '../http/schemaTypes.js';
import { carClass } from '../pricing/schemas.js';

export const DriverOffer = object({
  id: string,
  rideRequestId: string,
  driverId: string,
  driverName: string,
  photoUrl: nullable(string),
  carModel: string,
  carClass,
  plate: string,
  driverRating: number,
  driverRecord,
  takesQr: bookingFields.takesQr,
  fare: paise,
  etaMin: integer,
  createdAt: instant,
  expiresAt: instant,
});
