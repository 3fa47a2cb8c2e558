import { instant, integer, listOf, nullable, number, object, oneOf, string } from '../http/schemaTypes.js';

export const defaultPayment = oneOf(['cash', 'wallet']);

export const User = object({
  id: string,
  phone: string,
  name: nullable(string),
  email: nullable(string),
  defaultPayment,
  defaultWalletId: nullable(string),
  createdAt: instant,
});

export const EmergencyContact = object({ id: string, userId: string, name: string, phone: string, slot: integer });

export const BusinessProfile = object({ userId: string, company: string, gstin: string, billingEmail: string });

export const SosEvent = object({
  id: string,
  bookingId: nullable(string),
  userId: string,
  lat: nullable(number),
  lng: nullable(number),
  sentTo: listOf(string),
  at: instant,
});
