import { join } from 'node:path';
import { importMap } from '../importMap.js';
import { cities, folderFor } from './support.js';
import { writeExtract } from './writeExtract.js';

// A made-up corner of Bengaluru. The only road from WEST to EAST, 1.1 km apart, goes round three sides of a square.
export const WEST = { lat: 12.9, lng: 77.52 };
export const EAST = { lat: 12.9, lng: 77.53 };
export const NORTH_WEST = { lat: 12.91, lng: 77.52 };
export const NORTH_EAST = { lat: 12.91, lng: 77.53 };
export const ROUND_THE_SQUARE_M = 3_308;
export const BEND_END = { lat: 12.87, lng: 77.53 };

const BENDS = 600;
const bends = Array.from({ length: BENDS }, (_, at) => ({
  id: 1_000 + at,
  lat: EAST.lat - (0.03 * (at + 1)) / BENDS,
  lng: EAST.lng + 0.0005 * Math.sin((Math.PI * (at + 1)) / BENDS) * Math.sin((at + 1) * (Math.PI / 5)),
}));
const street = (id, name, nodes) => ({ id, nodes, tags: { highway: 'residential', name } });

export const SAMPLE_MAP = {
  nodes: [
    ...[WEST, NORTH_WEST, { lat: 12.91, lng: 77.525 }, NORTH_EAST, EAST].map((point, at) => ({ id: at + 1, ...point })),
    { id: 10, lat: 12.905, lng: 77.5202, tags: { amenity: 'cafe', name: 'Blue Heron Cafe', old_name: 'Tiffin Room' } },
    {
      id: 11,
      lat: 12.9102,
      lng: 77.527,
      tags: { railway: 'station', name: 'ಹೊಸಕೆರೆ', 'name:en': 'Hosakere', 'railway:ref': 'HSKZ' },
    },
    { id: 12, lat: 13.1, lng: 77.7, tags: { amenity: 'cafe', name: 'Blue Heron Cafe' } },
    { id: 13, lat: 15, lng: 76, tags: { amenity: 'cafe', name: 'Faraway Dhaba' } },
    { id: 14, lat: 12.9505, lng: 77.585, tags: { leisure: 'park', name: 'Lalbagh Botanical Garden' } },
    { id: 15, lat: 12.903, lng: 77.523 },
    { id: 16, lat: 12.904, lng: 77.524 },
    { id: 17, lat: 12.903, lng: 77.524 },
    ...bends,
  ],
  ways: [
    street(1, 'Kingfisher Lane', [1, 2]),
    street(2, 'Tamarind Avenue', [2, 3]),
    street(3, 'Tamarind Avenue', [3, 4]),
    street(4, '7th Cross Road', [4, 5]),
    street(5, 'Serpent Road', [5, ...bends.map(({ id }) => id)]),
    { id: 6, nodes: [15, 16, 17, 15] },
  ],
  relations: [{ id: 1, ways: [6], tags: { type: 'multipolygon', amenity: 'college', name: 'Peacock College' } }],
};

/** Imports an extract of these elements into a new folder. */
export async function importSample(owner, elements = SAMPLE_MAP) {
  const folder = await folderFor(owner);
  const [file, mapDir] = [join(folder, 'sample.osm.pbf'), join(folder, 'map')];
  const progress = [];
  await writeExtract(file, elements);
  const summary = await importMap({ file, cities, mapDir, onProgress: (text) => progress.push(text) });
  return { folder, file, mapDir, summary, progress };
}
