import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SetupError } from '../SetupError.js';

// VACUUM INTO reads one snapshot. SQLite's page-by-page backup starts again at each write, and so may never end.
function writeSnapshot(databaseFile, target) {
  const descriptor = openSync(target, 'w', 0o600);
  let database;
  try {
    database = new Database(databaseFile, { readonly: true });
    database.prepare('VACUUM INTO ?').run(target);
    fsyncSync(descriptor);
  } finally {
    database?.close();
    closeSync(descriptor);
  }
}

/** Copies the embedded database, as it is at one instant, to a new file that appears only once it is whole. */
export function backUpDatabase({ databaseUrl, databaseFile }, file) {
  if (databaseUrl) throw new SetupError('DATABASE_URL is set, so the data is in PostgreSQL. Back it up with pg_dump.');
  if (!existsSync(databaseFile)) throw new SetupError(`There is no database at ${databaseFile}. Check DATA_DIR.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists, and is left as it is. Name a new file.`);

  const partial = `${file}.${process.pid}.partial`;
  try {
    writeSnapshot(databaseFile, partial);
    renameSync(partial, file);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new SetupError(`${databaseFile} could not be copied to ${file}: ${error.message}`);
  }
}
