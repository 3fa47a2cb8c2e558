import assert from 'node:assert/strict';
import { fareOfClass } from '../core/fares.js';
import { formatMoney } from '../core/money.js';
import { MINUTE } from '../test-support/movableClock.js';
import { bid, claim, driveTo } from '../test-support/rides.js';
import { shownText, UNHURRIED } from './support/auction.js';
import { browserTest } from './support/browserTest.js';
import {
  button,
  choosePlace,
  classCard,
  fareDetailsButton,
  heading,
  openBookingOf,
  openHome,
  radio,
} from './support/planning.js';

const CLASSES = ['hatchback', 'sedan', 'suv'];
const named = (page, role, text) => page.getByRole(role, { name: text });

/** Opens a trip type's set-up screen. `quote()` is the last quote that the page was given. */
async function plan(tools, { tripType, when, drop }) {
  const { rider, page } = await openHome(tools);
  let answer;
  page.on('response', (response) => response.url().endsWith('/quotes') && (answer = response));
  await radio(page, tripType).click();
  await button(page, when).click();
  if (drop) await choosePlace(page, 'Drop', drop);
  await fareDetailsButton(page, 'sedan').waitFor();
  return { server: tools.server, rider, page, quote: () => answer.json() };
}

/** Does something that changes the fares, and waits for the new ones. */
async function requote({ page }, control) {
  await Promise.all([page.waitForResponse('**/quotes'), control.click()]);
}

/** The class's fare, once its breakdown on the page is seen to total the estimate. */
async function quotedFare({ page, quote }, carClass) {
  const fare = fareOfClass(await quote(), carClass);
  await fareDetailsButton(page, carClass).click();
  await page.getByRole('dialog').getByText(formatMoney(fare.estimate), { exact: true }).waitFor();
  await button(page, 'Close').click();
  return fare;
}

async function bookNow({ server, rider, page }, carClass, fare) {
  for (const each of CLASSES) await classCard(page, each).setChecked(each === carClass);
  await button(page, 'See offers').click();
  const searching = await openBookingOf(rider);
  assert.deepEqual(searching.carClasses, [carClass]);

  await bid(server, searching, await server.dispatch.addDriver({ carClass }), { fare });
  await page.getByTestId('offer').getByText(formatMoney(fare), { exact: true }).click();
  await button(page, `Confirm · ${formatMoney(fare)}`).click();
  await heading(page, 'Your driver is on the way').waitFor();
  return openBookingOf(rider);
}

/** Books, lets the time come and a driver claim the ride, and opens the app again on it. */
async function bookLater({ server, rider, page }, carClass, fareMode, amount) {
  await classCard(page, carClass, 'radio').check();
  await button(page, 'Choose a time').click();
  if (fareMode) await named(page, 'radio', fareMode).getByText(amount, { exact: true }).click();
  else assert.equal(await page.getByRole('radio', { name: /fare/i }).count(), 0);
  await button(page, 'Continue').click();
  await button(page, `Confirm · ${amount}`).click();
  await heading(page, 'Trips').waitFor();

  const booking = await openBookingOf(rider);
  assert.equal(booking.carClass, carClass);
  await server.advance(Date.parse(booking.scheduledAt) - 20 * MINUTE - server.clock.now());
  const claimed = await claim(server, booking, await server.dispatch.addDriver({ carClass }));
  await page.reload();
  await heading(page, 'Your driver is on the way').waitFor();
  return claimed;
}

async function expectFinalFare({ server, page }, booking, meter, fare) {
  const ended = await driveTo(server, booking, 'completed', meter);
  assert.equal(ended.finalFare, fare);
  await button(page, `Pay ${formatMoney(fare)} in cash`).waitFor();
}

// Whole kilometres and minutes, so that the sum needs no rounding.
const meterOf = (km, minutes) => ({ distanceM: km * 1000, durationS: minutes * 60 });
const metered = ({ baseFare, perKm, perMin }, km, minutes) => baseFare + km * perKm + minutes * perMin;
const rangeOf = ({ low, high }) => `${formatMoney(low)} – ${formatMoney(high)}`;

browserTest(
  'a local hatchback now: the offer is the fare, whatever the meter says',
  async (tools) => {
    const trip = await plan(tools, { tripType: 'Local', when: 'Book now', drop: 'Bandra' });
    const { low } = await quotedFare(trip, 'hatchback');
    await expectFinalFare(trip, await bookNow(trip, 'hatchback', low), meterOf(14, 70), low);
  },
  UNHURRIED,
);

browserTest('a local SUV later, at an exact fare: it stays locked', async (tools) => {
  const trip = await plan(tools, { tripType: 'Local', when: 'Book later', drop: 'Colaba' });
  const { estimate } = await quotedFare(trip, 'suv');
  const booking = await bookLater(trip, 'suv', 'Exact fare', formatMoney(estimate));
  await expectFinalFare(trip, booking, meterOf(45, 150), estimate);
});

browserTest(
  'acceptance check 6: a half-day rental ending at 52 km and 4 h 20 min costs price + 12 extra km + 1 extra hour',
  async (tools) => {
    const trip = await plan(tools, { tripType: 'Rental', when: 'Book now' });
    await requote(trip, named(trip.page, 'radio', /Half day.*4 h · 40 km/));
    const { price, extraKm, extraHour } = (await quotedFare(trip, 'sedan')).tariff;

    const booking = await bookNow(trip, 'sedan', price);
    await expectFinalFare(trip, booking, meterOf(52, 260), price + 12 * extraKm + extraHour);
    await shownText(trip.page, 'Extra distance, 12 km').waitFor();
    await shownText(trip.page, 'Extra time, 1 h').waitFor();
  },
  UNHURRIED,
);

browserTest('a full-day SUV rental later, within its package: the SUV’s own package price', async (tools) => {
  const packages = await tools.server.visitor.get('/rental-packages', { cityId: 'mumbai' });
  const { price } = packages.find(({ kind, carClass }) => kind === 'full_day' && carClass === 'suv');
  const trip = await plan(tools, { tripType: 'Rental', when: 'Book later' });
  await requote(trip, named(trip.page, 'radio', 'Full day'));
  assert.equal((await quotedFare(trip, 'suv')).estimate, price);

  const booking = await bookLater(trip, 'suv', null, formatMoney(price));
  await expectFinalFare(trip, booking, meterOf(80, 480), price);
});

browserTest(
  'an outstation SUV now, with a return: priced both ways, and the offer is the fare',
  async (tools) => {
    const trip = await plan(tools, { tripType: 'Outstation', when: 'Book now', drop: 'Pune' });
    const oneWay = await trip.quote();
    await requote(trip, radio(trip.page, 'Return'));
    assert.equal((await trip.quote()).distanceM, 2 * oneWay.distanceM);
    const { high } = await quotedFare(trip, 'suv');

    const booking = await bookNow(trip, 'suv', high);
    assert.equal(booking.outstationKind, 'return');
    await expectFinalFare(trip, booking, meterOf(330, 900), high);
  },
  UNHURRIED,
);

browserTest('an outstation sedan later, on an estimate: it is metered', async (tools) => {
  const trip = await plan(tools, { tripType: 'Outstation', when: 'Book later', drop: 'Nashik' });
  const fare = await quotedFare(trip, 'sedan');
  const booking = await bookLater(trip, 'sedan', 'Fare estimate', rangeOf(fare));
  await expectFinalFare(trip, booking, meterOf(260, 300), metered(fare.tariff, 260, 300));
});
