import { pageOf } from '../../bookings/queries.js';
import { contactOf } from '../../bookings/records.js';
import { defineQuery } from '../../db/defineQuery.js';
import { defineTable, instant, plain } from '../../db/defineTable.js';

export const problems = defineTable('problems', {
  id: plain,
  bookingId: plain,
  userId: plain,
  kind: plain,
  text: plain,
  createdAt: instant,
  reply: plain,
  resolvedAt: instant,
});

const select = (db) => db.selectFrom('problems').select(problems.columns);

export const findProblem = defineQuery((db, p) => select(db).where('id', '=', p.id), problems.first);

export const listProblemsOfBooking = defineQuery(
  (db, p) => select(db).where('booking_id', '=', p.bookingId).where('user_id', '=', p.userId).orderBy('id'),
  problems.all,
);

const selectWithRiders = (db) =>
  select(db).innerJoin('users', 'users.id', 'problems.user_id').select(['users.name', 'users.phone']);

const pageWithRiders = (filter) =>
  defineQuery(
    (db, p) => pageOf(filter(selectWithRiders(db)), p, 'problems.id'),
    (rows) => rows.map((row) => ({ ...problems.read(row), rider: row.phone && contactOf(row) })),
  );
export const listProblems = pageWithRiders((query) => query);
export const listOpenProblems = pageWithRiders((query) => query.where('resolved_at', 'is', null));
