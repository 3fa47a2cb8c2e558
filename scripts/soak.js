// The model, fault and malformed-request tests, at their full length.
import { nodeTests, testsIn } from './steps/nodeTests.js';
import { setUp } from './steps/setUp.js';

const SOAKED = /[\\/](model|faults)[\\/]|malformed/i;

await setUp({ web: false });
const files = testsIn('server/test').filter((file) => SOAKED.test(file));
process.exitCode = (await nodeTests(files, { env: { SOAK: '1' } })) ? 0 : 1;
