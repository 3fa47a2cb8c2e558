import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { Refusal } from '../lib/Refusal';
import { serverOrigin } from '../lib/serverOrigin';
import { learnServerTime } from './serverClock';

const TIMEOUT_MS = 15_000;

let session = null;

/** Calls go out as this rider, `{token, onRejected}`, from now on; or as nobody, given null. */
export function setApiSession(next) {
  session = next;
}

function refusalFor({ response }) {
  if (!response) return new Refusal({ code: 'NO_ANSWER' });
  // A proxy's error page has no code of ours.
  const body = response.data?.code ? response.data : { code: 'UNAVAILABLE' };
  return new Refusal({ ...body, status: response.status });
}

/** A call with a `token` of its own is not the session's: it outlives the session, and its 401 ends nothing. */
async function request({ headers, token, ...options }) {
  const sender = token ? null : session;
  const bearer = token ?? sender?.token;
  const sentAt = Date.now();
  try {
    const answer = await axios.request({
      baseURL: serverOrigin(),
      timeout: TIMEOUT_MS,
      headers: bearer ? { ...headers, Authorization: `Bearer ${bearer}` } : headers,
      ...options,
      data: options.method === 'post' ? (options.data ?? {}) : options.data,
    });
    // An answer that outlives its rider's session must not reach the next rider's screens.
    if (sender && sender !== session) throw new Refusal({ code: 'UNAUTHORIZED', status: 401 });
    const serverTime = answer.headers.get('server-time');
    if (serverTime) learnServerTime(serverTime, sentAt, Date.now());
    return answer.data;
  } catch (error) {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
    const refusal = refusalFor(error);
    if (refusal.status === null) NetInfo.refresh();
    if (refusal.status === 401 && sender && sender === session) await sender.onRejected();
    throw refusal;
  }
}

/** Each call resolves to the answer's body, or rejects with a Refusal. */
export const api = {
  request,
  get: (url, options) => request({ url, ...options }),
  post: (url, data, options) => request({ method: 'post', url, data, ...options }),
};
