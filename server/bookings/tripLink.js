import { randomBytes } from 'node:crypto';
import { canBeFollowed } from '../../core/tripRules.js';
import { defineQuery, firstRow } from '../db/defineQuery.js';

// 128 bits, in few enough characters for a text message.
const newToken = () => randomBytes(16).toString('base64url');

const keepLink = defineQuery(
  (db, p) =>
    db
      .insertInto('trip_links')
      .values({ token: p.token, booking_id: p.bookingId, user_id: p.userId })
      // Changes nothing, so that the token which is already there is returned.
      .onConflict((conflict) => conflict.columns(['booking_id', 'user_id']).doUpdateSet({ user_id: p.userId }))
      .returning('token'),
  firstRow,
);

export const findLink = defineQuery(
  (db, p) => db.selectFrom('trip_links').select(['booking_id', 'user_id']).where('token', '=', p.token),
  firstRow,
);

/** The address of the page that follows a trip: always the same for its rider, and null if there can be none. */
export async function tripLink({ settings }, tx, booking) {
  if (!settings.publicUrl || !canBeFollowed(booking)) return null;
  const { token } = await keepLink(tx, { token: newToken(), bookingId: booking.id, userId: booking.userId });
  return `${settings.publicUrl}/follow/${token}`;
}
