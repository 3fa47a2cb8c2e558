import Database from 'better-sqlite3';
import { metresBetween } from '../../../core/geo.js';
import { legsOf } from '../distanceModel.js';
import { placesFileIn } from '../osm/mapFolder.js';
import { keyOf } from '../search/words.js';
import { FORMAT, PIN_GRID, TABLES } from './placesSchema.js';
import { writeNameKeys } from './writeNameKeys.js';

const STREET_STEP_M = 25;
// A street is drawn as many ways, and a station as a point and a building: each is one place within this distance.
const SAME_STREET_M = 1_500;
const SAME_SPOT_M = 200;
const REPORT_EVERY = 50_000;

const rounded = ({ lat, lng }) => ({ lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) });
const between = (a, b, share) => ({ lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share });
const meanOf = (points) => points.reduce((mean, point, at) => between(mean, point, 1 / (at + 1)));

/** Points every few house fronts along a street, so that a pin anywhere on it finds it. */
function along(points) {
  const steps = [points[0]];
  for (const [from, to] of legsOf(points)) {
    const count = Math.ceil(metresBetween(from, to) / STREET_STEP_M);
    for (let step = 1; step <= count; step++) {
      const point = between(from, to, step / count);
      if (metresBetween(point, steps.at(-1)) >= STREET_STEP_M * 0.6) steps.push(point);
    }
  }
  return steps;
}

function writeTables(file, features, onCount) {
  const db = new Database(file);
  try {
    db.pragma(`user_version = ${FORMAT}`);
    db.exec(`${TABLES}
      create temp table written (name text, lat real, lng real, id integer, primary key (name, lat, lng, id)) without rowid;
    `);
    const addPlace = db.prepare('insert into places values (?, ?, ?, ?, ?, ?, ?, ?)');
    const addPoint = db.prepare('insert or ignore into points values (?, ?, ?, ?)');
    const addWritten = db.prepare('insert into written values (?, ?, ?, ?)');
    const namesakes = db.prepare(
      'select * from written where name = @name and lat between @lat - 0.02 and @lat + 0.02',
    );
    const counts = {};
    let lastId = 0;

    function idOf({ label, aliases, kind, rank, address = null }, point) {
      const name = `${kind} ${keyOf(label)}`;
      const reach = kind === 'street' ? SAME_STREET_M : SAME_SPOT_M;
      const twin = namesakes.all({ name, lat: point.lat }).find((other) => metresBetween(other, point) < reach);
      if (twin) return twin.id;

      const id = ++lastId;
      addPlace.run(id, label, JSON.stringify(aliases), kind, rank, point.lat, point.lng, address);
      addWritten.run(name, point.lat, point.lng, id);
      counts[kind] = (counts[kind] ?? 0) + 1;
      if (id % REPORT_EVERY === 0) onCount(id);
      return id;
    }

    db.transaction(() => {
      for (const feature of features) {
        const points = (feature.kind === 'street' ? along(feature.points) : [meanOf(feature.points)]).map(rounded);
        const id = idOf(feature, points[points.length >> 1]);
        if (feature.kind === 'locality') continue;
        for (const point of points) addPoint.run(PIN_GRID.cellAt(point), id, point.lat, point.lng);
      }
    })();
    return counts;
  } finally {
    db.close();
  }
}

/** Writes the features to an import's folder, for search and pin naming. Gives the number of places of each kind. */
export function writePlaces(folder, features, onCount = () => {}) {
  const counts = writeTables(placesFileIn(folder), features, onCount);
  writeNameKeys(folder);
  return counts;
}
