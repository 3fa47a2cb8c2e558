import { timingSafeEqual } from 'node:crypto';
import proxyAddr from '@fastify/proxy-addr';
import rateLimit from '@fastify/rate-limit';
import { findSession } from './accounts/sessions.js';
import { refuse } from './Refusal.js';

const TRACKED_CALLERS = 100_000;
const NO_ROUTE = {};

/** Who may come in, and how often: the same checks for a Node request and for a socket's. */
export async function createDoors(app, services) {
  const { settings } = services;
  await app.register(rateLimit, { global: false });
  const countCall = app.createRateLimit({
    max: settings.rateLimitPerMin,
    timeWindow: 60_000,
    cache: TRACKED_CALLERS,
    keyGenerator: ({ caller }) => caller,
  });
  const dispatchKey = Buffer.from(settings.dispatchKey);

  const isProxy = proxyAddr.compile(settings.trustProxy ?? []);
  const addressOf = (request) => rateLimit.normalizeIP(proxyAddr(request, isProxy) ?? '');

  async function throttle(caller) {
    if ((await countCall({ caller, routeOptions: NO_ROUTE })).isExceeded) refuse('RATE_LIMITED');
  }

  /** The caller's session, or null. Riders are counted one by one, and strangers by their address. */
  async function anyone(token, request) {
    const session = typeof token === 'string' ? await findSession(services, token) : null;
    await throttle(session?.rider.id ?? addressOf(request));
    return session;
  }

  const rider = async (token, request) => (await anyone(token, request)) ?? refuse('UNAUTHORIZED');

  async function dispatch(key, request) {
    const given = Buffer.from(typeof key === 'string' ? key : '');
    if (given.length === dispatchKey.length && timingSafeEqual(given, dispatchKey)) return null;
    await throttle(addressOf(request));
    refuse('UNAUTHORIZED');
  }

  return { anyone, rider, dispatch, addressOf };
}
