import assert from 'node:assert/strict';
import { after } from 'node:test';
import { movableClock, MINUTE } from '../test-support/movableClock.js';
import { fileWithout } from '../test-support/operatorFiles.js';
import { bid } from '../test-support/rides.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import {
  alert,
  button,
  choosePlace,
  classCard,
  fareDetailsButton,
  openBookingOf,
  openHome,
  radio,
} from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const SMALL = { viewport: { width: 320, height: 568 } };
const shown = (page, text) => page.getByText(text).locator('visible=true');

async function look(page, name) {
  await expectAccessible(page);
  await saveScreenshot(page, name);
}

browserTest(
  'a city with no hatchbacks shows two cards, whose prices hold as the hour turns, and change only with a word',
  async (tools) => {
    const { server } = tools;
    const { rider, page } = await openHome(tools);
    await button(page, 'Book now').click();
    const quoted = page.waitForResponse('**/quotes');
    await choosePlace(page, 'Drop', 'Colaba');
    const { fares } = await (await quoted).json();
    await shown(page, /^Covers [\d.]+ km, about .* min\. Tolls and parking are extra\.$/).waitFor();
    assert.equal(await classCard(page, 'hatchback').count(), 0);
    await look(page, 'two classes');

    const sedanPrice = () => classCard(page, 'sedan').getAttribute('aria-label');
    const before = await sedanPrice();
    server.clock.advance(65 * MINUTE);
    const requoted = page.waitForResponse('**/quotes');
    await button(page, 'See offers').click();
    await alert(page, 'The fare has changed').waitFor();
    const { fares: dearer } = await (await requoted).json();
    await classCard(page, 'sedan')
      .and(page.locator(`:not([aria-label="${before}"])`))
      .waitFor();
    assert.ok(dearer[0].estimate > fares[0].estimate);
    await look(page, 'fare changed');

    server.clock.advance(10 * MINUTE);
    await button(page, 'See offers').click();
    const booking = await openBookingOf(rider);
    assert.deepEqual(booking.fares, dearer);
    await bid(server, booking, await server.dispatch.addDriver());
    await page
      .getByRole('button', { name: /Honda Amaze/ })
      .first()
      .click();
    await shown(page, /^Covers .* Tolls and parking are extra\.$/).waitFor();
    await look(page, 'confirm with terms');
  },
  {
    server: {
      rushHours: true,
      clock: movableClock({ startAt: Date.parse('2030-01-07T05:50+05:30'), running: true }),
      env: { OPERATOR_FILE: await fileWithout('hatchback', { after }) },
    },
  },
);

browserTest(
  'a rental’s stop outside the city is named, and Outstation keeps every stop and prices the days',
  async (tools) => {
    const { page } = await openHome(tools, SMALL);
    await radio(page, 'Rental').click();
    await button(page, 'Book now').click();
    await shown(page, /^Covers \d h and \d+ km\. More hours or km, tolls and parking are extra\.$/).waitFor();
    for (const stop of ['Colaba', 'Lonavala']) {
      await page.getByRole('button', { name: /^Add a stop/ }).click();
      await choosePlace(page, 'Stop', stop);
    }
    await alert(page, /^Stop 2, Lonavala.* is outside the city/).scrollIntoViewIfNeeded();
    await look(page, 'stop outside');

    const quoted = page.waitForRequest((request) => request.postData()?.includes('outstation'));
    await button(page, 'Book as Outstation').click();
    const { stops, drop } = (await quoted).postDataJSON();
    assert.match([...stops, drop].map(({ label }) => label).join(), /^Colaba.*,Lonavala/);
    await shown(page, /one way, about .* Tolls, parking and permits are extra/).waitFor();

    await radio(page, 'Return').click();
    await shown(page, /^Covers 2 days, 500 km and the driver’s allowance/).scrollIntoViewIfNeeded();
    await look(page, 'days away');
    await fareDetailsButton(page, 'sedan').click();
    await page.getByRole('dialog').getByText('Minimum for the days, 500 km').waitFor();
    await look(page, 'days away, details');
  },
  { server: { clock: movableClock({ startAt: Date.parse('2030-01-07T10:00+05:30'), running: true }) } },
);

browserTest('the operator’s pickup note and the fare’s terms are in Hindi', async (tools) => {
  const { page } = await openHome(tools, { ...SMALL, language: 'hi' });
  await button(page, 'बाद के लिए बुक करें').click();
  await choosePlace(page, 'ड्रॉप', 'Colaba');
  await shown(page, 'टोल और पार्किंग अलग से।').waitFor();
  await shown(page, 'दाम पिकअप के समय पर निर्भर है').waitFor();
  await shown(page, 'मुंबई एयरपोर्ट के टर्मिनल 2 पर').scrollIntoViewIfNeeded();
  await look(page, 'terms in Hindi');
});
