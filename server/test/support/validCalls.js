import { DAY, HOUR, MINUTE } from '../../../test-support/movableClock.js';
import { METER, rideAt, schedule, search, walkUpTrip } from '../../../test-support/rides.js';
import { BUSINESS, LOCAL_TRIP, newDriver, newPhone, OUTSTATION_TRIP, PLACES } from '../../../test-support/samples.js';
import { pay, refund } from './riders.js';

const { lat, lng } = PLACES.bandra;
const CONTACT = { name: 'Ravi', phone: '9876543210' };
const SOS = { lat, lng, sentTo: [CONTACT.phone] };
const NEW_ROUTE = { drop: PLACES.colaba, stops: [PLACES.dadarStation] };
const PROBLEM = { kind: 'lost_item', text: 'A blue umbrella' };

const fixed = (call) => () => call;
const after = (setUp, call) => async (server, rider) => (await setUp(server, rider), call);
const addContact = (_, rider) => rider.put('/me/contacts/1', CONTACT);
const addPlace = (_, rider) => rider.put('/me/places/home', PLACES.bandra);
const addWallet = (_, rider) => rider.post('/wallets', { provider: 'Play Wallet' });
const paidRide = async (server, rider, method = 'cash') =>
  pay(rider, (await rideAt(server, 'completed', { rider })).booking, method);
const addSearch = (_, rider) => search(rider);
const addProblem = async (_, rider) => rider.post(`/bookings/${(await search(rider)).id}/problems`, PROBLEM);

const onRide = (status, callFor) => async (server, rider) => {
  const ride = await rideAt(server, status, { rider });
  return { params: { id: ride.booking.id }, ...callFor?.(ride, server), isPrivate: true };
};

async function driverForRideAhead(server, rider) {
  const { id } = await schedule(server, rider, { scheduledAt: server.clock.iso(30 * MINUTE) });
  return { params: { id }, body: { driverId: (await server.dispatch.addDriver()).id } };
}

const returnTrip = ({ clock }) => ({
  ...OUTSTATION_TRIP,
  stops: [PLACES.colaba],
  outstationKind: 'return',
  scheduledAt: clock.iso(HOUR),
  returnAt: clock.iso(DAY),
});

