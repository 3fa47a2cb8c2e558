import { sql } from 'kysely';
import { defineQuery, defineWrite, firstRecord, firstRow, records } from '../db/defineQuery.js';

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

export const findOffer = defineQuery((db, p) => selectOffersOf(db, p).where('id', '=', p.id), firstRecord);

export const listLiveOffers = defineQuery(
  (db, p) => selectOffersOf(db, p).where('expires_at', '>', p.now).orderBy('id'),
  records,
);

export const listOffersOfDrivers = defineQuery((db, p, { isOneOf }) =>
  db.selectFrom('offers').select(ENDED_OFFER).where(isOneOf('driver_id', p.ids)),
);

// Locked in key order, so that two accepts with offers in common cannot deadlock.
const deleteOffers = (narrow) =>
  defineQuery((db, p) => {
    const key = ['booking_id', 'driver_id'];
    const doomed = db.selectFrom('offers').select(key).orderBy('booking_id').orderBy('driver_id').forUpdate();
    return db
      .deleteFrom('offers')
      .where(sql`(booking_id, driver_id)`, 'in', narrow(doomed, p))
      .returning(ENDED_OFFER);
  });

export const deleteOffersOfBookingOrDriver = deleteOffers((query, p) =>
  query.where((where) => where('booking_id', '=', p.bookingId).or('driver_id', '=', p.driverId)),
);

export const deleteExpiredOffers = deleteOffers((query, p) => query.where('expires_at', '<=', p.now).skipLocked());

export const findExpiredOffer = defineQuery(
  (db, p) => db.selectFrom('offers').select('id').where('expires_at', '<=', p.now).limit(1),
  firstRow,
);
