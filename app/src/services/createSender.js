import { randomKey } from '../lib/randomKey';
import { api } from './api';

/** The api, with an Idempotency-Key on each POST. The same POST keeps its key until it gets a definite answer. */
export function createSender() {
  const unansweredKeys = new Map();

  async function post(path, body = {}) {
    const call = JSON.stringify([path, body]);
    const key = unansweredKeys.get(call) ?? randomKey();
    unansweredKeys.set(call, key);
    try {
      const answer = await api.post(path, body, { headers: { 'Idempotency-Key': key } });
      unansweredKeys.delete(call);
      return answer;
    } catch (error) {
      if (!error.retryable) unansweredKeys.delete(call);
      throw error;
    }
  }

  return { ...api, post };
}
