import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A loopback relay to `url` that holds each packet for half of `link.roundTripMs`, and counts `link.bytes`.
 * Unlike the browser's own throttling, it treats sockets and calls alike.
 */
export async function distantLink(url) {
  const { hostname, port } = new URL(url);
  const ends = new Set();
  const link = { roundTripMs: 0, bytes: 0 };

  function relay(from, to) {
    const later = (step) => setTimeout(step, link.roundTripMs / 2);
    ends.add(from.setNoDelay());
    from.on('data', (chunk) => {
      link.bytes += chunk.length;
      later(() => to.writable && to.write(chunk));
    });
    from.on('error', () => to.destroy());
    from.on('close', () => later(() => to.end()));
  }

  const server = createServer((near) => {
    const far = connect(port, hostname);
    relay(near, far);
    relay(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(link, {
    url: url.replace(`:${port}`, `:${server.address().port}`),
    close() {
      for (const end of ends) end.destroy();
      server.close();
    },
  });
}
