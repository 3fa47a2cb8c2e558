import { fareOfClass } from '../../core/fares.js';
import { lockRider } from '../accounts/users.js';
import { agreeTerms } from '../bookings/agreeTerms.js';
import { lockBooking } from '../bookings/queries.js';
import { requireOwnBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { withPayer } from '../payments/payer.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { findOffer } from './queries.js';
import { sendDriver, takeDriver } from './takeDriver.js';

/** Books an offer for a locked rider's locked search, whether the rider tapped it or asked the server to. */
export async function bookOffer(services, tx, { booking, offer, rider, choices }) {
  // Until the driver is locked the offer can still be replaced or withdrawn, so it is checked after that.
  const { driver, endedOfferIds } = await takeDriver(tx, offer.driverId, booking.id).catch(asExpired);
  const now = services.clock.now();
  const sameCar = driver.plate === offer.plate && driver.carClass === offer.carClass;
  if (!endedOfferIds.includes(offer.id) || now >= Date.parse(offer.expiresAt) || !sameCar) refuse('OFFER_EXPIRED');

  const fare = fareOfClass(booking, offer.carClass);
  const terms = await agreeTerms(services, tx, { booking, rider, fare, quotedFare: offer.fare, choices });
  const promise = { offerId: offer.id, etaMin: offer.etaMin, promisedAt: isoTime(now + offer.etaMin * 60_000) };
  return sendDriver(services, tx, booking, driver, Object.assign(terms, promise));
}

/** A driver who has just been removed took their offer with them. */
function asExpired(error) {
  if (error.code === 'NOT_FOUND') refuse('OFFER_EXPIRED');
  throw error;
}

export async function acceptOffer(services, { rider, params, body, write }) {
  const choices = await withPayer(services, rider, body);
  return write(async (tx) => {
    const [user, found, offer] = await Promise.all([
      lockRider(tx, rider),
      lockBooking(tx, params),
      findOffer(tx, { bookingId: params.id, id: body.offerId }),
    ]);
    const booking = requireOwnBooking(found, rider);
    if (booking.status !== 'searching') refuse('INVALID_STATE');
    if (!offer) refuse('OFFER_EXPIRED');
    return riderView(await bookOffer(services, tx, { booking, offer, rider: user, choices }));
  });
}
