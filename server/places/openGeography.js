import { cityAt } from '../../core/geo.js';
import { createNaming } from './createNaming.js';
import { modelledRoute } from './distanceModel.js';
import { findPlaces } from './findPlaces.js';
import { loadPlaces } from './loadPlaces.js';
import { mapLabels } from './mapLabels.js';
import { currentMapFolder, listDirIn } from './osm/mapFolder.js';
import { PACKAGED_CREDITS } from './packaged/placesFile.js';
import { createSearch } from './search/createSearch.js';

async function openMapIfImported(mapDir, log) {
  const folder = await currentMapFolder(mapDir);
  if (!folder) return null;
  const { openImportedMap } = await import('./osm/openImportedMap.js');
  return openImportedMap(folder, log);
}

async function openListIfImported(mapDir, log) {
  const folder = await currentMapFolder(listDirIn(mapDir));
  if (!folder) return null;
  const { openImportedPlaces } = await import('./imported/openImportedPlaces.js');
  return openImportedPlaces(folder, { command: 'import-places', log });
}

/** Place search, pin names, map labels and road distances for the operator's cities. */
export async function openGeography({ cities, mapDir, log }) {
  const known = await loadPlaces(cities);
  const places = known.builtIn.concat(known.own);
  const map = await openMapIfImported(mapDir, log);
  const imports = [await openListIfImported(mapDir, log), map?.places].filter(Boolean);
  const search = createSearch(known, { cities, imports });
  const { describe, reverse } = createNaming({ places, cities, imports });
  const labelsByCity = new Map();

  return {
    search: (request) => findPlaces({ search, describe, reverse }, request),
    reverse,
    labels(cityId) {
      const city = cities.find(({ id }) => id === cityId);
      if (!city) return [];
      if (!labelsByCity.has(city)) labelsByCity.set(city, mapLabels(places, city));
      return labelsByCity.get(city);
    },
    /** The active cities in which the imported map has no place. */
    citiesWithoutMap() {
      const mapped = map?.places.spread() ?? [];
      return cities.filter((city) => city.active && !mapped.some((point) => cityAt([city], point)));
    },
    route: map?.route ?? modelledRoute,
    credits: map ? [map.credit, ...PACKAGED_CREDITS] : PACKAGED_CREDITS,
    close: () => imports.forEach((imported) => imported.close()),
  };
}
