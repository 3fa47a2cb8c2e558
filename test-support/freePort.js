import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the range that the system hands out by itself, where any connection could take the port during a restart.
// fetch and browsers refuse some ports, the highest being 10080.
const PORTS = [11_000, 32_000];

/** A loopback port that is free now, for a program that must come back on the same address. */
export async function freePort() {
  const port = randomInt(...PORTS);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
