import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sized } from './support/sized.js';
import { SHAPES, startServers } from './support/startServers.js';
import { startTraffic } from './support/startTraffic.js';

const KILLS = sized(4, 100);

for (const { name, skip, onPostgres } of SHAPES) {
  test(`${KILLS} kills under load lose and double nothing (${name})`, { skip }, async (t) => {
    const { servers } = await startServers(t, { onPostgres });
    const traffic = startTraffic(t, servers);

    for (let kill = 0; kill < KILLS; kill++) {
      // An uneven stride, so that kills land on every step of a trip.
      await traffic.untilMore('acknowledged', 40 + ((kill * 37) % 61));
      const victim = servers[kill % servers.length];
      assert.equal((await victim.kill()).signal, 'SIGKILL');
      await victim.start();
    }

    await traffic.finishAndAudit();
    assert.ok(traffic.counts.cutOff > 0, 'no kill landed on a call');
  });
}
