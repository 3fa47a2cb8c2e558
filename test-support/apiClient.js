/** A refusal that the test did not expect, or that it catches with `assert.rejects(call, {code})`. */
class Refused extends Error {
  constructor(method, path, { status, body }) {
    super(`${method} ${path} answered ${status} ${JSON.stringify(body)}`);
    Object.assign(this, { status, body, code: body?.code, field: body?.field });
  }
}

/** JSON calls to the server at `url`, with `token` (a rider's, the dispatch key, or none) as the bearer. */
export function apiClient(url, token) {
  /** `{status, headers, body}`, whatever the status. `key` is the Idempotency-Key; `text` is a body sent as it is. */
  async function request(method, path, { body, text = JSON.stringify(body), key, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      body: text,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(text !== undefined && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    const answer = await response.text();
    const isJson = answer !== '' && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(answer) : answer };
  }

  async function bodyOf(method, path, options) {
    const answer = await request(method, path, options);
    if (answer.status >= 300) throw new Refused(method, path, answer);
    return answer.body;
  }

  return {
    request,
    get: (path, query) => bodyOf('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body = {}, options) => bodyOf('POST', path, { body, ...options }),
    put: (path, body, options) => bodyOf('PUT', path, { body, ...options }),
    delete: (path, body) => bodyOf('DELETE', path, { body }),
  };
}
