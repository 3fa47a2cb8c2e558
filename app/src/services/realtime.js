import { io } from 'socket.io-client';
import { serverOrigin } from '../lib/serverOrigin';

const RETRY_MS = 2000;
const PROBE_MS = 4000;
const CONNECT_MS = 8000;

let socket = null;
let retryTimer = null;
let onJoined = null;
const watcherCounts = new Map();

function join(bookingId) {
  socket.emit('join', { bookingId }, ({ ok, code, wasJoined }) => {
    if (wasJoined) return;
    if (ok || code === 'NOT_FOUND') onJoined(bookingId);
    else setTimeout(() => socket?.connected && watcherCounts.has(bookingId) && join(bookingId), RETRY_MS);
  });
}

// Socket.IO reconnects with backoff by itself, except after the server turned it away.
function retryIfGivenUp() {
  if (!socket.active) retryTimer = setTimeout(() => socket.connect(), RETRY_MS);
}

/** Opens the session's one socket. `events` maps the server's event names to their handlers. */
export function openRealtime({ token, events, onConnection, onFailedTry, onRejected, onRoomJoined }) {
  onJoined = onRoomJoined;
  socket = io(serverOrigin(), {
    auth: { token, joinsNewSearches: true },
    timeout: CONNECT_MS,
    transports: ['websocket'],
    forceNew: true,
  });
  for (const [name, handler] of Object.entries(events)) socket.on(name, handler);
  socket.on('connect', () => {
    onConnection(true);
    for (const bookingId of watcherCounts.keys()) join(bookingId);
  });
  socket.on('disconnect', () => {
    onConnection(false);
    retryIfGivenUp();
  });
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'UNAUTHORIZED') return onRejected();
    onFailedTry();
    return retryIfGivenUp();
  });
}

export function closeRealtime() {
  clearTimeout(retryTimer);
  socket?.off().disconnect();
  socket = null;
}

/** A link that goes silent stays open for most of a minute. This drops it within seconds, until stopped. */
export function watchForSilence() {
  const timer = setInterval(() => {
    if (!socket?.connected) return;
    const { id } = socket;
    socket.timeout(PROBE_MS).emit('probe', (unanswered) => unanswered && socket?.id === id && socket.disconnect());
  }, PROBE_MS);
  return () => clearInterval(timer);
}

/** Hears a booking's events, across reconnects, until the returned function is called. */
export function watchBooking(bookingId) {
  const others = watcherCounts.get(bookingId) ?? 0;
  watcherCounts.set(bookingId, others + 1);
  if (others === 0 && socket?.connected) join(bookingId);

  return () => {
    const remaining = watcherCounts.get(bookingId) - 1;
    if (remaining > 0) {
      watcherCounts.set(bookingId, remaining);
      return;
    }
    watcherCounts.delete(bookingId);
    if (socket?.connected) socket.emit('leave', { bookingId });
  };
}
