import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../test-support/apiClient.js';
import { DISPATCH_KEY } from '../../test-support/deployment.js';
import { recordingSocket } from '../../test-support/recordingSocket.js';
import { accept, bid, driveTo, rideAt, schedule, walkUpTrip } from '../../test-support/rides.js';
import { PLACES } from '../../test-support/samples.js';
import { has } from './support/checks.js';
import { operationsOf, send } from './support/openApi.js';
import { cancel, pay } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';
import { storedRows } from './support/storedRows.js';
import { validCall } from './support/validCalls.js';

const PUBLIC = [
  '/health',
  '/config',
  '/cities',
  '/fare-rules',
  '/rental-packages',
  '/promos',
  '/auth/otp',
  '/auth/verify',
  '/delete-account',
];

serverSuite('doors', (server, database) => {
  const behind = async (wanted) => (await operationsOf(server)).filter(({ door }) => door === wanted);

  async function revokedToken() {
    const signedOut = await server.signIn();
    await signedOut.post('/auth/sign-out');
    return signedOut.token;
  }

  async function validCallsBehind(door) {
    const calls = [];
    for (const operation of await behind(door)) {
      const valid = await validCall(server, operation);
      calls.push({ operation, ...valid, revoked: await revokedToken() });
    }
    await server.sweep();
    return calls;
  }

  test('only the listed routes are public, and dispatch’s are all under /dispatch', async () => {
    assert.deepEqual((await behind('public')).map(({ path }) => path).sort(), PUBLIC.toSorted());
    for (const { path, door } of await operationsOf(server)) {
      assert.equal(door === 'dispatch', path.startsWith('/dispatch/'), path);
    }
  });

  for (const door of ['rider', 'dispatch']) {
    test(`no ${door} route opens to no credential, a revoked one, a near miss or the other kind`, async () => {
      const calls = await validCallsBehind(door);
      const before = await storedRows(server, database);
      for (const { operation, call, rider, revoked } of calls) {
        const [right, otherKind] = door === 'rider' ? [rider.token, DISPATCH_KEY] : [DISPATCH_KEY, rider.token];
        for (const token of [undefined, revoked, otherKind, right.slice(0, -1), `${right}0`, rider.user.id]) {
          const { status, body } = await send(apiClient(server.url, token), operation, call);
          assert.deepEqual([status, body.code], [401, 'UNAUTHORIZED'], operation.name);
        }
      }
      assert.deepEqual(await storedRows(server, database), before);
    });
  }

  test('no route shows or changes another rider’s data, and naming it is answered as if it did not exist', async () => {
    const calls = await validCallsBehind('rider');
    const ownersRows = async () =>
      Object.values(await storedRows(server, database))
        .flat()
        .filter((row) => calls.some(({ rider }) => row.includes(rider.user.id)));
    const before = await ownersRows();

    for (const { operation, call, rider, isPrivate } of calls) {
      const stranger = await server.signIn({ email: 'stranger@example.com' });
      const { status, body } = await send(stranger, operation, call);
      for (const trace of [rider.user.id, rider.phone])
        assert.ok(!JSON.stringify(body).includes(trace), operation.name);
      if (isPrivate) assert.deepEqual([status, body.code], [404, 'NOT_FOUND'], operation.name);
    }
    assert.deepEqual(await ownersRows(), before);
  });

  test('each socket opens only to its own kind of credential', async () => {
    const rider = await server.signIn();
    const revoked = await revokedToken();
    for (const [namespace, field, otherKind, wrongField] of [
      ['/', 'token', DISPATCH_KEY, { key: DISPATCH_KEY }],
      ['/dispatch', 'key', rider.token, { token: rider.token }],
    ]) {
      const wrongValues = [undefined, '', revoked, otherKind, true, [rider.token], [DISPATCH_KEY], { length: 22 }];
      for (const auth of [wrongField, ...wrongValues.map((value) => ({ [field]: value }))]) {
        await assert.rejects(recordingSocket(server.url + namespace, auth), { data: { code: 'UNAUTHORIZED' } });
      }
    }
  });

  test('a rider’s socket cannot join, leave or overhear another’s booking, or an ownerless one', async () => {
    const { rider, driver, booking } = await rideAt(server, 'offered');
    const stranger = await server.signIn();
    const [owner, listener] = [await rider.follow(booking), await stranger.connect()];
    const hailed = (await walkUpTrip(server)).booking;
    for (const id of [booking.id, hailed.id, rider.user.id, owner.socket.id]) {
      assert.deepEqual(await listener.join(id), { ok: false, code: 'NOT_FOUND' });
      listener.leave(id);
    }

    const accepted = await accept(rider, await bid(server, booking, driver));
    await server.dispatch.locate(driver, PLACES.bandra);
    await driveTo(server, accepted, 'completed');
    await pay(rider, booking, 'cash');
    await walkUpTrip(server, { origin: 'counter', phone: rider.phone });
    await owner.event('booking:added');
    const heard = new Set(owner.events.map(({ name }) => name));
    assert.deepEqual(heard, new Set(['offer', 'offer:expired', 'booking:status', 'ping', 'booking:added']));

    const own = await schedule(server, stranger);
    await listener.join(own.id);
    await cancel(stranger, own);
    has(await listener.event('booking:status'), { id: own.id });
    assert.equal(listener.events.length, 1);
  });

  test('the database holds no token and no sign-in code', async () => {
    const rider = await server.signIn();
    await server.visitor.post('/auth/otp', { phone: rider.phone });
    const rows = await storedRows(server, database);
    assert.ok(!JSON.stringify(rows).includes(rider.token));
    const code = new RegExp(`\\b${server.gateways.sms.codeFor(rider.phone)}\\b`);
    for (const row of Object.values(rows).flat()) if (row.includes(rider.phone)) assert.doesNotMatch(row, code);
  });
});
