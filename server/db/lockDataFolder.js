import Database from 'better-sqlite3';
import { SetupError } from '../SetupError.js';

/**
 * Claims the embedded database for this process, and gives a function that lets it go. The lock is SQLite's on an
 * empty file beside it: the system releases that when a process dies, so none is ever left stale.
 */
export function lockDataFolder(databaseFile) {
  const lock = new Database(databaseFile.replace(/\.sqlite$/, '.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(
      `A running server is using ${databaseFile}. Stop it first. The embedded database is for one server at a time.`,
    );
  }
  return () => lock.close();
}
