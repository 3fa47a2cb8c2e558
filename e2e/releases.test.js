import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { airplaneMode } from './support/airplaneMode.js';
import { browserTest } from './support/browserTest.js';
import { button, placeRows } from './support/planning.js';
import { translator } from './support/translator.js';
import { openFromMenu, radio, sees, tripCards } from './support/tripPages.js';

const FOLDER = new URL('releases/', import.meta.url);

for (const file of readdirSync(FOLDER).filter((name) => name.endsWith('.json'))) {
  browserTest(`the app’s storage of ${file} opens whole, with no server to refill it`, async ({ server, open }) => {
    const stored = JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));
    const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
    const t = await translator('hi');
    let alertSent;
    const page = await open({
      storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      async before(blank) {
        await airplaneMode(blank, server);
        alertSent = blank.waitForRequest('**/sos');
      },
    });
    const back = () => button(page, t('common.back')).click();
    const visit = (item) => openFromMenu(page, t(item), t('home.menu'));

    const { bookingId, sentTo } = (await alertSent).postDataJSON();
    assert.ok(bookingId);
    assert.deepEqual(sentTo, ['+919876500002']);
    await placeRows(page).filter({ hasText: 'Powai' }).waitFor();
    await button(page, t('sos.button')).waitFor();

    await visit('menu.trips');
    await radio(page, t('trips.past')).click();
    await tripCards(page).filter({ hasText: 'Colaba' }).waitFor();
    await back();
    await visit('contacts.title');
    await sees(page, 'Meera');
    await back();
    await visit('menu.payments');
    await sees(page, /paytm|Play Wallet/i);
    await back();
    await button(page, t('home.menu')).click();
    await sees(page, 'आशा D’Souza');
  });
}
