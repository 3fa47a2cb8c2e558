import assert from 'node:assert/strict';
import { test } from 'node:test';
import { search } from '../../test-support/rides.js';
import { fileWithout } from '../../test-support/operatorFiles.js';
import { waitFor } from '../../test-support/waitFor.js';
import { startTestDemo } from './startTestDemo.js';

test('in a city with no hatchbacks, the fleet bids and takes street hails in the other classes', async (t) => {
  const demo = await startTestDemo({ OPERATOR_FILE: await fileWithout('hatchback', t) });
  t.after(demo.close);
  const rider = await demo.signIn();
  const classesOf = ({ offers }) => [...new Set(offers.map(({ carClass }) => carClass))].sort();
  const booking = await rider.until(await search(rider), (searching) => classesOf(searching).length >= 2);
  assert.deepEqual(classesOf(booking), ['sedan', 'suv']);
  await waitFor(async () => (await demo.visitor.get('/demo/cabs')).length === 2, 'two cabs to tag');
});
