import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import { CAR_CLASSES } from '../carClasses.js';
import { bestOffers } from '../offerOrder.js';
import { outdoes, shortlist, tradeAgainst } from '../shortlist.js';

// Few distinct values, so that ties are common.
const records = fc.record({ trips: fc.nat(), cancelPct: fc.constantFrom(0, 9), onTimePct: fc.constantFrom(70, 95) });
const offerLists = fc.uniqueArray(
  fc.record({
    driverId: fc.stringMatching(/^[a-z]{3}$/),
    carClass: fc.constantFrom(...CAR_CLASSES),
    fare: fc.constantFrom(9000, 20_000, 100_000),
    etaMin: fc.constantFrom(0, 2, 10),
    driverRating: fc.constantFrom(4, 4.5, 5),
    driverRecord: fc.option(records, { freq: 3 }),
  }),
  { selector: ({ driverId }) => driverId, maxLength: 40, size: 'max' },
);

const keptOf = ({ leaders, others }) => [...leaders, ...others];
const record = (cancelPct, onTimePct) => ({ trips: 50, cancelPct, onTimePct });
const usual = { carClass: 'sedan', fare: 30_000, etaMin: 6, driverRating: 4.5, driverRecord: record(5, 90) };

test('every offer is listed once, and the order of arrival does not matter', () => {
  holdsFor(offerLists, (offers) => {
    const parts = shortlist(Object.freeze(offers));
    const listed = [...keptOf(parts), ...parts.folded];
    assert.equal(listed.length, offers.length);
    assert.deepEqual(new Set(listed), new Set(offers));
    assert.deepEqual(shortlist(offers.toReversed()), parts);
  });
});

test('the cheapest, the fastest and the best rated of all come first, in that order', () => {
  holdsFor(offerLists, (offers) => {
    const best = Object.values(bestOffers(offers)).filter(Boolean);
    assert.deepEqual(shortlist(offers).leaders, [...new Set(best)]);
  });
});

test('an offer is folded exactly when one that is kept outdoes it', () => {
  holdsFor(offerLists, (offers) => {
    const parts = shortlist(offers);
    for (const offer of offers) {
      const isOutdone = keptOf(parts).some((rival) => rival !== offer && outdoes(rival, offer));
      assert.equal(parts.folded.includes(offer), isOutdone);
    }
  });
});

test('narrowing to one class folds the same offers of that class', () => {
  holdsFor(offerLists, fc.constantFrom(...CAR_CLASSES), (offers, wanted) => {
    const ofClass = (list) => list.filter(({ carClass }) => carClass === wanted);
    assert.deepEqual(shortlist(ofClass(offers)).folded, ofClass(shortlist(offers).folded));
  });
});

test('any one advantage, another class or an unknown record keeps an offer from being outdone', () => {
  const worse = { ...usual, fare: 31_000, etaMin: 7, driverRating: 4.4, driverRecord: record(6, 89) };
  assert.ok(outdoes(usual, worse) && outdoes(usual, usual));
  const reasons = [
    { fare: 29_999 },
    { etaMin: 5 },
    { driverRating: 4.6 },
    { driverRecord: record(4, 89) },
    { driverRecord: record(6, 91) },
    { driverRecord: null },
    { carClass: 'suv' },
  ];
  for (const reason of reasons) assert.ok(!outdoes(usual, { ...worse, ...reason }), JSON.stringify(reason));
  assert.ok(!outdoes({ ...usual, driverRecord: null }, worse));
  assert.ok(outdoes({ ...usual, driverRecord: null }, { ...worse, driverRecord: null }));
});

test('a trade names the extra fare and the first thing that it buys', () => {
  const gainOf = (changes) => tradeAgainst(usual, { ...usual, ...changes }).gain;
  assert.deepEqual(tradeAgainst(usual, { ...usual, fare: 35_800, etaMin: 0, driverRating: 5 }), {
    extraFare: 5800,
    extraMin: -6,
    gain: 'sooner',
  });
  assert.equal(gainOf({ driverRating: 4.6, carClass: 'suv' }), 'betterRated');
  assert.equal(gainOf({ carClass: 'suv' }), 'biggerCar');
  assert.equal(gainOf({ driverRecord: record(1, 99) }), 'cancelsLess');
  assert.equal(gainOf({ driverRecord: record(5, 99) }), 'morePunctual');
  assert.equal(gainOf({ carClass: 'hatchback', etaMin: 9, driverRecord: null }), null);
});