/** For each route, how to set up a call that succeeds. `isPrivate` marks one that names a record of its rider. */
const SET_UPS = {
  'GET /health': fixed({}),
  'GET /config': fixed({}),
  'GET /cities': fixed({}),
  'GET /fare-rules': fixed({}),
  'GET /rental-packages': fixed({ query: { cityId: 'mumbai' } }),
  'GET /promos': fixed({}),
  'GET /promos/{code}': fixed({ params: { code: 'SAVE10' }, query: { cityId: 'mumbai' } }),
  'GET /places': fixed({ query: { q: 'dadar', lat, lng } }),
  'GET /places/reverse': fixed({ query: { lat, lng } }),
  'GET /places/labels': fixed({ query: { cityId: 'mumbai' } }),

  'POST /auth/otp': () => ({ body: { phone: newPhone() } }),
  async 'POST /auth/verify'({ visitor, gateways }) {
    const phone = newPhone();
    await visitor.post('/auth/otp', { phone });
    return { body: { phone, code: gateways.sms.codeFor(phone) } };
  },
  'POST /auth/sign-out': fixed({ body: {} }),
  'GET /me': fixed({}),
  'PUT /me': fixed({ body: { name: 'Meera', email: 'meera@example.com' } }),
  'GET /delete-account': fixed({}),
  'DELETE /me': fixed({}),
  'GET /me/contacts': after(addContact, {}),
  'GET /me/contacts/{slot}': after(addContact, { params: { slot: 1 }, isPrivate: true }),
  'PUT /me/contacts/{slot}': fixed({ params: { slot: 1 }, body: CONTACT }),
  'DELETE /me/contacts/{slot}': after(addContact, { params: { slot: 1 } }),
  'GET /me/business': after((_, rider) => rider.put('/me/business', BUSINESS), { isPrivate: true }),
  'PUT /me/business': fixed({ body: BUSINESS }),
  'DELETE /me/business': after((_, rider) => rider.put('/me/business', BUSINESS), {}),
  'GET /me/places': after(addPlace, {}),
  'PUT /me/places/{name}': fixed({ params: { name: 'home' }, body: PLACES.bandra }),
  'DELETE /me/places/{name}': after(addPlace, { params: { name: 'home' } }),
  'POST /sos': onRide('on_trip', ({ booking }) => ({ body: { ...SOS, bookingId: booking.id } })),
  'GET /dispatch/sos': after((_, rider) => rider.post('/sos', SOS), { query: { open: 1 } }),
  async 'POST /dispatch/sos/{id}/acknowledge'(_, rider) {
    return { params: { id: (await rider.post('/sos', SOS)).id }, body: { note: 'Called the rider' } };
  },
  'GET /sos': after((_, rider) => rider.post('/sos', SOS), {}),

  'POST /quotes': (server) => ({ body: returnTrip(server) }),
  'POST /bookings': (server) => ({
    body: { ...returnTrip(server), mode: 'later', carClass: 'suv', fareMode: 'exact' },
  }),
  'GET /bookings': after(addSearch, {}),
  'GET /bookings/{id}': onRide('offered'),
  'POST /bookings/{id}/accept': onRide('offered', ({ offer }) => ({ body: { offerId: offer.id, promoCode: 'HALF' } })),
  'POST /bookings/{id}/auto-accept': onRide('offered', () => ({
    body: { maxFare: 100, maxEtaMin: 5, promoCode: 'HALF', passenger: CONTACT },
  })),
  'DELETE /bookings/{id}/auto-accept': onRide('offered'),
  'POST /bookings/{id}/cancel': onRide('arriving', () => ({ body: {} })),
  'POST /bookings/{id}/rating': onRide('completed', () => ({ body: { stars: 4, tags: ['polite'], comment: 'Good' } })),
  'POST /bookings/{id}/receipt': onRide('completed', () => ({ body: {} })),
  'POST /bookings/{id}/route/quote': onRide('on_trip', () => ({ body: NEW_ROUTE })),
  'POST /bookings/{id}/route': onRide('on_trip', () => ({ body: NEW_ROUTE })),
  'POST /bookings/{id}/share': onRide('on_trip', () => ({ body: {} })),
  'POST /bookings/{id}/problems': onRide('completed', () => ({ body: PROBLEM })),
  async 'DELETE /tags/{bookingId}'(server, { phone }) {
    const { booking } = await walkUpTrip(server, { origin: 'counter', phone });
    return { params: { bookingId: booking.id }, isPrivate: true };
  },
  'POST /tags': async (server) => ({ body: { plate: (await walkUpTrip(server)).driver.plate } }),

  'POST /payments': onRide('completed', ({ booking }) => ({
    body: { bookingId: booking.id, method: 'bharat_qr', qr: 'upi://pay?pa=testcab@example' },
  })),
  async 'POST /payments/{id}/cancel'(server, rider) {
    return { params: { id: (await paidRide(server, rider)).id }, body: {}, isPrivate: true };
  },
  async 'GET /bookings/{id}/invoice'(server, rider) {
    return { params: { id: (await paidRide(server, rider)).bookingId }, isPrivate: true };
  },
  async 'POST /wallets/{id}/confirm'({ gateways: { payment } }, rider) {
    payment.asksRider = true;
    const { id } = await addWallet(null, rider).finally(() => (payment.asksRider = false));
    return { params: { id }, body: { code: payment.codeFor(rider.phone) }, isPrivate: true };
  },
  'GET /payment-account': fixed({}),
  'GET /wallets': after(addWallet, {}),
  'POST /wallets': fixed({ body: { provider: 'Play Wallet' } }),
  'DELETE /wallets/{id}': async (_, rider) => ({ params: { id: (await addWallet(_, rider)).id }, isPrivate: true }),

  'PUT /dispatch/drivers/{id}'() {
    const { id, ...body } = newDriver({ checksPin: true, priorRecord: { trips: 40, cancelled: 2, late: 3 } });
    return { params: { id }, body };
  },
  'GET /dispatch/drivers': after(({ dispatch }) => dispatch.addDriver(), { query: { limit: 5 } }),
  'DELETE /dispatch/drivers/{id}': async ({ dispatch }) => ({ params: { id: (await dispatch.addDriver()).id } }),
  'GET /dispatch/upcoming': after(schedule, { query: { limit: 5 } }),
  'POST /dispatch/bookings/{id}/reserve': driverForRideAhead,
  'DELETE /dispatch/bookings/{id}/reserve': driverForRideAhead,
  'POST /dispatch/bookings/{id}/claim': driverForRideAhead,
  'POST /dispatch/locations': onRide('on_trip', ({ driver }, { clock }) => ({
    body: { pings: [{ driverId: driver.id, lat, lng, heading: 90, at: clock.iso() }] },
  })),
  'GET /dispatch/requests': after(addSearch, { query: { limit: 5 } }),
  'GET /dispatch/bookings': onRide('on_trip', () => ({ query: { active: 1, limit: 5 } })),
  'GET /dispatch/bookings/{id}': onRide('completed'),
  'POST /dispatch/offers': onRide('offered', ({ offer: { rideRequestId, driverId, fare, etaMin } }) => ({
    body: { rideRequestId, driverId, fare, etaMin },
  })),
  'POST /dispatch/bookings/{id}/status': onRide('on_trip', ({ driver }) => ({
    body: {
      driverId: driver.id,
      status: 'completed',
      ...METER,
      routeChanged: true,
      extras: [{ kind: 'toll', amount: 8500 }],
    },
  })),
  async 'POST /dispatch/bookings/{id}/tag'(server, rider) {
    const { id } = await rider.post('/tags', { plate: (await walkUpTrip(server)).driver.plate });
    return { params: { id }, body: { confirmed: true } };
  },
  'POST /dispatch/bookings/{id}/close': onRide('on_trip', () => ({ body: { reason: 'Breakdown', fare: 10_000 } })),
  'GET /dispatch/problems': after(addProblem, { query: { open: 1, limit: 5 } }),
  async 'POST /dispatch/problems/{id}/resolve'(server, rider) {
    return { params: { id: (await addProblem(server, rider)).id }, body: { reply: 'It is at our office.' } };
  },
  async 'POST /dispatch/trips'(server, { phone }) {
    const { pickup, drop } = LOCAL_TRIP;
    return { body: { driverId: (await server.dispatch.addDriver()).id, origin: 'counter', pickup, drop, phone } };
  },
  async 'POST /dispatch/payments/{id}/refund'(server, rider) {
    return {
      params: { id: (await paidRide(server, rider, 'pay_later')).id },
      body: { amount: 100, reason: 'A detour' },
    };
  },
  async 'POST /dispatch/refunds/{id}'(server, rider) {
    const { refunds } = await refund(server, await paidRide(server, rider));
    return { params: { id: refunds[0].id }, body: { status: 'success' } };
  },
  async 'POST /dispatch/payments/{id}'(server, rider) {
    return { params: { id: (await paidRide(server, rider)).id }, body: { status: 'failed' } };
  },
};

/** A call to the operation that would succeed, the client that may make it, and the new rider whom it concerns. */
export async function validCall(server, { name, door }) {
  if (!SET_UPS[name]) throw new Error(`${name} is a new route: add a valid call to it in validCalls.js`);
  const rider = await server.signIn({ name: 'Asha', email: 'asha@example.com' });
  const { isPrivate = false, ...call } = await SET_UPS[name](server, rider);
  return { call, isPrivate, rider, client: { public: server.visitor, rider, dispatch: server.dispatch }[door] };
}
