import { startTransition, useEffect, useState } from 'react';
import { onTick } from '../services/onTick';
import { expireOffers, knownOffers, useOffersStore } from '../store/offersStore';

// How long a greyed-out offer stays, for the rider to see what became of it.
const LINGER_MS = 6000;
// The list rests at least this long between moves, so that it can be read and aimed at.
const REST_MS = 1000;
const AFTER_TOUCH_MS = 700;

const presentOffers = (bookingId) =>
  Object.values(knownOffers(bookingId)).filter(({ gone, goneAt }) => !gone || performance.now() - goneAt < LINGER_MS);

function greyedInPlace(shown, bookingId) {
  const known = knownOffers(bookingId);
  return shown.map((offer) => (known[offer.driverId]?.id === offer.id ? known[offer.driverId] : offer));
}

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

function createGrip() {
  let touching = false;
  let stillUntil = 0;
  const rest = (ms) => {
    stillUntil = Math.max(stillUntil, performance.now() + ms);
  };
  const press = () => {
    touching = true;
  };
  const release = () => {
    touching = false;
    rest(AFTER_TOUCH_MS);
  };

  return {
    rest,
    mayMove: () => !touching && performance.now() >= stillUntil,
    // A touch that has become a scroll can no longer pick a card, and its end may never be reported.
    onScroll: release,
    handlers: {
      onTouchStart: press,
      onTouchEnd: release,
      onTouchCancel: release,
      onMouseDown: press,
      onMouseUp: release,
      onMouseLeave: release,
      onMouseMove: () => rest(AFTER_TOUCH_MS),
    },
  };
}

/**
 * A search's offers, at a pace that a hand can follow. Arrivals, renewals and departures come in batches, and
 * wait while the list is touched; only greying out is immediate. Give `grip` to the list.
 */
export function useSteadyOffers(bookingId) {
  const [grip] = useState(createGrip);
  const [offers, setOffers] = useState(() => presentOffers(bookingId));

  useEffect(() => {
    let shown = presentOffers(bookingId);
    setOffers(shown);

    function update() {
      const moving = grip.mayMove() || shown.length === 0;
      const next = moving ? presentOffers(bookingId) : greyedInPlace(shown, bookingId);
      if (sameItems(shown, next)) return;
      if (moving) grip.rest(REST_MS);
      shown = next;
      startTransition(() => setOffers(next));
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

  return { offers, grip };
}
