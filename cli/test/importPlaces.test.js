import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientsOf } from '../../test-support/clients.js';
import { createDeployment } from '../../test-support/deployment.js';
import { waitFor } from '../../test-support/waitFor.js';
import { runToEnd, startCommand } from './startCommand.js';

test('import-places names a bad row; serve finds a good list, and says which cities have no map', async (t) => {
  const deployment = await createDeployment();
  t.after(() => deployment.close());
  const options = { env: deployment.envWith() };
  const file = join(deployment.folder, 'stops.txt');
  const importing = (row) => {
    writeFileSync(file, `stop_id,stop_name,stop_lat,stop_lon\n${row}\n`);
    return runToEnd(['import-places', file], options);
  };

  const refused = await importing('1,Zebra Gate,north,72.85');
  assert.equal(refused.code, 1);
  assert.match(
    refused.output,
    /^citycab: Nothing was imported.*\n {2}row 2: the latitude of Zebra Gate is "north".*\n$/,
  );
  assert.equal((await importing('1,Zebra Gate,19.1,72.85')).code, 0);

  const { url, output } = await startCommand(t, 'serve', options);
  await waitFor(() => /^No map for Mumbai, .*Kolkata.*import-map\.$/m.test(output()), 'the line on maps');
  const rider = await clientsOf(url, deployment).signIn();
  const [{ label, lat, match }] = await rider.get('/places', { q: 'zebra gate', lat: 19, lng: 72.8 });
  assert.deepEqual([label, lat, match], ['Zebra Gate', 19.1, 'exact']);
});
