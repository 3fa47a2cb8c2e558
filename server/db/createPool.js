import pg from 'pg';

/** A pool whose lost connections are logged. Unheard, their errors would end the process. */
export function createPool(url, log, options) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // The system's own delay is two hours, for which a dead listening connection would go unnoticed.
    keepAliveInitialDelayMillis: 5000,
    ...options,
  });
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'lost a database connection')));
  pool.on('error', (err) => log.debug({ err }, 'dropped an idle database connection'));
  return pool;
}
