import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { rentalTrip, report, rideAt, schedule, search, walkUpTrip } from '../test-support/rides.js';
import { BUSINESS, LOCAL_TRIP, PLACES } from '../test-support/samples.js';
import { waitFor } from '../test-support/waitFor.js';
import { airplaneMode } from './support/airplaneMode.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import {
  byWallet,
  openFromMenu,
  openNewestTrip,
  paidTrip,
  radio,
  riderWith,
  sees,
  tripCards,
} from './support/tripPages.js';

// Tall enough that the list, which draws only what is near the screen, draws every trip.
const TALL = { width: 390, height: 2000 };

async function cancelSearchesTo(rider, labels) {
  for (const label of labels) {
    const booking = await search(rider, { trip: { ...LOCAL_TRIP, drop: { ...PLACES.bandra, label } } });
    await rider.post(`/bookings/${booking.id}/cancel`, {});
  }
}

/** Keeps the server's first answer to a call from the page until `release()`. `isHeld` resolves once it has one. */
async function holdFirstAnswer(page, call) {
  let hold, release;
  const isHeld = new Promise((resolve) => (hold = resolve));
  const released = new Promise((resolve) => (release = resolve));
  async function delay(route) {
    const response = await route.fetch();
    hold();
    await released;
    await route.fulfill({ response });
  }
  await page.route(call, delay, { times: 1 });
  return { isHeld, release };
}

browserTest(
  'acceptance check 11: Resend receipt succeeds, and the mail lists route, fare and method',
  async ({ server, open }) => {
    const { mail } = server.gateways;
    const rider = await riderWith(server, [], { email: 'asha@example.com' });
    const booking = await paidTrip(server, rider);
    await waitFor(() => mail.mails.length === 1, 'the first receipt');
    const page = await open({ rider });
    await openNewestTrip(page);

    await button(page, 'Resend receipt').click();
    await sees(page, 'Receipt sent to asha@example.com.');
    const [, { to, text }] = mail.mails;
    assert.deepEqual(to, ['asha@example.com']);
    for (const part of [PLACES.mumbaiAirport.label, PLACES.bandra.label, formatMoney(booking.amountDue), 'Cash']) {
      assert.ok(text.includes(part), `${part} is missing from:\n${text}`);
    }

    mail.fault = 'down';
    await button(page, 'Resend receipt').click();
    await sees(page, 'The receipt could not be sent yet.');
    assert.equal(await page.getByText('Receipt sent').count(), 0);
  },
);

browserTest(
  'a business trip’s receipt goes to the billing address, with no other e-mail asked for',
  async ({ server, open }) => {
    const rider = await riderWith(server);
    await rider.put('/me/business', BUSINESS);
    await paidTrip(server, rider, { choices: { isBusiness: true } });
    const page = await open({ rider });
    await openNewestTrip(page);

    await button(page, 'Resend receipt').click();
    await sees(page, `Receipt sent to ${BUSINESS.billingEmail}.`);
  },
);

browserTest(
  'acceptance check 12: in airplane mode Trips lists cached trips, and Book now is disabled',
  async ({ server, open }) => {
    const rider = await riderWith(server);
    const past = await paidTrip(server, rider);
    const upcoming = await schedule(server, rider, { trip: { ...LOCAL_TRIP, drop: PLACES.colaba } });
    const page = await open({ rider });
    // Trips has not been opened: the app saves them by itself.
    await page.waitForFunction(
      (ids) => ids.every((id) => localStorage.getItem('rider.queries')?.includes(id)),
      [past.id, upcoming.id],
    );
    await airplaneMode(page, server);

    for (const start of ['running', 'cold']) {
      if (start === 'cold') await page.reload();
      await sees(page, 'You are offline.');
      assert.equal(await button(page, 'Book now').isDisabled(), true);

      await openFromMenu(page, 'Trips');
      await tripCards(page).filter({ hasText: 'Colaba' }).waitFor();
      await radio(page, 'Past').click();
      await sees(page, 'These are the trips saved on this phone.');
      await saveScreenshot(page, 'trips offline');
      await tripCards(page).filter({ hasText: 'Bandra West' }).click();
      await sees(page, `Paid${formatMoney(past.amountDue)}`);
      await expectAccessible(page);
      await button(page, 'Back').click();
      await button(page, 'Back').click();
    }
  },
);

