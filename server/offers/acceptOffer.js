import { fareOfClass } from '../../core/fares.js';
import { agreeTerms } from '../bookings/agreeTerms.js';
import { lockBooking } from '../bookings/queries.js';
import { changeBooking, requireOwnBooking } from '../bookings/records.js';
import { riderView } from '../bookings/views.js';
import { refuse } from '../Refusal.js';
import { isoTime } from '../stamps.js';
import { findOffer } from './queries.js';
import { takeDriver, withDriver } from './takeDriver.js';

export const acceptOffer = (services, { rider, params, body, write }) =>
  write(async (tx) => {
    const [found, offer] = await Promise.all([
      lockBooking(tx, params),
      findOffer(tx, { bookingId: params.id, id: body.offerId }),
    ]);
    const booking = requireOwnBooking(found, rider);
    if (booking.status !== 'searching') refuse('INVALID_STATE');
    if (!offer) refuse('OFFER_EXPIRED');

    // Until the driver is locked the offer can still be replaced or withdrawn, so it is checked after that.
    const { driver, endedOfferIds } = await takeDriver(tx, offer.driverId, booking.id);
    const now = services.clock.now();
    const sameCar = driver.plate === offer.plate && driver.carClass === offer.carClass;
    if (!endedOfferIds.includes(offer.id) || now >= Date.parse(offer.expiresAt) || !sameCar) refuse('OFFER_EXPIRED');

    const fare = fareOfClass(booking, offer.carClass);
    const terms = await agreeTerms(services, tx, { booking, rider, fare, quotedFare: offer.fare, choices: body });
    const promisedAt = isoTime(now + offer.etaMin * 60_000);
    Object.assign(terms, withDriver(terms.internal, driver, now, promisedAt), {
      offerId: offer.id,
      etaMin: offer.etaMin,
    });
    return riderView(changeBooking(tx, booking, terms));
  });
