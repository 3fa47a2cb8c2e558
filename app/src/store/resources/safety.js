import { useQuery } from '@tanstack/react-query';
import { amend, KEPT_ON_PHONE } from '../../lib/queryClient';
import { api } from '../../services/api';
import { serverNow } from '../../services/serverClock';
import { defineChange } from '../changes';

const CONTACTS_KEY = ['contacts'];

const ASK_EVERY_MS = 4000;
const AWAITED_MS = 12 * 60 * 60_000;

/** With `keptCurrent`, they are fetched now and every few seconds. */
export const useEmergencyContacts = ({ keptCurrent } = {}) =>
  useQuery({
    ...KEPT_ON_PHONE,
    queryKey: CONTACTS_KEY,
    queryFn: () => api.get('/me/contacts'),
    refetchInterval: keptCurrent ? ASK_EVERY_MS : false,
  });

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

/** When the operator acknowledged an alert of the rider's after this one was raised, if they have. */
export function useAcknowledgement(alert) {
  const { data } = useQuery({
    queryKey: ['sos', alert?.key],
    queryFn: () => api.get('/sos', { params: { limit: 5 } }),
    enabled: Boolean(alert),
    refetchInterval: () => (alert && serverNow() - Date.parse(alert.at) < AWAITED_MS ? ASK_EVERY_MS : false),
    refetchIntervalInBackground: true,
  });
  return alert && data?.find(({ acknowledgedAt }) => acknowledgedAt >= alert.at)?.acknowledgedAt;
}
