// Sets a clone up, then runs Node with the given arguments.
import { node, succeeds } from './steps/runStep.js';
import { setUp } from './steps/setUp.js';

await setUp();
process.exitCode = (await succeeds(node(...process.argv.slice(2)))) ? 0 : 1;
