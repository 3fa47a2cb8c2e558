import { grid } from '../nearness.js';

// The database that an import writes and the server reads.

/** Raise it when the tables or the grid change: an older import must then be made again. */
export const FORMAT = 1;

// A map of release 0.1.0 has no `address`.
export const TABLES = `
  create table places (
    id integer primary key, label text, aliases text, kind text, rank integer, lat real, lng real, address text
  );
  create table points (cell integer, place integer, lat real, lng real, primary key (cell, place, lat, lng)) without rowid;
`;

/** Nothing writes to an import again, so its lock is taken once, and its pages are read where the system keeps them. */
export const READ_ONLY_PRAGMAS = ['locking_mode = exclusive', `mmap_size = ${2 ** 30}`];

/** Cells of about 110 m, for naming a pin. */
export const PIN_GRID = grid(0.001);
