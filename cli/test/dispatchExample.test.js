import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fareOfClass } from '../../core/fares.js';
import { createDeployment, DISPATCH_KEY } from '../../test-support/deployment.js';
import { accept, search } from '../../test-support/rides.js';
import { startServerProcess } from '../../test-support/serverProcess.js';

const [, example] = /```js\n([^]*?)```/.exec(readFileSync(new URL('../../docs/dispatch.md', import.meta.url), 'utf8'));

test('the client in docs/dispatch.md serves a search made before it connects, and one made after', async (t) => {
  const deployment = await createDeployment({ env: { OFFER_TTL_S: '120' } });
  t.after(deployment.close);
  const server = await startServerProcess(deployment);
  const rider = await server.signIn();

  async function ride(booking) {
    const socket = await rider.follow(booking);
    const { offers } = await rider.get(`/bookings/${booking.id}`);
    await accept(rider, offers[0] ?? (await socket.event('offer')));
    const { finalFare } = await socket.event('booking:status', { status: 'completed' });
    socket.close();
    assert.equal(finalFare, fareOfClass(booking, 'sedan').low);
  }

  const waiting = await search(rider);
  const client = spawn(process.execPath, ['--input-type=module', '--eval', example], {
    cwd: import.meta.dirname,
    env: { CITYCAB_URL: server.url, DISPATCH_KEY },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  deployment.onClose(() => client.kill());
  await ride(waiting);
  await ride(await search(rider));
});
