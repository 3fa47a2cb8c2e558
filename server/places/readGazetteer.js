import { readFile } from 'node:fs/promises';

const HEADING = /^\[([a-z ]+)\] (.+)$/;
const ROW = /^(\d+\.\d+) (\d+\.\d+) (?:(\*{1,2}) )?(\S.*)$/;

/**
 * The rows of one file of gazetteer/, as `{kind, region, lat, lng, rank, name, aliases}`. A heading with two kinds
 * makes two places of each row: the station, and the locality around it.
 */
export async function readGazetteer(name) {
  const text = await readFile(new URL(`gazetteer/${name}.txt`, import.meta.url), 'utf8');
  const records = [];
  let heading;
  for (const line of text.split(/\r?\n/)) {
    if (line === '' || line.startsWith('#')) continue;
    const row = ROW.exec(line);
    if (!row) {
      heading = HEADING.exec(line);
      if (!heading) throw new Error(`gazetteer/${name}.txt has a line that is neither heading nor place: ${line}`);
      continue;
    }
    const [, lat, lng, stars = '', names] = row;
    const [first, ...aliases] = names.split('; ');
    for (const kind of heading[1].split(' ')) {
      records.push({ kind, region: heading[2], lat: +lat, lng: +lng, rank: stars.length + 1, name: first, aliases });
    }
  }
  return records;
}
