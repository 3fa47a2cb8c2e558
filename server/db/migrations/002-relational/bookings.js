import { isOneOf, millisecondsOf } from './tools.js';

export const replaces = {
  bookings: [
    'bookings_of_rider',
    'unsettled_of_rider',
    'unsettled_by_phase',
    'one_trip_per_driver',
    'one_live_ride_per_rider',
  ],
};

// Spelt out with "or": SQLite builds a temporary table for an "in" of three values or more, at every write.
const choice = (column, values) =>
  `${column} text check (${values.map((value) => isOneOf(column, [value])).join(' or ')})`;
const flag = (column) => `${column} integer not null check (${column} in (0, 1))`;
const amount = (column) => `${column} bigint check (${column} >= 0)`;
const place = (name) => `
  ${name}_lat double precision, ${name}_lng double precision,
  ${name}_label text, ${name}_address text, ${name}_kind text, ${name}_note text`;

const STATUSES = 'searching confirmed driver_assigned arriving on_trip completed cancelled no_driver'.split(' ');

const BOOKINGS = `create table bookings (
  id text not null primary key,
  version integer not null,
  user_id text references users (id),
  city_id text not null,
  timezone text not null,
  ${choice('trip_type', ['local', 'rental', 'outstation'])} not null,
  ${choice('mode', ['now', 'later'])} not null,
  ${choice('status', STATUSES)} not null,
  ${choice('phase', ['waiting', 'requested', 'driving', 'unpaid'])},
  due_at bigint,
  ${choice('source', ['app', 'tagged_airport', 'tagged_street', 'counter'])} not null,
  ${choice('car_class', ['hatchback', 'sedan', 'suv'])},
  car_classes text not null,

  ${place('pickup')},
  ${place('drop')},
  stops text not null,
  pickup_advice text,
  route_line text,
  distance_m bigint,
  duration_s bigint,
  package_id text,
  ${choice('outstation_kind', ['one_way', 'return'])},
  return_at bigint,
  scheduled_at bigint,
  passenger_phone text,
  passenger_name text,

  ${choice('tagged_by', ['plate', 'qr'])},
  ${flag('tag_confirmed')},
  ${flag('places_hidden')},
  refused_taggers text not null,

  search_expires_at bigint,
  ${flag('offered')},
  invited text not null,
  drivers_asked integer not null,
  ${amount('auto_accept_max_fare')},
  auto_accept_max_eta_min integer,
  auto_accept_choices text,
  auto_accept_refusal text,
  reserved_driver_id text references drivers (id),
  reserved_driver text,
  ${flag('held')} default 0,
  texts_sent text not null default '[]',
  offer_id text,
  driver_id text references drivers (id),
  driver text,
  merchant_id text,
  eta_min integer,
  start_pin text,

  ${choice('fare_mode', ['exact', 'estimate'])} not null,
  fares text not null,
  ${amount('quoted_fare')},
  ${amount('estimate_low')},
  ${amount('estimate_high')},
  ${choice('payment_method', ['cash', 'wallet', 'pay_later', 'bharat_qr'])} not null,
  wallet_id text,
  promo_code text,
  promo_discount_pct integer,
  ${amount('promo_max_discount')},
  business_gstin text,
  business_company text,
  business_address text,
  ${choice('payer', ['rider', 'company'])} not null default 'rider',

  meter_distance_m bigint,
  meter_duration_s bigint,
  ${amount('final_fare')},
  fare_lines text,
  ${amount('discount')} not null,
  ${amount('amount_due')},
  ${amount('still_due')} not null,
  ${choice('payment_status', ['unpaid', 'pending', 'paid'])},
  ${choice('cancelled_by', ['rider', 'driver', 'operator'])},
  close_reason text,

  created_at bigint not null,
  assigned_at bigint,
  promised_at bigint,
  arrived_at bigint,
  started_at bigint,
  left_at bigint,
  ended_at bigint,

  constraint driving_needs_a_driver check (phase <> 'driving' or driver_id is not null),
  constraint later_needs_a_time check (mode = 'now' or scheduled_at is not null)
)`;

const RATINGS = `create table ratings (
  booking_id text not null primary key references bookings (id),
  stars integer not null check (stars between 1 and 5),
  tags text not null,
  comment text not null
)`;

const INDEXES = [
  `create index bookings_of_rider on bookings (user_id, (coalesce(started_at, scheduled_at, created_at)), id)`,
  `create index unsettled_of_rider on bookings (user_id) where phase is not null`,
  `create index open_requests on bookings (id) where phase = 'requested'`,
  `create index auto_accepting on bookings (id) where auto_accept_max_fare is not null`,
  `create index promo_uses on bookings (user_id, promo_code) where promo_code is not null`,
  `create index bookings_by_deadline on bookings (due_at) where due_at is not null`,
  `create index rides_ahead on bookings (scheduled_at, id) where status = 'confirmed'`,
  `create index completed_trips on bookings (ended_at, id) where status = 'completed'`,
  `create index bookings_of_driver on bookings (driver_id) where driver_id is not null`,
  `create index promises_of_driver on bookings (reserved_driver_id) where reserved_driver_id is not null`,
  `create unique index one_trip_per_driver on bookings (driver_id) where phase = 'driving'`,
  `create unique index one_live_ride_per_rider on bookings (user_id)
    where mode = 'now' and phase in ('requested', 'driving') and left_at is null`,
];

// The first release kept no time of arrival. A trip that began this long after its promise is taken to have been late.
const SURELY_LATE_MS = 10 * 60_000;

