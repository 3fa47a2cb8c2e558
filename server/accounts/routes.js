import { LIMITS } from '../../core/limits.js';
import * as t from '../http/schemaTypes.js';
import { refuse } from '../Refusal.js';
import { removeContact, saveContact } from './contacts.js';
import { saveBusinessProfile, saveProfile } from './profile.js';
import { BusinessProfile, defaultPayment, EmergencyContact, User } from './schemas.js';
import { sendSignInCode, signOut, verifySignInCode } from './signIn.js';

const bySlot = t.object({ slot: t.wholeBetween(1, LIMITS.contacts) });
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
    summary: 'Trade a sign-in code for a token',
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
    act: (_, { rider }) => rider.contacts,
  },
  {
    call: 'GET /me/contacts/:slot',
    door: 'rider',
    summary: 'One emergency contact',
    params: bySlot,
    answer: EmergencyContact,
    act: (_, { rider, params }) => rider.contacts.find(({ slot }) => slot === params.slot) ?? refuse('NOT_FOUND'),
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
    act: (_, { rider }) => rider.business ?? refuse('NOT_FOUND'),
  },
  {
    call: 'PUT /me/business',
    door: 'rider',
    summary: 'Save the business profile',
    body: t.input({ company: t.filledText(LIMITS.company), gstin: t.text(40), billingEmail: typedEmail }),
    answer: BusinessProfile,
    act: saveBusinessProfile,
  },
];
