// The model, fault and malformed-request tests and the browser's random rides, at their full length.
import { nodeTests, testsIn } from './steps/nodeTests.js';
import { setUp } from './steps/setUp.js';

const SOAKED = /[\\/](model|faults)[\\/]|malformed|randomRides/i;

await setUp();
const files = ['server/test', 'e2e'].flatMap(testsIn).filter((file) => SOAKED.test(file));
process.exitCode = (await nodeTests(files, { env: { SOAK: '1' } })) ? 0 : 1;
