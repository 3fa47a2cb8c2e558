// Real extracts are not ours to commit. These tests are added when two of Bengaluru's lie beside the repository.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { importMap } from '../importMap.js';
import { cities, cityNamed, folderFor, geographyFor, skipWithoutEngine } from './support.js';

function testExtract(name, title, options, check) {
  const file = fileURLToPath(new URL(`../../../../shared/osm/${name}.osm.pbf`, import.meta.url));
  if (!existsSync(file)) return;
  test(title, options, async (t) => {
    const mapDir = await folderFor(t);
    await importMap({ file, cities, mapDir });
    await check(await geographyFor(t, { mapDir }));
  });
}

testExtract('blr_mg_road', 'real streets around MG Road are found, and name a pin', {}, ({ search, reverse }) => {
  const near = { lat: 12.974, lng: 77.606 };
  assert.equal(search({ q: 'church st', near })[0].label, 'Church Street');
  const [street] = search({ q: 'rest house road', near });
  assert.equal(street.kind, 'street');
  assert.match(street.label, /^Rest ?house Road$/i);
  assert.ok(reverse(street).address.endsWith('Bengaluru'));
});

testExtract(
  'blr_jayanagar',
  'a real route in Jayanagar is about 1.49 km',
  { skip: skipWithoutEngine },
  async ({ route }) => {
    const points = [
      { lat: 12.925, lng: 77.5815 },
      { lat: 12.9303, lng: 77.5895 },
    ];
    const { distanceM, routeLine } = await route(points, {
      city: cityNamed('bengaluru'),
      intercity: false,
      startsAt: 0,
    });
    assert.ok(Math.abs(distanceM - 1_490) < 50, `${distanceM} m`);
    assert.ok(routeLine.length > 3);
  },
);
