import { Refusal } from '../Refusal.js';

export function codeOf(error, log) {
  if (error instanceof Refusal) return error.code;
  log.error({ err: error }, 'socket message failed');
  return 'INTERNAL';
}

/** Lets a socket in only if `admit` does, and cuts one off that falls more than `maxBacklog` events behind. */
export function guardSockets(namespace, { admit, maxBacklog, log }) {
  namespace.use((socket, next) =>
    admit(socket, { ip: socket.handshake.address }).then(
      () => next(),
      (error) => {
        const code = codeOf(error, log);
        next(Object.assign(new Error(code), { data: { code } }));
      },
    ),
  );
  namespace.on('connection', ({ conn }) => {
    conn.on('packetCreate', () => conn.writeBuffer.length > maxBacklog && conn.close(true));
  });
}
