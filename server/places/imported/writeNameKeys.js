import { closeSync, existsSync, fsyncSync, mkdtempSync, openSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { grid } from '../nearness.js';
import { placesFileIn } from '../osm/mapFolder.js';
import { FILLER_WEIGHT, soundOf, weightOf, wordsOf } from '../search/words.js';
import {
  END_OF_KEYS,
  entriesFileIn,
  FIELDS,
  keysFileIn,
  keysFolderIn,
  LONGEST_KEY,
  marksOf,
  skeletonOf,
  traitsOf,
  UNITS_PER_DEGREE,
} from './nameKeys.js';

const ENTRIES_AT_ONCE = 8_192;
const SPREAD_GRID = grid(0.05);

/** As in a NameIndex, each word starts a key that runs to the name's end. A telling word has its skeleton too. */
function entriesOf({ id, label, aliases, rank, lat, lng }) {
  const names = [label, ...JSON.parse(aliases)].map(wordsOf);
  const soundsOfNames = names.map((words) => words.map(soundOf));
  const point = [lat, lng].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
  const marks = marksOf(soundsOfNames.flat());
  const entries = new Map();
  soundsOfNames.forEach((sounds, name) => {
    const nameLength = sounds.join('').length;
    sounds.forEach((sound, at) => {
      const weight = weightOf(names[name][at]);
      const keys = [
        (at === 0 || weight > FILLER_WEIGHT) && sounds.slice(at).join('').slice(0, LONGEST_KEY),
        weight === 1 && sound.length > 3 && skeletonOf(sound),
      ];
      const fields = [id, ...point, traitsOf({ rank, startsName: at === 0, nameLength }), ...marks];
      for (const key of keys) if (key && !entries.has(key)) entries.set(key, fields);
    });
  });
  return entries;
}

/** SQLite does the sorting, on disk, so that memory stays flat. */
function collect(places, keys) {
  const addEntry = keys.prepare('insert into entries values (?, ?, ?, ?, ?, ?, ?)');
  const addSample = keys.prepare('insert into spread values (?, ?)');
  const sampled = new Set();
  for (const place of places.prepare('select * from places').iterate()) {
    for (const [key, fields] of entriesOf(place)) addEntry.run(key, fields);
    const cell = SPREAD_GRID.cellAt(place);
    if (!sampled.has(cell)) addSample.run(place.lat, place.lng);
    sampled.add(cell);
  }
}

function writeSorted(keys, file) {
  const addKey = keys.prepare('insert into keys values (?, ?)');
  const chunk = new Int32Array(ENTRIES_AT_ONCE * FIELDS);
  let count = 0;
  let lastKey;
  for (const [key, ...fields] of keys.prepare('select * from entries order by key').raw().iterate()) {
    if (key !== lastKey) addKey.run(key, count);
    lastKey = key;
    chunk.set(fields, (count % ENTRIES_AT_ONCE) * FIELDS);
    if (++count % ENTRIES_AT_ONCE === 0) writeFileSync(file, chunk);
  }
  writeFileSync(file, chunk.subarray(0, (count % ENTRIES_AT_ONCE) * FIELDS));
  addKey.run(END_OF_KEYS, count);
  fsyncSync(file);
}

function writeDraft(folder, draft) {
  const places = new Database(placesFileIn(folder), { readonly: true });
  const keys = new Database(keysFileIn(draft));
  const file = openSync(entriesFileIn(draft), 'w');
  try {
    // Allows writing one table while reading another.
    keys.unsafeMode().exec(`
      create table keys (key text primary key, start integer) without rowid;
      create table spread (lat real, lng real);
      create temp table entries (key text, id, lat, lng, traits, low_marks, high_marks);
    `);
    keys.transaction(() => {
      collect(places, keys);
      writeSorted(keys, file);
    })();
  } finally {
    closeSync(file);
    keys.close();
    places.close();
  }
}

/** Indexes the names of the places in an import's folder. The index appears whole, or not at all. */
export function writeNameKeys(folder) {
  const draft = mkdtempSync(`${keysFolderIn(folder)}-draft-`);
  try {
    writeDraft(folder, draft);
    // Another server on the same folder may have been quicker.
    if (!existsSync(keysFolderIn(folder))) renameSync(draft, keysFolderIn(folder));
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}
