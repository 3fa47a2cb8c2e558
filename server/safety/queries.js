import { sql } from 'kysely';
import { pageOf } from '../bookings/queries.js';
import { contactOf } from '../bookings/records.js';
import { defineQuery } from '../db/defineQuery.js';
import { defineTable, group, instant, json, plain } from '../db/defineTable.js';

export const sosEvents = defineTable('sos_events', {
  id: plain,
  userId: plain,
  bookingId: plain,
  at: instant,
  lat: plain,
  lng: plain,
  positionAt: instant,
  sentTo: json,
  // Kept here, since the trip's driver can change and a cab that goes silent is soon forgotten.
  cab: group({ driverId: plain, plate: plain }),
  lastPing: group({ at: instant, lat: plain, lng: plain, heading: plain }),
  remindAt: plain,
  acknowledgedAt: instant,
  note: plain,
});

const selectEvents = (db) =>
  db
    .selectFrom('sos_events')
    .innerJoin('users', 'users.id', 'sos_events.user_id')
    .select([...sosEvents.columns, 'users.name', 'users.phone']);

const readEvents = (rows) => rows.map((row) => ({ ...sosEvents.read(row), rider: row.phone && contactOf(row) }));

const definePage = (narrow) =>
  defineQuery((db, p) => pageOf(narrow(selectEvents(db), p), p, 'sos_events.id'), readEvents);

export const listSosOfRider = definePage((query, p) => query.where('user_id', '=', p.userId));
export const listAllSos = definePage((query) => query);
export const listOpenSos = definePage((query) => query.where(sql`acknowledged_at is null`));

export const lockSos = defineQuery(
  (db, p) => selectEvents(db).where('sos_events.id', '=', p.id).forUpdate('sos_events'),
  (rows) => readEvents(rows)[0],
);

export const listSosToRemindOf = defineQuery((db, p) =>
  db.selectFrom('sos_events').select('id').where('remind_at', '<=', p.now).orderBy('remind_at').limit(p.limit),
);
