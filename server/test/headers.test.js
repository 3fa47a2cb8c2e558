import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../test-support/testServer.js';

test('pages, answers and refusals carry security headers, and no cache may keep a rider’s data', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { token } = await server.signIn();
  const headersAt = async (path, headers) => (await fetch(server.url + path, { headers })).headers;
  const own = await headersAt('/me', { authorization: `Bearer ${token}` });
  const [refused, page] = [await headersAt('/me'), await headersAt('/docs')];

  for (const headers of [own, refused, page]) {
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('x-frame-options'), 'DENY');
    assert.match(headers.get('strict-transport-security'), /^max-age=\d+$/);
  }
  assert.equal(own.get('cache-control'), 'no-store');
  assert.match(page.get('content-security-policy'), /script-src 'self' 'wasm-unsafe-eval';/);
});
