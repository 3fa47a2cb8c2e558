import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { Server } from 'socket.io';
import { skipWithoutPostgres, startPostgres } from '../../test-support/postgres.js';
import { createLogger } from '../http/createLogger.js';
import { createBus } from '../realtime/createBus.js';
import { relayOverPostgres } from '../realtime/relayOverPostgres.js';

test(
  'events of every size around a notification’s limit cross between servers',
  { skip: skipWithoutPostgres },
  async (t) => {
    const postgres = await startPostgres({ fsync: false });
    const settings = { databaseUrl: await postgres.createDatabase() };
    const [sender, hearer] = [createBus(), createBus()];
    const leaves = [];
    t.after(() => Promise.all(leaves.map((leave) => leave())).then(postgres.close));
    for (const bus of [sender, hearer]) {
      leaves.push(await relayOverPostgres(new Server(createServer()), { bus, settings, log: createLogger('warn') }));
    }

    let hear;
    hearer.on('text', (text) => hear(text.length));
    hearer.on('gap', () => hear('lost'));
    for (let length = 7800; length <= 8000; length++) {
      const heard = new Promise((resolve) => (hear = resolve));
      sender.publish('text', 'x'.repeat(length));
      assert.equal(await heard, length);
    }
  },
);
