import assert from 'node:assert/strict';
import { SECOND } from '../test-support/movableClock.js';
import { PROMOS } from '../test-support/samples.js';
import { BIDDERS, cardOf, shownText, skipAhead, startAuction, UNHURRIED } from './support/auction.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const ENGLISH = {
  waiting: 'Waiting for offers',
  noSuv: 'No SUV offers yet',
  back: 'Back',
  stay: 'Keep looking',
  promo: 'Promo code',
  business: 'Book for business',
  confirm: /^Confirm · /,
  refused: 'Add your company’s details first',
  expired: 'Offer expired',
  offline: /You are offline/,
  noDriver: 'No driver this time',
};
const HINDI = {
  waiting: 'ऑफ़र का इंतज़ार है',
  noSuv: 'SUV का अभी कोई ऑफ़र नहीं',
  back: 'वापस',
  stay: 'खोजते रहें',
  promo: 'प्रोमो कोड',
  business: 'बिज़नेस के लिए बुक करें',
  confirm: /^पक्का करें · /,
  refused: 'पहले कंपनी की जानकारी जोड़ें',
  expired: 'ऑफ़र का समय खत्म',
  offline: /आप ऑफ़लाइन हैं/,
  noDriver: 'इस बार ड्राइवर नहीं मिला',
};

const PHONES = {
  usual: {},
  '320 px': { viewport: { width: 320, height: 640 } },
  '200% text': { viewport: { width: 360, height: 780 }, textScale: 2 },
  Hindi: { language: 'hi' },
};

for (const [phone, settings] of Object.entries(PHONES)) {
  browserTest(
    `every state of Offers and Confirm is accessible: ${phone}`,
    async ({ server, open }) => {
      const words = settings.language ? HINDI : ENGLISH;
      const { swift, amaze, tiago, dzire, innova, ertiga } = BIDDERS;
      const { rider, offer, offerAll } = await startAuction(server);
      const page = await open({ rider, ...settings });
      const button = (name) => page.getByRole('button', { name, exact: true });
      async function check(state, ready) {
        await ready.waitFor();
        await expectAccessible(page);
        await saveScreenshot(page, `${phone} ${state}`);
      }

      await check('empty', shownText(page, words.waiting));

      await offerAll([swift, amaze, tiago, dzire]);
      await cardOf(page, amaze).waitFor();
      await page.getByRole('radio', { name: /^SUV/ }).click();
      await check('empty class', shownText(page, words.noSuv));
      await page.getByRole('radio').first().click();
      await offerAll([innova, ertiga]);
      await check('full', page.getByRole('radio', { name: /^SUV, 2/ }));

      await button(words.back).click();
      await check('stop', button(words.stay));
      await button(words.stay).click();

      await cardOf(page, swift).click();
      await check('confirm', button(words.confirm));
      await page.getByLabel(words.promo).fill(PROMOS.tenPercent.code);
      await page.getByRole('switch', { name: words.business }).click();
      await check('refused', shownText(page, words.refused));

      await skipAhead(server, page, 300 * SECOND);
      await offer(amaze);
      await offer(swift, { offBy: -1700 });
      await check('confirm expired', button(words.expired));

      await button(words.back).click();
      await cardOf(page, swift).waitFor();
      await skipAhead(server, page, 300 * SECOND);
      await check('expired', page.getByTestId('offer').and(page.locator(':disabled:visible')).first());

      await page.context().setOffline(true);
      await check('offline', shownText(page, words.offline));
      await page.context().setOffline(false);
      await shownText(page, words.offline).waitFor({ state: 'hidden' });

      await skipAhead(server, page, 300 * SECOND);
      await check('no driver', shownText(page, words.noDriver));
    },
    UNHURRIED,
  );
}

browserTest(
  'at least four whole cards fit on a 390×844 screen',
  async ({ server, open }) => {
    const { rider, offerAll } = await startAuction(server);
    await offerAll();
    const page = await open({ rider });
    await page.getByTestId('offer').nth(3).waitFor();
    const fourth = await page.getByTestId('offer').nth(3).boundingBox();
    assert.ok(fourth.y + fourth.height <= 844);
  },
  UNHURRIED,
);
