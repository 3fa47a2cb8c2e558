import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../test-support/movableClock.js';
import { skipWithoutPostgres, startPostgres } from '../../test-support/postgres.js';
import { accept, claim, promise, report, rideAt, schedule, walkUpTrip } from '../../test-support/rides.js';
import { LOCAL_TRIP, PROMOS } from '../../test-support/samples.js';
import { startTestServer } from '../../test-support/testServer.js';
import { waitFor } from '../../test-support/waitFor.js';
import { outcomesOf } from './support/checks.js';
import { riderWithWallet } from './support/riders.js';

const ROUNDS = 5;
const promo = { ...PROMOS.tenPercent, usesPerRider: 1 };
const skip = skipWithoutPostgres || (process.env.TEST_DATABASE === 'sqlite' && 'left out by TEST_DATABASE');

/** Each prepares calls that need the same rows, and starts them together. */
const RACES = {
  async 'an accept with a limited promo, and a new search'(server) {
    const { rider, offer } = await rideAt(server, 'offered');
    const again = { ...LOCAL_TRIP, mode: 'now', carClass: 'sedan', replacesSearch: true };
    return [accept(rider, offer, { promoCode: promo.code }), rider.post('/bookings', again)];
  },
  async 'an accept, and its wallet being unlinked'(server) {
    const { rider, wallet, choices } = await riderWithWallet(server);
    const { offer } = await rideAt(server, 'offered', { rider });
    return [accept(rider, offer, choices), rider.delete(`/wallets/${wallet.id}`)];
  },
  async 'an SOS, its link, and a change to the account'(server) {
    const { rider, wallet, choices } = await riderWithWallet(server);
    const { booking } = await rideAt(server, 'on_trip', { rider, choices });
    const alert = { bookingId: booking.id, sentTo: [] };
    return [
      rider.post(`/bookings/${booking.id}/share`),
      rider.post('/sos', alert),
      rider.delete(`/wallets/${wallet.id}`),
    ];
  },
  async 'a tag, and the account being deleted'(server) {
    const [rider, { driver }] = [await server.signIn(), await walkUpTrip(server)];
    return [rider.delete('/me'), rider.post('/tags', { plate: driver.plate })];
  },
  async 'a claim, and its driver being removed'(server) {
    const [booking, driver] = [await openToClaims(server), await server.dispatch.addDriver()];
    await promise(server, booking, driver);
    return [claim(server, booking, driver), server.dispatch.delete(`/dispatch/drivers/${driver.id}`)];
  },
  async 'a claim, and the end of that driver’s trip'(server) {
    const [next, { driver, booking }] = [await openToClaims(server), await rideAt(server, 'on_trip')];
    return [claim(server, next, driver), report(server, booking, 'completed')];
  },
};

async function openToClaims(server) {
  const scheduledAt = server.clock.iso(30 * MINUTE + SECOND);
  const booking = await schedule(server, await server.signIn(), { scheduledAt });
  await server.advance(SECOND);
  return booking;
}

test('calls that need the same rows take turns on PostgreSQL, and never deadlock', { skip }, async (t) => {
  const database = await startPostgres({ fsync: false });
  t.after(database.close);
  const server = await startTestServer({
    database,
    env: { PUBLIC_URL: 'https://cabs.example', LOG_LEVEL: 'silent' },
    editOperator: (operator) => ({ ...operator, promos: [promo] }),
  });
  const { query } = server.deployment;
  try {
    for (const [name, race] of Object.entries(RACES)) {
      for (let round = 0; round < ROUNDS; round++)
        assert.ok((await outcomesOf(await race(server))).includes('ok'), name);
    }
    const live = 'select id from bookings where phase is not null';
    assert.deepEqual(
      await query(`${live} and wallet_id is not null and wallet_id not in (select id from wallets)`),
      [],
    );
    assert.deepEqual(await query(`${live} and user_id in (select id from users where erased_at is not null)`), []);

    // A connection reports its deadlocks as it ends.
    await server.stop();
    const connections = 'select pid from pg_stat_activity where datname = current_database()';
    await waitFor(async () => (await query(connections)).length === 1);
    assert.deepEqual(await query('select datname from pg_stat_database where deadlocks > 0'), []);
  } finally {
    await server.close();
  }
});
