import assert from 'node:assert/strict';
import { formatMoney } from '../core/money.js';
import { driveTo, rideAt } from '../test-support/rides.js';
import { waitFor } from '../test-support/waitFor.js';
import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button } from './support/planning.js';
import { qrCamera } from './support/qrCamera.js';
import { saveScreenshot } from './support/saveScreenshot.js';
import { byWallet, openFromMenu, paymentsOf, radio, riderWith, sees } from './support/tripPages.js';

const CAB_CODE =
  '00020101021126330010A0000005240115testcab@example5204412153033565802IN5908TEST CAB6006MUMBAI610640000162120508TRIP000163044A00';
const camera = await qrCamera();

/** Opens the app during a trip, and has the driver end it. */
async function endTrip({ server, open }, rider, choices, pageOptions) {
  const { booking } = await rideAt(server, 'on_trip', { rider, choices });
  const page = await open({ rider, ...pageOptions });
  await button(page, /^Call/).waitFor();
  const ended = await driveTo(server, booking, 'completed');
  return { page, booking: ended, amount: formatMoney(ended.amountDue) };
}

async function chooseMode(page, name) {
  await button(page, /^Payment mode/).click();
  await radio(page, name).click();
}

browserTest(
  'acceptance check 10: a wallet that refuses is recorded as failed, and cash or QR is offered',
  async (run) => {
    const rider = await riderWith(run.server, ['Empty Wallet']);
    const { page, booking, amount } = await endTrip(run, rider, byWallet(rider.wallets['Empty Wallet']));

    await sees(page, 'The payment from Empty Wallet failed. Pay in cash, or scan the cab’s QR code.');
    await button(page, 'Scan QR code').waitFor();
    assert.deepEqual(await paymentsOf(rider, booking), ['wallet failed']);
    assert.equal((await rider.get(`/bookings/${booking.id}`)).paymentStatus, 'unpaid');

    await chooseMode(page, /^Empty Wallet/);
    await button(page, `Pay ${amount} by wallet`).click();
    await button(page, `Pay ${amount} in cash`).click();
    await sees(page, `${amount} paid in cash`);
    assert.deepEqual(await paymentsOf(rider, booking), ['wallet failed', 'wallet failed', 'cash success']);
  },
);

browserTest('a wallet pays the discounted fare by itself, and the rider then rates the trip', async (run) => {
  const rider = await riderWith(run.server, ['Play Wallet'], { email: 'asha@example.com' });
  const choices = { ...byWallet(rider.wallets['Play Wallet']), promoCode: 'HALF' };
  const { page, booking, amount } = await endTrip(run, rider, choices);

  await sees(page, `${amount} paid from Play Wallet`);
  assert.equal(amount, formatMoney(booking.finalFare - 2500));
  await sees(page, 'Discount (HALF)−₹25');
  await sees(page, 'Your receipt goes to asha@example.com.');
  await button(page, 'Rate trip').click();

  assert.equal(await button(page, 'Submit').isDisabled(), true);
  await radio(page, '2 stars').click();
  await page.getByRole('checkbox', { name: 'Late pickup' }).click();
  await radio(page, '5 stars').click();
  await page.getByRole('checkbox', { name: 'Clean car' }).click();
  const field = page.getByLabel('Comment (optional)');
  await field.fill('🙂'.repeat(501));
  await sees(page, 'Keep it to 500 characters. This has 501.');
  assert.equal(await button(page, 'Submit').isDisabled(), true);

  const comment = 'बहुत बढ़िया <b>\n'.padEnd(20, '!') + '🙂'.repeat(480);
  await field.fill(comment);
  await sees(page, '500 of 500 characters');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Submit').click();
  await button(page, 'Menu').waitFor();
  assert.deepEqual((await rider.get(`/bookings/${booking.id}`)).rating, { stars: 5, tags: ['clean'], comment });
});

browserTest('a pending payment cannot be paid again, and resolves by itself', async (run) => {
  const { payment: gateway } = run.server.gateways;
  const rider = await riderWith(run.server);
  const { page, booking, amount } = await endTrip(run, rider);
  gateway.fault = ({ action }) => action === 'charge' && 'drop';

  await chooseMode(page, /^Pay later/);
  await button(page, `Pay ${amount} later`).click();
  await sees(page, 'Please do not pay again');
  assert.equal(await button(page, /^Pay/).count(), 0);
  await expectAccessible(page);
  await saveScreenshot(page, 'payment pending');

  gateway.fault = undefined;
  await sees(page, `${amount} added to your pay-later bill`);
  assert.equal(gateway.charges.length, 1);
  await button(page, 'Rate trip').click();
  await button(page, 'Skip').click();
  await button(page, 'Menu').waitFor();
  assert.equal((await rider.get(`/bookings/${booking.id}`)).rating, null);
});

