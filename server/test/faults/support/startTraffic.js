import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CAR_CLASSES } from '../../../../core/carClasses.js';
import { HOUR } from '../../../../test-support/movableClock.js';
import { bid, promise, report } from '../../../../test-support/rides.js';
import { LOCAL_TRIP, PLACES } from '../../../../test-support/samples.js';
import { waitFor } from '../../../../test-support/waitFor.js';
import { auditLedger } from './auditLedger.js';
import { times } from './sized.js';

const RIDERS_AT_ONCE = 9;
// Few enough that no rider's play money or pay-later limit runs out.
const TRIPS_PER_RIDER = 6;
const METHODS = ['wallet', 'pay_later', 'cash'];
const REFUND = 1000;
const OUTAGE_LIMIT_MS = 90_000;

/**
 * Riders and drivers who make whole trips without pause, as real clients do: a call with no answer, or a 503, is
 * sent again to the next server. Any other refusal fails the test, for it means that an earlier write has gone.
 */
export function startTraffic(t, servers) {
  const counts = { acknowledged: 0, cutOff: 0, unavailable: 0, trips: 0 };
  const ledger = [];
  let turn = 0;
  let stopping = false;
  let failure = null;

  function noteFailedTry(error) {
    if (error.status === 503) counts.unavailable++;
    else if (!(error instanceof TypeError && error.cause)) throw error;
    else if (error.cause.code !== 'ECONNREFUSED') counts.cutOff++;
  }

  async function persist(send) {
    const attempt = () => {
      if (failure) throw failure;
      return send(servers[turn++ % servers.length]).catch(noteFailedTry);
    };
    const answer = await waitFor(attempt, 'any server to take a write', OUTAGE_LIMIT_MS);
    counts.acknowledged++;
    return answer;
  }

  function post(rider, path, body) {
    const key = randomUUID();
    return persist((server) => server.riderFor(rider).post(path, body, { key }));
  }

  function operate(path, body) {
    const key = randomUUID();
    return persist((server) => server.dispatch.post(`/dispatch${path}`, body, { key }));
  }

  async function start(rider, driver, method) {
    const searching = await post(rider, '/bookings', { ...LOCAL_TRIP, mode: 'now', carClasses: CAR_CLASSES });
    const { id } = searching;
    const offer = await persist((server) => bid(server, searching, driver));
    const paymentMethod = method === 'wallet' ? 'wallet' : 'cash';
    const booking = await post(rider, `/bookings/${id}/accept`, { offerId: offer.id, paymentMethod });
    for (const status of ['arriving', 'on_trip']) await persist((server) => report(server, booking, status));
    return booking;
  }

  async function settle(rider, { id, driverId }, amountDue, method) {
    if (method !== 'wallet') await post(rider, '/payments', { bookingId: id, method });
    await post(rider, `/bookings/${id}/rating`, { stars: 4 });
    counts.trips++;
    return { id, status: 'completed', driverId, amountDue, method, stars: 4, refunds: [], replies: [], alerts: 0 };
  }

  async function ride(rider, driver, method) {
    const booking = await start(rider, driver, method);
    await persist((server) => report(server, booking, 'completed'));
    return settle(rider, booking, booking.amountDue, method);
  }

  /** The drop is changed, an SOS is sent, and the operator ends the trip, answers a report and refunds a part. */
  async function troubledRide(rider, driver) {
    const booking = await start(rider, driver, 'pay_later');
    const { id } = booking;
    const route = { drop: PLACES.colaba, stops: [] };
    const { amountDue } = await post(rider, `/bookings/${id}/route/quote`, route);
    await post(rider, `/bookings/${id}/route`, { ...route, expectedAmountDue: amountDue });
    await operate(`/sos/${(await post(rider, '/sos', { bookingId: id, sentTo: [] })).id}/acknowledge`);
    await operate(`/bookings/${id}/close`, { reason: 'The meter failed', fare: amountDue });
    const recorded = await settle(rider, booking, amountDue, 'pay_later');

    const problem = await post(rider, `/bookings/${id}/problems`, { kind: 'fare', text: 'A detour' });
    await operate(`/problems/${problem.id}/resolve`, { reply: 'Refunded' });
    const isPaid = ({ status }) => status === 'success';
    const paid = await persist(async (server) =>
      (await server.riderFor(rider).get(`/bookings/${id}`)).payments.find(isPaid),
    );
    await operate(`/payments/${paid.id}/refund`, { amount: REFUND, reason: 'A detour' });
    return { ...recorded, refunds: [REFUND], replies: ['Refunded'], alerts: 1 };
  }

  async function bookAheadAndCancel(rider, driver) {
    const { carClass } = driver;
    const scheduledAt = new Date(Date.now() + 2 * HOUR).toISOString();
    const request = { ...LOCAL_TRIP, mode: 'later', carClass, fareMode: 'exact', scheduledAt };
    const { id } = await post(rider, '/bookings', request);
    await persist((server) => promise(server, { id }, driver));
    await post(rider, `/bookings/${id}/cancel`);
    return { id, status: 'cancelled', driverId: null, amountDue: null };
  }

  async function keepRiding(lane) {
    const driver = await persist((server) => server.dispatch.addDriver({ carClass: CAR_CLASSES[lane % 3] }));
    while (!stopping) {
      const rider = await persist((server) => server.signIn());
      await post(rider, '/wallets', { provider: 'Play Wallet' });
      const bookings = [await bookAheadAndCancel(rider, driver)];
      ledger.push({ rider, bookings });
      for (let trip = 0; trip < TRIPS_PER_RIDER && !stopping; trip++) {
        const method = METHODS[(lane + trip) % METHODS.length];
        const isTroubled = trip === lane % TRIPS_PER_RIDER;
        bookings.push(await (isTroubled ? troubledRide(rider, driver) : ride(rider, driver, method)));
      }
    }
  }

  const lanes = Promise.all(times(RIDERS_AT_ONCE, (lane) => keepRiding(lane).catch((error) => (failure ??= error))));
  t.after(() => {
    failure ??= new Error('The test has ended');
    return lanes;
  });

  /** Waits until one of the counts has grown by `more`, however slowly. */
  async function untilMore(name, more) {
    const wanted = counts[name] + more;
    while (counts[name] < wanted) {
      const before = counts[name];
      await waitFor(() => failure || counts[name] > before, `more ${name} writes`, OUTAGE_LIMIT_MS);
      assert.ifError(failure);
    }
  }

  return {
    counts,
    untilMore,
    /** Lets the trips under way finish, then checks the data and the gateway against what was acknowledged. */
    async finishAndAudit() {
      stopping = true;
      await lanes;
      assert.ifError(failure);
      await auditLedger(servers[0], ledger);
      t.diagnostic(
        `${counts.acknowledged} writes acknowledged in ${counts.trips} trips, none lost or doubled; ` +
          `${counts.cutOff} calls cut off, ${counts.unavailable} answered 503`,
      );
    },
  };
}
