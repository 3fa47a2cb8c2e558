const CHECK_EVERY_MS = 50;

/** Once closing begins, ends each connection as soon as it has no request under way. */
export function drainOnClose(app) {
  const { server } = app;
  const connections = new Map();
  server.on('connection', (socket) => {
    connections.set(socket, { isUpgraded: false });
    socket.once('close', () => connections.delete(socket));
  });
  server.on('upgrade', (_, socket) => connections.set(socket, { isUpgraded: true }));

  // Node would wait for a phone that has left the network, and for a connection that never said anything.
  function endIdle() {
    server.closeIdleConnections();
    for (const [socket, { isUpgraded }] of connections) if (isUpgraded || socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', async () => {
    const timer = setInterval(endIdle, CHECK_EVERY_MS).unref();
    server.once('close', () => clearInterval(timer));
  });
}
