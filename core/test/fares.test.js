import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import {
  billOf,
  discountOn,
  estimateFare,
  estimateLines,
  fareBand,
  finalFareLines,
  payableOn,
  totalOf,
} from '../fares.js';

const TARIFF = { baseFare: 5000, perKm: 1500, perMin: 200, minFare: 9000 };
const HALF_DAY = { price: 80_000, hours: 4, includedKm: 40, extraKm: 1200, extraHour: 15_000 };
const FACTORS = { driverMinFactor: 0.8, driverMaxFactor: 1.2 };

const tariffs = fc.record({
  baseFare: fc.nat(200_000),
  perKm: fc.nat(20_000),
  perMin: fc.nat(2000),
  minFare: fc.integer({ min: 1, max: 500_000 }),
});
const routes = fc.record({ distanceM: fc.nat(6_000_000), durationS: fc.nat(1_000_000) });
const fares = fc.nat(200_000_000);

function roundHalfUp(numerator, denominator) {
  const whole = numerator / denominator;
  return Number(2n * (numerator % denominator) >= denominator ? whole + 1n : whole);
}

function referenceEstimate({ baseFare, perKm, perMin, minFare }, { distanceM, durationS }) {
  const sixtyThousandths =
    BigInt(baseFare) * 60_000n + BigInt(perKm) * BigInt(distanceM) * 60n + BigInt(perMin) * BigInt(durationS) * 1000n;
  return Math.max(minFare, roundHalfUp(sixtyThousandths, 60_000n));
}

describe('estimateFare', () => {
  test('adds base, distance and time', () => {
    assert.equal(estimateFare(TARIFF, { distanceM: 10_000, durationS: 1500 }), 25_000);
  });

  test('is never under the minimum fare', () => {
    assert.equal(estimateFare(TARIFF, { distanceM: 500, durationS: 60 }), 9000);
  });

  test('rounds the sum half up, and not its parts', () => {
    const paisaEach = { baseFare: 0, perKm: 1, perMin: 1, minFare: 0 };
    assert.equal(estimateFare(paisaEach, { distanceM: 499, durationS: 0 }), 0);
    assert.equal(estimateFare(paisaEach, { distanceM: 500, durationS: 0 }), 1);
    assert.equal(estimateFare(paisaEach, { distanceM: 250, durationS: 15 }), 1);
    assert.equal(estimateFare(paisaEach, { distanceM: 500, durationS: 30 }), 1);
  });

  test('is a rental package’s price, whatever the route', () => {
    holdsFor(routes, (route) => assert.equal(estimateFare(HALF_DAY, route), 80_000));
  });

  test('agrees with exact arithmetic', () => {
    holdsFor(tariffs, routes, (tariff, route) => {
      assert.equal(estimateFare(tariff, route), referenceEstimate(tariff, route));
    });
  });
});

describe('estimateLines', () => {
  test('names each part with its quantity', () => {
    assert.deepEqual(estimateLines(TARIFF, { distanceM: 1000, durationS: 120 }), [
      { kind: 'base', amount: 5000, quantity: null },
      { kind: 'distance', amount: 1500, quantity: 1000 },
      { kind: 'time', amount: 400, quantity: 120 },
      { kind: 'minimum_fare', amount: 2100, quantity: null },
    ]);
  });

  test('are positive whole paise that add up to the estimate, with no time line where time is free', () => {
    holdsFor(tariffs, routes, (tariff, route) => {
      const lines = estimateLines(tariff, route);
      assert.equal(totalOf(lines), referenceEstimate(tariff, route));
      assert.ok(lines.every(({ amount }) => Number.isInteger(amount) && amount > 0));
      assert.ok(estimateLines({ ...tariff, perMin: 0 }, route).every(({ kind }) => kind !== 'time'));
    });
  });
});

describe('fareBand', () => {
  test('an estimate of 25000 allows 20000 to 30000', () => {
    assert.deepEqual(fareBand(25_000, FACTORS), { low: 20_000, high: 30_000 });
  });

  test('rounds inwards', () => {
    assert.deepEqual(fareBand(25_001, FACTORS), { low: 20_001, high: 30_001 });
    assert.deepEqual(fareBand(24_999, FACTORS), { low: 20_000, high: 29_998 });
  });

  test('is exact where floating point is not', () => {
    assert.deepEqual(fareBand(100, { driverMinFactor: 0.55, driverMaxFactor: 1.15 }), { low: 55, high: 115 });
  });

  test('agrees with exact arithmetic for any factors in thousandths', () => {
    const [below, above] = [fc.integer({ min: 1, max: 1000 }), fc.integer({ min: 1000, max: 5000 })];
    holdsFor(fares, below, above, (estimate, min, max) => {
      assert.deepEqual(fareBand(estimate, { driverMinFactor: min / 1000, driverMaxFactor: max / 1000 }), {
        low: Number((BigInt(estimate) * BigInt(min) + 999n) / 1000n),
        high: Number((BigInt(estimate) * BigInt(max)) / 1000n),
      });
    });
  });
});

describe('discountOn', () => {
  test('rounds down, stops at the cap, and is nothing without a promo', () => {
    assert.equal(discountOn(19_999, { discountPct: 10, maxDiscount: 5000 }), 1999);
    assert.equal(discountOn(80_000, { discountPct: 10, maxDiscount: 5000 }), 5000);
    assert.equal(discountOn(80_000, null), 0);
  });

  test('agrees with exact arithmetic, and never leaves less than nothing to pay', () => {
    holdsFor(fares, fc.record({ discountPct: fc.nat(100), maxDiscount: fares }), (fare, promo) => {
      const discount = Math.min(Number((BigInt(fare) * BigInt(promo.discountPct)) / 100n), promo.maxDiscount);
      assert.equal(discountOn(fare, promo), discount);
      assert.equal(payableOn(fare, promo), fare - discount);
      assert.ok(payableOn(fare, promo) >= 0);
    });
  });
});

