import { formatMoney } from '../core/money.js';
import { DAY_MS } from '../core/timeUnits.js';

const LIFE_MS = 90 * DAY_MS;

const SAMPLES = [
  { code: 'WELCOME20', title: '20% off your ride', discountPct: 20, maxDiscount: 100_00 },
  { code: 'LONGRIDE10', title: '10% off, best on long trips', discountPct: 10, maxDiscount: 500_00 },
  { code: 'MUMBAI15', title: '15% off in Mumbai', discountPct: 15, maxDiscount: 75_00, onlyIn: 'mumbai' },
];

/** The operator's own promos, and the samples that fit its cities. */
export function withSamplePromos({ cities, promos }) {
  const samples = SAMPLES.map(({ onlyIn, ...promo }) => ({
    ...promo,
    terms: `Up to ${formatMoney(promo.maxDiscount)} off any kind of trip. A sample, for the demo.`,
    validTo: new Date(Date.now() + LIFE_MS).toISOString(),
    cityIds: cities.map(({ id }) => id).filter((id) => id === (onlyIn ?? id)),
  }));
  const isUsable = ({ code, cityIds }) => cityIds.length > 0 && !promos.some((own) => own.code === code);
  return [...promos, ...samples.filter(isUsable)];
}
