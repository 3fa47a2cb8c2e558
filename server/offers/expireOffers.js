import { deleteExpiredOffers, findExpiredOffer } from './queries.js';

const BATCH = 200;

export function announceOfferEnded(tx, { id, booking_id, driver_id, user_id }, reason) {
  tx.publish('offerEnded', { userId: user_id, ended: { id, rideRequestId: booking_id, driverId: driver_id, reason } });
}

export async function expireOffers({ db, clock }) {
  const now = clock.now();
  if (!(await findExpiredOffer(db, { now }))) return;
  let ended;
  do {
    ended = await db.write(async (tx) => {
      const rows = await deleteExpiredOffers(tx, { now, limit: BATCH });
      for (const row of rows) announceOfferEnded(tx, row, 'expired');
      return rows.length;
    });
  } while (ended === BATCH);
}
