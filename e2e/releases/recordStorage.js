// Records what this release keeps on a phone, for every later one to open: node e2e/releases/recordStorage.js
import { readFile, writeFile } from 'node:fs/promises';
import { rideAt } from '../../test-support/rides.js';
import { LOCAL_TRIP, PLACES } from '../../test-support/samples.js';
import { startTestServer } from '../../test-support/testServer.js';
import { airplaneMode } from '../support/airplaneMode.js';
import { launchChromium, WEB_ROOT } from '../support/chromium.js';
import { openApp } from '../support/openApp.js';
import { button, choosePlace, classCard, radio } from '../support/planning.js';
import { translator } from '../support/translator.js';
import { openFromMenu, paidTrip, riderWith } from '../support/tripPages.js';

const whenSaved = (page, text) =>
  page.waitForFunction((text) => Object.values(localStorage).join().includes(text), text);

async function fillEachStore(server, browser) {
  const rider = await riderWith(server, ['Play Wallet'], { name: 'आशा D’Souza' });
  await rider.put('/me/contacts/1', { name: 'Meera', phone: '9876500002' });
  await paidTrip(server, rider, { trip: { ...LOCAL_TRIP, drop: PLACES.colaba } });
  const page = await openApp(browser, { url: server.url, rider, onFault: console.error });
  await button(page, 'Where to?').click();
  await choosePlace(page, 'Drop', 'Powai');
  await classCard(page, 'sedan').waitFor();

  await rideAt(server, 'on_trip', { rider, driver: await server.dispatch.addDriver({ name: 'Imran Shaikh' }) });
  await page.reload();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Payments');
  await Promise.all(['Meera', 'Colaba', 'Imran', 'Play Wallet'].map((text) => whenSaved(page, text)));
  await button(page, 'Back').click();

  await button(page, 'Menu').click();
  await radio(page, 'हिन्दी').click();
  await airplaneMode(page, server);
  await page.reload();
  const t = await translator('hi');
  await button(page, t('sos.button')).click();
  await button(page, t('sos.sendAlert')).click();
  await whenSaved(page, 'sentTo');
  return page.evaluate(() => ({ ...localStorage }));
}

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const [server, browser] = await Promise.all([startTestServer({ webRoot: WEB_ROOT }), launchChromium()]);
try {
  const stored = await fillEachStore(server, browser);
  await writeFile(new URL(`${version}.json`, import.meta.url), `${JSON.stringify(stored, null, 2)}\n`);
} finally {
  await browser.close();
  await server.close();
}
