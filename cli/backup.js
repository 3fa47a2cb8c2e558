import { backUpDatabase } from '../server/db/backup.js';
import { readSettings } from '../server/settings.js';

export function run(file) {
  const settings = readSettings(process.env, { serving: false });
  backUpDatabase(settings, file);
  console.log(`Copied ${settings.databaseFile} to ${file}`);
}
