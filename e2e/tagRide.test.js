import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { formatPlate } from '../core/plate.js';
import { report, rideAt, walkUpTrip } from '../test-support/rides.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { qrCamera } from './support/qrCamera.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { openFromMenu, radio, riderWith, sees, tripCards } from './support/tripPages.js';

const camera = await qrCamera();

const answerTag = (server, { id }, confirmed) => server.dispatch.post(`/dispatch/bookings/${id}/tag`, { confirmed });

async function tagByNumber(page, typed) {
  await page.getByLabel('Or enter the cab number').fill(typed);
  await button(page, 'Tag this cab').click();
}

browserTest(
  'acceptance check 9: a cab tagged by its number is in Trips, as a street ride paid by wallet',
  async ({ server, open }) => {
    const rider = await riderWith(server, ['Play Wallet']);
    const { driver, booking } = await walkUpTrip(server);
    const page = await open({ rider });
    await openFromMenu(page, 'Tag ride');

    await tagByNumber(page, 'taxi');
    await sees(page, 'Enter the cab number as on its plate');
    await tagByNumber(page, 'KA 05 M 42');
    await sees(page, 'That cab is not on a trip that can be tagged.');
    await tagByNumber(page, formatPlate(driver.plate).toLowerCase().replaceAll(' ', '-'));
    await sees(page, 'Ride tagged');
    await sees(page, 'Play Wallet pays at the end, once the driver confirms');

    await button(page, 'Back').click();
    await openFromMenu(page, 'Trips');
    const card = await tripCards(page).innerText();
    assert.match(card, /On trip[^]*Street ride, tagged · Sedan · Play Wallet/);
    assert.doesNotMatch(card, /Bandra/);
    const [listed] = await rider.get('/bookings');
    assert.deepEqual([listed.id, listed.source, listed.paymentMethod], [booking.id, 'tagged_street', 'wallet']);

    await answerTag(server, booking, true);
    await tripCards(page).filter({ hasText: 'Bandra West' }).click();
    await button(page, /^Call/).waitFor();
  },
);

browserTest(
  'a sticker seen by the camera tags the ride, and a wallet linked afterwards pays for it',
  async ({ server, open }) => {
    const rider = await riderWith(server);
    const { driver, booking } = await walkUpTrip(server, { origin: 'airport' });
    await camera.show(driver.tagQr);
    const page = await open({ rider, permissions: ['camera'] });
    await openFromMenu(page, 'Tag ride');

    await button(page, 'Scan the sticker').click();
    await sees(page, 'Ride tagged');
    await sees(page, 'The route is shown once the driver confirms');
    await answerTag(server, booking, true);
    await sees(page, 'Bandra West');
    await sees(page, 'Link a wallet to pay for this ride online.');
    await button(page, 'Link a wallet').click();
    await button(page, 'Link Play Wallet').click();
    await sees(page, 'Play Wallet pays when the trip ends.');
    await button(page, 'View ride').click();

    const { amountDue, source } = await report(server, booking, 'completed');
    assert.equal(source, 'tagged_airport');
    await sees(page, `${formatMoney(amountDue)} paid from Play Wallet`);
  },
  { browserArgs: camera.browserArgs },
);

browserTest(
  'scanning recovers once the decoder can be downloaded',
  async ({ server, open }) => {
    const { driver } = await walkUpTrip(server);
    await camera.show(driver.tagQr);
    const page = await open({ rider: await riderWith(server), permissions: ['camera'] });
    await openFromMenu(page, 'Tag ride');

    await page.route('**/*.wasm', (route) => route.abort());
    await button(page, 'Scan the sticker').click();
    await sees(page, 'The camera could not start.');
    await page.unroute('**/*.wasm');
    await button(page, 'Try again').click();
    await sees(page, 'Ride tagged');
  },
  { browserArgs: camera.browserArgs },
);

browserTest('with the camera denied, the rider is told so and can type the number', async ({ server, open }) => {
  const { driver } = await walkUpTrip(server);
  const page = await open({ rider: await riderWith(server) });
  await openFromMenu(page, 'Tag ride');

  await button(page, 'Scan the sticker').click();
  await sees(page, 'The camera is not allowed');
  assert.equal(await button(page, 'Use this code').count(), 0);
  await expectAccessible(page);
  await saveScreenshot(page, 'camera denied');
  await button(page, 'Close').click();
  await tagByNumber(page, driver.plate);
  await sees(page, 'Ride tagged');
});

browserTest(
  'the cab’s payment code is named as that, and nothing is sent',
  async ({ server, open }) => {
    await camera.show('upi://pay?pa=testcab@example');
    const page = await open({ rider: await riderWith(server), permissions: ['camera'] });
    await openFromMenu(page, 'Tag ride');
    await button(page, 'Scan the sticker').click();
    await sees(page, 'That is a payment code.');
  },
  { browserArgs: camera.browserArgs },
);

browserTest(
  'a wrong tag is given up or refused, before the end or after it, and says which',
  async ({ server, open }) => {
    const rider = await riderWith(server, ['Play Wallet']);
    const page = await open({ rider });
    async function tagStranger() {
      const { driver, booking } = await walkUpTrip(server);
      await openFromMenu(page, 'Tag ride');
      await tagByNumber(page, driver.plate);
      await sees(page, 'Ride tagged');
      return booking;
    }
    async function endsWith(reason) {
      await sees(page, reason);
      await expectAccessible(page);
      assert.equal(await page.getByText(/Ride tagged|driver cancelled/).count(), 0);
      assert.deepEqual(await rider.get('/bookings'), []);
      await button(page, 'Back to Home').click();
    }
    async function giveUp() {
      await button(page, 'Not my ride').click();
      await button(page, 'Yes, remove it').click();
      await endsWith('You removed it from your account');
    }

    await answerTag(server, await tagStranger(), false);
    await endsWith('The driver said that you are not the passenger.');

    await tagStranger();
    await saveScreenshot(page, 'tagged, unconfirmed');
    await button(page, 'View ride').click();
    await sees(page, 'Ask the driver to confirm');
    await saveScreenshot(page, 'tracking, unconfirmed');
    await giveUp();

    const ended = await tagStranger();
    await button(page, 'View ride').click();
    await report(server, ended, 'completed');
    await sees(page, 'The route is not shown, as the driver did not confirm');
    await giveUp();
    await openFromMenu(page, 'Trips');
    await sees(page, 'No past trips yet');
  },
);

browserTest('tagging one’s own cash ride moves it to the chosen wallet', async ({ server, open }) => {
  const rider = await riderWith(server, ['Empty Wallet', 'Play Wallet']);
  const { driver, booking } = await rideAt(server, 'on_trip', { rider, choices: { paymentMethod: 'cash' } });
  const page = await open({ rider });
  await button(page, 'Call driver').waitFor();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Tag ride');
  await radio(page, 'Play Wallet').click();
  await saveScreenshot(page, 'tag ride, two wallets');
  await tagByNumber(page, driver.plate);
  await sees(page, 'Play Wallet pays when the trip ends.');
  await button(page, 'View ride').click();
  await button(page, 'Call driver').waitFor();
  await sees(page, 'Play Wallet');
  await report(server, booking, 'completed');
  await sees(page, `${formatMoney(booking.amountDue)} paid from Play Wallet`);
});
