import pg from 'pg';
import { prepareValue } from 'pg/lib/utils.js';
import { rowMaker } from './defineQuery.js';

const ANSWER_TIMEOUT_MS = 12_000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

const preparedOn = new WeakMap();

/**
 * Runs statements `{query: {name, sql}, values, rows}` in one round trip, filling each one's `rows`. Outside a
 * "begin" they are one transaction. pg's own `pipeline` ends each query in a sync, and ran a fifth fewer auctions.
 * This uses pg's internals, which is why its version is pinned.
 */
export function sendTogether(client, statements) {
  if (!preparedOn.has(client)) preparedOn.set(client, new Set());
  const prepared = preparedOn.get(client);
  let current = 0;

  function submit(connection) {
    connection.stream.cork();
    for (const { query, values } of statements) {
      const isNew = !prepared.has(query);
      if (isNew) {
        // A batch that failed may have prepared it without saying so.
        connection.close({ type: 'S', name: query.name });
        connection.parse({ name: query.name, text: query.sql });
      }
      connection.bind({ statement: query.name, values, valueMapper: prepareValue });
      if (isNew) connection.describe({ type: 'P' });
      connection.execute();
    }
    connection.sync();
    connection.stream.uncork();
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => client.connection.stream.destroy(), ANSWER_TIMEOUT_MS);
    client.query({
      submit,
      handleRowDescription({ fields }) {
        const { query } = statements[current];
        query.columns = new pg.Result('array', types);
        query.columns.addFields(fields);
        query.toRow = rowMaker(fields);
      },
      handleDataRow({ fields }) {
        const { query, rows } = statements[current];
        rows.push(query.toRow(query.columns.parseRow(fields)));
      },
      handleCommandComplete: () => prepared.add(statements[current++].query),
      handleError(error) {
        clearTimeout(timer);
        reject(error);
      },
      handleReadyForQuery() {
        clearTimeout(timer);
        resolve();
      },
    });
  });
}
