import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { Place } from '../places/schemas.js';
import { refuse } from '../Refusal.js';
import { findBusinessProfile, removeBusinessProfile, saveBusinessProfile } from './businessProfiles.js';
import { listContacts, removeContact, saveContact } from './contacts.js';
import { listSavedPlaces, removePlace, savePlace } from './savedPlaces.js';
import { saveProfile } from './saveProfile.js';
import { BusinessProfile, defaultPayment, EmergencyContact, SavedPlace, User } from './schemas.js';
import { sendSignInCode, signOut, verifySignInCode } from './signIn.js';

const bySlot = t.object({ slot: t.wholeBetween(1, LIMITS.contacts) });
const byName = t.object({
  name: t.described(t.filledText(LIMITS.savedPlaceName), '`home`, `work` or the rider’s own name for it'),
});
const typedEmail = t.text(LIMITS.email);

export const accountRoutes = [
  {
    call: 'POST /auth/otp',
    door: 'anyone',
    summary: 'Text a sign-in code',
    body: t.input({ phone: t.typedPhone }),
    answer: t.object({ phone: t.string, expiresInS: t.integer }),
    act: sendSignInCode,
  },
  {
    call: 'POST /auth/verify',
    door: 'anyone',
    summary: 'Trade a sign-in code for a token, and end the account’s other sessions',
    body: t.input({ phone: t.typedPhone, code: t.text(20) }),
    answer: t.object({ token: t.string, isNew: t.boolean, user: User }),
    act: verifySignInCode,
  },
  {
    call: 'POST /auth/sign-out',
    door: 'rider',
    summary: 'Revoke this token and close its sockets',
    body: t.nothing,
    answer: t.nothing,
    act: signOut,
  },
  { call: 'GET /me', door: 'rider', summary: 'The rider’s profile', answer: User, act: (_, { rider }) => rider },
  {
    call: 'PUT /me',
    door: 'rider',
    summary: 'Change any fields of the profile',
    body: t.object(
      {},
      {
        name: t.filledText(LIMITS.name),
        email: t.nullable(typedEmail),
        defaultPayment,
        defaultWalletId: t.nullable(t.id),
      },
    ),
    answer: User,
    act: saveProfile,
  },
  {
    call: 'GET /me/contacts',
    door: 'rider',
    summary: 'The emergency contacts',
    answer: t.listOf(EmergencyContact),
    act: ({ db }, { rider }) => listContacts(db, { userId: rider.id }),
  },
  {
    call: 'GET /me/contacts/:slot',
    door: 'rider',
    summary: 'One emergency contact',
    params: bySlot,
    answer: EmergencyContact,
    act: async ({ db }, { rider, params }) =>
      (await listContacts(db, { userId: rider.id })).find(({ slot }) => slot === params.slot) ?? refuse('NOT_FOUND'),
  },
  {
    call: 'PUT /me/contacts/:slot',
    door: 'rider',
    summary: 'Save an emergency contact',
    params: bySlot,
    body: t.input({ name: t.filledText(LIMITS.contactName), phone: t.typedPhone }),
    answer: EmergencyContact,
    act: saveContact,
  },
  {
    call: 'DELETE /me/contacts/:slot',
    door: 'rider',
    summary: 'Remove an emergency contact',
    params: bySlot,
    answer: t.nothing,
    act: removeContact,
  },
  {
    call: 'GET /me/business',
    door: 'rider',
    summary: 'The business profile; 404 if there is none',
    answer: BusinessProfile,
    act: async ({ db }, { rider }) => (await findBusinessProfile(db, { userId: rider.id })) ?? refuse('NOT_FOUND'),
  },
  {
    call: 'PUT /me/business',
    door: 'rider',
    summary: 'Save the business profile',
    body: t.input(
      { company: t.filledText(LIMITS.company), gstin: t.text(40), billingEmail: typedEmail },
      { address: t.text(LIMITS.companyAddress) },
    ),
    answer: BusinessProfile,
    act: saveBusinessProfile,
  },
  {
    call: 'DELETE /me/business',
    door: 'rider',
    summary: 'Remove the business profile. Trips already booked for the company stay so',
    answer: t.nothing,
    act: removeBusinessProfile,
  },
  {
    call: 'GET /me/places',
    door: 'rider',
    summary: 'The saved places, home and work first',
    answer: t.listOf(SavedPlace),
    act: ({ db }, { rider }) => listSavedPlaces(db, { userId: rider.id }),
  },
  {
    call: 'PUT /me/places/:name',
    door: 'rider',
    summary: 'Save a place, over any whose name differs only in case',
    params: byName,
    body: Place,
    answer: SavedPlace,
    act: savePlace,
  },
  {
    call: 'DELETE /me/places/:name',
    door: 'rider',
    summary: 'Remove a saved place',
    params: byName,
    answer: t.nothing,
    act: removePlace,
  },
];
