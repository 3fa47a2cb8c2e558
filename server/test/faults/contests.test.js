import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_CLASSES } from '../../../core/carClasses.js';
import { accept, bid, search } from '../../../test-support/rides.js';
import { LOCAL_TRIP } from '../../../test-support/samples.js';
import { inLanes, sized, times } from './support/sized.js';
import { NEEDS_POSTGRES, startServers } from './support/startServers.js';

const CONTESTS = sized(45, 1000);
const LANES = 5;
const RIVALS = 4;

/** The index of the one call that won. Every other must have been refused with one of `codes`. */
async function onlyWinner(calls, codes) {
  const outcomes = await Promise.allSettled(calls);
  const refusals = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  for (const refusal of refusals) if (!codes.includes(refusal.code)) throw refusal;
  assert.equal(outcomes.length - refusals.length, 1, 'winners');
  return outcomes.findIndex(({ status }) => status === 'fulfilled');
}

test('contests over two servers', NEEDS_POSTGRES, async (t) => {
  const { servers } = await startServers(t, { onPostgres: true });
  const on = (index) => servers[index % 2];
  const addDriver = (index) => on(index).dispatch.addDriver({ carClass: CAR_CLASSES[index % 3] });
  const read = (index, { id }) => on(index).dispatch.get(`/dispatch/bookings/${id}`);

  async function runContests(t, count, contest) {
    const wins = [0, 0];
    await inLanes(count, LANES, async (index) => {
      const winner = await contest(index);
      wins[winner % 2]++;
    });
    t.diagnostic(`${count} contests with one winner each: ${wins.join(' and ')} won on the two servers`);
  }

  // Riders are reused, so each contest leaves its own with no live ride.
  const idleRiders = await Promise.all(times(LANES, () => Promise.all(times(RIVALS, (index) => on(index).signIn()))));
  async function withSearches(count, contest) {
    const group = idleRiders.pop();
    const riders = group.slice(0, count);
    const bookings = await Promise.all(riders.map((rider) => search(rider)));
    const winner = await contest(riders, bookings);
    await Promise.all(riders.map((rider, index) => rider.post(`/bookings/${bookings[index].id}/cancel`)));
    idleRiders.push(group);
    return winner;
  }

  await t.test(`${RIVALS} riders accept one driver at once`, (t) =>
    runContests(t, CONTESTS, (contest) =>
      withSearches(RIVALS, async (riders, bookings) => {
        const driver = await addDriver(contest);
        const offers = await Promise.all(bookings.map((booking, index) => bid(on(index + 1), booking, driver)));
        const accepts = riders.map((rider, index) => accept(rider, offers[index]));
        const winner = await onlyWinner(accepts, ['OFFER_EXPIRED', 'DRIVER_UNAVAILABLE']);

        const stored = await Promise.all(bookings.map((booking, index) => read(index + 1, booking)));
        assert.deepEqual(
          stored.map(({ status, driverId, quotedFare, offers }) => [status, driverId, quotedFare, offers]),
          offers.map(({ fare }, index) =>
            index === winner ? ['driver_assigned', driver.id, fare, []] : ['searching', null, null, []],
          ),
        );
        return winner;
      }),
    ),
  );

  await t.test(`one rider accepts ${RIVALS} drivers at once`, (t) =>
    runContests(t, CONTESTS, () =>
      withSearches(1, async ([rider], [booking]) => {
        const drivers = await Promise.all(times(RIVALS, addDriver));
        const offers = await Promise.all(drivers.map((driver, index) => bid(on(index), booking, driver)));
        const accepts = offers.map((offer, index) => accept(on(index).riderFor(rider), offer));
        const winner = await onlyWinner(accepts, ['INVALID_STATE']);

        const { driverId, carClass, quotedFare } = await read(winner + 1, booking);
        const won = offers[winner];
        assert.deepEqual([driverId, carClass, quotedFare], [won.driverId, won.carClass, won.fare]);
        return winner;
      }),
    ),
  );

  await t.test('a rider accepts a driver who is being hailed on the street', (t) =>
    runContests(t, CONTESTS, (contest) =>
      withSearches(1, async ([rider], [booking]) => {
        const driver = await addDriver(contest);
        const offer = await bid(on(0), booking, driver);
        const hail = { driverId: driver.id, origin: 'street', pickup: LOCAL_TRIP.pickup };
        const calls = [accept(rider, offer), on(1).dispatch.post('/dispatch/trips', hail)];
        const winner = await onlyWinner(calls, ['OFFER_EXPIRED', 'DRIVER_UNAVAILABLE']);

        const { driverId, offers } = await read(1, booking);
        assert.deepEqual([driverId, offers], [winner === 0 ? driver.id : null, []]);
        return winner;
      }),
    ),
  );

  await t.test('60 bids at once on one search are all taken', () =>
    withSearches(1, async (_, [booking]) => {
      const drivers = await Promise.all(times(60, addDriver));
      const offers = await Promise.all(drivers.map((driver, index) => bid(on(index), booking, driver)));
      const idsOf = (list) => list.map(({ id }) => id).sort();
      assert.deepEqual(idsOf((await read(0, booking)).offers), idsOf(offers));
    }),
  );
});
