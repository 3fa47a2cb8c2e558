import { Migrator } from 'kysely';
import { SetupError } from '../SetupError.js';
import * as firstRelease from './migrations/001-first-release.js';

const MIGRATIONS = { '001-first-release': firstRelease };

/** Brings the database up to date in one transaction. Servers that start together take turns. */
export async function migrate(kysely) {
  const { error } = await new Migrator({ db: kysely, provider: { getMigrations: () => MIGRATIONS } }).migrateToLatest();
  if (error?.message.startsWith('corrupted migrations')) {
    throw new SetupError('The database was written by a newer release of City Cab. Upgrade this server to open it.');
  }
  if (error) throw error;
}
