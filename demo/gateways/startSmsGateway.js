import { TEMPLATES } from '../../server/texts/templates.js';
import { retain, serveJson } from './loopback.js';

const registeredText = ({ template, values }) =>
  TEMPLATES[template]?.replace(/\{(\w+)\}/g, (_, name) => values?.[name]);

/** A stand-in for SMS_URL. `messages` are the bodies it took; `codeFor(phone)` is the latest sign-in code. */
export function startSmsGateway({ port, keep = Infinity, fault } = {}) {
  const messages = [];
  const codeFor = (phone) =>
    messages.findLast(({ to, template }) => to === phone && template === 'sign_in_code')?.values.code ?? null;

  function act(message) {
    if (!/^\+91\d{10}$/.test(message.to)) throw new Error('"to" must be an Indian number in E.164.');
    if (!message.text || message.text !== registeredText(message)) throw new Error('That wording is not registered.');
    retain(messages, message, keep);
    return { sent: true };
  }

  return serveJson({ fault, messages, codeFor }, { port, act });
}
