import { startTransition, useEffect, useState } from 'react';
import { onTick } from '../services/onTick';
import { expireOffers, knownOffers, useOffersStore } from '../store/offersStore';
import { createGrip } from '../utils/createGrip';

// A greyed-out offer keeps its rank, and then stays in the list, for the rider to see what became of it.
const KEEPS_RANK_MS = 1500;
const LINGER_MS = 6000;

const endedWithin = (ms) => (offer) => !offer.gone || performance.now() - offer.goneAt < ms;

function asTheyStand(bookingId) {
  const offers = Object.values(knownOffers(bookingId)).filter(endedWithin(LINGER_MS));
  return { offers, ranked: offers.filter(endedWithin(KEEPS_RANK_MS)) };
}

function greyedInPlace({ offers, ranked }, bookingId) {
  const known = knownOffers(bookingId);
  const greyed = (offer) => (known[offer.driverId]?.id === offer.id ? known[offer.driverId] : offer);
  return { offers: offers.map(greyed), ranked: ranked.map(greyed) };
}

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);
const isSame = (a, b) => sameItems(a.offers, b.offers) && sameItems(a.ranked, b.ranked);

/**
 * A search's `offers`, at a pace that a hand can follow, and those of them that are `ranked` on the shortlist.
 * Arrivals, renewals and departures come in batches, and wait for `grip`; only greying out is immediate.
 */
export function useSteadyOffers(bookingId) {
  const [grip] = useState(createGrip);
  const [listed, setListed] = useState(() => asTheyStand(bookingId));

  useEffect(() => {
    let shown = asTheyStand(bookingId);
    setListed(shown);

    function update() {
      const still = greyedInPlace(shown, bookingId);
      const current = asTheyStand(bookingId);
      const isEmpty = shown.offers.length === 0;
      const next = !isSame(still, current) && grip.letsMove(isEmpty) ? current : still;
      if (isSame(shown, next)) return;
      shown = next;
      // The first card is what the rider is waiting for. Later ones give way to their taps.
      if (isEmpty) setListed(next);
      else startTransition(() => setListed(next));
    }

    const stopFollowing = useOffersStore.subscribe(update);
    const stopTicking = onTick(() => {
      expireOffers(bookingId);
      update();
    });
    return () => {
      stopFollowing();
      stopTicking();
    };
  }, [bookingId, grip]);

  return { listed, grip };
}
