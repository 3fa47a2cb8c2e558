import { isoTime } from '../stamps.js';
import { actOnce, actUnlessBarred, probe, storedKeyOf } from './actOnce.js';
import { described, object, string } from './schemaTypes.js';
import { headersOfRoute } from './secureHeaders.js';

const REFUSAL = {
  ...described(object({ code: string, message: string }, { field: string }), 'A refusal; some codes add fields'),
  additionalProperties: true,
};
const HTML_PAGE = { description: 'A page', content: { 'text/html': { schema: string } } };
const IDEMPOTENCY_HEADERS = {
  type: 'object',
  properties: {
    'idempotency-key': { type: 'string', minLength: 1, maxLength: 255 },
    'idempotency-probe': described(
      string,
      'Asks what this key’s call did, and does nothing. A POST gives its answer, and any other call 204. ' +
        'NOT_DONE means that it never will take effect',
    ),
  },
  dependencies: { 'idempotency-probe': ['idempotency-key'] },
};
const SECURITY = { rider: [{ riderToken: [] }], dispatch: [{ dispatchKey: [] }] };

const bearerOf = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];

/**
 * Adds a route `{call: 'POST /path', door, summary, params?, query?, body?, answer, act}`, and the options below.
 * `act(services, call)` changes things through `call.write`. `finish(services, record)` runs after it,
 * for a repeated request too, to wait for a gateway and give the answer.
 * `reload(services, id, rider)` reads the record again for a repeated request, which spares storing it.
 * `actsOutside` marks an act that calls a gateway before it writes.
 * `takesKey` makes a repeated Idempotency-Key have one effect; a rider's change always does.
 * `page` marks an act that gives HTML, and needs no `answer`.
 */
export function addRoute(app, services, tag, route) {
  const { call, door, summary, params, query, body, answer, act, finish, reload, actsOutside, page } = route;
  const [method, url] = call.split(' ');
  const takesKey = route.takesKey ?? (door === 'rider' && method !== 'GET');
  const parts = { params, querystring: query, body, headers: takesKey && IDEMPOTENCY_HEADERS };

  async function admit(request) {
    request.session = await services.doors[door](bearerOf(request), request.raw);
  }

  function perform(request) {
    const { session, params, query, body, headers } = request;
    const rider = session?.rider;
    const actWith = (write) => act(services, { rider, session, params, query, body, request, write });
    const given = takesKey && headers['idempotency-key'];
    if (!given) return actWith(services.db.write);

    const isPost = method === 'POST';
    const key = storedKeyOf(`${rider?.id ?? door} ${isPost ? url : call} ${params.id ?? ''} ${given}`);
    const options = { userId: rider?.id, actsOutside, reload: reload && ((id) => reload(services, id, rider)) };
    if (headers['idempotency-probe']) return probe(services, key, options);
    return (isPost ? actOnce : actUnlessBarred)(services, key, actWith, options);
  }

  async function handler(request, reply) {
    const record = await perform(request);
    if (record === undefined) return reply.code(204).send();
    const finished = finish ? await finish(services, record) : record;
    // Whichever answer reaches a phone first, its deadlines can be read on our clock.
    if (door !== 'dispatch') reply.header('server-time', isoTime(services.clock.now()));
    if (page) reply.type('text/html; charset=utf-8');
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
      response: { 200: page ? HTML_PAGE : answer, '4xx': REFUSAL, '5xx': REFUSAL },
    },
    config: { headers: headersOfRoute(route) },
    onRequest: door === 'none' ? [] : [admit],
    handler,
  });
}
