import { randomKey } from '../lib/randomKey';
import { api } from '../services/api';
import { createDeviceStore } from './riderData';

/**
 * SosEvents that the server has not yet stored, oldest first, each `{key, userId, event}`.
 * They outlast a sign-out, and go when their own rider is next signed in.
 */
export const useSosOutbox = createDeviceStore(() => ({ waiting: [] }), { name: 'sosOutbox', version: 1 });

const change = (edit) => useSosOutbox.setState(({ waiting }) => ({ waiting: edit(waiting) }));

export const queueSosEvent = (userId, event) => change((waiting) => [...waiting, { key: randomKey(), userId, event }]);

async function store(key, { bookingId, ...event }) {
  const post = (body, suffix = '') => api.post('/sos', body, { headers: { 'Idempotency-Key': key + suffix } });
  try {
    await post({ bookingId, ...event });
  } catch (refusal) {
    if (refusal.code !== 'NOT_FOUND') throw refusal;
    // A driver can undo a tag, after which the trip is not this rider's. The alert still counts.
    await post(event, '-no-trip');
  }
}

/** Sends one waiting event. It stays in the outbox for as long as another try could help. */
export async function deliverSosEvent({ key, event }) {
  try {
    await store(key, event);
  } catch (refusal) {
    if (refusal.retryable || refusal.status === 401) return;
    console.warn('The server refused an SOS event.', refusal);
  }
  change((waiting) => waiting.filter((entry) => entry.key !== key));
}
