import { millisecondsOf } from './tools.js';

// Nobody could acknowledge an alert before, so all are open. Only those that may still matter are texted.
const STILL_URGENT_MS = 24 * 60 * 60_000;

export const replaces = { sos_events: ['sos_events_of_rider'] };

export async function up({ run, carryOver }) {
  await run(`create table sos_events (
    id text not null primary key,
    user_id text not null references users (id),
    booking_id text references bookings (id),
    at bigint not null,
    lat double precision check (lat between -90 and 90),
    lng double precision check (lng between -180 and 180),
    position_at bigint,
    sent_to text not null,
    cab_driver_id text references drivers (id),
    cab_plate text,
    last_ping_at bigint,
    last_ping_lat double precision,
    last_ping_lng double precision,
    last_ping_heading double precision,
    remind_at bigint,
    acknowledged_at bigint,
    note text,
    check (acknowledged_at is null or remind_at is null)
  )`);
  const now = Date.now();
  await carryOver('sos_events', ({ id, userId, bookingId, at, lat, lng, sentTo }) => ({
    sos_events: [
      {
        id,
        user_id: userId,
        booking_id: bookingId,
        at: millisecondsOf(at),
        lat,
        lng,
        sent_to: JSON.stringify(sentTo),
        remind_at: now - millisecondsOf(at) < STILL_URGENT_MS ? now : null,
      },
    ],
  }));
  await run('create index sos_events_of_rider on sos_events (user_id, id)');
  await run('create index open_sos_events on sos_events (id) where acknowledged_at is null');
  await run('create index sos_reminders on sos_events (remind_at) where remind_at is not null');
}
