import Database from 'better-sqlite3';
import { SetupError } from '../../SetupError.js';
import { nearestOf } from '../nearness.js';
import { placeRecord } from '../placeRecord.js';
import { COMMON_WORDS } from '../search/vocabulary.js';
import { FILLER_WEIGHT, isNumber, soundOf } from '../search/words.js';
import { cellWord, FORMAT, PIN_GRID, runOnWord, SEARCH_GRIDS, skeletonWord } from './placesSchema.js';

const CANDIDATES_PER_RING = 20;
const MOST_WORDS = 6;
const SHORTEST_RUN_ON_PREFIX = 8;
/** The match quality, in percent, from which a word is taken to name a locality and not a shop. */
const SURELY_AN_AREA = 85;
const SPOT_REACH_M = 30;
const STREET_REACH_M = 80;
const COMMON_SOUNDS = new Set(COMMON_WORDS.map(soundOf));

const anyOf = (parts) => `(${parts.join(' OR ')})`;
const allOf = (parts) => `(${parts.join(' AND ')})`;
// A whole common word is not searched as a prefix, which would merge the lists of a large share of all places.
const isWhole = (sound) => sound.length === 1 || isNumber(sound) || (sound.length > 4 && COMMON_SOUNDS.has(sound));
const prefix = (sound) => (isWhole(sound) ? `"${sound}"` : `"${sound}"*`);
const spacedAnyhow = (sound) => [
  prefix(sound),
  `"${runOnWord(sound)}"${sound.length >= SHORTEST_RUN_ON_PREFIX ? '*' : ''}`,
];
const asTyped = ({ sound, readings }) =>
  anyOf([...spacedAnyhow(sound), ...readings.flatMap((reading) => [`"${reading}"`, `"${runOnWord(reading)}"`])]);
const misspelt = (term) =>
  term.sound.length < 4 || isNumber(term.sound)
    ? asTyped(term)
    : anyOf([prefix(term.sound.slice(0, 4)), `"${skeletonWord(term.sound)}"`]);

/** FTS5 expressions for a query, from the strictest to the most forgiving. Sound keys need no escaping. */
function expressionsFor({ terms }, areas) {
  const typed = terms.filter((term) => term.weight > FILLER_WEIGHT).slice(0, MOST_WORDS);
  const namesArea = (term) => areas.some(({ qualities }) => qualities[terms.indexOf(term)] >= SURELY_AN_AREA);
  // In "mysore cafe matunga" only the last area is an address; in "matunga starbucks" the first is.
  const beforeAddress = typed.slice(0, typed.findLastIndex((term) => !namesArea(term)) + 1);
  const ofName = typed.filter((term) => !namesArea(term));
  const telling = ofName.filter((term) => term.weight === 1 || isNumber(term.sound));
  const runTogether = spacedAnyhow(terms.map((term) => term.sound).join(''));
  const expressions = [
    anyOf([...runTogether, ...(typed.length > 0 ? [allOf(typed.map(asTyped))] : [])]),
    ...[beforeAddress.map(asTyped), ofName.map(asTyped), telling.map(asTyped), telling.map(misspelt)]
      .filter((parts) => parts.length > 0)
      .map(allOf),
  ];
  return [...new Set(expressions)];
}

const recordOf = (row) => placeRecord({ ...row, aliases: JSON.parse(row.aliases) });

function openDatabase(file) {
  let db;
  try {
    db = new Database(file, { readonly: true, fileMustExist: true });
    if (db.pragma('user_version', { simple: true }) === FORMAT) return db;
    throw new Error('another version wrote it');
  } catch (cause) {
    db?.close();
    throw new SetupError(`The map ${file} cannot be used (${cause.message}). Run citycab import-map again.`, { cause });
  }
}

/** The places of an imported map. They stay on disk, so their number affects neither start nor memory. */
export function openImportedPlaces(file) {
  const db = openDatabase(file);
  const matching = db.prepare(`
    select * from places where id in (select rowid from words where words match ? order by rowid limit ${CANDIDATES_PER_RING})
  `);
  const pointsIn = db.prepare(`
    select label, aliases, kind, rank, points.lat, points.lng from points join places on places.id = points.place
    where cell in (select value from json_each(?))
  `);

  return {
    /** A few dozen places that may match, for the search to rank: the most prominent in each ring around the rider. */
    candidatesFor(query, { near, areas }) {
      const ringsAround = (point) =>
        SEARCH_GRIDS.map(
          (grid, level) => ` AND ${anyOf(grid.cellsAround(point).map((cell) => cellWord(level, cell)))}`,
        );
      const namedRings = areas.slice(0, 2).map(({ place }) => ringsAround(place)[place.kind === 'town' ? 1 : 0]);
      const rings = new Set([...namedRings, ...(near ? ringsAround(near) : []), '']);
      const rows = new Map();
      for (const expression of expressionsFor(query, areas)) {
        if (matching.get(expression) === undefined) continue;
        for (const ring of rings) for (const row of matching.all(expression + ring)) rows.set(row.id, row);
        // A name that has the area's word in it does not rule out a better one that merely lies there.
        if (areas.length === 0 || rows.size > CANDIDATES_PER_RING) break;
      }
      return [...rows.values()].map(recordOf);
    },

    /** The spot that a pin is at, or else its street; undefined if neither is close. */
    at(point) {
      const rows = pointsIn.all(JSON.stringify(PIN_GRID.cellsAround(point)));
      const row =
        nearestOf(rows, point, ({ kind }) => (kind === 'street' ? -1 : SPOT_REACH_M)) ??
        nearestOf(rows, point, () => STREET_REACH_M);
      return row && recordOf(row);
    },

    close: () => db.close(),
  };
}
