import { accessSync, constants, mkdirSync } from 'node:fs';
import { SetupError } from '../server/SetupError.js';

/** Makes the data folder, private to this user since it will hold riders' trips, or says why it cannot be used. */
export function ensureDataDir(dataDir) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new SetupError(`DATA_DIR ${dataDir} is not a folder that this user can write to (${error.code}).`);
  }
}
