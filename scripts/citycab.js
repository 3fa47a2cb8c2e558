// The citycab command, from a clone.
import { setUp } from './steps/setUp.js';
import { stopWithNpm } from './steps/stopWithNpm.js';

stopWithNpm();
await setUp();
await import('../cli/citycab.js');
