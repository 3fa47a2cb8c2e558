import { sql } from 'kysely';

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();

export async function up({ schema }) {
  const table = (name, columns) =>
    columns.reduce((builder, column) => builder.addColumn(...column), schema.createTable(name));
  const index = (name, on, columns) => schema.createIndex(name).on(on).columns(columns);
  const id = ['id', 'text', key];
  const data = ['data', 'text', required];

  const steps = [
    table('users', [id, ['phone', 'text', (column) => column.notNull().unique()], data]),
    table('sessions', [
      ['token_hash', 'text', key],
      ['user_id', 'text', required],
      ['created_at', 'bigint', required],
    ]),
    index('sessions_of_user', 'sessions', ['user_id']),
    table('sign_in_codes', [
      ['phone', 'text', key],
      ['code_hash', 'text', required],
      ['tries', 'integer', required],
      ['expires_at', 'bigint', required],
    ]),
    table('allowances', [
      ['key', 'text', key],
      ['used', 'integer', required],
      ['expires_at', 'bigint', required],
    ]),
    table('answers', [['key', 'text', required], ['expires_at', 'bigint', required], data]),
    index('one_answer_per_key', 'answers', ['key']).unique(),
    index('answers_by_expiry', 'answers', ['expires_at']),

    table('drivers', [
      id,
      ['car_class', 'text', required],
      ['plate', 'text', required],
      ['tag_qr', 'text', required],
      data,
    ]),
    index('drivers_by_plate', 'drivers', ['plate']),
    index('drivers_by_sticker', 'drivers', ['tag_qr']),

    table('bookings', [
      id,
      ['user_id', 'text'],
      ['driver_id', 'text'],
      ['mode', 'text', required],
      ['status', 'text', required],
      ['phase', 'text'],
      ['due_at', 'bigint'],
      data,
    ]),
    index('bookings_of_rider', 'bookings', ['user_id', 'id']),
    index('unsettled_of_rider', 'bookings', ['user_id']).where(sql`phase is not null`),
    index('unsettled_by_phase', 'bookings', ['phase', 'due_at']).where(sql`phase is not null`),
    index('one_trip_per_driver', 'bookings', ['driver_id'])
      .unique()
      .where(sql`phase = 'driving'`),
    index('one_live_ride_per_rider', 'bookings', ['user_id'])
      .unique()
      .where(sql`mode = 'now' and phase in ('requested', 'driving')`),

    table('offers', [
      ['booking_id', 'text', required],
      ['driver_id', 'text', required],
      ['id', 'text', required],
      ['user_id', 'text', required],
      ['expires_at', 'bigint', required],
      data,
    ]).addPrimaryKeyConstraint('one_offer_per_driver', ['booking_id', 'driver_id']),
    index('offers_of_driver', 'offers', ['driver_id']),

    table('payments', [id, ['booking_id', 'text', required], ['status', 'text', required], data]),
    index('payments_of_booking', 'payments', ['booking_id', 'id']),
    index('one_payment_per_trip', 'payments', ['booking_id'])
      .unique()
      .where(sql`status <> 'failed'`),

    table('jobs', [id, ['kind', 'text', required], ['attempt', 'integer', required], ['due_at', 'bigint'], data]),
    index('jobs_by_due', 'jobs', ['kind', 'due_at']),

    table('sos_events', [id, ['user_id', 'text', required], data]),
    index('sos_events_of_rider', 'sos_events', ['user_id', 'id']),
  ];
  for (const step of steps) await step.execute();
}
