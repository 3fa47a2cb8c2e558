import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { distantLink } from '../../test-support/distantLink.js';
import { queryPostgres, skipWithoutPostgres, startPostgres } from '../../test-support/postgres.js';
import { waitFor } from '../../test-support/waitFor.js';
import { createLogger } from '../http/createLogger.js';
import { createBus } from '../realtime/createBus.js';
import { relayOverPostgres } from '../realtime/relayOverPostgres.js';

/** Random, so that compression leaves it long. */
const textOf = (bytes) => `🚕 ${randomBytes(bytes).toString('base64')}`;

async function joinServer(t, databaseUrl) {
  const [bus, heard] = [createBus(), []];
  t.after(await relayOverPostgres({ bus, settings: { databaseUrl }, log: createLogger('error') }));
  bus.on('text', (text) => heard.push(text));
  bus.on('gap', () => heard.push('gap'));
  return {
    say: (text) => bus.publish('text', text),
    hears: (count) => waitFor(() => heard.length >= count && heard.splice(0), `${count} events`),
  };
}

describe('events between servers', { skip: skipWithoutPostgres }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres({ fsync: false })));
  after(() => postgres.close());

  test('cross whole, once and in order, whatever their size', async (t) => {
    const url = await postgres.createDatabase();
    const [sender, hearer] = [await joinServer(t, url), await joinServer(t, url)];
    const aroundOnePart = Array.from({ length: 200 }, (_, more) => 5650 + more);
    const texts = [500_000, 1, 30_000, 1, ...aroundOnePart].map(textOf);
    for (const text of texts) await sleep(8, sender.say(text));

    assert.deepEqual(await hearer.hears(texts.length), texts);
    assert.deepEqual(await sender.hears(texts.length), texts);
  });

  test('are not mixed up when two servers send long ones at once', async (t) => {
    const url = await postgres.createDatabase();
    const [hearer, ...senders] = await Promise.all([url, url, url].map((each) => joinServer(t, each)));
    for (let round = 0; round < 10; round++) {
      const texts = senders.map(() => textOf(100_000));
      senders.forEach((sender, index) => sender.say(texts[index]));
      assert.deepEqual((await hearer.hears(2)).sort(), texts.sort());
    }
  });

  test('keep up with a database that is far away', async (t) => {
    const url = await postgres.createDatabase();
    const link = await distantLink(url);
    const [sender, hearer] = [await joinServer(t, link.url), await joinServer(t, url)];
    t.after(link.close);
    link.roundTripMs = 100;
    const texts = Array.from({ length: 200 }, () => textOf(10));
    for (const text of texts) await sleep(8, sender.say(text));

    assert.deepEqual(await hearer.hears(texts.length), texts);
  });

  test('go on after a stray notification or a lost connection, each told as a gap', async (t) => {
    const url = await postgres.createDatabase();
    const [sender, hearer] = [await joinServer(t, url), await joinServer(t, url)];
    const cutOff = "select pg_terminate_backend(pid) from pg_stat_activity where query = 'listen citycab'";
    for (const mishap of ['notify citycab', cutOff]) {
      await queryPostgres(url, mishap);
      assert.deepEqual(await hearer.hears(1), ['gap']);
      sender.say('afterwards');
      assert.deepEqual(await hearer.hears(1), ['afterwards']);
    }
  });
});
