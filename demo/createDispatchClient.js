import { io } from 'socket.io-client';

const CALL_TIMEOUT_MS = 30_000;

/** The server's refusal of a dispatch call, with its HTTP `status` and its `code`. */
class DispatchRefusal extends Error {
  constructor(status, { code, message, field }) {
    super(`${code}: ${message}`);
    Object.assign(this, { status, code, field });
  }
}

/** The dispatch calls that the fleet makes. Each gives the answer's body or throws a DispatchRefusal. */
export function createDispatchClient({ url, key }) {
  const sockets = [];

  async function send(method, path, body) {
    const response = await fetch(`${url}/dispatch${path}`, {
      method,
      headers: { authorization: `Bearer ${key}`, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    const text = await response.text();
    const answer = text ? JSON.parse(text) : null;
    if (response.status >= 400) throw new DispatchRefusal(response.status, answer);
    return answer;
  }

  /** Listens with `handlers`, by event name, and gives the socket once it is connected. It reconnects by itself. */
  function connect(handlers = {}) {
    const socket = io(`${url}/dispatch`, { auth: { key }, transports: ['websocket'], forceNew: true });
    sockets.push(socket);
    for (const [event, handler] of Object.entries(handlers)) socket.on(event, handler);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }

  return {
    connect,
    close: () => sockets.splice(0).forEach((socket) => socket.close()),
    saveDriver: (id, driver) => send('PUT', `/drivers/${encodeURIComponent(id)}`, driver),
    sendPings: (pings) => send('POST', '/locations', { pings }),
    openRequests: () => send('GET', '/requests'),
    activeBookings: () => send('GET', '/bookings?active=1'),
    upcomingRides: () => send('GET', '/upcoming'),
    reserve: (id, driverId) => send('POST', `/bookings/${id}/reserve`, { driverId }),
    offer: (bid) => send('POST', '/offers', bid),
    claim: (id, driverId) => send('POST', `/bookings/${id}/claim`, { driverId }),
    setStatus: (id, change) => send('POST', `/bookings/${id}/status`, change),
    startTrip: (trip) => send('POST', '/trips', trip),
    confirmTag: (id, userId) => send('POST', `/bookings/${id}/tag`, { confirmed: true, userId }),
  };
}
