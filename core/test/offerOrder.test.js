import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import { CAR_CLASSES } from '../carClasses.js';
import { bestOffers, nearestEqual, OFFER_SORTS, sortOffers } from '../offerOrder.js';

// Few distinct values, so that ties are common.
const offerLists = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    driverId: fc.stringMatching(/^[a-z]{2}$/),
    carClass: fc.constantFrom(...CAR_CLASSES),
    carModel: fc.constantFrom('Amaze', 'amaze', 'eVerito', 'Swift'),
    fare: fc.constantFrom(9000, 20_000, 100_000),
    etaMin: fc.constantFrom(2, 10),
    driverRating: fc.constantFrom(4, 4.5, 5),
  }),
  { selector: ({ driverId }) => driverId, minLength: 1 },
);
const sorts = fc.constantFrom(...OFFER_SORTS);

const KEYS = {
  fare: ({ fare }) => fare,
  eta: ({ etaMin }) => etaMin,
  rating: ({ driverRating }) => -driverRating,
  model: ({ carModel }) => carModel.toLowerCase(),
};
const driversOf = (offers) => offers.map(({ driverId }) => driverId);

test('each of the four sorts orders by its field, then by fare, and leaves its input alone', () => {
  assert.deepEqual(OFFER_SORTS, Object.keys(KEYS));
  holdsFor(offerLists, sorts, (offers, sort) => {
    const sorted = sortOffers(Object.freeze(offers), sort);
    assert.deepEqual(driversOf(sorted).sort(), driversOf(offers).sort());
    sorted.slice(1).forEach((offer, index) => {
      const [above, key] = [sorted[index], KEYS[sort]];
      assert.ok(key(above) < key(offer) || (key(above) === key(offer) && above.fare <= offer.fare));
    });
  });
});

test('the order depends neither on arrival nor on renewal', () => {
  holdsFor(offerLists, sorts, (offers, sort) => {
    const renewed = offers.toReversed().map((offer, index) => ({ ...offer, id: `renewed-${index}` }));
    assert.deepEqual(driversOf(sortOffers(renewed, sort)), driversOf(sortOffers(offers, sort)));
  });
});

test('the marked offers lead their sorts', () => {
  assert.deepEqual(bestOffers([]), { cheapest: null, fastest: null, bestRated: null });
  holdsFor(offerLists, (offers) => {
    const [cheapest, fastest, bestRated] = ['fare', 'eta', 'rating'].map((sort) => sortOffers(offers, sort)[0]);
    assert.deepEqual(bestOffers(offers), { cheapest, fastest, bestRated });
  });
});

test('a lost offer is followed by its driver’s renewal, then its class’s closest fare, then another class', () => {
  const offer = (id, driverId, carClass, fare) => ({ id, driverId, carClass, fare, etaMin: 5, driverRating: 4 });
  const lost = offer('lost', 'a', 'sedan', 25_000);
  const preferred = [
    offer('renewal', 'a', 'sedan', 29_000),
    offer('as close but cheaper', 'c', 'sedan', 24_000),
    offer('close', 'b', 'sedan', 26_000),
    offer('far', 'd', 'sedan', 20_000),
    offer('other class', 'e', 'suv', 25_000),
  ];
  preferred.forEach((expected, index) => {
    assert.equal(nearestEqual(lost, [lost, ...preferred.slice(index).reverse()]), expected);
  });
  assert.equal(nearestEqual(lost, [lost]), null);
});
