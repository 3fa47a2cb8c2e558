import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { startMailServer, startPaymentGateway, startSmsGateway } from '../demo/gateways/index.js';
import { readSettings } from '../server/settings.js';
import { freePort } from './freePort.js';
import { queryPostgres } from './postgres.js';
import { scratchFolder } from './scratchFolder.js';

export const DISPATCH_KEY = 'dispatch-key-for-tests';

function querySqlite(file, sql) {
  const database = new Sqlite(file);
  try {
    return database.prepare(sql).all();
  } finally {
    database.close();
  }
}

/**
 * All that outlives a server: its data, gateways and settings. Servers are started on it, one after another or,
 * on PostgreSQL, side by side. `database` is anything with `createDatabase()`; without it the data is in SQLite.
 * `env` overrides settings, and `undefined` there unsets one.
 */
export async function createDeployment({ database, env: overrides } = {}) {
  const folder = await scratchFolder();
  const databaseUrl = await database?.createDatabase?.();
  const gateways = {
    sms: await startSmsGateway({ port: await freePort() }),
    payment: await startPaymentGateway({ port: await freePort() }),
    mail: await startMailServer({ port: await freePort() }),
  };
  const env = {
    HOST: '127.0.0.1',
    DATA_DIR: join(folder.path, 'data'),
    DATABASE_URL: databaseUrl,
    DISPATCH_KEY,
    SMS_URL: gateways.sms.url,
    PAYMENT_URL: gateways.payment.url,
    SMTP_URL: gateways.mail.url,
    MAIL_FROM: 'receipts@example.com',
    RATE_LIMIT_PER_MIN: '1000000',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const servers = [];

  return {
    folder: folder.path,
    gateways,
    /** The settings as environment variables, with these changes. */
    envWith: (changes) =>
      Object.fromEntries(Object.entries({ ...env, ...changes }).filter(([, value]) => value !== undefined)),
    /** The rows of a statement that gives rows. PostgreSQL gives counts and bigints as text. */
    query: async (sql) =>
      databaseUrl ? queryPostgres(databaseUrl, sql) : querySqlite(readSettings(env).databaseFile, sql),
    onClose: (stopServer) => servers.push(stopServer),
    /** Stops every server started on it, and removes the data. */
    async close() {
      try {
        await Promise.all(servers.map((stop) => stop()));
      } finally {
        await Promise.all(Object.values(gateways).map((gateway) => gateway.close()));
        await folder.remove();
      }
    },
  };
}
