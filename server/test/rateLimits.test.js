import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WebSocket } from 'undici';
import { HOUR } from '../../test-support/movableClock.js';
import { recordingSocket } from '../../test-support/recordingSocket.js';
import { newPhone } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { outcomesOf, refuses, times } from './support/checks.js';
import { serverSuite } from './support/serverSuite.js';

const LIMIT = 30;
// From the range kept for documentation. They only ever appear in a header.
const address = (host) => `203.0.113.${host}`;
const from = (forwardedFor) => ({ headers: { 'x-forwarded-for': forwardedFor } });
const countOf = (wanted, outcomes) => outcomes.filter((outcome) => outcome === wanted).length;

serverSuite('rate limits', (server) => {
  async function limitTo(perMinute, TRUST_PROXY) {
    server.clock.advance(2 * HOUR);
    await server.restart({ env: { RATE_LIMIT_PER_MIN: String(perMinute), TRUST_PROXY } });
  }
  const askForCode = (source) => server.visitor.post('/auth/otp', { phone: newPhone() }, source);
  const codesSent = async (sourceOf) => countOf('ok', await outcomesOf(times(20, (n) => askForCode(sourceOf(n)))));

  test('a rider is limited alone, though others share the address, and dispatch and health never are', async () => {
    await limitTo(LIMIT);
    const [busy, neighbour] = [await server.signIn(), await server.signIn()];
    const outcomes = await outcomesOf(times(LIMIT + 10, () => busy.get('/me')));
    assert.deepEqual([countOf('ok', outcomes), countOf('RATE_LIMITED', outcomes)], [LIMIT, 10]);

    await outcomesOf(times(LIMIT, () => server.visitor.get('/promos')));
    await refuses(server.visitor.get('/promos'), 'RATE_LIMITED');
    await neighbour.get('/me');
    await server.visitor.get('/health');
    await Promise.all(times(LIMIT + 10, () => server.dispatch.get('/dispatch/requests')));
  });

  test('one address cannot text many phones, whatever it claims to be, and its share scales with the limit', async () => {
    await limitTo(LIMIT);
    const few = await codesSent((host) => from(address(host)));
    await limitTo(3 * LIMIT);
    assert.ok(few > 0 && few < 6);
    assert.equal(await codesSent((host) => from(address(host))), 3 * few);
  });

  test('behind a proxy each caller has its own share, and cannot claim another’s', async () => {
    await limitTo(LIMIT, 'loopback');
    assert.equal(await codesSent((host) => from(address(host))), 20);
    assert.ok((await codesSent((host) => from(`${address(host + 100)}, ${address(99)}`))) < 6);
    assert.ok((await codesSent((host) => from(`2001:db8::${host + 1}`))) < 6);
    await askForCode(from(address(98)));
  });

  test('behind a proxy, many addresses get one phone no more codes or guesses', async () => {
    await limitTo(LIMIT, 'loopback');
    const phone = newPhone();
    const sentFromMany = (path, body) => times(20, (host) => server.visitor.post(path, body, from(address(host))));
    assert.equal(countOf('ok', await outcomesOf(sentFromMany('/auth/otp', { phone }))), 5);
    await outcomesOf(sentFromMany('/auth/verify', { phone, code: 'wrong' }));
    for (const { text } of server.gateways.sms.messages.filter(({ to }) => to === phone)) {
      const [code] = text.match(/\d{6}/);
      await refuses(server.visitor.post('/auth/verify', { phone, code }, from(address(50))), 'WRONG_CODE');
    }
  });

  test('sockets behind a proxy are limited by their own address, so one caller cannot spend another’s share', async () => {
    await limitTo(LIMIT, 'loopback');
    const refusalAt = (host) =>
      recordingSocket(server.url, { token: 'unknown' }, from(address(host))).catch(({ data }) => data?.code);
    assert.equal(countOf('UNAUTHORIZED', await Promise.all(times(LIMIT + 5, () => refusalAt(1)))), LIMIT);
    assert.equal(await refusalAt(2), 'UNAUTHORIZED');
  });

  const handshake = () => fetch(`${server.url}/socket.io/?EIO=4&transport=polling`);

  /** A bare connection, which sends what it is told to and keeps what it hears. */
  async function bareConnection() {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`);
    const heard = [];
    socket.addEventListener('message', ({ data }) => heard.push(data));
    await waitFor(() => heard.length > 0, 'the handshake');
    const cutOff = () => waitFor(() => socket.readyState === WebSocket.CLOSED, 'the server to close it');
    return { heard, cutOff, send: (text) => socket.send(text) };
  }
  const connectAs = (token) => `40${JSON.stringify({ token })}`;

  test('handshakes that never sign in are limited by address, and those that do cost their neighbours nothing', async () => {
    await limitTo(LIMIT);
    for (const rider of [await server.signIn(), await server.signIn()]) {
      for (let count = 0; count < LIMIT - 5; count++) (await rider.connect()).close();
    }
    const statuses = (await Promise.all(times(LIMIT + 20, handshake))).map(({ status }) => status);
    assert.equal(countOf(200, statuses), LIMIT);
    server.clock.advance(HOUR);
    assert.equal((await handshake()).status, 200);
  });

  test('a connection is cut off at its first wrong token, and when it connects many times or never stops talking', async () => {
    await limitTo(LIMIT);
    const { token } = await server.signIn();
    const [stranger, repeater, talker] = await Promise.all(times(3, bareConnection));
    stranger.send(connectAs('wrong'));
    await stranger.cutOff();
    assert.match(stranger.heard.at(-1), /UNAUTHORIZED/);

    times(500, () => repeater.send(connectAs(token)));
    await repeater.cutOff();
    assert.ok(repeater.heard.filter((text) => text.startsWith('40')).length <= 1);

    talker.send(connectAs(token));
    await waitFor(() => talker.heard.length === 2);
    talker.send('421["probe"]');
    await waitFor(() => talker.heard.includes('431[]'));
    times(4 * LIMIT, () => talker.send('42["nonsense"]'));
    await talker.cutOff();
  });
});
