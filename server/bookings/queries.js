import { sql } from 'kysely';
import { defineQuery, defineWrite, firstRecord, records } from '../db/defineQuery.js';

// Phases are literals, because a partial index is used only where the query repeats its condition.
export const inPhase = (phase) => sql`bookings.phase = ${sql.lit(phase)}`;
const unsettled = sql`bookings.phase is not null`;

const changingColumns = (p) => ({
  driver_id: p.driverId,
  status: p.status,
  phase: p.phase,
  due_at: p.dueAt,
  data: p.data,
});

export const insertBooking = defineWrite((db, p) =>
  db.insertInto('bookings').values({ id: p.id, user_id: p.userId, mode: p.mode, ...changingColumns(p) }),
);

export const updateBooking = defineWrite((db, p) =>
  db.updateTable('bookings').set(changingColumns(p)).where('id', '=', p.id),
);

// Apart from the other columns, since setting it rewrites an index page even when it has not changed.
export const updateOwner = defineWrite((db, p) =>
  db.updateTable('bookings').set({ user_id: p.userId }).where('id', '=', p.id),
);

const selectBookings = (db) => db.selectFrom('bookings').select('bookings.data');
const selectBooking = (db, p) => selectBookings(db).where('id', '=', p.id);
export const findBooking = defineQuery(selectBooking, firstRecord);

/** Every change to a booking starts here. Locks are taken in one order: booking, driver, offers. */
export const lockBooking = defineQuery((db, p) => selectBooking(db, p).forUpdate(), firstRecord);

export const listBookingsWithIds = defineQuery(
  (db, p, { isOneOf }) => selectBookings(db).where(isOneOf('id', p.ids)),
  records,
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

const pageOf = (query, p, id = 'id') => query.where(id, '<', p.before).orderBy(id, 'desc').limit(p.limit);
const page = (filter) => defineQuery((db, p) => pageOf(filter(selectBookings(db), p), p), records);
// Ordering by an expression stops the planner from walking the whole history in id order to find a few rows.
const pageOfFew = (filter) =>
  defineQuery((db, p) => pageOf(filter(selectBookings(db), p), p, sql`(id || '')`), records);
const ofRider = (query, p) => query.where('user_id', '=', p.userId);

export const RIDER_LISTS = {
  all: page(ofRider),
  past: page((query, p) => ofRider(query, p).where(sql`coalesce(phase, 'unpaid') = 'unpaid'`)),
  open: pageOfFew((query, p) =>
    ofRider(query, p)
      .where(unsettled)
      .where(sql`phase <> 'unpaid'`),
  ),
  unpaid: pageOfFew((query, p) =>
    ofRider(query, p)
      .where(unsettled)
      .where(sql`phase || '' = 'unpaid'`),
  ),
};

export const countUpcoming = defineQuery(
  (db, p) =>
    ofRider(db.selectFrom('bookings'), p)
      .select(db.fn.countAll().as('count'))
      .where(unsettled)
      .where('status', '=', 'confirmed'),
  ([row]) => row.count,
);

export const listAllBookings = page((query) => query);
export const listLiveTrips = pageOfFew((query) => query.where(inPhase('driving')));
export const listRequests = pageOfFew((query) => query.where(inPhase('requested')));

export const listOverdueIds = defineQuery(
  (db, p) =>
    db
      .selectFrom('bookings')
      .select('id')
      .where(unsettled)
      .where(sql`phase in ('waiting', 'requested')`)
      .where('due_at', '<=', p.now)
      .limit(p.limit),
  (rows) => rows.map(({ id }) => id),
);

const lockTripOfCab = (column) =>
  defineQuery(
    (db, p) =>
      selectBookings(db)
        .where(inPhase('driving'))
        .where('driver_id', 'in', db.selectFrom('drivers').select('id').where(column, '=', p.value))
        .where('status', '=', 'on_trip')
        .forUpdate(),
    firstRecord,
  );
export const lockTripByPlate = lockTripOfCab('plate');
export const lockTripBySticker = lockTripOfCab('tag_qr');

export const listDriversWithTrips = defineQuery((db, p, { isOneOf }) =>
  db
    .selectFrom('drivers')
    .leftJoin('bookings', (join) => join.onRef('bookings.driver_id', '=', 'drivers.id').on(inPhase('driving')))
    .select(['drivers.id', 'drivers.car_class', 'bookings.data as trip'])
    .where(isOneOf('drivers.id', p.ids)),
);
