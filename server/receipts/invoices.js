import { sql } from 'kysely';
import { findBusinessProfile } from '../accounts/businessProfiles.js';
import { defineQuery } from '../db/defineQuery.js';
import { defineTable, group, instant, plain } from '../db/defineTable.js';
import { isoTime } from '../stamps.js';
import { financialYearAt, serviceCodeOf, stateOfGstin, taxWithin } from './gst.js';

const party = group({ gstin: plain, name: plain, address: plain });

// An issued invoice never changes, and outlives its rider's account. So it names a company, but never a person or a place.
const invoices = defineTable(
  'invoices',
  {
    number: plain,
    bookingId: plain,
    refundId: plain,
    issuedAt: instant,
    supplier: party,
    buyer: party,
    serviceCode: plain,
    placeOfSupply: plain,
    gstPct: plain,
    total: plain,
    cgst: plain,
    sgst: plain,
    igst: plain,
  },
  ['number'],
);

/** A trip's invoice, then its credit notes. */
export const listInvoices = defineQuery(
  (db, p) =>
    db
      .selectFrom('invoices')
      .select(invoices.columns)
      .where('booking_id', '=', p.bookingId)
      .orderBy(sql`refund_id is not null`)
      .orderBy('number'),
  invoices.all,
);

// The row stays locked until the commit, and a rollback gives the serial back: so there are no twins and no gaps.
const takeSerial = defineQuery(
  (db, p) =>
    db
      .insertInto('invoice_series')
      .values({ series: p.series, last_serial: 1 })
      .onConflict((conflict) =>
        conflict.column('series').doUpdateSet({ last_serial: sql`invoice_series.last_serial + 1` }),
      )
      .returning('last_serial'),
  ([row]) => row.last_serial,
);

async function issue({ clock }, tx, prefix, fields) {
  const now = clock.now();
  const series = prefix + financialYearAt(now);
  const number = `${series}-${String(await takeSerial(tx, { series })).padStart(8, '0')}`;
  invoices.insert(tx, { ...fields, number, issuedAt: isoTime(now) });
}

/** The company that was booked for, with its name and address as they have been corrected since. */
async function buyerOf(tx, { userId, internal: { business } }) {
  if (!business) return null;
  const profile = await findBusinessProfile(tx, { userId });
  const { gstin, company, address } = profile?.gstin === business.gstin ? profile : business;
  return { gstin, name: company, address };
}

/** For a trip that has just been paid, if the operator has a GSTIN. One that is paid a second way keeps its first. */
export async function issueInvoice(services, tx, booking) {
  const { company, cities } = services.operator;
  if (!company.gstin || (await listInvoices(tx, { bookingId: booking.id })).length > 0) return;
  const buyer = await buyerOf(tx, booking);
  // A registered buyer is supplied in its own state; anyone else, where the trip began.
  const pickupState = cities.find(({ id }) => id === booking.cityId)?.gstStateCode ?? stateOfGstin(company.gstin);
  const terms = {
    bookingId: booking.id,
    supplier: company,
    buyer,
    serviceCode: serviceCodeOf(booking),
    placeOfSupply: buyer ? stateOfGstin(buyer.gstin) : pickupState,
    gstPct: company.gstPct,
  };
  await issue(services, tx, 'INV', { ...terms, total: booking.amountDue, ...taxWithin(booking.amountDue, terms) });
}

/** Its tax is reckoned on all the refunds so far, so that those of a whole fare cancel the invoice to the paisa. */
export async function issueCreditNote(services, tx, booking, refund) {
  const [invoice, ...notes] = await listInvoices(tx, { bookingId: booking.id });
  if (!invoice) return;
  const credited = notes.reduce((sum, { total }) => sum + total, 0);
  const [before, after] = [credited, credited + refund.amount].map((total) => taxWithin(total, invoice));
  const tax = Object.fromEntries(Object.keys(after).map((name) => [name, after[name] - before[name]]));
  await issue(services, tx, 'CRN', { ...invoice, refundId: refund.id, total: refund.amount, ...tax });
}
