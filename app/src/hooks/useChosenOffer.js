import { nearestEqual } from '@citycab/core/offerOrder.js';
import { useShallow } from 'zustand/react/shallow';
import { findOffer, offersIn, useOffersStore } from '../store/offersStore';
import { useHasPassed } from './clock';

function whyLost({ gone }, { timeIsUp, replaced }) {
  if (gone === 'expired' || (timeIsUp && !gone)) return 'expired';
  return replaced ? 'replaced' : gone;
}

/** The offer on Confirm. Once it cannot be taken, `lost` says why and `proposal` is the nearest one that can. */
export function useChosenOffer(bookingId, offerId) {
  const { offer, replaced } = useOffersStore(
    useShallow((state) => {
      const offers = offersIn(state, bookingId);
      const found = findOffer(offers, offerId);
      return { offer: found, replaced: found !== null && offers[found.driverId].id !== offerId };
    }),
  );
  const timeIsUp = useHasPassed(offer?.expiresAt);
  const lost = offer && whyLost(offer, { timeIsUp, replaced });

  const proposal = useOffersStore((state) => {
    if (!lost) return null;
    const open = Object.values(offersIn(state, bookingId)).filter(({ gone }) => !gone);
    return nearestEqual(offer, open);
  });
  return { offer, lost, proposal };
}
