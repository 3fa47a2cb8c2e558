import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { signInToDemo, startTestDemo } from '../demo/test/startTestDemo.js';
import { HOUR, MINUTE } from '../test-support/movableClock.js';
import { bid, claim, rideAt, schedule } from '../test-support/rides.js';
import { PLACES } from '../test-support/samples.js';
import { waitFor } from '../test-support/waitFor.js';
import { confirmButton, UNHURRIED } from './support/auction.js';
import { browserTest } from './support/browserTest.js';
import { WEB_ROOT } from './support/chromium.js';
import { expectAccessible } from './support/expectAccessible.js';
import {
  alert,
  button,
  choosePlace,
  classCard,
  field,
  heading,
  openHome,
  openBookingOf,
  placeRows,
  radio,
  settledMapNames,
} from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { translator } from './support/translator.js';

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

browserTest('Home names the city, on a map whose place names do not overlap', async (tools) => {
  const { page } = await openHome(tools);
  await heading(page, 'Mumbai').waitFor();
  await page.getByTestId('rider-dot').waitFor();
  // A wheel turned while the map flies to the pickup would stop it at any zoom on the way.
  await settledMapNames(page);

  await page.mouse.move(195, 250);
  await page.mouse.wheel(0, 150);
  await button(page, 'Centre the map').waitFor();
  const names = await settledMapNames(page);
  assert.ok(names.length >= 5, `only ${names.length} names`);
  assert.deepEqual(
    names.filter((name) => names.some((other) => other !== name && overlap(name, other))),
    [],
  );
  await saveScreenshot(page, 'state map zoomed out');

  await page.getByRole('button', { name: /^Map data/ }).click();
  const { map } = await tools.server.visitor.get('/config');
  for (const credit of map.credits) await page.getByText(credit, { exact: true }).waitFor();
});

browserTest('the map draws the operator’s tiles when there are some', async (tools) => {
  await tools.server.restart({ env: { TILE_URL: `${tools.server.url}/tiles/{z}/{x}/{y}.png` } });
  const tiles = [];
  const before = (page) => page.route('**/tiles/**', (route) => tiles.push(route.request().url()) && route.abort());
  const { page } = await openHome(tools, { before });

  // The tile that holds Mumbai airport.
  await waitFor(() => tiles.some((url) => url.endsWith('/tiles/13/5754/3653.png')), 'a tile request');
  assert.equal(await page.getByTestId('map-name').count(), 0);
});

browserTest('the pickup follows the rider on Home, but not once the trip is priced', async (tools) => {
  const { rider, page } = await openHome(tools);
  const moveTo = ({ lat, lng }) => page.context().setGeolocation({ latitude: lat, longitude: lng });

  await moveTo(PLACES.dadarStation);
  await page.getByRole('button', { name: /^Pickup: .*Dadar/ }).waitFor();
  await button(page, 'Where to?').click();
  await choosePlace(page, 'Drop', 'Bandra');
  await classCard(page, 'sedan').waitFor();

  await moveTo(PLACES.andheri);
  await page.locator(`[data-testid=rider-dot][data-lat="${PLACES.andheri.lat}"]`).last().waitFor({ state: 'attached' });
  await button(page, 'See offers').click();
  const { pickup } = await openBookingOf(rider);
  assert.deepEqual([pickup.lat, pickup.lng], [PLACES.dadarStation.lat, PLACES.dadarStation.lng]);
});

browserTest('with location denied the rider types the pickup', async (tools) => {
  const { page } = await openHome(tools, { position: null });
  await heading(page, 'Location is off').waitFor();
  await expectAccessible(page);
  await saveScreenshot(page, 'state no location');

  await button(page, 'Where to?').click();
  await page.getByText('Location is off. Allow it').waitFor();
  await saveScreenshot(page, 'state search empty');
  await choosePlace(page, 'Pickup', 'Connaught Place');
  await heading(page, 'Choose your drop').waitFor();
  await choosePlace(page, 'Drop', 'Saket');
  await classCard(page, 'suv').waitFor();
  assert.equal(await page.getByTestId('rider-dot').count(), 0);

  await button(page, 'Back').click();
  await heading(page, 'Delhi').waitFor();
});

browserTest('a pickup outside every city shows "Not serviced here" and blocks booking', async (tools) => {
  const { page } = await openHome(tools, { position: PLACES.jaisalmer });
  await heading(page, 'Service not available here').waitFor();
  await page.getByText(/We drive in Mumbai, Delhi/).waitFor();
  await saveScreenshot(page, 'state no service');

  await button(page, 'Book now').click();
  await choosePlace(page, 'Pickup', 'Jaisalmer');
  await choosePlace(page, 'Drop', 'Bandra');
  await alert(page, 'Not serviced here').waitFor();
  assert.ok(await button(page, 'See offers').isDisabled());
  await expectAccessible(page);
  await saveScreenshot(page, 'state not serviced');

  await button(page, 'Change pickup').click();
  await choosePlace(page, 'Pickup', 'Colaba');
  await classCard(page, 'sedan').waitFor();
});

