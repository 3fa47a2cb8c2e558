import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { formatPlate } from '../core/plate.js';
import { MINUTE } from '../test-support/movableClock.js';
import { report, rideAt, search } from '../test-support/rides.js';
import { BUSINESS, LOCAL_TRIP } from '../test-support/samples.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button, heading } from './support/planning.js';
import { servePortraits } from './support/portrait.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { translator } from './support/translator.js';
import { byWallet, riderWith, sees } from './support/tripPages.js';

const { pickup, drop } = LOCAL_TRIP;
const partWay = (share) => ({
  lat: pickup.lat + (drop.lat - pickup.lat) * share,
  lng: pickup.lng + (drop.lng - pickup.lng) * share,
});

async function openOnRide({ server, open }, status, { checksPin = false, ...options } = {}) {
  const rider = await riderWith(server, ['Play Wallet']);
  const driver = await server.dispatch.addDriver({ name: 'Anil P.', checksPin });
  const ride = await rideAt(server, status, { rider, driver, choices: byWallet(rider.wallets['Play Wallet']) });
  const page = await open({ rider, before: servePortraits, ...options });
  await button(page, 'SOS').last().waitFor();
  return { ...ride, page };
}

async function check(page, name) {
  await expectAccessible(page);
  await saveScreenshot(page, name);
}

browserTest('the fare and the PIN are in view, and the time left follows the cab', async (tools) => {
  const { server } = tools;
  const { page, driver, booking } = await openOnRide(tools, 'driver_assigned', { checksPin: true });
  await sees(page, 'At your pickup in about 5 min');
  const bar = await button(page, 'Call driver').boundingBox();
  for (const text of [formatMoney(booking.amountDue), 'Play Wallet', booking.startPin, formatPlate(driver.plate)]) {
    const { y, height } = await page.getByText(text).filter({ visible: true }).last().boundingBox();
    assert.ok(y + height < bar.y, `${text} is below the fold`);
  }

  await server.dispatch.locate(driver, partWay(0.6));
  await sees(page, /At your pickup in about 1\d min/);
  await check(page, 'tracking with a PIN');
  await server.dispatch.locate(driver, pickup);
  await sees(page, 'At your pickup in about 1 min');

  await report(server, booking, 'arriving');
  await report(server, booking, 'on_trip', { pin: await page.getByTestId('start-pin').innerText() });
  await page.getByTestId('start-pin').waitFor({ state: 'detached' });
  for (const share of [0.25, 0.75]) {
    await server.dispatch.locate(driver, partWay(share));
    await sees(page, `At Bandra West in about ${Math.round((booking.durationS * (1 - share)) / 60)} min`);
  }
});

browserTest('Tracking names who really pays: cash once the wallet is unlinked, or the company', async (tools) => {
  const { server, open } = tools;
  const { page, rider, booking } = await openOnRide(tools, 'on_trip');
  await sees(page, 'Play Wallet');
  await rider.delete(`/wallets/${booking.walletId}`);
  await sees(page, /^Cash$/);

  server.gateways.payment.companiesOf = () => [BUSINESS.gstin];
  const employee = await riderWith(server);
  await employee.put('/me/business', BUSINESS);
  const ride = await rideAt(server, 'arriving', { rider: employee, choices: { isBusiness: true } });
  const other = await open({ rider: employee });
  await sees(other, 'Company account');
  await server.dispatch.post(`/dispatch/bookings/${ride.booking.id}/close`, { reason: 'Flooded roads' });
  await sees(other, 'We cancelled this trip, and nothing was charged. Reason: Flooded roads');
});

browserTest('a stop and another drop are priced before they apply, and dispatch is told', async (tools) => {
  const { page, rider, booking } = await openOnRide(tools, 'on_trip');
  const dispatch = await tools.server.dispatch.connect();
  tools.t.after(dispatch.close);
  async function choose(typed) {
    await page.getByRole('textbox').fill(typed);
    await button(page, new RegExp(`^${typed}`))
      .first()
      .click();
    await heading(page, 'Change route').waitFor();
  }

  await button(page, 'Change drop or add a stop').click();
  await sees(page, 'Change the drop or a stop first');
  await button(page, /Bandra West/).click();
  await choose('Colaba');
  await button(page, /Add a stop/).click();
  await choose('Worli');
  await button(page, /Remove stop 1/).waitFor();
  const confirm = button(page, /^Change route for ₹/);
  await confirm.click({ trial: true });
  await check(page, 'change route');
  const shown = await confirm.innerText();
  assert.equal((await rider.get(`/bookings/${booking.id}`)).version, booking.version);

  await confirm.click();
  const changed = await dispatch.event('booking:status', { id: booking.id });
  assert.match(`${changed.stops[0].label} to ${changed.drop.label}`, /^Worli.* to Colaba/);
  assert.equal(shown, `Change route for ${formatMoney(changed.amountDue)}`);
  await sees(page, /Drop: Colaba/);
  await sees(page, formatMoney(changed.amountDue));
});

