import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { formatPlate } from '../core/plate.js';
import { report, walkUpTrip } from '../test-support/rides.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { qrCamera } from './support/qrCamera.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { openFromMenu, riderWith, sees, tripCards } from './support/tripPages.js';

const camera = await qrCamera();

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
    await sees(page, 'Play Wallet pays when the trip ends.');

    await button(page, 'Back').click();
    await openFromMenu(page, 'Trips');
    const card = await tripCards(page).innerText();
    assert.match(card, /On trip[^]*Street ride, tagged · Sedan · Wallet/);
    assert.doesNotMatch(card, /Bandra/);
    const [listed] = await rider.get('/bookings');
    assert.deepEqual([listed.id, listed.source, listed.paymentMethod], [booking.id, 'tagged_street', 'wallet']);

    await server.dispatch.post(`/dispatch/bookings/${booking.id}/tag`, { confirmed: true });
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
