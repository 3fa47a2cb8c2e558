import { closeSync, existsSync, fsyncSync, mkdtempSync, openSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { SetupError } from '../SetupError.js';
import { lockDataFolder } from './lockDataFolder.js';
import { readDatabase } from './openDatabase.js';
import { filesOf } from './sqlite.js';

function sync(fileOrFolder) {
  const descriptor = openSync(fileOrFolder);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

function withDatabase(file, use) {
  const database = new Database(file, { readonly: true });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

/** Gives `target` the data of `source` at one instant. It appears only once it is whole, after `makeWay()`. */
function copyDatabase(source, target, makeWay) {
  const partial = `${target}.${process.pid}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    // SQLite's page-by-page backup starts again at each write, and so may never end.
    withDatabase(source, (database) => database.prepare('VACUUM INTO ?').run(partial));
    sync(partial);
    makeWay?.();
    renameSync(partial, target);
    sync(path.dirname(target));
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new SetupError(`${source} could not be copied to ${target}: ${error.message}`);
  }
}

function requireEmbedded({ databaseUrl }, tool) {
  if (databaseUrl) throw new SetupError(`DATABASE_URL is set, so the data is in PostgreSQL. Use ${tool}.`);
}

export function backUpDatabase(settings, file) {
  requireEmbedded(settings, 'pg_dump');
  const { databaseFile } = settings;
  if (!existsSync(databaseFile)) throw new SetupError(`There is no database at ${databaseFile}. Check DATA_DIR.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists, and is left as it is. Name a new file.`);
  copyDatabase(databaseFile, file);
}

async function requireSoundBackup(file) {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  try {
    const verdict = withDatabase(file, (database) => database.pragma('integrity_check(1)', { simple: true }));
    if (verdict !== 'ok') throw new Error(verdict);
    await (await readDatabase({ databaseFile: file })).close();
  } catch (error) {
    const { message } = error.cause ?? error;
    throw new SetupError(`${file} is not a backup that this release can restore, so nothing was changed: ${message}`);
  }
}

function setAside(databaseFile) {
  const stamp = new Date().toISOString().slice(0, 19).replaceAll(':', '');
  const folder = mkdtempSync(path.join(path.dirname(databaseFile), `replaced-${stamp}-`));
  // The log goes too: it holds the latest changes, and would corrupt any other database.
  for (const file of filesOf(databaseFile)) renameSync(file, path.join(folder, path.basename(file)));
  sync(folder);
  return folder;
}

/** Puts a backup in the embedded database's place. Resolves to the folder that holds what was there, or null. */
export async function restoreDatabase(settings, file) {
  requireEmbedded(settings, 'pg_restore');
  const { databaseFile } = settings;
  const unlock = lockDataFolder(databaseFile);
  try {
    await requireSoundBackup(file);
    let keptIn = null;
    copyDatabase(file, databaseFile, () => filesOf(databaseFile).length > 0 && (keptIn = setAside(databaseFile)));
    return keptIn;
  } finally {
    unlock();
  }
}