browserTest(
  'in the demo one tap picks a city',
  async (tools) => {
    const rider = await signInToDemo(tools.server.url);
    const user = await rider.put('/me', { name: 'Asha Rao' });
    const page = await tools.open({ rider: { ...rider, user }, position: null });
    await button(page, 'Kolkata').waitFor();
    await saveScreenshot(page, 'state demo cities');
    await button(page, 'Kolkata').click();

    await heading(page, 'Kolkata').waitFor();
    await settledMapNames(page);
    await saveScreenshot(page, 'state demo Kolkata');
    await radio(page, 'Rental').click();
    await button(page, 'Choose a package').click();
    await classCard(page, 'hatchback').waitFor();
  },
  { server: () => startTestDemo({ WEB_ROOT }) },
);

browserTest('offline, booking is disabled with a notice until the network is back', async (tools) => {
  const { page } = await openHome(tools);
  await page.context().setOffline(true);
  await page.getByText('You are offline').waitFor();
  for (const name of ['Book now', 'Book later', 'Where to?']) assert.ok(await button(page, name).isDisabled(), name);
  await expectAccessible(page);
  await saveScreenshot(page, 'state offline');

  await page.context().setOffline(false);
  await button(page, 'Book now').click();
  await field(page, 'Drop').waitFor();
});

browserTest(
  'Home offers recent and saved places, and a saved one is booked in four taps',
  async (tools) => {
    const { server } = tools;
    const { rider, page } = await openHome(tools);
    await button(page, 'Where to?').click();
    await choosePlace(page, 'Drop', 'Bandra');
    await classCard(page, 'sedan').waitFor();
    await rider.put('/me/places/work', PLACES.dadarStation);
    await rider.put('/me/places/home', PLACES.andheri);
    await page.reload();
    await page.getByRole('button', { name: /^Pickup: / }).waitFor();

    await placeRows(page).filter({ hasText: 'Bandra' }).waitFor();
    await button(page, 'Home').waitFor();
    await saveScreenshot(page, 'state saved places');
    await button(page, 'Work').click();
    await button(page, 'See offers').click();
    await bid(server, await openBookingOf(rider), await server.dispatch.addDriver());
    await page.getByTestId('offer').click();
    await confirmButton(page).click();

    await heading(page, 'Your driver is on the way').waitFor();
    const [booking] = await rider.get('/bookings');
    assert.equal(booking.drop.label, PLACES.dadarStation.label);
  },
  UNHURRIED,
);

browserTest('Home keeps the live trip and its SOS, an unpaid trip and an upcoming one in view', async (tools) => {
  const { server, open } = tools;
  const { rider, booking: unpaid } = await rideAt(server, 'completed', {
    rider: await server.signIn({ name: 'Asha' }),
  });
  await schedule(server, rider, { scheduledAt: server.clock.iso(26 * HOUR) });
  await rideAt(server, 'on_trip', { rider });
  const page = await open({ rider });
  await heading(page, 'On trip').waitFor();
  await button(page, 'Back').click();

  await page.getByRole('button', { name: /^Upcoming: / }).waitFor();
  await page.getByRole('button', { name: `${formatMoney(unpaid.stillDue)} to pay` }).waitFor();
  await expectAccessible(page);
  await saveScreenshot(page, 'state reminders');
  assert.ok(await button(page, 'Book now').isEnabled());

  await button(page, 'SOS').click();
  await page.getByRole('button', { name: /Call police/ }).waitFor();
  await button(page, 'Close').click();
  await page.getByRole('button', { name: /^On trip/ }).click();
  await heading(page, 'On trip').waitFor();
});

browserTest('Home shows both of two live rides', async ({ server, open }) => {
  const rider = await server.signIn({ name: 'Asha' });
  const ahead = await schedule(server, rider, { scheduledAt: server.clock.iso(31 * MINUTE) });
  await server.advance(2 * MINUTE);
  await claim(server, ahead, await server.dispatch.addDriver({ carClass: ahead.carClass }));
  await rideAt(server, 'on_trip', { rider });
  const page = await open({ rider });
  await heading(page, 'On trip').waitFor();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^On trip/ }).waitFor();
  await page.getByRole('button', { name: /^Driver assigned · pickup at/ }).waitFor();
  await saveScreenshot(page, 'state two rides');
});

browserTest('in Hindi at 320 px "Where to?" is clear of the buttons, and the console stays quiet', async (tools) => {
  const logged = [];
  const before = (page) => page.on('console', (message) => logged.push(message.text()));
  const { page } = await openHome(tools, { language: 'hi', viewport: { width: 320, height: 568 }, before });
  const t = await translator('hi');
  await saveScreenshot(page, 'state home hindi narrow');
  const [prompt, later, now] = await Promise.all(
    ['home.prompt.local', 'common.bookLater', 'common.bookNow'].map((key) => button(page, t(key)).boundingBox()),
  );
  assert.ok(prompt.y + prompt.height < Math.min(later.y, now.y) - 12);
  assert.deepEqual(
    logged.filter((text) => text.includes('BackHandler')),
    [],
  );
});
