import { parsePlate } from '../../core/plate.js';
import { findWallet, paymentMethodsOf, requireMethod, requireWallet } from '../accounts/paymentChoice.js';
import { lockRider } from '../accounts/users.js';
import { withWallets } from '../accounts/meansToPay.js';
import { lockTripByPlate, lockTripBySticker } from '../bookings/queries.js';
import { changeBooking, contactOf } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { spendAllowance } from '../db/allowances.js';
import { Refusal, refuse, refuseMissing } from '../Refusal.js';
import { detachRider } from './detachRider.js';

const TRIES = { max: 10, minutes: 10 };

function lockTrip(tx, { plate, qr }) {
  if (qr) return lockTripBySticker(tx, { value: qr.trim() });
  const value = parsePlate(plate ?? refuseMissing('plate')) ?? refuse('INVALID_PLATE', { field: 'plate' });
  return lockTripByPlate(tx, { value });
}

/** The wallet that the rider chose, or else their usual one. A walk-up rider may link one before the trip ends. */
async function walletTerms({ settings }, tx, trip, rider, walletId) {
  if (!walletId && !paymentMethodsOf(settings).includes('wallet')) return {};
  requireMethod(settings, 'wallet');
  const find = walletId || trip.source === 'app' ? requireWallet : findWallet;
  return {
    payer: 'rider',
    paymentMethod: 'wallet',
    walletId: find(await withWallets(tx, rider), walletId)?.id ?? null,
  };
}

// A sticker is inside the cab, and a plate is there for the whole street to read.
const yieldsToSticker = ({ taggedBy, placesHidden }) => taggedBy === 'plate' && placesHidden;

export const tagRide = (services, { rider, body, write }) =>
  write(async (tx) => {
    const user = await lockRider(tx, rider);
    await spendAllowance(tx, { key: `tag ${rider.id}`, ...TRIES }, services.clock.now());
    const trip = await lockTrip(tx, body);
    // Returned, not thrown, so that the wrong guess is counted.
    if (!trip || trip.internal.refusedTaggers.includes(rider.id)) return new Refusal('NO_TRIP_TO_TAG');
    const taggedBy = body.qr || trip.taggedBy === 'qr' ? 'qr' : 'plate';
    const isOwn = trip.userId === rider.id;
    const displaces = trip.userId !== null && !isOwn;
    if (displaces && !(body.qr && yieldsToSticker(trip))) return new Refusal('ALREADY_TAGGED');

    const terms = await walletTerms(services, tx, trip, user, body.walletId);
    if (isOwn) return riderView(changeBooking(tx, trip, { ...terms, ...(trip.source !== 'app' && { taggedBy }) }));
    // Neither a plate nor a sticker, which may be an old photograph, proves who is in the cab.
    const tag = { ...terms, userId: rider.id, rider: contactOf(rider), taggedBy, placesHidden: true };
    return riderView(displaces ? detachRider(tx, trip, 'displaced', tag) : changeBooking(tx, trip, tag));
  });
