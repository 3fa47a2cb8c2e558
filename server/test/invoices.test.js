import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rideAt } from '../../test-support/rides.js';
import { BUSINESS, LOCAL_TRIP, withSamplePromos } from '../../test-support/samples.js';
import { startTestServer } from '../../test-support/testServer.js';
import { waitFor } from '../../test-support/waitFor.js';
import { financialYearAt, taxWithin } from '../receipts/gst.js';
import { mentions, refuses, times } from './support/checks.js';
import { pay, refund } from './support/riders.js';
import { serverSuite } from './support/serverSuite.js';

const COMPANY = { name: 'Test Cabs Ltd', address: '1 Test Road, Mumbai', gstin: '27AAACT0000T1Z5', gstPct: 5 };
const editOperator = (operator) => ({ ...withSamplePromos(operator), company: { ...operator.company, ...COMPANY } });

test('a financial year turns at midnight on 1 April, in India', () => {
  const turn = Date.parse('2027-04-01T00:00:00+05:30');
  assert.deepEqual([turn - 1, turn].map(financialYearAt), ['2627', '2728']);
});

test('the tax within any price is its rate of the rest, to a paisa', () => {
  const anyTerms = fc.record({ gstPct: fc.constantFrom(0, 5, 12, 18), placeOfSupply: fc.constantFrom('27', '29') });
  const isRight = (total, terms) => {
    const { cgst, sgst, igst } = taxWithin(total, { ...terms, supplier: COMPANY });
    const tax = cgst + sgst + igst;
    return Math.abs(((total - tax) * terms.gstPct) / 100 - tax) < 1.2;
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 1e9 }), anyTerms, isRight));
});

serverSuite(
  'tax invoices',
  (server, database) => {
    const textOf = (html) => html.replace(/<\/th><td>/g, ': ').replace(/<[^>]+>/g, '\n');
    const invoiceOf = async ({ rider, booking }) => textOf(await rider.get(`/bookings/${booking.id}/invoice`));
    const mailTo = (email, count) =>
      waitFor(() => server.gateways.mail.mails.find(({ to, files }) => to.includes(email) && files.length === count));

    async function paidRide({ business, profile, ...ride } = {}) {
      const rider = await server.signIn(profile);
      if (business) await rider.put('/me/business', business);
      const choices = { isBusiness: Boolean(business) };
      const { booking } = await rideAt(server, 'completed', { rider, choices, fare: 262_50, ...ride });
      return { rider, booking, payment: await pay(rider, booking, 'cash') };
    }

    test('a paid trip has one, with the tax inside its fare, and it comes with the receipt', async () => {
      const ride = await paidRide({ profile: { name: 'Asha', email: 'invoice@example.com' } });
      const text = await invoiceOf(ride);
      mentions(text, ['Tax invoice', COMPANY.name, COMPANY.address, COMPANY.gstin, 'Name: Asha', 'SAC 996412']);
      mentions(text, ['Maharashtra (27)', 'Taxable value: ₹250', 'CGST at 2.5%: ₹6.25', 'SGST at 2.5%: ₹6.25']);
      const [, number] = /Number: (INV\d{4}-\d{8})\n/.exec(text);
      const { files } = await mailTo('invoice@example.com', 1);
      assert.deepEqual([files[0].filename, textOf(files[0].text).trim()], [`${number}.html`, text.trim()]);
    });

    test('a company in another state is billed by name, with IGST', async () => {
      const business = { ...BUSINESS, gstin: '29AAACZ9999Z1ZC', address: '2 MG Road, Bengaluru' };
      const text = await invoiceOf(await paidRide({ business }));
      mentions(text, [business.company, business.address, business.gstin, 'Karnataka (29)', 'IGST at 5%: ₹12.50']);
      assert.doesNotMatch(text, /CGST/);
    });

    test('it is its rider’s alone, once paid, and what they typed stays text', async () => {
      const unpaid = await rideAt(server, 'completed');
      await refuses(invoiceOf(unpaid), 'INVALID_STATE');
      const typed = '<img src=x>';
      const trip = { ...LOCAL_TRIP, drop: { ...LOCAL_TRIP.drop, label: typed } };
      const { rider, booking } = await paidRide({ trip, profile: { name: typed } });
      assert.doesNotMatch(await rider.get(`/bookings/${booking.id}/invoice`), /<img/);
      await refuses(invoiceOf({ rider: unpaid.rider, booking }), 'NOT_FOUND');
    });

    test('each refund has a credit note, and together they cancel the invoice to the paisa', async () => {
      const ride = await paidRide({ profile: { email: 'credit@example.com' } });
      for (const amount of [33_33, 33_33, undefined]) await refund(server, ride.payment, { amount });
      assert.equal((await invoiceOf(ride)).match(/Against invoice: INV/g).length, 3);
      await mailTo('credit@example.com', 4);
      const sums = await server.deployment.query(`select sum(total) as total, sum(cgst) as cgst from invoices
        where booking_id = '${ride.booking.id}' group by refund_id is null`);
      assert.deepEqual(sums[0], sums[1]);
    });

    test('a trip whose cash never came keeps its one invoice', async () => {
      const ride = await paidRide();
      const numberOf = async () => /Number: .+/.exec(await invoiceOf(ride))[0];
      const first = await numberOf();
      await server.dispatch.post(`/dispatch/payments/${ride.payment.id}`, { status: 'failed' });
      await pay(ride.rider, ride.booking, 'pay_later');
      assert.equal(await numberOf(), first);
    });

    test('numbers have no gaps or twins, when payments come at once and twice, on every server', async (t) => {
      const { deployment, clock } = server;
      const other = database.createDatabase ? await startTestServer({ deployment, clock, editOperator }) : server;
      if (other !== server) t.after(other.close);
      const rides = await Promise.all(times(12, () => rideAt(server, 'completed')));
      await Promise.allSettled(
        rides.flatMap(({ rider, booking }) => [server, other].map((one) => pay(one.riderFor(rider), booking, 'cash'))),
      );
      const rows = await deployment.query('select number from invoices where refund_id is null order by number');
      assert.ok(rows.length >= rides.length);
      assert.deepEqual(
        rows.map(({ number }) => Number(number.slice(-8))),
        times(rows.length, (index) => index + 1),
      );
    });

    test('with no GSTIN set the page is a plain receipt, and an earlier invoice is as it was', async (t) => {
      const earlier = await paidRide();
      const issued = await invoiceOf(earlier);
      await server.restart({ editOperator: withSamplePromos });
      t.after(() => server.restart());
      const text = await invoiceOf(await paidRide());
      mentions(text, ['Receipt', 'Total: ₹262.50']);
      assert.doesNotMatch(text, /tax|GST/i);
      assert.equal(await invoiceOf(earlier), issued);
    });
  },
  { editOperator },
);
