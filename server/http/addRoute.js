import { isoTime } from '../stamps.js';
import { actOnce } from './actOnce.js';
import { described, object, string } from './schemaTypes.js';
import { headersOfRoute } from './secureHeaders.js';

const REFUSAL = {
  ...described(object({ code: string, message: string }, { field: string }), 'A refusal; some codes add fields'),
  additionalProperties: true,
};
const HTML_PAGE = { description: 'A page', content: { 'text/html': { schema: string } } };
const IDEMPOTENCY_HEADER = {
  type: 'object',
  properties: { 'idempotency-key': { type: 'string', minLength: 1, maxLength: 255 } },
};
const SECURITY = { rider: [{ riderToken: [] }], dispatch: [{ dispatchKey: [] }] };

const bearerOf = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];

/**
 * Adds a route `{call: 'POST /path', door, summary, params?, query?, body?, answer, act}`, and the options below.
 * `act(services, call)` changes things through `call.write`. `finish(services, record)` runs after it,
 * for a repeated request too, to wait for a gateway and give the answer.
 * `reload(services, id, rider)` reads the record again for a repeated request, which spares storing it.
 * `actsOutside` marks an act that calls a gateway before it writes.
 * `takesKey` makes a repeated Idempotency-Key have one effect; a rider's POST always does.
 * `page` marks an act that gives HTML, and needs no `answer`.
 */
export function addRoute(app, services, tag, route) {
  const { call, door, summary, params, query, body, answer, act, finish, reload, actsOutside, page } = route;
  const [method, url] = call.split(' ');
  const takesKey = route.takesKey ?? (door === 'rider' && method === 'POST');
  const parts = { params, querystring: query, body, headers: takesKey && IDEMPOTENCY_HEADER };

  async function admit(request) {
    request.session = await services.doors[door](bearerOf(request), request.raw);
  }

  function perform(request) {
    const { session, params, query, body } = request;
    const actWith = (write) => act(services, { rider: session?.rider, session, params, query, body, request, write });
    const key = takesKey && request.headers['idempotency-key'];
    if (!key) return actWith(services.db.write);
    const rider = session?.rider;
    return actOnce(services, `${rider?.id ?? door} ${url} ${params.id ?? ''} ${key}`, actWith, {
      userId: rider?.id ?? null,
      actsOutside,
      reload: reload && ((id) => reload(services, id, rider)),
    });
  }

  async function handler(request, reply) {
    const record = await perform(request);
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
