import { sql } from 'kysely';
import { pageOf } from '../bookings/queries.js';
import { defineQuery, defineWrite, firstRow } from '../db/defineQuery.js';

// The table holds live offers only: one that ends is deleted.

const ENDED_OFFER = ['id', 'user_id', 'booking_id', 'driver_id'];

export const storeOffer = defineWrite((db, p) =>
  db
    .insertInto('offers')
    .values({
      id: p.id,
      booking_id: p.booking_id,
      driver_id: p.driver_id,
      user_id: p.user_id,
      expires_at: p.expiresAt,
      fare: p.fare,
      eta_min: p.etaMin,
      data: p.data,
    })
    .onConflict((conflict) =>
      conflict.columns(['booking_id', 'driver_id']).doUpdateSet({
        id: sql`excluded.id`,
        expires_at: sql`excluded.expires_at`,
        fare: sql`excluded.fare`,
        eta_min: sql`excluded.eta_min`,
        data: sql`excluded.data`,
      }),
    ),
);

const selectOffersOf = (db, p) => db.selectFrom('offers').select('data').where('booking_id', '=', p.bookingId);
const readOffers = (rows) => rows.map((row) => JSON.parse(row.data));

export const findOffer = defineQuery(
  (db, p) => selectOffersOf(db, p).where('id', '=', p.id),
  (rows) => firstRow(readOffers(rows)),
);

export const listLiveOffers = defineQuery(
  (db, p) => selectOffersOf(db, p).where('expires_at', '>', p.now).orderBy('id'),
  readOffers,
);

export const listOffersOfDrivers = defineQuery((db, p, { isOneOf }) =>
  db.selectFrom('offers').select(ENDED_OFFER).where(isOneOf('driver_id', p.ids)),
);

const deleteOffers = (db, condition) => db.deleteFrom('offers').where(condition).returning(ENDED_OFFER);
const lockOffers = (db) => db.selectFrom('offers').select(['booking_id', 'driver_id']).forUpdate();
const isAmong = (offers) => sql`(booking_id, driver_id) in ${offers}`;

export const deleteOffersOfBookingOrDriver = defineQuery((db, p, { locksRows }) => {
  const isOfEither = sql`(booking_id = ${p.bookingId} or driver_id = ${p.driverId})`;
  // Locked in key order, so that two accepts with offers in common cannot deadlock.
  const inKeyOrder = lockOffers(db).where(isOfEither).orderBy('booking_id').orderBy('driver_id');
  return deleteOffers(db, locksRows ? isAmong(inKeyOrder) : isOfEither);
});

export const deleteExpiredOffers = defineQuery((db, p) =>
  deleteOffers(db, isAmong(lockOffers(db).where('expires_at', '<=', p.now).limit(p.limit).skipLocked())),
);

/** Searches with auto-accept on, and whether a live offer `fits` the limits of each. */
export const listAutoAccepting = defineQuery((db, p) => {
  const fitting = db
    .selectFrom('offers')
    .select('offers.id')
    .whereRef('booking_id', '=', 'bookings.id')
    .whereRef('offers.fare', '<=', 'auto_accept_max_fare')
    .whereRef('offers.eta_min', '<=', 'auto_accept_max_eta_min')
    .where('expires_at', '>', p.now);
  return pageOf(db.selectFrom('bookings').where('auto_accept_max_fare', 'is not', null), p).select([
    'id',
    'user_id',
    'created_at',
    sql`case when exists ${fitting} then 1 else 0 end`.as('fits'),
  ]);
});

export const findExpiredOffer = defineQuery(
  (db, p) => db.selectFrom('offers').select('id').where('expires_at', '<=', p.now).limit(1),
  firstRow,
);
