// Nothing in this folder imports a package, because it runs before any is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

const HEARTBEAT_MS = 15_000;

class StepFailed extends Error {}

/** Progress goes to stderr, since `npm pack` and others keep stdout for their result. */
export const say = (text) => console.error(`› ${text}`);

export const node = (...words) => [process.execPath, ...words];

export const npm = (...words) =>
  /npm-cli\.js$/.test(process.env.npm_execpath) ? node(process.env.npm_execpath, ...words) : ['npm', ...words];

const start = ([program, ...words], { env, ...options }) =>
  spawn(program, words, { cwd: ROOT, env: { ...process.env, ...env }, ...options });

/** Runs a command, given as a list of words, and gives whether it succeeded. */
export async function succeeds(command, options) {
  const [code] = await once(start(command, { stdio: 'inherit', ...options }), 'exit');
  return code === 0;
}

/** Runs one long step of set-up, and keeps saying that it is still going. What it prints is shown only if it fails. */
export async function runStep(title, command, options) {
  const startedAt = Date.now();
  const elapsed = () => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  say(`${title}…`);
  const heartbeat = setInterval(() => say(`${title}: ${elapsed()} so far`), HEARTBEAT_MS);
  const printed = [];
  try {
    const child = start(command, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => printed.push(chunk));
    const [code] = await once(child, 'close');
    if (code !== 0) throw new StepFailed(`${Buffer.concat(printed)}\n${title} failed. The cause is printed above.`);
  } finally {
    clearInterval(heartbeat);
  }
  say(`${title}: done in ${elapsed()}`);
}

/** Waits for every one of the steps, so that none outlives this process, and exits if any failed. */
export async function finish(...steps) {
  const failure = (await Promise.allSettled(steps)).find(({ status }) => status === 'rejected')?.reason;
  if (!failure) return;
  console.error(failure instanceof StepFailed ? failure.message : failure);
  process.exit(1);
}