browserTest('past trips come a page at a time, newest first, each once', async ({ server, open }) => {
  const rider = await riderWith(server);
  const labels = Array.from({ length: 45 }, (_, index) => `Place ${index + 1}`);
  await cancelSearchesTo(rider, labels);
  const page = await open({ rider, viewport: TALL });
  await openFromMenu(page, 'Trips');

  for (const count of [20, 40, 45]) {
    if (count > 20) await button(page, 'Show older trips').click();
    await waitFor(async () => (await tripCards(page).count()) === count, `${count} trips`);
  }
  const shown = (await tripCards(page).allInnerTexts()).map((text) => /Place \d+/.exec(text)[0]);
  assert.deepEqual(shown, labels.toReversed());
  assert.equal(await button(page, 'Show older trips').count(), 0);
});

browserTest('older trips still come when the list is refreshed while they load', async ({ server, open }) => {
  const rider = await riderWith(server);
  await cancelSearchesTo(rider, Array(25).fill('Bandra'));
  const page = await open({ rider, viewport: TALL });
  await openFromMenu(page, 'Trips');
  await radio(page, 'Past').click();
  const olderPage = await holdFirstAnswer(page, /before=/);
  await button(page, 'Show older trips').click();
  await olderPage.isHeld;

  await walkUpTrip(server, { origin: 'counter', phone: rider.phone });
  await waitFor(async () => (await tripCards(page).count()) === 25, 'every past trip');
  assert.equal(await tripCards(page).filter({ hasText: 'On trip' }).count(), 0);
});

browserTest('a booking made while the first list is on its way is not missed', async ({ server, open }) => {
  const rider = await riderWith(server);
  let list;
  let announced = '';
  const page = await open({
    rider,
    async before(blank) {
      list = await holdFirstAnswer(blank, /scope=open/);
      blank.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => (announced += payload)));
    },
  });
  await list.isHeld;
  await waitFor(() => /40\{"sid"/.test(announced), 'the socket to connect');
  await walkUpTrip(server, { origin: 'counter', phone: rider.phone });
  await waitFor(() => announced.includes('booking:added'), 'the booking to be announced');

  list.release();
  await button(page, 'SOS').first().waitFor();
});

browserTest('an upcoming trip is cancelled after a question, and moves to Past', async ({ server, open }) => {
  const rider = await riderWith(server);
  const booking = await schedule(server, rider);
  const page = await open({ rider });
  await openNewestTrip(page);
  await sees(page, `Exact fare${formatMoney(booking.quotedFare)}`);

  await button(page, 'Cancel trip').click();
  await button(page, 'Keep trip').click();
  assert.equal((await rider.get(`/bookings/${booking.id}`)).status, 'confirmed');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await button(page, 'Cancel trip').click();
  await button(page.getByRole('dialog'), 'Cancel trip').click();
  await sees(page, 'You cancelled this trip.');

  await button(page, 'Back').click();
  await tripCards(page).filter({ hasText: 'Cancelled' }).waitFor();
  await radio(page, 'Upcoming').click();
  await sees(page, 'No upcoming trips');
});

browserTest('a counter booking appears in Trips while it is open', async ({ server, open }) => {
  const rider = await riderWith(server);
  const page = await open({ rider });
  await openFromMenu(page, 'Trips');
  await sees(page, 'No past trips yet');

  await walkUpTrip(server, { origin: 'counter', phone: rider.phone });
  await tripCards(page).filter({ hasText: 'Counter booking' }).waitFor();
});

browserTest('Offers lists each active code with its terms and expiry, in the city’s time', async ({ server, open }) => {
  const page = await open({ rider: await riderWith(server), timezoneId: 'America/Los_Angeles' });
  await openFromMenu(page, 'Offers');

  for (const text of ['HALF', 'For tests only.', '50%, up to ₹25', /1 Jan.* 2099.*5:30 am/]) await sees(page, text);
  assert.equal(await page.getByText('OLD20').count(), 0);
});

