import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAsDocumented, operationsOf, send } from './support/openApi.js';
import { serverSuite } from './support/serverSuite.js';
import { validCall } from './support/validCalls.js';

const served = new Set();

/** Learns the routes from the router itself, whose listing is a tree drawn four columns to a level. */
async function noteRoutes(app) {
  await app.ready();
  const stems = [];
  for (const [, indent, part, methods] of app
    .printRoutes({ commonPrefix: false })
    .matchAll(/^(.*?)── (\S+) \((.*)\)$/gm)) {
    stems.splice(Math.floor(indent.length / 4), Infinity, part);
    const path = stems.join('').replace(/:(\w+)/g, '{$1}');
    if (!/^\/(docs|follow)/.test(path)) for (const method of methods.split(', ')) served.add(`${method} ${path}`);
  }
}

serverSuite(
  'the OpenAPI page',
  (server) => {
    test('is served, and describes every route', async () => {
      assert.match(await server.visitor.get('/docs'), /swagger/i);
      const operations = await operationsOf(server);
      assert.deepEqual(new Set(operations.map(({ name }) => name)), served);
      for (const { name, summary, method, body } of operations) {
        assert.ok(summary && (method === 'DELETE' || Boolean(body) === ['POST', 'PUT'].includes(method)), name);
      }
    });

    test('every route’s answer is as its schema says', async () => {
      for (const operation of await operationsOf(server)) {
        const { client, call } = await validCall(server, operation);
        const answer = await send(client, operation, call);
        assert.equal(answer.status, 200, `${operation.name} ${JSON.stringify(answer.body)}`);
        assertAsDocumented(operation, answer);
      }
    });
  },
  { prepare: noteRoutes },
);
