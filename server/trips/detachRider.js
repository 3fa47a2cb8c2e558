import { changeBooking } from '../bookings/records.js';

const NOBODY = {
  userId: null,
  rider: null,
  taggedBy: null,
  tagConfirmed: false,
  placesHidden: false,
  paymentMethod: 'cash',
  walletId: null,
  paymentStatus: null,
  stillDue: 0,
  leftAt: null,
  rating: null,
};

/**
 * Takes a walk-up trip and its debt off its rider's account. The last that they hear of it is a cancelled copy,
 * whose `detached` says why: "refused" by the driver, "displaced" by a sticker, or "given_up".
 */
export function detachRider(tx, trip, detached, changes) {
  const ending = { status: 'cancelled', cancelledBy: detached === 'given_up' ? 'rider' : 'driver', detached };
  tx.publish('untagged', { ...trip, ...ending, version: trip.version + 1, paymentStatus: null, stillDue: 0 });
  return changeBooking(tx, trip, { ...NOBODY, ...changes });
}
