import { isRequested } from '../bookings/phases.js';
import { dispatchView, requestView } from '../bookings/views.js';
import { guardSockets } from './guardSockets.js';

const MAX_BACKLOG = 20_000;

export function serveDispatchSockets(namespace, { bus, doors, presence, log }) {
  guardSockets(namespace, {
    admit: (socket) => doors.dispatch(socket.handshake.auth.key, socket.request),
    maxBacklog: MAX_BACKLOG,
    log,
  });

  const tell = (event, data) => namespace.local.emit(event, data);

  bus.on('booking', ({ booking, wasRequested }) => {
    if (namespace.sockets.size === 0) return;
    const { id, version, status } = booking;
    if (status !== 'searching') tell('booking:status', dispatchView(booking));
    if (isRequested(booking)) tell('request', requestView(booking, presence));
    else if (wasRequested) tell('request:closed', { rideRequestId: id, version, status });
  });
  bus.on('payment', (payment) => tell('payment', payment));
  bus.on('problem', (problem) => tell('problem', problem));
  bus.on('sos', (event) => tell('sos', event));
  bus.on('sosAcknowledged', (event) => tell('sos:acknowledged', event));
}
