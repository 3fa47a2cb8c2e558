import { sql } from 'kysely';
import { defineQuery, defineWrite, firstRecord, firstRow, records } from '../db/defineQuery.js';
import { inPhase } from './queries.js';

// The table holds live offers only: one that ends is deleted.

export const storeOffer = defineWrite((db, p) => {
  const fresh = { id: p.id, expires_at: p.expiresAt, data: p.data };
  return db
    .insertInto('offers')
    .values({ booking_id: p.bookingId, driver_id: p.driverId, user_id: p.userId, ...fresh })
    .onConflict((conflict) =>
      conflict.columns(['booking_id', 'driver_id']).doUpdateSet({
        id: sql`excluded.id`,
        expires_at: sql`excluded.expires_at`,
        data: sql`excluded.data`,
      }),
    );
});

const selectOffersOf = (db, p) => db.selectFrom('offers').select('data').where('booking_id', '=', p.bookingId);

export const findOffer = defineQuery((db, p) => selectOffersOf(db, p).where('id', '=', p.id), firstRecord);

export const listLiveOffers = defineQuery(
  (db, p) => selectOffersOf(db, p).where('expires_at', '>', p.now).orderBy('id'),
  records,
);

/** All that a bid depends on, in one query: the search, the driver's trip, and the offer it would replace. */
export const findBidContext = defineQuery(
  (db, p) =>
    db.selectNoFrom([
      db.selectFrom('bookings').select('data').where('id', '=', p.bookingId).as('booking'),
      db
        .selectFrom('bookings')
        .select('id')
        .where('driver_id', '=', p.driverId)
        .where(inPhase('driving'))
        .as('trip_id'),
      db
        .selectFrom('offers')
        .select('id')
        .where('booking_id', '=', p.bookingId)
        .where('driver_id', '=', p.driverId)
        .as('earlier_id'),
    ]),
  ([row]) => ({ booking: JSON.parse(row.booking), isBusy: row.trip_id !== null, earlierId: row.earlier_id }),
);

// Locked in key order, so that two accepts with offers in common cannot deadlock.
const deleteOffers = (narrow) =>
  defineQuery((db, p) => {
    const key = ['booking_id', 'driver_id'];
    const doomed = db.selectFrom('offers').select(key).orderBy('booking_id').orderBy('driver_id').forUpdate();
    return db
      .deleteFrom('offers')
      .where(sql`(booking_id, driver_id)`, 'in', narrow(doomed, p))
      .returning(['id', 'user_id', ...key]);
  });

export const deleteOffersOfBookingOrDriver = deleteOffers((query, p) =>
  query.where((where) => where('booking_id', '=', p.bookingId).or('driver_id', '=', p.driverId)),
);

export const deleteExpiredOffers = deleteOffers((query, p) => query.where('expires_at', '<=', p.now).skipLocked());

export const findExpiredOffer = defineQuery(
  (db, p) => db.selectFrom('offers').select('id').where('expires_at', '<=', p.now).limit(1),
  firstRow,
);
