import { serverNow } from '../services/serverClock';
import { refreshBooking, rememberBooking } from '../store/bookingCache';
import { endOffer } from '../store/offersStore';
import { useAction } from './useAction';

const LOSSES = ['OFFER_EXPIRED', 'DRIVER_UNAVAILABLE'];
const CLOCK_DOUBT_MS = 2000;

// The server has one code for an offer that ran out and for one that was withdrawn.
const lossOf = (offer) => (offer.expiresAtMs - serverNow() > CLOCK_DOUBT_MS ? 'withdrawn' : 'expired');

/** `run(offer, choices)`. A refusal that means the offer is gone marks it so, and is not also an `error`. */
export function useAcceptOffer({ onPromoRefused }) {
  const accept = useAction(
    async (send, offer, choices) =>
      rememberBooking(await send.post(`/bookings/${offer.rideRequestId}/accept`, { offerId: offer.id, ...choices })),
    {
      onError({ code }, offer, { promoCode }) {
        if (LOSSES.includes(code)) endOffer({ ...offer, reason: lossOf(offer) });
        if (promoCode && (code === 'PROMO_INVALID' || code === 'FARE_CHANGED')) onPromoRefused();
        refreshBooking(offer.rideRequestId);
      },
    },
  );
  return LOSSES.includes(accept.error?.code) ? { ...accept, error: null } : accept;
}
