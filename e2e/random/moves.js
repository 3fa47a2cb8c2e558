import { fareOfClass } from '../../core/fares.js';
import { SECOND } from '../../test-support/movableClock.js';
import { bid, report } from '../../test-support/rides.js';
import { PROMOS } from '../../test-support/samples.js';
import { controlOn, rideIn, searchIn, showsList } from './invariants.js';

const CODES = [PROMOS.tenPercent.code, PROMOS.capped.code, PROMOS.expired.code, 'NOSUCH'];

/** The controls of the booking flow, and how readily a finger goes to each. The first that is shown leads to a ride. */
const CONTROLS = [
  [/^(Keep looking|Keep my ride|Back to Home)$/, 2],
  [/^(Cash|Pay later)\b/, 4],
  [/^Close$/, 1],
  [/^(Remove|Book without).* code/, 5],
  [/^(Switch to this offer|Search again|Open that ride)$/, 30],
  [/^Confirm · /, 30],
  [/^Offer: /, 8],
  [/^(Finding offers|Driver assigned|Your driver)/, 3],
  [/^(Home|Work)$/, 5],
  [/^(See offers|Choose a time|Continue)$/, 30],
  [/^(Stop searching|Leave.*|Cancel ride|Yes, cancel it|Try again|Ask all car classes|Turn off|Book for me · .*)$/, 6],
  [/^Book for me$/, 5],
  [/^Book for business/, 2.5],
  [/^(Payment mode: |Now$|Back$|Show \d+ more|Raise|Lower:|See all offers)/, 1.5],
  [/^(All|Hatchback|Sedan|SUV|Shortlist|Lowest fare|Lowest ETA|Highest rating|Car model)(,|$)/, 0.5],
];
// Where a lost answer does most harm.
const COMMITS = /^(Confirm · |Book for me · |Yes, cancel it)/;
const NOWHERE = { x: 2, y: 2 };
const FIRST_FORWARD = 4;
const LEADING = 10;

/** One of `[item, weight]` pairs, by a number from 0 to 1. */
function weighted(pairs, roll) {
  let left = roll * pairs.reduce((sum, [, weight]) => sum + weight, 0);
  return pairs.find(([, weight]) => (left -= weight) < 0)?.[0];
}

const oneOf = (items, roll) => items[Math.floor(roll * items.length)];
const withinReach = ({ controls }) => controls.filter(({ enabled, spots }) => enabled && spots.length > 0);

const leadingControl = (screen, from, to = LEADING) =>
  CONTROLS.slice(from, to).flatMap(([pattern]) => withinReach(screen).filter(({ name }) => pattern.test(name)))[0];

function aim({ screen, plansAhead }, { which, how }) {
  const isForNow = controlOn(screen, /^See offers$/);
  const weights = [[/^Later$/, plansAhead && isForNow ? 60 : 0.5], ...CONTROLS];
  const weightOf = (name) => weights.find(([pattern]) => pattern.test(name))?.[1] ?? 0;
  const control = weighted(
    withinReach(screen).map((each) => [each, weightOf(each.name)]),
    which,
  );
  return control ? { name: control.name, spot: oneOf(control.spots, how) } : { name: 'nothing', spot: NOWHERE };
}

/** A driver bids: the same terms again, for half of those who have an offer out. */
async function makeBid({ server, drivers, offers, bookings }, { which, how }) {
  const search = searchIn(bookings);
  const driver =
    search &&
    oneOf(
      drivers.filter(({ carClass }) => search.carClasses.includes(carClass)),
      which,
    );
  if (!driver) return 'nobody bids';
  const { low, high } = fareOfClass(search, driver.carClass);
  const last = offers.findLast((offer) => offer.driverId === driver.id && offer.rideRequestId === search.id);
  const { fare, etaMin } =
    last && how < 0.5 ? last : { fare: low + Math.floor((high - low) * how), etaMin: 1 + (Math.floor(how * 997) % 14) };
  try {
    offers.push(await bid(server, search, driver, { fare, etaMin }));
    return `${driver.carModel} bids ${fare}`;
  } catch (refusal) {
    // The search can end, or book this driver, between the look and the bid.
    if (refusal.status !== 409) throw refusal;
    return `a bid is refused: ${refusal.code}`;
  }
}

/** `onTheGlass(ride, spot, step)` as a move at some control, whose call meets the step's fault. */
const touching = (verb, onTheGlass) => async (ride, step) => {
  // Most often the rider waits a moment for a button that leads on, sooner than fiddle with the rest.
  if (step.how < 0.8 && !leadingControl(ride.screen, FIRST_FORWARD)) await ride.lookAgain();
  const { name, spot } = aim(ride, step);
  const fault = step.fault ?? (COMMITS.test(name) && step.how < 0.5 ? 'lostAnswerThenDown' : null);
  ride.network.arm(fault);
  const more = await onTheGlass(ride, spot, step);
  return [`${verb} "${name}"`, fault, typeof more === 'string' && more].filter(Boolean).join(', ');
};

