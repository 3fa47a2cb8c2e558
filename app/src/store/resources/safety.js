import { useQuery } from '@tanstack/react-query';
import { amend, KEPT_ON_PHONE } from '../../lib/queryClient';
import { api } from '../../services/api';
import { defineChange } from '../changes';

const CONTACTS_KEY = ['contacts'];

export const useEmergencyContacts = () =>
  useQuery({ ...KEPT_ON_PHONE, queryKey: CONTACTS_KEY, queryFn: () => api.get('/me/contacts') });

/** Fills a slot, or empties it given null. Not left to a refetch, so that SOS has it even if the network goes now. */
const rememberContact = (slot, contact) =>
  amend(CONTACTS_KEY, (contacts = []) =>
    [...contacts.filter((other) => other.slot !== slot), contact].filter(Boolean).sort((a, b) => a.slot - b.slot),
  );

export const saveContact = defineChange({
  name: 'saveContact',
  call: ({ slot, name, phone }) => ({ method: 'put', url: `/me/contacts/${slot}`, data: { name, phone } }),
  onAnswer: (contact, { slot }) => rememberContact(slot, contact),
});

export const removeContact = defineChange({
  name: 'removeContact',
  call: (slot) => ({ method: 'delete', url: `/me/contacts/${slot}` }),
  onAnswer: (_, slot) => rememberContact(slot, null),
});
