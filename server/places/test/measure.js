// Prints the figures of docs/places.md: node --expose-gc server/places/test/measure.js [--large]
import { join } from 'node:path';
import { scratchFolder } from '../../../test-support/scratchFolder.js';
import { importMap } from '../importMap.js';
import { openGeography } from '../openGeography.js';
import { readGazetteer } from '../packaged/readGazetteer.js';
import { riderQueries } from './riderQueries.js';
import { cities, cityNamed } from './support.js';
import { writeExtract } from './writeExtract.js';

const LARGE_MAP_PLACES = 500_000;
const TRADES = ['Stores', 'Hotel', 'Medicals', 'Apartments', 'Temple', 'School', 'Bakery', 'Clinic', 'Residency'];
const HOSTILE = [
  'a b c d e f g h i j '.repeat(6),
  'aiuaiuaiuaiu '.repeat(9),
  'san kar man bar pal ram sar kal mal cha',
  'ﷺ'.repeat(120),
];

/** Made-up shops, scattered around the gazetteer's localities and named after its places. */
async function importLargeMap(mapDir) {
  const gazetteer = await readGazetteer();
  const localities = gazetteer.filter((place) => place.kind === 'locality');
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const pick = (list) => list[Math.floor(random() * list.length)];
  const nodes = Array.from({ length: LARGE_MAP_PLACES * 1.05 }, (_, at) => {
    const { lat, lng } = pick(localities);
    const tags = { shop: 'yes', name: `${pick(gazetteer).label.split(' ')[0]} ${pick(TRADES)}` };
    return { id: at + 1, lat: lat + (random() - 0.5) * 0.04, lng: lng + (random() - 0.5) * 0.04, tags };
  });
  const file = join(mapDir, 'large.osm.pbf');
  await writeExtract(file, { nodes });
  const startedAt = performance.now();
  const { places } = await importMap({ file, cities, mapDir });
  console.log(`import: ${places} places in ${Math.round((performance.now() - startedAt) / 1000)} s`);
}

function retainedMb() {
  globalThis.gc();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 1e6;
}

/** Each request counts at its best of five, which leaves out other programs' use of the machine. */
function report(name, requests, act) {
  const timeOf = (request) => {
    const startedAt = performance.now();
    act(request);
    return (performance.now() - startedAt) * 1000;
  };
  const rounds = Array.from({ length: 5 }, () => requests.map(timeOf));
  const times = requests
    .map((_, at) => Math.round(Math.min(...rounds.map((round) => round[at]))))
    .sort((a, b) => a - b);
  const mean = Math.round(times.reduce((sum, time) => sum + time) / times.length);
  console.log(
    `${name}: median ${times[times.length >> 1]} µs, mean ${mean} µs, 99th percentile ${times[Math.floor(times.length * 0.99)]} µs, slowest ${times.at(-1)} µs`,
  );
}

const { path: mapDir, remove } = await scratchFolder();
if (process.argv.includes('--large')) await importLargeMap(mapDir);

const before = retainedMb();
const startedAt = performance.now();
const geography = await openGeography({ cities, mapDir, log: console });
console.log(`open: ${Math.round(performance.now() - startedAt)} ms, ${(retainedMb() - before).toFixed(1)} MB retained`);

const whole = riderQueries.flatMap(({ cityId, queries }) =>
  queries.map(({ q }) => ({ q, near: cityNamed(cityId).center })),
);
const keystrokes = whole.flatMap(({ q, near }) => Array.from(q, (_, at) => ({ q: q.slice(0, at + 1), near })));
report(`${whole.length} whole queries`, whole, geography.search);
report(`${keystrokes.length} keystrokes`, keystrokes, geography.search);
report(
  'hostile queries',
  HOSTILE.map((q) => ({ q, near: whole[0].near })),
  geography.search,
);
report(
  'pin names',
  cities.flatMap((city) => geography.labels(city.id).slice(0, 50)),
  geography.reverse,
);
geography.close();
await remove();
