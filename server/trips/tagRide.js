import { parsePlate } from '../../core/plate.js';
import { findWallet, paymentMethodsOf } from '../accounts/paymentChoice.js';
import { withWallets } from '../accounts/withMeansToPay.js';
import { lockTripByPlate, lockTripBySticker } from '../bookings/queries.js';
import { changeBooking, contactOf } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { spendAllowance } from '../db/allowances.js';
import { Refusal, refuse, refuseMissing } from '../Refusal.js';

const TRIES = { max: 10, minutes: 10 };

function lockTrip(tx, { plate, qr }) {
  if (qr) return lockTripBySticker(tx, { value: qr.trim() });
  const value = parsePlate(plate ?? refuseMissing('plate')) ?? refuse('INVALID_PLATE', { field: 'plate' });
  return lockTripByPlate(tx, { value });
}

export const tagRide = ({ clock, settings }, { rider, body, write }) =>
  write(async (tx) => {
    await spendAllowance(tx, { key: `tag ${rider.id}`, ...TRIES }, clock.now());
    const trip = await lockTrip(tx, body);
    const bySticker = Boolean(body.qr);
    // Returned, not thrown, so that the wrong guess is counted.
    if (!trip || (!bySticker && trip.internal.refusedTaggers.includes(rider.id))) return new Refusal('NO_TRIP_TO_TAG');
    if (trip.userId !== null && trip.userId !== rider.id) return new Refusal('ALREADY_TAGGED');
    if (trip.userId === rider.id && !(trip.placesHidden && bySticker)) return riderView(trip);

    const takesWallets = paymentMethodsOf(settings).includes('wallet');
    return riderView(
      changeBooking(tx, trip, {
        userId: rider.id,
        // Anyone on the street can read a plate.
        placesHidden: !bySticker,
        paymentMethod: takesWallets ? 'wallet' : 'cash',
        walletId: (takesWallets && findWallet(await withWallets(tx, rider))?.id) || null,
        rider: contactOf(rider),
        taggedBy: bySticker ? 'qr' : 'plate',
        tagConfirmed: bySticker,
      }),
    );
  });