describe('finalFareLines', () => {
  const rentalFare = (distanceM, durationS) =>
    totalOf(finalFareLines({ tariff: HALF_DAY, agreedFare: 80_000, meter: { distanceM, durationS } }));

  test('a half day that ends at 52 km and 4 h 20 min adds 12 km and 1 hour', () => {
    assert.equal(rentalFare(52_000, 15_600), 80_000 + 12 * 1200 + 15_000);
  });

  test('rental overage counts completed kilometres and started hours', () => {
    assert.equal(rentalFare(0, 0), 80_000);
    assert.equal(rentalFare(40_999, 14_400), 80_000);
    assert.equal(rentalFare(41_000, 14_400), 81_200);
    assert.equal(rentalFare(40_000, 14_401), 95_000);
    assert.equal(rentalFare(40_000, 18_000), 95_000);
    assert.equal(rentalFare(40_000, 18_001), 110_000);
  });

  const agreedFares = fc.integer({ min: 1, max: 200_000_000 });

  test('an agreed fare holds once half of the distance is driven', () => {
    holdsFor(tariffs, routes, routes, agreedFares, (tariff, route, meter, agreedFare) => {
      fc.pre(meter.distanceM >= route.distanceM / 2);
      assert.equal(totalOf(finalFareLines({ tariff, route, meter, agreedFare, routeChanged: false })), agreedFare);
    });
  });

  test('with no agreed fare the meter decides', () => {
    holdsFor(tariffs, routes, routes, fc.boolean(), (tariff, route, meter, routeChanged) => {
      const lines = finalFareLines({ tariff, route, meter, agreedFare: null, routeChanged });
      assert.equal(totalOf(lines), referenceEstimate(tariff, meter));
    });
  });

  test('a changed route is metered, and scaled as the agreed fare was to its estimate', () => {
    holdsFor(tariffs, routes, routes, fc.integer({ min: 50, max: 200 }), (tariff, route, meter, percent) => {
      const estimate = referenceEstimate(tariff, route);
      const agreedFare = Math.ceil((estimate * percent) / 100);
      const scaled = roundHalfUp(BigInt(referenceEstimate(tariff, meter)) * BigInt(agreedFare), BigInt(estimate));
      assert.equal(
        totalOf(finalFareLines({ tariff, route, meter, agreedFare, routeChanged: true })),
        meter.distanceM < route.distanceM / 2 ? Math.min(scaled, agreedFare) : scaled,
      );
    });
  });

  describe('an agreed ₹400 trip of 17 km, estimated at ₹385', () => {
    const trip = { tariff: TARIFF, route: { distanceM: 17_000, durationS: 2400 }, agreedFare: 40_000 };
    const linesAfter = (distanceM, durationS) => finalFareLines({ ...trip, meter: { distanceM, durationS } });

    test('that ends after 150 m costs the minimum fare, at the driver’s share', () => {
      assert.equal(totalOf(linesAfter(150, 60)), Math.round((9000 * 400) / 385));
    });

    test('that ends under half way, after hours in a jam, costs no more than was agreed', () => {
      assert.equal(totalOf(linesAfter(8499, 14_400)), 40_000);
    });

    test('with 10% off and tolls of ₹85 costs ₹445, with one line for the tolls', () => {
      const extras = [5000, 3500].map((amount) => ({ kind: 'toll', amount }));
      const promo = { discountPct: 10, maxDiscount: 10_000 };
      const { fareLines, ...amounts } = billOf(linesAfter(17_000, 2400), { promo, extras });
      assert.deepEqual(amounts, { finalFare: 48_500, discount: 4000, amountDue: 44_500 });
      assert.deepEqual(fareLines.at(-1), { kind: 'toll', amount: 8500, quantity: null });
      assert.equal(totalOf(fareLines), 48_500);
    });
  });
});

describe('a return on the third day', () => {
  const prices = { baseFare: 35_000, perKm: 1300, perMin: 0, minFare: 140_000 };
  const tariff = { ...prices, days: 3, minKmPerDay: 250, allowancePerDay: 30_000 };
  const route = { distanceM: 293_000, durationS: 21_600 };
  const metered = (distanceM, hours) =>
    totalOf(finalFareLines({ tariff, route, agreedFare: null, meter: { distanceM, durationS: hours * 3600 } }));

  test('costs three days’ kilometres and two allowances', () => {
    assert.deepEqual(estimateLines(tariff, route), [
      { kind: 'base', amount: 350_00, quantity: null },
      { kind: 'daily_minimum', amount: 750 * 13_00, quantity: 750_000 },
      { kind: 'allowance', amount: 600_00, quantity: 2 },
    ]);
  });

  test('costs its real kilometres when they are more', () => {
    assert.equal(metered(800_000, 50), 350_00 + 800 * 13_00 + 600_00);
  });

  test('is metered on the days booked, on more if the cab was kept, and on fewer if it was given up', () => {
    assert.equal(metered(300_000, 7), 10_700_00);
    assert.equal(metered(300_000, 73), 350_00 + 1000 * 13_00 + 900_00);
    assert.equal(metered(150, 0.1), prices.minFare);
  });
});
