// What the contract says of each call, done one call at a time, in memory. It shares only core's arithmetic with the
// server. A rule gives `refusals`, of which any that is true may be the answer, and the `effect(id)` if none is.
// It may also give fields that the answer `shows`.
import { SECOND } from '../../../test-support/movableClock.js';
import { BOOKING_RULES } from './bookingRules.js';
import {
  afterAccepting,
  bookingsOf,
  change,
  DECLINING_WALLET,
  hasPayment,
  isOpenRequest,
  liveOffers,
  unserved,
} from './modelState.js';
import { TRIP_RULES } from './tripRules.js';

const RULES = { ...BOOKING_RULES, ...TRIP_RULES };
const WAIT_FOR_BIDS = 10 * SECOND;
// The model does not count tries, and a refusal for too many changes nothing.
const LIMITED_CALLS = ['tag', 'sayTripIsOver'];

const isNotTheirs = (state, { userId }, bookingId) => Boolean(userId) && state.bookings[bookingId]?.userId !== userId;

function ruleFor(state, call, now) {
  if (call.bookingId && isNotTheirs(state, call, call.bookingId)) return { refusals: { NOT_FOUND: true } };
  return RULES[call.kind](state, call, now);
}

/** The state after `call` if the contract allows its `answer` (null if it was lost) at `now`; else null. */
export function afterCall(state, { call, answer }, now) {
  const id = answer?.body.id ?? null;
  const code = answer?.body.code;
  if (call.key in state.keys) {
    const first = state.keys[call.key];
    return id === first || (code === 'NOT_FOUND' && isNotTheirs(state, call, first)) ? state : null;
  }
  if (code === 'RATE_LIMITED' && LIMITED_CALLS.includes(call.kind)) return state;

  const { refusals, shows = {}, effect } = ruleFor(state, call, now);
  const isRefused = Object.values(refusals).some(Boolean);
  if (answer === null) return isRefused ? state : effect(id);
  if (answer.status >= 300) return refusals[code] ? state : null;
  if (isRefused || Object.entries(shows).some(([field, value]) => answer.body[field] !== value)) return null;
  const next = effect(id);
  return call.key ? { ...next, keys: { ...next.keys, [call.key]: id } } : next;
}

/** The offers that are within a search's limits, once it is old enough for the server to accept one. */
export function offersToAutoAccept(booking, now) {
  const { autoAccept, createdAt } = booking;
  if (!autoAccept || now < createdAt + WAIT_FOR_BIDS) return [];
  return liveOffers(booking, now).filter(
    ({ fare, etaMin }) => fare <= autoAccept.maxFare && etaMin <= autoAccept.maxEtaMin,
  );
}

// A cheaper bid that arrives at the same moment may be missed, but never one that stood when the round began.
function* autoAccepts(state, booking, now, start) {
  const fitting = offersToAutoAccept(booking, now);
  const standing = fitting.filter(({ id }) => start.bookings[booking.id]?.offers.some((old) => old.id === id));
  for (const offer of fitting) {
    if (standing.every(({ fare }) => offer.fare <= fare))
      yield afterAccepting(state, booking.id, offer, booking.autoAccept, now);
  }
}

const settle = (payment) =>
  payment.status === 'pending'
    ? { ...payment, status: payment.wallet === DECLINING_WALLET ? 'failed' : 'success' }
    : payment;

/** The states that the server may move to by itself, in a round that began at `start` and saw these `instants`. */
export function* ownMoves(state, { start, instants }) {
  for (const booking of bookingsOf(state)) {
    if (isOpenRequest(booking) && instants.at(-1) >= booking.closesAt)
      yield change(state, booking.id, unserved('no_driver'));
    if (hasPayment(booking, 'pending')) yield change(state, booking.id, { payments: booking.payments.map(settle) });
    for (const now of instants) yield* autoAccepts(state, booking, now, start);
  }
}
