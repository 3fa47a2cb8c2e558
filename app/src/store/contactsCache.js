import { KEPT_ON_PHONE, queryClient } from '../lib/queryClient';
import { api } from '../services/api';

const queryKey = ['contacts'];

export const contactsQuery = { ...KEPT_ON_PHONE, queryKey, queryFn: () => api.get('/me/contacts') };

/** Fills a slot, or empties it given null. Not left to a refetch, so that SOS has it even if the network goes now. */
export async function rememberContact(slot, contact) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (contacts) =>
    [...contacts.filter((other) => other.slot !== slot), contact].filter(Boolean).sort((a, b) => a.slot - b.slot),
  );
}
