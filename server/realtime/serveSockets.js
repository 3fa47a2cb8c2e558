import { Server } from 'socket.io';
import { serveDispatchSockets } from './dispatchSockets.js';
import { limitConnections } from './limitConnections.js';
import { serveRiderSockets } from './riderSockets.js';

/** Resolves to a function that ends the link to other servers, once nothing more will be published. */
export async function serveSockets(app, services) {
  const { allowRequest, watch, admitted } = limitConnections(services);
  const io = new Server(app.server, {
    allowRequest,
    serveClient: false,
    maxHttpBufferSize: 10_000,
    connectTimeout: 10_000,
  });
  io.engine.on('connection', watch);
  const leave = services.settings.databaseUrl
    ? await (await import('./relayOverPostgres.js')).relayOverPostgres(services)
    : () => {};
  // Whenever events may have been missed, clients are made to reconnect, and so to catch up.
  services.bus.on('gap', () => Object.values(io.engine.clients).forEach((client) => client.close(true)));

  serveRiderSockets(io.of('/'), services);
  serveDispatchSockets(io.of('/dispatch'), services);
  for (const name of ['/', '/dispatch']) io.of(name).on('connection', ({ conn }) => admitted(conn));
  // Closing the transport, unlike a disconnect, makes clients try again, and so reach another server.
  app.addHook('preClose', async () => {
    io.engine.on('connection', (connection) => connection.close(true));
    io.engine.close();
  });
  return leave;
}
