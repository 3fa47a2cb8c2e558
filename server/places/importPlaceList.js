import { cityAt } from '../../core/geo.js';
import { readPlaceList } from './imported/readPlaceList.js';
import { writePlaces } from './imported/writePlaces.js';
import { listDirIn, replaceMap } from './osm/mapFolder.js';

/**
 * Makes a CSV file the operator's own list of places, in place of the last one, and leaves the map as it is. Gives how
 * many `places` it has, and how many of its rows are `outside` every served city.
 */
export async function importPlaceList({ file, cities, mapDir }) {
  const rows = await readPlaceList(file);
  const features = rows.map(({ lat, lng, ...row }) => ({ ...row, kind: 'landmark', rank: 1, points: [{ lat, lng }] }));
  const counts = await replaceMap(listDirIn(mapDir), (folder) => writePlaces(folder, features));
  return { places: counts.landmark, rows: rows.length, outside: rows.filter((row) => !cityAt(cities, row)).length };
}
