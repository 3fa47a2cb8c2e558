import assert from 'node:assert/strict';
import { SECOND } from '../test-support/movableClock.js';
import { bid, rideAt } from '../test-support/rides.js';
import { waitFor } from '../test-support/waitFor.js';
import { BIDDERS, cardOf, confirmButton, shownText, startAuction, UNHURRIED } from './support/auction.js';
import { breakableLink, busy } from './support/badNetwork.js';
import { browserTest } from './support/browserTest.js';
import { alert, button, choosePlace, classCard, heading, openBookingOf, openHome, radio } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const BOOKINGS = /\/bookings$/;
const tracking = (page) => heading(page, 'Your driver is on the way');
const cannotTell = (page) => shownText(page, /cannot tell yet/i);

browserTest(
  'a Confirm whose answer is lost stays unknown past the search’s end, Back and a relaunch, then ends on Tracking',
  async ({ server, open }) => {
    const link = breakableLink();
    const { rider, booking, offer, now } = await startAuction(server);
    const page = await open({ rider, before: link.before });
    await shownText(page, 'Waiting for offers').waitFor();
    const picked = await offer(BIDDERS.swift);
    await cardOf(page, BIDDERS.swift).click();
    link.cutAt(/accept$/, { arrives: true });
    await confirmButton(page).click();
    await cannotTell(page).waitFor();
    await saveScreenshot(page, 'confirm unknown');

    await page.evaluate(
      (ms) => {
        const { now } = Date;
        Date.now = () => now() + ms;
      },
      Date.parse(booking.searchExpiresAt) - Date.parse(booking.createdAt),
    );
    await button(page, 'Back').click();
    await heading(page, 'Checking your booking').waitFor();
    await saveScreenshot(page, 'offers unknown');
    assert.equal(await page.getByText(/Offer expired|No driver this time/).count(), 0);

    await page.reload();
    await shownText(page, 'Your booking: we cannot tell yet').waitFor();
    await saveScreenshot(page, 'home unknown');
    link.mend();
    await tracking(page).waitFor();
    assert.equal((await now()).offerId, picked.id);
  },
  UNHURRIED,
);

browserTest('Book later is booked once after a lost answer, and never behind the rider’s back', async (tools) => {
  const link = breakableLink();
  const { rider, page } = await openHome(tools, { before: link.before });
  async function confirmAs(fate) {
    await button(page, 'Book later').click();
    await choosePlace(page, 'Drop', 'Bandra');
    await button(page, 'Choose a time').click();
    await button(page, 'Continue').click();
    link.cutAt(BOOKINGS, fate);
    await confirmButton(page).click();
    await cannotTell(page).waitFor();
    await button(page, 'Back').click();
    await heading(page, 'Schedule').waitFor();
  }

  await confirmAs({ arrives: false });
  await button(page, 'Back').click();
  await button(page, 'Choose a time').waitFor();
  await button(page, 'Back').click();
  await shownText(page, 'Your booking for later: we cannot tell yet').waitFor();
  await page.reload();
  await cannotTell(page).waitFor();
  link.mend();
  await alert(page, 'Your booking for later did not go through.').waitFor();
  assert.deepEqual(await rider.get('/bookings'), []);
  await button(page, 'Close').click();

  await confirmAs({ arrives: true });
  link.mend();
  await heading(page, 'Trips').waitFor();
  assert.equal((await rider.get('/bookings')).length, 1);

  // Switching to Now meanwhile does not make it a ride with a driver to track.
  await button(page, 'Back').click();
  await confirmAs({ arrives: true });
  await button(page, 'Back').click();
  await radio(page, 'Now').click();
  link.mend();
  await heading(page, 'Trips').waitFor();
  assert.equal((await rider.get('/bookings')).length, 2);
});

browserTest(
  'a search left behind is never taken for the next one, and a failed widening loses nothing',
  async (tools) => {
    const link = breakableLink();
    const { rider, page } = await openHome(tools, { before: link.before });
    await button(page, 'Where to?').click();
    await choosePlace(page, 'Drop', 'Bandra');
    link.cutAt(BOOKINGS, { arrives: true });
    await button(page, 'See offers').click();
    await cannotTell(page).waitFor();
    await button(page, 'Back').click();
    link.mend();
    await page.getByRole('button', { name: /^Finding offers.*Bandra/ }).waitFor();

    await button(page, 'Where to?').click();
    await choosePlace(page, 'Drop', 'Colaba');
    for (const carClass of ['hatchback', 'sedan']) await classCard(page, carClass).uncheck();
    await button(page, 'See offers').click();
    await shownText(page, /^To Colaba/).waitFor();
    const narrow = await openBookingOf(rider);
    assert.match(narrow.drop.label, /Colaba/);
    assert.deepEqual(narrow.carClasses, ['suv']);

    await page.route(BOOKINGS, busy, { times: 1 });
    await button(page, 'Ask all car classes').click();
    await alert(page, 'The service is busy').waitFor();
    assert.equal((await openBookingOf(rider)).id, narrow.id);
    await button(page, 'Ask all car classes').click();
    await waitFor(async () => (await openBookingOf(rider)).carClasses.length === 3, 'a search of all classes');
    await page.getByRole('radio', { name: /Hatchback/ }).waitFor();
  },
  UNHURRIED,
);

browserTest(
  'a link that goes silent shows "Reconnecting" long before its socket would notice',
  async ({ server, open }) => {
    const link = breakableLink();
    const { rider } = await rideAt(server, 'driver_assigned', { rider: await server.signIn({ name: 'Asha' }) });
    const page = await open({ rider, before: link.before });
    const reconnecting = shownText(page, 'Reconnecting');
    await tracking(page).waitFor();
    await reconnecting.waitFor({ state: 'hidden' });

    // Calls hang too, or the next failed one would give it away.
    const hang = () => {};
    await page.route(/health|bookings/, hang);
    link.cut();
    await reconnecting.waitFor({ timeout: 15 * SECOND });
    await page.unroute(/health|bookings/, hang);
    link.mend();
    await reconnecting.waitFor({ state: 'hidden' });
  },
);

browserTest(
  'a rider who went back to the classes is taken to the ride that a lost Confirm turns out to have booked',
  async (tools) => {
    const link = breakableLink();
    const { rider, page } = await openHome(tools, { before: link.before });
    await button(page, 'Where to?').click();
    await choosePlace(page, 'Drop', 'Bandra');
    await button(page, 'See offers').click();
    await bid(tools.server, await openBookingOf(rider), await tools.server.dispatch.addDriver());
    await page.getByTestId('offer').click();
    link.cutAt(/accept$/, { arrives: true });
    await confirmButton(page).click();
    await cannotTell(page).waitFor();
    await button(page, 'Back').click();
    await heading(page, 'Checking your booking').waitFor();
    await button(page, 'Back').click();
    await classCard(page, 'sedan').waitFor();
    link.mend();
    await tracking(page).waitFor();
  },
  UNHURRIED,
);
