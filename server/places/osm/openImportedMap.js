import { existsSync } from 'node:fs';
import { openImportedPlaces } from '../imported/openImportedPlaces.js';
import { roadsConfigIn } from './mapFolder.js';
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
  return {
    places: openImportedPlaces(folder, { command: 'import-map', log }),
    route,
    credit: '© OpenStreetMap contributors (ODbL)',
  };
}
