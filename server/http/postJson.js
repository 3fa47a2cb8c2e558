import { unescape } from 'node:querystring';

/** Calls one of the operator's gateways. Throws unless it answers 2xx in time. */
export async function postJson(address, body, timeoutMs) {
  const url = new URL(address);
  const headers = { 'content-type': 'application/json' };
  if (url.username) {
    // fetch refuses credentials in an address.
    headers.authorization = `Basic ${Buffer.from(unescape(`${url.username}:${url.password}`)).toString('base64')}`;
    url.username = url.password = '';
  }
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body), redirect: 'error', signal });
  const text = await response.text();
  if (!response.ok)
    throw Object.assign(new Error(`The gateway answered ${response.status}`), { status: response.status });
  return text;
}

/** Whether a failed call certainly never reached the gateway. */
export function neverConnected({ cause }) {
  const failures = cause?.errors ?? [cause];
  return failures.every((failure) => ['connect', 'getaddrinfo'].includes(failure?.syscall));
}
