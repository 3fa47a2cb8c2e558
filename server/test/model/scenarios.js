import fc from 'fast-check';
import { MINUTE, SECOND } from '../../../test-support/movableClock.js';

const weighted = (pairs) => fc.oneof(...pairs.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

/** What someone means to do. `dice` choose who, to which booking and on what terms, once those exist. */
const intent = fc.record({
  kind: weighted(
    Object.entries({
      ...{ search: 5, schedule: 2, bid: 14, accept: 8, cancel: 2, claim: 4, report: 14, hail: 1, pay: 6 },
      ...{ repeat: 2, reconnect: 2, goOffline: 1 },
    }),
  ),
  dice: fc.array(fc.nat(9999), { minLength: 7, maxLength: 7 }),
  delivery: weighted(Object.entries({ once: 4, twice: 1, answerLost: 1 })),
  server: fc.nat(1),
  delayMs: fc.nat(6),
});

/** All of a round's intents, and its move of the clock, happen at once. The moves land on and beside deadlines. */
const round = fc.record({
  intents: fc.array(intent, { minLength: 2, maxLength: 7, size: 'max' }),
  clockMoveMs: weighted([
    [0, 30],
    [1, 2],
    [SECOND, 2],
    [20 * SECOND, 2],
    [30 * SECOND - 1, 2],
    [30 * SECOND, 2],
    [2 * MINUTE, 1],
    [30 * MINUTE, 1],
  ]),
  clockDelayMs: fc.nat(8),
  gatewayDropsAnswers: fc.boolean(),
});

export const scenarios = fc.noBias(fc.array(round, { minLength: 20, maxLength: 40, size: 'max' }));
