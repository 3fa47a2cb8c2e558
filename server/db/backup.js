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

function withDatabase(file, use, { readonly = true } = {}) {
  const database = new Database(file, { readonly });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

/** Gives `target` the data of `source` at one instant. It appears only once it is whole, after `prepare(copy)`. */
function copyDatabase(source, target, prepare) {
  const partial = `${target}.${process.pid}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    // SQLite's page-by-page backup starts again at each write, and so may never end.
    withDatabase(source, (database) => database.prepare('VACUUM INTO ?').run(partial));
    sync(partial);
    prepare?.(partial);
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

/** `{definition, rows}` of the table of last invoice numbers, or null if the database is from before it had one. */
function readInvoiceSeries(database) {
  const definition = database.prepare("select sql from sqlite_master where name = 'invoice_series'").pluck().get();
  return definition ? { definition, rows: database.prepare('select * from invoice_series').all() } : null;
}

/** Riders hold the invoices issued since a backup, so the restored copy numbers on from the last of them. */
function carryOnInvoiceSeries(copy, { definition, rows }) {
  // An earlier release's backup is not upgraded here, since that release may be the one to open it.
  if (!readInvoiceSeries(copy)) copy.exec(definition);
  const raise = copy.prepare(`insert into invoice_series values (:series, :last_serial)
    on conflict (series) do update set last_serial = max(last_serial, excluded.last_serial)`);
  for (const row of rows) raise.run(row);
}

/** `{series}` of the database that is to be replaced, or `{unreadable}` with why not: it may well be damaged. */
function lastInvoicesIn(databaseFile) {
  try {
    return { series: withDatabase(databaseFile, readInvoiceSeries) };
  } catch (error) {
    return { unreadable: error.message };
  }
}

/**
 * Puts a backup in the embedded database's place. Resolves to `{keptIn, unreadable}`: the folder that holds what was
 * there, if anything was, and why its last invoice numbers could not be carried on, if they were not.
 */
export async function restoreDatabase(settings, file) {
  requireEmbedded(settings, 'pg_restore');
  const { databaseFile } = settings;
  const unlock = lockDataFolder(databaseFile);
  try {
    await requireSoundBackup(file);
    const { series, unreadable } = lastInvoicesIn(databaseFile);
    let keptIn = null;
    copyDatabase(file, databaseFile, (partial) => {
      if (series) withDatabase(partial, (copy) => carryOnInvoiceSeries(copy, series), { readonly: false });
      if (filesOf(databaseFile).length > 0) keptIn = setAside(databaseFile);
    });
    return { keptIn, unreadable };
  } finally {
    unlock();
  }
}
