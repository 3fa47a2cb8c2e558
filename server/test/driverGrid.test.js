import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween } from '../../core/geo.js';
import { createDriverGrid } from '../drivers/createDriverGrid.js';

// Spread over a square of about 30 km, and the same in every run.
const pointOf = (index) => ({
  lat: 28.5 + ((index * Math.SQRT2) % 1) * 0.3,
  lng: 77 + ((index * Math.sqrt(3)) % 1) * 0.3,
});

for (const fleetSize of [12, 300, 20_000]) {
  test(`the nearest of ${fleetSize} drivers are those that measuring them all would give`, () => {
    const drivers = Array.from({ length: fleetSize }, (_, id) => ({ id, ...pointOf(id), cell: null }));
    const grid = createDriverGrid();
    drivers.forEach(grid.place);
    const wanted = { count: 8, radiusM: 10_000, accepts: ({ id }) => id % 4 > 0 };

    for (let search = 0; search < 200; search++) {
      const pickup = pointOf(fleetSize + search);
      const expected = drivers
        .filter(wanted.accepts)
        .map((driver) => ({ driver, metres: metresBetween(pickup, driver) }))
        .filter(({ metres }) => metres <= wanted.radiusM)
        .sort((a, b) => a.metres - b.metres)
        .slice(0, wanted.count)
        .map(({ driver }) => driver);
      assert.deepEqual(grid.nearest(pickup, wanted), expected);
    }
  });
}
