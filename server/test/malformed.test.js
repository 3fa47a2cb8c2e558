import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { rideAt } from '../../test-support/rides.js';
import { PATIENCE_MS, waitFor } from '../../test-support/waitFor.js';
import { has, refuses } from './support/checks.js';
import { assertAsDocumented, operationsOf, send } from './support/openApi.js';
import { cancel } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';
import { awkwardValue, spoilCall } from './support/spoilCall.js';
import { storedRows } from './support/storedRows.js';
import { validCall } from './support/validCalls.js';

const SOAK = process.env.SOAK === '1';
const [MALFORMED, ODD, SOCKET_MESSAGES] = SOAK ? [10_000, 3000, 2000] : [600, 150, 100];
const SEED = Number(process.env.SEED ?? 1);

const sample = (arbitrary, numRuns, seed = SEED) => fc.sample(arbitrary, { seed, numRuns });
const shown = (call) => JSON.stringify(call).slice(0, 1500);

serverSuite('malformed input', (server, database) => {
  async function routesWithInput() {
    const operations = (await operationsOf(server)).filter(({ body, parameters }) => body || parameters.length > 0);
    const routes = [];
    for (const operation of operations) routes.push({ operation, ...(await validCall(server, operation)) });
    return routes;
  }

  /** Every route whose input can be made `malformed`, or else odd, with its share of `total` such calls. */
  async function routesToSpoil(total, malformed) {
    const routes = (await routesWithInput()).filter(({ operation, call }) =>
      sample(spoilCall(operation, call), 100).some(({ isMalformed }) => isMalformed === malformed),
    );
    const spoil = ({ operation, call }) =>
      spoilCall(operation, call).filter(({ isMalformed }) => isMalformed === malformed);
    return { routes, spoil, share: Math.ceil(total / routes.length) };
  }

  async function changesNothing(action) {
    await server.sweep();
    const before = await storedRows(server, database);
    await action();
    assert.deepEqual(await storedRows(server, database), before);
  }

  test('a request that breaks its route’s schemas is refused with a code, and changes nothing', async (t) => {
    const { routes, spoil, share } = await routesToSpoil(MALFORMED, true);
    await changesNothing(async () => {
      for (const [index, route] of routes.entries()) {
        const { operation, client } = route;
        for (const { call } of sample(spoil(route), share, SEED * 1000 + index)) {
          const answer = await send(client, operation, call);
          assert.ok(answer.status >= 400 && answer.status < 500, `${operation.name} ${answer.status} ${shown(call)}`);
          assertAsDocumented(operation, answer, shown(call));
        }
      }
    });
    t.diagnostic(`${share * routes.length} malformed requests to ${routes.length} routes`);
  });

  test('a request that is odd but within its schemas gets an answer as documented, and never a 5xx', async (t) => {
    const { routes, spoil, share } = await routesToSpoil(ODD, false);
    for (const [index, { operation, ...first }] of routes.entries()) {
      let valid = first;
      for (let count = 0; count < share; count++) {
        const [{ call }] = sample(spoil({ operation, ...valid }), 1, (SEED * 100 + index) * 1000 + count);
        const answer = await send(valid.client, operation, call);
        assert.ok(answer.status < 500, `${operation.name} ${answer.status} ${shown(call)}`);
        assertAsDocumented(operation, answer, shown(call));
        if (answer.status === 200 && operation.method !== 'GET') valid = await validCall(server, operation);
      }
    }
    t.diagnostic(`${share * routes.length} odd requests to ${routes.length} routes`);
  });

  test('an infinite number in an address is refused', async () => {
    const rider = await server.signIn();
    for (const infinite of ['1e999', '-Infinity']) {
      await refuses(rider.get('/bookings', { limit: infinite }), 'INVALID_INPUT', 'limit');
      await refuses(rider.get('/places/reverse', { lat: infinite, lng: 72 }), 'INVALID_INPUT', 'lat');
      await refuses(
        rider.put(`/me/contacts/${infinite}`, { name: 'Ravi', phone: rider.phone }),
        'INVALID_INPUT',
        'slot',
      );
    }
  });

  test('a body that is too deep, poisoned or not JSON is refused on every route', async () => {
    const routes = (await routesWithInput()).filter(({ operation }) => operation.body);
    await changesNothing(async () => {
      for (const { operation, client, call } of routes) {
        for (const spoilt of [
          { text: '['.repeat(50_000) + ']'.repeat(50_000) },
          { text: '{"__proto__": {"isBusiness": true}}' },
          { text: Buffer.from([0x7b, 0xff, 0xfe, 0x7d]) },
          { text: 'phone=9876543210', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
          { headers: { 'content-type': ';;' } },
        ]) {
          const { status, body } = await send(client, operation, { ...call, ...spoilt });
          assert.deepEqual([status, body.code], [400, 'INVALID_INPUT'], `${operation.name} ${shown(spoilt)}`);
        }
      }
    });
  });

  /** Sends bytes that an HTTP client would refuse to, and gives the answer. */
  function sendRaw(head, body = '') {
    const socket = connect(new URL(server.url).port, '127.0.0.1');
    socket.write(`${[...head, 'host: localhost', 'connection: close'].join('\r\n')}\r\n\r\n${body}`, 'latin1');
    return readText(socket);
  }

  test('a body over 1 MB gets 413 before it is sent, and one of 1 MB is read', async () => {
    const head = ['POST /auth/otp HTTP/1.1', 'content-type: application/json', `content-length: ${2 ** 20 + 1}`];
    assert.match(await sendRaw(head), /^HTTP\/1.1 413[^]*TOO_LARGE/);
    const { body } = await server.visitor.request('POST', '/auth/otp', { text: '{"phone":"1"}'.padEnd(1_000_000) });
    has(body, { code: 'INVALID_PHONE' });
  });

  test('a broken address, query or header gets a 4xx', async () => {
    const authorization = `authorization: Bearer ${(await server.signIn()).token}`;
    const addresses = [
      ...['/%', '/bookings/%E0%A4', '/bookings/%00', `/bookings/${'a'.repeat(5000)}`, '//', '/docs/static/%00'],
      ...['/bookings?limit=1&limit=2', '/bookings?scope=__proto__', '/places?q=a&q=b', '/socket.io/?EIO=4&sid=%'],
    ];
    for (const head of [
      ...addresses.map((address) => [`GET ${address} HTTP/1.1`, authorization]),
      ...['Bearer', 'Bearer \xff\xfe', 'Basic YTpi', 'Bearer a b'].map((value) => [
        'GET /me HTTP/1.1',
        `authorization: ${value}`,
      ]),
      ['PATCH /me HTTP/1.1', authorization],
      ['GET /me HTTP/1.1', 'no colon here'],
      ['POST /sos HTTP/1.1', authorization, 'content-length: -1'],
      ['POST /sos HTTP/1.1', authorization],
      ['GET /socket.io/?EIO=4&transport=websocket HTTP/1.1'],
    ]) {
      assert.match(await sendRaw(head), /^HTTP\/1.1 4\d\d/, head.join());
    }
  });

  test('a socket message of any shape is refused or ignored, and the socket still works', async (t) => {
    const { rider, booking } = await rideAt(server, 'offered');
    const [client, dispatch] = [await rider.connect(), await server.dispatch.connect()];
    const messages = fc.oneof(awkwardValue, fc.record({ bookingId: awkwardValue }), fc.constant(Buffer.from('bytes')));
    const names = fc.constantFrom('join', 'leave', 'offer', 'booking:status', 'error', 'relayed', '__proto__');
    await changesNothing(async () => {
      for (const [name, message] of sample(fc.tuple(names, messages), SOCKET_MESSAGES)) {
        for (const { socket } of [client, dispatch]) socket.emit(name, message, message);
        const answer = await client.socket.timeout(PATIENCE_MS).emitWithAck('join', message);
        assert.match(answer.code, /^(INVALID_INPUT|NOT_FOUND)$/, shown([message]));
      }
    });
    await client.join(booking.id);
    await cancel(rider, booking);
    await client.event('booking:status', { status: 'cancelled' });
    await dispatch.event('request:closed', { rideRequestId: booking.id });
    t.diagnostic(`${3 * SOCKET_MESSAGES} malformed socket messages`);
  });

  test('a frame that is too large or not of the protocol costs only its own connection', async () => {
    const { rider, booking } = await rideAt(server, 'offered');
    const bystander = await rider.follow(booking);
    const frames = ['9', '4x', '42', '42{', '42[]', '42[null]', '42[{"toString":1}]', '42["disconnect"]', '40/,[]'];
    const binary = ['451-["join",{"_placeholder":true,"num":"length"}]', Buffer.from('bytes')];
    const tooLarge = `42["join","${'a'.repeat(1_100_000)}"]`;
    for (const sent of [...frames.map((frame) => [frame]), binary, binary.slice(1), []]) {
      const { socket } = await rider.connect();
      const { ws } = socket.io.engine.transport;
      for (const frame of [...sent, tooLarge]) ws.send(frame);
      await waitFor(() => socket.disconnected);
    }
    await cancel(rider, booking);
    await bystander.event('booking:status', { status: 'cancelled' });
  });
});
