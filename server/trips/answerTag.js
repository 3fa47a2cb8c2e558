import { changeBooking } from '../bookings/records.js';
import { refuse } from '../Refusal.js';

export function answerTag(_, tx, trip, { confirmed }) {
  const { taggedBy, tagConfirmed, internal } = trip;
  const isRepeat = confirmed ? tagConfirmed : trip.userId === null;
  if (isRepeat) return trip;
  if (!taggedBy) refuse('INVALID_STATE', { message: 'No rider has tagged this trip.' });
  if (confirmed) return changeBooking(tx, trip, { placesHidden: false, tagConfirmed: true });

  // By then the tagger's wallet may have paid.
  if (trip.status !== 'on_trip') refuse('INVALID_STATE');
  tx.publish('untagged', { ...trip, version: trip.version + 1, status: 'cancelled', cancelledBy: 'driver' });
  return changeBooking(tx, trip, {
    userId: null,
    placesHidden: false,
    paymentMethod: 'cash',
    walletId: null,
    rider: null,
    taggedBy: null,
    tagConfirmed: false,
    internal: { refusedTaggers: [...internal.refusedTaggers, trip.userId] },
  });
}
