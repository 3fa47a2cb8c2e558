import { isUncharged } from '../../core/tripRules.js';
import { changeBooking } from '../bookings/records.js';
import { chargeIfAgreed } from '../payments/billTrip.js';
import { refuse } from '../Refusal.js';
import { detachRider } from './detachRider.js';

function confirmRider(services, tx, trip) {
  if (trip.tagConfirmed) return trip;
  return chargeIfAgreed(services, tx, changeBooking(tx, trip, { placesHidden: false, tagConfirmed: true }));
}

function refuseRider(tx, trip) {
  if (!isUncharged(trip)) refuse('INVALID_STATE', { message: 'This trip has been paid for, or is being paid for.' });
  return detachRider(tx, trip, 'refused', {
    internal: { refusedTaggers: [...trip.internal.refusedTaggers, trip.userId] },
  });
}

/** The driver says whether a walk-up trip's rider is the passenger. With `userId`, it is said of that rider only. */
export function answerTag(services, tx, trip, { confirmed, userId }) {
  if (trip.source === 'app') refuse('INVALID_STATE', { message: 'This trip was booked in the app.' });
  const isOnTrip = trip.userId !== null && (userId ?? trip.userId) === trip.userId;
  if (!confirmed) return isOnTrip ? refuseRider(tx, trip) : trip;
  if (!isOnTrip) refuse('INVALID_STATE', { message: 'That rider is not on this trip.' });
  return confirmRider(services, tx, trip);
}
