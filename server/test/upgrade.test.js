import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDeployment } from '../../test-support/deployment.js';
import { movableClock } from '../../test-support/movableClock.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { addFirstReleaseTrips, loadRelease, runStatements } from '../../test-support/releasedData.js';
import { runCommand } from '../../test-support/serverProcess.js';
import { startTestServer } from '../../test-support/testServer.js';
import { waitFor } from '../../test-support/waitFor.js';
import { has } from './support/checks.js';

const TRIPS = 10_000;

onBothDatabases('upgrading the first release’s database', (database) => {
  async function firstRelease(t) {
    const deployment = await createDeployment({ database });
    t.after(deployment.close);
    const { now, session, answers, unfinished } = await loadRelease(deployment, '0.1.0');
    const upgrade = async () =>
      (await startTestServer({ deployment, clock: movableClock({ startAt: now }) })).riderFor(session);
    return { deployment, now, answers, unfinished, upgrade };
  }

  test('keeps odd text as it was, but for what no database column can hold', async (t) => {
    const { deployment, answers, upgrade } = await firstRelease(t);
    // As JSON has them: a NUL, half an emoji, a backslash before "u0000", quotes and marks of direction.
    const odd = String.raw`a\u0000b \ud83d \\u0000 \"''; drop table users; -- $1 ? %\u202e 🚕`;
    const kept = 'ab \ufffd \\u0000 "\'; drop table users; -- $1 ? %\u202e 🚕';
    const swap = (table, text) => `update ${table} set data = replace(data, '"${text}"', '"${odd}"');`;
    const rated = Object.values(answers).find(({ rating }) => rating);
    await runStatements(
      deployment,
      [
        ...[String.raw`Two\nlines`, 'polite', rated.pickup.label].map((text) => swap('bookings', text)),
        ...[answers['/me'].name, "Ravi''s phone", 'Test Traders'].map((text) => swap('users', text)),
        swap('drivers', 'Test Driver 1'),
        swap('sos_events', '+919876543210'),
      ].join('\n'),
    );

    const rider = await upgrade();
    const trip = await rider.get(`/bookings/${rated.id}`);
    has(trip.rating, { comment: kept, tags: [kept] });
    has(trip.pickup, { label: kept });
    has(await rider.get('/me'), { name: kept });
    has(await rider.get('/me/contacts/1'), { name: kept });
    has(await rider.get('/me/business'), { company: kept });
    has((await rider.get('/sos'))[0], { sentTo: [kept] });
    assert.deepEqual(await deployment.query("select name from drivers where id = 'driver-1'"), [{ name: kept }]);
  });

  test('counts each driver’s record from their trips, and keeps every sticker of a shared cab', async (t) => {
    const { deployment, now, unfinished } = await firstRelease(t);
    await addFirstReleaseTrips(deployment, 24);
    await runStatements(
      deployment,
      `update bookings set data = replace(data, '"startedAt":"2027-01-06T06', '"startedAt":"2027-01-06T07')
        where id like '00000000-%1';
      insert into drivers select 'a-night-driver', car_class, plate, 'citycab:night', data
        from drivers where tag_qr = '${unfinished.sticker}';`,
    );

    const server = await startTestServer({ deployment, clock: movableClock({ startAt: now }) });
    const drivers = await server.dispatch.get('/dispatch/drivers');
    has(drivers[1], { id: 'driver-1', driverRecord: { trips: 25, cancelPct: 0, onTimePct: 88 } });
    assert.equal(drivers.filter(({ tagQr }) => tagQr === 'citycab:night').length, 2);
    const rider = await server.signIn({ phone: '+919812345678' });
    for (const qr of [unfinished.sticker, 'citycab:night'])
      has(await rider.post('/tags', { qr }), { status: 'on_trip' });
  });

  test('knows whose stored answers it holds, so that they go with a deleted account', async (t) => {
    const { deployment, now, answers, upgrade } = await firstRelease(t);
    const { id: userId, email } = answers['/me'];
    const { id: bookingId } = Object.values(answers).find(({ rating }) => rating);
    const stored = [{ userId }, { bookingId }, { sentTo: email }, { sentTo: answers['/me/business'].billingEmail }];
    const rows = stored.map((answer, index) => `('old-${index}', ${now + 60_000}, '${JSON.stringify(answer)}')`);
    await runStatements(deployment, `insert into answers values ${rows};`);

    await upgrade();
    const owners = await deployment.query("select user_id from answers where key like 'old-%'");
    assert.deepEqual(owners, Array(stored.length).fill({ user_id: userId }));
  });

  test('killed half way leaves it as it was, and the next start takes all of it', async (t) => {
    const { deployment, upgrade } = await firstRelease(t);
    await addFirstReleaseTrips(deployment, TRIPS, 10);
    const sizes = async () => {
      const counted = ['users', 'bookings', 'payments'].map((table) => `(select count(*) from ${table}) as ${table}`);
      return deployment.query(`select ${counted}`);
    };
    const oldRows = () => deployment.query('select sum(length(data)) as size from bookings');
    const [sizesBefore, rowsBefore] = [await sizes(), await oldRows()];

    const { child, ended, output } = runCommand(['serve'], {
      env: deployment.envWith({ PORT: '0', LOG_LEVEL: 'info' }),
    });
    t.after(() => child.kill('SIGKILL'));
    child.stdout.on('data', () => /"table":"bookings".*upgrading/.test(output()) && child.kill('SIGKILL'));
    await waitFor(() => child.signalCode, 'the upgrade to report progress');
    await ended;
    assert.deepEqual(await deployment.query('select name from kysely_migration'), [{ name: '001-first-release' }]);
    assert.deepEqual([await sizes(), await oldRows()], [sizesBefore, rowsBefore]);

    const rider = await upgrade();
    assert.deepEqual(await sizes(), sizesBefore);
    assert.equal((await rider.get('/bookings', { scope: 'past', limit: 200 })).length, 200);
  });
});
