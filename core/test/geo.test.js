import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import { cityAt, metresBetween } from '../geo.js';

const at = (lat, lng) => ({ lat, lng });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });

test('a degree of latitude is 111 km, and one of longitude half that at 60 degrees', () => {
  assert.equal(Math.round(metresBetween(at(19, 72), at(20, 72))), 111_195);
  assert.equal(Math.round(metresBetween(at(60, 72), at(60, 73)) / 10), 5560);
  assert.equal(Math.round(metresBetween(at(0, 0), at(0, 180)) / 1000), 20_015);
});

test('distance is the same both ways, and no detour is shorter', () => {
  holdsFor(points, points, points, (a, b, c) => {
    assert.equal(metresBetween(a, a), 0);
    assert.ok(Math.abs(metresBetween(a, b) - metresBetween(b, a)) < 1);
    assert.ok(metresBetween(a, c) <= metresBetween(a, b) + metresBetween(b, c) + 1);
  });
});

const L_SHAPED = { active: true, serviceArea: [at(0, 0), at(0, 4), at(2, 4), at(2, 2), at(4, 2), at(4, 0)] };

test('a point is in a city only inside its outline, whichever way that is drawn', () => {
  const offTheEdges = fc.integer({ min: -2, max: 5 }).map((whole) => whole + 0.5);
  holdsFor(offTheEdges, offTheEdges, fc.boolean(), (lat, lng, reversed) => {
    const city = reversed ? { ...L_SHAPED, serviceArea: L_SHAPED.serviceArea.toReversed() } : L_SHAPED;
    const inside = lat > 0 && lng > 0 && lat < 4 && lng < 4 && (lat < 2 || lng < 2);
    assert.equal(cityAt([city], at(lat, lng)), inside ? city : null);
  });
});

test('a point level with a corner is not miscounted', () => {
  assert.equal(cityAt([L_SHAPED], at(2, 1)), L_SHAPED);
  assert.equal(cityAt([L_SHAPED], at(2, -1)), null);
});

test('a city that is not active serves nobody', () => {
  assert.equal(cityAt([{ ...L_SHAPED, active: false }], at(1, 1)), null);
});