browserTest('a cancel whose answer is lost claims nothing, and then says what happened', async (tools) => {
  async function cancelUnheard(page, meanwhile) {
    const { promise: isBack, resolve: comeBack } = deferred();
    await page.route('**/cancel', async (route) => {
      if (route.request().headers()['idempotency-probe']) return isBack.then(() => route.continue());
      await meanwhile(route);
      await route.abort();
    });
    await button(page, 'Cancel ride').click();
    await button(page, 'Yes, cancel it').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    return comeBack;
  }

  const lost = await openOnRide(tools, 'arriving');
  const comeBack = await cancelUnheard(lost.page, () => {});
  await sees(lost.page, /cannot tell yet/);
  await report(tools.server, lost.booking, 'on_trip');
  comeBack();
  await sees(lost.page, 'The trip had already begun, so it was not cancelled.');
  assert.equal(await lost.page.getByText('You will not be charged').count(), 0);

  const { page } = await openOnRide(tools, 'arriving');
  await cancelUnheard(page, (route) => route.fetch());
  await button(page, 'Menu').waitFor();
  assert.equal(await button(page, 'Keep my ride').count(), 0);
});

function deferred() {
  let resolve;
  const promise = new Promise((given) => (resolve = given));
  return { promise, resolve };
}

for (const [phone, options] of Object.entries({
  'a usual phone': {},
  'a small phone in Hindi': { viewport: { width: 320, height: 568 }, language: 'hi' },
})) {
  browserTest(`a silent cab is called that, and its rider can leave the trip, on ${phone}`, async (tools) => {
    const { server } = tools;
    const t = await translator(options.language ?? 'en');
    const { page, rider, driver, booking } = await openOnRide(tools, 'arriving', { checksPin: true, ...options });
    await sees(page, booking.startPin);
    await check(page, `${phone} arriving`);
    await report(server, booking, 'on_trip', { pin: booking.startPin });
    await server.dispatch.locate(driver, partWay(0.5));
    await button(page, t('changeRoute.open')).click();
    await sees(page, t('changeRoute.unchanged'));
    await check(page, `${phone} change route`);

    await server.advance(2 * MINUTE);
    await page.reload();
    await sees(page, t('tracking.lastSeen', { time: '|' }).split('|')[0]);
    assert.equal(await button(page, t('tripOver.button')).count(), 0);
    await server.advance(14 * MINUTE);
    await page.reload();
    await button(page, t('tripOver.button')).waitFor();
    await check(page, `${phone} silent cab`);
    await button(page, t('tripOver.button')).click();
    await button(page, t('tripOver.confirm')).click();
    await sees(page, t('tripOver.said'));
    await check(page, `${phone} left trip`);
    assert.equal((await search(rider)).status, 'searching');

    await server.dispatch.post(`/dispatch/bookings/${booking.id}/close`, { reason: 'Breakdown', fare: 0 });
    await sees(page, t('tripDetail.closed.completed', { reason: 'Breakdown' }));
  });
}

const PUBLIC_URL = 'https://cabs.example.com';

browserTest(
  'Share gives a link to a small page that follows the cab, and goes blank when the trip ends',
  async (tools) => {
    const { server, open } = tools;
    const permissions = ['clipboard-read', 'clipboard-write'];
    const { page, driver, booking } = await openOnRide(tools, 'on_trip', { permissions });
    await page.evaluate(() => delete Navigator.prototype.share);
    await button(page, 'Share').click();
    await sees(page, 'Trip details copied.');
    const text = await page.evaluate(() => navigator.clipboard.readText());
    assert.match(text, /driver Anil P\.\n/);

    const bodies = [];
    const url = /https:\S+\/follow\/\S+/.exec(text)[0].replace(PUBLIC_URL, server.url);
    const before = (blank) => blank.on('response', (response) => bodies.push(response.body()));
    const friend = await open({ url, before, position: null });
    await sees(friend, formatPlate(driver.plate));
    const bytes = Buffer.concat(await Promise.all(bodies)).length;
    tools.t.diagnostic(`The page is ${bytes} bytes`);
    assert.ok(bytes < 80_000);

    await server.dispatch.locate(driver, partWay(0.5), { heading: 225 });
    await sees(friend, /At the drop in about \d+ min/);
    await check(friend, 'shared page');
    await friend.getByRole('link', { name: 'हिन्दी' }).click();
    await sees(friend, /मिनट में ड्रॉप पर/);
    await report(server, booking, 'completed');
    await sees(friend, 'यह लिंक अब चालू नहीं है');
    assert.doesNotMatch(await friend.content(), /Bandra|Anil/);
  },
  { server: { env: { PUBLIC_URL } } },
);
