import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_CLASSES, CLASS_NAMES } from '../../core/carClasses.js';
import { FARE_LINE_KINDS } from '../../core/fares.js';
import { formatMoney } from '../../core/money.js';
import { HOUR } from '../../test-support/movableClock.js';
import { rentalTrip, rideAt } from '../../test-support/rides.js';
import { BUSINESS, LOCAL_TRIP, PLACES } from '../../test-support/samples.js';
import { waitFor } from '../../test-support/waitFor.js';
import { LINE_NAMES } from '../receipts/receiptRows.js';
import { has, mentions, refuses } from './support/checks.js';
import { asTimePasses, pay, riderWithWallet } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

test('every car class and every kind of fare line has a name', () => {
  assert.deepEqual(Object.keys(CLASS_NAMES), CAR_CLASSES);
  assert.deepEqual(Object.keys(LINE_NAMES).sort(), FARE_LINE_KINDS.toSorted());
});

serverSuite('receipts', (server) => {
  let addresses = 0;
  const newEmail = () => `rider${++addresses}@example.com`;
  const mailsTo = (email) => server.gateways.mail.mails.filter(({ to }) => to.includes(email));
  const receiptAt = (email) => waitFor(() => mailsTo(email)[0], `a receipt at ${email}`);
  const resend = ({ rider, booking }) => rider.post(`/bookings/${booking.id}/receipt`);

  async function paidRide({ name, ...ride } = {}) {
    const email = newEmail();
    const rider = await server.signIn({ name, email });
    const { booking, driver } = await rideAt(server, 'completed', { rider, ...ride });
    await pay(rider, booking, 'cash');
    return { email, rider, booking, driver };
  }

  test('paying sends one receipt with the route, cab, fare lines, discount and method', async () => {
    const { email, booking, driver } = await paidRide({ fare: 26_250, choices: { promoCode: 'HALF' } });
    const receipt = await receiptAt(email);
    has(receipt, { from: 'receipts@example.com', to: [email] });
    const amounts = booking.fareLines.map(({ amount }) => formatMoney(amount));
    mentions(receipt.text, [booking.pickup.label, booking.drop.label, driver.name, ...amounts]);
    mentions(receipt.text, ['₹262.50', 'HALF', '₹25', '₹237.50']);
    assert.match(receipt.text, /cash/i);
    assert.doesNotMatch(receipt.text, /undefined|null|NaN|\[object/);
    await server.advance(HOUR);
    assert.equal(mailsTo(email).length, 1);
  });

  test('its times are the city’s', async () => {
    const { email, booking } = await paidRide();
    const inIndia = new Date(Date.parse(booking.endedAt) + 5.5 * HOUR);
    const minutes = String(inIndia.getUTCMinutes()).padStart(2, '0');
    const hours = inIndia.getUTCHours();
    assert.match((await receiptAt(email)).text, new RegExp(`\\b0?(${hours}|${hours % 12 || 12}):${minutes}`));
  });

  test('a rental’s receipt names its package and extra rates, and lists its stops and its overage', async () => {
    const trip = { ...(await rentalTrip(server)), stops: [PLACES.colaba, PLACES.andheri] };
    const { email, booking } = await paidRide({ trip, meter: { distanceM: 52_000, durationS: 15_600 } });
    const { text } = await receiptAt(email);
    const { extraKm, extraHour } = booking.fares[0].tariff;
    mentions(text, ['Half day, 4 h and 40 km', `${formatMoney(extraKm)} a km, ${formatMoney(extraHour)} an hour`]);
    assert.equal(booking.fareLines.length, 3);
    mentions(text, ['Colaba', 'Andheri West', ...booking.fareLines.map(({ amount }) => formatMoney(amount))]);
    assert.doesNotMatch(text, /undefined|null|NaN/);
  });

  test('tolls, parking and permits are lines that add up to the total, with no discount on them', async () => {
    const extras = Object.entries({ toll: 85_00, parking: 20_50, permit: 100_00 }).map(([kind, amount]) => ({
      kind,
      amount,
    }));
    const { email } = await paidRide({ fare: 250_00, choices: { promoCode: 'SAVE10' }, meter: { extras } });
    const lines = [
      'Tolls: ₹85',
      'Parking: ₹20.50',
      'Permits: ₹100',
      'Fare: ₹455.50',
      'Discount (SAVE10): −₹25',
      'Total: ₹430.50',
    ];
    mentions((await receiptAt(email)).text, [lines.join('\n')]);
  });

  test('a wallet trip’s receipt comes by itself, and names the wallet', async () => {
    const email = newEmail();
    const { rider, choices } = await riderWithWallet(server, { email });
    await rideAt(server, 'completed', { rider, choices });
    mentions((await receiptAt(email)).text, ['Play Wallet']);
  });

  test('a receipt can be sent again, to the address now on file', async () => {
    const ride = await paidRide();
    await receiptAt(ride.email);
    const email = newEmail();
    await ride.rider.put('/me', { email });
    assert.deepEqual(await resend(ride), { sentTo: email });
    assert.equal(mailsTo(email).length, 1);
    await resend(ride);
    assert.notEqual(mailsTo(email)[1].messageId, mailsTo(email)[0].messageId);
  });

  test('it needs an address and a finished trip, and never calls an unpaid trip paid', async () => {
    const ride = await rideAt(server, 'completed');
    await refuses(resend(ride), 'EMAIL_MISSING');
    const email = newEmail();
    await ride.rider.put('/me', { email });
    await refuses(resend(await rideAt(server, 'on_trip', { rider: ride.rider })), 'INVALID_STATE');
    await server.advance(HOUR);
    assert.deepEqual(mailsTo(email), []);
    await resend(ride);
    mentions(mailsTo(email)[0].text, ['Not paid yet']);
    assert.doesNotMatch(mailsTo(email)[0].subject, /receipt/);
  });

  test('a business trip’s receipt goes to the billing address, with the company and its GSTIN', async () => {
    const [email, billingEmail] = [newEmail(), newEmail()];
    const rider = await server.signIn({ email });
    await rider.put('/me/business', { ...BUSINESS, billingEmail });
    const ride = await rideAt(server, 'completed', { rider, choices: { isBusiness: true } });
    await pay(rider, ride.booking, 'pay_later');
    mentions((await receiptAt(billingEmail)).text, [BUSINESS.company, BUSINESS.gstin]);
    assert.deepEqual(await resend(ride), { sentTo: billingEmail });

    await pay(rider, (await rideAt(server, 'completed', { rider })).booking, 'cash');
    assert.ok(!(await receiptAt(email)).text.includes(BUSINESS.gstin));
    assert.deepEqual([mailsTo(email).length, mailsTo(billingEmail).length], [1, 2]);
  });

  test('a business receipt follows a corrected profile, and goes to the rider once that is removed', async () => {
    const [email, billingEmail] = [newEmail(), newEmail()];
    const rider = await server.signIn({ email });
    await rider.put('/me/business', BUSINESS);
    const ride = await rideAt(server, 'completed', { rider, choices: { isBusiness: true } });
    await pay(rider, ride.booking, 'cash');
    await rider.put('/me/business', { ...BUSINESS, gstin: '29AAACZ9999Z1ZC', billingEmail });
    assert.deepEqual(await resend(ride), { sentTo: billingEmail });
    await rider.delete('/me/business');
    assert.deepEqual(await resend(ride), { sentTo: email });
  });

  test('what riders typed stays text, in the body and in the headers', async () => {
    const typed = 'आशा 🚕 <b>bold</b>';
    const withBreak = `${typed}\r\nBcc: other@example.com\r\n.\r\n`;
    const trip = { ...LOCAL_TRIP, drop: { ...LOCAL_TRIP.drop, label: withBreak } };
    const { email } = await paidRide({ name: withBreak, trip });
    const { to, text, html, headers } = await receiptAt(email);
    assert.deepEqual(to, [email]);
    mentions(text, [typed]);
    assert.match(text, /cash/i);
    assert.doesNotMatch(html ?? '', /<b>bold/);
    assert.ok(headers.every(({ key }) => key !== 'bcc'));
  });

  test('a line break in a rider’s text cannot add a line to the bill', async () => {
    const forged = ['\n', '\r', '\u2028'].map((lineBreak) => `Asha${lineBreak}Total: ₹9,999`).join('');
    const trip = { ...LOCAL_TRIP, drop: { ...LOCAL_TRIP.drop, label: forged } };
    const { text } = await receiptAt((await paidRide({ name: forged, trip })).email);
    assert.equal(text.match(/^Total/gm).length, 1);
  });

  test('a receipt that the mail server could not take is sent later, once, even after a restart', async () => {
    let tries = 0;
    server.gateways.mail.fault = () => ++tries && 'down';
    const { email } = await paidRide();
    await asTimePasses(server, () => tries >= 2);
    assert.doesNotMatch(JSON.stringify(await server.deployment.query('select data from jobs')), /@|Bandra/);
    await server.restart();
    server.gateways.mail.fault = null;
    await asTimePasses(server, () => mailsTo(email).length > 0);
    await server.advance(HOUR);
    assert.equal(mailsTo(email).length, 1);
  });

  test('a resend is not reported as sent while the mail server is down, and is sent when it is back', async () => {
    const ride = await paidRide();
    await receiptAt(ride.email);
    server.gateways.mail.fault = 'down';
    await refuses(resend(ride), 'MAIL_UNAVAILABLE');
    server.gateways.mail.fault = null;
    await asTimePasses(server, () => mailsTo(ride.email).length === 2);
  });

  test('an address that the mail server refuses for good is named, and not tried again', async () => {
    const email = newEmail();
    let tries = 0;
    server.gateways.mail.declines = (address) => address === email && ++tries;
    const ride = await rideAt(server, 'completed', { rider: await server.signIn({ email }) });
    await assert.rejects(
      resend(ride),
      ({ body }) => !has(body, { code: 'INVALID_EMAIL', field: 'email', sentTo: email }),
    );
    await server.advance(HOUR);
    assert.equal(tries, 1);
  });

  test('resending cannot flood an address', async () => {
    const ride = await paidRide();
    await refuses(async () => {
      for (let count = 0; count < 30; count++) await resend(ride);
    }, 'RATE_LIMITED');
  });
});
