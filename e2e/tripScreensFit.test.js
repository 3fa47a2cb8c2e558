import { formatMoney } from '../core/money.js';
import { rideAt, schedule, walkUpTrip } from '../test-support/rides.js';
import { OUTSTATION_TRIP } from '../test-support/samples.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { translator } from './support/translator.js';
import { byWallet, openFromMenu, radio, riderWith, sees, tripCards } from './support/tripPages.js';

const SMALL = { width: 320, height: 568 };
const PHONES = {
  'a usual phone': {},
  'a small phone in Hindi': { viewport: SMALL, language: 'hi' },
  'a small phone at 200% text': { viewport: SMALL, textScale: 2 },
};

for (const [phone, pageOptions] of Object.entries(PHONES)) {
  browserTest(
    `trips, payment, rating, wallets, offers and tagging are accessible on ${phone}`,
    async ({ server, open }) => {
      const t = await translator(pageOptions.language ?? 'en');
      const rider = await riderWith(server, ['Empty Wallet']);
      const choices = { ...byWallet(rider.wallets['Empty Wallet']), promoCode: 'SAVE10' };
      const { booking } = await rideAt(server, 'completed', { rider, choices, trip: OUTSTATION_TRIP, carClass: 'suv' });
      await schedule(server, rider, { fareMode: 'estimate' });
      const amount = formatMoney(booking.amountDue);
      const page = await open({ rider, ...pageOptions });

      let step = 0;
      const press = (key, values) => button(page, t(key, values)).click();
      const fromMenu = (key) => openFromMenu(page, t(key), t('home.menu'));
      async function check(key, values) {
        await sees(page, t(key, values));
        await expectAccessible(page);
        await saveScreenshot(page, `${phone} ${String(++step).padStart(2, '0')} ${key}`);
      }
      async function closeSheet() {
        await press('common.close');
        await page.getByRole('dialog').waitFor({ state: 'detached' });
      }

      await fromMenu('menu.trips');
      await check('bookingStatus.confirmed');
      await tripCards(page).click();
      await check('trips.fare.estimate');
      await press('tripDetail.cancel');
      await check('tripDetail.cancelTitle');
      await closeSheet();
      await press('common.back');

      await radio(page, t('trips.past')).click();
      await check('trips.unpaid');
      await tripCards(page).click();
      await check('payment.total.unpaid');
      await press('tripDetail.pay', { amount });
      await check('payment.tryCashOrQr');
      await press('payment.changeMode', { title: t('paymentMethod.cash'), subtitle: t('payment.about.cash') });
      await check('payment.about.bharat_qr');
      await closeSheet();
      await press('payment.pay.cash', { amount });
      await check('payment.paid.cash', { amount });
      await press('receipt.addEmail');
      await check('receipt.emailHint');
      await closeSheet();

      await press('rateTrip.title');
      await check('rateTrip.tapAStar');
      await radio(page, t('rateTrip.star', { count: 3 })).click();
      await page.getByRole('checkbox').first().click();
      await check('rateTrip.ask.complaint');
      await press('rateTrip.submit');
      await check('tripDetail.rating');
      await press('common.back');
      await press('common.back');

      await fromMenu('menu.payments');
      await check('wallets.payLaterActive');
      await press('wallets.linkOne');
      await check('wallets.linkHow');
      await closeSheet();
      await press('common.back');

      await fromMenu('menu.offers');
      await check('promos.validTo');
      await press('common.back');

      await fromMenu('menu.tagRide');
      await check('tagRide.heading');
      await page.getByLabel(t('tagRide.plate')).fill((await walkUpTrip(server)).driver.plate);
      await press('tagRide.submit');
      await check('tagRide.tagged');
    },
  );
}
