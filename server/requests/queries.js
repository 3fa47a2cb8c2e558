import { sql } from 'kysely';
import { inPhase, isBookedAhead, pageOf, unsettled } from '../bookings/queries.js';
import { readBookings, selectBookings } from '../bookings/table.js';
import { defineQuery, firstRow } from '../db/defineQuery.js';

export const listRequests = defineQuery(
  (db, p) => pageOf(selectBookings(db).where(inPhase('requested')), p),
  readBookings,
);

/** Only what decides whom to invite, since this is read for every open request, again and again. */
export const listInvitations = defineQuery(
  (db, p) =>
    pageOf(db.selectFrom('bookings').where(inPhase('requested')), p).select([
      ...['id', 'pickup_lat', 'pickup_lng', 'car_classes'],
      ...['invited', 'held', 'reserved_driver_id'],
    ]),
  (rows) =>
    rows.map((row) => ({
      id: row.id,
      pickup: { lat: row.pickup_lat, lng: row.pickup_lng },
      carClasses: JSON.parse(row.car_classes),
      internal: { invited: JSON.parse(row.invited), held: row.held === 1, reservedDriverId: row.reserved_driver_id },
    })),
);

export const listOverdueIds = defineQuery(
  (db, p) => db.selectFrom('bookings').select('id').where('due_at', '<=', p.now).limit(p.limit),
  (rows) => rows.map(({ id }) => id),
);

/** How many rides a rider has booked ahead, how many trips they owe for, and their open search. */
export const findStanding = defineQuery(
  (db, p) =>
    db
      .selectFrom('bookings')
      .select([
        sql`count(*) filter (where ${isBookedAhead})`.as('upcoming'),
        sql`count(*) filter (where payment_status = 'unpaid')`.as('unpaid'),
        sql`max(id) filter (where status = 'searching')`.as('searchId'),
      ])
      .where('user_id', '=', p.userId)
      .where(unsettled),
  firstRow,
);

export const listRidesAhead = defineQuery((db, p) => {
  const cursorAt = sql`coalesce(${db.selectFrom('bookings').select('scheduled_at').where('id', '=', p.before)}, 0)`;
  return selectBookings(db)
    .where(isBookedAhead)
    .where(sql`(scheduled_at, bookings.id) > (${cursorAt}, ${p.before})`)
    .orderBy('scheduled_at')
    .orderBy('bookings.id')
    .limit(p.limit);
}, readBookings);

const selectPromises = (db, p) => selectBookings(db).where('reserved_driver_id', '=', p.driverId);
export const listPromisesOf = defineQuery(selectPromises, readBookings);
export const lockPromisesOf = defineQuery((db, p) => selectPromises(db, p).forUpdate('bookings'), readBookings);

export const listClaimedRidesOf = defineQuery(
  (db, p) =>
    selectBookings(db).where(inPhase('driving')).where('driver_id', '=', p.driverId).where('mode', '=', 'later'),
  readBookings,
);
