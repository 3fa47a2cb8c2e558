import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { TEMPLATES } from '../texts/templates.js';

test('the manual gives the exact wording of every text, since operators register it from there', () => {
  const manual = readFileSync(new URL('../../docs/gateways.md', import.meta.url), 'utf8');
  const rows = manual.matchAll(/^\| `(\w+)` \| (.*City Cab.*) \|$/gm);
  assert.deepEqual(Object.fromEntries([...rows].map(([, name, wording]) => [name, wording])), TEMPLATES);
});
