import { buildWeb } from './steps/builds.js';
import { finish } from './steps/runStep.js';

await finish(buildWeb());
