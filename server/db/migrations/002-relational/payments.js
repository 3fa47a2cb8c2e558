import { isOneOf, millisecondsOf } from './tools.js';

export const replaces = { payments: ['payments_of_booking', 'one_payment_per_trip'] };

const TABLES = [
  `create table payments (
    id text not null primary key,
    booking_id text not null references bookings (id),
    position integer not null,
    reference text,
    method text not null check (${isOneOf('method', ['cash', 'wallet', 'pay_later', 'bharat_qr'])}),
    payer text not null check (${isOneOf('payer', ['rider', 'company'])}),
    may_charge integer not null check (may_charge in (0, 1)),
    wallet_provider text,
    amount bigint not null check (amount >= 0),
    status text not null check (${isOneOf('status', ['pending', 'success', 'failed', 'refunded'])}),
    provider_ref text,
    open_url text,
    expires_at bigint,
    at bigint not null
  )`,
  `create table refunds (
    id text not null primary key,
    payment_id text not null references payments (id),
    position integer not null,
    amount bigint not null check (amount > 0),
    reason text not null,
    status text not null check (${isOneOf('status', ['pending', 'success', 'failed'])}),
    provider_ref text,
    at bigint not null,
    unique (payment_id, position)
  )`,
  // A restore may have brought this one along, from the database that it replaced.
  'create table if not exists invoice_series (series text not null primary key, last_serial integer not null)',
  `create table invoices (
    number text not null primary key check (length(number) <= 16),
    booking_id text not null references bookings (id),
    refund_id text unique references refunds (id),
    issued_at bigint not null,
    supplier_name text,
    supplier_address text,
    supplier_gstin text not null,
    buyer_name text,
    buyer_address text,
    buyer_gstin text,
    service_code text not null,
    place_of_supply text not null,
    gst_pct double precision not null,
    total bigint not null check (total > 0),
    cgst bigint not null,
    sgst bigint not null check (sgst = cgst),
    igst bigint not null check (igst = 0 or cgst = 0)
  )`,
  'create index invoices_of_booking on invoices (booking_id)',
  'create unique index one_invoice_per_trip on invoices (booking_id) where refund_id is null',
  `create table link_requests (
    id text not null primary key,
    user_id text not null references users (id),
    provider text not null,
    expires_at bigint not null
  )`,
  'create index link_requests_of_rider on link_requests (user_id)',
];

const AFTERWARDS = [
  'create index payments_of_booking on payments (booking_id)',
  "create unique index one_payment_per_trip on payments (booking_id) where status <> 'failed'",
  // The first release sent a business trip's GSTIN with every charge.
  `update payments set payer = 'company'
    where method <> 'cash' and booking_id in (select id from bookings where business_gstin is not null)`,
];

// Its ids were its references, and sort by time, so they need no position.
const rowsOf = (payment) => ({
  payments: [
    {
      id: payment.id,
      booking_id: payment.bookingId,
      position: 0,
      reference: payment.method === 'cash' ? null : payment.id,
      method: payment.method,
      payer: 'rider',
      may_charge: 1,
      wallet_provider: payment.walletProvider,
      amount: payment.amount,
      status: payment.status,
      provider_ref: payment.providerRef,
      at: millisecondsOf(payment.at),
    },
  ],
});

// The first release's jobs held a whole charge or mail. They keep their ids, and now only what no table has.
const JOB_DATA = {
  charge: ({ qr }) => ({ qr }),
  mail: ({ text }) => ({ bookingId: /^Trip: (.+)$/m.exec(text)[1] }),
};

async function carryJobsOver(db) {
  const jobs = await db.selectFrom('jobs').select(['id', 'kind', 'data']).where('due_at', 'is not', null).execute();
  for (const { id, kind, data } of jobs) {
    const kept = JSON.stringify(JOB_DATA[kind](JSON.parse(data)));
    await db.updateTable('jobs').set({ data: kept }).where('id', '=', id).execute();
  }
}

export async function up({ db, run, carryOver }) {
  for (const statement of TABLES) await run(statement);
  await carryOver('payments', rowsOf);
  for (const statement of AFTERWARDS) await run(statement);
  await carryJobsOver(db);
}
