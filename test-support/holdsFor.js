import fc from 'fast-check';

/** Checks a property on the same generated cases every run. SEED=n tries others. */
export const holdsFor = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: Number(process.env.SEED ?? 1), numRuns: 1000 });
