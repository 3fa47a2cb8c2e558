import assert from 'node:assert/strict';
import { fareOfClass } from '../core/fares.js';
import { formatMoney } from '../core/money.js';
import { sortOffers } from '../core/offerOrder.js';
import { MINUTE, SECOND } from '../test-support/movableClock.js';
import { accept, bid, search } from '../test-support/rides.js';
import { waitFor } from '../test-support/waitFor.js';
import {
  BIDDERS,
  cardOf,
  confirmButton,
  expectOrder,
  shownText,
  skipAhead,
  startAuction,
  UNHURRIED,
} from './support/auction.js';
import { breakableLink } from './support/badNetwork.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { fingerOn } from './support/finger.js';
import { button, heading } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const { swift, amaze, innova, tiago, dzire, ertiga } = BIDDERS;
// The cards drawn on a 390×844 screen.
const SCREENFUL = 6;

const sortBy = (page, name) => page.getByRole('radio', { name }).click();
const secondsOn = async (card) =>
  Number(
    await card
      .getByText(/^\d+ s$/)
      .textContent()
      .then(parseFloat),
  );
const openBookings = (rider) => rider.get('/bookings', { scope: 'open' });

/** A test that starts on the list of an open search, with these bidders' offers in it. */
function listTest(name, bidders, run, options = UNHURRIED) {
  browserTest(
    name,
    async ({ server, open }) => {
      const auction = await startAuction(server, options.search);
      const offers = await auction.offerAll(bidders);
      const page = await open({ rider: auction.rider, ...options.page });
      await heading(page, 'Pick an offer').waitFor();
      await Promise.all(bidders.map((bidder) => cardOf(page, bidder).waitFor()));
      await run({ ...auction, server, page, offers });
    },
    options,
  );
}

listTest(
  'acceptance check 3: with 3 offers, sorting by lowest ETA orders them by etaMin',
  [swift, amaze, innova],
  async ({ page }) => {
    await sortBy(page, 'Lowest fare');
    await expectOrder(page, [swift, amaze, innova]);
    await sortBy(page, 'Lowest ETA');
    await expectOrder(page, [innova, amaze, swift]);
  },
);

listTest(
  'a sort answers a tap, a shaky tap and the keyboard, but not a finger that slides off it',
  [swift, amaze, innova],
  async ({ page }) => {
    const sort = (name) => page.getByRole('radio', { name });
    const finger = await fingerOn(page);
    async function slideFrom(name, distance) {
      const { x, y, width, height } = await sort(name).boundingBox();
      await finger.down({ x: x + width / 2, y: y + height / 2 });
      await finger.moveTo({ x: x + width / 2, y: y + height / 2 + distance });
      await finger.up();
    }

    await sort('Lowest ETA').tap();
    await expectOrder(page, [innova, amaze, swift]);
    await slideFrom('Lowest fare', 3);
    await expectOrder(page, [swift, amaze, innova]);
    await sort('Highest rating').press('Space');
    await expectOrder(page, [amaze, innova, swift]);
    await sort('Car model').press('Enter');
    await expectOrder(page, [amaze, swift, innova]);

    await slideFrom('Lowest ETA', 80);
    // A timer set now runs after any that the touch has set.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    assert.ok(await sort('Car model').isChecked());
  },
);

listTest(
  'the list opens on the cheapest, fastest and best rated; each sort orders it, and is kept for that search only',
  Object.values(BIDDERS),
  async ({ page, rider, booking }) => {
    await expectOrder(page, [swift, innova, amaze, tiago, dzire, ertiga]);
    await sortBy(page, 'Lowest fare');
    await expectOrder(page, [swift, tiago, amaze, dzire, ertiga, innova]);
    await sortBy(page, 'Lowest ETA');
    await expectOrder(page, [innova, dzire, tiago, amaze, swift, ertiga]);
    await sortBy(page, 'Car model');
    await expectOrder(page, [amaze, dzire, ertiga, swift, tiago, innova]);
    await sortBy(page, 'Highest rating');
    await expectOrder(page, [amaze, tiago, innova, ertiga, swift, dzire]);
    await page.reload();
    await expectOrder(page, [amaze, tiago, innova, ertiga, swift, dzire]);

    await rider.post(`/bookings/${booking.id}/cancel`);
    await button(page, 'Search again').click();
    await page.getByRole('radio', { name: 'Shortlist', checked: true }).waitFor();
  },
);

