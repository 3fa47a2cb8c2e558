import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checksum } from 'promptparse';
import { rideAt } from '../../test-support/rides.js';
import { has, refuses } from './support/checks.js';
import { chargesTo, pay, reload } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const MERCHANT = '26330010A0000005240115testcab@example5204412153033565';
const STATIC = `000201010211${MERCHANT}802IN5908TEST CAB6006MUMBAI610640000162120508TRIP000163044A00`;
const DYNAMIC = `000201010212${MERCHANT}406262.505802IN5908TEST CAB6006MUMBAI610640000162120508TRIP00016304F34B`;

const signed = (fields) => `${fields}6304${checksum(`${fields}6304`)}`;

const ACCEPTED = [
  [
    'a code with the discounted amount',
    signed(DYNAMIC.slice(0, -8).replace('262.50', '237.50')),
    { promoCode: 'HALF' },
  ],
  ['a static code', STATIC],
  ['a code with the amount due', DYNAMIC],
  ['a lower-case CRC', DYNAMIC.replace(/F34B$/, 'f34b')],
  ['a CRC with leading zeros', DYNAMIC.replace(/TRIP00016304F34B$/, 'TRIP05336304008F')],
  ['a code that the scanner ends with a line break', `${DYNAMIC}\r\n`],
  ['a plain UPI code', 'upi://pay?pa=testcab@example'],
  ['a UPI code with the amount due', 'upi://pay?pa=testcab@example&am=199.99', { fare: 19_999 }],
  ['a UPI code as other apps write it', 'UPI://pay?pn=Test%20Cab&pa=TestCab%40example&am=262.5&cu=INR'],
  ['a UPI code whose amount is left blank', 'upi://pay?pa=testcab@example&am=&cu=INR'],
  ['a UPI code whose amount is 0', 'upi://pay?pa=testcab@example&am=0&cu=INR'],
  ['a UPI code whose amount is 0.00', 'upi://pay?pa=testcab@example&am=0.00'],
  ['a code whose amount is zero', signed(DYNAMIC.slice(0, -8).replace('5406262.50', '54040.00'))],
  ['a UPI code with the discounted amount', 'upi://pay?pa=testcab@example&am=237.50', { promoCode: 'HALF' }],
];

const REFUSED = [
  ['a changed amount', DYNAMIC.replace('262.50', '162.50')],
  ['an amount changed to the one due, under the old CRC', DYNAMIC.replace('262.50', '262.00'), { fare: 26_200 }],
  ['a code cut short', DYNAMIC.slice(0, -11)],
  ['a code with no CRC', DYNAMIC.slice(0, -8)],
  ['an amount one paisa off', DYNAMIC, { fare: 26_251 }],
  ['the amount before the discount', DYNAMIC, { promoCode: 'HALF' }],
  ['another cab’s code', STATIC, { merchantId: 'othercab@example' }],
  ['any code, for a cab with no UPI address', STATIC, { merchantId: undefined }],
  ['a UPI code with no address, for a cab with none', 'upi://pay?pn=Test', { merchantId: undefined }],
  ['a UPI code of another address', 'upi://pay?pa=testcab@example.other'],
  ['a UPI code with a second address', 'upi://pay?pa=testcab@example&pa=other@example'],
  ['a UPI code of another amount', 'upi://pay?pa=testcab@example&am=19.99'],
  ['a UPI code whose amount is no number', 'upi://pay?pa=testcab@example&am=lots'],
  ['a UPI code in another currency', 'upi://pay?pa=testcab@example&am=262.50&cu=USD'],
  ['a length that points backwards, under a right CRC', signed('00020126-4')],
  ['a code in another currency', signed(DYNAMIC.slice(0, -8).replace('5303356', '5303840'))],
  ['a UPI mandate', 'upi://mandate?pa=testcab@example'],
  ['a web address', 'https://example.com/pay?pa=testcab@example'],
  ['plain text', 'hello'],
];

serverSuite('Bharat QR', (server) => {
  async function tripToPay({ fare = 26_250, promoCode, ...cab } = {}) {
    return rideAt(server, 'completed', { driver: await server.dispatch.addDriver(cab), fare, choices: { promoCode } });
  }

  for (const [name, qr, trip] of ACCEPTED) {
    test(`accepts ${name}`, async () => {
      const { rider, booking } = await tripToPay(trip);
      const paid = { method: 'bharat_qr', status: 'success', amount: booking.amountDue };
      has(await pay(rider, booking, 'bharat_qr', { qr }), paid);
      const [charge] = chargesTo(server, rider);
      has(charge, paid);
      assert.equal(charge.qr.trim(), qr.trim());
    });
  }

  for (const [name, qr, trip] of REFUSED) {
    test(`refuses ${name}`, async () => {
      const { rider, booking } = await tripToPay(trip);
      await refuses(pay(rider, booking, 'bharat_qr', { qr }), 'QR_INVALID');
      has(await reload(rider, booking), { payments: [], paymentStatus: 'unpaid' });
      assert.deepEqual(chargesTo(server, rider), []);
    });
  }

  test('a good code that the bank declines is a failed payment', async () => {
    const { rider, booking } = await tripToPay();
    server.gateways.payment.declines = () => true;
    has(await pay(rider, booking, 'bharat_qr', { qr: STATIC }), { status: 'failed' });
  });
});
