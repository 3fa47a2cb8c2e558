import assert from 'node:assert/strict';
import { payableOn } from '../core/fares.js';
import { formatMoney } from '../core/money.js';
import { SECOND } from '../test-support/movableClock.js';
import { accept, driveTo, search } from '../test-support/rides.js';
import { BUSINESS, PROMOS } from '../test-support/samples.js';
import { BIDDERS, cardOf, confirmButton, shownText, skipAhead, startAuction, UNHURRIED } from './support/auction.js';
import { busy } from './support/badNetwork.js';
import { browserTest } from './support/browserTest.js';
import { alert, button, choosePlace, field, heading, openHome } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const { swift, amaze, tiago } = BIDDERS;
const ACCEPT = '**/accept';

const confirmFor = (page, paise) => button(page, `Confirm · ${formatMoney(paise)}`);
const tracking = (page) => heading(page, 'Your driver is on the way');

/** A test that starts on Confirm, with the Swift's offer picked. */
function confirmTest(name, run, options = UNHURRIED) {
  browserTest(
    name,
    async ({ server, open }) => {
      const auction = await startAuction(server);
      await options.prepare?.(auction);
      const page = await open({ rider: auction.rider, ...options.page });
      await shownText(page, 'Waiting for offers').waitFor();
      const picked = await auction.offer(swift);
      await cardOf(page, swift).click();
      await confirmButton(page).waitFor();
      await run({ ...auction, server, page, picked });
    },
    options,
  );
}

/** The Idempotency-Key of each POST whose address ends so, as they are sent. */
function keysSent(page, ending) {
  const keys = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(ending)) keys.push(request.headers()['idempotency-key']);
  });
  return keys;
}

const loseAnswer = async (route) => {
  await route.fetch();
  await route.abort();
};

confirmTest(
  'acceptance check 4: an offer older than 30 s disables Confirm, which shows "Offer expired"',
  async ({ server, page, now }) => {
    await saveScreenshot(page, 'confirm 30 s');
    await server.advance(31 * SECOND);
    assert.ok(await button(page, 'Offer expired').isDisabled());
    assert.equal((await now()).status, 'searching');
    await button(page, 'See all offers').click();
    await heading(page, 'Pick an offer').waitFor();
  },
  {},
);

confirmTest(
  'what Confirm shows is what is charged, with a promo code, a wallet and the business switch',
  async ({ server, page, picked, now }) => {
    const reasons = {
      nope: 'no such code',
      [PROMOS.expired.code]: 'has expired',
      [PROMOS.delhiOnly.code]: 'another city',
    };
    for (const [code, reason] of Object.entries(reasons)) {
      await field(page, 'Promo code').fill(code);
      const { y, height } = await alert(page, reason).boundingBox();
      assert.ok(y + height < (await shownText(page, /^Offer ends in/).boundingBox()).y);
      assert.ok(await confirmFor(page, picked.fare).isDisabled());
    }
    await saveScreenshot(page, 'confirm wrong code');

    await page.route('**/promos/*', busy, { times: 1 });
    await field(page, 'Promo code').fill(' save 10 ');
    await alert(page, 'We could not check this code.').waitFor();
    assert.ok(await confirmFor(page, picked.fare).isDisabled());
    await saveScreenshot(page, 'confirm unchecked code');
    await button(page, 'Try again').click();
    await page.getByRole('switch', { name: /Book for business/ }).click();
    await page.getByRole('button', { name: /^Payment mode/ }).click();
    await page.getByRole('dialog').getByRole('radio').nth(1).click();
    const payable = payableOn(picked.fare, PROMOS.tenPercent);
    await shownText(page, formatMoney(payable - picked.fare)).scrollIntoViewIfNeeded();
    await confirmFor(page, payable).click();
    await tracking(page).waitFor();

    await driveTo(server, await now(), 'completed');
    await shownText(page, /paid/i).waitFor();
    const { promoCode, isBusiness, payments } = await now();
    assert.deepEqual([promoCode, isBusiness], ['SAVE10', true]);
    assert.deepEqual(
      payments.map(({ method, amount }) => [method, amount]),
      [['wallet', payable]],
    );
  },
  {
    ...UNHURRIED,
    async prepare({ rider }) {
      await rider.put('/me/business', BUSINESS);
      const { providers } = await rider.get('/payment-account');
      await rider.post('/wallets', { provider: providers[0] });
    },
  },
);

