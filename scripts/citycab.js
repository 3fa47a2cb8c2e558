// The citycab command, from a clone.
import { setUp } from './steps/setUp.js';

await setUp();
await import('../cli/citycab.js');
