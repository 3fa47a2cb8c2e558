import { sql } from 'kysely';
import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { firstBooking, readBookings, selectBookings } from './table.js';

// Phases are literals, because a partial index is used only where the query repeats its condition.
export const inPhase = (phase) => sql`bookings.phase = ${sql.lit(phase)}`;
export const isBookedAhead = sql`bookings.status = 'confirmed'`;
export const unsettled = sql`bookings.phase is not null`;

const selectBooking = (db, p) => selectBookings(db).where('bookings.id', '=', p.id);
export const findBooking = defineQuery(selectBooking, firstBooking);

// After waiting for a lock, PostgreSQL gives the row as it now stands, but the rows joined to it as they were. A trip
// that has begun may have gained a rider or a rating in that wait, so it is read again.
function defineLock(select) {
  const lock = defineQuery((db, p) => select(db, p).forUpdate('bookings'), firstBooking);
  return async (tx, parameters) => {
    const booking = await lock(tx, parameters);
    return booking?.startedAt ? findBooking(tx, booking) : booking;
  };
}

/** Every change to a booking starts here. Locks are taken in one order: rider, booking, driver, offers. */
export const lockBooking = defineLock(selectBooking);

const lockTripOfCab = (plateOf) =>
  defineLock((db, p) =>
    selectBookings(db)
      .where(inPhase('driving'))
      .where('driver_id', 'in', db.selectFrom('drivers').select('id').where('plate', '=', plateOf(db, p)))
      .where('status', '=', 'on_trip')
      // The driver of a shared cab's last shift may have left a trip unfinished.
      .orderBy('started_at', 'desc')
      .limit(1),
  );
export const lockTripByPlate = lockTripOfCab((_, p) => p.value);
export const lockTripBySticker = lockTripOfCab((db, p) =>
  db.selectFrom('stickers').select('plate').where('tag_qr', '=', p.value),
);

export const storeRating = defineWrite((db, p) => {
  const rating = { stars: p.stars, tags: p.tags, comment: p.comment };
  return db
    .insertInto('ratings')
    .values({ booking_id: p.id, ...rating })
    .onConflict((conflict) => conflict.column('booking_id').doUpdateSet(rating));
});

export const deleteRating = defineWrite((db, p) => db.deleteFrom('ratings').where('booking_id', '=', p.id));

/** Only what a bid is checked against, since bids are most of all calls. */
export const listSearchesWithIds = defineQuery(
  (db, p, { isOneOf }) =>
    db
      .selectFrom('bookings')
      .select(['id', 'user_id', 'status', 'search_expires_at', 'fares'])
      .where(isOneOf('id', p.ids)),
  (rows) =>
    rows.map((row) => ({
      id: row.id,
      userId: row.user_id,
      status: row.status,
      endsAt: row.search_expires_at,
      fares: JSON.parse(row.fares),
    })),
);

export const listBusyDriverIds = defineQuery(
  (db, p, { isOneOf }) =>
    db.selectFrom('bookings').select('driver_id').where(inPhase('driving')).where(isOneOf('driver_id', p.ids)),
  (rows) => new Set(rows.map((row) => row.driver_id)),
);

export const findOwnerOfBooking = defineQuery(
  (db, p) => db.selectFrom('bookings').select('user_id').where('id', '=', p.id),
  (rows) => rows[0]?.user_id,
);

export const pageOf = (query, p, id = 'bookings.id') =>
  query.where(id, '<', p.before).orderBy(id, 'desc').limit(p.limit);

export const listAllBookings = defineQuery((db, p) => pageOf(selectBookings(db), p), readBookings);

// Ordering by an expression stops the planner from walking the whole history in id order to find a few rows.
export const listLiveTrips = defineQuery((db, p) => {
  const live = db.selectFrom('bookings').select('id').where(inPhase('driving'));
  return selectBookings(db)
    .where('bookings.id', 'in', pageOf(live, p, sql`(id || '')`))
    .orderBy('bookings.id', 'desc');
}, readBookings);

export const listDriversWithTrips = defineQuery((db, p, { isOneOf }) =>
  db
    .selectFrom('drivers')
    .leftJoin('bookings', (join) => join.onRef('bookings.driver_id', '=', 'drivers.id').on(inPhase('driving')))
    .select(['drivers.id', 'drivers.car_class', 'bookings.id as trip_id', 'user_id', 'places_hidden', 'left_at'])
    .where(isOneOf('drivers.id', p.ids))
    .where((where) => where('removed_at', 'is', null).or('bookings.id', 'is not', null)),
);

// The date that Trips shows, spelt as in the index `bookings_of_rider`.
export const SHOWN_AT = sql`coalesce(bookings.started_at, bookings.scheduled_at, bookings.created_at)`;
const END_OF_TIME = sql.lit(Number.MAX_SAFE_INTEGER);

function riderList(narrow, shownAt = SHOWN_AT) {
  return defineQuery((db, p) => {
    const ofCursor = db.selectFrom('bookings').select(SHOWN_AT.as('shown_at')).where('id', '=', p.before);
    const cursorAt = sql`coalesce(${ofCursor}, ${END_OF_TIME})`;
    return narrow(selectBookings(db).where('user_id', '=', p.userId))
      .where(shownAt, '<=', cursorAt)
      .where((where) => where(shownAt, '<', cursorAt).or('bookings.id', '<', p.before))
      .orderBy(shownAt, 'desc')
      .orderBy('bookings.id', 'desc')
      .limit(p.limit);
  }, readBookings);
}

// An expression that no index has, so that the few unsettled ones are sorted and the rider's history is not walked.
const unsettledList = (condition) =>
  riderList((query) => query.where(unsettled).where(condition), sql`(${SHOWN_AT} + 0)`);

const isOver = sql`(coalesce(phase, 'unpaid') = 'unpaid' or left_at is not null)`;

export const RIDER_LISTS = {
  all: riderList((query) => query),
  past: riderList((query) => query.where(isOver)),
  open: unsettledList(sql`not ${isOver}`),
  unpaid: unsettledList(inPhase('unpaid')),
};
