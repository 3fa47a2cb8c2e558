import { randomKey } from '../lib/randomKey';
import { api } from '../services/api';
import { createDeviceStore } from './riderData';
import { amendAlert } from './sosStore';

/**
 * SosEvents that the server has not yet stored, oldest first, each `{key, userId, event}`.
 * They outlast a sign-out, and go when their own rider is next signed in.
 */
export const useSosOutbox = createDeviceStore(() => ({ waiting: [] }), { name: 'sosOutbox', version: 1 });

const change = (edit) => useSosOutbox.setState(({ waiting }) => ({ waiting: edit(waiting) }));

/** Returns the event's key. */
export function queueSosEvent(userId, event) {
  const key = randomKey();
  change((waiting) => [...waiting, { key, userId, event }]);
  return key;
}

export const forgetSosEventsOf = (riderId) => change((waiting) => waiting.filter(({ userId }) => userId !== riderId));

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
    amendAlert(key, { stored: true });
  } catch (refusal) {
    if (refusal.retryable || refusal.status === 401) return;
    console.warn('The server refused an SOS event.', refusal);
  }
  change((waiting) => waiting.filter((entry) => entry.key !== key));
}
