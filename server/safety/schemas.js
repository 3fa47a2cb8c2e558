import { instant, listOf, nullable, number, object, string } from '../http/schemaTypes.js';

export const SosEvent = object({
  id: string,
  bookingId: nullable(string),
  userId: string,
  lat: nullable(number),
  lng: nullable(number),
  sentTo: listOf(string),
  at: instant,
});
