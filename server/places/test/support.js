import assert from 'node:assert/strict';
import { scratchFolder } from '../../../test-support/scratchFolder.js';
import { loadOperator } from '../../operator/loadOperator.js';
import { openGeography } from '../openGeography.js';
import { findValhalla, VALHALLA_PACKAGE } from '../osm/valhalla.js';

export const { cities } = await loadOperator();
export const cityNamed = (id) => cities.find((city) => city.id === id);

export const labelsOf = (places) => places.map((place) => place.label);

/** The `skip` option of a test that needs the routing engine. CI never skips, so there such a test fails instead. */
export const skipWithoutEngine = !findValhalla() && process.env.CI !== 'true' && `${VALHALLA_PACKAGE} is not installed`;

const strictLog = { warn: assert.fail, error: ({ err }) => assert.fail(err) };

/** A folder that is removed when the test, or the file, ends. `owner` has node:test's `after`. */
export async function folderFor(owner) {
  const { path, remove } = await scratchFolder();
  owner.after(remove);
  return path;
}

/** A geography that fails the test if it logs a problem. */
export async function geographyFor(owner, options = {}) {
  const mapDir = options.mapDir ?? (await folderFor(owner));
  const geography = await openGeography({ cities, log: strictLog, ...options, mapDir });
  owner.after(() => geography.close());
  return geography;
}
