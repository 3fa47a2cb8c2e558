import assert from 'node:assert/strict';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import Database from 'better-sqlite3';
import { SetupError } from '../../SetupError.js';
import { keysFolderIn } from '../imported/nameKeys.js';
import { importMap } from '../importMap.js';
import { currentMapFolder, placesFileIn } from '../osm/mapFolder.js';
import { importSample, SAMPLE_MAP, WEST } from './sampleMap.js';
import { cities, geographyFor, labelsOf } from './support.js';
import { writeExtract } from './writeExtract.js';

const sample = await importSample({ after });
const geography = await geographyFor({ after }, sample);
const search = (q, near = WEST) => geography.search({ q, near });
const onlyCafe = (name) => ({ nodes: [{ id: 1, ...WEST, tags: { amenity: 'cafe', name } }] });

test('the import reports its progress and what it found', () => {
  assert.deepEqual([sample.summary.places, sample.summary.streets], [9, 4]);
  assert.equal(sample.progress[0], 'Reading the extract: 100%');
  assert.ok(sample.progress.some((text) => text.startsWith('Imported 9 places')));
});

test('streets, stations, shops and campuses are found as riders type them', () => {
  for (const [q, label, kind] of [
    ['kingfisher lane', 'Kingfisher Lane', 'street'],
    ['kingfis', 'Kingfisher Lane', 'street'],
    ['king fisher', 'Kingfisher Lane', 'street'],
    ['tamrind ave', 'Tamarind Avenue', 'street'],
    ['7th cross rd', '7th Cross Road', 'street'],
    ['blueheron', 'Blue Heron Cafe', 'landmark'],
    ['near blue heron cafe, bangalore', 'Blue Heron Cafe', 'landmark'],
    ['tiffin room', 'Blue Heron Cafe', 'landmark'],
    ['hosakere stn', 'Hosakere Railway Station', 'station'],
    ['HSKZ', 'Hosakere Railway Station', 'station'],
    ['peacock college', 'Peacock College', 'landmark'],
  ]) {
    const [first] = search(q);
    assert.deepEqual([first?.label, first?.kind], [label, kind], q);
  }
});

test('of two branches, the nearer is first', () => {
  assert.equal(search('blue heron')[0].lat, 12.905);
  assert.equal(search('blue heron', { lat: 13.09, lng: 77.69 })[0].lat, 13.1);
});

test('a street drawn in pieces, and a place that the gazetteer has too, are listed once', () => {
  for (const label of ['Tamarind Avenue', 'Lalbagh Botanical Garden']) {
    assert.equal(labelsOf(search(label)).filter((found) => found === label).length, 1);
  }
});

test('places outside the served cities are left out', () => {
  assert.ok(!labelsOf(search('faraway dhaba')).includes('Faraway Dhaba'));
});

test('search syntax in a query is only text', () => {
  assert.equal(search('"heron" (blue*) ^: -')[0].label, 'Blue Heron Cafe');
  for (const q of ['AND', 'a OR b NOT c', 'NEAR(x y)', '1 2 3', 'of the']) assert.ok(Array.isArray(search(q)));
});

test('a pin takes the name of the shop at it, or else of its street', () => {
  assert.equal(geography.reverse({ lat: 12.9051, lng: 77.5201 }).label, 'Near Blue Heron Cafe');
  assert.equal(geography.reverse({ lat: 12.9025, lng: 77.5201 }).label, 'Kingfisher Lane');
});

test('an imported map is credited once it is in use', async (t) => {
  assert.match(geography.credits.join(), /OpenStreetMap contributors/);
  assert.doesNotMatch((await geographyFor(t)).credits.join(), /OpenStreetMap contributors/);
});

test('the cities without a map are those where it has no place', async (t) => {
  const idsOf = (list) => list.map(({ id }) => id);
  assert.deepEqual(
    idsOf(geography.citiesWithoutMap()),
    idsOf(cities).filter((id) => id !== 'bengaluru'),
  );
  assert.deepEqual((await geographyFor(t)).citiesWithoutMap(), cities);
});

