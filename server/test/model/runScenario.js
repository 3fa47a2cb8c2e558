import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { MINUTE } from '../../../test-support/movableClock.js';
import { LOCAL_TRIP, PLACES } from '../../../test-support/samples.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { createPhone } from './createPhone.js';
import { explainRound } from './explainRound.js';
import { checkHistory, checkInvariants } from './invariants.js';
import { bookingsOf, DECLINING_WALLET, EMPTY } from './modelState.js';
import { planCall } from './planCall.js';

// So few that they are always in one another's way.
const RIDERS = 4;
const FLEET = [...CAR_CLASSES, 'sedan'];

const LOSE_ANSWER = 'x-lose-answer';
// Without their answers the model could not tell which trip these took or left, so they are only ever doubled.
const NEVER_LOST = ['hail', 'tag', 'giveUp'];
const QUIET_ROUND = { intents: [], clockMoveMs: MINUTE, clockDelayMs: 0, gatewayDropsAnswers: false };

/** For `prepare`: the server does all that a marked request asks, and then the connection dies. */
export function loseMarkedAnswers(app) {
  app.addHook('onSend', async ({ headers, raw }) => {
    if (headers[LOSE_ANSWER]) raw.socket.destroy();
  });
}

async function newRider(server) {
  const rider = await server.signIn();
  const link = (provider) => rider.post('/wallets', { provider });
  return { ...rider, wallets: [await link('Play Wallet'), await link(DECLINING_WALLET)] };
}

async function newWorld(servers) {
  const [{ clock, gateways, dispatch }] = servers;
  const riders = await Promise.all(Array.from({ length: RIDERS }, () => newRider(servers[0])));
  const drops = [LOCAL_TRIP.drop, PLACES.andheri, PLACES.colaba];
  const quotes = await Promise.all(drops.map((drop) => riders[0].post('/quotes', { ...LOCAL_TRIP, drop })));
  return {
    ...{ servers, clock, riders, gateway: gateways.payment },
    drivers: await Promise.all(FLEET.map((carClass) => dispatch.addDriver({ carClass }))),
    fares: Object.fromEntries(quotes[0].fares.map((fare) => [fare.carClass, fare])),
    routes: quotes.map(({ distanceM, durationS }, index) => ({ drop: drops[index], distanceM, durationS })),
    ...{
      state: EMPTY,
      round: 0,
      offers: [],
      roundOfOffer: new Map(),
      roundOfReroute: new Map(),
      riderCalls: [],
      tappedIds: new Set(),
    },
  };
}

const serverAt = ({ servers }, index) => servers[index % servers.length];

/** Sends a call as its intent says, and adds each copy's `{call, answer}` to `exchanges`. */
async function deliver(world, call, { delivery, server }, exchanges) {
  const rider = world.riders.find(({ user }) => user.id === call.userId);
  function send(index, headers) {
    const caller = rider ? serverAt(world, index).riderFor(rider) : serverAt(world, index).dispatch;
    return caller.request(call.verb, call.path, { body: call.body, key: call.key, headers });
  }
  const ask = async (index) => exchanges.push({ call, answer: await send(index) });

  if (delivery === 'once') return ask(server);
  if (delivery === 'twice' || NEVER_LOST.includes(call.kind)) return Promise.all([ask(server), ask(server + 1)]);
  await assert.rejects(send(server, { [LOSE_ANSWER]: 'yes' }), TypeError);
  // Under a key the two copies are one call, and the second one's answer speaks for both.
  if (!call.key) exchanges.push({ call, answer: null });
  return ask(server + 1);
}

/** The scenario's bookings with their details, read again until none changed meanwhile. */
function readBookings(world, atMost) {
  const { dispatch } = serverAt(world, world.round);
  const ids = [...world.riders.map(({ user }) => user.id), ...world.drivers.map(({ id }) => id)];
  const isOurs = ({ userId, driverId }) => ids.includes(userId) || ids.includes(driverId);
  const list = async () => (await dispatch.get('/dispatch/bookings', { limit: atMost + 1 })).filter(isOurs);
  const wallets = world.riders.flatMap((rider) => rider.wallets);
  const walletOf = ({ walletId }) => wallets.find(({ id }) => id === walletId)?.provider ?? null;
  // Only its rider is shown a search's auto-accept.
  const readerOf = ({ status, userId }) =>
    status === 'searching' ? [world.riders.find(({ user }) => user.id === userId), ''] : [dispatch, '/dispatch'];
  async function withDetails(booking) {
    const [reader, prefix] = readerOf(booking);
    const hasDetails = ['searching', 'completed'].includes(booking.status);
    const {
      offers = [],
      payments = [],
      autoAccept: auto,
    } = hasDetails ? await reader.get(`${prefix}/bookings/${booking.id}`) : {};
    const autoAccept = auto
      ? { ...auto, promo: { code: auto.choices.promoCode }, wallet: walletOf(auto.choices) }
      : null;
    return { ...booking, offers, payments, autoAccept, wallet: walletOf(booking) };
  }
  return waitFor(async () => {
    const before = await list();
    const bookings = await Promise.all(before.map(withDetails));
    return isDeepStrictEqual(before, await list()) && bookings;
  }, 'the bookings to stand still');
}

