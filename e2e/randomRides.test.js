import fc from 'fast-check';
import { rides } from './random/rides.js';
import { takeRandomRide } from './random/takeRandomRide.js';
import { browserTest } from './support/browserTest.js';

const SOAKED_RIDES = 40;

const anySeed = () => Math.floor(Math.random() * 2 ** 31);
const usualSeeds = () => (process.env.SOAK ? Array.from({ length: SOAKED_RIDES }, anySeed) : [4, 7, 12]);
const seeds = process.env.RIDE_SEEDS?.split(',').map(Number) ?? usualSeeds();

for (const seed of seeds) {
  browserTest(`a random ride misleads nobody and ends on Tracking (RIDE_SEEDS=${seed})`, async (tools) => {
    const property = fc.asyncProperty(rides, async (ride) => {
      const { moves, bookings } = await takeRandomRide(tools, ride);
      tools.t.diagnostic(`${moves.length} moves; bookings: ${bookings.map(({ status }) => status).join(', ')}`);
    });
    // A ride takes real time, which differs from run to run, so a failure is told as it went and is not shrunk.
    const { failed, errorInstance } = await fc.check(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
    });
    if (failed) throw errorInstance;
  });
}
