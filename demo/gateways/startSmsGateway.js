import { retain, serveJson } from './loopback.js';

/** A stand-in for SMS_URL. `messages` are the {to, text} it took; `codeFor(phone)` is the latest sign-in code. */
export function startSmsGateway({ port, keep = Infinity, fault } = {}) {
  const messages = [];
  const codeFor = (phone) => messages.findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0] ?? null;

  function act({ to, text }) {
    if (typeof to !== 'string' || typeof text !== 'string') throw new Error('A message needs "to" and "text".');
    retain(messages, { to, text }, keep);
    return { sent: true };
  }

  return serveJson({ fault, messages, codeFor }, { port, act });
}
