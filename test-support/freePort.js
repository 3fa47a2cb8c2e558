import { once } from 'node:events';
import { createServer } from 'node:net';

/** A loopback port that is free now, for a program that must come back on the same address. */
export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
