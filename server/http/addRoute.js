import { isoTime } from '../stamps.js';
import { actOnce } from './actOnce.js';
import { described, object, string } from './schemaTypes.js';

const REFUSAL = described(object({ code: string, message: string }, { field: string }), 'A refusal');
const IDEMPOTENCY_HEADER = {
  type: 'object',
  properties: { 'idempotency-key': { type: 'string', minLength: 1, maxLength: 255 } },
};
const SECURITY = { rider: [{ riderToken: [] }], dispatch: [{ dispatchKey: [] }] };

const bearerOf = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];

/**
 * Adds a route `{call: 'POST /path', door, summary, params?, query?, body?, answer, act, finish?, reload?, actsOutside?}`.
 * `act(services, call)` changes things through `call.write`. `finish(services, record)` runs after it,
 * for a repeated request too, to wait for a gateway and give the answer.
 * `reload(services, id, rider)` reads the record again for a repeated request, which spares storing it.
 * `actsOutside` marks an act that calls a gateway before it writes.
 */
export function addRoute(app, services, tag, route) {
  const { call, door, summary, params, query, body, answer, act, finish, reload, actsOutside } = route;
  const [method, url] = call.split(' ');
  const takesKey = door === 'rider' && method === 'POST';
  const parts = { params, querystring: query, body, headers: takesKey && IDEMPOTENCY_HEADER };

  async function admit(request) {
    request.session = await services.doors[door](bearerOf(request), request.raw);
  }

  function perform(request) {
    const { session, params, query, body } = request;
    const actWith = (write) => act(services, { rider: session?.rider, session, params, query, body, request, write });
    const key = takesKey && request.headers['idempotency-key'];
    if (!key) return actWith(services.db.write);
    const scopedKey = `${session.rider.id} ${url} ${params.id ?? ''} ${key}`;
    return actOnce(services, scopedKey, actWith, {
      actsOutside,
      reload: reload && ((id) => reload(services, id, session.rider)),
    });
  }

  async function handler(request, reply) {
    const record = await perform(request);
    const finished = finish ? await finish(services, record) : record;
    // Whichever answer reaches a phone first, its deadlines can be read on our clock.
    if (door !== 'dispatch') reply.header('server-time', isoTime(services.clock.now()));
    return finished;
  }

  app.route({
    method,
    url,
    schema: {
      summary,
      tags: [tag],
      security: SECURITY[door] ?? [],
      ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
      response: { 200: answer, '4xx': REFUSAL, '5xx': REFUSAL },
    },
    onRequest: door === 'none' ? [] : [admit],
    handler,
  });
}
