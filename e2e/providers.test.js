import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { apiClient } from '../test-support/apiClient.js';
import { driveTo, rentalTrip, rideAt, schedule } from '../test-support/rides.js';
import { BUSINESS } from '../test-support/samples.js';
import { waitFor } from '../test-support/waitFor.js';
import { BIDDERS, cardOf, confirmButton, startAuction, UNHURRIED } from './support/auction.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { qrCamera } from './support/qrCamera.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { translator } from './support/translator.js';
import { byWallet, openFromMenu, paymentsOf, radio, riderWith, sees, tripCards } from './support/tripPages.js';

const camera = await qrCamera();
const PHONES = { en: {}, hi: { language: 'hi', viewport: { width: 320, height: 568 } } };

/** A page, and ways to drive and check it by the keys of its texts. */
async function phone({ open }, language, options) {
  const t = await translator(language);
  const page = await open({ ...PHONES[language], ...options });
  return {
    t,
    page,
    press: (key, values) => button(page, t(key, values)).click(),
    fromMenu: (key) => openFromMenu(page, t(key), t('home.menu')),
    async check(key, values) {
      await sees(page, t(key, values));
      await expectAccessible(page);
      await saveScreenshot(page, `${language} ${key}`);
    },
  };
}

async function onTrip(run, language, ride, options) {
  const { booking } = await rideAt(run.server, 'on_trip', ride);
  const app = await phone(run, language, { rider: ride.rider, ...options });
  await sees(app.page, booking.driver.name);
  return { ...app, booking, end: (meter) => driveTo(run.server, booking, 'completed', meter) };
}

for (const language of Object.keys(PHONES)) {
  browserTest(
    `a UPI payment is given up, tried again, and found paid after a relaunch (${language})`,
    async (run) => {
      const gateway = Object.assign(run.server.gateways.payment, { asksRider: true });
      const ride = { rider: await riderWith(run.server), choices: { paymentMethod: 'bharat_qr' } };
      const { page, press, check, booking, end } = await onTrip(run, language, ride, { permissions: ['camera'] });
      const amount = formatMoney((await end()).amountDue);
      await camera.show('upi://pay?pa=testcab@example&am=0');

      await press('payment.pay.bharat_qr', { amount });
      await check('payment.approve.upi', { amount });
      await press('payment.payOtherwise');
      await check('payment.failed.bharat_qr');
      await press('payment.scanQr');
      await check('payment.open.upi');

      await page.goto('about:blank');
      [...gateway.approvals.values()].at(-1).decide(true);
      await waitFor(async () => (await paymentsOf(ride.rider, booking)).includes('bharat_qr success'));
      await page.goto(run.server.url);
      await check('payment.paid.bharat_qr', { amount });
    },
    { browserArgs: camera.browserArgs },
  );

  browserTest(
    `a wallet is linked by its code, shows a fresh balance, and warns as it goes (${language})`,
    async (run) => {
      const gateway = Object.assign(run.server.gateways.payment, { asksRider: true });
      const rider = await riderWith(run.server);
      const { t, page, press, fromMenu, check } = await phone(run, language, { rider });
      const provider = 'Pocket Wallet';
      await fromMenu('menu.payments');
      await press('wallets.linkOne');
      await press('wallets.linkNamed', { provider });
      const field = page.getByLabel(t('wallets.code', { provider }));
      await field.fill('000000');
      await field.press('Enter');
      await page.getByRole('dialog').getByRole('alert').waitFor();
      await check('wallets.startAgain');
      await field.fill(gateway.codeFor(rider.phone));
      await press('wallets.linkNamed', { provider });
      await sees(page, t('payment.available.wallet', { amount: '₹1,000' }));

      const [wallet] = await rider.get('/wallets');
      await rideAt(run.server, 'completed', { rider, fare: 250_00, choices: byWallet(wallet) });
      await sees(page, t('payment.available.wallet', { amount: '₹750' }));

      await schedule(run.server, rider, byWallet(wallet));
      await page.reload();
      await fromMenu('menu.payments');
      await press('wallets.unlinkNamed', { provider });
      await check('wallets.unlinkRides', { count: 1 });
    },
  );

  browserTest(`a dearer rental says why and waits, then has its refund and invoice (${language})`, async (run) => {
    const { server } = run;
    const rider = await riderWith(server, ['Play Wallet'], { email: 'asha@exmaple.com' });
    server.gateways.mail.declines = (address) => address.includes('exmaple');
    const driver = await server.dispatch.addDriver({ merchantId: undefined });
    const ride = { rider, driver, trip: await rentalTrip(server), choices: byWallet(rider.wallets['Play Wallet']) };
    // Headless Chromium has no print dialog to look at.
    const before = (page) => page.addInitScript(() => (window.print = () => (top.printed = document.body.textContent)));
    const { t, page, press, fromMenu, check, booking, end } = await onTrip(run, language, ride, { before });
    const ended = await end({ distanceM: 52_000, durationS: 15_600, extras: [{ kind: 'toll', amount: 85_00 }] });
    const amount = formatMoney(ended.amountDue);

    await check('payment.heldBack');
    await sees(page, t('payment.agreedTo', { amount: formatMoney(booking.amountDue) }));
    await sees(page, `${t('payment.differs.beyond_package')} ${t('payment.differs.extras')}`);
    const { hours, includedKm, extraKm, extraHour } = booking.fares[0].tariff;
    const rates = { extraKm: formatMoney(extraKm), extraHour: formatMoney(extraHour) };
    await sees(page, t('payment.package', { kind: t('packageKind.half_day'), hours, km: includedKm, ...rates }));
    await page.getByText(t('payment.change'), { exact: true }).click();
    await radio(page, new RegExp(`^${t('paymentMethod.cash')}`)).waitFor();
    assert.equal(await page.getByText(t('paymentMethod.bharat_qr')).count(), 0);
    await press('common.close');

    await press('common.back');
    await fromMenu('menu.trips');
    await tripCards(page).click();
    await button(page, t('tripDetail.pay', { amount })).waitFor();
    assert.equal(await button(page, t('receipt.resend')).count(), 0);
    await press('tripDetail.pay', { amount });
    await press('payment.pay.wallet', { amount });
    await check('payment.paid.wallet', { amount, provider: 'Play Wallet' });
    await press('common.back');

    const [payment] = (await rider.get(`/bookings/${booking.id}`)).payments;
    await server.dispatch.post(`/dispatch/payments/${payment.id}/refund`, {
      amount: 85_00,
      reason: 'No toll was paid',
    });
    await page.getByText('No toll was paid').scrollIntoViewIfNeeded();
    await check('payment.refund.success');

    await press('receipt.resend');
    await check('receipt.refused', { email: 'asha@exmaple.com' });
    await press('receipt.correct');
    await page.getByLabel(t('receipt.email'), { exact: true }).fill('asha@example.com');
    await press('receipt.send');
    await sees(page, t('receipt.sent', { email: 'asha@example.com' }));
    await press('receipt.printBill');
    assert.match(await (await page.waitForFunction(() => window.printed)).jsonValue(), /Tolls₹85.*Refunded on/s);
  });
}

