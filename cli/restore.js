import { restoreDatabase } from '../server/db/backup.js';
import { readSettings } from '../server/settings.js';
import { ensureDataDir } from './dataDir.js';

export async function run(file) {
  const settings = readSettings(process.env, { serving: false });
  if (!settings.databaseUrl) ensureDataDir(settings.dataDir);
  const keptIn = await restoreDatabase(settings, file);
  console.log(`Restored ${file} to ${settings.databaseFile}`);
  if (keptIn) console.log(`The database that was there is kept in ${keptIn}`);
}
