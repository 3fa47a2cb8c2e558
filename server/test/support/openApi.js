import assert from 'node:assert/strict';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const DOORS = { riderToken: 'rider', dispatchKey: 'dispatch' };
const ajv = addFormats(new Ajv({ allowUnionTypes: true }));

export const fits = (schema, value) => ajv.validate(schema, value);
const schemaOf = (part) => part && Object.values(part.content)[0].schema;

/** Every route of the server, as its OpenAPI document tells it. */
export async function operationsOf(server) {
  const { paths } = await server.visitor.get('/docs/json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { summary, security, parameters = [], requestBody, responses }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      summary,
      door: DOORS[Object.keys(security?.[0] ?? {})] ?? 'public',
      parameters,
      body: schemaOf(requestBody),
      answerFor: (status) => schemaOf(responses[status] ?? responses[`${String(status)[0]}XX`]),
    })),
  );
}

/** Sends `{params, query, body, ...}` to an operation, and gives `{status, body}`. */
export function send(client, { method, path }, { params, query, ...options }) {
  const address = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  return client.request(method, query ? `${address}?${new URLSearchParams(query)}` : address, options);
}

export function assertAsDocumented(operation, { status, body }, context = '') {
  const isRight = fits(operation.answerFor(status), body);
  assert.ok(isRight, `${operation.name} answered ${status}, where ${ajv.errorsText()} ${context}`);
}
