import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { clientsOf } from './clients.js';
import { freePort } from './freePort.js';
import { waitFor } from './waitFor.js';

const COMMAND = fileURLToPath(new URL('../cli/citycab.js', import.meta.url));
const running = new Set();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/**
 * Runs `citycab` with only these settings. `ended` gives `{code, signal}`, and `output()` all that it has printed.
 * `launcher` is a command, as a list of words, that is handed the rest to run.
 */
export function runCommand(words, { env, cwd, launcher = [] }) {
  const [program, ...rest] = [...launcher, process.execPath, COMMAND, ...words];
  const child = spawn(program, rest, {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  running.add(child);
  const ended = once(child, 'close').then(([code, signal]) => {
    running.delete(child);
    return { code, signal };
  });
  return { child, ended, output: () => output };
}

/** A real `citycab serve` on the deployment, on a port that it keeps across restarts. Resolves once it is healthy. */
export async function startServerProcess(deployment, { env, launcher } = {}) {
  const PORT = String(await freePort());
  const { gateways, envWith, folder } = deployment;
  const clients = clientsOf(`http://127.0.0.1:${PORT}`, { gateways, dispatchKey: envWith(env).DISPATCH_KEY });
  let run;

  async function isHealthy() {
    if (!running.has(run.child)) throw new Error(`The server ended while starting:\n${run.output()}`);
    return clients.visitor.get('/health').then(
      () => true,
      () => false,
    );
  }

  async function start(changes = {}) {
    run = runCommand(['serve'], { env: envWith({ PORT, ...env, ...changes.env }), cwd: folder, launcher });
    await waitFor(isHealthy, 'the server to start');
  }

  function stop(signal = 'SIGTERM') {
    run.child.kill(signal);
    return run.ended;
  }

  const kill = () => stop('SIGKILL');
  deployment.onClose(kill);
  await start();
  return { ...clients, deployment, start, stop, kill, pid: () => run.child.pid, output: () => run.output() };
}