/** A move's `weight` on this screen, and `make(ride, step)`, which says what it did. */
const MOVES = [
  { weight: () => 14, make: touching('tap', ({ finger }, spot) => finger.tap(spot)) },
  {
    weight: () => 8,
    make: touching('double tap', ({ finger }, spot, { how }) => finger.doubleTap(spot, 60 + 200 * how)),
  },
  {
    weight: ({ bookings }) => (searchIn(bookings) ? 3 : 0),
    make: touching('hold', async (ride, spot, step) => {
      await ride.finger.down(spot);
      const news = await makeBid(ride, step);
      await ride.linger(600);
      await ride.finger.up();
      return `while ${news}`;
    }),
  },
  {
    weight: ({ screen }) => (screen.text.includes('Waiting for offers') ? 10 : 0.5),
    restChance: 0.6,
    async make(ride, step) {
      const from = { x: 195, y: 300 + 300 * step.which };
      await ride.finger.down(from);
      await ride.finger.moveTo({ x: from.x, y: from.y + (step.how < 0.7 ? 90 : -90) });
      const news = await makeBid(ride, step);
      await ride.linger(400);
      await ride.finger.up();
      return `drag while ${news}, and then ${await makeBid(ride, { which: (step.which + 0.5) % 1, how: step.how })}`;
    },
  },
  {
    weight: ({ screen, bookings }) =>
      !searchIn(bookings) ? 0 : showsList(screen) && !controlOn(screen, /^Offer: /) ? 40 : 3,
    async make(ride, step) {
      const others = [0.37, 0.71].slice(0, Math.floor(step.how * 3));
      const news = [];
      for (const shift of [0, ...others])
        news.push(await makeBid(ride, { which: (step.which + shift) % 1, how: (step.how + shift) % 1 }));
      return news.join('; ');
    },
  },
  {
    weight: ({ screen, bookings, network }) =>
      (network.isDown() && screen.plate) || screen.text.includes('Stop searching?') ? 25 : searchIn(bookings) ? 2.5 : 0,
    restChance: 0.5,
    async make({ page, server }, { how }) {
      const seconds = oneOf([11, 31, 31, 125, 125], how);
      await page.evaluate((ms) => window.skipTime(ms), seconds * SECOND);
      await server.advance(seconds * SECOND);
      return `${seconds} s pass`;
    },
  },
  {
    weight: ({ bookings }) => (rideIn(bookings) ? 14 : 0),
    async make({ server, bookings }) {
      // Refused if the rider's own cancel has got there first.
      await report(server, rideIn(bookings), 'cancelled').catch((refusal) => {
        if (refusal.status !== 409) throw refusal;
      });
      return 'the driver cancels';
    },
  },
  {
    weight: ({ screen }) => (screen.choices && controlOn(screen, /^Book for business/).spots.length > 0 ? 5 : 0),
    async make(ride, { which, how, fault }) {
      const { page, network, mind } = ride;
      const code = oneOf(CODES, which);
      network.arm(fault);
      await page.evaluate(() => [...document.querySelectorAll('[aria-label="Promo code"]')].at(-1)?.select());
      await page.keyboard.insertText(code);
      mind.trip.choices = null;
      const typed = `type ${code}${fault ? `, ${fault}` : ''}`;
      if (how < 0.4) return typed;
      // In a hurry, straight on to the button, whatever has become of the code.
      await ride.lookAgain();
      await ride.lookAgain();
      await ride.finger.tap(controlOn(ride.screen, COMMITS)?.spots[0] ?? NOWHERE);
      return `${typed}, and confirm`;
    },
  },
  {
    weight: ({ screen }) => (controlOn(screen, /^Book now$/) ? 0 : 2.5),
    async make({ page }) {
      // From the first screen, Back would leave the app.
      await page.evaluate(() => history.state?.depth > 0 && history.back());
      return 'Back';
    },
  },
  {
    weight: () => 1.2,
    async make({ page, screen, mind }) {
      if (!showsList(screen) && !(screen.choices && screen.plate)) mind.forgetTrip();
      await page.reload();
      await page.waitForFunction(() => window.readScreen().controls.length > 0);
      return 'reload';
    },
  },
  {
    weight: () => 0.7,
    make({ network }) {
      network.cut();
      return 'the network drops';
    },
  },
];

/** Makes the move that the step's numbers come to on this screen, and says `what` it was and whether the rider then `rests`. */
export async function makeMove(ride, step) {
  const move = weighted(
    MOVES.map((each) => [each, each.weight(ride)]),
    step.what,
  );
  const what = await move.make(ride, step);
  return { what, rests: step.rest < (move.restChance ?? (ride.network.isDown() ? 0.3 : 0.1)) };
}

/** The move of a calm rider who only wants a cab. */
export async function moveTowardsRide(ride, count) {
  const { screen, finger, page, bookings } = ride;
  const hasOffer = controlOn(screen, /^Offer: /)?.enabled;
  if (showsList(screen) && !hasOffer && !controlOn(screen, /^Keep looking$/)) {
    await finger.tap(controlOn(screen, /^(All|Hatchback|Sedan|SUV),/).spots[0] ?? NOWHERE);
    return makeBid(ride, { which: (count * 0.37) % 1, how: 0.6 });
  }
  const isForLater = /Pickup time|Choose a time/.test(screen.text) || (screen.choices && !screen.plate);
  const isInTheWay = isForLater || (rideIn(bookings) && controlOn(screen, /^See offers$/));
  const next = leadingControl(screen, 0, isInTheWay ? FIRST_FORWARD - 1 : LEADING);
  if (next) await finger.tap(next.spots[0]);
  else await page.evaluate(() => history.state?.depth > 0 && history.back());
  return next ? `tap "${next.name}"` : 'Back';
}
