import { isIPv6 } from 'node:net';
import { SetupError } from '../server/SetupError.js';

const LOOPBACK_OF = { '0.0.0.0': '127.0.0.1', '::': '::1' };

function listenMistake({ code, message }, { host, port }) {
  if (code === 'EADDRINUSE') return `PORT ${port} is already in use. Stop what is using it, or set another PORT.`;
  if (code === 'EACCES') return `PORT ${port} is closed to this user. Set one above 1023.`;
  return `HOST ${host} is not an address of this machine (${message}).`;
}

/** Starts listening, and gives the address at which this machine reaches the server. */
export async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw ['listen', 'getaddrinfo'].includes(error.syscall)
      ? new SetupError(listenMistake(error, { host, port }))
      : error;
  }
  const address = LOOPBACK_OF[host] ?? host;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${app.server.address().port}`;
}