listTest(
  'a card tells all of its offer, and a class chip narrows the list, its marks and its trades',
  Object.values(BIDDERS),
  async ({ page, offers }) => {
    const told = `Cheapest Maruti Swift Hatchback ${formatMoney(offers[0].fare)} 9 min away Rated 4.3 out of 5 New driver`;
    const more = (dearer, cheaper) => `${formatMoney(offers[dearer].fare - offers[cheaper].fare)} more`;
    await button(page, told).waitFor();
    await cardOf(page, innova).getByText('Fastest').waitFor();
    await cardOf(page, innova)
      .getByText(`${more(2, 0)} · 7 min sooner`)
      .waitFor();
    await cardOf(page, amaze).getByText('Best rated').waitFor();

    await page.getByRole('radio', { name: `Sedan, 2 offers from ${formatMoney(offers[1].fare)}` }).click();
    await expectOrder(page, [amaze, dzire]);
    await cardOf(page, amaze).getByText('Cheapest').waitFor();
    await cardOf(page, dzire).getByText('Fastest').waitFor();
    await cardOf(page, dzire)
      .getByText(`${more(4, 1)} · 2 min sooner`)
      .waitFor();
  },
);

listTest('an outdone offer is folded, unless its driver has the better record or none', [], async (tools) => {
  const { server, page, booking } = tools;
  const { low } = fareOfClass(booking, 'sedan');
  const cars = [
    { carModel: 'Best', priorRecord: { trips: 95, cancelled: 5, late: 0 } },
    { carModel: 'Outdone', priorRecord: { trips: 80, cancelled: 20, late: 8 } },
    { carModel: 'Reliable', priorRecord: { trips: 100, cancelled: 0, late: 0 } },
    { carModel: 'Newcomer' },
  ];
  const [best, outdone, reliable, newcomer] = cars;
  for (const [rank, car] of cars.entries()) {
    const driver = await server.dispatch.addDriver({ carClass: 'sedan', ...car });
    await bid(server, booking, driver, { fare: low + 1000 * rank, etaMin: 3 + rank });
  }

  await expectOrder(page, [best, reliable, newcomer]);
  await page.getByRole('radio', { name: 'Shortlist, 3 of 4' }).waitFor();
  await cardOf(page, reliable).getByText('₹20 more · cancels less').waitFor();
  await cardOf(page, reliable).getByText('Cancels 0% · On time 100%').waitFor();
  await cardOf(page, newcomer).getByText('₹30 more · 3 min later').waitFor();
  await expectAccessible(page);
  await button(page, /^Show 1 more offer/).click();
  await expectOrder(page, [best, reliable, newcomer, outdone]);
  await sortBy(page, 'Lowest fare');
  await expectOrder(page, cars);
});

listTest('a drag that began on "Waiting for offers" does not freeze the list on its first card', [], async (tools) => {
  const { page, offer } = tools;
  const { x, y } = await heading(page, 'Waiting for offers').boundingBox();
  const finger = await fingerOn(page);
  await finger.down({ x: x + 150, y: y + 10 });
  await finger.moveTo({ x: x + 150, y: y + 90 });
  await offer(amaze);
  await cardOf(page, amaze).waitFor();
  await finger.up();
  await offer(swift);
  await expectOrder(page, [swift, amaze]);
  await page.getByRole('radio', { name: /^All, 2 offers/ }).waitFor();
});

