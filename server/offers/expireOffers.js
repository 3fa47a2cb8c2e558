import { deleteExpiredOffers, findExpiredOffer } from './queries.js';

export function announceOfferEnded(tx, { id, booking_id, driver_id, user_id }, reason) {
  tx.publish('offerEnded', { userId: user_id, ended: { id, rideRequestId: booking_id, driverId: driver_id, reason } });
}

export async function expireOffers({ db, clock }) {
  const now = clock.now();
  if (!(await findExpiredOffer(db, { now }))) return;
  await db.write(async (tx) => {
    for (const row of await deleteExpiredOffers(tx, { now })) announceOfferEnded(tx, row, 'expired');
  });
}
