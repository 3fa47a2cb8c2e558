import { sql } from 'kysely';
import { defineQuery, defineWrite } from '../db/defineQuery.js';
import { defineTable, flag, group, instant, plain } from '../db/defineTable.js';
import { refuse } from '../Refusal.js';

const Counts = group({ trips: plain, cancelled: plain, late: plain });

export const drivers = defineTable('drivers', {
  id: plain,
  name: plain,
  photoUrl: plain,
  rating: plain,
  phoneMasked: plain,
  carModel: plain,
  carClass: plain,
  plate: plain,
  merchantId: plain,
  checksPin: flag,
  priorRecord: Counts,
  // Counted as each ride ends, so that a bid needs no query for it.
  ownRecord: Counts,
  removedAt: instant,
});

const selectDrivers = (db) => db.selectFrom('drivers').select(drivers.columns);

/** Held while a driver bids or is given a trip, so that a busy driver is left with no live offer. */
export const lockDriver = defineQuery((db, p) => selectDrivers(db).where('id', '=', p.id).forUpdate(), drivers.first);

export const requireDriver = (driver) =>
  driver && !driver.removedAt ? driver : refuse('NOT_FOUND', { field: 'driverId' });

export const lockDrivers = defineQuery(
  (db, p, { isOneOf }) => selectDrivers(db).where(isOneOf('id', p.ids)).orderBy('id').forUpdate(),
  drivers.all,
);

export const listDriversWithStickers = defineQuery(
  (db, p) =>
    selectDrivers(db)
      .innerJoin('stickers', (join) => join.onRef('stickers.plate', '=', 'drivers.plate').on(sql`is_current = 1`))
      .select('tag_qr')
      .where('removed_at', 'is', null)
      .where('id', '>', p.before)
      .orderBy('id')
      .limit(p.limit),
  (rows) => rows.map((row) => ({ driver: drivers.read(row), tagQr: row.tag_qr })),
);

export const insertDriverIfNew = defineWrite((db, p) =>
  db
    .insertInto('drivers')
    .values(drivers.values(p))
    .onConflict((conflict) => conflict.column('id').doNothing()),
);

export const addToRecord = defineWrite((db, p) =>
  db
    .updateTable('drivers')
    .set({
      own_record_trips: sql`own_record_trips + ${p.trips}`,
      own_record_cancelled: sql`own_record_cancelled + ${p.cancelled}`,
      own_record_late: sql`own_record_late + ${p.late}`,
    })
    .where('id', '=', p.id),
);

export const insertStickerIfNone = defineWrite((db, p) =>
  db
    .insertInto('stickers')
    .values({ tag_qr: p.tagQr, plate: p.plate, is_current: 1 })
    .onConflict((conflict) => conflict.doNothing()),
);

export const findSticker = defineQuery(
  (db, p) =>
    db
      .selectFrom('stickers')
      .select('tag_qr')
      .where('plate', '=', p.plate)
      .where(sql`is_current = 1`),
  ([row]) => row.tag_qr,
);