listTest(
  'a double tap on the lowest card, or on Book for me, opens it and books nothing',
  Object.values(BIDDERS),
  async (tools) => {
    const { page, now } = tools;
    await cardOf(page, swift).click();
    const { x, y, width } = await confirmButton(page).boundingBox();
    await button(page, 'Back').click();
    const spot = { x: x + width / 2, y: y + 1 };
    await cardOf(page, swift).click({ trial: true });

    const finger = await fingerOn(page);
    await finger.doubleTap(spot, 150);
    await confirmButton(page).click({ trial: true });
    await button(page, 'Back').click();

    await button(page, 'Book for me').click({ trial: true });
    await finger.doubleTap({ ...spot, y: y + 30 }, 150);
    await button(page, /^Book for me · /).click({ trial: true });
    const { status, autoAccept } = await now();
    assert.deepEqual([status, autoAccept], ['searching', null]);
  },
);

listTest('"Stop searching?" goes when its search does', [swift], async ({ server, page }) => {
  await button(page, 'Back').click();
  await heading(page, 'Stop searching?').waitFor();
  await server.advance(900 * SECOND);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await heading(page, 'No driver this time').waitFor();
});

browserTest(
  'a search replaced by one whose answer was lost gives way to it',
  async ({ server, open }) => {
    const { rider } = await startAuction(server, { carClasses: ['suv'] });
    const link = breakableLink();
    const page = await open({ rider, before: link.before });
    await heading(page, 'Waiting for offers').waitFor();
    await skipAhead(server, page, 15 * SECOND);
    link.cutAt(/\/bookings$/, { arrives: true });
    await button(page, 'Ask all car classes').click();
    await shownText(page, /cannot tell yet/).waitFor();
    await button(page, 'Back').click();
    await button(page, /^Finding offers/).click();
    await heading(page, 'Waiting for offers').waitFor();
    link.mend();
    await page.getByRole('radio', { name: /^Hatchback/ }).waitFor();
  },
  UNHURRIED,
);

listTest('a renewed offer takes over its driver’s card', [swift, amaze], async ({ page, offer }) => {
  const renewed = await offer(swift, { offBy: 3000 });
  await cardOf(page, swift).getByText(formatMoney(renewed.fare)).waitFor();
  await expectOrder(page, [amaze, swift]);
});

listTest(
  'a withdrawn offer greys out where it is, says why, and later leaves',
  [swift, amaze],
  async ({ server, page, offer }) => {
    const rival = await server.signIn();
    const rivalOffer = await offer(swift, { to: await search(rival) });
    const greyed = cardOf(page, swift).and(page.locator(':disabled')).getByText('Driver taken').waitFor();
    await accept(rival, rivalOffer);
    await greyed;
    await saveScreenshot(page, 'withdrawn');
    await expectOrder(page, [amaze]);
  },
);

listTest(
  'a cheaper offer that arrives under a finger waits, and the touched offer opens',
  [amaze, innova],
  async ({ page, offer, offers }) => {
    const { x, y } = await cardOf(page, amaze).boundingBox();
    const finger = await fingerOn(page);
    await finger.down({ x: x + 150, y: y + 40 });
    await offer(swift);
    // Longer than the list's rest, after which it would have moved.
    const tops = await cardOf(page, amaze).evaluate(async (card) => {
      const seen = new Set();
      for (const end = performance.now() + 1500; performance.now() < end; await new Promise(requestAnimationFrame))
        seen.add(card.getBoundingClientRect().top);
      return [...seen];
    });
    assert.ok(
      tops.every((top) => Math.abs(top - y) < 5),
      `the card was at ${tops}`,
    );
    await finger.up();

    await button(page, `Confirm · ${formatMoney(offers[0].fare)}`).waitFor();
    await button(page, 'Back').click();
    await expectOrder(page, [swift, innova, amaze]);
  },
);

listTest(
  'a long list can be unfolded, scrolled to its last offer, and that one picked',
  [],
  async ({ server, page, booking }) => {
    for (let etaMin = 1; etaMin <= 40; etaMin++)
      await bid(server, booking, await server.dispatch.addDriver(), { etaMin });
    await page.getByRole('radio', { name: 'All, 40 offers' }).waitFor();
    await button(page, /^Show 39 more offers/).click();
    await page.getByText('More offers may come').scrollIntoViewIfNeeded();
    await page.getByTestId('offer').filter({ hasText: '40 min away' }).click();
    await shownText(page, /^40 min away · MH/).waitFor();
  },
);

