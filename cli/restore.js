import { restoreDatabase } from '../server/db/backup.js';
import { readSettings } from '../server/settings.js';
import { ensureDataDir } from './ensureDataDir.js';

export async function run(file) {
  const settings = readSettings(process.env, { serving: false });
  if (!settings.databaseUrl) ensureDataDir(settings.dataDir);
  const { keptIn, unreadable } = await restoreDatabase(settings, file);
  console.log(`Restored ${file} to ${settings.databaseFile}`);
  if (keptIn) console.log(`The database that was there is kept in ${keptIn}`);
  if (unreadable) {
    console.log(
      `The last invoice numbers could not be read from ${settings.databaseFile} (${unreadable}). ` +
        'If any were issued since the backup, raise last_serial in the table invoice_series before you start.',
    );
  }
}
