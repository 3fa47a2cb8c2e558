import { Migrator } from 'kysely';
import { SetupError } from '../SetupError.js';
import { defineQuery } from './defineQuery.js';
import * as firstRelease from './migrations/001-first-release.js';
import { relational } from './migrations/002-relational/index.js';

const REPORT_EVERY_MS = 2000;

const migrations = (report) => ({ '001-first-release': firstRelease, '002-relational': relational(report) });
const KNOWN = Object.keys(migrations());

const tooNew = () =>
  new SetupError('The database was written by a newer release of City Cab. Upgrade this server to open it.');

const listApplied = defineQuery((db) => db.selectFrom('kysely_migration').select('name'));

/** Whether a database needs no migration. One from a newer release is refused. */
export async function isUpToDate(db) {
  const applied = await listApplied(db);
  if (applied.some(({ name }) => !KNOWN.includes(name))) throw tooNew();
  return applied.length === KNOWN.length;
}

/** A table that is done in one go is not worth a line. */
function reportingTo(log) {
  let last = {};
  return ({ table, done, total }) => {
    const now = performance.now();
    if (table === last.table ? done < total && now - last.at < REPORT_EVERY_MS : done === total) return;
    last = { table, at: now };
    log.info({ table, done, total }, 'upgrading the database');
  };
}

/** Brings the database up to date in one transaction. Servers that start together take turns. */
export async function migrate(kysely, log) {
  const getMigrations = () => migrations(reportingTo(log));
  const { error } = await new Migrator({ db: kysely, provider: { getMigrations } }).migrateToLatest();
  if (error?.message.startsWith('corrupted migrations')) throw tooNew();
  if (error) throw error;
}
