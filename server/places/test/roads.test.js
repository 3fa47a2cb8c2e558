import assert from 'node:assert/strict';
import { rename } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import { metresBetween } from '../../../core/geo.js';
import { modelledRoute } from '../distanceModel.js';
import { findValhalla, VALHALLA_PACKAGE } from '../osm/valhalla.js';
import { BEND_END, EAST, importSample, NORTH_EAST, NORTH_WEST, ROUND_THE_SQUARE_M, WEST } from './sampleMap.js';
import { cityNamed, geographyFor, skipWithoutEngine } from './support.js';

const trip = { city: cityNamed('bengaluru'), intercity: false, startsAt: Date.parse('2030-01-01T18:30+05:30') };
const OFF_MAP = { lat: 12.9, lng: 77.55 };

const assertAbout = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < expected * 0.01, `${actual} is not ${expected}`);
const passes = (routeLine, point) => routeLine.some(([lat, lng]) => metresBetween({ lat, lng }, point) < 10);

test('the routing engine is installed', { skip: skipWithoutEngine }, () => {
  assert.ok(findValhalla(), `${VALHALLA_PACKAGE} is missing`);
});

describe('routing on an imported map', { skip: skipWithoutEngine }, async () => {
  const { mapDir, summary } = await importSample({ after });
  // An operator may move the data folder.
  await rename(mapDir, `${mapDir}-moved`);
  const { route } = await geographyFor({ after }, { mapDir: `${mapDir}-moved` });

  test('the distance and the line follow the road, and the time follows the city’s pace at that hour', async () => {
    assert.equal(summary.roads, true);
    const { distanceM, durationS, routeLine } = await route([WEST, EAST], trip);
    assertAbout(distanceM, ROUND_THE_SQUARE_M);
    assertAbout(durationS, (ROUND_THE_SQUARE_M / 10_000) * 36 * 60);
    assert.ok([WEST, NORTH_WEST, NORTH_EAST, EAST].every((point) => passes(routeLine, point)));
  });

  test('a winding road’s line has at most 120 points, and both ends', async () => {
    const { routeLine } = await route([WEST, BEND_END], trip);
    assert.ok(routeLine.length > 4 && routeLine.length <= 120, `${routeLine.length} points`);
    assert.deepEqual(
      [routeLine[0], routeLine.at(-1)],
      [WEST, BEND_END].map(({ lat, lng }) => [lat, lng]),
    );
  });

  test('a point off the map uses the distance model, for its leg only', async () => {
    const offMap = modelledRoute([EAST, OFF_MAP], trip);
    assert.deepEqual(await route([EAST, OFF_MAP], trip), offMap);
    assertAbout((await route([WEST, EAST, OFF_MAP], trip)).distanceM, ROUND_THE_SQUARE_M + offMap.distanceM);
  });

  test('a trip with no legs, or one that goes nowhere, has no length', async () => {
    assert.equal((await route([WEST], trip)).distanceM, 0);
    assert.equal((await route([WEST, WEST], trip)).distanceM, 0);
  });

  test('many routes at once each get their own answer', async () => {
    const ends = [EAST, NORTH_WEST, BEND_END, OFF_MAP];
    const alone = [];
    for (const end of ends) alone.push(await route([WEST, end], trip));
    const together = await Promise.all(Array.from({ length: 200 }, (_, at) => route([WEST, ends[at % 4]], trip)));
    together.forEach((answer, at) => assert.deepEqual(answer, alone[at % 4]));
  });
});