confirmTest('five taps at once on Confirm book one ride, and Tracking opens once', async ({ page, picked, now }) => {
  const keys = keysSent(page, '/accept');
  await confirmButton(page).click({ trial: true });
  await confirmButton(page).evaluate((confirm) => [1, 2, 3, 4, 5].forEach(() => confirm.click()));
  await tracking(page).waitFor();
  assert.equal(keys.length, 1);
  assert.equal((await now()).offerId, picked.id);
  await button(page, 'Back').click();
  await button(page, 'Book now').waitFor();
});

confirmTest(
  'a lost offer keeps the choices, and its renewal is proposed but takes new taps',
  async ({ server, page, offer, picked, now }) => {
    await field(page, 'Promo code').fill(PROMOS.capped.code);
    await confirmFor(page, payableOn(picked.fare, PROMOS.capped)).waitFor();
    await skipAhead(server, page, 600 * SECOND);
    const proposal = page.getByTestId('proposal');
    const renewed = await offer(swift, { offBy: swift.offBy + 1250 });
    await proposal.getByText('New offer from Ravi Kumar').waitFor();
    await proposal.getByText('₹12.50 more').waitFor();
    assert.ok(await button(page, 'Offer expired').isDisabled());
    await saveScreenshot(page, 'confirm proposal');

    await button(page, 'Switch to this offer').click();
    const confirm = confirmFor(page, payableOn(renewed.fare, PROMOS.capped));
    await confirm.waitFor();
    assert.equal((await now()).status, 'searching');
    await confirm.click();
    await tracking(page).waitFor();
    const { offerId, promoCode } = await now();
    assert.deepEqual([offerId, promoCode], [renewed.id, PROMOS.capped.code]);
  },
);

confirmTest(
  'Confirm carries on through a renewal that is no worse, and stops at one that is',
  async ({ page, offer, picked }) => {
    await offer(swift);
    await offer(swift, { offBy: swift.offBy - 100 });
    await confirmFor(page, picked.fare - 100).waitFor();
    await offer(swift, { offBy: swift.offBy - 100, etaMin: swift.etaMin + 1 });
    await shownText(page, 'The driver has changed this offer.').waitFor();
    assert.ok(await button(page, 'Offer expired').isDisabled());
  },
);

confirmTest(
  'a proposal stays while other bids arrive, and a double tap on it takes it and nothing else',
  async ({ server, page, offer, now }) => {
    await skipAhead(server, page, 600 * SECOND);
    const proposed = await offer(amaze);
    await page.getByTestId('proposal').getByText('Closest match: Imran Shaikh').waitFor();
    await offer(tiago);
    await offer(swift);
    await button(page, 'Switch to this offer').dblclick();
    await confirmFor(page, proposed.fare).click();
    await tracking(page).waitFor();
    const { offerId, isBusiness } = await now();
    assert.deepEqual([offerId, isBusiness], [proposed.id, false]);
  },
);

const DEAF = {
  ...UNHURRIED,
  page: { before: (page) => page.routeWebSocket(/socket\.io/, (socket) => relayOffersOnly(socket)) },
};

function relayOffersOnly(socket) {
  socket.connectToServer().onMessage((message) => {
    if (!/offer:expired|booking:status/.test(message)) socket.send(message);
  });
}

confirmTest(
  'a driver taken by another rider, unheard of, is a refusal shown in place with the next best offer',
  async ({ server, page, offer }) => {
    await offer(amaze);
    const rival = await server.signIn();
    const rivalOffer = await offer(swift, { to: await search(rival) });
    await page.route(ACCEPT, (route) => accept(rival, rivalOffer).then(() => route.continue()));
    await confirmButton(page).click();
    await shownText(page, 'This driver has taken another trip.').waitFor();
    await page.getByTestId('proposal').getByText('Imran Shaikh').waitFor();
  },
  DEAF,
);

confirmTest(
  'an accept whose answer and event are both lost still ends on Tracking',
  async ({ page, picked, now }) => {
    await page.route(ACCEPT, loseAnswer);
    await confirmButton(page).click();
    await tracking(page).waitFor();
    assert.equal((await now()).offerId, picked.id);
  },
  DEAF,
);

confirmTest('a call with no answer in 15 s is found not to have booked, and shows a retry', async ({ page, now }) => {
  await page.route(ACCEPT, () => {}, { times: 1 });
  const tappedAt = Date.now();
  await confirmButton(page).click();
  await alert(page, 'That did not go through').waitFor();
  assert.ok(Date.now() - tappedAt >= 15 * SECOND);
  assert.equal((await now()).status, 'searching');
  await button(page, 'Try again').click();
  await tracking(page).waitFor();
});

