// What the import writes and the server reads.

/** Raise it when the tables, the grids or the sound keys change: an older map must then be imported again. */
export const FORMAT = 1;

export const TABLES = `
  create table places (id integer primary key, label text, aliases text, kind text, rank integer, lat real, lng real);
  create table points (cell integer, place integer, lat real, lng real, primary key (cell, place, lat, lng)) without rowid;
  create virtual table words using fts5(text, content = '', detail = none, columnsize = 0, prefix = '2 3 4 5');
`;

function grid(degrees) {
  const cellAt = ({ lat, lng }) => Math.floor((lat + 90) / degrees) * 1e6 + Math.floor((lng + 180) / degrees);
  const steps = [-1, 0, 1];
  return {
    cellAt,
    cellsAround: (point) => steps.flatMap((north) => steps.map((east) => cellAt(point) + north * 1e6 + east)),
  };
}

/** Cells of about 110 m, for naming a pin. */
export const PIN_GRID = grid(0.001);
/** Cells of about 2 km and 28 km. A place's cells are words of its text, so that a search can start nearby. */
export const SEARCH_GRIDS = [grid(0.02), grid(0.25)];
export const cellWord = (level, cell) => `z${level}z${cell}`;

/** Words run together, marked so that the prefix of a common word does not scan all that start with it. */
export const runOnWord = (sound) => `w${sound}`;

/** A sound key's consonants, which most misspellings keep. No sound key has a "q", a "w" or a "z". */
export const skeletonWord = (sound) => `q${sound[0]}${sound.slice(1).replace(/[aiuh]/g, '')}`;
