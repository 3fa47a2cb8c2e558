import { refreshBooking, rememberBooking } from '../store/bookingCache';
import { endOffer } from '../store/offersStore';
import { useAction } from './useAction';

const LOSSES = { OFFER_EXPIRED: 'expired', DRIVER_UNAVAILABLE: 'withdrawn' };

/** `run(offer, choices)`. A refusal that means the offer is gone marks it so, and is not also an `error`. */
export function useAcceptOffer({ onPromoRefused }) {
  const accept = useAction(
    async (send, offer, choices) =>
      rememberBooking(await send.post(`/bookings/${offer.rideRequestId}/accept`, { offerId: offer.id, ...choices })),
    {
      onError({ code }, offer, { promoCode }) {
        if (LOSSES[code]) endOffer({ ...offer, reason: LOSSES[code] });
        if (promoCode && (code === 'PROMO_INVALID' || code === 'FARE_CHANGED')) onPromoRefused();
        refreshBooking(offer.rideRequestId);
      },
    },
  );
  return LOSSES[accept.error?.code] ? { ...accept, error: null } : accept;
}
