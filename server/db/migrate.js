import { Migrator } from 'kysely';
import { SetupError } from '../SetupError.js';
import * as firstRelease from './migrations/001-first-release.js';
import { relational } from './migrations/002-relational/index.js';

const REPORT_EVERY_MS = 2000;

function reportingTo(log) {
  let reportedAt = performance.now();
  return (progress) => {
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    log.info(progress, 'upgrading the database');
  };
}

/** Brings the database up to date in one transaction. Servers that start together take turns. */
export async function migrate(kysely, log) {
  const getMigrations = () => ({ '001-first-release': firstRelease, '002-relational': relational(reportingTo(log)) });
  const { error } = await new Migrator({ db: kysely, provider: { getMigrations } }).migrateToLatest();
  if (error?.message.startsWith('corrupted migrations')) {
    throw new SetupError('The database was written by a newer release of City Cab. Upgrade this server to open it.');
  }
  if (error) throw error;
}
