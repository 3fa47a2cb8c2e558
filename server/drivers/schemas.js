import * as t from '../http/schemaTypes.js';
import { carClass } from '../pricing/schemas.js';

export const driverRecord = t.described(
  t.nullable(
    t.object({
      trips: t.described(t.integer, 'Booked rides completed'),
      cancelPct: t.described(t.integer, 'Of the rides that the driver took on and then finished or dropped'),
      onTimePct: t.described(t.integer, 'Of the trips: reported as arriving within 2 minutes of the promised time'),
    }),
  ),
  'Null under 20 trips',
);

const count = t.wholeBetween(0, 1_000_000);

export const priorRecord = t.described(
  t.object({ trips: count, cancelled: count, late: count }),
  'From before this server: trips completed, rides cancelled besides, and how many of the trips were late',
);

export const driverFields = {
  id: t.string,
  name: t.string,
  photoUrl: t.nullable(t.string),
  rating: t.number,
  phoneMasked: t.nullable(t.string),
  carModel: t.string,
  carClass,
  plate: t.string,
  driverRecord,
};

export const Driver = t.object({
  ...driverFields,
  merchantId: t.nullable(t.string),
  checksPin: t.boolean,
  priorRecord,
  tagQr: t.described(t.string, 'The text of this cab’s sticker, the same for every driver of that plate'),
});
