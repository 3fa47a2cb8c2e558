import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLAY_WALLETS } from '../../demo/gateways/index.js';
import { driveTo, rideAt, schedule } from '../../test-support/rides.js';
import { BUSINESS } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { has, refuses } from './support/checks.js';
import { chargesTo, pay, refund, riderWithWallet, whenPayment } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

serverSuite('who pays for a business trip', (server) => {
  const listed = new Set();
  const gateway = () => server.gateways.payment;

  async function employee({ isListed }) {
    gateway().companiesOf = (phone) => (listed.has(phone) ? [BUSINESS.gstin] : []);
    const owner = await riderWithWallet(server);
    const billingEmail = `${owner.rider.user.id}@example.com`;
    await owner.rider.put('/me/business', { ...BUSINESS, billingEmail });
    if (isListed) listed.add(owner.rider.phone);
    const receipt = () => waitFor(() => server.gateways.mail.mails.find(({ to }) => to.includes(billingEmail))?.text);
    return { ...owner, receipt, choices: { ...owner.choices, isBusiness: true } };
  }

  for (const paymentMethod of ['cash', 'wallet']) {
    test(`a company that lists the rider does, though they usually pay by ${paymentMethod}`, async () => {
      const { rider, choices, receipt } = await employee({ isListed: true });
      has(await rider.get('/payment-account'), { companies: [BUSINESS.gstin] });
      const { booking } = await rideAt(server, 'on_trip', { rider, choices: { ...choices, paymentMethod } });
      has(booking, { payer: 'company', paymentMethod: 'pay_later', walletId: null });
      await driveTo(server, booking, 'completed');

      const { payments } = await whenPayment(rider, booking, 'paid');
      has(payments[0], { payer: 'company', walletProvider: null });
      has(chargesTo(server, rider)[0], { gstin: BUSINESS.gstin, amount: booking.amountDue });
      assert.equal(gateway().balanceOf(rider.phone, 'Play Wallet'), PLAY_WALLETS['Play Wallet']);
      assert.match(await receipt(), new RegExp(`Payment: Company account \\(${BUSINESS.company}\\)`));
    });
  }

  test('a typed GSTIN charges no company: the rider pays, and the receipt says so', async () => {
    const { rider, choices, receipt } = await employee({ isListed: false });
    const { booking } = await rideAt(server, 'completed', { rider, choices });
    has((await whenPayment(rider, booking, 'paid')).payments[0], { payer: 'rider', walletProvider: 'Play Wallet' });
    has(chargesTo(server, rider)[0], { gstin: undefined });
    assert.equal(gateway().balanceOf(rider.phone, 'Play Wallet'), PLAY_WALLETS['Play Wallet'] - booking.amountDue);
    assert.match(await receipt(), /Payment: Wallet \(Play Wallet\), paid by the rider/);
  });

  test('a booking has the payer that the rider was shown, or is refused', async () => {
    const [insider, outsider] = [await employee({ isListed: true }), await employee({ isListed: false })];
    has(await schedule(server, insider.rider, insider.choices), { payer: 'company' });
    has(await schedule(server, insider.rider, { ...insider.choices, payer: 'rider' }), { payer: 'rider' });
    await refuses(schedule(server, outsider.rider, { ...outsider.choices, payer: 'company' }), 'COMPANY_NOT_LISTED');
  });

  test('a rider who is no longer listed at the end charges nobody, until they choose to pay', async () => {
    const { rider, choices } = await employee({ isListed: true });
    const { booking } = await rideAt(server, 'on_trip', { rider, choices });
    listed.delete(rider.phone);
    await driveTo(server, booking, 'completed');
    has((await whenPayment(rider, booking, 'unpaid')).payments[0], { status: 'failed', payer: 'company' });
    has(await pay(rider, booking, 'pay_later', { payer: 'company' }), { status: 'failed' });
    assert.deepEqual(chargesTo(server, rider), []);

    has(await pay(rider, booking, 'wallet'), { status: 'success', payer: 'rider' });
    has(await whenPayment(rider, booking, 'paid'), { payer: 'rider', paymentMethod: 'wallet' });
  });

  test('while the gateway cannot say, no company is charged; once it can, a tap charges it', async () => {
    const { rider, choices } = await employee({ isListed: true });
    gateway().fault = ({ action }) => action === 'account' && 'down';
    const { booking } = await rideAt(server, 'completed', { rider, choices: { ...choices, payer: 'company' } });
    await whenPayment(rider, booking, 'unpaid');
    assert.deepEqual(chargesTo(server, rider), []);
    gateway().fault = null;
    has(await pay(rider, booking, 'pay_later', { payer: 'company' }), { status: 'success', payer: 'company' });
  });

  test('tagging the ride moves it from the company to the wallet that the answer names', async () => {
    const { rider, choices, wallet } = await employee({ isListed: true });
    const { booking, driver } = await rideAt(server, 'on_trip', { rider, choices });
    has(await rider.post('/tags', { plate: driver.plate }), { payer: 'rider', walletId: wallet.id });
    await driveTo(server, booking, 'completed');
    await whenPayment(rider, booking, 'paid');
    has(chargesTo(server, rider)[0], { method: 'wallet', gstin: undefined });
  });

  test('one company’s trip is not mailed unasked to the rider’s next company', async () => {
    const { rider, choices } = await employee({ isListed: true });
    const { booking } = await rideAt(server, 'completed', { rider, choices });
    const [payment] = (await whenPayment(rider, booking, 'paid')).payments;
    await rider.put('/me', { email: 'own@example.com' });
    await rider.put('/me/business', { company: 'Next', gstin: '29AAACZ9999Z1Z8', billingEmail: 'next@example.com' });
    await refund(server, payment);
    const mail = await waitFor(() => server.gateways.mail.mails.find(({ text }) => text.includes('Refunded')));
    assert.deepEqual(mail.to, ['own@example.com']);
  });

  test('a private trip is never a company’s', async () => {
    const { rider } = await employee({ isListed: true });
    const { booking } = await rideAt(server, 'completed', { rider, choices: { payer: 'company' } });
    has(booking, { payer: 'rider' });
    await refuses(pay(rider, booking, 'pay_later', { payer: 'company' }), 'COMPANY_NOT_LISTED');
  });
});