test('among many of a name, the one in the area that was typed is found, and the one with the other word', async (t) => {
  const shop = (name, lat, lng) => ({ lat, lng, tags: { shop: 'yes', name } });
  const crowd = Array.from({ length: 60 }, (_, at) => shop('Zebra Medicals', 12.86 + at * 0.002, 77.52));
  const nodes = [...crowd, shop('Zebra Medicals', 12.97, 77.75), shop('Zebra Family Bakery', 13.05, 77.6)];
  const map = await geographyFor(
    t,
    await importSample(t, { nodes: nodes.map((node, at) => ({ id: at + 1, ...node })) }),
  );
  const first = (q) => map.search({ q, near: WEST })[0];
  assert.deepEqual(
    [first('zebra medicals whitefield').lng, first('zebra medicals whitefield').match],
    [77.75, 'exact'],
  );
  assert.equal(first('zebra bakery').label, 'Zebra Family Bakery');
  assert.deepEqual([first('zebra medicals hebbal').label, first('zebra medicals hebbal').match], ['Hebbal', 'area']);
});

test('a map that release 0.1.0 imported is indexed anew at the first start, and only then', async (t) => {
  const { mapDir } = await importSample(t, onlyCafe('Zebra Cafe'));
  const folder = await currentMapFolder(mapDir);
  await rm(keysFolderIn(folder), { recursive: true });
  new Database(placesFileIn(folder))
    .exec('alter table places drop column address; create virtual table words using fts5(text)')
    .close();

  const warnings = [];
  for (let start = 0; start < 2; start++) {
    const old = await geographyFor(t, { mapDir, log: { warn: (text) => warnings.push(text) } });
    assert.equal(old.search({ q: 'zebra cafe', near: WEST })[0].label, 'Zebra Cafe');
    assert.equal(old.reverse(WEST).label, 'Near Zebra Cafe');
  }
  assert.equal(warnings.length, 1);
});

test('a bad file is named with its fault, and the old map stays', async (t) => {
  const { folder, mapDir } = await importSample(t, onlyCafe('Old Cafe'));
  const before = await readdir(mapDir);
  const good = await readFile(sample.file);
  const fileOf = async (name, bytes) => {
    await writeFile(join(folder, name), bytes);
    return join(folder, name);
  };
  const elsewhere = join(folder, 'elsewhere.osm.pbf');
  await writeExtract(elsewhere, { nodes: SAMPLE_MAP.nodes.filter(({ lat }) => lat === 15) });

  for (const [file, message] of [
    [join(folder, 'missing.osm.pbf'), /no such file/],
    [folder, /it is a folder/],
    [await fileOf('empty', ''), /is not an OpenStreetMap/],
    [await fileOf('map.osm', '<?xml version="1.0"?><osm></osm>'), /is not an OpenStreetMap/],
    [await fileOf('cut', good.subarray(0, -20)), /is cut off/],
    [await fileOf('damaged', Buffer.from(good).fill(7, 200, 300)), /is damaged/],
    [elsewhere, /no named place in any served city \(Mumbai, /],
  ]) {
    await assert.rejects(importMap({ file, cities, mapDir }), (error) => {
      assert.ok(error instanceof SetupError && error.message.includes(file), error.stack);
      assert.match(error.message, message);
      return true;
    });
    assert.deepEqual(await readdir(mapDir), before);
  }
  assert.equal((await geographyFor(t, { mapDir })).search({ q: 'old cafe', near: WEST })[0].label, 'Old Cafe');
});

test('a new import replaces the map at the next start, and old ones do not pile up', async (t) => {
  const { file, mapDir } = await importSample(t, onlyCafe('Zebra One'));
  const running = await geographyFor(t, { mapDir });
  for (const name of ['Zebra Two', 'Zebra Three']) {
    await writeExtract(file, onlyCafe(name));
    await importMap({ file, cities, mapDir });
  }
  const firstOf = ({ search }) => search({ q: 'zebra', near: WEST })[0].label;
  assert.equal(firstOf(running), 'Zebra One');
  assert.equal(firstOf(await geographyFor(t, { mapDir })), 'Zebra Three');
  assert.equal((await readdir(mapDir)).filter((name) => name.startsWith('import-')).length, 2);
});

test('a damaged map stops the start with the remedy', async (t) => {
  const { mapDir } = await importSample(t, onlyCafe('Old Cafe'));
  await writeFile(placesFileIn(await currentMapFolder(mapDir)), 'not a database, though long enough to have a header');
  await assert.rejects(geographyFor(t, { mapDir }), /Run citycab import-map again/);
});
