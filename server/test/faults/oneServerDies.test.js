import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { MINUTE, movableClock } from '../../../test-support/movableClock.js';
import { accept, bid, driveTo, rideAt, search } from '../../../test-support/rides.js';
import { PLACES } from '../../../test-support/samples.js';
import { startServerProcess } from '../../../test-support/serverProcess.js';
import { startTestServer } from '../../../test-support/testServer.js';
import { waitFor } from '../../../test-support/waitFor.js';
import { NEEDS_POSTGRES, SHAPES, startServers } from './support/startServers.js';
import { holdNextCall, keptFor, settled, untilDisconnected, untilStatus } from './support/watch.js';

describe('a server is killed', { concurrency: 2 }, () => {
  test('mid-search: the other has its offers, and the trip goes on', NEEDS_POSTGRES, async (t) => {
    const [dying, survivor] = (await startServers(t, { onPostgres: true })).servers;
    const session = await dying.signIn();
    const drivers = await Promise.all(CAR_CLASSES.map((carClass) => dying.dispatch.addDriver({ carClass })));
    const booking = await search(session);
    const lostSocket = await keptFor(t, session.follow(booking));
    const offers = [await bid(dying, booking, drivers[0]), await bid(dying, booking, drivers[1])];

    await dying.kill();
    await untilDisconnected(lostSocket);

    const rider = survivor.riderFor(session);
    const phone = await keptFor(t, rider.follow(booking));
    assert.deepEqual((await rider.get(`/bookings/${booking.id}`)).offers, offers);
    const [request] = await survivor.dispatch.get('/dispatch/requests');
    assert.deepEqual([request.rideRequestId, request.expiresAt], [booking.id, booking.searchExpiresAt]);
    await phone.event('offer', { id: (await bid(survivor, booking, drivers[2])).id });

    const assigned = await accept(rider, offers[1]);
    await dying.start();
    await dying.dispatch.locate(drivers[1], PLACES.andheri);
    await phone.event('ping', { lat: PLACES.andheri.lat });
    await driveTo(dying, assigned, 'completed');
    await phone.event('booking:status', { status: 'completed', finalFare: offers[1].fare });
  });

  test('mid-search: the other meets its deadlines', NEEDS_POSTGRES, async (t) => {
    const { deployment, servers } = await startServers(t, { onPostgres: true, count: 1 });
    const [survivor] = servers;
    const dying = await startServerProcess(deployment, { env: { OFFER_TTL_S: '3', SEARCH_TTL_S: '3' } });
    const desk = await keptFor(t, survivor.dispatch.connect());
    const [waiting, offered] = [await survivor.signIn(), await survivor.signIn()];
    const longSearch = await search(offered);
    const phone = await keptFor(t, offered.follow(longSearch));
    const offer = await bid(dying, longSearch, await dying.dispatch.addDriver());
    const shortSearch = await search(dying.riderFor(waiting));

    await dying.kill();

    await phone.event('offer:expired', { id: offer.id, reason: 'expired' });
    await desk.event('request:closed', { rideRequestId: shortSearch.id, status: 'no_driver' });
    await untilStatus(waiting, shortSearch, 'no_driver');
    assert.equal((await search(waiting)).status, 'searching');
  });

  for (const { name, skip, onPostgres } of SHAPES) {
    test(`mid-charge: the same reference is asked again (${name})`, { skip }, async (t) => {
      const { servers, gateways } = await startServers(t, { onPostgres });
      const { rider, booking } = await rideAt(servers[0], 'completed');
      const call = ['/payments', { bookingId: booking.id, method: 'pay_later' }, { key: 'pay' }];
      const held = holdNextCall(gateways.payment);
      const unanswered = assert.rejects(rider.post(...call), TypeError);
      await held.arrived();

      await servers[0].kill();
      held.release();
      await unanswered;
      if (servers.length === 1) await servers[0].start();

      const there = servers.at(-1).riderFor(rider);
      const { paymentStatus, payments } = await settled(there, booking);
      assert.equal(paymentStatus, 'paid');
      assert.deepEqual([await there.post(...call)], payments);
      assert.deepEqual(
        gateways.payment.charges.map(({ reference, amount }) => [reference, amount]),
        [[payments[0].id, booking.amountDue]],
      );
    });

    test(`mid-mail: the next server sends the receipt (${name})`, { skip }, async (t) => {
      const { servers, gateways, deployment } = await startServers(t, { onPostgres, count: 1 });
      const [dying] = servers;
      const email = 'rider@example.com';
      const { rider, booking } = await rideAt(dying, 'completed', { rider: await dying.signIn({ email }) });
      const held = holdNextCall(gateways.mail);
      await rider.post('/payments', { bookingId: booking.id, method: 'cash' });
      await held.arrived();

      await dying.kill();
      held.release('down');

      // A mail under way is left alone for a minute, which this server's clock skips.
      await startTestServer({ deployment, clock: movableClock({ startAt: Date.now() + MINUTE, running: true }) });
      assert.deepEqual((await waitFor(() => gateways.mail.mails[0], 'the receipt')).to, [email]);
    });
  }
});
