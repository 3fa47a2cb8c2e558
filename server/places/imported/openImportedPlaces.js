import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SetupError } from '../../SetupError.js';
import { nearestOf } from '../nearness.js';
import { placesFileIn } from '../osm/mapFolder.js';
import { placeRecord } from '../placeRecord.js';
import { likeliestPlaces } from './likeliestPlaces.js';
import { keysFolderIn } from './nameKeys.js';
import { openNameKeys } from './openNameKeys.js';
import { FORMAT, PIN_GRID, READ_ONLY_PRAGMAS } from './placesSchema.js';
import { writeNameKeys } from './writeNameKeys.js';

const SPOT_REACH_M = 30;
const STREET_REACH_M = 80;

const recordOf = ([, label, aliases, kind, rank, lat, lng, address]) =>
  placeRecord({ label, aliases: JSON.parse(aliases), kind, rank, lat, lng, address });

function openFiles(folder, { command, log }) {
  let db;
  try {
    db = new Database(placesFileIn(folder), { readonly: true, fileMustExist: true });
    if (db.pragma('user_version', { simple: true }) !== FORMAT) throw new Error('another version wrote it');
    for (const pragma of READ_ONLY_PRAGMAS) db.pragma(pragma);
    if (!existsSync(keysFolderIn(folder))) {
      log.warn(`Indexing the places in ${folder} for this release. It is done once, and may take a minute.`);
      writeNameKeys(folder);
    }
    return { db, keys: openNameKeys(folder) };
  } catch (cause) {
    db?.close();
    throw new SetupError(`${folder} cannot be used (${cause.message}). Run citycab ${command} again.`, { cause });
  }
}

/** The places that `command` imported. They stay on disk, so their number affects neither start nor memory. */
export function openImportedPlaces(folder, { command, log }) {
  const { db, keys } = openFiles(folder, { command, log });
  const placesOf = db.prepare('select places.* from json_each(?) ids cross join places on places.id = ids.value').raw();
  const pointsIn = db.prepare(`
    select label, kind, rank, points.lat, points.lng from points join places on places.id = points.place
    where cell in (select value from json_each(?))
  `);

  return {
    /** The few places that may match, for the search to rank. */
    candidatesFor(query, surroundings) {
      const ids = likeliestPlaces(keys, query, surroundings);
      return ids.length > 0 ? placesOf.all(JSON.stringify(ids)).map(recordOf) : [];
    },

    /** The spot that a pin is at, or else its street; undefined if neither is close. */
    at(point) {
      const rows = pointsIn.all(JSON.stringify(PIN_GRID.cellsAround(point)));
      const row =
        nearestOf(rows, point, ({ kind }) => (kind === 'street' ? -1 : SPOT_REACH_M)) ??
        nearestOf(rows, point, () => STREET_REACH_M);
      return row && placeRecord(row);
    },

    spread: keys.spread,

    close() {
      keys.close();
      db.close();
    },
  };
}
