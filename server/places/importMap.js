import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../SetupError.js';
import { writePlaces } from './imported/writePlaces.js';
import { buildRoads } from './osm/buildRoads.js';
import { collectFeatures } from './osm/collectFeatures.js';
import { replaceMap } from './osm/mapFolder.js';
import { checkExtract } from './osm/readExtract.js';
import { findValhalla, VALHALLA_PACKAGE } from './osm/valhalla.js';

const PROGRESS_STEP_PERCENT = 5;

async function importPlaces({ file, size, cities, folder, onProgress }) {
  let reported = 0;
  const onBytesRead = (bytes) => {
    const percent = Math.floor((bytes / size) * 100);
    if (percent < reported + PROGRESS_STEP_PERCENT) return;
    reported = percent;
    onProgress(`Reading the extract: ${percent}%`);
  };
  const scratchFile = join(folder, 'scratch.sqlite');
  const collected = await collectFeatures({ file, cities, scratchFile, onBytesRead });
  try {
    onProgress('Indexing places');
    return writePlaces(folder, collected.features(), (count) => onProgress(`Indexing places: ${count}`));
  } finally {
    collected.close();
    await rm(scratchFile);
  }
}

/**
 * Loads an OpenStreetMap extract's places in the served cities, and its roads if Valhalla is installed. The map in use
 * is replaced only when all of it has succeeded. Gives `{places, streets, roads}`: two counts, and whether it can route.
 */
export async function importMap({ file, cities, mapDir, onProgress = () => {} }) {
  const size = await checkExtract(file);
  const valhalla = findValhalla();

  return replaceMap(mapDir, async (folder) => {
    const counts = await importPlaces({ file, size, cities, folder, onProgress });
    const places = Object.values(counts).reduce((sum, count) => sum + count, 0);
    const streets = counts.street ?? 0;
    if (places === 0) {
      const served = cities.filter((city) => city.active).map((city) => city.name);
      throw new SetupError(
        `${file} has no named place in any served city (${served.join(', ')}). Is it the right region?`,
      );
    }

    const roads = valhalla !== null && streets > 0;
    if (roads) {
      onProgress('Building roads');
      await buildRoads({ valhalla, file, folder, onProgress });
    }
    onProgress(
      `Imported ${places} places, of which ${streets} are streets${roads ? ', and the roads for routing' : ''}.`,
    );
    if (!valhalla) onProgress(`For road distances and route lines, install ${VALHALLA_PACKAGE} and import again.`);
    return { places, streets, roads };
  });
}
