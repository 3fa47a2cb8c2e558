import { defineQuery, defineWrite, records } from '../db/defineQuery.js';

export const insertSosEvent = defineWrite((db, p) =>
  db.insertInto('sos_events').values({ id: p.id, user_id: p.userId, data: p.data }),
);

export const listSosEvents = defineQuery(
  (db, p) =>
    db
      .selectFrom('sos_events')
      .select('data')
      .where('user_id', '=', p.userId)
      .where('id', '<', p.before)
      .orderBy('id', 'desc')
      .limit(p.limit),
  records,
);
