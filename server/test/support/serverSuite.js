import { after, afterEach, before } from 'node:test';
import { onBothDatabases } from '../../../test-support/onBothDatabases.js';
import { startTestServer } from '../../../test-support/testServer.js';

/**
 * Declares tests that share one server, on each database. `server` is filled in before the first of them runs.
 * It logs nothing, since many tests cause errors on purpose, unless LOG_LEVEL is set.
 */
export function serverSuite(title, declare, { env, ...options } = {}) {
  onBothDatabases(title, (database) => {
    const server = {};
    before(async () =>
      Object.assign(
        server,
        await startTestServer({ database, env: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent', ...env }, ...options }),
      ),
    );
    afterEach(() => {
      for (const gateway of Object.values(server.gateways)) Object.assign(gateway, { fault: null, declines: null });
    });
    after(() => server.close());
    declare(server, database);
  });
}
