import { bestOffers, sortOffers } from '@citycab/core/offerOrder.js';

const MEASURES = { cheapest: 'fare', fastest: 'etaMin', bestRated: 'driverRating' };

export const MARKS = Object.keys(MEASURES);

// A lead is marked only where there is something to beat: rentals of one class all cost the same.
function leadersOf(offers, best) {
  const beatsAnother = (mark) => offers.some((offer) => offer[MEASURES[mark]] !== best[mark][MEASURES[mark]]);
  return MARKS.filter(beatsAnother).map((mark) => [mark, best[mark]]);
}

const tally = (offers) => ({
  count: offers.length,
  lowestFare: offers.length > 0 ? Math.min(...offers.map(({ fare }) => fare)) : null,
});

/**
 * The list as it is shown: `rows` of one class or of all, in order, each with the marks that it holds among them;
 * the `best` of those; and `tallies` of the offers that can still be taken, under each class's name and under `all`.
 */
export function arrangeOffers(offers, { sort, carClass, carClasses }) {
  const ofClass = (wanted, list) => (wanted === 'all' ? list : list.filter((offer) => offer.carClass === wanted));
  const open = offers.filter(({ gone }) => !gone);
  const contenders = ofClass(carClass, open);
  const best = bestOffers(contenders);
  const leaders = leadersOf(contenders, best);

  return {
    best,
    rows: sortOffers(ofClass(carClass, offers), sort).map((offer) => ({
      offer,
      marks: Object.fromEntries(leaders.filter(([, leader]) => leader === offer).map(([mark]) => [mark, true])),
    })),
    tallies: Object.fromEntries(['all', ...carClasses].map((name) => [name, tally(ofClass(name, open))])),
  };
}
