import { join } from 'node:path';
import { node, ROOT } from './runStep.js';

/** The command and options, to spread into `runStep` or `succeeds`, that run Expo's CLI without its online services. */
export const expo = (words, env) => [
  node(join(ROOT, 'node_modules/expo/bin/cli'), ...words),
  { cwd: join(ROOT, 'app'), env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } },
];
