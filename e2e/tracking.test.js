import assert from 'node:assert/strict';
import { formatPlate } from '../core/plate.js';
import { report, rideAt } from '../test-support/rides.js';
import { waitFor } from '../test-support/waitFor.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button, heading } from './support/planning.js';
import { servePortraits } from './support/portrait.js';

async function openOnRide({ server, open }, status, { contacts = [], ...options } = {}) {
  const rider = await server.signIn({ name: 'Asha Rao' });
  for (const [index, contact] of contacts.entries()) await rider.put(`/me/contacts/${index + 1}`, contact);
  const ride = await rideAt(server, status, { rider });
  const page = await open({ rider, before: servePortraits, ...options });
  await button(page, 'Call driver').waitFor();
  return { ...ride, page };
}

/** Gives a function that waits for the page to hand a link of that scheme to the device. */
async function watchDeviceLinks(page) {
  const links = [];
  const browser = await page.context().newCDPSession(page);
  browser.on('Page.frameRequestedNavigation', ({ url }) => links.push(url));
  await browser.send('Page.enable');
  return (scheme) => waitFor(() => links.find((link) => link.startsWith(scheme)), `a ${scheme} link`);
}

browserTest(
  'acceptance check 5: Tracking shows the driver’s photo, name and plate, and a marker that moves with each ping',
  async (tools) => {
    const { page, driver } = await openOnRide(tools, 'driver_assigned');
    await page.getByText(driver.name, { exact: true }).waitFor();
    await page.getByText(formatPlate(driver.plate), { exact: true }).waitFor();
    const photo = page.getByRole('img', { name: `Photo of ${driver.name}` }).last();
    await waitFor(() => photo.evaluate((image) => image.naturalWidth > 0), 'the photo to load');

    for (const point of [
      { lat: 19.11, lng: 72.86 },
      { lat: 19.105, lng: 72.865 },
      { lat: 19.1, lng: 72.87 },
    ]) {
      await tools.server.dispatch.locate(driver, point);
      const cabThere = page.locator(`[data-testid=cab][data-lat="${point.lat}"][data-lng="${point.lng}"]`);
      // The limit is the acceptance check's own, and is shorter than the app's safety refetch.
      await cabThere.waitFor({ timeout: 10_000 });
    }
  },
);

browserTest(
  'acceptance check 7, in a browser: Send alert opens an sms: link to both contacts',
  async (tools) => {
    const contacts = [
      { name: 'Ravi', phone: '+919876500001' },
      { name: 'Meera', phone: '+919876500002' },
    ];
    const { page, booking } = await openOnRide(tools, 'on_trip', { contacts });
    const dispatch = await tools.server.dispatch.connect();
    tools.t.after(dispatch.close);
    const linkOpened = await watchDeviceLinks(page);
    await Promise.all([page.waitForResponse('**/share'), button(page, 'SOS').click()]);
    await button(page, 'Send alert').click();

    const link = new URL(await linkOpened('sms:'));
    assert.equal(link.pathname, '+919876500001,+919876500002');
    assert.match(link.searchParams.get('body'), /https:\/\/maps\.google\.com\/\?q=19\.09740,72\.87450/);
    assert.match(link.searchParams.get('body'), /Follow the cab: https:\/\/cabs\.example\/follow\/\S+$/);
    const event = await dispatch.event('sos', { bookingId: booking.id });
    assert.deepEqual(event.sentTo, ['+919876500001', '+919876500002']);
  },
  { server: { env: { PUBLIC_URL: 'https://cabs.example' } } },
);

const withHotline = (policeHotline) => (operator) => ({
  ...operator,
  cities: operator.cities.map((city) => (city.id === 'mumbai' ? { ...city, policeHotline } : city)),
});

browserTest(
  'acceptance check 8: with no contacts, SOS prompts to add them and Call police dials the city’s own hotline',
  async (tools) => {
    const { page } = await openOnRide(tools, 'on_trip');
    const linkOpened = await watchDeviceLinks(page);
    await button(page, 'SOS').click();
    await page.getByText('You have no emergency contacts yet.').waitFor();
    await button(page, 'Add contacts').waitFor();
    await button(page, 'Call police (0000)').click();
    assert.equal(await linkOpened('tel:'), 'tel:0000');
  },
  { server: { editOperator: withHotline('0000') } },
);

browserTest('SOS tapped again and again stays open', async (tools) => {
  const { page } = await openOnRide(tools, 'on_trip', { reducedMotion: 'reduce' });
  const { x, y, width, height } = await button(page, 'SOS').boundingBox();
  for (let taps = 0; taps < 6; taps++) await page.touchscreen.tap(x + width / 2, y + height / 2);
  // Outside the sheet, where Home has its SOS.
  await page.touchscreen.tap(x + width / 2, 300);
  await expectAccessible(page);
  await button(page, 'Call police (112)').click({ trial: true });
});

browserTest('Share copies the ride where the browser has no share sheet', async (tools) => {
  const { page, driver } = await openOnRide(tools, 'arriving', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.evaluate(() => delete Navigator.prototype.share);
  await button(page, 'Share').click();
  await page.getByText('Trip details copied.').waitFor();

  const text = await page.evaluate(() => navigator.clipboard.readText());
  assert.ok(text.includes(`Cab ${formatPlate(driver.plate)}, ${driver.carModel}, driver ${driver.name}\n`), text);
  assert.match(text, /https:\/\/maps\.google\.com/);
});

browserTest('after a driver’s cancel, Book later opens the schedule for the same route', async (tools) => {
  const { page, booking } = await openOnRide(tools, 'arriving');
  await report(tools.server, booking, 'cancelled');
  await heading(page, 'Your driver cancelled').waitFor();
  await button(page, 'Book later').click();
  await page.getByText(booking.drop.label).filter({ visible: true }).first().waitFor();
  await page.getByRole('button', { name: /^(Continue|Choose a time)$/ }).waitFor();
});

browserTest('a driver whom dispatch gave no number cannot be called', async ({ server, open }) => {
  const rider = await server.signIn({ name: 'Asha Rao' });
  await rideAt(server, 'arriving', { rider, driver: await server.dispatch.addDriver({ phoneMasked: null }) });
  const page = await open({ rider });
  assert.equal(await button(page, /^Call driver/).isDisabled(), true);
  assert.match(await button(page, /^Call driver/).innerText(), /This driver has no number/);
});