listTest('under each sort, a screen reader meets a long list’s cards in the order shown', [], async (tools) => {
  const { server, page, booking } = tools;
  const { low } = fareOfClass(booking, 'sedan');
  const offers = [];
  for (let count = 0; count < 20; count++) {
    const scattered = (step) => (count * step) % 20;
    const car = { carClass: 'sedan', carModel: `Model ${10 + scattered(3)}`, rating: (30 + scattered(7)) / 10 };
    const terms = { fare: low + 100 * count, etaMin: 1 + scattered(13) };
    offers.push(await bid(server, booking, await server.dispatch.addDriver(car), terms));
  }

  const sorts = { eta: 'Lowest ETA', rating: 'Highest rating', model: 'Car model', fare: 'Lowest fare' };
  for (const [sort, name] of Object.entries(sorts)) {
    await sortBy(page, name);
    await expectOrder(page, sortOffers(offers, sort).slice(0, SCREENFUL));
  }
  await expectAccessible(page);
});

listTest(
  'reopened a third of the way through an offer, the app has it back with the rest of its time',
  [swift],
  async ({ server, page, now }) => {
    await server.advance(200 * SECOND);
    await page.reload();
    const left = await secondsOn(cardOf(page, swift));
    assert.ok(left <= 401 && left > 300, `${left} s left`);
    await cardOf(page, swift).click();
    await confirmButton(page).click();
    await heading(page, 'Your driver is on the way').waitFor();
    assert.equal((await now()).status, 'driver_assigned');

    await page.reload();
    await heading(page, 'Your driver is on the way').waitFor();
  },
);

for (const [wrong, minutes] of Object.entries({ fast: 10, slow: -10 })) {
  const before = (page) =>
    page.addInitScript((ms) => ((now) => (Date.now = () => now() + ms))(Date.now), minutes * MINUTE);
  listTest(
    `with the phone’s clock 10 minutes ${wrong}, countdowns and expiry are right`,
    [swift],
    async ({ server, page }) => {
      await skipAhead(server, page, 300 * SECOND);
      await waitFor(async () => (await secondsOn(cardOf(page, swift))) <= 301, 'the countdown to catch up');
      assert.ok((await secondsOn(cardOf(page, swift))) > 200);
      await cardOf(page, swift).click();
      await confirmButton(page).waitFor();
      await skipAhead(server, page, 300 * SECOND);
      await button(page, 'Offer expired').waitFor();
    },
    { ...UNHURRIED, page: { before } },
  );

  browserTest(
    `with the phone’s clock 10 minutes ${wrong}, a search that is slow to load shows a skeleton, and then a retry`,
    async ({ server, open }) => {
      const { rider, booking, offer } = await startAuction(server);
      await offer(swift);
      // Only the list of open bookings is answered, so the search is known before anything else.
      const heldCalls = new RegExp(`/(config|bookings/${booking.id})$`);
      let fail;
      const failed = new Promise((resolve) => (fail = resolve));
      const page = await open({
        rider,
        async before(blank) {
          await before(blank);
          await blank.route(heldCalls, (route) => failed.then(() => route.abort()));
        },
      });
      await heading(page, 'Pick an offer').waitFor();
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
      await expectAccessible(page);
      await saveScreenshot(page, 'loading');

      fail();
      await button(page, 'Try again').waitFor();
      await saveScreenshot(page, 'not loaded');
      await page.unroute(heldCalls);
      await button(page, 'Try again').click();
      await cardOf(page, swift).waitFor();
    },
    { server: { env: { OFFER_TTL_S: '500', SEARCH_TTL_S: '500' } } },
  );
}

const WAYS_BACK = {
  'the header’s Back': (page) => button(page, 'Back').click(),
  'the browser’s Back': (page) => page.evaluate(() => history.back()),
};
for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  listTest(`${way} asks first, and leaves no search behind`, [swift], async ({ page, now }) => {
    await cardOf(page, swift).click();
    await confirmButton(page).waitFor();
    await goBack(page);
    await heading(page, 'Pick an offer').waitFor();

    await goBack(page);
    await button(page, 'Keep looking').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    assert.equal((await now()).status, 'searching');

    await goBack(page);
    await button(page, 'Stop searching').click();
    await button(page, 'Book now').waitFor();
    assert.equal((await now()).status, 'cancelled');
  });
}

