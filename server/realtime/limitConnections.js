const WINDOW_MS = 60_000;
// A client that has not been let in has nothing to say but who it is, to each namespace.
const MESSAGES_BEFORE_ADMISSION = 2;
// Joins count against the rider's own limit. This leaves room for the leaves and probes around them.
const MESSAGES_PER_CALL = 3;

/**
 * Holds connections to the rate limit. A handshake carries no credentials, so it is charged to its address, and
 * refunded once it is let in: riders who share an address do not use up each other's share.
 */
export function limitConnections({ clock, doors, settings: { rateLimitPerMin } }) {
  const connections = new WeakMap();
  let window = { endsAt: 0 };

  function currentWindow() {
    const now = clock.now();
    if (now >= window.endsAt || now < window.endsAt - WINDOW_MS) window = { endsAt: now + WINDOW_MS, used: new Map() };
    return window.used;
  }

  function spend(used, key, count) {
    const total = (used.get(key) ?? 0) + count;
    if (total > 0) used.set(key, total);
    else used.delete(key);
    return total;
  }

  return {
    allowRequest(request, answer) {
      const [used, address] = [currentWindow(), doors.addressOf(request)];
      if (used.get(address) >= rateLimitPerMin) return answer('RATE_LIMITED', false);
      spend(used, address, 1);
      answer(null, true);
    },

    watch(connection) {
      const state = { address: doors.addressOf(connection.request), isAdmitted: false, messages: 0 };
      connections.set(connection, state);
      connection.on('message', () => {
        const isOver = state.isAdmitted
          ? spend(currentWindow(), connection.id, 1) > rateLimitPerMin * MESSAGES_PER_CALL
          : ++state.messages > MESSAGES_BEFORE_ADMISSION;
        if (isOver) connection.close(true);
      });
    },

    admitted(connection) {
      const state = connections.get(connection);
      if (!state.isAdmitted) spend(currentWindow(), state.address, -1);
      state.isAdmitted = true;
    },
  };
}
