import { discountOn, payableOn } from '@citycab/core/fares.js';
import { formatFareRange, formatMoney } from './format';

/** A fare, or a range from `low` to `high`, in words: before its discount, the discount, and after it. */
export function describePrice({ low, high = low }, promo) {
  const [least, most] = [discountOn(low, promo), discountOn(high, promo)];
  return {
    fare: formatFareRange(low, high),
    discount: least === most ? formatMoney(-least) : formatFareRange(least, most),
    payable: formatFareRange(payableOn(low, promo), payableOn(high, promo)),
  };
}
