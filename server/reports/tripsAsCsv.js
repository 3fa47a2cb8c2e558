import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { isExtra, totalOf } from '../../core/fares.js';
import { defineQuery } from '../db/defineQuery.js';
import { clockInIndia } from '../indiaTime.js';

const PAGE = 1000;
// Some spreadsheets also split at a semicolon or a tab, after which a formula could begin.
const FORMAT = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ };

const listCompleted = defineQuery((db, p) =>
  db
    .selectFrom('bookings as trip')
    .leftJoin('users', 'users.id', 'trip.user_id')
    .leftJoin('ratings', 'ratings.booking_id', 'trip.id')
    .leftJoin('payments', (join) =>
      join.onRef('payments.booking_id', '=', 'trip.id').on(sql`payments.status <> 'failed'`),
    )
    .leftJoin('invoices', (join) =>
      join.onRef('invoices.booking_id', '=', 'trip.id').on(sql`invoices.refund_id is null`),
    )
    .select(['trip.id', 'started_at', 'ended_at', 'city_id', 'trip_type', 'car_class', 'source', 'driver_id', 'driver'])
    .select([
      'pickup_label',
      'drop_label',
      'meter_distance_m',
      'meter_duration_s',
      'fare_lines',
      'final_fare',
      'discount',
    ])
    .select(['promo_code', 'amount_due', 'payment_status', 'business_company', 'business_gstin'])
    .select(['users.name', 'users.phone', 'stars', 'comment', 'method', 'payments.payer', 'reference', 'number'])
    .select(sql`(select sum(amount) from refunds where payment_id = payments.id and status = 'success')`.as('refunded'))
    .where(sql`trip.status = 'completed'`)
    .where(sql`(ended_at, trip.id) > (${p.afterAt}, ${p.afterId})`)
    .where('ended_at', '<', p.to)
    .orderBy('ended_at')
    .orderBy('trip.id')
    .limit(sql.lit(PAGE)),
);

const time = (milliseconds) => milliseconds && clockInIndia(milliseconds).toISOString().slice(0, 19).replace('T', ' ');
const rupees = (paise) => (Number(paise) / 100).toFixed(2);
const scaled = (value, unit) => (value === null ? null : (value / unit).toFixed(1));

// A spreadsheet would run the first kind as a formula, and turn the second into a number, a date or a time.
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/%₹$()e+-]+$|^(true|false)$/i;
const text = (value) => (value && NOT_READ_AS_TEXT.test(value) ? `'${value}` : value);

const COLUMNS = {
  trip_id: ({ id }) => id,
  started: (row) => time(row.started_at),
  ended: (row) => time(row.ended_at),
  city: (row) => text(row.city_id),
  trip_type: (row) => row.trip_type,
  car_class: (row) => row.car_class,
  source: (row) => row.source,
  rider: ({ name }) => text(name),
  // With "+91" it would be a sum, and without the space a number.
  rider_phone: ({ phone }) => phone && `${phone.slice(-10, -5)} ${phone.slice(-5)}`,
  driver_id: (row) => text(row.driver_id),
  driver: ({ driver }) => text(driver.name),
  plate: ({ driver }) => driver.plate,
  pickup: (row) => text(row.pickup_label),
  drop: (row) => text(row.drop_label),
  km: (row) => scaled(row.meter_distance_m, 1000),
  minutes: (row) => scaled(row.meter_duration_s, 60),
  fare_inr: (row) => rupees(row.final_fare - row.extras),
  discount_inr: (row) => rupees(row.discount),
  extras_inr: (row) => rupees(row.extras),
  total_inr: (row) => rupees(row.amount_due),
  refunded_inr: (row) => rupees(row.refunded),
  promo: (row) => text(row.promo_code),
  payment_status: (row) => row.payment_status,
  method: (row) => row.method,
  payer: (row) => row.payer,
  reference: (row) => row.reference,
  invoice: (row) => row.number,
  company: (row) => text(row.business_company),
  gstin: (row) => row.business_gstin,
  stars: (row) => row.stars,
  comment: (row) => text(row.comment),
};

function cellsOf(row) {
  row.driver = JSON.parse(row.driver);
  row.extras = totalOf(JSON.parse(row.fare_lines).filter(isExtra));
  return Object.values(COLUMNS).map((cellOf) => cellOf(row));
}

/** The trips completed from `from` until `to`, as pieces of CSV. It reads a page at a time, and so holds up nobody. */
export async function* tripsAsCsv(db, { from, to }) {
  // Without the mark, Excel reads Hindi as Latin-1.
  yield stringify([Object.keys(COLUMNS)], { ...FORMAT, bom: true });
  let page = [];
  do {
    const last = page.at(-1);
    page = await listCompleted(db, { afterAt: last?.ended_at ?? from, afterId: last?.id ?? '', to });
    yield stringify(page.map(cellsOf), FORMAT);
  } while (page.length === PAGE);
}
