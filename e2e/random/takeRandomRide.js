import assert from 'node:assert/strict';
import { setTimeout as linger } from 'node:timers/promises';
import { BUSINESS } from '../../test-support/samples.js';
import { PATIENCE_MS, waitFor } from '../../test-support/waitFor.js';
import { BIDDERS } from '../support/auction.js';
import { fingerOn } from '../support/finger.js';
import { saveScreenshot } from '../support/saveScreenshot.js';
import { faultyNetwork } from './faultyNetwork.js';
import { checkBookings, checkClaims, checkTrip, disagreement, searchIn, showsRide } from './invariants.js';
import { makeMove, moveTowardsRide } from './moves.js';
import { createRiderMind, SAVED_PLACES } from './riderMind.js';
import { makeClockMovable, watchScreen } from './watchScreen.js';

const DOUBLE_TAP = { doubleTapMs: 400, spotRadius: 20 };
// The rider's own pace: hurried between random moves, and calm on the way out.
const HURRIED_MS = 150;
const CALM_MS = 550;
// Far more than an idle machine needs. A slower one fails on a screen that is stuck, and not on one that is late.
const RESTS_WITHIN_MS = PATIENCE_MS * 0.8;
const MOST_MOVES_TO_A_RIDE = 30;

async function setOut({ server, open }) {
  const rider = await server.signIn({ name: 'Asha Rao' });
  await rider.put('/me/business', BUSINESS);
  for (const [name, place] of Object.entries(SAVED_PLACES)) await rider.put(`/me/places/${name.toLowerCase()}`, place);
  const drivers = await Promise.all(
    Object.values(BIDDERS).map(({ offBy, etaMin, ...driver }) => server.dispatch.addDriver(driver)),
  );
  const ride = { server, rider, drivers, linger, offers: [], mind: createRiderMind() };
  ride.page = await open({
    rider,
    async before(page) {
      ride.network = await faultyNetwork(page);
      await page.exposeFunction('reportTap', ride.mind.noteTap);
      await page.addInitScript(makeClockMovable);
      await page.addInitScript(watchScreen, DOUBLE_TAP);
    },
  });
  ride.lookAgain = () => linger(CALM_MS).then(() => lookAndCheck(ride));
  ride.finger = await fingerOn(ride.page);
  await ride.page.getByRole('button', { name: /^Pickup: / }).waitFor();
  return ride;
}

async function lookAndCheck(ride) {
  await waitFor(async () => {
    ride.screen = await ride.page.evaluate(() => window.readScreen());
    ride.bookings = await ride.rider.get('/bookings', { limit: 200 });
    return ride.screen.taps === ride.mind.taps;
  }, 'a look with no tap in the middle of it');
  checkBookings(ride);
  checkTrip(ride);
  checkClaims(ride);
}

async function rest(ride) {
  await ride.network.mend();
  for (const giveUpAt = Date.now() + RESTS_WITHIN_MS; ; await linger(HURRIED_MS)) {
    await lookAndCheck(ride);
    const open = searchIn(ride.bookings);
    const problem = disagreement({ ...ride, search: open && (await ride.rider.get(`/bookings/${open.id}`)) });
    if (!problem) return;
    assert.ok(Date.now() < giveUpAt, `At rest, ${problem}`);
  }
}

/**
 * A new rider takes the `steps` from Home, and must then be able to reach Tracking. The invariants are checked after
 * each move. Gives the moves made and the rider's bookings; a failure lists the moves, and what the screen said.
 */
export async function takeRandomRide(tools, { plansAhead, steps }) {
  const ride = Object.assign(await setOut(tools), { plansAhead });
  const moves = [];
  try {
    await rest(ride);
    for (const step of steps) {
      const { what, rests } = await makeMove(ride, step);
      moves.push(what);
      await linger(HURRIED_MS);
      await lookAndCheck(ride);
      if (rests) {
        moves.push('rest');
        await rest(ride);
      }
    }

    moves.push('rest, and calmly get a cab');
    await rest(ride);
    for (let count = 0; !showsRide(ride.screen); count++) {
      assert.ok(count < MOST_MOVES_TO_A_RIDE, 'There is no way on to a ride');
      moves.push(await moveTowardsRide(ride, count));
      await linger(CALM_MS);
      await rest(ride);
    }
    return { moves, bookings: ride.bookings };
  } catch (error) {
    await saveScreenshot(ride.page, `random ride of ${ride.rider.phone}`);
    const said = ride.screen?.text.replace(/\s*\n\s*/g, ' | ');
    throw new Error(`${error.message}\nThe screen: ${said}\nThe moves:\n  ${moves.join('\n  ')}`, { cause: error });
  } finally {
    await ride.network.mend();
    await ride.page.context().close();
  }
}
