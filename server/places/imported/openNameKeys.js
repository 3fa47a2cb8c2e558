import { closeSync, openSync, readSync } from 'node:fs';
import Database from 'better-sqlite3';
import { END_OF_KEYS, entriesFileIn, ENTRY_BYTES, FIELDS, keysFileIn, keysFolderIn, LONGEST_KEY } from './nameKeys.js';
import { READ_ONLY_PRAGMAS } from './placesSchema.js';

const ENTRIES_AT_ONCE = 4_096;

/** Reads what writeNameKeys wrote. A `range` is `{start, size}` in the entries. */
export function openNameKeys(folder) {
  const keysFolder = keysFolderIn(folder);
  const file = openSync(entriesFileIn(keysFolder));
  const db = new Database(keysFileIn(keysFolder), { readonly: true, fileMustExist: true });
  for (const pragma of READ_ONLY_PRAGMAS) db.pragma(pragma);
  const startOf = 'select start from keys where key >= ? order by key limit 1';
  const bounds = db.prepare(`select (${startOf}), (${startOf})`).raw();
  const chunk = new Int32Array(ENTRIES_AT_ONCE * FIELDS);

  function between(from, to) {
    const [start, end] = bounds.get(from, to);
    return { start, size: end - start };
  }

  return {
    startingWith: (text) => between(text.slice(0, LONGEST_KEY), text.slice(0, LONGEST_KEY) + END_OF_KEYS),
    equalTo: (key) => between(key, `${key} `),

    /** Calls `visit(fields, length)` with each stretch of a range. The next call overwrites the fields. */
    read({ start, size }, visit) {
      for (let done = 0; done < size; done += ENTRIES_AT_ONCE) {
        const count = Math.min(ENTRIES_AT_ONCE, size - done);
        visit(chunk, readSync(file, chunk, 0, count * ENTRY_BYTES, (start + done) * ENTRY_BYTES) / 4);
      }
    },

    /** One place of every square of about 5 km that has any. */
    spread: () => db.prepare('select * from spread').all(),

    close() {
      db.close();
      closeSync(file);
    },
  };
}
