// The demo, restarted as the server's files change, and the web app, refreshed as its own do, at one address.
import { createServer } from 'node:http';
import { expo } from './steps/expo.js';
import { node, say } from './steps/runStep.js';
import { runUntilStopped } from './steps/runUntilStopped.js';
import { setUp } from './steps/setUp.js';
import { stopWithNpm } from './steps/stopWithNpm.js';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT || 3000);
const [SERVER_PORT, BUNDLER_PORT] = [PORT + 1, PORT + 2];
const BUNDLER_PATH = /^\/($|(assets|_expo|hot|message|symbolicate|logs|favicon\.ico)\b|.*\.(bundle|map)$)/;

stopWithNpm();
await setUp({ web: false });
const { createProxyServer } = await import('httpxy');

const proxy = createProxyServer();
const towards = ({ url }) => ({
  target: BUNDLER_PATH.test(url.split('?')[0]) ? `http://localhost:${BUNDLER_PORT}` : `http://${HOST}:${SERVER_PORT}`,
});
// Either may be starting up. The app takes this as it would any outage, and asks again.
createServer((request, response) =>
  proxy.web(request, response, towards(request)).catch(() => {
    if (response.headersSent) response.destroy();
    else response.writeHead(503).end('Starting. Reload in a moment.');
  }),
)
  .on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, towards(request), head).catch(() => socket.destroy()),
  )
  .listen(PORT, HOST, () => say(`Open http://${HOST}:${PORT}. Ctrl+C stops it.`));

const demo = { HOST, PORT: SERVER_PORT, PUBLIC_URL: `http://${HOST}:${PORT}` };
const endedWell = await runUntilStopped(
  [node('--watch', '--watch-preserve-output', 'cli/citycab.js', 'demo'), { env: demo }],
  expo(['start', '--localhost', '--port', String(BUNDLER_PORT)], { API_URL: '' }),
);
process.exit(endedWell ? 0 : 1);
