import { existsSync } from 'node:fs';
import { placesFileIn, roadsConfigIn } from './mapFolder.js';
import { openImportedPlaces } from './openImportedPlaces.js';
import { openRoads } from './openRoads.js';
import { findValhalla, VALHALLA_PACKAGE } from './valhalla.js';

async function routerOf(folder, log) {
  if (!existsSync(roadsConfigIn(folder))) return null;
  const valhalla = findValhalla();
  if (valhalla) return openRoads({ valhalla, folder, log });
  log.warn(`The map has roads, but ${VALHALLA_PACKAGE} is not installed: distances come from the distance model.`);
  return null;
}

/** What importMap wrote to `folder`: `{places, route (null without roads), credit}`. */
export async function openImportedMap(folder, log) {
  const route = await routerOf(folder, log);
  return { places: openImportedPlaces(placesFileIn(folder)), route, credit: '© OpenStreetMap contributors (ODbL)' };
}
