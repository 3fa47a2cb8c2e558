import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A relay on loopback in front of `url`, standing in for a network that fails. Use its `url` in place of that one.
 * Assign a test of the bytes that a client sends to `cutsBefore` or `cutsAfter` to hang up on it, with those bytes
 * lost or delivered; or to `silencesBefore` to set `isSilent`, under which nothing passes, not even a hang-up.
 */
export async function startLink(t, url) {
  const target = new URL(url);
  const sockets = [];
  const link = { cutsBefore: null, cutsAfter: null, silencesBefore: null, cuts: 0, isSilent: false };

  function relay(client) {
    const upstream = connect(Number(target.port), '127.0.0.1');
    sockets.push(client, upstream);
    // A reset is what this relay is for, and 'close' follows it.
    for (const socket of [client, upstream]) socket.setNoDelay().on('error', () => socket.destroy());
    client.on('close', () => link.isSilent || upstream.end());
    upstream.on('close', () => link.isSilent || client.end());
    upstream.on('data', (bytes) => link.isSilent || client.write(bytes));
    client.on('data', (bytes) => {
      if (link.silencesBefore?.(bytes)) link.isSilent = true;
      if (link.isSilent) return;
      const isLost = link.cutsBefore?.(bytes);
      if (!isLost) upstream.write(bytes);
      if (!isLost && !link.cutsAfter?.(bytes)) return;
      link.cuts++;
      client.destroy();
    });
  }

  const listener = createServer(relay).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  link.url = url.replace(`:${target.port}`, `:${listener.address().port}`);
  t.after(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });
  return link;
}