browserTest('a payment whose answer is lost is unknown, then shown as paid, and charged once', async (run) => {
  const rider = await riderWith(run.server, ['Play Wallet']);
  const beDeaf = (page) => page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  const { page, booking, amount } = await endTrip(run, rider, { paymentMethod: 'cash' }, { before: beDeaf });
  await chooseMode(page, /^Play Wallet/);
  await page.route(/\/(payments|bookings|socket\.io)/, (route) => route.fetch().then(() => route.abort()));

  await button(page, `Pay ${amount} by wallet`).click();
  await sees(page, /cannot tell yet/);
  assert.equal(await button(page, /^Payment mode/).isDisabled(), true);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await sees(page, `${amount} paid from Play Wallet`);
  assert.deepEqual(await paymentsOf(rider, booking), ['wallet success']);
});

browserTest(
  'the camera refuses another cab’s code, then pays by this cab’s Bharat QR',
  async (run) => {
    const rider = await riderWith(run.server);
    const { page, booking, amount } = await endTrip(run, rider, undefined, { permissions: ['camera'] });
    await chooseMode(page, /^Bharat QR/);

    await camera.show('upi://pay?pa=othercab@example');
    await button(page, `Scan to pay ${amount}`).click();
    await sees(page, 'That is not this cab’s payment code for this fare.');
    assert.deepEqual(await paymentsOf(rider, booking), []);

    await camera.show(CAB_CODE);
    await button(page, `Scan to pay ${amount}`).click();
    await sees(page, `${amount} paid by Bharat QR`);
    const charges = run.server.gateways.payment.charges.map((charge) => [charge.qr, charge.amount]);
    assert.deepEqual(charges, [[CAB_CODE, booking.amountDue]]);
  },
  { browserArgs: camera.browserArgs },
);

browserTest('a rider with no e-mail is asked for one, and gets the receipt there', async (run) => {
  const rider = await riderWith(run.server);
  const { page, amount } = await endTrip(run, rider);
  await button(page, `Pay ${amount} in cash`).click();

  await button(page, 'Add e-mail').click();
  await page.getByLabel('E-mail', { exact: true }).fill('asha@example');
  await button(page, 'Save and send receipt').click();
  await sees(page, 'Enter an e-mail address like name@example.com.');
  await page.getByLabel('E-mail', { exact: true }).fill(' asha@example.com ');
  await button(page, 'Save and send receipt').click();

  await sees(page, 'Receipt sent to asha@example.com.');
  assert.deepEqual(
    run.server.gateways.mail.mails.map(({ to }) => to),
    [['asha@example.com']],
  );
  assert.equal((await rider.get('/me')).email, 'asha@example.com');
});

browserTest('wallets are linked, made the default and unlinked', async ({ server, open }) => {
  const rider = await riderWith(server);
  const page = await open({ rider });
  await openFromMenu(page, 'Payments');
  await sees(page, '₹10,000 available of ₹10,000');

  server.gateways.payment.declines = ({ provider }) => provider === 'Empty Wallet';
  await button(page, 'Link a wallet').click();
  await button(page, 'Link Empty Wallet').click();
  await sees(page, 'That wallet could not be linked to your number.');
  await button(page, 'Link Play Wallet').click();
  await button(page, 'Link a wallet').click();
  await button(page, 'Link Pocket Wallet').click();
  await sees(page, 'Balance ₹50,000');
  await sees(page, 'Balance ₹1,000');

  await radio(page, /^Pocket Wallet/).click();
  const pocket = (await rider.get('/wallets')).find(({ provider }) => provider === 'Pocket Wallet');
  await page.getByRole('radio', { name: /^Pocket Wallet/, checked: true }).waitFor();
  assert.equal((await rider.get('/me')).defaultWalletId, pocket.id);

  await button(page, 'Unlink Pocket Wallet').click();
  await button(page, 'Unlink').click();
  await page.getByRole('radio', { name: /^Cash/, checked: true }).waitFor();
  await waitFor(async () => (await page.getByText('Pocket Wallet').count()) === 0, 'the wallet to leave the screen');
  assert.deepEqual(
    (await rider.get('/wallets')).map(({ provider }) => provider),
    ['Play Wallet'],
  );
});

browserTest(
  'with no gateway and no mail, only cash is offered and no receipt is promised',
  async (run) => {
    const rider = await riderWith(run.server);
    const { page, amount } = await endTrip(run, rider);
    const offersMore = () =>
      page
        .getByText(/wallet|pay later|QR|e-mail|receipt|demo/i)
        .filter({ visible: true })
        .allTextContents();

    await button(page, `Pay ${amount} in cash`).waitFor();
    assert.equal(await button(page, /^Payment mode/).count(), 0);
    assert.deepEqual(await offersMore(), []);
    await button(page, `Pay ${amount} in cash`).click();
    await sees(page, `${amount} paid in cash`);
    assert.deepEqual(await offersMore(), []);

    for (const [item, text] of [
      ['Payments', 'Cash only'],
      ['Tag ride', 'Already in a cab?'],
      ['Trips', 'Completed'],
    ]) {
      await button(page, 'Back').click();
      await openFromMenu(page, item);
      await sees(page, text);
      assert.deepEqual(await offersMore(), []);
    }
    await page.getByTestId('trip').click();
    await sees(page, 'Base fare');
    assert.deepEqual(await offersMore(), []);
  },
  { server: { env: { PAYMENT_URL: undefined, SMTP_URL: undefined, MAIL_FROM: undefined } } },
);
