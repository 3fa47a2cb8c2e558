import { readdir, readFile } from 'node:fs/promises';
import { placeRecord } from '../placeRecord.js';

const FOLDER = new URL('../gazetteer/', import.meta.url);
const HEADING = /^\[([a-z ]+)\] (.+)$/;
const ROW = /^(\d+\.\d+) (\d+\.\d+) (\*{0,2})(~?) ?(\S.*)$/;
const STATION_CODE = /^[A-Z]+$/;
const SUFFIXES = { station: ' Railway Station', metro: ' Metro Station' };

/** A heading with two kinds makes two places of each row: the station, and the locality around it. */
function placesOf([, lat, lng, stars, wide, names], [, kindList, region]) {
  const kinds = kindList.split(' ');
  const [name, ...aliases] = names.split('; ');
  return kinds.map((kind) =>
    placeRecord({
      label: name + (SUFFIXES[kind] ?? ''),
      aliases: kind !== 'station' && kinds[0] === 'station' ? aliases.filter((a) => !STATION_CODE.test(a)) : aliases,
      kind,
      region,
      lat: Number(lat),
      lng: Number(lng),
      // A metro stop is less often meant than the locality that it is named after.
      rank: kind === 'metro' && kinds.length > 1 ? Math.max(1, stars.length) : stars.length + 1,
      isRough: wide !== '' && !(kind in SUFFIXES),
    }),
  );
}

async function readPlaces(file) {
  const places = [];
  let heading;
  for (const line of (await readFile(new URL(file, FOLDER), 'utf8')).split(/\r?\n/)) {
    if (line === '' || line.startsWith('#')) continue;
    const row = ROW.exec(line);
    if (row) places.push(...placesOf(row, heading));
    else heading = HEADING.exec(line);
    if (!heading) throw new Error(`gazetteer/${file} has a line that is neither a heading nor a place: ${line}`);
  }
  return places;
}

/** The model-written places of gazetteer/. */
export async function readGazetteer() {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.txt')).sort();
  return (await Promise.all(files.map(readPlaces))).flat();
}