browserTest('a ride booked ahead shows who has promised it, its passenger and its note', async ({ server, open }) => {
  const rider = await riderWith(server);
  const trip = { ...LOCAL_TRIP, pickup: { ...LOCAL_TRIP.pickup, note: 'Blue gate' } };
  const booking = await schedule(server, rider, { trip, passenger: { name: 'Amma', phone: '9876500001' } });
  const page = await open({ rider });
  await openNewestTrip(page);
  for (const text of ['No driver has promised this ride yet.', 'Amma, +91 98765 00001', 'Blue gate'])
    await sees(page, text);

  const driver = await server.dispatch.addDriver();
  await server.dispatch.post(`/dispatch/bookings/${booking.id}/reserve`, { driverId: driver.id });
  await sees(page, driver.carModel);
  await expectAccessible(page);
  await saveScreenshot(page, 'promised trip');
  await button(page, 'Back').click();
  await tripCards(page)
    .filter({ hasText: `${driver.name} has promised to drive you.` })
    .waitFor();
});

browserTest('a rental names its package and extra rates on Tracking and in Trips', async ({ server, open }) => {
  const rider = await riderWith(server);
  const { booking } = await rideAt(server, 'on_trip', { rider, trip: await rentalTrip(server) });
  const { extraKm, extraHour } = booking.fares[0].tariff;
  const terms = ['Half day, 4 h · 40 km', `+${formatMoney(extraKm)}/km, +${formatMoney(extraHour)}/h`];
  const page = await open({ rider });
  await button(page, 'Call driver').waitFor();
  for (const text of [...terms, 'Package price']) await sees(page, text);
  await button(page, 'Back').click();
  await openFromMenu(page, 'Trips');
  await tripCards(page)
    .filter({ hasText: terms.join(' · ') })
    .waitFor();
  await saveScreenshot(page, 'rental in trips');
  await report(server, booking, 'completed');
  await tripCards(page).filter({ hasText: 'Unpaid' }).click();
  await sees(page, 'Beyond it');
});

browserTest(
  'a past trip shows failed tries and its rating’s tags, takes a report and shows the reply and refund',
  async ({ server, open }) => {
    const rider = await riderWith(server, ['Empty Wallet', 'Play Wallet'], { email: 'asha@example.com' });
    const { booking } = await rideAt(server, 'completed', { rider, choices: byWallet(rider.wallets['Empty Wallet']) });
    await rider.post(`/bookings/${booking.id}/rating`, { stars: 2, tags: ['late', 'long_route'] });
    const page = await open({ rider });
    await openNewestTrip(page);
    for (const text of ['Late pickup · Long route', 'Empty Wallet']) await sees(page, text);
    assert.equal(await button(page, 'Resend receipt').count(), 0);

    await button(page, 'Report a problem').click();
    await radio(page, 'The fare').click();
    await button(page, 'Send report').click();
    await sees(page, 'Tell us what happened.');
    await page.getByLabel('What happened?').fill('He took the long way.');
    await expectAccessible(page);
    await saveScreenshot(page, 'report a problem');
    await button(page, 'Send report').click();
    await sees(page, 'Sent. Our reply will appear here.');

    const paid = await rider.post('/payments', {
      bookingId: booking.id,
      method: 'wallet',
      walletId: rider.wallets['Play Wallet'].id,
    });
    await server.dispatch.post(`/dispatch/payments/${paid.id}/refund`, { amount: 4200, reason: 'Long route' });
    const [problem] = await server.dispatch.get('/dispatch/problems', { open: 1 });
    await server.dispatch.post(`/dispatch/problems/${problem.id}/resolve`, { reply: 'Sorry. We have refunded you.' });
    await button(page, 'Back').click();
    await tripCards(page).click();
    for (const text of ['Our reply: Sorry. We have refunded you.', 'Play Wallet', /₹42\b/]) await sees(page, text);
    await expectAccessible(page);
    await page.setViewportSize(TALL);
    await saveScreenshot(page, 'past trip with a report');
  },
);
