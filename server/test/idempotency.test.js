import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '../../test-support/movableClock.js';
import { accept, rideAt, walkUpTrip } from '../../test-support/rides.js';
import { LOCAL_TRIP, PLACES } from '../../test-support/samples.js';
import { has, refuses, times } from './support/checks.js';
import { operationsOf } from './support/openApi.js';
import { cancel, chargesTo, pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const SEARCH = { ...LOCAL_TRIP, mode: 'now', carClasses: ['sedan'] };
const key = 'one-key-for-every-rider-and-path';

serverSuite(
  'an Idempotency-Key',
  (server) => {
    const lengthOf = async (rider, path) => (await rider.get(path)).length;

    async function onBooking(rider, status, body) {
      const { booking, offer } = await rideAt(server, status, { rider });
      const effects = async () => (await reload(rider, booking)).version - booking.version;
      return { id: booking.id, body: body ?? { offerId: offer.id }, effects };
    }

    function askingRider(call) {
      server.gateways.payment.asksRider = true;
      return call().finally(() => (server.gateways.payment.asksRider = false));
    }

    // Each prepares a call, and tells how to count its effects. A second effect would show as a count or a refusal.
    const CALLS = [
      ['/bookings', 'now', (rider) => ({ body: SEARCH, effects: () => lengthOf(rider, '/bookings') })],
      [
        '/bookings',
        'later',
        (rider) => ({
          body: {
            ...LOCAL_TRIP,
            mode: 'later',
            carClass: 'suv',
            fareMode: 'exact',
            scheduledAt: server.clock.iso(HOUR),
          },
          effects: () => lengthOf(rider, '/bookings'),
        }),
      ],
      ['/bookings/{id}/accept', '', (rider) => onBooking(rider, 'offered')],
      ['/bookings/{id}/auto-accept', '', (rider) => onBooking(rider, 'offered', { maxFare: 100, maxEtaMin: 1 })],
      ['/bookings/{id}/route', '', (rider) => onBooking(rider, 'on_trip', { drop: PLACES.colaba })],
      [
        '/bookings/{id}/problems',
        '',
        async (rider) => {
          const call = await onBooking(rider, 'completed', { kind: 'lost_item', text: 'An umbrella' });
          return { ...call, effects: async () => (await reload(rider, call)).problems.length };
        },
      ],
      [
        '/bookings/{id}/share',
        '',
        async (rider) => {
          const call = await onBooking(rider, 'on_trip', {});
          const links = () => server.deployment.query(`select token from trip_links where booking_id = '${call.id}'`);
          return { ...call, effects: async () => (await links()).length };
        },
      ],
      ['/bookings/{id}/cancel', '', (rider) => onBooking(rider, 'arriving', {})],
      ['/bookings/{id}/rating', '', (rider) => onBooking(rider, 'completed', { stars: 5, tags: [], comment: '' })],
      [
        '/bookings/{id}/receipt',
        '',
        async (rider) => ({
          ...(await onBooking(rider, 'completed', {})),
          effects: () => server.gateways.mail.mails.filter(({ to }) => to.includes(rider.user.email)).length,
        }),
      ],
      ...['cash', 'pay_later'].map((method) => [
        '/payments',
        method,
        async (rider) => {
          const { booking } = await rideAt(server, 'completed', { rider });
          const payments = async () => (await reload(rider, booking)).payments.length;
          const effects = method === 'cash' ? payments : () => chargesTo(server, rider).length;
          return { body: { bookingId: booking.id, method }, effects };
        },
      ]),
      [
        '/payments',
        'declined',
        async (rider) => {
          const { booking } = await rideAt(server, 'completed', { rider });
          server.gateways.payment.declines = () => true;
          return {
            body: { bookingId: booking.id, method: 'pay_later' },
            effects: () => chargesTo(server, rider).length,
          };
        },
      ],
      [
        '/tags',
        '',
        async (rider) => {
          const { driver, booking } = await walkUpTrip(server);
          const effects = async () => (await reload(rider, booking)).version - booking.version;
          return { body: { qr: driver.tagQr }, effects };
        },
      ],
      ['/wallets', '', (rider) => ({ body: { provider: 'Play Wallet' }, effects: () => lengthOf(rider, '/wallets') })],
      [
        '/wallets/{id}/confirm',
        '',
        async (rider) => {
          const { id } = await askingRider(() => rider.post('/wallets', { provider: 'Play Wallet' }));
          const code = server.gateways.payment.codeFor(rider.phone);
          return { id, body: { code }, effects: () => lengthOf(rider, '/wallets') };
        },
      ],
      [
        '/payments/{id}/cancel',
        '',
        async (rider) => {
          const { booking } = await rideAt(server, 'completed', { rider });
          const { id } = await askingRider(() =>
            pay(rider, booking, 'bharat_qr', { qr: 'upi://pay?pa=testcab@example' }),
          );
          const failures = async () =>
            (await reload(rider, booking)).payments.filter(({ status }) => status === 'failed');
          return { id, body: {}, effects: async () => (await failures()).length };
        },
      ],
      [
        '/sos',
        '',
        (rider) => ({
          body: { sentTo: [] },
          effects: () => lengthOf(rider, '/sos'),
        }),
      ],
    ];

    for (const [route, variant, prepare] of CALLS) {
      test(`POST ${route} ${variant} has one effect and one answer: at once, again, and after a restart`, async () => {
        const rider = await server.signIn({ email: `${variant}${route.replace(/\W/g, '')}@example.com` });
        const { id, body, effects } = await prepare(rider);
        const send = () => rider.post(route.replace('{id}', id), body, { key });

        const answers = await Promise.all(times(5, send));
        await server.advance(SECOND);
        answers.push(await send());
        await server.restart();
        answers.push(await send());

        for (const answer of answers) assert.deepEqual(answer, answers[0]);
        assert.equal(await effects(), 1);
      });
    }

    test('is tried above on every rider POST that leaves something behind', async () => {
      const posts = (await operationsOf(server)).filter(({ method, door }) => method === 'POST' && door === 'rider');
      const tried = new Set([
        ...CALLS.map(([route]) => route),
        '/quotes',
        '/bookings/{id}/route/quote',
        '/auth/sign-out',
      ]);
      assert.deepEqual(new Set(posts.map(({ path }) => path)), tried);
    });

    test('belongs to one rider and one path', async () => {
      const [rider, other] = [await server.signIn(), await server.signIn()];
      const first = await rider.post('/bookings', SEARCH, { key });
      has(await other.post('/bookings', SEARCH, { key }), { userId: other.user.id });
      has(await rider.post(`/bookings/${first.id}/cancel`, {}, { key }), { id: first.id, status: 'cancelled' });
      const second = await rider.post('/bookings', SEARCH, { key: 'another-key' });
      has(await rider.post(`/bookings/${second.id}/cancel`, {}, { key }), { id: second.id, status: 'cancelled' });
    });

    test('a late retry of a search that has since ended does not start another', async () => {
      const rider = await server.signIn();
      const booking = await rider.post('/bookings', SEARCH, { key });
      await cancel(rider, booking);
      await server.advance(HOUR);
      has(await rider.post('/bookings', SEARCH, { key }), { id: booking.id, status: 'cancelled' });
      assert.deepEqual(await rider.get('/bookings', { scope: 'open' }), []);
    });

    test('is not spent by a refusal', async () => {
      const { rider, booking, offer } = await rideAt(server, 'offered');
      const confirm = (choices) =>
        rider.post(`/bookings/${booking.id}/accept`, { offerId: offer.id, ...choices }, { key });
      await refuses(confirm({ promoCode: 'NOSUCH' }), 'PROMO_INVALID');
      has(await confirm(), { status: 'driver_assigned' });
      await refuses(accept(rider, { ...offer, id: 'another-offer' }), 'INVALID_STATE');
    });

    test('a retried link does not link again, at the gateway either, what has since been unlinked', async () => {
      const rider = await server.signIn();
      const link = () => rider.post('/wallets', { provider: 'Play Wallet' }, { key });
      await rider.delete(`/wallets/${(await link()).id}`);
      await link();
      assert.deepEqual(await rider.get('/wallets'), []);
      has(
        server.gateways.payment.calls.findLast(({ action }) => action.endsWith('link')),
        { action: 'unlink' },
      );
    });

    test('a retried tag does not show a trip that the driver has since given to its real passenger', async () => {
      const [stranger, passenger] = [await server.signIn(), await server.signIn()];
      const { driver, booking } = await walkUpTrip(server);
      await stranger.post('/tags', { plate: driver.plate }, { key });
      await server.dispatch.post(`/dispatch/bookings/${booking.id}/tag`, { confirmed: false });
      await passenger.post('/tags', { qr: driver.tagQr });
      const { body } = await stranger.request('POST', '/tags', { body: { plate: driver.plate }, key });
      assert.ok(!JSON.stringify(body).includes(booking.drop.label));
      has(await reload(passenger, booking), { userId: passenger.user.id });
    });
  },
  { env: { PUBLIC_URL: 'https://cabs.example.com' } },
);
