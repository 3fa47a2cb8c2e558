import { findOwnerOfBooking } from '../bookings/queries.js';
import { riderView } from '../bookings/views.js';
import { refuse } from '../Refusal.js';
import { codeOf, guardSockets } from './guardSockets.js';

const MAX_JOINED = 50;
const MAX_SOCKETS_PER_RIDER = 20;
const MAX_BACKLOG = 1000;
// Every socket is also in the rooms of its own id, its rider and its session.
const STANDING_ROOMS = 3;

// The owner is part of the name, so someone whose tag is undone hears nothing of the trip afterwards.
const bookingRoom = (bookingId, userId) => `booking ${bookingId} ${userId}`;
const riderRoom = (userId) => `rider ${userId}`;
const sessionRoom = (tokenHash) => `session ${tokenHash}`;

const joinsNewSearches = (socket) => socket.handshake.auth.joinsNewSearches === true;

export function serveRiderSockets(namespace, { bus, db, doors, log }) {
  const { rooms } = namespace.adapter;

  // Counted as they are let in, since those that knock together are in no room yet.
  const socketsOf = new Map();

  async function admit(socket) {
    const { conn, handshake, request } = socket;
    socket.data = await doors.rider(handshake.auth.token, request);
    const { id } = socket.data.rider;
    const open = socketsOf.get(id) ?? new Set();
    if (open.has(conn) || conn.readyState !== 'open') return;
    if (open.size >= MAX_SOCKETS_PER_RIDER) refuse('RATE_LIMITED');
    socketsOf.set(id, open.add(conn));
    conn.once('close', () => open.delete(conn) && open.size === 0 && socketsOf.delete(id));
  }

  async function join(socket, bookingId) {
    const [{ rider }, ownerId] = await Promise.all([
      doors.rider(socket.handshake.auth.token, socket.request),
      findOwnerOfBooking(db, { id: bookingId }),
    ]);
    if (ownerId !== rider.id) refuse('NOT_FOUND');
    const wasJoined = socket.rooms.has(bookingRoom(bookingId, rider.id));
    if (!wasJoined) enter(socket, bookingId);
    return wasJoined && joinsNewSearches(socket) ? { wasJoined } : null;
  }

  function enter(socket, bookingId) {
    // The oldest makes way, so a client that never leaves still hears of its newest booking.
    if (socket.rooms.size >= STANDING_ROOMS + MAX_JOINED) socket.leave([...socket.rooms][STANDING_ROOMS]);
    socket.join(bookingRoom(bookingId, socket.data.rider.id));
  }

  /** Spares the first offers a wait for the client's `join`, and the client a fetch of what it missed. */
  function enterNewSearch({ id, userId }) {
    for (const socketId of rooms.get(riderRoom(userId)) ?? []) {
      const socket = namespace.sockets.get(socketId);
      if (joinsNewSearches(socket)) enter(socket, id);
    }
  }

  const leave = (socket, bookingId) => void socket.leave(bookingRoom(bookingId, socket.data.rider.id));

  function handle(socket, name, action) {
    socket.on(name, (message, acknowledge) => {
      const answer = (reply) => typeof acknowledge === 'function' && acknowledge(reply);
      const bookingId = message?.bookingId;
      if (typeof bookingId !== 'string' || !/^[\w-]{1,128}$/.test(bookingId))
        return answer({ ok: false, code: 'INVALID_INPUT' });
      // In turn, so that a leave never overtakes the join before it.
      socket.data.turn = Promise.resolve(socket.data.turn)
        .then(() => action(socket, bookingId))
        .then(
          (more) => answer({ ok: true, ...more }),
          (error) => {
            const code = codeOf(error, log);
            answer({ ok: false, code });
            if (code === 'RATE_LIMITED') socket.conn.close();
          },
        );
    });
  }

  guardSockets(namespace, { admit, maxBacklog: MAX_BACKLOG, log });
  namespace.on('connection', (socket) => {
    socket.join([riderRoom(socket.data.rider.id), sessionRoom(socket.data.tokenHash)]);
    handle(socket, 'join', join);
    handle(socket, 'leave', leave);
    // How the app learns within seconds that its link has gone silent.
    socket.on('probe', (acknowledge) => typeof acknowledge === 'function' && acknowledge());
  });

  function tell(room, event, data) {
    if (rooms.has(room)) namespace.local.to(room).emit(event, data);
  }

  bus.on('booking', ({ booking }) => {
    if (booking.version === 1 && booking.status === 'searching') enterNewSearch(booking);
    else tell(bookingRoom(booking.id, booking.userId), 'booking:status', riderView(booking));
  });
  bus.on('untagged', (booking) => tell(bookingRoom(booking.id, booking.userId), 'booking:status', riderView(booking)));
  bus.on('bookedForRider', ({ userId, bookingId }) => tell(riderRoom(userId), 'booking:added', { bookingId }));
  bus.on('offer', ({ userId, offer }) => tell(bookingRoom(offer.rideRequestId, userId), 'offer', offer));
  bus.on('offerEnded', ({ userId, ended }) => tell(bookingRoom(ended.rideRequestId, userId), 'offer:expired', ended));
  bus.on('cabMoved', ({ userId, ping }) => tell(bookingRoom(ping.bookingId, userId), 'ping', ping));
  bus.on('signedOut', (tokenHash) => namespace.local.in(sessionRoom(tokenHash)).disconnectSockets(true));
}