listTest('a search that cannot be cancelled offline stays in view on Home', [swift], async ({ page }) => {
  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await button(page, 'Stop searching').click();
  await button(page, /^Leave /).click();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^Finding offers/ }).click();
  await cardOf(page, swift).waitFor();
});

listTest(
  'an offer of a cancelled search is not in the next one’s list',
  [swift],
  async ({ page, rider, booking, offer }) => {
    await rider.post(`/bookings/${booking.id}/cancel`);
    await button(page, 'Search again').click();
    await shownText(page, 'Waiting for offers').waitFor();
    const [again] = await openBookings(rider);
    await offer(amaze, { to: again });
    await expectOrder(page, [amaze]);
  },
);

listTest(
  'a server restart loses no offer, and the search still ends on time with a way to search again',
  [swift],
  async ({ server, page, rider, booking, offer }) => {
    await server.restart();
    await offer(amaze);
    await expectOrder(page, [swift, amaze]);

    await server.advance(900 * SECOND);
    await heading(page, 'No driver this time').waitFor();
    await button(page, 'Search again').click();
    await shownText(page, 'Waiting for offers').waitFor();
    const [again] = await openBookings(rider);
    assert.notEqual(again.id, booking.id);
    assert.deepEqual([again.pickup, again.drop, again.carClasses], [booking.pickup, booking.drop, booking.carClasses]);
  },
);

listTest('after no_driver, Book later keeps the trip', [], async ({ server, page }) => {
  await shownText(page, '6 drivers nearby have been asked').waitFor();
  await server.advance(900 * SECOND);
  await button(page, 'Book later').click();
  await button(page, 'Choose a time').click();
  await heading(page, 'Schedule').waitFor();
  await shownText(page, 'Bandra West').waitFor();
});

listTest(
  'a search of one class that draws no offer suggests asking all three',
  [],
  async ({ server, page, rider, offer, now }) => {
    await skipAhead(server, page, 15 * SECOND);
    await button(page, 'Ask all car classes').click();
    await page.getByRole('radio', { name: /^Hatchback/ }).waitFor();
    const [wider] = await openBookings(rider);
    assert.deepEqual(wider.carClasses, ['hatchback', 'sedan', 'suv']);
    assert.equal((await now()).status, 'cancelled');
    await offer(swift, { to: wider });
    await expectOrder(page, [swift]);
  },
  { ...UNHURRIED, search: { carClasses: ['suv'] } },
);

listTest('the fare guide gives each class’s estimate and range', [swift], async ({ page, booking }) => {
  await button(page, 'How fares work').click();
  for (const { low, high } of booking.fares)
    await shownText(page, `${formatMoney(low)} – ${formatMoney(high)}`).waitFor();
  await expectAccessible(page);
});

listTest(
  'on a network that blocks sockets, offers still arrive',
  [swift],
  async ({ page, offer }) => {
    await offer(amaze);
    await expectOrder(page, [swift, amaze]);
  },
  { ...UNHURRIED, page: { before: (page) => page.routeWebSocket(/socket\.io/, (socket) => socket.close()) } },
);

browserTest('the wait is animated by the browser alone, and is still for less motion', async ({ server, open }) => {
  const { rider } = await startAuction(server);
  const page = await open({ rider });
  await page.getByText('Waiting for offers').waitFor();
  const loops = () =>
    page.evaluate(() =>
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === Infinity)
        .map(({ effect }) => effect.getKeyframes().map(({ opacity }) => Number(opacity))),
    );
  assert.deepEqual(await loops(), [
    [0.3, 0.2],
    [0.2, 0.1],
    [0.1, 0],
  ]);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await waitFor(async () => (await loops()).length === 0, 'the rings to stop');
});
