import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * A temporary folder that is removed even if this process is killed: a shell waits for our end of a pipe to close.
 * `beforeRemoval(path)` gives a command, as a list of words, that the shell runs first, as `user` ({uid, gid}).
 */
export async function scratchFolder({ beforeRemoval = () => ['true'], user = {} } = {}) {
  const path = await mkdtemp(join(tmpdir(), 'citycab-test-'));
  const janitor = spawn('sh', ['-c', 'read _; "$@"; rm -rf "$0"', path, ...beforeRemoval(path)], {
    ...user,
    cwd: tmpdir(),
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  const removed = once(janitor, 'exit');
  janitor.unref();
  janitor.stdin.unref();

  async function remove() {
    janitor.ref();
    janitor.stdin.end();
    await removed;
  }
  return { path, remove };
}
