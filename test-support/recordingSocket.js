import { io } from 'socket.io-client';
import { PATIENCE_MS, waitFor } from './waitFor.js';

/** A connected socket that keeps every event it gets. Rejects with the `connect_error`. It never reconnects. */
export async function recordingSocket(url, auth, { headers: extraHeaders } = {}) {
  const socket = io(url, { auth, extraHeaders, transports: ['websocket'], forceNew: true, reconnection: false });
  const events = [];
  socket.onAny((name, data) => events.push({ name, data }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject)).catch(
    (error) => {
      socket.close();
      throw error;
    },
  );

  const received = (name) => events.filter((event) => event.name === name).map(({ data }) => data);
  const having = (fields) => (data) => Object.entries(fields).every(([field, value]) => data[field] === value);

  return {
    socket,
    events,
    received,
    /** The first such event, past or future. `wanted` is a predicate, or fields that the event must have. */
    event: (name, wanted = {}) =>
      waitFor(
        () => received(name).find(typeof wanted === 'function' ? wanted : having(wanted)),
        `the event ${name} ${JSON.stringify(wanted) ?? wanted}`,
      ),
    join: (bookingId) => socket.timeout(PATIENCE_MS).emitWithAck('join', { bookingId }),
    leave: (bookingId) => socket.emit('leave', { bookingId }),
    close: () => socket.close(),
  };
}