browserTest(
  'a company is named as the payer from Confirm on, and a rider whom it has dropped is asked',
  async (run) => {
    const gateway = Object.assign(run.server.gateways.payment, { companiesOf: () => [BUSINESS.gstin] });
    const { rider, offer, now } = await startAuction(run.server);
    await rider.put('/me/business', BUSINESS);
    await offer(BIDDERS.amaze);
    const { page, press, check } = await phone(run, 'en', { rider });
    await cardOf(page, BIDDERS.amaze).click();
    await page.getByRole('switch', { name: /Book for business/ }).click();
    await check('payment.companyPays', { company: BUSINESS.company });
    await confirmButton(page).click();
    await button(page, /^Call/).waitFor();
    await sees(page, 'Company account');
    gateway.companiesOf = () => [];
    const amount = formatMoney((await driveTo(run.server, await now(), 'completed')).amountDue);
    await check('payment.failed.company');

    gateway.companiesOf = () => [BUSINESS.gstin];
    await button(page, /^Payment mode/).click();
    await radio(page, /^Company account/).click();
    await press('payment.pay.company', { amount });
    await check('payment.paid.company', { amount });
    await sees(page, `Your receipt goes to ${BUSINESS.billingEmail}.`);
  },
  UNHURRIED,
);

browserTest('pay-later is set up on its provider’s page, and not before the rider has approved there', async (run) => {
  const gateway = Object.assign(run.server.gateways.payment, { asksRider: true });
  const rider = await riderWith(run.server);
  await apiClient(gateway.url).post('/', { action: 'unlink', phone: rider.phone, provider: 'pay_later' });
  const { page, press, fromMenu, check } = await phone(run, 'en', { rider });
  await fromMenu('menu.payments');
  await press('wallets.setUpPayLater');
  await press('wallets.approved');
  await sees(page, 'The provider has not had your approval yet.');
  await check('payment.open.provider');

  [...gateway.approvals.values()].at(-1).decide(true);
  await press('wallets.approved');
  await sees(page, '₹10,000 available of ₹10,000');
});
