import { described, instant, listOf, nullable, number, object, string } from '../http/schemaTypes.js';

// Stored answers of the first release lack these.
const nullIfUnknown = (description) => described({ ...nullable(instant), default: null }, description);

const eventFields = {
  id: string,
  bookingId: nullable(string),
  userId: string,
  lat: nullable(number),
  lng: nullable(number),
  positionAt: nullIfUnknown('When the rider was at `lat` and `lng`, which may be long before the alert'),
  sentTo: described(listOf(string), 'Whom the phone’s SMS composer was opened for: no proof of delivery'),
  at: instant,
  acknowledgedAt: nullIfUnknown('When the operator took it up'),
};

export const SosEvent = object(eventFields);

export const SosEventInFull = object({
  ...eventFields,
  rider: described(nullable(object({ name: nullable(string), phone: string })), 'Null once the account is deleted'),
  cab: nullable(object({ driverId: string, plate: string })),
  lastPing: described(nullable(object({ lat: number, lng: number, heading: number, at: instant })), 'The cab’s'),
  note: nullable(string),
});
