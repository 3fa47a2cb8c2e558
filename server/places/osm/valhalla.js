import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const VALHALLA_PACKAGE = '@valhallajs/valhallajs';

const require = createRequire(import.meta.url);

/** The routing engine and the path of its command, or null if this optional package is not installed. */
export function findValhalla() {
  let entry;
  try {
    entry = require.resolve(VALHALLA_PACKAGE);
  } catch (error) {
    if (error.code === 'MODULE_NOT_FOUND') return null;
    throw error;
  }
  const folder = dirname(entry);
  return { ...require(entry), command: join(folder, require(join(folder, 'package.json')).bin.valhalla) };
}
