import { CAR_CLASSES } from './carClasses.js';
import { bestOffers, sortOffers } from './offerOrder.js';

// A newcomer's record is unknown, not bad: it neither beats a known one nor loses to it.
const recordIsAsGood = (a, b) => (a && b ? a.cancelPct <= b.cancelPct && a.onTimePct >= b.onTimePct : !a && !b);

/** Whether `a` leaves no reason to take `b`: it is of the same class, and at least as good in every way. */
export const outdoes = (a, b) =>
  a.carClass === b.carClass &&
  a.fare <= b.fare &&
  a.etaMin <= b.etaMin &&
  a.driverRating >= b.driverRating &&
  recordIsAsGood(a.driverRecord, b.driverRecord);

/**
 * Parts the offers worth weighing from those that one of them outdoes. `leaders` are the cheapest, the fastest and
 * the best rated, each once; `others` and `folded` are in order of fare. Of equal offers, one is kept.
 */
export function shortlist(offers) {
  const kept = [];
  const folded = [];
  // In this order an offer comes after all that outdo it.
  for (const offer of sortOffers(offers, 'fare')) {
    (kept.some((rival) => outdoes(rival, offer)) ? folded : kept).push(offer);
  }
  const leaders = [...new Set(Object.values(bestOffers(kept)))].filter(Boolean);
  return { leaders, others: kept.filter((offer) => !leaders.includes(offer)), folded };
}

// What an offer may have over the cheapest, in the order in which riders care. Classes are listed smallest first.
const GAINS = {
  sooner: (offer, cheapest) => offer.etaMin < cheapest.etaMin,
  betterRated: (offer, cheapest) => offer.driverRating > cheapest.driverRating,
  biggerCar: (offer, cheapest) => CAR_CLASSES.indexOf(offer.carClass) > CAR_CLASSES.indexOf(cheapest.carClass),
  cancelsLess: ({ driverRecord: a }, { driverRecord: b }) => a && b && a.cancelPct < b.cancelPct,
  morePunctual: ({ driverRecord: a }, { driverRecord: b }) => a && b && a.onTimePct > b.onTimePct,
};

/** What an offer costs over the cheapest, how much later it comes, and the first `gain` that this buys, if any. */
export const tradeAgainst = (cheapest, offer) => ({
  extraFare: offer.fare - cheapest.fare,
  extraMin: offer.etaMin - cheapest.etaMin,
  gain: Object.keys(GAINS).find((gain) => GAINS[gain](offer, cheapest)) ?? null,
});
