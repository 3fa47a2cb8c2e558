import { MINUTE } from '../test-support/movableClock.js';
import { claim, report, rideAt, schedule, walkUpTrip } from '../test-support/rides.js';
import { newPhone } from '../test-support/samples.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button, field, heading } from './support/planning.js';
import { servePortraits } from './support/portrait.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { translator } from './support/translator.js';
import { openFromMenu } from './support/tripPages.js';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramaniam';
const COMPANY = {
  name: 'Test Cabs Private Limited',
  address: '12 Nariman Point, Mumbai 400021',
  helpline: '1800 000 0000',
  grievanceOfficer: 'Meera Nair, grievance@example.com',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
const NARROW = { viewport: { width: 320, height: 568 } };
const PHONES = {
  phone: {},
  'narrow Hindi': { ...NARROW, language: 'hi' },
  'large text': { viewport: { width: 320, height: 700 }, textScale: 2 },
};

for (const [phoneName, options] of Object.entries(PHONES)) {
  const t = await translator(options.language ?? 'en');

  async function openChecked(open, rider) {
    const page = await open({ rider, before: servePortraits, ...options });
    return {
      page,
      tap: (key, values) => button(page, t(key, values)).click(),
      fill: (key, text) => field(page, t(key)).fill(text),
      /** Checks the screen once it shows `ready`, a text or a locator. */
      async check(state, ready) {
        await (typeof ready === 'string' ? page.getByText(ready).filter({ visible: true }).first() : ready).waitFor();
        await expectAccessible(page);
        await saveScreenshot(page, `${phoneName} ${state}`);
      },
    };
  }

  browserTest(
    `sign-in and the account screens are accessible: ${phoneName}`,
    async ({ server, open }) => {
      const { page, tap, fill, check } = await openChecked(open);
      const fromMenu = (key) => openFromMenu(page, t(key), t('home.menu'));
      const phone = newPhone();

      await check('a sign-in', page.getByRole('link', { name: t('help.privacyUrl') }));
      await fill('signIn.phone', '12345');
      await tap('common.continue');
      await check('b wrong number', page.getByRole('alert'));
      await fill('signIn.phone', phone.slice(3));
      await tap('common.continue');
      await fill('code.label', '123');
      await check('c code', t('code.title'));
      const code = server.gateways.sms.codeFor(phone);
      await fill('code.label', code === '000000' ? '111111' : '000000');
      await check('d wrong code', page.getByRole('alert'));
      await fill('code.label', code);
      await check('e profile setup', t('profile.welcome'));
      await fill('profile.name', LONG_NAME);
      await tap('common.continue');

      await tap('home.menu');
      await check('f menu', t('menu.tagRide'));
      await tap('common.close');

      await fromMenu('profile.title');
      await fill('profile.email', 'rider@example.com');
      await tap('common.save');
      await check('g profile', t('profile.saved'));
      await tap('profile.signOut');
      await check('h sign out', t('profile.signOutText'));
      await tap('common.cancel');
      await tap('common.back');

      await fromMenu('business.title');
      await fill('business.gstin', '27AAACZ9999Z1ZD');
      await tap('common.save');
      await check('i business', t('form.companyMissing'));
      await tap('common.back');
      await tap('form.discard');

      await fromMenu('contacts.title');
      await tap('contacts.add', { slot: 1 });
      await fill('contacts.name', LONG_NAME.slice(0, 29));
      await fill('signIn.phone', '98765 00001');
      await check('j contact form', t('contacts.name'));
      await tap('common.save');
      await check('k contacts', '+91 98765 00001');
      await tap('common.back');

      await fromMenu('help.title');
      await check('k help', COMPANY.grievanceOfficer);
      await tap('common.back');

      await fromMenu('profile.title');
      await tap('deletion.title');
      await check('k delete account', t('deletion.erased'));
      await tap('deletion.action');
      await check('k delete for good', t('deletion.sureText'));
      await tap('deletion.confirm');
      await check('k deleted', t('signIn.ended.deleted'));
      await page.goto(`${server.url}/delete-account`);
      await check('k deletion page', COMPANY.helpline);
    },
    { server: { editOperator: (operator) => ({ ...operator, company: { ...operator.company, ...COMPANY } }) } },
  );

  browserTest(`Tracking and SOS are accessible: ${phoneName}`, async ({ server, open }) => {
    const rider = await server.signIn({ name: 'Asha Rao' });
    const name = phoneName === 'phone' ? 'Imran Shaikh' : LONG_NAME;
    const driver = await server.dispatch.addDriver({ name, carClass: 'suv', carModel: 'Toyota Innova Crysta' });
    const { booking } = await rideAt(server, 'driver_assigned', { rider, driver });
    await server.dispatch.locate(driver, { lat: 19.112, lng: 72.862 }, { heading: 140 });
    const { page, tap, check } = await openChecked(open, rider);

    await check('l on the way', page.getByTestId('cab'));
    await tap('tracking.cancel');
    await check('m cancel', t('tracking.cancelText'));
    await tap('tracking.keep');
    await tap('sos.button');
    await check('n sos without contacts', t('sos.noContacts'));
    await tap('sos.alertOperator');
    await check('n sos sent', t('sos.operator.stored'));
    const [alert] = await server.dispatch.get('/dispatch/sos', { open: 1 });
    await server.dispatch.post(`/dispatch/sos/${alert.id}/acknowledge`);
    await page.getByText(t('sos.operator.stored')).waitFor({ state: 'detached' });

    await rider.put('/me/contacts/1', { name: 'Ravi', phone: '9876500001' });
    await rider.put('/me/contacts/2', { name: LONG_NAME.slice(0, 29), phone: '9876500002' });
    await page.reload();
    await heading(page, t('tracking.onTheWay')).waitFor();
    await tap('sos.button');
    await check('o sos', t('sos.explanation'));
    await tap('common.close');

    await server.stop();
    await check('p reconnecting', t('tracking.reconnecting'));
    await server.start();
    await report(server, booking, 'cancelled');
    await check('q driver cancelled', t('tracking.driverCancelledText'));

    const later = await schedule(server, rider, { carClass: 'suv', fareMode: 'estimate' });
    await page.reload();
    await page.getByText(t('home.upcoming', { time: '' })).waitFor();
    await server.advance(31 * MINUTE);
    const claimed = await claim(server, later, driver);
    const banner = page.getByRole('alert').getByRole('button', { name: t('bookingStatus.driver_assigned') });
    await banner.waitFor();
    await saveScreenshot(page, `${phoneName} r banner`);
    await banner.click();
    await report(server, claimed, 'cancelled');
    await check('s offered again', heading(page, t('tracking.driverCancelled')));

    const street = await walkUpTrip(server);
    await rider.post('/tags', { plate: street.driver.plate });
    await page.reload();
    await check('t hidden places', t('tracking.hidden'));
    await server.dispatch.post(`/dispatch/bookings/${street.booking.id}/tag`, { confirmed: true });
    await server.dispatch.locate(street.driver, { lat: 19.08, lng: 72.853 }, { heading: 225 });
    await check('u on trip', page.getByTestId('cab'));
  });
}
