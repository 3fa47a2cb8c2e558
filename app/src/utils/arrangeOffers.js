import { bestOffers, OFFER_SORTS, sortOffers } from '@citycab/core/offerOrder.js';
import { outdoes, shortlist } from '@citycab/core/shortlist.js';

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

// An offer that has lost its rank waits out its time below the leaders, if it would have been worth weighing.
function shortlistOf(offers, ranked) {
  const { leaders, others, folded } = shortlist(ranked);
  const kept = [...leaders, ...others];
  const lapsed = offers.filter((offer) => !ranked.includes(offer) && !kept.some((rival) => outdoes(rival, offer)));
  return { kept: [...leaders, ...sortOffers([...others, ...lapsed], 'fare')], folded };
}

/**
 * The offers of one class, or of all: in the `orders` of the shortlist and of each sort, with the `best` of them and
 * each leader's `marks` by its id. Only offers that can still be taken are counted: in `shortlisted`, in `folded`,
 * and in the `tallies` under each class's name and under `all`.
 */
export function arrangeOffers({ offers, ranked }, { carClass, carClasses, unfolded }) {
  const ofClass = (wanted, list) => (wanted === 'all' ? list : list.filter((offer) => offer.carClass === wanted));
  const open = (list) => list.filter(({ gone }) => !gone);
  const inView = ofClass(carClass, offers);
  const best = bestOffers(open(inView));
  const { kept, folded } = shortlistOf(inView, ofClass(carClass, ranked));

  return {
    orders: {
      shortlist: unfolded ? [...kept, ...folded] : kept,
      ...Object.fromEntries(OFFER_SORTS.map((sort) => [sort, sortOffers(inView, sort)])),
    },
    best,
    marks: marksOf(open(inView), best),
    shortlisted: open(kept).length,
    folded: open(folded).length,
    tallies: Object.fromEntries(['all', ...carClasses].map((name) => [name, tally(ofClass(name, open(offers)))])),
  };
}
