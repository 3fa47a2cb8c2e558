/**
 * Puts the page's calls and socket on a link that a test can break. Pass `link.before` to `open`.
 * While it is cut, calls fail and sockets stay open but carry nothing.
 */
export function breakableLink() {
  let isCut = false;
  let cutAt = null;

  async function carry(route) {
    const request = route.request();
    if (!['xhr', 'fetch'].includes(request.resourceType())) return route.fallback();
    if (isCut) return route.abort();
    if (!cutAt?.pattern.test(request.url()) || request.method() === 'GET') return route.fallback();
    const { arrives } = cutAt;
    [isCut, cutAt] = [true, null];
    if (arrives) await route.fetch();
    return route.abort();
  }

  function carrySocket(socket) {
    if (isCut) return socket.close();
    const server = socket.connectToServer();
    // A link that has lost a message never carries another.
    let isBroken = false;
    const relayTo = (end) => (message) => (isBroken ||= isCut) || end.send(message);
    socket.onMessage(relayTo(server));
    return server.onMessage(relayTo(socket));
  }

  return {
    before: (page) => Promise.all([page.route('**', carry), page.routeWebSocket(/socket\.io/, carrySocket)]),
    cut: () => void (isCut = true),
    /** Cuts it at the next change to such an address, after the call `arrives` at the server or before. */
    cutAt: (pattern, { arrives }) => void (cutAt = { pattern, arrives }),
    mend: () => void (isCut = false),
  };
}

/** A route handler for a server that is too busy. */
export const busy = (route) => route.fulfill({ status: 503, json: { code: 'UNAVAILABLE', message: 'Busy' } });
