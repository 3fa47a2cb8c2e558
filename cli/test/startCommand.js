import { runCommand } from '../../test-support/serverProcess.js';
import { waitFor } from '../../test-support/waitFor.js';

/** The exit code and all output of a command that ends by itself. */
export async function runToEnd(words, options = {}) {
  const { ended, output } = runCommand(words, options);
  return { code: (await ended).code, output: output() };
}

/** Starts `demo` or `serve` on any free port, and gives the run with the `url` that it printed. */
export async function startCommand(t, word, { env, ...options }) {
  const run = runCommand([word], { env: { ...env, PORT: '0' }, ...options });
  t.after(() => run.child.kill('SIGKILL'));
  const [, url] = await waitFor(() => {
    if (run.child.exitCode !== null) throw new Error(`citycab ${word} ended:\n${run.output()}`);
    return /^.*City Cab.* at (http\S+)\n/m.exec(run.output());
  }, `citycab ${word} to print its address`);
  return { ...run, url };
}
