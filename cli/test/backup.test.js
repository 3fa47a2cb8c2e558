import assert from 'node:assert/strict';
import { chmodSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { BUILT_IN_FILE } from '../../server/operator/loadOperator.js';
import { pay, refund, riderWithWallet, whenPayment } from '../../server/test/support/riders.js';
import { createDeployment } from '../../test-support/deployment.js';
import { loadRelease } from '../../test-support/releasedData.js';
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

  const restore = (file) => runToEnd(['restore', file], { cwd: folder, env: deployment.envWith() });
  assert.match((await restore('copy.sqlite')).output, /A running server is using/);

  // Twice, and each time after a crash that leaves the latest changes in the log.
  for (const name of ['First', 'Second']) {
    assert.equal((await driveTo(server, booking, 'completed')).finalFare, booking.quotedFare);
    await rider.put('/me', { name });
    await server.kill();
    const [, keptIn] = /kept in (.*)/.exec((await restore('copy.sqlite')).output);
    const kept = new Sqlite(join(keptIn, 'citycab.sqlite'));
    assert.deepEqual(kept.prepare('select name from users').all(), [{ name }]);
    kept.close();
    await server.start();
    assert.equal((await rider.get(`/bookings/${booking.id}`)).status, 'on_trip');
  }
});

test('a trip that is paid and refunded again after a restore moves its money once', async (t) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const gateway = deployment.gateways.payment;
  const run = (...words) => runToEnd(words, { cwd: deployment.folder, env: deployment.envWith() });
  const server = await startServerProcess(deployment);
  const { rider, choices } = await riderWithWallet(server);
  const { booking } = await rideAt(server, 'on_trip', { rider, choices });
  await run('backup', 'copy');

  // The first time, a try that never reached the gateway comes before the one that pays.
  await gateway.close();
  await driveTo(server, booking, 'completed');
  await whenPayment(rider, booking, 'unpaid');
  await gateway.reopen();
  await refund(server, await pay(rider, booking, 'wallet'), { amount: 100 });

  await server.kill();
  await run('restore', 'copy');
  await server.start();
  await driveTo(server, booking, 'completed');
  const [payment] = (await whenPayment(rider, booking, 'paid')).payments;
  assert.equal((await refund(server, payment, { amount: 100 })).refundedAmount, 100);
  assert.deepEqual([gateway.charges.length, gateway.refunds.length], [1, 1]);
});

test('a restore never gives out an invoice’s number again, also from a first-release backup', async (t) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const { folder } = deployment;
  const run = (...words) => runToEnd(words, { cwd: folder, env: deployment.envWith() });
  const OPERATOR_FILE = join(folder, 'operator.yaml');
  writeFileSync(OPERATOR_FILE, readFileSync(BUILT_IN_FILE, 'utf8').replace(/^#( +(name|address|gstin):)/gm, '$1'));
  await loadRelease(deployment, '0.1.0');
  await run('backup', 'first-release');
  const server = await startServerProcess(deployment, { env: { OPERATOR_FILE } });

  let rides = 0;
  async function serialsOfRefundedRide() {
    const rider = await server.signIn({ phone: `+91981234000${rides}` });
    const driver = await server.dispatch.addDriver({ id: `invoiced-${rides++}` });
    const { booking } = await rideAt(server, 'completed', { rider, driver });
    const payment = await pay(rider, booking, 'cash');
    await refund(server, payment);
    const page = await rider.get(`/bookings/${booking.id}/invoice`);
    return [/INV\d+-(\d+)/, /CRN\d+-(\d+)/].map((number) => Number(number.exec(page)[1]));
  }

  await serialsOfRefundedRide();
  await run('backup', 'copy');
  let [invoice, note] = await serialsOfRefundedRide();
  for (const backup of ['copy', 'first-release']) {
    await server.kill();
    assert.equal((await run('restore', backup)).code, 0);
    await server.start();
    const [nextInvoice, nextNote] = await serialsOfRefundedRide();
    // The recorded database has a pending charge, which takes an invoice of its own.
    assert.ok(nextInvoice > invoice && nextNote === note + 1, `${backup}: ${nextInvoice} and ${nextNote}`);
    [invoice, note] = [nextInvoice, nextNote];
  }

  await server.stop();
  writeFileSync(join(folder, 'data/citycab.sqlite'), 'not a database, though long enough to have a header'.repeat(10));
  const { code, output } = await run('restore', 'copy');
  assert.equal(code, 0, output);
  assert.match(output, /last invoice numbers could not be read/);
});

test('a file that is not a whole backup of a known release is refused, and the database is left alone', async (t) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const { folder } = deployment;
  const run = (...words) => runToEnd(words, { cwd: folder, env: deployment.envWith() });
  const server = await startServerProcess(deployment);
  await rideAt(server, 'on_trip');
  await server.stop();
  await run('backup', 'copy');
  const whole = readFileSync(join(folder, 'copy'));
  const spoiled = {
    empty: '',
    text: 'not a database, though long enough to have a header'.repeat(10),
    'cut-short': whole.subarray(0, whole.length / 2),
    damaged: Buffer.from(whole).fill(7, whole.length / 2),
    newer: whole,
  };
  for (const [name, bytes] of Object.entries(spoiled)) writeFileSync(join(folder, name), bytes);
  new Sqlite(join(folder, 'newer')).exec("insert into kysely_migration values ('999-later', '2099-01-01')").close();

  const live = () => readFileSync(join(folder, 'data/citycab.sqlite'));
  const before = live();
  for (const name of [...Object.keys(spoiled), 'missing']) {
    const { code, output } = await run('restore', name);
    assert.equal(code, 1, name);
    assert.match(output, /^citycab: .*(nothing was changed|There is no file)/, name);
  }
  assert.deepEqual(live(), before);
});

test('the embedded database is private in any folder, and serves one server at a time', async (t) => {
  const deployment = await createDeployment();
  t.after(deployment.close);
  const data = join(deployment.folder, 'data');
  mkdirSync(data);
  chmodSync(data, 0o755);
  writeFileSync(join(data, 'citycab.sqlite'), '', { mode: 0o644 });
  const server = await startServerProcess(deployment);
  await server.signIn();
  for (const end of ['', '-wal', '-shm']) assert.equal(statSync(join(data, `citycab.sqlite${end}`)).mode & 0o077, 0);

  const second = await runToEnd(['serve'], { env: deployment.envWith({ PORT: '0' }) });
  assert.equal(second.code, 1);
  assert.match(second.output, /A running server is using/);
  await server.signIn();
});
