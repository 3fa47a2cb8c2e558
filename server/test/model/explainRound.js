import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';
import { bookingsOf, isUnderWay, liveOffers } from './modelState.js';
import { afterCall, offersToAutoAccept, ownMoves } from './referenceModel.js';

const byId = (list, outline) => Object.fromEntries(list.map((item) => [item.id, outline(item)]));

const COMPARED = [
  ...['userId', 'status', 'driverId', 'reservedId', 'carClass', 'quotedFare', 'amountDue', 'distanceM'],
  ...['closesAt', 'heardAt', 'taggedBy', 'tagConfirmed', 'hasLeft'],
];

const choicesOf = ({ promo, wallet }) => ({ promoCode: promo?.code ?? null, wallet });

const outline = ({ offers, payments, autoAccept, ...booking }) => ({
  ...(isUnderWay(booking) && choicesOf(booking)),
  autoAccept: autoAccept && { ...choicesOf(autoAccept), limits: [autoAccept.maxFare, autoAccept.maxEtaMin] },
  ...Object.fromEntries(COMPARED.map((field) => [field, booking[field]])),
  offers: byId(offers, ({ driverId, carClass, fare, expiresAt }) => ({ driverId, carClass, fare, expiresAt })),
  payments: payments.map(({ method, amount, status }) => ({ method, amount, status })),
});

const outlineOfModel = (state, now) =>
  byId(bookingsOf(state), (booking) =>
    outline({
      ...booking,
      distanceM: booking.route.distanceM,
      heardAt: booking.driverId && booking.heardAt,
      offers: liveOffers(booking, now),
    }),
  );

const outlineOfServer = (bookings) =>
  byId(bookings, (booking) =>
    outline({
      ...booking,
      reservedId: booking.reservedDriver?.id ?? null,
      heardAt: booking.driverId && Date.parse(booking.startedAt ?? booking.assignedAt),
      hasLeft: booking.leftAt !== null,
      closesAt: Date.parse(booking.searchExpiresAt ?? booking.scheduledAt) || null,
      offers: booking.offers.map((offer) => ({ ...offer, expiresAt: Date.parse(offer.expiresAt) })),
    }),
  );

/**
 * Finds an order of a round's `exchanges` in which the model gives every answer that the server gave, and ends with
 * the server's `bookings`. Each call may have seen any of `instants`. Gives the model's state after the round.
 */
export function explainRound(start, { exchanges, instants, bookings }) {
  const end = instants.at(-1);
  const wanted = outlineOfServer(bookings);
  const deadEnds = new Set();

  const isAtRest = (state) => bookingsOf(state).every((booking) => offersToAutoAccept(booking, end).length === 0);

  function search(state, remaining) {
    if (remaining.length === 0 && isAtRest(state) && isDeepStrictEqual(outlineOfModel(state, end), wanted))
      return state;
    const place = JSON.stringify([remaining, state]);
    if (deadEnds.has(place)) return null;
    deadEnds.add(place);

    const steps = remaining.flatMap((index) =>
      instants.map((now) => ({
        isRefusal: exchanges[index].answer?.status >= 300,
        next: afterCall(state, exchanges[index], now),
        rest: remaining.filter((other) => other !== index),
      })),
    );
    const allowed = steps.filter(({ next }) => next);
    // A refusal changes nothing, so there is no gain in trying it any later.
    const refusal = allowed.find(({ isRefusal }) => isRefusal);
    const choices = refusal
      ? [refusal]
      : [...allowed, ...[...ownMoves(state, { start, instants })].map((next) => ({ next }))];
    for (const { next, rest = remaining } of choices) {
      const found = search(next, rest);
      if (found) return found;
    }
    return null;
  }

  const explained = search(start, [...exchanges.keys()]);
  if (explained) return explained;

  const before = outlineOfModel(start, instants[0]);
  const calls = exchanges.map(({ call: { verb, path, body, key }, answer }) => ({
    ...{ verb, path, body, key },
    answer: answer ? (answer.body.code ?? answer.body.id) : 'lost',
  }));
  const changed = Object.entries(wanted).filter(([id, booking]) => !isDeepStrictEqual(booking, before[id]));
  const report = { instants, before, calls, changed: Object.fromEntries(changed) };
  assert.fail(`No order of these calls explains the server's answers and state:\n${inspect(report, { depth: 5 })}`);
}
