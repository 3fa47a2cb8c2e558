import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { metresBetween } from '../../core/geo.js';
import { BUILT_IN_FILE } from '../../server/operator/loadOperator.js';
import { createDeployment } from '../../test-support/deployment.js';
import { movableClock } from '../../test-support/movableClock.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { rideAt } from '../../test-support/rides.js';
import { LOCAL_TRIP, PLACES } from '../../test-support/samples.js';
import { startTestServer } from '../../test-support/testServer.js';
import { runToEnd } from './startCommand.js';

const sample = readFileSync(BUILT_IN_FILE, 'utf8');
const check = (deployment, env) => runToEnd(['check'], { cwd: deployment.folder, env: deployment.envWith(env) });

function fileOf({ folder }, content) {
  writeFileSync(join(folder, 'operator.yaml'), content);
  return { OPERATOR_FILE: join(folder, 'operator.yaml') };
}

test('check lists what a launch lacks, until it is supplied, and makes nothing', async (t) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const bare = await check(deployment, { SMS_URL: undefined });
  assert.equal(bare.code, 0, bare.output);
  for (const gap of [
    'SMS_URL',
    'PUBLIC_URL',
    'OPERATOR_FILE',
    'company.name',
    'company.sosPhone',
    'No map covers Mumbai',
  ]) {
    assert.ok(bare.output.includes(`\n- ${gap}`), gap);
  }
  assert.ok(!existsSync(join(deployment.folder, 'data')));

  const file = fileOf(deployment, sample.replace(/^# {3}/gm, '  '));
  const { output } = await check(deployment, {
    ...file,
    PUBLIC_URL: 'https://cabs.example.com',
    TRUST_PROXY: 'loopback',
  });
  assert.deepEqual(output.match(/^- \w+ \w+/gm), ['- No map']);

  const mistaken = await check(deployment, fileOf(deployment, sample.replace('perKm: 16', 'perKm: sixteen')));
  assert.equal(mistaken.code, 1);
  assert.match(mistaken.output, /cities\[mumbai\].fares.local.sedan.perKm must be rupees/);
});

onBothDatabases('check beside a running server', (database) => {
  test('prints values that, once pasted, make quotes match the meters', async (t) => {
    const clock = movableClock({ startAt: Date.parse('2030-01-07T18:10+05:30') });
    const server = await startTestServer({ database, clock, rushHours: true });
    t.after(server.close);
    const trip = { ...LOCAL_TRIP, drop: PLACES.colaba };
    const meter = { distanceM: Math.round(1.5 * metresBetween(trip.pickup, trip.drop)), durationS: 75 * 60 };
    const oddOnes = [
      { ...meter, durationS: 300 * 60 },
      { distanceM: 150, durationS: 60 },
    ];
    for (const reading of [...Array(5).fill(meter), ...oddOnes])
      await rideAt(server, 'completed', { trip, meter: reading });

    const { code, output } = await check(server.deployment);
    assert.equal(code, 0, output);
    assert.match(output, /Mumbai: .*\n.*\n +18:00 +6 +\+11% +\+\d\d%\n +all +6 /);
    const [pasted] = / +paceByHour: .*\n +detourFactor: .*\n/.exec(output);
    await server.restart({ env: fileOf(server.deployment, sample.replace('    name: Mumbai\n', `$&${pasted}`)) });
    const quote = await (await server.signIn()).post('/quotes', trip);
    for (const figure of ['distanceM', 'durationS']) {
      assert.ok(Math.abs(quote[figure] / meter[figure] - 1) < 0.01, `${figure} is ${quote[figure]}`);
    }
  });
});
