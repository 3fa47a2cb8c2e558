import { fareOfClass } from '../../core/fares.js';
import { formatMoney } from '../../core/money.js';
import { listBusyDriverIds, listSearchesWithIds } from '../bookings/queries.js';
import { lockDrivers } from '../drivers/queries.js';
import { recordOf } from '../drivers/views.js';
import { Refusal } from '../Refusal.js';
import { isoTime, newId } from '../stamps.js';
import { announceOfferEnded } from './expireOffers.js';
import { listOffersOfDrivers, storeOffer } from './queries.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const slotOf = (bookingId, driverId) => `${bookingId} ${driverId}`;

function refusalOf({ fare }, { booking, driver, isBusy, now }) {
  if (!booking) return new Refusal('NOT_FOUND', { field: 'rideRequestId' });
  if (!driver || driver.removedAt) return new Refusal('NOT_FOUND', { field: 'driverId' });
  if (booking.status !== 'searching' || now >= booking.endsAt) return new Refusal('INVALID_STATE');
  if (isBusy) return new Refusal('DRIVER_UNAVAILABLE');
  const band = fareOfClass(booking, driver.carClass);
  if (!band) return new Refusal('CLASS_NOT_REQUESTED');
  if (fare >= band.low && fare <= band.high) return null;
  const message = `The fare for this ${band.carClass} must be from ${formatMoney(band.low)} to ${formatMoney(band.high)}.`;
  return new Refusal('FARE_OUT_OF_BAND', { field: 'fare', message });
}

const offerOf = ({ rideRequestId, fare, etaMin }, driver, createdAt, expiresAt) => ({
  id: newId(),
  rideRequestId,
  driverId: driver.id,
  driverName: driver.name,
  photoUrl: driver.photoUrl,
  carModel: driver.carModel,
  carClass: driver.carClass,
  plate: driver.plate,
  driverRating: driver.rating,
  driverRecord: recordOf(driver),
  takesQr: Boolean(driver.merchantId),
  fare,
  etaMin,
  createdAt,
  expiresAt: isoTime(expiresAt),
});

// The bookings are not locked, so bids never queue behind a rider. One that crosses its search's end is never
// shown or accepted, and expires like any other.
async function placeOffers({ clock, settings }, tx, bids) {
  const ofDrivers = { ids: bids.map(({ driverId }) => driverId) };
  const [drivers, busyIds, standing, bookings] = await Promise.all([
    lockDrivers(tx, ofDrivers).then(byId),
    listBusyDriverIds(tx, ofDrivers),
    listOffersOfDrivers(tx, ofDrivers),
    listSearchesWithIds(tx, { ids: bids.map(({ rideRequestId }) => rideRequestId) }).then(byId),
  ]);
  const now = clock.now();
  const createdAt = isoTime(now);
  const slots = new Map(standing.map((row) => [slotOf(row.booking_id, row.driver_id), row]));
  const changedSlots = new Set();

  const answers = bids.map((bid) => {
    const [booking, driver] = [bookings.get(bid.rideRequestId), drivers.get(bid.driverId)];
    const refusal = refusalOf(bid, { booking, driver, isBusy: busyIds.has(bid.driverId), now });
    if (refusal) return refusal;

    const expiresAt = Math.min(now + settings.offerTtlS * 1000, booking.endsAt);
    const offer = offerOf(bid, driver, createdAt, expiresAt);
    const slot = slotOf(booking.id, driver.id);
    if (slots.has(slot)) announceOfferEnded(tx, slots.get(slot), 'replaced');
    const data = JSON.stringify(offer);
    slots.set(slot, {
      id: offer.id,
      booking_id: booking.id,
      driver_id: driver.id,
      user_id: booking.userId,
      expiresAt,
      fare: offer.fare,
      etaMin: offer.etaMin,
      data,
    });
    changedSlots.add(slot);
    tx.publish('offer', { userId: booking.userId, offer });
    return offer;
  });

  // In key order, as offers are locked everywhere.
  for (const slot of [...changedSlots].sort()) storeOffer(tx, slots.get(slot));
  return answers;
}

/** Gives `bid => offer`. Bids are most of all writes, so those that arrive together share their queries. */
export const createBidding = (services) => services.db.gathered((tx, bids) => placeOffers(services, tx, bids));
