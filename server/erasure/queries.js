import { sql } from 'kysely';
import { SHOWN_AT, unsettled } from '../bookings/queries.js';
import { readBookings, selectBookings } from '../bookings/table.js';
import { defineQuery, defineWrite } from '../db/defineQuery.js';

const nulls = (...columns) => Object.fromEntries(columns.map((column) => [column, null]));
const placeColumns = (place) => ['lat', 'lng', 'label', 'address', 'kind', 'note'].map((part) => `${place}_${part}`);

export const lockUnsettledOf = defineQuery(
  (db, p) => selectBookings(db).where('user_id', '=', p.userId).where(unsettled).forUpdate('bookings'),
  readBookings,
);

const deletionFrom = (table) => defineWrite((db, p) => db.deleteFrom(table).where('user_id', '=', p.userId));

/** For the tables in which a rider has only a few rows. */
export const ACCOUNT_DELETIONS = ['contacts', 'wallets', 'business_profiles', 'saved_places', 'link_requests'].map(
  deletionFrom,
);

/** Gives a page of a rider's rows after the cursor `p.id`, in the order of an index on (user_id, id). */
const pageOfIds = (db, p, table) =>
  db.selectFrom(table).select('id').where('user_id', '=', p.userId).where('id', '>', p.id).orderBy('id').limit(p.limit);

export const listTripPage = defineQuery((db, p) =>
  db
    .selectFrom('bookings')
    .select(['id', SHOWN_AT.as('shown_at')])
    .where('user_id', '=', p.userId)
    .where(SHOWN_AT, '>=', p.shown_at)
    .where((where) => where(SHOWN_AT, '>', p.shown_at).or('id', '>', p.id))
    .orderBy(SHOWN_AT)
    .orderBy('id')
    .limit(p.limit),
);

export const listSosPage = defineQuery((db, p) => pageOfIds(db, p, 'sos_events'));
export const listProblemPage = defineQuery((db, p) => pageOfIds(db, p, 'problems'));

const blanking = (table, key, changes) =>
  defineWrite((db, p, { isOneOf }) => db.updateTable(table).set(changes).where(isOneOf(key, p.ids)));

export const blankTrips = blanking('bookings', 'id', {
  ...nulls(...placeColumns('pickup'), ...placeColumns('drop'), 'pickup_advice', 'route_line'),
  ...nulls('passenger_name', 'passenger_phone', 'close_reason', 'start_pin', 'wallet_id', 'business_address'),
  stops: '[]',
  version: sql`version + 1`,
});

export const blankRatings = blanking('ratings', 'booking_id', { comment: '', tags: '[]' });

export const blankRefunds = defineWrite((db, p, { isOneOf }) =>
  db
    .updateTable('refunds')
    .set({ reason: '' })
    .where('payment_id', 'in', db.selectFrom('payments').select('id').where(isOneOf('booking_id', p.ids))),
);
export const deleteTripLinks = defineWrite((db, p, { isOneOf }) =>
  db.deleteFrom('trip_links').where(isOneOf('booking_id', p.ids)),
);

export const blankSosEvents = blanking('sos_events', 'id', {
  ...nulls('lat', 'lng', 'position_at', 'note', 'remind_at', 'cab_driver_id', 'cab_plate'),
  ...nulls('last_ping_at', 'last_ping_lat', 'last_ping_lng', 'last_ping_heading'),
  sent_to: '[]',
});

export const blankProblems = blanking('problems', 'id', { text: '', reply: null });