confirmTest(
  'a promo that ends before the tap is refused in place, and the full fare takes a new tap',
  async ({ server, page, picked, now }) => {
    await field(page, 'Promo code').fill('SAVE10');
    const discounted = confirmFor(page, payableOn(picked.fare, PROMOS.tenPercent));
    await discounted.waitFor();
    await server.restart({ editOperator: (operator) => operator });
    await discounted.click();
    await alert(page, 'no such code').waitFor();
    assert.equal((await now()).status, 'searching');
    await button(page, 'Remove the code').click();
    await confirmFor(page, picked.fare).click();
    await tracking(page).waitFor();
    assert.equal((await now()).amountDue, picked.fare);
  },
);

confirmTest(
  'booking for business with no profile leads to its form, and back to the same offer',
  async ({ page, now }) => {
    await page.getByRole('switch', { name: /Book for business/ }).click();
    await confirmButton(page).getByText('Add your company’s details first').waitFor();
    await button(page, 'Add details').click();
    await field(page, 'Company name').fill(BUSINESS.company);
    await field(page, 'GSTIN').fill(BUSINESS.gstin);
    await field(page, 'Billing e-mail').fill(BUSINESS.billingEmail);
    await Promise.all([page.waitForResponse(/me\/business$/), button(page, 'Save').click()]);
    await shownText(page, /saved/i).waitFor();
    await button(page, 'Back').click();
    await confirmButton(page).click();
    await tracking(page).waitFor();
    assert.equal((await now()).isBusiness, true);
  },
);

browserTest(
  'Confirm names who pays for a business trip, and the booking agrees',
  async ({ server, open }) => {
    for (const [companies, words, payer] of [
      [[], `You pay; invoiced to ${BUSINESS.company}`, 'rider'],
      [[BUSINESS.gstin], /Company account/i, 'company'],
    ]) {
      server.gateways.payment.companiesOf = () => companies;
      const { rider, offer, now } = await startAuction(server);
      await rider.put('/me/business', BUSINESS);
      await offer(swift);
      const page = await open({ rider });
      await cardOf(page, swift).click();
      await page.getByRole('switch', { name: /Book for business/ }).click();
      await shownText(page, words).waitFor();
      await saveScreenshot(page, `confirm ${payer} pays`);
      await confirmButton(page).click();
      await tracking(page).waitFor();
      assert.equal((await now()).payer, payer);
    }
  },
  UNHURRIED,
);

confirmTest('offline, Confirm is disabled until the network is back', async ({ page }) => {
  await page.context().setOffline(true);
  await confirmButton(page).and(page.locator(':disabled')).waitFor();
  await page.context().setOffline(false);
  await confirmButton(page).click();
  await tracking(page).waitFor();
});

async function reachConfirmForLater(tools) {
  const { rider, page } = await openHome(tools);
  await button(page, 'Book later').click();
  await choosePlace(page, 'Drop', 'Bandra');
  await button(page, 'Choose a time').click();
  await button(page, 'Continue').click();
  await confirmButton(page).waitFor();
  return { rider, page };
}

browserTest('a tariff changed before the tap is refused, and the new fare is shown for a new tap', async (tools) => {
  const { rider, page } = await reachConfirmForLater(tools);
  await saveScreenshot(page, 'confirm later');
  const before = await confirmButton(page).textContent();
  const dearer = (rule) => ({ ...rule, baseFare: rule.baseFare + 1000 });
  await tools.server.restart({
    editOperator: (operator) => ({ ...operator, fareRules: operator.fareRules.map(dearer) }),
  });
  await confirmButton(page).click();
  await alert(page, 'The fare has changed').waitFor();
  const changed = confirmButton(page).filter({ hasNotText: before, visible: true });
  const after = await changed.textContent();
  assert.deepEqual(await rider.get('/bookings'), []);

  await changed.click();
  await heading(page, 'Trips').waitFor();
  const [{ quotedFare }] = await rider.get('/bookings');
  assert.equal(after, `Confirm · ${formatMoney(quotedFare)}`);
});

browserTest('a pickup time that slips into the past is refused, with a way to change it', async (tools) => {
  const { page } = await reachConfirmForLater(tools);
  await tools.server.advance(3 * 3600 * SECOND);
  await confirmButton(page).click();
  await alert(page, 'Choose a time between 30 minutes and 7 days').waitFor();
  await button(page, 'Change time').click();
  await heading(page, 'Schedule').waitFor();
});
