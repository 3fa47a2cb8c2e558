import fc from 'fast-check';
import { MINUTE, SECOND } from '../../../test-support/movableClock.js';

const weighted = (pairs) => fc.oneof(...pairs.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

/** What someone means to do. `dice` choose who, to which booking and on what terms, once those exist. */
const intent = fc.record({
  kind: weighted(
    Object.entries({
      ...{ search: 6, schedule: 3, bid: 16, accept: 7, cancel: 2, claim: 6, report: 18, hail: 2, pay: 7 },
      ...{ autoAccept: 5, stopAutoAccept: 2, promise: 4, withdrawPromise: 1, reroute: 3, close: 1 },
      ...{ tag: 7, answerTag: 3, giveUp: 2, sayTripIsOver: 2 },
      ...{ repeat: 2, reconnect: 2, goOffline: 1 },
    }),
  ),
  dice: fc.array(fc.nat(9999), { minLength: 8, maxLength: 8 }),
  delivery: weighted(Object.entries({ once: 4, twice: 1, answerLost: 1 })),
  server: fc.nat(1),
  delayMs: fc.nat(6),
});

/** All of a round's intents, and its move of the clock, happen at once. The moves land on and beside deadlines. */
const round = fc.record({
  intents: fc.array(intent, { minLength: 2, maxLength: 8, size: 'max' }),
  clockMoveMs: weighted([
    [0, 30],
    [1, 2],
    [SECOND, 2],
    [10 * SECOND - 1, 1],
    [10 * SECOND, 3],
    [20 * SECOND, 2],
    [30 * SECOND - 1, 2],
    [30 * SECOND, 2],
    [2 * MINUTE, 1],
    [10 * MINUTE, 1],
    [30 * MINUTE, 1],
  ]),
  clockDelayMs: fc.nat(8),
  gatewayDropsAnswers: fc.boolean(),
});

export const scenarios = fc.noBias(fc.array(round, { minLength: 20, maxLength: 40, size: 'max' }));
