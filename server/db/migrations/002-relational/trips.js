import { isOneOf } from './tools.js';

export const replaces = {};

export async function up({ run }) {
  await run(`create table trip_links (
    token text not null primary key,
    booking_id text not null references bookings (id),
    user_id text not null references users (id)
  )`);
  await run('create unique index one_link_per_rider_and_trip on trip_links (booking_id, user_id)');

  await run(`create table problems (
    id text not null primary key,
    booking_id text not null references bookings (id),
    user_id text not null references users (id),
    kind text not null check (${isOneOf('kind', ['fare', 'lost_item', 'driver', 'trip_over', 'other'])}),
    text text not null,
    created_at bigint not null,
    reply text,
    resolved_at bigint
  )`);
  await run('create index problems_of_booking on problems (booking_id, id)');
  await run('create index problems_of_rider on problems (user_id)');
  await run('create index open_problems on problems (id) where resolved_at is null');
}
