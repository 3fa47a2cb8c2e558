import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, test } from 'node:test';
import { recordingSocket } from '../../../test-support/recordingSocket.js';
import { rideAt } from '../../../test-support/rides.js';
import { newPhone } from '../../../test-support/samples.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { startLink } from './support/startLink.js';
import { SHAPES, startServers } from './support/startServers.js';
import { startTraffic } from './support/startTraffic.js';
import { holdNextCall, keptFor, settled } from './support/watch.js';

const CLEAN_EXIT = { code: 0, signal: null };

const untilClosedToNewCalls = ({ visitor }) =>
  waitFor(
    () =>
      visitor.get('/health').then(
        () => false,
        (error) => error.cause?.code === 'ECONNREFUSED',
      ),
    'the server to stop listening',
  );

describe('SIGTERM', { concurrency: 2 }, () => {
  for (const { name, skip, onPostgres } of SHAPES) {
    test(`answers the calls under way, sends sockets elsewhere and exits (${name})`, { skip }, async (t) => {
      const { servers, gateways } = await startServers(t, { onPostgres });
      const [server] = servers;
      const { rider, booking } = await rideAt(server, 'completed');
      const { socket } = await keptFor(t, rider.follow(booking));
      const disconnected = once(socket, 'disconnect');
      const held = [gateways.payment, gateways.sms].map(holdNextCall);
      const paying = rider.post('/payments', { bookingId: booking.id, method: 'pay_later' });
      const phone = newPhone();
      const askingForCode = server.visitor.post('/auth/otp', { phone });
      await Promise.all(held.map(({ arrived }) => arrived()));

      const exit = server.stop();
      await untilClosedToNewCalls(server);
      held.forEach(({ release }) => release());

      const [payment] = await Promise.all([paying, askingForCode]);
      assert.deepEqual(await exit, CLEAN_EXIT);
      // Socket.IO clients reconnect by themselves after this reason, and not after "io server disconnect".
      assert.equal((await disconnected)[0], 'transport close');

      await server.start();
      await server.visitor.post('/auth/verify', { phone, code: gateways.sms.codeFor(phone) });
      assert.equal((await settled(rider, booking)).paymentStatus, 'paid');
      assert.deepEqual(
        gateways.payment.charges.map(({ reference }) => reference),
        [payment.id],
      );
    });

    test(`a rolling restart under load loses nothing (${name})`, { skip }, async (t) => {
      const { servers } = await startServers(t, { onPostgres });
      const traffic = startTraffic(t, servers);
      for (const server of servers) {
        await traffic.untilMore('acknowledged', 80);
        assert.deepEqual(await server.stop(), CLEAN_EXIT, server.output());
        await server.start();
      }
      await traffic.finishAndAudit();
    });
  }

  test('is not held up by a phone that has left the network', async (t) => {
    const [server] = (await startServers(t)).servers;
    const { token } = await server.signIn();
    const link = await startLink(t, server.url);
    await keptFor(t, recordingSocket(link.url, { token }));
    link.isSilent = true;

    assert.deepEqual(await server.stop(), CLEAN_EXIT, server.output());
  });

  test('is not held up by a connection that was opened ahead of need', async (t) => {
    const [server] = (await startServers(t)).servers;
    const unused = connect(Number(new URL(server.url).port), '127.0.0.1');
    await once(unused, 'connect');
    await server.visitor.get('/health');

    const [exit] = await Promise.all([server.stop(), once(unused, 'close')]);
    assert.deepEqual(exit, CLEAN_EXIT, server.output());
  });
});
