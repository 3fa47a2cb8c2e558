import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { SetupError } from '../../SetupError.js';
import { readPlaceList } from '../imported/readPlaceList.js';
import { importMap } from '../importMap.js';
import { importPlaceList } from '../importPlaceList.js';
import { importSample, WEST } from './sampleMap.js';
import { cities, folderFor, geographyFor } from './support.js';

const folder = await folderFor({ after });
let files = 0;
async function fileOf(content) {
  const file = join(folder, `${files++}.csv`);
  await writeFile(file, content);
  return file;
}

const HEADINGS = 'name,latitude,longitude,other names,address';
const LIST = `${HEADINGS}\nZebra Café,12.91,77.53,ज़ेबरा; Stripes,"4, Lake Road"\n`;

test('a list reads the same however a spreadsheet saved it', async () => {
  const expected = [
    { label: 'Zebra Café', aliases: ['ज़ेबरा'.normalize(), 'Stripes'], address: '4, Lake Road', lat: 12.91, lng: 77.53 },
  ];
  for (const content of [
    LIST,
    `\ufeff${LIST.replaceAll('\n', '\r\n')}`,
    `Our places,,,,\n,,,,\n${LIST},,,,\n\n`,
    'sep=;\nName;Lat;Long;Aliases;Address\nZebra Café;12,91;77,53;"ज़ेबरा; Stripes";4, Lake Road',
    'No.,Address,Longitude (E), Latitude (N),Place name,Other Names\n1, "4, Lake Road",77.53° E, 12.91° N ,Zebra\u00a0Café ,ज़ेबरा|Stripes',
    Buffer.from(
      '\ufeffname\tlat\tlng\taliases\taddress\r\nZebra Café\t12.91\t77.53\tज़ेबरा, Stripes\t4, Lake Road\r\n',
      'utf16le',
    ),
  ]) {
    assert.deepEqual(await readPlaceList(await fileOf(content)), expected, String(content));
  }
});

test('a GTFS stops.txt gives its stops, without a station’s entrances and corridors', async () => {
  const stops =
    'stop_id,stop_name,stop_lat,stop_lon,location_type\n1,Zebra Gate,12.91,77.53,1\n2,Exit A,12.91,77.53,2\n3,,,,3';
  assert.deepEqual(await readPlaceList(await fileOf(stops)), [
    { label: 'Zebra Gate', aliases: [], address: null, lat: 12.91, lng: 77.53 },
  ]);
});

test('the list is searched beside the map, and neither import undoes the other', async (t) => {
  const { file, mapDir } = await importSample(t);
  const summary = await importPlaceList({ file: await fileOf(`${LIST}Zebra Farm,15,76\n`), cities, mapDir });
  assert.deepEqual(summary, { places: 2, rows: 2, outside: 1 });
  await importMap({ file, cities, mapDir });

  const geography = await geographyFor(t, { mapDir });
  const first = (q) => geography.search({ q, near: WEST })[0];
  const cafe = {
    label: 'Zebra Café',
    address: '4, Lake Road',
    lat: 12.91,
    lng: 77.53,
    kind: 'landmark',
    match: 'exact',
  };
  for (const q of ['zebra cafe', 'stripes', 'ज़ेबरा']) assert.deepEqual(first(q), cafe, q);
  assert.equal(first('kingfisher').label, 'Kingfisher Lane');
  assert.equal(geography.reverse(cafe).label, 'Near Zebra Café');
});

test('a bad file is refused by its row and its fault, and the last list stays', async (t) => {
  const mapDir = await folderFor(t);
  await importPlaceList({ file: await fileOf(LIST), cities, mapDir });
  for (const [content, message] of [
    [`${LIST}Gate,,77.5`, /row 3: the latitude of Gate is ""/],
    [`${LIST}\nGate,12.9,77.5.1\n,12.9,77.5`, /row 4: the longitude of Gate is "77.5.1".*\n.*row 5: it has no name/],
    [`${LIST}Gate,77.5,12.9`, /row 3: Gate has its latitude and longitude swapped/],
    [`${LIST}Gate,0,0`, /row 3: .* not in India/],
    ['name,lat,lng\nGate,12,97,77,59', /row 2: it has more cells than there are headings/],
    [`${LIST}"Gate,12.9,77.5\n`, /row 3: Quote Not Closed/],
    [Buffer.from('name,lat,lng\nCafé,12.9,77.5', 'latin1'), /row 2: .*"CSV UTF-8"/],
    [HEADINGS + '\n,1,1'.repeat(25), /and 15 more/],
    ['name,lat,lng,Lat\nGate,12.9,77.5,13', /two columns headed "lat"/],
    ['name,x,y\nGate,12.9,77.5', /no row of headings/],
    ['', /no row of headings/],
    [HEADINGS, /no place under them/],
    [null, /cannot be read: ENOENT/],
  ]) {
    const file = content === null ? join(folder, 'missing.csv') : await fileOf(content);
    await assert.rejects(importPlaceList({ file, cities, mapDir }), (error) => {
      assert.ok(error instanceof SetupError && error.message.includes(file), error.stack);
      assert.match(error.message, message);
      return true;
    });
  }
  assert.equal((await geographyFor(t, { mapDir })).search({ q: 'zebra', near: WEST })[0].label, 'Zebra Café');
});
