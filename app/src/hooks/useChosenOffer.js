import { nearestEqual } from '@citycab/core/offerOrder.js';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { findOffer, offersIn, useOffersStore } from '../store/offersStore';
import { carriedOn } from '../utils/carriedOn';
import { useHasPassed } from './clock';

function follow(offers, offerId) {
  const latest = offers[findOffer(offers, offerId)?.driverId];
  const offer = carriedOn(offerId, latest);
  return { offer, replaced: offer !== null && offer !== latest };
}

function whyLost({ gone }, { timeIsUp, replaced }) {
  if (gone === 'expired' || (timeIsUp && !gone)) return 'expired';
  return replaced ? 'replaced' : gone;
}

/** The nearest offer to one that was lost. It stays for as long as it can be taken, whatever else arrives. */
function useProposal(bookingId, lostOffer) {
  const [pinned, setPinned] = useState(null);
  const proposal = useOffersStore((state) => {
    if (!lostOffer) return null;
    const offers = offersIn(state, bookingId);
    const { offer, replaced } = follow(offers, pinned?.insteadOf === lostOffer.id ? pinned.id : null);
    if (offer && !offer.gone && !replaced) return offer;
    return nearestEqual(
      lostOffer,
      Object.values(offers).filter(({ id, gone }) => !gone && id !== lostOffer.id),
    );
  });
  if (proposal && (proposal.id !== pinned?.id || lostOffer.id !== pinned.insteadOf)) {
    setPinned({ id: proposal.id, insteadOf: lostOffer.id });
  }
  return proposal;
}

/** The offer on Confirm. Once it cannot be taken, `lost` says why and `proposal` is the nearest one that can. */
export function useChosenOffer(bookingId, offerId) {
  const { offer, replaced } = useOffersStore(useShallow((state) => follow(offersIn(state, bookingId), offerId)));
  const timeIsUp = useHasPassed(offer?.expiresAt);
  const lost = offer && whyLost(offer, { timeIsUp, replaced });
  return { offer, lost, proposal: useProposal(bookingId, lost ? offer : null) };
}
