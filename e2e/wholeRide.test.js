import assert from 'node:assert/strict';
import { join } from 'node:path';
import { startDemo } from '../cli/demo.js';
import { formatMoney } from '../core/money.js';
import { createDeployment } from '../test-support/deployment.js';
import { bid, driveTo } from '../test-support/rides.js';
import { newPhone, PLACES } from '../test-support/samples.js';
import { scratchFolder } from '../test-support/scratchFolder.js';
import { startServerProcess } from '../test-support/serverProcess.js';
import { waitFor } from '../test-support/waitFor.js';
import { confirmButton, shownText, UNHURRIED } from './support/auction.js';
import { browserTest } from './support/browserTest.js';
import { WEB_ROOT } from './support/chromium.js';
import { button, choosePlace, classCard, field, heading, openHome } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

async function startProduction() {
  const deployment = await createDeployment({ env: { WEB_ROOT, ...UNHURRIED.server.env } });
  return { ...(await startServerProcess(deployment)), close: deployment.close };
}

async function startQuickDemo() {
  const folder = await scratchFolder();
  const demo = await startDemo({ PORT: '0', DATA_DIR: join(folder.path, 'data'), WEB_ROOT }, { tickMs: 300 });
  return { url: demo.url, close: () => demo.close().then(folder.remove) };
}

async function signUpAndSearch(page, phone, enterCode) {
  await field(page, 'Mobile number').fill(phone.slice(3));
  await button(page, 'Continue').click();
  await field(page, '6-digit code').waitFor();
  await enterCode();
  await field(page, 'Name').fill('Asha Rao');
  await button(page, 'Continue').click();
  await page.getByRole('button', { name: /^Pickup: / }).waitFor();
  await button(page, 'Book now').click();
  await choosePlace(page, 'Drop', 'Bandra');
  for (const carClass of ['hatchback', 'sedan', 'suv'])
    await classCard(page, carClass).getByText('₹').first().waitFor();
  await button(page, 'See offers').click();
}

async function payCash(page, amount) {
  await button(page, `Pay ${amount} in cash`).click({ timeout: 120_000 });
  await shownText(page, `${amount} paid in cash`).waitFor();
}

const searchOf = (server) => waitFor(async () => (await server.dispatch.get('/dispatch/requests'))[0], 'the search');

browserTest(
  'a whole ride in production, from a code sent by SMS to cash',
  async ({ server, open }) => {
    const driver = await server.dispatch.addDriver({ carClass: 'suv' });
    const page = await open();
    const phone = newPhone();
    await signUpAndSearch(page, phone, async () => {
      const code = server.gateways.sms.codeFor(phone);
      assert.doesNotMatch(await page.locator('body').innerText(), new RegExp(`${code}|demo`, 'i'));
      await field(page, '6-digit code').fill(code);
    });

    const { rideRequestId: id, fares } = await searchOf(server);
    const offer = await bid(server, { id, fares }, driver, { fare: fares[2].low });
    await page.getByTestId('offer').click();
    await button(page, `Confirm · ${formatMoney(offer.fare)}`).click();
    await heading(page, 'Your driver is on the way').waitFor();
    await shownText(page, driver.name).waitFor();

    await server.dispatch.locate(driver, PLACES.mumbaiAirport);
    await driveTo(server, await server.dispatch.get(`/dispatch/bookings/${id}`), 'completed');
    await payCash(page, formatMoney(offer.fare));
    const { finalFare, paymentStatus } = await server.dispatch.get(`/dispatch/bookings/${id}`);
    assert.deepEqual([finalFare, paymentStatus], [offer.fare, 'paid']);
  },
  { server: startProduction },
);

browserTest(
  'a whole ride in the demo, with its own fleet bidding in all three classes',
  async ({ open }) => {
    const page = await open();
    await signUpAndSearch(page, newPhone(), () => button(page, 'Fill it in').click());
    for (const name of [/^Hatchback, \d/, /^Sedan, \d/, /^SUV, \d/]) await page.getByRole('radio', { name }).waitFor();
    await saveScreenshot(page, 'demo offers');

    await page.getByRole('radio', { name: 'Highest rating' }).click();
    await page.getByTestId('offer').filter({ hasText: 'Best rated' }).click();
    const amount = (await confirmButton(page).textContent()).replace('Confirm · ', '');
    await saveScreenshot(page, 'demo confirm');
    await confirmButton(page).click();
    await button(page, 'Call driver').waitFor();
    await payCash(page, amount);
  },
  { server: startQuickDemo },
);

browserTest(
  'from Home, a recent place is booked in four taps',
  async (tools) => {
    const { server } = tools;
    const { page } = await openHome(tools);
    await button(page, 'Book now').click();
    await choosePlace(page, 'Drop', 'Bandra');
    await button(page, 'See offers').waitFor();
    await page.reload();
    await page.getByRole('button', { name: /^Pickup: / }).waitFor();

    await page.getByRole('button', { name: /^Bandra/ }).tap();
    await button(page, 'See offers').tap();
    const { rideRequestId: id, fares } = await searchOf(server);
    await bid(server, { id, fares }, await server.dispatch.addDriver());
    await page.getByTestId('offer').tap();
    await confirmButton(page).tap();
    await heading(page, 'Your driver is on the way').waitFor();
  },
  UNHURRIED,
);
