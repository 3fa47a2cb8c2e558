import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './freePort.js';
import { scratchFolder } from './scratchFolder.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
  const folders = [...process.env.PATH.split(delimiter), ...versions.map((name) => join(DEBIAN_FOLDER, name, 'bin'))];
  return folders.find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
}

const programs = findPrograms();

/** The `skip` option of a test that needs PostgreSQL. CI never skips, so there `startPostgres` fails instead. */
export const skipWithoutPostgres = !programs && process.env.CI !== 'true' && 'PostgreSQL is not installed';

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** The rows of one statement, on a connection of its own. */
export async function queryPostgres(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** A throwaway PostgreSQL on loopback. Without `fsync` it still survives a kill, though not a power cut. */
export async function startPostgres({ fsync = true } = {}) {
  if (!programs) throw new Error('PostgreSQL is not installed: initdb and pg_ctl were not found');
  const user = unprivilegedUser();
  const control = (path, ...words) => [join(programs, 'pg_ctl'), '-D', join(path, 'data'), '-w', ...words];
  const run = ([program, ...words]) => promisify(execFile)(program, words, { ...user, cwd: tmpdir() });

  const { path, remove } = await scratchFolder({
    user,
    beforeRemoval: (folder) => control(folder, 'stop', '-m', 'immediate'),
  });
  if (user.uid) await chown(path, user.uid, user.gid);
  const data = join(path, 'data');
  await run([join(programs, 'initdb'), '-D', data, '-U', 'citycab', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N']);
  const port = await freePort();
  await appendFile(
    join(data, 'postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nfsync = ${fsync}\n`,
  );

  const urlOf = (name) => `postgres://citycab@127.0.0.1:${port}/${name}`;
  const start = () => run(control(path, 'start', '-l', join(path, 'log')));
  let databases = 0;
  await start();

  return {
    start,
    /** Mode `immediate` is a crash; `fast` ends every connection and shuts down cleanly. */
    stop: (mode = 'fast') => run(control(path, 'stop', '-m', mode)),
    /** The URL of a new, empty database. */
    async createDatabase() {
      const name = `citycab_${++databases}`;
      await queryPostgres(urlOf('postgres'), `create database ${name}`);
      return urlOf(name);
    },
    close: remove,
  };
}
