import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createDeployment } from '../../test-support/deployment.js';
import { driveTo, rideAt } from '../../test-support/rides.js';
import { startServerProcess } from '../../test-support/serverProcess.js';
import { runToEnd } from './startCommand.js';

test('a backup taken while the server is writing restores riders, sessions and a trip under way', async (t) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const { folder } = deployment;
  const server = await startServerProcess(deployment);
  const { rider, booking } = await rideAt(server, 'on_trip');
  const backUp = (file) => runToEnd(['backup', file], { cwd: folder, env: deployment.envWith() });

  let outcome;
  backUp('copy.sqlite').then((ended) => (outcome = ended));
  while (!outcome) await rider.put('/me', { name: `Asha ${Math.random()}` });
  assert.equal(outcome.code, 0, outcome.output);
  assert.equal(statSync(join(folder, 'copy.sqlite')).mode & 0o077, 0);
  assert.match((await backUp('copy.sqlite')).output, /already exists/);
  assert.match((await backUp('nowhere/copy.sqlite')).output, /could not be copied to nowhere/);
  assert.deepEqual(readdirSync(folder).sort(), ['copy.sqlite', 'data']);

  await driveTo(server, booking, 'completed');
  await server.kill();
  const DATA_DIR = join(folder, 'restored');
  mkdirSync(DATA_DIR);
  copyFileSync(join(folder, 'copy.sqlite'), join(DATA_DIR, 'citycab.sqlite'));
  await server.start({ env: { DATA_DIR } });

  assert.equal((await rider.get(`/bookings/${booking.id}`)).status, 'on_trip');
  assert.equal((await driveTo(server, booking, 'completed')).finalFare, booking.quotedFare);
});