function remember(world, exchanges, count) {
  for (const { call, answer } of exchanges) {
    count('calls');
    if (call.key && (call.kind !== 'reroute' || answer.status < 300)) world.riderCalls.push(call);
    if (!answer) continue;
    assert.ok(answer.status < 500, `${call.path} answered ${answer.status}`);
    count(`${call.kind} ${answer.body.code ?? 'done'}`);
    if (call.kind === 'accept' && answer.status < 300) world.tappedIds.add(call.bookingId);
    if (call.kind === 'bid' && answer.status < 300) {
      world.offers.push(answer.body);
      world.roundOfOffer.set(answer.body.id, world.round);
    }
  }
}

async function playRound(world, phones, { intents, clockMoveMs, clockDelayMs, gatewayDropsAnswers }, count) {
  const { clock, servers, gateway } = world;
  const instants = [...new Set([clock.now(), clock.now() + clockMoveMs])];
  const exchanges = [];
  world.round++;
  count('rounds');
  gateway.fault = gatewayDropsAnswers ? 'drop' : undefined;

  function actOn(intent) {
    const phone = phones[intent.dice[0] % phones.length];
    if (intent.kind === 'goOffline') return phone.goOffline;
    if (intent.kind === 'reconnect') return () => phone.reconnect(serverAt(world, intent.server));
    const call = planCall(world, intent);
    return () => call && deliver(world, call, intent, exchanges);
  }
  await Promise.all([
    ...intents.map((intent) => pause(intent.delayMs).then(actOn(intent))),
    pause(clockDelayMs).then(() => servers[0].advance(clockMoveMs)),
  ]);
  await Promise.all(servers.map((server) => server.sweep()));

  remember(world, exchanges, count);
  const bookings = await readBookings(world, bookingsOf(world.state).length + 2 * intents.length);
  checkInvariants(world, bookings);
  world.state = explainRound(world.state, { exchanges, instants, bookings });
  return bookings;
}

/** Plays `rounds` with new riders and drivers on servers that share a clock. `count(name)` is told what happened. */
export async function runScenario(servers, rounds, { count, checksPhones }) {
  servers[0].gateways.payment.fault = undefined;
  const world = await newWorld(servers);
  count('scenarios');
  const phones = world.riders.map((rider) => createPhone(world, rider));
  const reconnectAll = () => Promise.all(phones.map((phone, index) => phone.reconnect(serverAt(world, index))));
  const desk = await servers[0].dispatch.connect();

  async function play(round) {
    const bookings = await playRound(world, phones, round, count);
    if (checksPhones) await Promise.all(phones.map((phone) => phone.assertShows(bookings)));
    return bookings;
  }

  try {
    await reconnectAll();
    for (const round of rounds) await play(round);

    await reconnectAll();
    const bookings = await waitFor(async () => {
      const found = await play(QUIET_ROUND);
      return found.every(({ paymentStatus }) => paymentStatus !== 'pending') && found;
    }, 'every payment to settle');
    for (const booking of bookings) {
      await checkHistory(desk, booking);
      count(booking.status);
      if (booking.leftAt) count('left');
      if (booking.offerId && !world.tappedIds.has(booking.id)) count('auto-accepted');
      if (booking.source !== 'app' && booking.paymentStatus === 'paid') count('paid tag');
      if (booking.paymentStatus === 'paid') for (const kind of [booking.mode, booking.carClass]) count(`paid ${kind}`);
      if (booking.payments.some(({ status }) => status === 'failed')) count('declined');
    }
  } finally {
    desk.close();
    await Promise.all(phones.map((phone) => phone.goOffline()));
  }
}
