import assert from 'node:assert/strict';
import { MINUTE } from '../test-support/movableClock.js';
import { bid, claim, report, rideAt, schedule } from '../test-support/rides.js';
import { BUSINESS, PLACES } from '../test-support/samples.js';
import { confirmButton, shownText, UNHURRIED } from './support/auction.js';
import { busy } from './support/badNetwork.js';
import { browserTest } from './support/browserTest.js';
import {
  alert,
  button,
  choosePlace,
  classCard,
  field,
  heading,
  openBookingOf,
  openHome,
  placeRows,
} from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const business = (page) => page.getByRole('switch', { name: /Book for business/ });
const pickupRow = (page, name) => page.getByRole('button', { name: new RegExp(`^Pickup: .*${name}`) });
const tracking = (page) => heading(page, 'Your driver is on the way');
const moveTo = (page, { lat, lng }) => page.context().setGeolocation({ latitude: lat, longitude: lng });

async function pickAnOffer({ server, rider, page }) {
  await shownText(page, 'Waiting for offers').waitFor();
  await bid(server, await openBookingOf(rider), await server.dispatch.addDriver({ carClass: 'sedan' }));
  await page.getByTestId('offer').click();
}

async function makeChoices(page) {
  await field(page, 'Promo code').fill('save10');
  await business(page).click();
  await page.getByRole('button', { name: /^Payment mode/ }).click();
  await page.getByRole('radio', { name: /Pay later/ }).click();
  await button(page, 'Book for someone else').click();
  await field(page, 'Passenger’s name').fill(' Meera ');
  await field(page, 'Passenger’s mobile number').fill('98700');
  await button(page, 'Done').click();
  await alert(page, 'Enter a 10-digit').waitFor();
  await saveScreenshot(page, 'confirm passenger');
  await field(page, 'Passenger’s mobile number').fill('098700 12345');
  await button(page, 'Done').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

const CHOSEN = ['SAVE10', true, 'pay_later', { name: 'Meera', phone: '+919870012345' }];
const choicesOf = ({ promoCode, isBusiness, paymentMethod, passenger }) => [
  promoCode,
  isBusiness,
  paymentMethod,
  passenger,
];

async function openWithBusiness({ server, open }) {
  const rider = await server.signIn({ name: 'Asha Rao' });
  await rider.put('/me/business', BUSINESS);
  const page = await open({ rider });
  await pickupRow(page, '').waitFor();
  return { server, rider, page };
}

browserTest(
  'a trip’s choices last through a reload and a driver’s cancel, which Home shows until it is seen',
  async (tools) => {
    const trip = await openWithBusiness(tools);
    const { server, rider, page } = trip;
    await button(page, 'Where to?').click();
    await choosePlace(page, 'Drop', 'Bandra');
    await button(page, 'See offers').click();
    await pickAnOffer(trip);
    await makeChoices(page);
    await page.reload();
    await page.getByTestId('offer').click();
    await shownText(page, 'SAVE10 applied').waitFor();
    await saveScreenshot(page, 'confirm with choices');
    const fold = (await shownText(page, /^Offer ends in/).boundingBox()).y;
    for (const row of [
      page.getByRole('button', { name: /^Payment mode/ }),
      field(page, 'Promo code'),
      business(page),
    ]) {
      const { y, height } = await row.boundingBox();
      assert.ok(y + height < fold, `${row} is below the first screen`);
    }
    await confirmButton(page).click();
    await tracking(page).waitFor();
    const first = await openBookingOf(rider);
    assert.deepEqual(choicesOf(first), CHOSEN);

    await page.goto('about:blank');
    await report(server, first, 'cancelled');
    await page.goto(server.url);
    const news = page.getByRole('button', { name: /driver.* cancel/i }).filter({ hasText: 'To Bandra' });
    await news.waitFor();
    await page.reload();
    await news.waitFor();
    await saveScreenshot(page, 'home driver cancelled');
    await news.click();
    await button(page, 'Search again').click();
    await pickAnOffer(trip);
    await confirmButton(page).click();
    await tracking(page).waitFor();
    const second = await openBookingOf(rider);
    assert.deepEqual(choicesOf(second), CHOSEN);

    await report(server, second, 'cancelled');
    await button(page, 'Book later').click();
    assert.ok(await classCard(page, 'sedan', 'radio').isChecked());
    await button(page, 'Choose a time').click();
    await button(page, 'Continue').click();
    await confirmButton(page).waitFor();
    await page.reload();
    await confirmButton(page).click();
    await heading(page, 'Trips').waitFor();
    assert.deepEqual(choicesOf(await openBookingOf(rider)), CHOSEN);
    await button(page, 'Back').click();
    await pickupRow(page, '').waitFor();
    assert.equal(await news.count(), 0);
  },
  UNHURRIED,
);

browserTest(
  'the choices of a search that was stopped are not those of the next',
  async (tools) => {
    const trip = await openWithBusiness(tools);
    const { rider, page } = trip;
    await button(page, 'Where to?').click();
    await choosePlace(page, 'Drop', 'Bandra');
    await button(page, 'See offers').click();
    await pickAnOffer(trip);
    await makeChoices(page);
    await button(page, 'Back').click();
    await heading(page, 'Pick an offer').waitFor();
    await button(page, 'Back').click();
    await button(page, 'Stop searching').click();

    await button(page, 'See offers').click();
    await pickAnOffer(trip);
    await confirmButton(page).click();
    await tracking(page).waitFor();
    assert.deepEqual(choicesOf(await openBookingOf(rider)), [null, false, 'cash', null]);
  },
  UNHURRIED,
);

browserTest('the pickup is the rider’s position after a booking elsewhere, and stays as typed', async (tools) => {
  const { server } = tools;
  const { rider, page } = await openHome(tools);
  await pickupRow(page, '').click();
  await field(page, 'Pickup').fill('Delhi airport');
  await placeRows(page).filter({ hasText: /Delhi/ }).first().click();
  await button(page, 'Book later').click();
  await choosePlace(page, 'Drop', 'Saket');
  await button(page, 'Choose a time').click();
  await button(page, 'Continue').click();
  await field(page, 'Promo code').fill('save10');

  // Back for long enough that the code and the quote go stale.
  await button(page, 'Back').click();
  await page.evaluate((ms) => {
    const { now } = Date;
    Date.now = () => now() + ms;
  }, 2 * MINUTE);
  await page.getByRole('combobox', { name: 'Pickup time: Date' }).selectOption({ index: 2 });
  await button(page, 'Continue').click();
  await button(page, 'Remove the code').click();
  await confirmButton(page).click();
  await heading(page, 'Trips').waitFor();
  await button(page, 'Back').click();
  await heading(page, 'Mumbai').waitFor();

  const soon = await schedule(server, rider, { scheduledAt: server.clock.iso(31 * MINUTE) });
  await page.reload();
  await pickupRow(page, '').click();
  await choosePlace(page, 'Pickup', 'Colaba');
  await server.advance(2 * MINUTE);
  await claim(server, soon, await server.dispatch.addDriver({ carClass: soon.carClass }));
  await page.getByRole('button', { name: /^Driver assigned · pickup at \d+:\d\d [ap]m/ }).waitFor();
  await pickupRow(page, 'Colaba').waitFor();
});

browserTest('a rider who has moved is picked up there, even if the spot cannot be named', async (tools) => {
  const { rider, page } = await openHome(tools);
  await page.route('**/places/reverse*', busy);
  await moveTo(page, PLACES.dadarStation);
  await pickupRow(page, 'Pinned location').waitFor();
  await button(page, 'Where to?').click();
  await choosePlace(page, 'Drop', 'Colaba');
  await button(page, 'See offers').click();
  const { pickup } = await openBookingOf(rider);
  assert.deepEqual([pickup.lat, pickup.lng], [PLACES.dadarStation.lat, PLACES.dadarStation.lng]);
});

browserTest('three unpaid trips stop a search, and lead to paying one', async ({ server, open }) => {
  const rider = await server.signIn({ name: 'Asha Rao' });
  for (let trips = 0; trips < 3; trips++) await rideAt(server, 'completed', { rider });
  const page = await open({ rider });
  await pickupRow(page, '').waitFor();
  await button(page, 'Where to?').click();
  await choosePlace(page, 'Drop', 'Colaba');
  await button(page, 'See offers').click();
  await button(page, 'Pay now').waitFor();
  await saveScreenshot(page, 'plan unpaid');
  await button(page, 'Pay now').click();
  await page.getByRole('button', { name: /^Pay .* in cash/ }).waitFor();
});
