import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { SetupError } from '../server/SetupError.js';

const WEB_BUILD = resolve(import.meta.dirname, '../build/web');

const holdsApp = (folder) => existsSync(join(folder, 'index.html'));

/** The folder of the web app, or undefined if it has not been built. */
export function findWebRoot({ WEB_ROOT }) {
  if (!WEB_ROOT) return holdsApp(WEB_BUILD) ? WEB_BUILD : undefined;
  if (!holdsApp(WEB_ROOT)) throw new SetupError(`WEB_ROOT ${WEB_ROOT} holds no index.html.`);
  return resolve(WEB_ROOT);
}
