import { createDeployment } from '../../../../test-support/deployment.js';
import { skipWithoutPostgres, startPostgres } from '../../../../test-support/postgres.js';
import { startServerProcess } from '../../../../test-support/serverProcess.js';
import { times } from './sized.js';

export const NEEDS_POSTGRES = { skip: skipWithoutPostgres };

// Deadlines are long unless a test shortens them, so that a slow machine cannot expire an offer.
const UNHURRIED = { OFFER_TTL_S: '3600', SEARCH_TTL_S: '3600' };

/** Real server processes, started together on new data that goes when test `t` ends. */
export async function startServers(t, { onPostgres = false, count = onPostgres ? 2 : 1, env } = {}) {
  const postgres = onPostgres ? await startPostgres() : undefined;
  const deployment = await createDeployment({ database: postgres, env: { ...UNHURRIED, ...env } });
  t.after(() => deployment.close().finally(() => postgres?.close()));
  const servers = await Promise.all(times(count, () => startServerProcess(deployment)));
  return { postgres, deployment, gateways: deployment.gateways, servers };
}

/** The two ways to deploy, for a test that must hold on both. */
export const SHAPES = [
  { name: 'one server on SQLite', onPostgres: false, skip: false },
  { name: 'two servers on PostgreSQL', onPostgres: true, ...NEEDS_POSTGRES },
];
