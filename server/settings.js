import { isIP } from 'node:net';
import path from 'node:path';
import { parsePhone } from '../core/phone.js';
import { endOfIndianDay } from './indiaTime.js';
import { SetupError } from './SetupError.js';

const MIN_KEY_LENGTH = 16;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function isProxyEntry(entry) {
  const [, ip, bits = '1'] = /^(.*?)(?:\/(\d+))?$/s.exec(entry);
  return entry === 'loopback' || (bits >= 1 && bits <= { 4: 32, 6: 128 }[isIP(ip)]);
}

// A kind of setting: what it must be, and its value for a text, or undefined if the text is not that.
const anyText = { parse: (text) => text };
const kind = (mustBe, accepts, convert = String) => ({
  mustBe,
  parse: (text) => (accepts(text) ? convert(text) : undefined),
});
const wholeNumber = (min, max) =>
  kind(`a whole number from ${min} to ${max}`, (text) => /^\d+$/.test(text) && text >= min && text <= max, Number);
const address = (...schemes) =>
  kind(
    `an address starting with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}, with any % written as %25`,
    (text) =>
      schemes.some((scheme) => text.startsWith(`${scheme}://`)) &&
      !/%(?![0-9a-f]{2})/i.test(text) &&
      // PostgreSQL's own form may leave out the host.
      (text.startsWith('postgres') || URL.canParse(text)),
  );
const origin = kind(
  'the address at which riders open the app, such as https://cabs.example.com, with no path',
  (text) => /^https?:\/\/[^/?#@]+\/?$/.test(text) && URL.canParse(text),
  (text) => new URL(text).origin,
);
const secret = kind(
  `at least ${MIN_KEY_LENGTH} ASCII characters with no spaces`,
  (text) => text.length >= MIN_KEY_LENGTH && /^[!-~]+$/.test(text),
);
const proxies = {
  mustBe: 'the addresses or CIDR ranges of your proxies with commas between, or "loopback"',
  parse(text) {
    const entries = text.split(',').map((entry) => entry.trim());
    return entries.every(isProxyEntry) ? entries : undefined;
  },
};
const reviewer = {
  mustBe: 'a mobile number of yours, a random 6-digit code and its last day, such as 9812345678,480213,2027-03-31',
  parse(text) {
    const [, typed = '', code, day] = /^([^,]+), *(\d{6}) *, *(\d{4}-\d\d-\d\d)$/.exec(text) ?? [];
    const [phone, endsAt] = [parsePhone(typed), endOfIndianDay(day)];
    const isGuessable = new Set(code).size < 4 || '0123456789876543210'.includes(code);
    return phone && endsAt && !isGuessable ? { phone, code, endsAt } : undefined;
  },
};
const logLevel = kind(`one of ${LOG_LEVELS.join(', ')}`, (text) => LOG_LEVELS.includes(text));
const sender = kind('an e-mail address, with or without a name', (text) => /\S@\S/.test(text));

/** Reads and checks the environment. Every mistake is named at once; values are not echoed, as some are secret. */
export function readSettings(env, { serving = true } = {}) {
  const mistakes = [];

  function read(name, { mustBe, parse }, { fallback = null, required = false } = {}) {
    const text = env[name]?.trim();
    if (!text) {
      if (required) mistakes.push(`${name} is not set. It must be ${mustBe}.`);
      return fallback;
    }
    const value = parse(text);
    if (value === undefined) mistakes.push(`${name} must be ${mustBe}.`);
    return value;
  }

  const dataDir = path.resolve(read('DATA_DIR', anyText, { fallback: 'data' }));
  const smtpUrl = read('SMTP_URL', address('smtp', 'smtps'));
  const settings = {
    host: read('HOST', anyText, { fallback: '127.0.0.1' }),
    port: read('PORT', wholeNumber(0, 65535), { fallback: 3000 }),
    publicUrl: read('PUBLIC_URL', origin),
    dataDir,
    databaseFile: path.join(dataDir, 'citycab.sqlite'),
    mapDir: path.join(dataDir, 'map'),
    databaseUrl: read('DATABASE_URL', address('postgres', 'postgresql')),
    dispatchKey: read('DISPATCH_KEY', secret, { required: serving }),
    smsUrl: read('SMS_URL', address('http', 'https'), { required: serving }),
    reviewSignIn: read('REVIEW_SIGN_IN', reviewer),
    smtpUrl,
    mailFrom: read('MAIL_FROM', sender, { required: Boolean(smtpUrl) }),
    paymentUrl: read('PAYMENT_URL', address('http', 'https')),
    operatorFile: read('OPERATOR_FILE', anyText) ?? undefined,
    offerTtlS: read('OFFER_TTL_S', wholeNumber(1, 3600), { fallback: 30 }),
    searchTtlS: read('SEARCH_TTL_S', wholeNumber(1, 3600), { fallback: 120 }),
    rateLimitPerMin: read('RATE_LIMIT_PER_MIN', wholeNumber(1, 1e12), { fallback: 600 }),
    trustProxy: read('TRUST_PROXY', proxies),
    tileUrl: read('TILE_URL', address('http', 'https')),
    logLevel: read('LOG_LEVEL', logLevel, { fallback: 'info' }),
  };
  if (mistakes.length > 0) throw new SetupError(mistakes.join('\n'));
  return settings;
}
