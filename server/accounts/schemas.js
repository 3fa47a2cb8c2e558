import { PAYERS, PAYMENT_METHODS } from '../../core/kinds.js';
import { instant, integer, nullable, object, oneOf, string } from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';

export const paymentMethod = oneOf(PAYMENT_METHODS);
export const payer = oneOf(PAYERS);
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

export const BusinessProfile = object({
  userId: string,
  company: string,
  gstin: string,
  billingEmail: string,
  address: nullable(string),
});

export const SavedPlace = object({ name: string, place: Place });
