import { after, describe } from 'node:test';
import { skipWithoutPostgres, startPostgres } from './postgres.js';

/**
 * Declares a suite once for SQLite and once for PostgreSQL. `declare` gets `{name, createDatabase}`, which is the
 * `database` option of `createDeployment` and `startTestServer`; each use of it is a new, empty database.
 * TEST_DATABASE=sqlite or postgres runs only that one.
 */
export function onBothDatabases(title, declare) {
  const leftOut = (name) => (process.env.TEST_DATABASE ?? name) !== name && 'left out by TEST_DATABASE';

  describe(`${title} (SQLite)`, { skip: leftOut('sqlite') }, () => declare({ name: 'sqlite' }));

  describe(`${title} (PostgreSQL)`, { skip: skipWithoutPostgres || leftOut('postgres') }, () => {
    let postgres;
    const createDatabase = async () => (await (postgres ??= startPostgres({ fsync: false }))).createDatabase();
    declare({ name: 'postgres', createDatabase });
    after(async () => (await postgres)?.close());
  });
}
