import { createNaming } from './createNaming.js';
import { modelledRoute } from './distanceModel.js';
import { loadPlaces } from './loadPlaces.js';
import { mapLabels } from './mapLabels.js';
import { currentMapFolder } from './osm/mapFolder.js';
import { PACKAGED_CREDITS } from './packaged/placesFile.js';
import { createSearch } from './search/createSearch.js';

async function openMapIfImported(mapDir, log) {
  const folder = await currentMapFolder(mapDir);
  if (!folder) return null;
  const { openImportedMap } = await import('./osm/openImportedMap.js');
  return openImportedMap(folder, log);
}

/** Place search, pin names, map labels and road distances for the operator's cities. */
export async function openGeography({ cities, mapDir, log }) {
  const known = await loadPlaces(cities);
  const places = known.builtIn.concat(known.own);
  const map = await openMapIfImported(mapDir, log);
  const search = createSearch(known, map?.places);
  const { describe, reverse } = createNaming({ places, cities, importedPlaces: map?.places });
  const labelsByCity = new Map();

  return {
    search: (request) => search(request).map(describe),
    reverse,
    labels(cityId) {
      const city = cities.find(({ id }) => id === cityId);
      if (!city) return [];
      if (!labelsByCity.has(city)) labelsByCity.set(city, mapLabels(places, city));
      return labelsByCity.get(city);
    },
    route: map?.route ?? modelledRoute,
    credits: map ? [map.credit, ...PACKAGED_CREDITS] : PACKAGED_CREDITS,
    close: () => map?.places.close(),
  };
}
