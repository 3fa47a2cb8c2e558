import fc from 'fast-check';
import { FAULTS } from './faultyNetwork.js';

const STEPS = 60;

// A step is numbers, which come to a move only on the screen that it meets.
const roll = fc.nat(9999).map((number) => number / 10_000);
const step = fc.record({
  what: roll,
  which: roll,
  how: roll,
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  rest: roll,
});

export const rides = fc.record({
  plansAhead: roll.map((number) => number < 0.3),
  steps: fc.array(step, { minLength: STEPS, maxLength: STEPS }),
});
