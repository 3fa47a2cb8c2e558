import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { SECOND } from '../test-support/movableClock.js';
import { PROMOS } from '../test-support/samples.js';
import { BIDDERS, cardOf, shownText, skipAhead, startAuction, UNHURRIED } from './support/auction.js';
import { breakableLink } from './support/badNetwork.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { alert, button, field, heading } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const { swift, tiago, amaze } = BIDDERS;
const turnOn = (page) => button(page, /^Book for me · up to/).click();

browserTest(
  '"Book for me" keeps to its limits and choices, stops when turned off, and books with the app closed',
  async ({ server, open }) => {
    const { rider, offer, now } = await startAuction(server);
    await offer(swift);
    const page = await open({ rider });
    await button(page, 'Book for me').click();

    await field(page, 'Top fare, in ₹').fill('20');
    await alert(page, 'Drivers can ask').waitFor();
    await shownText(page, 'Correct the limits above').waitFor();
    await expectAccessible(page);
    await field(page, 'Top fare, in ₹').fill('₹ ३००');
    await shownText(page, /^Fits now: Maruti Swift/).waitFor();
    await button(page, 'Lower: Longest wait, in minutes').dblclick();
    await shownText(page, 'No offer fits yet.').waitFor();
    await field(page, 'Promo code').fill(PROMOS.tenPercent.code);
    await turnOn(page);
    await shownText(page, 'Up to ₹300 and 8 min · Cash · SAVE10').waitFor();
    await expectAccessible(page);
    await saveScreenshot(page, 'book for me on');

    await skipAhead(server, page, 15 * SECOND);
    await button(page, 'Turn off').click();
    await button(page, 'Book for me').waitFor();
    await offer(amaze);
    const cheapestInTime = await offer(tiago);
    await cardOf(page, tiago).waitFor();
    await server.sweep();
    assert.equal((await now()).status, 'searching');

    await button(page, 'Book for me').click();
    await field(page, 'Top fare, in ₹').fill('300');
    await field(page, 'Longest wait, in minutes').fill('1');
    await turnOn(page);
    await button(page, 'Turn off').waitFor();
    await page.context().close();
    const atTheDoor = await offer(tiago, { etaMin: 1 });
    await server.sweep();
    const { offerId, promoCode, amountDue, quotedFare } = await now();
    assert.deepEqual([offerId, promoCode, quotedFare], [atTheDoor.id, 'SAVE10', cheapestInTime.fare]);

    const reopened = await open({ rider });
    await heading(reopened, 'Your driver is on the way').waitFor();
    await shownText(reopened, formatMoney(amountDue)).waitFor();
  },
  UNHURRIED,
);

browserTest(
  'while it is unknown whether "Book for me" is on, the app says so, and claims no end to the search',
  async ({ server, open }) => {
    const { rider, offer } = await startAuction(server);
    const link = breakableLink();
    const page = await open({ rider, before: link.before });
    await button(page, 'Book for me').click();
    link.cutAt(/auto-accept$/, { arrives: true });
    await turnOn(page);
    await shownText(page, /cannot tell yet/).waitFor();
    await button(page, 'Back').click();
    await shownText(page, /a cab may be booked/).waitFor();

    await offer(swift);
    await server.advance(15 * SECOND);
    await page.evaluate((ms) => ((now) => (Date.now = () => now() + ms))(Date.now), 1000 * SECOND);
    await heading(page, 'We cannot tell yet').waitFor();
    link.mend();
    await heading(page, 'Your driver is on the way').waitFor();
  },
  UNHURRIED,
);
