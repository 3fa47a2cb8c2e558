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

/** A table that is done in one go is not worth a line, and nor is a quick statement. */
function reportingTo(log) {
  let last = { at: performance.now() };
  const isDue = () => performance.now() - last.at >= REPORT_EVERY_MS;
  function say(progress) {
    last = { table: progress.table, at: performance.now() };
    log.info(progress, 'upgrading the database');
  }
  return {
    rows({ table, done, total }) {
      if (table === last.table ? done === total || isDue() : done < total) say({ table, done, total });
    },
    statement(text) {
      if (isDue()) say({ finished: text.split(/ (?:on|set) |\(/)[0] });
    },
  };
}

/** Brings the database up to date in one transaction. Servers that start together take turns. */
export async function migrate(kysely, log) {
  const getMigrations = () => migrations(reportingTo(log));
  const { error } = await new Migrator({ db: kysely, provider: { getMigrations } }).migrateToLatest();
  if (error?.message.startsWith('corrupted migrations')) throw tooNew();
  if (error) throw error;
}
