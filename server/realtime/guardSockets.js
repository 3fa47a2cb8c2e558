import { Refusal } from '../Refusal.js';

export function codeOf(error, log) {
  if (error instanceof Refusal) return error.code;
  log.error({ err: error }, 'socket message failed');
  return 'INTERNAL';
}

/** Holds a socket's writes to the end of this tick, so that a batch of events leaves in one system call. */
function gatherWrites(socket) {
  if (socket.writableCorked > 0) return;
  socket.cork();
  process.nextTick(() => socket.uncork());
}

/** Lets a socket in only if `admit` does, and cuts one off that falls more than `maxBacklog` events behind. */
export function guardSockets(namespace, { admit, maxBacklog, log }) {
  const knocking = new WeakSet();

  namespace.use(async (socket, next) => {
    const { conn } = socket;
    if (knocking.has(conn)) return conn.close(true);
    knocking.add(conn);
    try {
      await admit(socket);
    } catch (error) {
      const code = codeOf(error, log);
      next(Object.assign(new Error(code), { data: { code } }));
      // After the refusal is sent. Another try then costs another handshake, which is counted.
      return setImmediate(() => conn.close());
    }
    socket.once('disconnect', () => knocking.delete(conn));
    next();
  });
  namespace.on('connection', ({ conn }) => {
    conn.on('packetCreate', () => conn.writeBuffer.length > maxBacklog && conn.close(true));
    conn.on('flush', () => gatherWrites(conn.request.socket));
  });
}
