import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import simplify from 'simplify-js';
import { metresBetween } from '../../../core/geo.js';
import { legsOf, modelledRoadM, routeOf } from '../distanceModel.js';
import { roadsConfigIn, roadsFolderIn } from './mapFolder.js';

const MOST_LINE_POINTS = 120;
const TILE_CACHE_BYTES = 256 * 1024 * 1024;
// A point further than this from every road is off the map. Valhalla's own limit is 35 km.
const OFF_MAP_M = 400;
// Valhalla's status for a request that it understood but cannot route: no road near a point, or none between them.
const NO_ROUTE = 400;

function thinned(line) {
  let points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  for (let degrees = 0.00002; ; degrees *= 1.5) {
    points = simplify(points, degrees, true);
    if (points.length <= MOST_LINE_POINTS)
      return points.map(({ x, y }) => [Number(y.toFixed(5)), Number(x.toFixed(5))]);
  }
}

/** `route(points, trip)` over an imported map's roads. A leg that is off the map uses the distance model. */
export async function openRoads({ valhalla, folder, log }) {
  const config = JSON.parse(await readFile(roadsConfigIn(folder), 'utf8'));
  config.mjolnir.tile_dir = resolve(roadsFolderIn(folder));
  config.mjolnir.max_cache_size = TILE_CACHE_BYTES;
  config.logging = { type: '' };
  const actor = new valhalla.Actor(config);

  async function roadBetween(from, to) {
    try {
      const { routes } = await actor.route({
        locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: OFF_MAP_M })),
        costing: 'auto',
        format: 'osrm',
        shape_format: 'geojson',
        directions_type: 'none',
      });
      const line = routes[0].geometry.coordinates.map(([lng, lat]) => ({ lat, lng }));
      return { roadM: Math.max(routes[0].distance, metresBetween(from, to)), line };
    } catch (error) {
      if (error.httpCode !== NO_ROUTE) log.error({ err: error }, 'Road routing failed, so the distance model was used');
      return null;
    }
  }

  return async (points, trip) => {
    const legs = legsOf(points);
    const roads = await Promise.all(legs.map(([from, to]) => roadBetween(from, to)));
    const legsM = legs.map(([from, to], at) => roads[at]?.roadM ?? modelledRoadM(from, to, trip));
    const line = legs.flatMap(([from, to], at) => [from, ...(roads[at]?.line ?? []), to]);
    return routeOf(legsM, trip, roads.some(Boolean) ? thinned(line) : null);
  };
}
