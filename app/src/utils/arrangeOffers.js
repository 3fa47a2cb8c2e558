import { bestOffers, OFFER_SORTS, sortOffers } from '@citycab/core/offerOrder.js';

const MEASURES = { cheapest: 'fare', fastest: 'etaMin', bestRated: 'driverRating' };

export const MARKS = Object.keys(MEASURES);

// A lead is marked only where there is something to beat: rentals of one class all cost the same.
function marksOf(offers, best) {
  const beatsAnother = (mark) => offers.some((offer) => offer[MEASURES[mark]] !== best[mark][MEASURES[mark]]);
  const marks = {};
  for (const mark of MARKS.filter(beatsAnother)) marks[best[mark].id] = { ...marks[best[mark].id], [mark]: true };
  return marks;
}

const tally = (offers) => ({
  count: offers.length,
  lowestFare: offers.length > 0 ? Math.min(...offers.map(({ fare }) => fare)) : null,
});

/**
 * The offers of one class, or of all: in each sort's order, with the `best` of them and each leader's `marks` by
 * its id. `tallies` count the offers that can still be taken, under each class's name and under `all`.
 */
export function arrangeOffers(offers, { carClass, carClasses }) {
  const ofClass = (wanted, list) => (wanted === 'all' ? list : list.filter((offer) => offer.carClass === wanted));
  const open = offers.filter(({ gone }) => !gone);
  const contenders = ofClass(carClass, open);
  const best = bestOffers(contenders);

  return {
    orders: Object.fromEntries(OFFER_SORTS.map((sort) => [sort, sortOffers(ofClass(carClass, offers), sort)])),
    best,
    marks: marksOf(contenders, best),
    tallies: Object.fromEntries(['all', ...carClasses].map((name) => [name, tally(ofClass(name, open))])),
  };
}
