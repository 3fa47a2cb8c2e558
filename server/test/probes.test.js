import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../test-support/movableClock.js';
import { LOCAL_TRIP } from '../../test-support/samples.js';
import { has, refuses, times } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const probing = (key) => ({ key, headers: { 'idempotency-probe': '1' } });

serverSuite('asking what a lost call did', (server) => {
  const later = () => ({
    ...LOCAL_TRIP,
    mode: 'later',
    carClass: 'suv',
    fareMode: 'exact',
    scheduledAt: server.clock.iso(HOUR),
  });

  test('gives the answer of a call that arrived, and bars one that had not', async () => {
    const rider = await server.signIn();
    const { id } = await rider.post('/bookings', later(), { key: 'arrived' });
    has(await rider.post('/bookings', later(), probing('arrived')), { id });

    await refuses(rider.post('/bookings', later(), probing('delayed')), 'NOT_DONE');
    await refuses(rider.post('/bookings', later(), { key: 'delayed' }), 'NOT_DONE');
    await refuses(rider.post('/bookings', later(), probing()), 'INVALID_INPUT');
    assert.equal((await rider.get('/bookings')).length, 1);
  });

  test('is true even as it races the call', async () => {
    const rider = await server.signIn();
    const send = (options) => rider.request('POST', '/bookings', { body: later(), ...options });
    const pairs = await Promise.all(
      times(20, (turn) => {
        const calls = [probing(`key ${turn}`), { key: `key ${turn}` }];
        return Promise.all((turn % 2 ? calls : calls.reverse()).map(send));
      }),
    );
    for (const [one, other] of pairs) assert.deepEqual([one.status, one.body.id], [other.status, other.body.id]);
    assert.equal((await rider.get('/bookings')).length, pairs.filter(([{ status }]) => status === 200).length);
  });

  test('covers a PUT, which may still be repeated', async () => {
    const rider = await server.signIn();
    for (const name of ['Asha', 'Asha']) has(await rider.put('/me', { name }, { key: 'arrived' }), { name });
    has(await rider.request('PUT', '/me', { body: { name: 'Other' }, ...probing('arrived') }), { status: 204 });

    await refuses(rider.put('/me', { name: 'Other' }, probing('delayed')), 'NOT_DONE');
    await refuses(rider.put('/me', { name: 'Other' }, { key: 'delayed' }), 'NOT_DONE');
    has(await rider.get('/me'), { name: 'Asha' });
  });
});
