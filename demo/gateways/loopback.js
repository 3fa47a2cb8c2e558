// What the three stand-in gateways share. Each takes these options:
//
//   port   where to listen on 127.0.0.1; by default, any free port.
//   keep   how many of the latest calls and records to hold; by default, all.
//   fault  how to misbehave: 'down' refuses a call without acting, 'drop' acts and then hangs up, and a number
//          waits that many milliseconds first. It may be a function of the call that gives one of those or nothing,
//          and an async one holds the call until it settles. Assign `gateway.fault` to change it later.
//
// After `close()`, `reopen()` listens on the same port again with nothing forgotten.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';

export function retain(list, item, keep) {
  if (list.push(item) > keep) list.shift();
}

export function remember(map, key, value, keep) {
  map.set(key, value);
  if (map.size > keep) map.delete(map.keys().next().value);
  return value;
}

export async function faultFor(call, { fault }) {
  const outcome = typeof fault === 'function' ? await fault(call) : fault;
  if (typeof outcome === 'number') await wait(outcome, null, { ref: false });
  return outcome;
}

/** Gives `gateway` its url, close and reopen. `newServer` makes a net.Server that is not yet listening. */
export async function listenOnLoopback(gateway, { scheme, port = 0, newServer }) {
  const sockets = new Set();
  let server;

  gateway.reopen = async () => {
    server = newServer(sockets).on('connection', (socket) => {
      sockets.add(socket.once('close', () => sockets.delete(socket)));
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.address().port;
  };
  gateway.close = async () => {
    const closed = new Promise((resolve) => server.close(resolve));
    for (const socket of sockets) socket.destroy();
    await closed;
  };

  await gateway.reopen();
  gateway.url = `${scheme}://127.0.0.1:${port}`;
  return gateway;
}

/** Answers each JSON POST with what `act` returns for it. If `act` throws, the call was a bad one. */
export function serveJson(gateway, { port, act }) {
  // No connection is kept alive, so the first call after `close()` is always refused, never cut off.
  const headers = { 'content-type': 'application/json', connection: 'close' };

  async function respond(request, response) {
    const reply = (status, body) => response.writeHead(status, headers).end(JSON.stringify(body));
    try {
      const call = await json(request);
      const fault = await faultFor(call, gateway);
      if (fault === 'down') return reply(503, { error: 'The gateway is down.' });
      const answer = act(call);
      return fault === 'drop' ? response.destroy() : reply(200, answer);
    } catch (error) {
      return reply(400, { error: error.message });
    }
  }
  return listenOnLoopback(gateway, { scheme: 'http', port, newServer: () => createServer(respond) });
}