const COUNT_RECORDS = `update drivers set (own_record_trips, own_record_cancelled, own_record_late) = (
  select
    count(*) filter (where status = 'completed'),
    count(*) filter (where cancelled_by = 'driver'),
    count(*) filter (where status = 'completed' and started_at > promised_at + ${SURELY_LATE_MS})
  from bookings where driver_id = drivers.id and source = 'app'
)`;

// A ride that is open to claims is next due when its rider must be warned.
const WARNING_MS = 15 * 60_000;

const jsonOf = (value) => (value ? JSON.stringify(value) : null);

function promisedAt({ assignedAt, scheduledAt, etaMin }) {
  if (!assignedAt) return null;
  if (scheduledAt) return Date.parse(scheduledAt);
  return etaMin === null ? null : Date.parse(assignedAt) + etaMin * 60_000;
}

const rowOf = ({ internal, pickup, drop, promo, meter, driver, ...booking }, old) => ({
  id: old.id,
  version: booking.version,
  user_id: old.user_id,
  city_id: booking.cityId,
  timezone: internal.timezone,
  trip_type: booking.tripType,
  mode: old.mode,
  status: old.status,
  phase: old.phase,
  due_at: old.status === 'confirmed' && internal.offered ? Date.parse(booking.scheduledAt) - WARNING_MS : old.due_at,
  source: booking.source,
  car_class: booking.carClass,
  car_classes: jsonOf(booking.carClasses),
  pickup_lat: pickup.lat,
  pickup_lng: pickup.lng,
  pickup_label: pickup.label,
  pickup_address: pickup.address,
  pickup_kind: pickup.kind ?? null,
  drop_lat: drop?.lat ?? null,
  drop_lng: drop?.lng ?? null,
  drop_label: drop?.label ?? null,
  drop_address: drop?.address ?? null,
  drop_kind: drop?.kind ?? null,
  stops: jsonOf(booking.stops),
  pickup_advice: booking.pickupNote,
  route_line: jsonOf(booking.routeLine),
  distance_m: booking.distanceM,
  duration_s: booking.durationS,
  package_id: booking.packageId,
  outstation_kind: booking.outstationKind,
  return_at: millisecondsOf(booking.returnAt),
  scheduled_at: millisecondsOf(booking.scheduledAt),
  tagged_by: booking.taggedBy,
  tag_confirmed: Number(booking.tagConfirmed),
  places_hidden: Number(booking.placesHidden),
  refused_taggers: jsonOf(internal.refusedTaggers),
  search_expires_at: millisecondsOf(booking.searchExpiresAt),
  offered: Number(internal.offered),
  invited: jsonOf(internal.invited),
  drivers_asked: booking.driversAsked,
  offer_id: booking.offerId,
  driver_id: old.driver_id,
  driver: jsonOf(driver && { ...driver, driverRecord: null }),
  merchant_id: internal.merchantId,
  eta_min: booking.etaMin,
  fare_mode: booking.fareMode,
  fares: jsonOf(booking.fares),
  quoted_fare: booking.quotedFare,
  estimate_low: booking.estimateLow,
  estimate_high: booking.estimateHigh,
  payment_method: booking.paymentMethod,
  wallet_id: booking.walletId,
  promo_code: promo?.code ?? null,
  promo_discount_pct: promo?.discountPct ?? null,
  promo_max_discount: promo?.maxDiscount ?? null,
  business_gstin: internal.business?.gstin ?? null,
  business_company: internal.business?.company ?? null,
  payer: internal.business && booking.paymentMethod !== 'cash' ? 'company' : 'rider',
  meter_distance_m: meter?.distanceM ?? null,
  meter_duration_s: meter?.durationS ?? null,
  final_fare: booking.finalFare,
  fare_lines: jsonOf(booking.fareLines),
  discount: booking.discount,
  amount_due: booking.amountDue,
  still_due: booking.stillDue,
  payment_status: booking.paymentStatus,
  cancelled_by: booking.cancelledBy,
  created_at: millisecondsOf(booking.createdAt),
  assigned_at: millisecondsOf(booking.assignedAt),
  promised_at: promisedAt(booking),
  started_at: millisecondsOf(booking.startedAt),
  ended_at: millisecondsOf(booking.endedAt),
});

const ratingRowOf = ({ stars, tags, comment }, { id }) => ({ booking_id: id, stars, tags: jsonOf(tags), comment });

async function carryOverOffers({ db, run }) {
  await run('alter table offers add column fare bigint not null default 0');
  await run('alter table offers add column eta_min integer not null default 0');
  await run('create index offers_by_expiry on offers (expires_at)');
  const offers = db.selectFrom('offers').innerJoin('drivers', 'drivers.id', 'driver_id').selectAll('offers');
  for (const { booking_id, driver_id, data, merchant_id } of await offers.select('merchant_id').execute()) {
    const offer = { ...JSON.parse(data), driverRecord: null, takesQr: Boolean(merchant_id) };
    await db
      .updateTable('offers')
      .set({ fare: offer.fare, eta_min: offer.etaMin, data: JSON.stringify(offer) })
      .where((where) => where.and({ booking_id, driver_id }))
      .execute();
  }
}

export async function up({ db, run, carryOver }) {
  await run(BOOKINGS);
  await run(RATINGS);
  await carryOver('bookings', (booking, old) => ({
    bookings: [rowOf(booking, old)],
    ratings: booking.rating ? [ratingRowOf(booking.rating, old)] : [],
  }));
  for (const index of INDEXES) await run(index);
  await run(COUNT_RECORDS);
  await carryOverOffers({ db, run });
}
