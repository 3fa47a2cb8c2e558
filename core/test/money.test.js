import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsFor } from '../../test-support/holdsFor.js';
import { formatMoney, parseRupees } from '../money.js';

const amounts = fc.integer({ min: 0, max: 999_999_999_999 });

test('money is shown with Indian grouping, and paise only when there are some', () => {
  assert.deepEqual([0, 5, 99_900, 100_000, 12_345_650, 1_000_000_000, -2550].map(formatMoney), [
    '₹0',
    '₹0.05',
    '₹999',
    '₹1,000',
    '₹1,23,456.50',
    '₹1,00,00,000',
    '−₹25.50',
  ]);
});

test('grouping agrees with Intl', () => {
  holdsFor(amounts, (paise) => {
    assert.equal(formatMoney(paise).split('.')[0], `₹${(BigInt(paise) / 100n).toLocaleString('en-IN')}`);
  });
});

test('rupees are read to the paisa', () => {
  assert.deepEqual(
    ['19.99', '262.5', '262.50', '262.500', '262', '262.', '0.07', '0'].map(parseRupees),
    [1999, 26_250, 26_250, 26_250, 26_200, 26_200, 7, 0],
  );
});

test('what is not a plain amount of whole paise is refused', () => {
  for (const text of ['', '19.999', '-1', '1e3', '0x10', '1.2.3', 'NaN', '9'.repeat(20)]) {
    assert.equal(parseRupees(text), null, text);
  }
});

test('a shown amount reads back as itself', () => {
  holdsFor(amounts, (paise) => assert.equal(parseRupees(formatMoney(paise).replace(/[₹,]/g, '')), paise));
});
