import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDeployment } from '../../test-support/deployment.js';
import { onBothDatabases } from '../../test-support/onBothDatabases.js';
import { defineQuery } from '../db/defineQuery.js';
import { openDatabase } from '../db/openDatabase.js';
import { createLogger } from '../http/createLogger.js';
import { createBus } from '../realtime/createBus.js';
import { readSettings } from '../settings.js';

const insert = defineQuery((db, p) => db.insertInto('allowances').values({ key: p.key, used: 0, expires_at: 0 }));
const listKeys = defineQuery((db) => db.selectFrom('allowances').select('key'));

onBothDatabases('an action that misbehaves', (database) => {
  async function open(t) {
    const deployment = await createDeployment({ database });
    const settings = readSettings(deployment.envWith());
    const db = await openDatabase({ settings, bus: createBus(), log: createLogger('error') });
    t.after(() => db.close().then(deployment.close));
    // On a connection of its own, which sees only what is committed.
    const stored = async () =>
      (await deployment.query('select key from allowances order by key')).map(({ key }) => key);
    return { db, stored, add: (key) => db.write((tx) => insert(tx, { key })) };
  }

  test('by awaiting something else is all or nothing, shows nobody its half, and spares its neighbours', async (t) => {
    const { db, stored, add } = await open(t);
    let read;
    const outcomes = await Promise.allSettled([
      add('before'),
      db.write(async (tx) => {
        await insert(tx, { key: 'first half' });
        read = listKeys(db);
        await sleep(50);
        await insert(tx, { key: 'second half' });
        throw new Error('It fails in the end');
      }),
      add('later'),
    ]);
    await sleep(100);
    assert.deepEqual(
      outcomes.map(({ status }) => status),
      ['fulfilled', 'rejected', 'fulfilled'],
    );
    if (database.name === 'sqlite') assert.match(outcomes[1].reason.message, /awaited something other/);
    assert.ok((await read).every(({ key }) => !key.includes('half')));
    assert.deepEqual(await stored(), ['before', 'later']);
  });

  test('by leaving a query behind, as it throws or returns, does not cost the next write its commit', async (t) => {
    const { db, stored, add } = await open(t);
    const throwing = db.write((tx) => {
      insert(tx, { key: 'thrown' });
      throw new Error('In the same tick');
    });
    await assert.rejects(throwing, /same tick/);
    await add('next');
    assert.deepEqual(await stored(), ['next']);

    await db.write(async (tx) => void insert(tx, { key: 'returned' }));
    assert.deepEqual(await stored(), ['next', 'returned']);
  });

  test('by hiding a failed query is never acknowledged for what was not committed', async (t) => {
    const { db, stored } = await open(t);
    const [outcome] = await Promise.allSettled([
      db.write(async (tx) => {
        await insert(tx, { key: 'twice' });
        await assert.rejects(insert(tx, { key: 'twice' }));
      }),
    ]);
    assert.deepEqual(await stored(), outcome.status === 'fulfilled' ? ['twice'] : []);
  });

  test('by keeping its transaction cannot use it afterwards', async (t) => {
    const { db, stored } = await open(t);
    const kept = await db.write(async (tx) => tx);
    await assert.rejects(insert(kept, { key: 'late' }), /after its write had ended/);
    assert.deepEqual(await stored(), []);
  });
});
